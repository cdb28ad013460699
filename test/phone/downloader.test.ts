import { Platform } from 'react-native'

import native from '@/node_modules/expo-file-system/src/ExpoFileSystem'
import { downloader } from '@/src/device/downloader'
import { files } from '@/src/device/files'
import { MEGABYTE } from '@/src/utils/limits'

const isIos = Platform.OS === 'ios'
let tasks

beforeEach(() => {
  tasks = []
  native.availableDiskSpace = 900 * MEGABYTE
  native.FileSystemDownloadTask = class {
    constructor() {
      const outcome = new Promise((resolve, reject) => Object.assign(this, { resolve, reject }))
      // A cancelled task may never settle on Android, and a paused one gives null.
      Object.assign(this, { start: jest.fn(() => outcome), resume: jest.fn(() => outcome), cancel: jest.fn(), release: jest.fn() })
      this.resumeData = 'opaque'
      this.pause = async () => (this.resolve(null), { resumeData: this.resumeData })
      this.addListener = (_, listener) => ((this.progress = listener), { remove() {} })
      tasks.push(this)
    }
  }
})

function download(more) {
  const controller = new AbortController()
  const request = {
    url: 'https://a.example/a|b.mp3',
    headers: {},
    path: 'partial/1',
    version: '1',
    allowsCellular: false,
    onProgress() {},
    ...more
  }
  return { done: downloader.download({ signal: controller.signal, ...request }), stop: () => controller.abort() }
}

test('a download forbids mobile data, reports plain numbers, and is released only some seconds after its end', async () => {
  const onProgress = jest.fn()
  const { done } = download({ onProgress })
  const [task] = tasks
  expect(task.start).toHaveBeenCalledWith(
    'https://a.example/a%7Cb.mp3',
    expect.anything(),
    expect.objectContaining({ allowsCellular: false })
  )
  task.progress({ bytesWritten: 5, totalBytes: -1 })
  task.progress({ bytesWritten: 7n, totalBytes: 9n })
  await files.write('partial/1', new Uint8Array(9))
  task.resolve(await files.uri('partial/1'))
  await done
  expect([...onProgress.mock.calls.slice(0, 2), task.release.mock.calls.length]).toEqual([[5, null], [7, 9], 0])
  jest.advanceTimersByTime(10_000)
  expect(task.release).toHaveBeenCalled()
})

test.each(
  isIos
    ? [
        ['server returned HTTP 401', 900, { code: 'status', value: 401 }],
        ['Der Vorgang konnte nicht abgeschlossen werden.', 100, { code: 'diskFull' }],
        ['Die Netzwerkverbindung wurde unterbrochen.', 900, { code: 'unreachable' }]
      ]
    : [
        ['HTTP 404', 900, { code: 'status', value: 404 }],
        ['write failed: ENOSPC (No space left on device)', 0, { code: 'diskFull' }],
        ['unexpected end of stream', 50, { code: 'unreachable' }]
      ]
)('"%s" after 100 MB with %d MB free becomes %j', async (reason, freeMb, problem) => {
  native.availableDiskSpace = freeMb * MEGABYTE
  const { done } = download()
  tasks[0].progress({ bytesWritten: 100 * MEGABYTE, totalBytes: -1 })
  tasks[0].reject(new Error(`Unable to download a file: ${reason}`))
  await expect(done).rejects.toMatchObject({ problem })
})

test('a stopped download rejects, and on iOS the next goes on from what the system kept', async () => {
  const { done, stop } = download()
  stop()
  await expect(done).rejects.toThrow()
  download()
  expect([tasks[0].cancel.mock.calls.length, tasks[1].resume.mock.lastCall?.[2]]).toEqual(isIos ? [0, 'opaque'] : [1, undefined])
})

test.each([
  ['is of another version of the file', {}, { version: '2' }, 'opaque'],
  ['is of a file with no known version', { version: null }, { version: null }, 'opaque'],
  ['may no longer use mobile data', { allowsCellular: true }, {}, 'opaque'],
  ['finds that the system kept nothing', {}, {}, null]
])('after a stop, a download that %s starts again', async (_, before, after, resumeData) => {
  const { done, stop } = download(before)
  tasks[0].resumeData = resumeData
  stop()
  await expect(done).rejects.toThrow()
  download(after)
  expect([tasks[1].resume.mock.calls, tasks[1].start.mock.lastCall[2].allowsCellular]).toEqual([[], false])
})

test('a download that fails after a stop is followed by a fresh one', async () => {
  const stopped = download()
  stopped.stop()
  await expect(stopped.done).rejects.toThrow()
  const { done } = download()
  tasks[1].reject(new Error(`Unable to download a file: ${isIos ? 'server returned ' : ''}HTTP 403`))
  await expect(done).rejects.toMatchObject({ problem: { code: 'status', value: 403 } })
  download()
  expect(tasks[2].start).toHaveBeenCalled()
})

test('nothing starts for a download that was cancelled beforehand', async () => {
  await expect(download({ signal: { aborted: true } }).done).rejects.toThrow()
  expect(tasks).toEqual([])
})
