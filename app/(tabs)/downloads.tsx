export { DownloadsScreen as default } from '@/src/screens/Downloads'
