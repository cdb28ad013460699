export { RootLayout as default } from '@/src/navigation/RootLayout'
export { CrashedScreen as ErrorBoundary } from '@/src/screens/Failed'

export const unstable_settings = { anchor: '(tabs)' }
