import { toBase64 } from '@exodus/bytes/base64.js'

import type { Files } from '@/src/types/device'

import { fileAt, folderAt, locate, nullIfMissing, whenWritten, writeFile } from './opfs'

declare global {
  // Browsers have this, but TypeScript's DOM types do not.
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>
  }
}

const blobUrls = new Map<string, string>()

/** A blob stands for a file as it was, so its address ends when the file changes. */
function forget(path: string): void {
  URL.revokeObjectURL(blobUrls.get(path) ?? '')
  blobUrls.delete(path)
}

const read = async (path: string): Promise<File> => (await fileAt(path)).getFile()
const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer())

export const documents: Files = {
  size: (path) =>
    whenWritten(path)
      .then(() => read(path))
      .then((file) => file.size, nullIfMissing),
  async list(path) {
    const folder = await folderAt(path).catch(nullIfMissing)
    const entries = folder ? await Array.fromAsync(folder.values()) : []
    return entries.filter(({ kind }) => kind === 'file').map(({ name }) => `${path}/${name}`)
  },
  readText: async (path) => (await read(path)).text(),
  readBase64: async (path) => toBase64(await bytesOf(await read(path))),
  readBytes: async (path, start, count) => bytesOf((await read(path)).slice(start, start + count)),
  write: (path, bytes) => writeFile(path, bytes, false).then(() => forget(path)),
  append: (path, bytes) => writeFile(path, bytes, true).then(() => forget(path)),
  async move(from, to) {
    const { folder, name } = await locate(to, true)
    await (await fileAt(from)).move(folder, name)
    forget(from)
    forget(to)
  },
  async remove(path) {
    await whenWritten(path)
    await locate(path)
      .then(({ folder, name }) => folder.removeEntry(name))
      .catch(nullIfMissing)
    forget(path)
  },
  async uri(path) {
    const file = await read(path).catch(nullIfMissing)
    // As on a phone, a missing file has an address too, which fails when it is opened.
    if (!file) return 'data:,'
    const url = blobUrls.get(path) ?? URL.createObjectURL(file)
    blobUrls.set(path, url)
    return url
  }
}

const MEDIA = 'media/'

export const files: Files = {
  size: (path) => documents.size(MEDIA + path),
  list: async (folder) => (await documents.list(MEDIA + folder)).map((path) => path.slice(MEDIA.length)),
  readText: (path) => documents.readText(MEDIA + path),
  readBase64: (path) => documents.readBase64(MEDIA + path),
  readBytes: (path, start, count) => documents.readBytes(MEDIA + path, start, count),
  write: (path, bytes) => documents.write(MEDIA + path, bytes),
  append: (path, bytes) => documents.append(MEDIA + path, bytes),
  move: (from, to) => documents.move(MEDIA + from, MEDIA + to),
  remove: (path) => documents.remove(MEDIA + path),
  uri: (path) => documents.uri(MEDIA + path)
}
