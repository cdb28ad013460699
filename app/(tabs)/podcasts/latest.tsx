export { LatestEpisodesScreen as default } from '@/src/screens/LatestEpisodes'
