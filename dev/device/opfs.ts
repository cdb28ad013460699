import { Failure } from '@/src/utils/failure'

const folders = new Map<string, FileSystemDirectoryHandle>()

/** A folder under the media folder, in the browser's private file system. */
export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = folders.get(path)
  if (known) return known
  let folder = await navigator.storage.getDirectory()
  for (const name of ['media', ...path.split('/').filter(Boolean)]) folder = await folder.getDirectoryHandle(name, { create })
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

export async function writeFile(path: string, content: ReadableStream<Uint8Array>, signal?: AbortSignal): Promise<void> {
  try {
    const file = await fileAt(path, true)
    await content.pipeTo(await file.createWritable(), { signal })
  } catch (error) {
    throw isNamed(error, 'QuotaExceededError') ? new Failure('diskFull') : error
  }
}

export function nullIfMissing(error: unknown): null {
  if (isNamed(error, 'NotFoundError')) return null
  throw error
}

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name
}
