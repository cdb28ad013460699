import { type Backups, createBackups } from './exchange/backup/backups'
import { openLibrary, requestRepair } from './exchange/backup/repair'
import { automaticBackupTime } from './exchange/backup/stored'
import { createErrorLog, type ErrorLog } from './exchange/errorLog'
import type { Database } from './db/database'
import { loadKnownSites } from './db/knownSites'
import { type ArticleDownloads, createArticleDownloads } from './offline/articles'
import { createCache } from './offline/cache'
import { createDownloads, type Downloads } from './offline/downloads'
import { createPartFetcher } from './offline/parts'
import { createQueue } from './offline/queue'
import { createDirectory, type Directory } from './feeds/catalog/directory'
import { createFinder, type Finder } from './feeds/finding/finder'
import { createImports, type Imports } from './exchange/import/imports'
import { createIngest } from './feeds/ingest'
import { createOlderPages, type OlderPages } from './feeds/olderPages'
import { createMoves } from './feeds/moves'
import { createNotifications, type Notifications } from './feeds/notifications'
import { createOpml, type Opml } from './exchange/opml'
import { createRefresher } from './feeds/refresh'
import { createSubscriptions, type Subscriptions } from './feeds/subscriptions'
import { createHttp } from './http/client'
import { type CleanUp, createCleanUp } from './library/cleanUp'
import { createScheduler, type Scheduler } from './scheduler'
import { createPacker, type Packer } from './offline/packer'
import { createHighlightExport, type ExportHighlights } from './exchange/markdown'
import { createHighlights, type Highlights } from './library/highlights'
import { createLibrary, type Library } from './library/library'
import { createLinkJoiner } from './library/linkTwins'
import { createMuting, type Muting } from './library/muting'
import { createCheckedClock } from './library/checkedClock'
import { createSavedLinks, type SavedLinks } from './library/savedLinks'
import { createReader, type Reader } from './library/reading'
import { createEpisodeExtras, type EpisodeExtras } from './playback/extras'
import { createPlayback, type Playback } from './playback/playback'
import { createLogins, type Logins } from './settings/logins'
import { createSettings, type SettingsService } from './settings/settings'
import { createSharer, type Sharer } from './exchange/sharing'
import type { CheckedClock } from '@/src/types/clock'
import type { Device, Observable } from '@/src/types/device'
import type { Recovery } from '@/src/types/records'
import { logUnexpectedErrorsTo } from '@/src/utils/failure'
import { createGestures, type Gestures } from '@/src/utils/gestures'
import { createEmitter, createStore, type Emitter } from '@/src/utils/observable'

export interface Services extends Pick<Device, 'network' | 'onScreen' | 'screenReader' | 'notifier' | 'files'> {
  db: Database
  clock: CheckedClock
  settings: SettingsService
  logins: Logins
  subscriptions: Subscriptions
  olderPages: OlderPages
  notifications: Notifications
  finder: Finder
  imports: Imports
  opml: Opml
  directory: Directory
  library: Library
  muting: Muting
  savedLinks: SavedLinks
  highlights: Highlights
  exportHighlights: ExportHighlights
  reader: Reader
  articles: ArticleDownloads
  downloads: Downloads
  playback: Playback
  extras: EpisodeExtras
  sharer: Sharer
  backups: Backups
  /** Set when a new database was filled from the backups on the device, and the user has yet to be told. */
  recovered: Recovery | null
  cleanUp: CleanUp
  scheduler: Scheduler
  packer: Packer
  gestures: Gestures
  /** Errors in work that no caller waits for. */
  errors: Emitter<unknown>
}

/** The app without its interface. The screens and the background task share one. */
export interface Runtime {
  /** Apart from the rest, so that even the screen for a database that will not open has its language and theme. */
  settings: SettingsService
  errorLog: ErrorLog
  /** How far the start has come in filling a new database from the backups on the device, if it has had to. */
  recoveredShare: Observable<number | null>
  services(): Promise<Services>
  /** Restarts the app with a new database in place of a damaged one. */
  repair(): Promise<void>
  /** When the backup that a repair falls back on was made, if there is one. */
  backupTime(): Promise<number | null>
}

export function createRuntime(device: Device): Runtime {
  const settings = createSettings(device)
  const errorLog = createErrorLog(device)
  const recoveredShare = createStore<number | null>(null)
  logUnexpectedErrorsTo(errorLog.record)

  async function start(): Promise<Services> {
    try {
      await settings.load()
      return await createServices(device, settings, errorLog, recoveredShare.set)
    } catch (error) {
      void errorLog.record(error)
      throw error
    }
  }

  return {
    settings,
    errorLog,
    recoveredShare,
    services: untilItWorks(start),
    repair: () => requestRepair(device),
    backupTime: () => automaticBackupTime(device.documents)
  }
}

/** Keeps the first result, and tries again on the next call after a failure. */
function untilItWorks<Result>(create: () => Promise<Result>): () => Promise<Result> {
  let attempt: Promise<Result> | null = null
  return () =>
    (attempt ??= create().catch((error) => {
      attempt = null
      throw error
    }))
}

async function createServices(
  device: Device,
  settings: SettingsService,
  { record: log }: ErrorLog,
  onRecovering: (share: number) => void
): Promise<Services> {
  const { onScreen, notifier, files, sharing, downloader, background } = device
  const [db] = await Promise.all([openLibrary(device, settings, log, () => onRecovering(0)), device.network.check()])
  const clock = await createCheckedClock(db, device.clock)
  const errors = createEmitter<unknown>()
  errors.subscribe(log)
  const report = errors.emit
  const http = createHttp(device, await loadKnownSites(db))
  const { network } = http
  http.onServerTime(({ url, time }) => clock.compareWith(url, time))
  const gestures = createGestures(device)
  const logins = createLogins(db, device.secrets)

  const extras = createEpisodeExtras({ db, http, logins, files })

  const cache = createCache({ db, files, settings, clock })
  const articles = createArticleDownloads({ db, http, logins, files, clock, cache, gestures })
  const fetchPart = createPartFetcher({ db, http, logins, cache, articles, extras, downloader, files, clock, onScreen })
  const queue = createQueue({ db, settings, cache, fetchPart, network, clock, report })
  const downloads = createDownloads({ db, queue, cache, settings, network, clock })
  const reader = createReader({ db, files, clock, network })
  const playback = await createPlayback({ ...device, clock, network, db, http, logins, settings, downloads, reader, extras, report })

  const ingest = createIngest({ db, clock, sha256: device.sha256 })
  const olderPages = createOlderPages({ db, http, ingest, logins })
  const moves = createMoves({ db, ingest, logins, clock })
  const refresher = createRefresher({ db, http, ingest, moves, logins, clock, network })
  const subscriptions = createSubscriptions({ db, http, ingest, moves, logins, clock })
  const notifications = createNotifications({ db, notifier, onScreen, report })
  const directory = createDirectory(db, device)
  const library = createLibrary({ db, clock })
  const highlights = createHighlights({ db, clock })
  const sharer = createSharer(db, sharing)
  const cleanUp = createCleanUp({ db, settings, cache, playback, logins, clock })
  const packer = createPacker({ db, settings, cache, clock, network, report, refreshFeeds: (scope) => scheduler.refresh(scope) })
  const backups = createBackups({
    db,
    settings,
    ingest,
    articles,
    logins,
    files,
    documents: device.documents,
    sharing,
    clock,
    gestures,
    log
  })
  // Before anything can take the downloaded files for leftovers.
  const recovered = await backups.recover(onRecovering)
  const scheduler = createScheduler({
    backups,
    db,
    settings,
    refresher,
    olderPages,
    queue,
    cache,
    cleanUp,
    packer,
    clock,
    network,
    systemNetwork: device.network,
    onScreen,
    notifications,
    background,
    joinSavedLinks: createLinkJoiner({ db, ingest, reader, clock }),
    report
  })

  return {
    clock,
    network,
    onScreen,
    notifier,
    files,
    screenReader: device.screenReader,
    db,
    settings,
    logins,
    library,
    articles,
    playback,
    extras,
    cleanUp,
    packer,
    scheduler,
    gestures,
    errors,
    subscriptions,
    notifications,
    directory,
    olderPages,
    finder: createFinder({ subscriptions, directory, clock }),
    imports: createImports({ db, http, ingest, sharing, clock, openSqlFile: device.openSqlFile }),
    opml: createOpml(db, sharing),
    muting: createMuting({ db, clock }),
    reader,
    downloads,
    sharer,
    highlights,
    exportHighlights: createHighlightExport(highlights, sharer, sharing),
    backups,
    recovered,
    savedLinks: createSavedLinks({ db, clock })
  }
}
