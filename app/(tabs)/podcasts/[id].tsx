export { ShowScreen as default } from '@/src/screens/Show'
