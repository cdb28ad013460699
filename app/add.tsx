export { AddSourceScreen as default } from '@/src/screens/AddSource'
