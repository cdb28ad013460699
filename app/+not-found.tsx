export { GoHome as default } from '@/src/navigation/stacks'
