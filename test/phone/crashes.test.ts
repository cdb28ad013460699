import { createErrorLog } from '@/src/core/exchange/errorLog'
import { logCrashesTo } from '@/src/device/crashes'

import { createFakeDevice } from '../fakes/device'

test('a fatal error is in the log by the time that it ends the app', async () => {
  const device = createFakeDevice()
  const error = new TypeError('Nothing to open')
  const ended = new Promise((resolve) => ErrorUtils.setGlobalHandler((...report) => resolve([...report, device.documents.contents.size])))
  logCrashesTo(createErrorLog(device).record)
  ErrorUtils.reportFatalError(error)
  expect(await ended).toEqual([error, true, 1])

  await createErrorLog(device).exportAll('')
  expect(device.sharing.exported[0].text).toContain('TypeError: Nothing to open')
})
