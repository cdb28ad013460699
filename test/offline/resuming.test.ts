import { randomBytes } from 'node:crypto'

import { pathOf, storageUsed } from '@/src/core/db/files'
import { MEGABYTE } from '@/src/utils/limits'
import { MINUTE, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3 } from '../support/samples'

const URL = at('one.mp3')
const recording = (size) => Buffer.concat([mp3(16), randomBytes(size - 16)])

let app, bytes
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two')])
  bytes = recording(MEGABYTE / 2)
})
afterEach(() => expectStorageInOrder(app))

const lastRange = () => app.device.web.requests.findLast(({ url }) => url === URL).headers.Range
const expectStored = async (expected) =>
  expect(app.device.files.contents.get(await pathOf(app.db, await app.id('one'), 'media'))?.equals(expected)).toBe(true)

async function breakHalfway(options) {
  const stalled = app.device.downloader.stall(URL, bytes, options)
  await app.download('one')
  await app.downloads.setPaused(true).then(settle)
  stalled.drop()
}

async function carryOn(content, options) {
  app.device.downloader.complete(URL, content, options)
  await app.downloads.setPaused(false)
  await app.device.clock.advance(5 * SECOND)
}

test('on a link that drops again and again an episode arrives, for little more than its size and no attempts', async () => {
  let sent = 0
  bytes = recording(3 * MEGABYTE)
  app.device.downloader.complete(URL, bytes, {
    async *send(body) {
      sent += Math.min(body.length, 100_000)
      yield body.subarray(0, 100_000)
      if (body.length > 100_000) throw new Error('Connection reset')
    }
  })
  await app.download('one')
  await expectStored(bytes)
  expect(sent / bytes.length).toBeLessThan(1.01)
})

test('a paused episode counts in storage, and goes on from its last byte', async () => {
  await breakHalfway()
  expect(await app.summary('one')).toMatchObject({ bytesDone: bytes.length / 2, bytesTotal: bytes.length })
  expect((await storageUsed(app.db)).episodeBytes).toBe(bytes.length / 2)
  await carryOn(bytes)
  await expectStored(bytes)
  expect(lastRange()).toBe(`bytes=${bytes.length / 2 - 512}-`)
})

test('a cancelled episode keeps its bytes only while that can be undone', async () => {
  await breakHalfway()
  await app.device.clock.advance(MINUTE - SECOND)
  await app.downloads.cancel(await app.ids('one'))
  await app.device.clock.advance(5 * SECOND)
  expect((await storageUsed(app.db)).episodeBytes).toBe(bytes.length / 2)
  await app.device.clock.advance(2 * MINUTE)
  expect((await storageUsed(app.db)).episodeBytes).toBe(0)
})

test('an episode goes on from its last byte after the app was killed', async () => {
  app.device.downloader.stall(URL, bytes)
  await app.download('one')
  app = await app.restart()
  app.device.downloader.complete(URL, bytes)
  app.scheduler.runInForeground()
  await settle()
  await expectStored(bytes)
  expect(lastRange()).toBe(`bytes=${bytes.length / 2 - 512}-`)
})

test.each([
  ['has a new validator', {}, {}, 0],
  ['has other adverts under the same validator and length', { etag: '"1"' }, { etag: '"1"' }, 0],
  ['has the same validator and another length', { etag: '"1"' }, { etag: '"1"' }, 1000],
  ['has no validator', { etag: null }, { etag: null }, 0],
  ['has a weak validator', { etag: 'W/"1"' }, { etag: 'W/"1"' }, 0],
  ['comes from a host that ignores ranges', { etag: '"1"' }, { etag: '"1"', ranges: false }, 0]
])('a file that %s starts again, and is never spliced', async (_, before, after, extraBytes) => {
  await breakHalfway(before)
  const other = recording(bytes.length + extraBytes)
  await carryOn(other, after)
  await expectStored(other)
})

test('a login page in place of the rest does not cost the part that has arrived', async () => {
  await breakHalfway()
  await carryOn(Buffer.from('<!DOCTYPE html><title>Sign in to Wi-Fi</title>'))
  expect(await app.summary('one')).toMatchObject({ bytesDone: bytes.length / 2, error: { code: 'wrongFileType' } })
})

test('an endless episode stops at the cache limit, and the user is asked', async () => {
  let sent = 0
  async function* endless() {
    for (;;) yield mp3((sent += 100_000) && 100_000)
  }
  app.device.web.serve(URL, () => ({ body: endless() }))
  await app.settings.update({ cacheLimitMb: 20 })
  await app.download('one', 'two')
  expect(sent).toBeLessThan(25 * MEGABYTE)
  expect([await app.inState('cached'), app.downloads.waitingFor.get(), app.withoutRoom]).toEqual([['two'], 'space', await app.ids('one')])
})

test('an episode over the limit for one file is refused before it is fetched', async () => {
  app.device.web.serve(URL, { status: 206, headers: { 'content-range': `bytes 0-0/${4001 * MEGABYTE}` }, body: 'I' })
  await app.settings.update({ cacheLimitMb: 20_000 })
  await app.download('one')
  expect([await app.summary('one'), app.transfers()]).toMatchObject([
    { cachedState: 'failed', error: { code: 'tooLarge', value: 4000 } },
    []
  ])
})

test('an episode that trickles in gives way to the next within two minutes', async () => {
  app.device.downloader.complete(URL, bytes, {
    async *send(body) {
      for (const byte of body) yield await new Promise((resolve) => app.device.clock.after(15 * SECOND, () => resolve(Uint8Array.of(byte))))
    }
  })
  await app.download('one', 'two')
  await app.device.clock.advance(80 * SECOND)
  expect([await app.inState('cached'), (await app.summary('one')).error]).toEqual([['two'], { code: 'trickle', value: 2 }])
  await app.device.clock.advance(10 * MINUTE)
  expect(await app.inState('failed')).toEqual(['one'])
})

describe('where the system downloads for a suspended app', () => {
  let stalled
  beforeEach(async () => {
    app.device.downloader.runsWhileSuspended = true
    stalled = ['one', 'two'].map((guid) => app.device.downloader.stall(at(`${guid}.mp3`), bytes))
    await app.download('one', 'two')
  })
  afterEach(() => stalled.forEach(({ release }) => release()))

  test('every episode is handed over at once, and forbidden mobile data', () => {
    expect(app.device.downloader.transfers).toMatchObject([{ allowsCellular: false }, { allowsCellular: false }])
  })

  test('a file that has changed during a pause is handed over as another version', async () => {
    await app.downloads.setPaused(true).then(settle)
    // This system keeps a stopped download's bytes to itself.
    app.device.files.contents.clear()
    await carryOn(recording(bytes.length))
    const versionsOf = (guid) => app.device.downloader.transfers.flatMap(({ url, version }) => (url === at(`${guid}.mp3`) ? version : []))
    expect(['one', 'two'].map((guid) => new Set(versionsOf(guid)).size)).toEqual([2, 1])
    expect(app.device.downloader.transfers).toHaveLength(4)
  })

  test('silence off screen costs nothing', async () => {
    app.device.onScreen.set(false)
    await app.device.clock.advance(30 * MINUTE)
    expect(app.device.downloader.transfers.map(({ signal }) => signal.aborted)).toEqual([false, false])
  })
})
