import type { CatalogSource } from './records'

export type Unsubscribe = () => void

/** A value that can be read now and watched for changes. */
export interface Observable<Value> {
  get(): Value
  subscribe(listener: (value: Value) => void): Unsubscribe
}

export type SqlValue = string | number | null

/** One SQLite connection with FTS5. The caller sends one statement at a time and runs its own transactions. */
export interface SqlConnection {
  /** Runs a script of statements. */
  exec(sql: string): Promise<void>
  /** Runs one statement with `?` or `?N` parameters, and gives its rows. Integers come back as numbers. */
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>
}

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

/** One request, without cookies. A redirect comes back as it is, and the body streams. */
export type Fetch = (url: string, init: { headers: Record<string, string>; signal: AbortSignal }) => Promise<Response>

export interface Clock {
  now(): number
  /** Android holds timers back while the app is off screen, so the callback may come late. */
  after(ms: number, callback: () => void): Unsubscribe
  /** Gives the screen a turn, unless it has only just had one. Off screen it resolves at once, calls already waiting included. */
  breathe(): Promise<void>
}

/** `unknown` is a VPN or a network that the system does not identify. */
export type Connection = 'wifi' | 'cellular' | 'unknown' | 'offline'

export interface Network extends Observable<Connection> {
  /** Asks the system again, since changes are missed while the app is suspended. */
  check(): Promise<void>
}

/** Paths are relative to the media folder, as in `images/1a2b.jpg`. Folders are made as needed. A full disk is a `diskFull` Failure. */
export interface Files {
  /** The size in bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>
  /** The paths of the files in a folder, which need not exist. */
  list(folder: string): Promise<string[]>
  readText(path: string): Promise<string>
  readBase64(path: string): Promise<string>
  readFirstBytes(path: string, count: number): Promise<Uint8Array>
  writeText(path: string, text: string): Promise<void>
  /** Replaces any file at the destination. */
  move(from: string, to: string): Promise<void>
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>
  /** An address that players and image views can open during this run of the app. */
  uri(path: string): Promise<string>
}

export interface Transfer {
  url: string
  headers: Record<string, string>
  path: string
  signal: AbortSignal
  onProgress(bytesDone: number, bytesTotal: number | null): void
}

export interface Downloader {
  /**
   * Streams to a file, following redirects. Rejects as soon as the signal aborts, and with a `status`, `diskFull` or
   * `unreachable` Failure otherwise. The caller removes any partial file.
   */
  download(transfer: Transfer): Promise<void>
}

export interface MediaSource {
  uri: string
  headers: Record<string, string>
  title: string
  artist: string
  artworkUri: string | null
}

export interface PlayerStatus {
  loaded: boolean
  playing: boolean
  buffering: boolean
  positionSec: number
  /** 0 while unknown. */
  durationSec: number
  /** True in one status only. */
  justFinished: boolean
  /** True in one status only. The source has to be loaded again. */
  failed: boolean
}

/** Audio and video both sit behind this. Statuses come about twice a second while playing, off screen too, and on every change. */
export interface MediaPlayer {
  /** Starts loading, paused at 0. A status with `loaded` or `failed` follows, and none about the previous source. */
  load(source: MediaSource): Promise<void>
  play(): void
  pause(): void
  seek(positionSec: number): Promise<void>
  setRate(rate: number): void
  subscribe(listener: (status: PlayerStatus) => void): Unsubscribe
}

export interface Speech {
  /** Resolves when the text has been spoken or stopped, and rejects when the voice fails. */
  speak(text: string, language: string): Promise<void>
  stop(): void
}

export type PermissionState = 'granted' | 'denied'

export interface Notifier {
  /** Shows "N new items", replacing the last such notification. */
  notifyNewItems(count: number): Promise<void>
  permissionState(): Promise<PermissionState>
  /** Shows the system's question; where it may no longer be asked, opens the app's system settings. */
  requestPermission(): Promise<PermissionState>
  /** Calls back when the notification is tapped, also for the tap that started the app. */
  onOpen(listener: () => void): Unsubscribe
}

export interface BackgroundScheduler {
  runEvery(minutes: number): Promise<void>
}

export interface PickedFile {
  size: number
  bytes(): Promise<Uint8Array>
}

export interface Sharing {
  /** Hands an address to the browser or another app. False when nothing is installed for it. */
  open(url: string): Promise<boolean>
  showShareSheet(message: string): Promise<void>
  /** False when there is no mail client. */
  composeMail(mail: { subject: string; body: string }): Promise<boolean>
  copy(text: string): Promise<void>
  /** Writes the parts to one file as they come, and hands it to the user. */
  exportFile(file: { name: string; mimeType: string; parts: AsyncIterable<string> | Iterable<string> }): Promise<void>
  /** Null when the user backs out. */
  pickFile(): Promise<PickedFile | null>
}

export interface Catalog {
  /** Changes whenever the sources do, so that they are stored again only then. */
  version: string
  load(): Promise<CatalogSource[]>
}

/** Everything that the app needs from the machine it runs on. */
export interface Device {
  /** Gives the same connection on every call, and tries again after a failure. */
  openSql(): Promise<SqlConnection>
  settingsStore: KeyValueStore
  secrets: KeyValueStore
  fetch: Fetch
  files: Files
  downloader: Downloader
  audio: MediaPlayer
  video: MediaPlayer
  speech: Speech
  notifier: Notifier
  network: Network
  onScreen: Observable<boolean>
  background: BackgroundScheduler
  sharing: Sharing
  clock: Clock
  catalog: Catalog
  /** The user's languages as BCP 47 tags, best first. */
  systemLanguages(): string[]
}
