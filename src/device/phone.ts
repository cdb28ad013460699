import { reloadAppAsync } from 'expo'
import type { ComponentType } from 'react'

import type { Catalog, Device } from '@/src/types/device'
import type { PageViewProps, VideoViewProps } from '@/src/types/views'

import { createAudio } from './audio'
import { background } from './background'
import { createClock } from './clock'
import { downloader } from './downloader'
import { fetchOnce } from './fetch'
import { documents, files } from './files'
import { systemLanguages } from './languages'
import { createNetwork } from './network'
import { createNotifier } from './notifier'
import { createOnScreen } from './onScreen'
import { createScreenReader } from './screenReader'
import { Page } from './Page'
import { secrets } from './secrets'
import { settingsStore } from './settingsStore'
import { sha256 } from './sha256'
import { sharing } from './sharing'
import { speech } from './speech'
import { deleteSql, openSql } from './sql'
import { openSqlFile } from './sqlFile'
import { createVideo } from './video'

interface Phone {
  device: Device
  views: { Page: ComponentType<PageViewProps>; Video: ComponentType<VideoViewProps> }
}

export function createPhone(catalog: Catalog): Phone {
  const onScreen = createOnScreen()
  const video = createVideo()

  return {
    device: {
      openSql,
      deleteSql,
      openSqlFile,
      settingsStore,
      secrets,
      fetch: fetchOnce,
      files,
      documents,
      downloader,
      audio: createAudio(),
      video: video.player,
      speech,
      notifier: createNotifier(),
      ...createNetwork(),
      onScreen,
      screenReader: createScreenReader(),
      background,
      sharing,
      clock: createClock(onScreen),
      sha256,
      catalog,
      systemLanguages,
      restart: () => reloadAppAsync()
    },
    views: { Page, Video: video.View }
  }
}
