import { DownloadTask } from 'expo-file-system'

import type { Downloader, Transfer } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'

import { isDiskFull } from './diskFull'
import { mediaFile } from './files'
import { nativeRequest } from './nativeRequest'

/** The library gives its reason only as text. */
function failureOf(error: unknown, bytesDone: number): Failure {
  if (error instanceof Failure) return error
  const status = /\bHTTP (\d{3})\b/.exec(String(error))
  if (status) return new Failure('status', Number(status[1]))
  return new Failure(isDiskFull(error, bytesDone) ? 'diskFull' : 'unreachable')
}

async function run({ path, signal, onProgress, ...request }: Transfer): Promise<void> {
  let task: DownloadTask | undefined
  let bytesDone = 0
  try {
    const { url, headers } = await nativeRequest(request, signal)
    task = new DownloadTask(url, mediaFile(path), {
      headers,
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        // iOS may send these as bigints.
        bytesDone = Number(bytesWritten)
        onProgress(bytesDone, totalBytes > 0 ? Number(totalBytes) : null)
      }
    })
    await task.downloadAsync()
  } catch (error) {
    throw failureOf(error, bytesDone)
  } finally {
    // Holding the task until now also keeps it from being collected, which would cancel it.
    task?.release()
  }
}

export const downloader: Downloader = {
  download: (transfer) =>
    new Promise((resolve, reject) => {
      // On Android a cancelled task may never settle.
      const cancel = (): void => reject(new Error('The download was cancelled'))
      if (transfer.signal.aborted) return cancel()
      transfer.signal.addEventListener('abort', cancel)
      run(transfer)
        .then(resolve, reject)
        .finally(() => transfer.signal.removeEventListener('abort', cancel))
    })
}
