import { setItemState } from '@/src/core/db/states'
import { countArrivedAfter, countItems, lastArrival } from '@/src/core/db/lists'
import { DAY, HOUR, SECOND } from '@/src/utils/time'

import { listOf, startApp } from '../support/app'

const OTHER_URL = 'https://other.example/feed.xml'
const CONTINUE = listOf({ scope: { kind: 'continue' } })
const named = (...titles) => titles.map((title) => ({ guid: title, title }))
const unread = (app, list) => app.titles({ state: { unread: true }, ...list })
const markList = async (app, list, days) => app.library.markListRead(listOf(list), await lastArrival(app.db), days)
const CLOCK_CHANGES = [
  ['an hour later', HOUR],
  ['in the same millisecond', 0],
  ['after the clock was set back', -DAY]
]

test('a feed’s unread count follows arrivals and marks, and no mark counts twice', async () => {
  const app = await startApp()
  const feedId = await app.subscribe(named('a', 'b', 'c'))
  const { id } = await app.item('a')
  const counts = []
  for (const read of [true, true, false, false]) {
    await app.library.setRead([id], read)
    counts.push((await app.feed(feedId)).unread)
  }
  await app.publish([{ guid: 'a', title: 'Edited' }, ...named('d')])
  expect([...counts, (await app.feed(feedId)).unread]).toEqual([2, 2, 3, 3, 4])
})

test('a list counts as new only the arrivals that it would show', async () => {
  const app = await startApp()
  const id = await app.subscribe(named('old'))
  const openedAt = await lastArrival(app.db)
  app.device.clock.jump(HOUR)
  await app.publish([...named('new', 'seen'), { guid: 'backdated', date: DAY }, { guid: 'old', title: 'Edited' }])
  await app.subscribe(named('elsewhere'), { url: OTHER_URL })
  await app.subscribe(named('hidden'), { url: 'https://hidden.example/', hidden: true })
  await app.library.setRead([(await app.item('seen')).id], true)
  const lists = [
    {},
    { state: { unread: true } },
    { scope: { kind: 'feed', id } },
    { scope: { kind: 'starred' } },
    { state: { downloaded: true } }
  ]
  expect(await Promise.all(lists.map((list) => countArrivedAfter(app.db, listOf(list), openedAt)))).toEqual([4, 3, 3, 0, 0])
})

test.each(CLOCK_CHANGES)('an item that arrives %s is new to an open list, and is not marked with it', async (_, change) => {
  const app = await startApp()
  await app.subscribe(named('a', 'b'))
  const openedAt = await lastArrival(app.db)
  app.device.clock.jump(change)
  await app.publish([{ guid: 'late', title: 'late', date: DAY }])
  expect(await countArrivedAfter(app.db, listOf(), openedAt)).toBe(1)
  expect((await app.library.markListRead(listOf(), openedAt)).count).toBe(2)
  expect(await unread(app)).toEqual(['late'])
})

test('undoing Mark all read leaves read what was read before', async () => {
  const app = await startApp()
  const feedId = await app.subscribe(named('first', ...Array.from({ length: 10_100 }, (_, index) => `n${index}`)))
  await app.library.setRead([(await app.item('first')).id], true)
  const marked = await markList(app, { sort: 'title' })
  expect([marked.count, (await app.feed(feedId)).unread]).toEqual([10_100, 0])
  await marked.undo()
  expect([(await app.item('first')).read, (await app.feed(feedId)).unread]).toEqual([true, 10_100])
})

test('marking a list leaves alone what the list does not show', async () => {
  const app = await startApp()
  const id = await app.subscribe(named('starred', 'plain'))
  await app.subscribe(named('other'), { url: OTHER_URL })
  const hiddenId = await app.subscribe(named('hidden'), { url: 'https://hidden.example/', hidden: true })
  await app.library.setStarred([(await app.item('starred')).id], true)
  const left = []
  for (const list of [{ state: { downloaded: true } }, { scope: { kind: 'starred' } }, { scope: { kind: 'feed', id } }, {}]) {
    await markList(app, list)
    left.push(await unread(app))
  }
  expect(left).toEqual([['other', 'starred', 'plain'], ['other', 'plain'], ['other'], []])
  expect((await app.feed(hiddenId)).unread).toBe(1)
})

test.each([1, 7, 30])('marking what is older than %i days stops at that moment', async (days) => {
  const app = await startApp()
  const moment = app.clock.now() - days * DAY
  await app.subscribe([SECOND, 0, -SECOND].map((offset) => ({ guid: offset, title: `at ${offset}`, date: moment + offset })))
  expect((await markList(app, {}, days)).count).toBe(1)
  expect(await unread(app)).toEqual(['at 1000', 'at 0'])
})

test('marking given rows counts and undoes only those that were unread', async () => {
  const app = await startApp()
  await app.subscribe(named('a', 'b', 'c', 'd'))
  const ids = (await app.items()).map(({ id }) => id)
  await app.library.setRead([ids[1]], true)
  const marked = await app.library.setRead(ids.slice(0, 3), true)
  expect([marked.count, await unread(app)]).toEqual([2, ['d']])
  await marked.undo()
  expect(await unread(app)).toEqual(['a', 'c', 'd'])
})

test('Continue lists what is half read or half played once each, the latest first, until it is finished', async () => {
  const app = await startApp()
  await app.subscribe(named('article', 'episode', 'both', 'finished', 'untouched'))
  const [article, episode, both, finished] = (await app.items()).map(({ id }) => id)
  await setItemState(app.db, [article], { readProgress: 0.5, leftOffAt: 1, read: true })
  await setItemState(app.db, [episode], { playPositionSec: 90, leftOffAt: 3 })
  await setItemState(app.db, [both], { playPositionSec: 90, readProgress: 0.5, leftOffAt: 2 })
  await app.reader.saveProgress(finished, 0.5)
  await app.reader.saveProgress(finished, 1)
  const { items } = await app.library.page(CONTINUE)
  expect(items.map(({ title }) => title)).toEqual(['episode', 'both', 'article'])
  expect(await countItems(app.db, CONTINUE)).toBe(3)
})

test('an item of a deleted feed keeps its source’s name, and leaves Continue and Search with its star', async () => {
  const app = await startApp()
  const feedId = await app.subscribe(named('harbour'))
  const item = await app.item('harbour')
  await app.library.setStarred([item.id], true)
  await app.reader.saveProgress(item.id, 0.5)
  await app.cleanUp.deleteFeed(feedId)
  expect([await app.search('harbour'), await countItems(app.db, CONTINUE)]).toMatchObject([[{ sourceName: 'Field Notes' }], 1])
  await app.library.setStarred([item.id], false)
  expect([await app.search('harbour'), await countItems(app.db, CONTINUE)]).toEqual([[], 0])
})
