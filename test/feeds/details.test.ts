import { LIMITS } from '@/src/utils/limits'

import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'

test('a feed is marked as losing letters for as long as it declares no encoding', async () => {
  const app = await startApp()
  const id = await app.subscribe([])
  const xml = rss([{ guid: 'a', title: 'Café' }])
  for (const [declaration, title, hasBadEncoding] of [
    ['', 'Caf\ufffd', true],
    [' encoding="ISO-8859-1"', 'Café', false]
  ]) {
    app.device.web.serve(FEED_URL, Buffer.from(xml.replace(' encoding="UTF-8"', declaration), 'latin1'))
    await app.scheduler.refresh(ALL)
    expect([await app.titles(), await app.feed(id)]).toMatchObject([[title], { hasBadEncoding, lastError: null }])
  }
})

test("a feed's name is cut at the limit, whoever gave it", async () => {
  const app = await startApp()
  const name = 'x'.repeat(1_000_000)
  const { ownTitle, customTitle } = await app.feed(await app.subscribe([], { channel: { title: name }, customTitle: name }))
  expect([ownTitle.length, customTitle.length]).toEqual([LIMITS.nameLength, LIMITS.nameLength])
})
