import { Failure } from '@/src/utils/failure'

const writer = new Worker('/files-worker.js')
const writes = new Map<string, Promise<void>>()
const folders = new Map<string, FileSystemDirectoryHandle>()

/** A folder in the browser's private file system. */
export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = folders.get(path)
  if (known) return known
  let folder = await navigator.storage.getDirectory()
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, { create })
  folders.set(path, folder)
  return folder
}

export async function locate(path: string, create = false): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const nameStart = path.lastIndexOf('/') + 1
  return { folder: await folderAt(path.slice(0, nameStart), create), name: path.slice(nameStart) }
}

export async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { folder, name } = await locate(path, create)
  return folder.getFileHandle(name, { create })
}

async function sendToWriter(path: string, bytes: Uint8Array, append: boolean): Promise<void> {
  const { port1, port2 } = new MessageChannel()
  writer.postMessage({ ...(await locate(path, true)), bytes: bytes.slice(), append }, [port2])
  const { data: error } = await new Promise<MessageEvent>((resolve) => (port1.onmessage = resolve))
  port1.close()
  if (error) throw isNamed(error, 'QuotaExceededError') ? new Failure('diskFull') : error
}

export function writeFile(path: string, bytes: Uint8Array, append: boolean): Promise<void> {
  const writing = sendToWriter(path, bytes, append).finally(() => writes.delete(path))
  writes.set(path, writing)
  return writing
}

/** A file is locked while the worker writes it. */
export async function whenWritten(path: string): Promise<void> {
  await Promise.allSettled([writes.get(path)])
}

export function nullIfMissing(error: unknown): null {
  if (isNamed(error, 'NotFoundError')) return null
  throw error
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name
}
