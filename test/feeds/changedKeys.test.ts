import { DAY } from '@/src/utils/time'

import { startApp } from '../support/app'
import { markRead, numbered, queuedGuids } from './helpers'

const OLD = 'http://old.example'
const NEW = 'https://new.example'
const day = (number) => Date.UTC(2027, 0, number)

let app
beforeEach(async () => void (app = await startApp()))

const marks = async () => (await app.items()).map(({ id, read }) => ({ id, read }))
const permalink = (site, number) => ({ guid: `${site}/${number}`, link: `${site}/${number}`, title: `Post ${number}`, date: day(number) })

test.each([
  ['moves to another host', permalink],
  ['moves, and has no guids', (site, number) => ({ ...permalink(site, number), guid: undefined })],
  ['moves, and has no dates', (site, number) => ({ ...permalink(site, number), date: undefined })],
  ['moves, and gains dates', (site, number) => ({ ...permalink(site, number), date: site === NEW ? day(number) : undefined })],
  ['moves, and gives every post one day', (site, number) => ({ ...permalink(site, number), date: day(1) })],
  ['moves, and gives every post one day and title', (site, number) => ({ ...permalink(site, number), date: day(1), title: 'Photo' })],
  ['gives its posts new paths', (site, number) => ({ ...permalink(site, number), link: `${site}/${site.length}/${number}` })],
  [
    'makes guids from headlines that it edits',
    (site, number) => ({ ...permalink(OLD, number), guid: number + site, title: site + number })
  ],
  [
    'edits headlines, and adds a slash and a campaign to links',
    (site, number) => ({
      ...permalink(site, number),
      title: site + number,
      link: `${site}/${number}${site === NEW ? '/?utm_source=rss' : ''}`
    })
  ],
  [
    'changes guids and audio addresses together',
    (site, number) => ({ guid: number + site, title: `Part ${number}`, date: day(number), audio: `${site}/${site.length}/${number}.mp3` })
  ],
  ['changes guids and titles of episodes', (site, number) => ({ guid: number + site, date: day(number), audio: `${site}/${number}.mp3` })],
  [
    'changes guids and audio addresses of untitled episodes',
    (site, number) => ({
      guid: number + site,
      title: null,
      html: 'Hello',
      date: day(number),
      audio: `${site}/${site.length}/${number}.mp3`
    })
  ],
  ['moves undated episodes', (site, number) => ({ guid: number + site, title: `Part ${number}`, audio: `${site}/${number}.mp3` })],
  [
    'changes the guids of a bulletin',
    (site, number) => ({ guid: number + site, title: 'News', date: day(number), audio: `${OLD}/latest.mp3` })
  ],
  [
    'changes the guids of notes that differ only in their text',
    (site, number) => ({ guid: number + site, title: 'Notice', date: day(1), html: `Gate ${number}` })
  ],
  ['does the same without dates', (site, number) => ({ guid: number + site, title: 'Notice', link: OLD, html: `Gate ${number}` })],
  [
    'changes the guids of undated notes without links',
    (site, number) => ({ guid: number + site, title: 'Notice', html: `Gate ${number}` })
  ],
  ['does the same with notes that are only a title', (site, number) => ({ guid: number + site, title: `Gate ${number}` })],
  ['does the same with untitled notes', (site, number) => ({ guid: number + site, title: null, html: `Gate ${number}` })],
  [
    'changes the guids of posts that share a title or a link',
    (site, number) => ({ guid: number + site, title: `Post ${number >> 1}`, link: `${OLD}/${number % 2}`, date: day(1) })
  ]
])('items and marks stay, and nothing is announced or downloaded, when a site %s', async (_, entry) => {
  const entries = (site) => [3, 2, 1].map((number) => entry(site, number))
  await app.subscribe(entries(OLD), { notify: true })
  await markRead(app, (await app.items())[1].guid)
  await app.db.query("UPDATE feeds SET autoDownload = 'both'")
  const before = await marks()
  await app.publish(entries(NEW))
  expect(await marks()).toEqual(before)
  expect((await app.items()).map(({ guid }) => guid)).toEqual(entries(NEW).map(({ guid, link }) => guid ?? link))
  expect([app.device.notifier.counts, queuedGuids(app)]).toEqual([[], []])
})

test('entries that are alike but for their guids do not multiply when those change', async () => {
  const twins = (site) => [1, 2].map((number) => ({ ...permalink(OLD, 1), guid: number + site }))
  await app.subscribe(twins(OLD))
  await app.publish(twins(NEW))
  expect(await app.titles()).toHaveLength(2)
})

test('a story that is new at the time of a move is the only one announced', async () => {
  await app.subscribe([permalink(OLD, 2), permalink(OLD, 1)], { notify: true })
  await app.publish([permalink(NEW, 3), permalink(NEW, 2)])
  expect([await app.titles(), app.device.notifier.counts]).toEqual([['Post 3', 'Post 2', 'Post 1'], [1]])
})

test.each([day(1), undefined])('an item dated %s is found again when the site showed only a notice while it moved', async (date) => {
  await app.subscribe([{ ...permalink(OLD, 1), date }])
  await app.publish([{ guid: 'notice', title: 'We are moving' }])
  await app.publish([{ ...permalink(NEW, 1), date }])
  expect(await app.titles()).toEqual(['We are moving', 'Post 1'])
})

test('pruned items stay away after a move', async () => {
  await app.subscribe([permalink(OLD, 2), permalink(OLD, 1)])
  await markRead(app, `${OLD}/1`)
  app.device.clock.jump(40 * DAY)
  await app.publish([permalink(OLD, 2), permalink(OLD, 1)]).then(app.cleanUp.prune)
  await app.publish([permalink(NEW, 2), permalink(NEW, 1)])
  expect(await app.titles()).toEqual(['Post 2'])
})

test('a move of more items than fit in one batch repeats none', async () => {
  const entries = (site) => numbered(1200, (index) => permalink(site, -index))
  await app.subscribe(entries(OLD))
  const before = await marks()
  await app.publish(entries(NEW))
  expect(await marks()).toEqual(before)
})

test.each([
  ['the home page as their link', (number) => ({ title: `Note ${number}`, link: OLD })],
  ['one title', (number) => ({ title: 'Photo', link: `${OLD}/${number}` })],
  ['one jingle', (number) => ({ title: `Note ${number}`, audio: `${OLD}/jingle.mp3` })],
  ['all but their audio', (number) => ({ title: 'Note', link: OLD, audio: `${OLD}/${number}.mp3` })],
  ['all but their text', (number) => ({ title: 'Note', link: OLD, html: `Gate ${number}` })]
])('of stories that share a day and %s, a new one does not replace one that has left', async (_, fields) => {
  const entries = (...numbers) => numbers.map((number) => ({ guid: number, date: day(1), ...fields(number) }))
  await app.subscribe(entries(2, 1))
  await app.publish(entries(3, 2))
  await app.publish(entries(4))
  expect((await app.items()).map(({ guid }) => guid)).toEqual(['4', '3', '2', '1'])
})

test.each([
  ['its own audio', (title) => ({ guid: title, title, link: OLD, audio: `${OLD}/${title}.mp3` })],
  ['no guid', (title) => ({ title, link: OLD, html: title })]
])('in a feed of one item, a second story of the day with %s is a new item', async (_, fields) => {
  await app.subscribe([{ ...fields('Morning'), date: day(1) }])
  await app.publish([{ ...fields('Evening'), date: day(1) }])
  expect(await app.titles()).toEqual(['Evening', 'Morning'])
})

describe('an undated note without a link', () => {
  const note = (guid, fields) => ({ guid, title: 'Notice', html: `${'Please note. '.repeat(30)}Gate 1`, ...fields })
  const picture = (name) => ({ more: `<enclosure url="${OLD}/${name}.jpg" type="image/jpeg"/>` })

  test.each([
    ['another title', [[note('a')], [note('b', { title: 'Warning' })]]],
    ['another ending', [[note('a')], [note('b', { html: note().html.replace('1', '2') })]]],
    ['no text', [[note('a')], [note('b', { html: null })]]],
    ['another picture', [[note('a', picture('pier'))], [note('b', picture('quay'))]]],
    ['the same words, posted again later', [[note('a')], [{ guid: 'between' }], [note('b')]]],
    [
      'the same words, in a feed that repeats them',
      [
        [note('b'), note('a')],
        [note('c'), note('b')]
      ]
    ]
  ])('is not replaced by one with %s', async (_, [first, ...later]) => {
    await app.subscribe(first)
    for (const entries of later) await app.publish(entries)
    expect(new Set((await app.items()).map(({ guid }) => guid))).toEqual(new Set([first, ...later].flat().map(({ guid }) => guid)))
  })
})

test('two new keys never take over one item, nor one key two items', async () => {
  const post = (guid, title, path, number) => ({ guid, title, link: `${OLD}/${path}`, date: day(number) })
  await app.subscribe([post('a', 'Tides', 'tides', 2), post('b', 'Pier', 'pier', 1), post('c', 'Quay', 'quay', 1)])
  await app.publish([post('d', 'Tides', 'other', 2), post('e', 'Other', 'tides', 2), post('f', 'Pier', 'quay', 1)])
  expect((await app.items()).map(({ guid }) => guid)).toEqual(['d', 'e', 'b', 'f'])
})

describe('with one story listed twice', () => {
  const twins = (...guids) => guids.map((guid) => ({ ...permalink(OLD, 1), guid }))
  const guids = async () => (await app.items()).map(({ guid }) => guid)

  test.each([
    ['a new guid continues the entry that left', [twins('a', 'c')], ['a', 'c']],
    ['an entry that returns keeps its own item', [twins('a'), twins('b')], ['a', 'b']],
    ['an entry that returns is not taken over', [twins('a'), twins('c', 'a', 'b')], ['c', 'a', 'b']]
  ])('%s', async (_, documents, expected) => {
    const id = await app.subscribe(twins('a', 'b'))
    for (const entries of documents) await app.publish(entries)
    expect([await guids(), (await app.feed(id)).lastError]).toEqual([expected, null])
  })
})
