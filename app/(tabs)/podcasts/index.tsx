export { PodcastsScreen as default } from '@/src/screens/Podcasts'
