export { UpNextScreen as default } from '@/src/screens/UpNext'
