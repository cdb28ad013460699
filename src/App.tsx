import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'

import { InterfaceProvider } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { RuntimeContext } from '@/src/context/Runtime'
import { ServicesProvider } from '@/src/context/Services'
import { type Views, ViewsContext } from '@/src/context/Views'
import { useObserved } from '@/src/hooks/observed'
import { i18n } from '@/src/locales/i18n'
import { RecoveredDialog, RecoveringScreen, StartupFailedScreen } from '@/src/screens/Failed'
import { Failure } from '@/src/utils/failure'
import type { Runtime, Services } from './core/services'

const routes = require.context('../app', true, /\.tsx?$/)

type Start = PromiseSettledResult<Services>

async function startUp(runtime: Runtime): Promise<Start> {
  return (await Promise.allSettled([runtime.services()]))[0]
}

function Started({ services, views }: { services: Services; views: Views }): ReactNode {
  const { db, backups, errors, recovered } = services
  const isDamaged = useObserved(db.isDamaged)
  const [isRepairPutOff, setRepairPutOff] = useState(false)
  useEffect(() => {
    if (!recovered) return
    showOverlay(<RecoveredDialog {...recovered} />)
    backups.forgetRecovery().catch(errors.emit)
  }, [recovered, backups, errors])

  // Damage that only work in the background meets would otherwise never lead to Repair.
  if (isDamaged && !isRepairPutOff)
    return <StartupFailedScreen error={new Failure('damagedDatabase')} retry={async () => setRepairPutOff(true)} />
  return (
    <ServicesProvider services={services}>
      <ViewsContext value={views}>
        <ExpoRoot context={routes} />
      </ViewsContext>
    </ServicesProvider>
  )
}

export function App({ runtime, views }: { runtime: Runtime; views: Views }): ReactNode {
  const [start, setStart] = useState<Start | null>(null)
  const hasTriedFont = useFonts(MaterialCommunityIcons.font).some(Boolean)
  const recoveredShare = useObserved(runtime.recoveredShare)
  const isReady = hasTriedFont && (start !== null || recoveredShare !== null)
  useEffect(() => void startUp(runtime).then(setStart), [runtime])
  useEffect(() => void (isReady && SplashScreen.hide()), [isReady])
  if (!hasTriedFont) return null

  // The providers do not wait for the start, so that the theme is worked out while the database opens.
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <InterfaceProvider settings={runtime.settings}>
          {!start && recoveredShare !== null && <RecoveringScreen share={recoveredShare} />}
          {start?.status === 'fulfilled' && <Started services={start.value} views={views} />}
          {start?.status === 'rejected' && <StartupFailedScreen error={start.reason} retry={() => startUp(runtime).then(setStart)} />}
        </InterfaceProvider>
      </I18nextProvider>
    </RuntimeContext>
  )
}
