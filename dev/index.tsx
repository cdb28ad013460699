import { registerRootComponent } from 'expo'
import type { ReactNode } from 'react'

import { App } from '@/src/App'
import { createRuntime } from '@/src/core/services'

import { createControls } from './controls'
import { createBrowserDevice } from './device'
import { preloadAfterStart } from './preload'
import { Shell } from './shell/Shell'

const { device, views } = createBrowserDevice()
const runtime = createRuntime(device)
const controls = createControls(runtime)
window.haversack = controls

function Root(): ReactNode {
  return (
    <Shell controls={controls}>
      <App runtime={runtime} views={views} />
    </Shell>
  )
}

registerRootComponent(Root)
preloadAfterStart(runtime)
