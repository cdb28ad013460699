export { ContinueScreen as default } from '@/src/screens/Continue'
