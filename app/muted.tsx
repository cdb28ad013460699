export { MutedWordsScreen as default } from '@/src/screens/MutedWords'
