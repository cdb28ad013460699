export { SearchScreen as default } from '@/src/screens/Search'
