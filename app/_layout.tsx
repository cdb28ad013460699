import { CrashedScreen } from '@/src/screens/Failed'

export { RootLayout as default } from '@/src/navigation/RootLayout'
export { AppCrashedScreen as ErrorBoundary } from '@/src/screens/Failed'

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashedScreen }
