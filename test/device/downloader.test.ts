import { DownloadTask, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { downloader } from '@/src/device/downloader'
import { MEGABYTE } from '@/src/utils/limits'

// Babel compiles the import from react-native to this path.
jest.mock('react-native-web/dist/exports/Platform', () => ({}))
jest.mock('expo/fetch', () => ({}))
jest.mock('expo-file-system', () => ({ DownloadTask: jest.fn(), File: jest.fn(), Paths: {} }))

function download(native, transfer = {}) {
  DownloadTask.mockImplementation((_url, _file, options) => ({ downloadAsync: async () => native(options), release() {} }))
  const { signal } = new AbortController()
  return downloader.download({ url: 'https://a.example/1.mp3', headers: {}, path: 'episodes/1', signal, onProgress() {}, ...transfer })
}

test.each([
  ['android', 'HTTP 404', 900, { code: 'status', value: 404 }],
  ['ios', 'server returned HTTP 401', 900, { code: 'status', value: 401 }],
  ['android', 'write failed: ENOSPC (No space left on device)', 0, { code: 'diskFull' }],
  ['ios', 'Der Vorgang konnte nicht abgeschlossen werden.', 100, { code: 'diskFull' }],
  ['android', 'unexpected end of stream', 50, { code: 'unreachable' }],
  ['ios', 'Die Netzwerkverbindung wurde unterbrochen.', 900, { code: 'unreachable' }]
])('on %s, "%s" after 100 MB with %d MB free becomes %j', async (system, reason, freeMb, problem) => {
  Platform.OS = system
  Paths.availableDiskSpace = freeMb * MEGABYTE
  const failing = download(({ onProgress }) => {
    onProgress({ bytesWritten: 100 * MEGABYTE, totalBytes: -1 })
    throw new Error(`Unable to download a file: ${reason}`)
  })
  await expect(failing).rejects.toMatchObject({ problem })
})

test('reports progress in plain numbers, with null for an unknown total', async () => {
  const onProgress = jest.fn()
  const events = [
    { bytesWritten: 5, totalBytes: -1 },
    { bytesWritten: 7n, totalBytes: 9n }
  ]
  await download((options) => events.forEach(options.onProgress), { onProgress })
  expect(onProgress).toHaveBeenNthCalledWith(1, 5, null)
  expect(onProgress).toHaveBeenNthCalledWith(2, 7, 9)
})

test('rejects on cancelling, even though the native task never settles', async () => {
  const controller = new AbortController()
  const hanging = download(() => new Promise(() => controller.abort()), { signal: controller.signal })
  await expect(hanging).rejects.toThrow('cancelled')
})

test('starts nothing when it was cancelled beforehand', async () => {
  const native = jest.fn()
  await expect(download(native, { signal: AbortSignal.abort() })).rejects.toThrow('cancelled')
  expect(native).not.toHaveBeenCalled()
})
