import type { Files } from '@/src/types/device'
import { joinBytes } from '@/src/utils/bytes'

const BYTES_PER_WRITE = 256 * 1024

export interface Appender {
  append(bytes: Uint8Array): Promise<void>
  /** Writes what is left. A request that was cancelled may still deliver bytes, which are dropped. */
  close(): Promise<void>
}

/** Adds to the end of a file, in few large writes. */
export function createAppender(files: Files, path: string): Appender {
  const unwritten: Uint8Array[] = []
  let unwrittenBytes = 0
  let writing = Promise.resolve()
  let isClosed = false

  function flush(): Promise<void> {
    const bytes = joinBytes(unwritten.splice(0))
    unwrittenBytes = 0
    return (writing = writing.then(() => (bytes.length > 0 ? files.append(path, bytes) : undefined)))
  }

  return {
    async append(bytes) {
      unwritten.push(bytes)
      unwrittenBytes += bytes.length
      if (!isClosed && unwrittenBytes >= BYTES_PER_WRITE) await flush()
    },
    close() {
      isClosed = true
      return flush()
    }
  }
}
