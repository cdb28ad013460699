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
