import { setItemState } from '@/src/core/db/states'
import { DAY, HOUR } from '@/src/utils/time'

import { startApp } from '../support/app'
import { longText, mp3 } from '../support/samples'
import { column, download, episode, markRead, stories } from './helpers'

const LINK = 'https://site.example/today'
const day = (number) => Date.UTC(2027, 0, number)
const bulletin = (title, number) => ({ title, link: LINK, date: day(number) })

let app
beforeEach(async () => void (app = await startApp()))

const readStates = async () => (await app.items()).map(({ title, read }) => [title, read])

test('an item without a guid is known by its link, and without that by its title and date', async () => {
  await app.subscribe([{ title: 'Linked', link: LINK }, { title: 'Bare' }])
  app.device.clock.jump(DAY)
  await app.publish([
    { title: 'Linked again', link: LINK },
    { title: 'Bare', html: 'Now with text' }
  ])
  expect(await app.titles()).toEqual(['Linked again', 'Bare'])
})

test('every story is kept when entries without guids share a link, also once only one is listed', async () => {
  await app.subscribe([bulletin('Monday', 4)])
  await markRead(app, LINK)
  await app.publish([bulletin('Tuesday', 5), bulletin('Monday', 4)])
  await app.publish([bulletin('Wednesday', 6)])
  await app.publish([bulletin('Monday', 11)])
  expect(await readStates()).toEqual([
    ['Monday', false],
    ['Wednesday', false],
    ['Tuesday', false],
    ['Monday', true]
  ])
})

test('stories that share a link survive the feed coming back empty in between', async () => {
  await app.subscribe([bulletin('Monday', 4)])
  await app.publish([bulletin('Tuesday', 5), bulletin('Monday', 4)])
  await app.publish([])
  await app.publish([bulletin('Wednesday', 6)])
  expect(await app.titles()).toEqual(['Wednesday', 'Tuesday', 'Monday'])
})

test('entries that share a guid are one item only when they tell one story', async () => {
  const post = (number) => ({ guid: 'same', title: `Post ${number}`, link: `${LINK}/${number}`, date: day(number) })
  const id = await app.subscribe([post(2), { ...post(2), title: 'Repeat' }, post(1)])
  await app.publish([post(3), { ...post(2), title: 'Post 2, corrected' }])
  expect(await app.titles()).toEqual(['Post 3', 'Post 2, corrected', 'Post 1'])
  expect((await app.feed(id)).unread).toBe(3)
})

test('an episode under a regenerated guid keeps its flags, position and file, and is not announced', async () => {
  const tides = episode('old', { title: 'Tides' })
  app.device.downloader.complete(tides.audio, mp3())
  await app.subscribe([tides], { notify: true })
  await download(app, 'old')
  const { id } = await app.item('old')
  const state = { read: true, starred: true, playPositionSec: 90 }
  await setItemState(app.db, [id], state)
  await app.publish([{ ...tides, guid: 'new' }])
  expect(await app.items()).toMatchObject([{ id, guid: 'new', cachedState: 'cached', ...state }])
  expect(app.device.notifier.counts).toEqual([])
})

test.each([
  ['the old guid is still listed', [{ guid: 'new' }, { guid: 'old' }]],
  ['the title differs', [{ guid: 'new', title: 'Pier' }]],
  ['the link differs', [{ guid: 'new', link: `${LINK}/2` }]]
])('a new guid is a new item when %s', async (_, changes) => {
  const old = { guid: 'old', title: 'Tides', link: LINK }
  await app.subscribe([old])
  await app.publish(changes.map((change) => ({ ...old, ...change })))
  expect((await app.items()).map(({ guid }) => guid)).toEqual(['new', 'old'])
})

test('stories under one guid and link are all kept, and later ones arrive', async () => {
  const notice = (title, number) => ({ ...bulletin(title, number), guid: LINK })
  await app.subscribe([notice('Market', 5), notice('Ladders', 2)])
  await app.publish([notice('Frost', 6), notice('Market', 5)])
  await app.publish([{ guid: 'other', title: 'Closed', date: day(7) }])
  await app.publish([notice('Wasps', 8), notice('Market', 5), { guid: 'other', title: 'Closed', date: day(7) }])
  expect(await app.titles()).toEqual(['Wasps', 'Closed', 'Frost', 'Market', 'Ladders'])
})

test('a guid that several stories shared identifies nothing, even after all of them have left the feed', async () => {
  const notice = (title, number) => ({ guid: 'none', title, date: day(number) })
  await app.subscribe([notice('Ladders', 2)])
  for (const entries of [[notice('Market', 5), notice('Ladders', 2)], [{ guid: 'x', date: day(6) }], [notice('Wasps', 8)]])
    await app.publish(entries)
  expect(await app.titles()).toEqual(['Wasps', 'Story x', 'Market', 'Ladders'])
})

test.each([
  ['a new guid, a fixed title and one audio address', (number) => ({ guid: number, title: 'News', audio: `${LINK}/latest.mp3` })],
  ['no guid, a fixed title and one audio address', () => ({ title: 'News', link: LINK, audio: `${LINK}/latest.mp3` })],
  ['a new guid and a fixed link', (number) => ({ guid: number, title: 'Word of the day', link: LINK })],
  ['no guid and a fixed link', (number) => ({ title: `Word ${number}`, link: LINK })],
  ['a fixed link as its guid', (number) => ({ guid: LINK, title: `Word ${number}`, link: LINK })]
])('a daily item with %s is new each day, and not when it is corrected', async (_, fields) => {
  const issue = (number) => ({ ...fields(number), date: day(number) })
  await app.subscribe([issue(1)])
  for (const number of [2, 3, 4]) {
    await app.publish([issue(number)])
    await app.publish([{ ...issue(number), html: 'Corrected' }])
  }
  expect((await app.items()).map(({ publishedAt }) => publishedAt)).toEqual([4, 3, 2, 1].map(day))
})

test('among other items, a running story under its own link stays one item through new titles and dates', async () => {
  const live = (title, number) => ({ ...bulletin(title, number), guid: LINK, html: title })
  await app.subscribe([live('Storm nears', 4), { guid: 'x', date: day(1) }])
  await app.publish([live('Storm passes', 6), { guid: 'x', date: day(1) }])
  expect(await app.titles()).toEqual(['Storm passes', 'Story x'])
})

test('an edit changes title, text and search, and leaves what the user did', async () => {
  await app.subscribe([{ guid: 'a', title: 'Draft', html: longText('harbour'), date: day(4) }], { customTitle: 'Mine' })
  await download(app, 'a')
  const { id } = await app.item('a')
  const state = { read: true, starred: true, readProgress: 0.5 }
  await setItemState(app.db, [id], state)
  await app.publish([{ guid: 'a', title: 'Final', html: longText('estuary'), date: day(9) }], { channel: { title: 'Renamed' } })
  expect(await app.search('estuary')).toMatchObject([{ id, title: 'Final', sourceName: 'Mine', publishedAt: day(4), ...state }])
  expect(await app.search('draft')).toEqual([])
  expect([...app.device.files.contents.values()].map(String)).toEqual([expect.stringContaining('harbour')])
})

test('an undated item keeps the time at which it was first seen', async () => {
  const firstSeen = app.device.clock.now()
  await app.subscribe(stories('a'))
  app.device.clock.jump(HOUR)
  await app.publish([{ guid: 'b' }, { guid: 'a', html: 'Edited' }])
  expect((await app.items()).map(({ publishedAt }) => publishedAt)).toEqual([firstSeen + HOUR, firstSeen])
})

test('items that leave the feed stay, and are not new when they return', async () => {
  await app.subscribe(stories('a', 'b'), { notify: true })
  await markRead(app, 'b')
  for (const entries of [stories('a'), [], stories('a', 'b')]) {
    await app.publish(entries)
    expect(await readStates()).toEqual([
      ['Story a', false],
      ['Story b', true]
    ])
  }
  expect(app.device.notifier.counts).toEqual([])
})

test('a show that comes back empty for a while loses no episode to pruning', async () => {
  await app.subscribe([episode('a', { date: day(1) })])
  await markRead(app, 'a')
  app.device.clock.jump(40 * DAY)
  await app.publish([]).then(app.cleanUp.prune)
  expect(await app.titles()).toEqual(['Story a'])
})

test('only the items that changed are written', async () => {
  await app.subscribe(stories('a', 'b', 'c'))
  app.device.sql.raw.exec(`
    CREATE TABLE written (guid TEXT);
    CREATE TRIGGER entry_written AFTER INSERT ON entries BEGIN INSERT INTO written VALUES (new.guid); END;
    CREATE TRIGGER item_written AFTER UPDATE ON items BEGIN INSERT INTO written VALUES (new.guid); END`)
  await app.publish(stories('a', 'b', 'c'))
  expect(column(app, 'SELECT guid FROM written')).toEqual([])
  await app.publish([...stories('new', 'a'), { guid: 'b', html: 'Edited' }, { guid: 'c' }])
  expect(column(app, 'SELECT DISTINCT guid FROM written ORDER BY guid')).toEqual(['b', 'new'])
})

test('entries that were stored with another kind of checksum are known again, and keep their marks', async () => {
  const entries = [bulletin('Tuesday', 5), bulletin('Monday', 4), { title: 'Bare' }, { title: 'Named', guid: 'named' }]
  await app.subscribe(entries)
  await markRead(app, 'named')
  const before = await app.items()
  app.device.sql.raw.exec("UPDATE entries SET fingerprint = 'old' || fingerprint; UPDATE feeds SET documentHash = 'old', etag = NULL")
  await app.publish(entries)
  expect(await app.items()).toEqual(before)
  expect(app.device.sql.raw.all("SELECT guid FROM entries WHERE fingerprint LIKE 'old%'")).toEqual([])
})
