import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/src/App'
import { defineBackgroundRun } from '@/src/device/background'
import { createPhone } from '@/src/device/phone'
import { bundledCatalog } from '@/src/feeds/catalog/bundled'
import { createRuntime } from '@/src/services'

const { device, views } = createPhone(bundledCatalog)
const runtime = createRuntime(device)

// The system can start the app for this alone, and then nothing is rendered.
defineBackgroundRun(async () => {
  const { jobs } = await runtime.services()
  await jobs.runInBackground()
})

registerRootComponent(() => createElement(App, { runtime, views }))
