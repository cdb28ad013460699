/** Paths are relative to one folder, as in `images/1a2b.jpg`. Folders are made as needed. A full disk is a `diskFull` Failure. */
export interface Files {
  /** The size in bytes, or null when there is no such file. */
  size(path: string): Promise<number | null>
  /** The paths of the files in a folder, which need not exist. */
  list(folder: string): Promise<string[]>
  readText(path: string): Promise<string>
  readBase64(path: string): Promise<string>
  /** Gives fewer where the file ends. */
  readBytes(path: string, start: number, count: number): Promise<Uint8Array>
  write(path: string, bytes: Uint8Array): Promise<void>
  /** Makes the file if there is none. */
  append(path: string, bytes: Uint8Array): Promise<void>
  /** Replaces any file at the destination. */
  move(from: string, to: string): Promise<void>
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>
  /** An address that players and image views can open during this run of the app. */
  uri(path: string): Promise<string>
}

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  path: string
  /** Names the server's version of the file. A stopped download is carried on only under the same name, and never with null. */
  version: string | null
  signal: AbortSignal
  /** Whether the system may carry on over mobile data while the app is suspended. */
  allowsCellular: boolean
  onProgress(bytesDone: number, bytesTotal: number | null): void
}

export interface Downloader {
  /** The system schedules these downloads itself, and starts no new one for a suspended app, so all are handed over early. */
  runsWhileSuspended: boolean
  /**
   * Streams to a file, following redirects. Rejects as soon as the signal aborts, and with a `status`, `diskFull` or
   * `unreachable` Failure otherwise. It may leave a partial file.
   */
  download(request: DownloadRequest): Promise<void>
}
