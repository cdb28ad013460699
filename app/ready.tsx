export { ReadyScreen as default } from '@/src/screens/Ready'
