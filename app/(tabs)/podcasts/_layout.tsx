export { ScreenStack as default } from '@/src/navigation/stacks'

export const unstable_settings = { anchor: 'index' }
