import type { ComponentType } from 'react'

import { createClock } from '@/src/device/clock'
import { systemLanguages } from '@/src/device/languages'
import { createOnScreen } from '@/src/device/onScreen'
import { settingsStore } from '@/src/device/settingsStore'
import { sha256 } from '@/src/device/sha256'
import type { Device } from '@/src/types/device'
import type { PageViewProps, VideoViewProps } from '@/src/types/views'
import { createStore } from '@/src/utils/observable'

import { record } from '../log'
import { createBrowserAudio } from './audio'
import { catalog } from './catalog'
import { movable } from './clock'
import { keepCoveredScreensLaidOut } from './coveredScreens'
import { createDownloader } from './downloader'
import { createRelayedFetch } from './fetch'
import { documents, files } from './files'
import { network, systemSeesInternet } from './network'
import { notifier } from './notifier'
import { switchable } from './onScreen'
import { Page } from './Page'
import { secrets } from './secrets'
import { sharing } from './sharing'
import { slowable } from './slowFetch'
import { speech } from './speech'
import { deleteSql, openSql } from './sql'
import { openSqlFile } from './sqlFile'
import { createVideo } from './video'

interface BrowserDevice {
  device: Device
  views: { Page: ComponentType<PageViewProps>; Video: ComponentType<VideoViewProps> }
}

/** The phone's own parts where they work in a browser, and stand-ins for the rest. */
export function createBrowserDevice(): BrowserDevice {
  const onScreen = switchable(createOnScreen())
  const fetch = slowable(createRelayedFetch(network))
  const video = createVideo()
  keepCoveredScreensLaidOut()
  return {
    views: { Page, Video: video.View },
    device: {
      openSql,
      deleteSql,
      openSqlFile,
      settingsStore,
      secrets,
      fetch,
      files,
      downloader: createDownloader(fetch, files),
      documents,
      audio: createBrowserAudio(),
      video: video.player,
      speech,
      notifier,
      network,
      systemSeesInternet,
      onScreen,
      // A browser does not tell.
      screenReader: createStore(false),
      background: { runEvery: async (minutes) => record('schedule', `Background task every ${minutes} minutes`) },
      sharing,
      clock: movable(createClock(onScreen)),
      sha256,
      catalog,
      systemLanguages,
      restart: async () => location.reload()
    }
  }
}
