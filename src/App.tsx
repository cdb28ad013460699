import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { loadAsync } from 'expo-font'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'

import { InterfaceProvider } from '@/src/context/Interface'
import { ServicesProvider, type Views } from '@/src/context/Services'
import { i18n } from '@/src/locales/i18n'
import { StartupFailedScreen } from '@/src/screens/Failed'
import type { Runtime, Services } from './core/services'

void SplashScreen.preventAutoHideAsync()

const routes = require.context('../app', true, /\.tsx?$/)

type Start = PromiseSettledResult<Services>

async function startUp(runtime: Runtime): Promise<Start> {
  const [services] = await Promise.allSettled([runtime.services(), loadAsync(MaterialCommunityIcons.font)])
  return services
}

export function App({ runtime, views }: { runtime: Runtime; views: Views }): ReactNode {
  const [start, setStart] = useState<Start | null>(null)
  useEffect(() => void startUp(runtime).then(setStart), [runtime])
  useEffect(() => void (start && SplashScreen.hide()), [start])
  if (!start) return null

  return (
    <I18nextProvider i18n={i18n}>
      <InterfaceProvider settings={runtime.settings}>
        {start.status === 'fulfilled' ? (
          <ServicesProvider services={start.value} views={views}>
            <ExpoRoot context={routes} />
          </ServicesProvider>
        ) : (
          <StartupFailedScreen error={start.reason} retry={() => startUp(runtime).then(setStart)} />
        )}
      </InterfaceProvider>
    </I18nextProvider>
  )
}
