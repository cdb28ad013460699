import { getItem } from '@/src/core/db/items'
import { listMutes } from '@/src/core/db/mutes'
import { DAY, HOUR, SECOND } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { ALL, FEED_URL } from '../support/app'
import { article, at, episode, launch, launchWith } from '../support/offline'
import { rss } from '../support/samples'

const YEAR = 365 * DAY

let app

async function runWithClockOffBy(ms) {
  app.device.clock.setError(ms)
  app = await app.restart()
  await app.scheduler.runInBackground()
}

test.each([
  ['ahead', YEAR, 'wifi'],
  ['ahead and there is no network', YEAR, 'offline'],
  ['behind', -YEAR, 'wifi']
])('nothing is deleted when the clock is a year %s, and pruning goes on once it is right', async (_, error, connection) => {
  app = await launchWith([article('marked'), article('opened')])
  await app.download('marked')
  await app.markRead('marked')
  await app.connect(connection)
  await runWithClockOffBy(error)
  await app.reader.open(await app.id('opened')).then(app.reader.close)
  expect([await app.titles(), await app.inState('cached')]).toEqual([['Story marked', 'Story opened'], ['marked']])

  await app.connect('wifi')
  for (const [days, left] of [
    [2, 2],
    [31, 0]
  ]) {
    app.device.clock.jump(days * DAY)
    await runWithClockOffBy(0)
    expect(await app.titles()).toHaveLength(left)
  }
})

test.each([YEAR, -YEAR])('items that arrive while the clock is %i ms off get their true dates', async (error) => {
  app = await launchWith([])
  const now = app.device.clock.now()
  await runWithClockOffBy(error)
  await app.publish([{ guid: 'undated' }, { guid: 'dated', date: now - HOUR }])
  expect((await app.items()).map(({ publishedAt }) => publishedAt)).toEqual([now, now - HOUR])
})

test('a half-read item without a feed and a mute outlast a run with the clock a year ahead', async () => {
  app = await launchWith([article('kept')])
  const [id] = await app.ids('kept')
  await app.library.setStarred([id], true)
  await app.cleanUp.deleteFeed(app.feedId)
  await app.reader.saveProgress(id, 0.5)
  await app.library.setStarred([id], false)
  await app.muting.mute({ phrase: 'election', feedId: null, days: 7 })
  await runWithClockOffBy(YEAR)
  expect([await getItem(app.db, id), await listMutes(app.db)]).toMatchObject([{ readProgress: 0.5 }, [{ phrase: 'election' }]])
})

test.each([
  ['the cache limit', () => app.settings.update({ cacheLimitMb: 1 })],
  ['Episodes to keep', () => app.subscriptions.configure([app.feedId], { keepEpisodes: 1 })]
])('with the clock a year ahead, %s still spares a begun episode', async (_, tighten) => {
  app = await launchWith([], { autoDownload: 'episodes' })
  await app.publish(app.offer(['new', 'begun'].map((guid) => episode(guid, { bytes: 700_000 })))).then(settle)
  await app.playback.seek(await app.item('begun'), 30)
  await app.markRead('begun')
  await tighten()
  await runWithClockOffBy(YEAR)
  expect(await app.inState('cached')).toEqual(['new', 'begun'])
})

test('what was downloaded while the clock was a year ahead is not kept for that year', async () => {
  app = await launchWith([article('post')])
  await app.markRead('post')
  await runWithClockOffBy(YEAR)
  await app.download('post')
  for (const days of [2, 31]) {
    app.device.clock.jump(days * DAY)
    await runWithClockOffBy(0)
  }
  expect(await app.titles()).toEqual([])
})

test('what is opened offline after weeks away keeps its date, and its days', async () => {
  app = await launchWith([article('opened')])
  await app.connect('offline')
  app.device.clock.jump(40 * DAY)
  await runWithClockOffBy(0)
  const openedAt = app.device.clock.now()
  await app.reader.open(await app.id('opened')).then(app.reader.close)
  app.device.clock.jump(DAY)
  await runWithClockOffBy(0)
  await app.connect('wifi')
  await runWithClockOffBy(0)
  expect(await app.items()).toMatchObject([{ openedAt }])
})

test('a retry that was set while the clock was ahead does not wait for that day', async () => {
  app = await launchWith([episode('one')])
  await runWithClockOffBy(30 * DAY)
  app.device.downloader.fail(at('one.mp3'))
  await app.download('one').then(app.scheduler.runInBackground)
  app.offer([episode('one')])
  app.device.clock.jump(10 * SECOND)
  await runWithClockOffBy(0)
  expect(await app.inState('cached')).toEqual(['one'])
})

test('two sites that agree overrule a clock that was wrong from the first run, and one does not', async () => {
  const device = createFakeDevice()
  const now = device.clock.now()
  device.clock.setError(YEAR)
  app = await launch(device)
  await app.subscribe([])
  expect(app.clock.trustedNow()).toBe(now + YEAR)
  await app.subscribe([], { url: 'https://other.example/feed.xml' }).then(settle)
  expect(app.clock.trustedNow()).toBe(now)
})

test.each([YEAR, -YEAR])('a first subscription gets true dates though the clock is %i ms off', async (error) => {
  const device = createFakeDevice()
  const now = device.clock.now()
  device.clock.setError(error)
  app = await launch(device)
  await app.subscribe([{ guid: 'undated' }, { guid: 'dated', date: now - HOUR }])
  expect((await app.items()).map(({ publishedAt }) => publishedAt)).toEqual([now, now - HOUR])
})

test('a site with a wrong clock misdates nothing once another has agreed with the device', async () => {
  app = await launchWith([])
  const now = app.device.clock.now()
  app.device.web.serve(FEED_URL, { body: rss([{ guid: 'undated' }]), headers: { date: new Date(now - YEAR).toUTCString() } })
  await app.scheduler.refresh(ALL)
  expect(await app.items()).toMatchObject([{ publishedAt: now }])
})
