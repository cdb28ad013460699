import { Failure } from '@/src/utils/failure'

export function createFakeFiles() {
  const contents = new Map()
  const read = (path) => {
    if (!contents.has(path)) throw new Error(`No such file: ${path}`)
    return contents.get(path)
  }

  const put = (path, ...parts) => {
    if (files.isFull) throw new Failure('diskFull')
    contents.set(path, Buffer.concat(parts.map((part) => Buffer.from(part))))
  }

  const files = {
    contents,
    isFull: false,
    root: 'file:///documents/',

    size: async (path) => contents.get(path)?.length ?? null,
    list: async (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
    readText: async (path) => read(path).toString(),
    readBase64: async (path) => read(path).toString('base64'),
    readBytes: async (path, start, count) => new Uint8Array(read(path).subarray(start, start + count)),
    write: async (path, bytes) => put(path, bytes),
    append: async (path, bytes) => put(path, contents.get(path) ?? '', bytes),
    async move(from, to) {
      contents.set(to, read(from))
      contents.delete(from)
    },
    remove: async (path) => void contents.delete(path),
    uri: async (path) => files.root + path
  }
  return files
}
