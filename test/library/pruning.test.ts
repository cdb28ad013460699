import { countRestorable } from '@/src/core/db/entries'
import { setOpenItem } from '@/src/core/db/openItems'
import { setItemState } from '@/src/core/db/states'
import { addToUpNext } from '@/src/core/db/upNext'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { column, download, episode, markRead, numbered, problemWith, queuedGuids, stories } from '../feeds/helpers'
import { ALL, FEED_URL, startApp } from '../support/app'
import { longText, mp3, png, rss } from '../support/samples'

let app, clock, old
beforeEach(async () => {
  app = await startApp()
  ;({ clock } = app.device)
  old = aged(40, { guid: 'old', title: 'Story old', link: 'https://site.example/old' })
})

const aged = (days, entry = { guid: `${days}` }) => ({ ...entry, date: clock.now() - days * DAY })
const allIds = async () => (await app.items()).map(({ id }) => id)

async function prune(after = MINUTE) {
  clock.jump(after)
  app.clock.compareWith(FEED_URL, clock.now())
  await app.cleanUp.pruneIfDue()
  return (await app.items()).map(({ guid }) => guid)
}

async function subscribeAndPrune(options) {
  const id = await app.subscribe([old], options)
  await markRead(app, 'old')
  expect(await prune()).toEqual([])
  return id
}

test.each([
  [7, ['6', 'unread']],
  [30, ['6', '8', '29', 'unread']],
  [90, ['6', '8', '29', '31', 'unread']]
])('read items published over %i days ago are pruned', async (keepReadDays, kept) => {
  await app.settings.update({ keepReadDays })
  await app.subscribe([...[6, 8, 29, 31, 91].map((days) => aged(days)), aged(400, { guid: 'unread' })])
  await markRead(app, '6', '8', '29', '31', '91')
  expect(await prune()).toEqual(kept)
})

test.each([
  ['starred', (item) => app.library.setStarred([item.id], true)],
  ['open in the reader', ({ id }) => setOpenItem(app.db, 'reader', id)],
  ['playing', ({ id }) => app.playback.play(id)],
  ['in Up next', ({ id }) => addToUpNext(app.db, id, 'last')],
  ['partly played', ({ id }) => setItemState(app.db, [id], { playPositionSec: 30, leftOffAt: clock.now() - 10 * DAY })]
])('an old read item stays while it is %s', async (_, use) => {
  await app.subscribe([aged(40, episode('used')), aged(40, episode('idle'))])
  await app.settings.update({ keepReadDays: 7 })
  await app.publish([old])
  await markRead(app, 'used', 'idle', 'old')
  await use(await app.item('used'))
  expect(await prune()).toEqual(['used'])
})

test('files and search rows go too, but a downloaded episode stays until it has been played', async () => {
  const episodes = [aged(40, episode('unplayed')), aged(40, episode('played'))]
  episodes.forEach(({ audio }) => app.device.downloader.complete(audio, mp3()))
  app.device.downloader.complete('https://site.example/pier.png', png())
  await app.subscribe([...episodes, { ...old, html: `${longText('pier')}<img src="/pier.png">` }])
  await download(app, 'unplayed', 'played', 'old')
  expect(app.device.files.contents.size).toBe(4)
  await markRead(app, 'unplayed', 'played', 'old')
  await setItemState(app.db, [(await app.item('played')).id], { played: true })
  await app.publish([old])
  expect(await prune(31 * DAY)).toEqual(['unplayed'])
  const [id] = await allIds()
  expect([...app.device.files.contents.keys()]).toEqual([expect.stringContaining(`episodes/${id}-`)])
  expect(column(app, 'SELECT CAST(rowid AS TEXT) FROM search')).toEqual([id])
})

test('pruning runs at most daily, however many items there are', async () => {
  await app.subscribe(numbered(2200, (guid) => aged(40, { guid })))
  await prune()
  await app.library.setRead(await allIds(), true)
  clock.jump(23 * HOUR)
  expect(await prune()).toHaveLength(2200)
  clock.jump(HOUR)
  expect(await prune()).toEqual([])
})

test('pruning waits while marking as read can still be undone', async () => {
  await app.subscribe([old])
  await app.library.setRead(await allIds(), true)
  expect(await prune(0)).toEqual(['old'])
})

test('a pruned item does not return while it is listed, edited or under a new guid', async () => {
  await subscribeAndPrune({ notify: true })
  for (const entry of [old, { ...old, html: 'Edited' }, { ...old, guid: 'regenerated' }]) {
    clock.jump(200 * DAY)
    await prune()
    await app.publish([entry])
    expect(await app.titles()).toEqual([])
  }
  expect(app.device.notifier.counts).toEqual([])
})

test.each([
  [179, ['Story other']],
  [181, ['Story other', 'Story old']]
])('a pruned item that is listed again after %i days away leaves the list as %j', async (days, titles) => {
  await subscribeAndPrune()
  await app.publish(stories('other'))
  clock.jump(days * DAY)
  await prune()
  await app.publish([old])
  expect(await app.titles()).toEqual(titles)
})

test('restored items come back unread, and only what is new is announced and downloaded', async () => {
  const id = await subscribeAndPrune({ notify: true, autoDownload: 'articles' })
  expect(await countRestorable(app.db, id)).toBe(1)
  app.device.web.serve(FEED_URL, rss([{ guid: 'new' }, old]))
  await app.subscriptions.restoreOlderItems(await app.feed(id))
  await app.scheduler.refresh(ALL)
  expect(await app.titles({ state: { unread: true } })).toEqual(['Story new', 'Story old'])
  expect(await countRestorable(app.db, id)).toBe(0)
  expect(queuedGuids(app)).toEqual(['new'])
  expect(app.device.notifier.counts).toEqual([1])
})

test('a restore that cannot reach the site forgets nothing', async () => {
  const id = await subscribeAndPrune()
  app.device.web.remove(FEED_URL)
  expect(await problemWith(app.subscriptions.restoreOlderItems(await app.feed(id)))).toEqual({ code: 'unreachable' })
  await app.publish([old])
  expect(await app.titles()).toEqual([])
})
