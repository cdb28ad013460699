import { Directory, File, FileMode, Paths } from 'expo-file-system'

import type { Files } from '@/src/types/device'

import { writing } from './diskFull'

// plugins/withBackupRules.ts and modules/media-folder keep this folder out of the system's backups.
const MEDIA_FOLDER = 'media'

function mediaFile(path: string): File {
  return new File(Paths.document, MEDIA_FOLDER, path)
}

export function destination(path: string): File {
  const file = mediaFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export const files: Files = {
  async size(path) {
    const file = mediaFile(path)
    return file.exists ? file.size : null
  },
  async list(folder) {
    const directory = new Directory(Paths.document, MEDIA_FOLDER, folder)
    const entries = directory.exists ? directory.list() : []
    return entries.filter((entry) => entry instanceof File).map((file) => `${folder}/${file.name}`)
  },
  readText: (path) => mediaFile(path).text(),
  readBase64: (path) => mediaFile(path).base64(),
  async readBytes(path, start, count) {
    const handle = mediaFile(path).open(FileMode.ReadOnly)
    try {
      handle.offset = start
      return handle.readBytes(count)
    } finally {
      handle.close()
    }
  },
  write: (path, bytes) => writing(() => destination(path).write(bytes)),
  append: (path, bytes) => writing(() => destination(path).write(bytes, { append: true })),
  move: (from, to) => writing(() => mediaFile(from).move(destination(to), { overwrite: true })),
  async remove(path) {
    const file = mediaFile(path)
    if (file.exists) file.delete()
  },
  uri: async (path) => mediaFile(path).uri
}
