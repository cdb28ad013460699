export { StarredScreen as default } from '@/src/screens/Starred'
