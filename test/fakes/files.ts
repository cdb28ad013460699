import { Failure } from '@/src/utils/failure'

export function createFakeFiles() {
  const contents = new Map()
  const read = (path) => {
    if (!contents.has(path)) throw new Error(`No such file: ${path}`)
    return contents.get(path)
  }

  const files = {
    contents,
    isFull: false,
    root: 'file:///documents/',
    write(path, data) {
      if (files.isFull) throw new Failure('diskFull')
      contents.set(path, Buffer.from(data))
    },

    size: async (path) => contents.get(path)?.length ?? null,
    list: async (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
    readText: async (path) => read(path).toString(),
    readBase64: async (path) => read(path).toString('base64'),
    readFirstBytes: async (path, count) => new Uint8Array(read(path).subarray(0, count)),
    writeText: async (path, text) => files.write(path, text),
    async move(from, to) {
      contents.set(to, read(from))
      contents.delete(from)
    },
    remove: async (path) => void contents.delete(path),
    uri: async (path) => files.root + path
  }
  return files
}
