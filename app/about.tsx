export { AboutScreen as default } from '@/src/screens/About'
