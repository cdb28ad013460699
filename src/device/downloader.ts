import { type DownloadPauseState, DownloadTask } from 'expo-file-system'
import { Platform } from 'react-native'

import type { Downloader, DownloadRequest } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { SECOND } from '@/src/utils/time'

import { isDiskFull } from './diskFull'
import { destination } from './files'
import { escapeAddress } from './escapeAddress'

// On iOS, releasing a task as it ends races the library's own clean-up. So does leaving it to the garbage collector.
const RELEASE_AFTER = 10 * SECOND

const isIos = Platform.OS === 'ios'

/** iOS keeps a stopped download's bytes to itself, and takes them up again only from what a pause gave. */
const paused = new Map<string, { state: DownloadPauseState; terms: string }>()

/** The library gives its reason only as text. */
function failureOf(error: unknown, bytesDone: number): Failure {
  const status = /\bHTTP (\d{3})\b/.exec(String(error))
  if (status) return new Failure('status', Number(status[1]))
  return new Failure(isDiskFull(error, bytesDone) ? 'diskFull' : 'unreachable')
}

async function download({ url, headers, path, version, signal, allowsCellular, onProgress }: DownloadRequest): Promise<void> {
  if (signal.aborted) throw new Failure('unreachable')
  let bytesDone = 0
  const options = {
    headers,
    allowsCellular,
    onProgress({ bytesWritten, totalBytes }: { bytesWritten: number; totalBytes: number }): void {
      // iOS may send these as bigints.
      bytesDone = Number(bytesWritten)
      onProgress(bytesDone, totalBytes > 0 ? Number(totalBytes) : null)
    }
  }
  // The system resumes on the terms of the first request, and does not compare the file's length.
  const terms = `${allowsCellular} ${version}`
  const earlier = paused.get(path)
  const resumes = earlier?.terms === terms && !!earlier.state.resumeData
  paused.delete(path)
  const task = resumes ? DownloadTask.fromSavable(earlier.state, options) : new DownloadTask(escapeAddress(url), destination(path), options)

  async function stop(): Promise<void> {
    if (task.state !== 'active') return
    if (!isIos || !version) return task.cancel()
    await task.pauseAsync()
    paused.set(path, { state: task.savable(), terms })
  }

  try {
    // On Android a cancelled task may never settle.
    const stopped = new Promise<void>((resolve) => signal.addEventListener('abort', () => resolve(stop().catch(() => {}))))
    const file = await Promise.race([resumes ? task.resumeAsync() : task.downloadAsync(), stopped])
    if (!file) throw await stopped
  } catch (error) {
    throw failureOf(error, bytesDone)
  } finally {
    setTimeout(() => task.release(), RELEASE_AFTER)
  }
}

export const downloader: Downloader = { download, runsWhileSuspended: isIos }
