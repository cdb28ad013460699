export { ReaderScreen as default } from '@/src/screens/Reader'
