import type { Catalog } from './catalog'
import type { Downloader, Files } from './files'
import type { MediaPlayer, Speech } from './media'
import type { Fetch, Network } from './network'
import type { Observable } from './observable'
import type { Sharing } from './sharing'
import type { OpenSqlFile } from './sqlFile'
import type { KeyValueStore, SqlConnection } from './storage'
import type { BackgroundScheduler, Clock, Notifier, Sha256 } from './system'

export type * from './catalog'
export type * from './files'
export type * from './media'
export type * from './network'
export type * from './observable'
export type * from './sharing'
export type * from './sqlFile'
export type * from './storage'
export type * from './system'

/** Everything that the app needs from the machine it runs on. */
export interface Device {
  /** Gives the same connection on every call, and tries again after a failure. */
  openSql(): Promise<SqlConnection>
  /** Closes and deletes the database, so that the next connection is to an empty one. */
  deleteSql(): Promise<void>
  openSqlFile: OpenSqlFile
  settingsStore: KeyValueStore
  secrets: KeyValueStore
  fetch: Fetch
  /** The media folder. */
  files: Files
  /** The app's other files. Of these, the system's backup carries `backup` and skips `local`. */
  documents: Files
  downloader: Downloader
  audio: MediaPlayer
  video: MediaPlayer
  speech: Speech
  notifier: Notifier
  network: Network
  /** False while the system's own test finds no internet behind the network. Only Android makes one. */
  systemSeesInternet: Observable<boolean>
  onScreen: Observable<boolean>
  /** Whether TalkBack or VoiceOver is on. */
  screenReader: Observable<boolean>
  background: BackgroundScheduler
  sharing: Sharing
  clock: Clock
  sha256: Sha256
  catalog: Catalog
  /** The user's languages as BCP 47 tags, best first. */
  systemLanguages(): string[]
  /** Starts the app's JavaScript afresh. */
  restart(): Promise<void>
}
