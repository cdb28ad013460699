export { FeedSettingsScreen as default } from '@/src/screens/FeedSettings'
