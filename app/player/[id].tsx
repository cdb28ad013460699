export { PlayerScreen as default } from '@/src/screens/Player'
