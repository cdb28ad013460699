import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/src/App'
import { defineBackgroundRun } from '@/src/device/background'
import { logCrashesTo } from '@/src/device/crashes'
import { createPhone } from '@/src/device/phone'
import { bundledCatalog } from '@/src/core/feeds/catalog/bundled'
import { createRuntime } from '@/src/core/services'

void preventAutoHideAsync()

const { device, views } = createPhone(bundledCatalog)
const runtime = createRuntime(device)
logCrashesTo(runtime.errorLog.record)

// The system can start the app for this alone, and then nothing is rendered.
defineBackgroundRun(async () => {
  const { scheduler } = await runtime.services()
  await scheduler.runInBackground()
})

registerRootComponent(() => createElement(App, { runtime, views }))
