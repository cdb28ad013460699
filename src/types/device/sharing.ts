export interface PickedFile {
  size: number
  /** All of them unless told otherwise, and fewer where the file ends. */
  bytes(start?: number, count?: number): Promise<Uint8Array>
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
  /** The texts and links that another app has just shared to this one. They are given once. */
  takeIncoming(): string[]
  /** Null when the user backs out. */
  pickFile(): Promise<PickedFile | null>
}
