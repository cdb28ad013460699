export { FeedsScreen as default } from '@/src/screens/Feeds'
