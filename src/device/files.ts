import { Directory, File, FileMode, Paths } from 'expo-file-system'

import type { Files } from '@/src/types/device'

import { writing } from './diskFull'

// plugins/withBackupRules.ts and modules/media-folder keep this folder out of the system's backups.
const MEDIA_FOLDER = 'media'

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export function destination(path: string): File {
  return withFolder(new File(Paths.document, MEDIA_FOLDER, path))
}

/** The library's `slice` would read the whole file first. */
export async function readPart(file: File, start: number, count: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = start
    return handle.readBytes(count)
  } finally {
    handle.close()
  }
}

function filesIn(...root: string[]): Files {
  const fileAt = (path: string): File => new File(Paths.document, ...root, path)
  return {
    async size(path) {
      const file = fileAt(path)
      return file.exists ? file.size : null
    },
    async list(folder) {
      const directory = new Directory(Paths.document, ...root, folder)
      const entries = directory.exists ? directory.list() : []
      return entries.filter((entry) => entry instanceof File).map((file) => `${folder}/${file.name}`)
    },
    readText: (path) => fileAt(path).text(),
    readBase64: (path) => fileAt(path).base64(),
    readBytes: (path, start, count) => readPart(fileAt(path), start, count),
    write: (path, bytes) => writing(() => withFolder(fileAt(path)).write(bytes)),
    append: (path, bytes) => writing(() => withFolder(fileAt(path)).write(bytes, { append: true })),
    move: (from, to) => writing(() => fileAt(from).move(withFolder(fileAt(to)), { overwrite: true })),
    async remove(path) {
      const file = fileAt(path)
      if (file.exists) file.delete()
    },
    uri: async (path) => fileAt(path).uri
  }
}

export const files = filesIn(MEDIA_FOLDER)
export const documents = filesIn()
