import { nextToEvict } from '@/src/core/db/retention'
import { countUnread } from '@/src/core/db/unreadCounts'
import { addToUpNext } from '@/src/core/db/upNext'
import { ensureFolder } from '@/src/core/feeds/folders'
import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, startApp } from '../support/app'
import { article, episode, launchWith } from '../support/offline'

const LINK = 'https://news.example/2027/ferry'
const feedAt = (name) => ({ url: `https://${name}.example/feed`, channel: { title: name } })
const sources = async (app, list) => (await app.items(list)).map(({ sourceName }) => sourceName)

async function appWith(...feeds) {
  const app = await startApp()
  const ids = []
  for (const [index, entries] of feeds.entries()) {
    const named = entries.map((entry, place) => ({ guid: `${index}.${place}`, link: LINK, ...entry }))
    ids.push(await app.subscribe(named, feedAt(`f${index}`)))
  }
  return { app, scopes: ids.map((id) => ({ kind: 'feed', id })) }
}

test.each([
  [1, LINK, `${LINK}?utm_source=rss&utm_medium=feed`],
  [1, LINK, 'http://www.news.example/2027/ferry/'],
  [1, `${LINK}?id=4&at_medium=RSS&page=2`, `${LINK}?fbclid=x&page=2&id=4`],
  [1, `${LINK}?ref=letters.example.com`, `${LINK}?source=rss----5#xtor=RSS-3`],
  [2, `${LINK}?id=4`, `${LINK}?id=5`],
  [2, `${LINK}?ref=1042`, `${LINK}?ref=1043`],
  [2, `${LINK}#morning`, `${LINK}#evening`],
  [2, LINK, 'https://other.example/2027/ferry'],
  [2, 'https://news.example/', 'https://news.example/?utm_source=rss']
])('All items has %i for %s and %s', async (rows, one, other) => {
  const { app } = await appWith([{ link: one }], [{ link: other }])
  expect(await app.items()).toHaveLength(rows)
  expect((await countUnread(app.db)).all).toEqual({ article: rows, episode: 0 })
})

test('a story is listed under the feed that had it first, stays in both feeds, and is read in both', async () => {
  const { app, scopes } = await appWith([{}], [{}])
  const inFeeds = async () => (await Promise.all(scopes.map((scope) => app.items({ scope })))).flat()
  expect(await sources(app)).toEqual(['f0'])
  const { undo } = await app.library.setRead([(await inFeeds())[1].id], true)
  expect(await inFeeds()).toMatchObject([{ read: true }, { read: true }])
  await undo()
  expect(await inFeeds()).toMatchObject([{ read: false }, { read: false }])
})

test('a story that was read arrives read from another feed', async () => {
  const { app } = await appWith([{}])
  await app.reader.open((await app.items())[0].id)
  const id = await app.subscribe([{ guid: 'again', link: LINK }], feedAt('late'))
  expect(await app.feed(id)).toMatchObject({ unread: 0 })
})

test('the other feed’s item stands in where the first is filed elsewhere, muted, hidden or deleted', async () => {
  const { app, scopes } = await appWith([{ title: 'Ferry' }], [{}])
  const folder = await ensureFolder(app.db, 'Coast')
  await app.subscriptions.configure([scopes[1].id], { folderId: folder.id })
  expect(await sources(app, { scope: { kind: 'folder', id: folder.id } })).toEqual(['f1'])

  const { undo } = await app.muting.mute({ phrase: 'ferry', feedId: null, days: 0 })
  expect(await sources(app)).toEqual(['f1'])
  await undo()
  await app.subscriptions.configure([scopes[0].id], { hidden: true })
  expect(await sources(app)).toEqual(['f1'])
  await app.cleanUp.deleteFeed(scopes[0].id)
  expect(await sources(app)).toEqual(['f1'])
})

test('a mute counts a story once, as the list does', async () => {
  const { app } = await appWith([{ title: 'Ferry' }, { title: 'Ferry fares', link: `${LINK}-fares` }], [{ title: 'Ferry' }])
  expect(await app.muting.mute({ phrase: 'ferry', feedId: null, days: 0 })).toMatchObject({ count: 2 })
  expect(await app.items({ state: { muted: true } })).toHaveLength(2)
})

test('a link that two items of a feed have, or a great many feeds, proves nothing', async () => {
  expect(await (await appWith([{}, {}], [{}])).app.items()).toHaveLength(3)
  expect(await (await appWith(...Array(9).fill([{}]))).app.items()).toHaveLength(9)
})

test('items part again when their link turns out to be shared, or is edited', async () => {
  const { app } = await appWith([{}], [{}])
  await app.publish([{ guid: '1.0', link: `${LINK}-two` }], feedAt('f1'))
  expect(await app.items()).toHaveLength(2)
  await app.publish([{ guid: '1.0', link: LINK }], feedAt('f1'))
  expect(await app.items()).toHaveLength(1)
  await app.publish(
    ['1.0', '1.1'].map((guid) => ({ guid, link: LINK })),
    feedAt('f1')
  )
  expect(await app.items()).toHaveLength(3)
})

test.each([
  [2, 'a post and an episode', {}, { audio: 'https://a.example/1.mp3' }],
  [2, 'episodes that share only a link', { audio: 'https://a.example/1.mp3' }, { audio: 'https://a.example/2.mp3' }],
  [1, 'one episode in two feeds', { audio: 'https://a.example/1.mp3' }, { audio: 'https://a.example/1.mp3' }]
])('All items has %i for %s', async (rows, _, one, other) => {
  expect(await (await appWith([one], [other])).app.items()).toHaveLength(rows)
})

describe('offline', () => {
  const story = { ...article('ferry'), link: LINK }
  const downloadCount = async ({ db }) => (await db.query('SELECT 1 FROM downloads')).length

  test('a story downloads once, and opens from that download in either feed', async () => {
    const app = await launchWith([story], { autoDownload: 'articles' })
    const id = await app.subscribe([story], { ...feedAt('late'), autoDownload: 'articles' })
    await settle()
    expect(await downloadCount(app)).toBe(1)
    const [other] = await app.items({ scope: { kind: 'feed', id } })
    expect(await app.reader.contentOf(other.id)).toMatchObject({ isDownloaded: true })
  })

  async function withSecondFeed(entry) {
    const app = await launchWith([entry])
    await app.download(entry.guid)
    const scope = { kind: 'feed', id: await app.subscribe([entry], feedAt('late')) }
    return { app, scope, other: (await app.items({ scope }))[0] }
  }
  const show = episode('ferry', { link: LINK })

  test.each([
    ['article', story, false],
    ['episode', show, true]
  ])('the other feed’s %s counts as downloaded, is not fetched again, and can delete the download', async (_, entry, hasMedia) => {
    const { app, scope, other } = await withSecondFeed(entry)
    const downloaded = { scope, state: { downloaded: true } }
    expect(await app.items(downloaded)).toMatchObject([{ cachedState: 'cached', hasMedia }])
    expect(await app.items({ ...downloaded, text: 'ferry' })).toHaveLength(1)
    expect(await app.items({ state: downloaded.state })).toHaveLength(1)

    await app.reader.keep(other)
    await app.downloads.request([other.id]).then(settle)
    expect(await downloadCount(app)).toBe(1)
    await app.downloads.remove([other.id])
    expect(await app.items({ scope })).toMatchObject([{ cachedState: 'none', hasMedia: false }])
    expect(await app.items({ ...downloaded, text: 'ferry' })).toEqual([])
  })

  test('an episode with other audio needs a download of its own', async () => {
    const { app } = await withSecondFeed(show)
    const scope = { kind: 'feed', id: await app.subscribe([{ ...show, audio: 'https://a.example/long.mp3' }], feedAt('third')) }
    expect(await app.items()).toHaveLength(1)
    expect(await app.items({ scope })).toMatchObject([{ cachedState: 'none', hasMedia: false }])
  })

  test('a download is not evicted while the other feed’s item is in Up next', async () => {
    const { app, other } = await withSecondFeed(show)
    await app.library.setRead([other.id], true)
    const later = app.device.clock.now() + 2 * DAY
    expect(await nextToEvict(app.db, later)).not.toBeNull()
    await addToUpNext(app.db, other.id, 'last')
    expect(await nextToEvict(app.db, later)).toBeNull()
  })

  test('the downloaded item is the one that is listed and packed', async () => {
    const app = await launchWith([story])
    await app.subscribe([story], { ...feedAt('late'), autoDownload: 'articles' })
    await settle()
    expect(await app.items()).toMatchObject([{ sourceName: 'late', cachedState: 'cached' }])
    await app.packer.start(ALL).then(settle)
    expect(await downloadCount(app)).toBe(1)
  })

  test('a pack takes a story once', async () => {
    const app = await launchWith([story])
    await app.subscribe([story], feedAt('late'))
    expect((await app.packer.plan(ALL)).picks).toHaveLength(1)
  })
})

test.each([true, false])('a story from two feeds is announced once, when the first one’s notifications are %s', async (notify) => {
  const app = await startApp()
  await app.subscribe([], { ...feedAt('early'), notify })
  await app.subscribe([], { ...feedAt('late'), notify: true })
  app.device.onScreen.set(false)
  for (const name of ['early', 'late']) await app.publish([{ guid: name, link: LINK }], feedAt(name))
  expect(app.device.notifier.counts).toEqual([1])
})
