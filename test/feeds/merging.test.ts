import { highlightsOf, mergeHighlight } from '@/src/core/db/highlights'
import { addToUpNext, listUpNext } from '@/src/core/db/upNext'
import { DAY, MINUTE } from '@/src/utils/time'

import { importAll } from '../import/helpers'
import { ALL, FEED_URL, startApp } from '../support/app'
import { mp3, rss } from '../support/samples'
import { column, episode, feedUrls, OTHER_URL, problemWith, stories } from './helpers'

const redirect = (status = 301, location = OTHER_URL) => ({ status, headers: { location } })
const announcing = (entries, title) => rss(entries, { title, more: `<itunes:new-feed-url>${OTHER_URL}</itunes:new-feed-url>` })

let app, web, clock
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock } = app.device)
})

async function subscribeToBoth(oldEntries, newEntries = oldEntries, oldOptions = {}, newOptions = {}) {
  const oldId = await app.subscribe(oldEntries, oldOptions)
  clock.jump(MINUTE)
  return [oldId, await app.subscribe(newEntries, { url: OTHER_URL, ...newOptions })]
}

const idIn = async (id, title) => (await app.items({ scope: { kind: 'feed', id } })).find((item) => item.title === title).id

async function move(answer = redirect()) {
  web.serve(FEED_URL, answer)
  await app.scheduler.refresh(ALL)
}

describe.each([
  ['the same guids', (name) => name],
  ['new guids', (name) => `new-${name}`],
  ['each other’s guids', (name) => ({ a: 'b', b: 'c', c: 'a' })[name] ?? name]
])('two feeds with %s that end up at one address', (_, newGuid) => {
  let oldId, newId
  beforeEach(async () => {
    const dated = (name) => episode(name, { title: name, date: clock.now() - (name.charCodeAt(0) - 96) * DAY })
    const newer = ['a', 'b', 'c', 'e'].map((name) => ({ ...dated(name), guid: newGuid(name) }))
    ;[oldId, newId] = await subscribeToBoth(
      ['a', 'b', 'c', 'd'].map(dated),
      newer,
      { customTitle: 'Mine' },
      { customTitle: 'Imported', notify: true }
    )
  })

  test('become one, with the items, marks and options of both', async () => {
    await app.library.setStarred([await idIn(oldId, 'a'), await idIn(newId, 'b')], true)
    await app.library.setRead([await idIn(newId, 'a'), await idIn(oldId, 'c')], true)
    await app.playback.seek({ id: await idIn(oldId, 'b') }, 90)
    await move()
    expect(await feedUrls(app)).toEqual([OTHER_URL])
    expect(await app.feed(oldId)).toMatchObject({ title: 'Mine', notify: true, unread: 3, lastError: null })
    await app.scheduler.refresh(ALL)
    expect(await app.items()).toMatchObject([
      { title: 'a', starred: true, read: true },
      { title: 'b', starred: true, playPositionSec: 90 },
      { title: 'c', read: true },
      { title: 'd' },
      { title: 'e' }
    ])
    expect(await app.titles({ scope: { kind: 'feed', id: oldId }, text: 'e' })).toEqual(['e'])
    expect(app.device.notifier.counts).toEqual([])
  })

  test('keep their downloads, Up next and bookmarks', async () => {
    for (const name of 'ab') app.device.downloader.complete(`https://site.example/${name}.mp3`, mp3())
    await app.downloads.request([await idIn(oldId, 'a'), await idIn(newId, 'b')])
    await app.scheduler.runInBackground()
    for (const id of [await idIn(oldId, 'b'), await idIn(newId, 'a')]) await addToUpNext(app.db, id, 'last')
    const bookmark = { quote: '', prefix: '', suffix: '', atSec: 5, comment: 'Gulls', createdAt: 1, editedAt: 1 }
    await mergeHighlight(app.db, await idIn(oldId, 'c'), bookmark)
    await move()
    await app.scheduler.refresh(ALL)
    expect(await listUpNext(app.db)).toMatchObject([
      { title: 'b', hasMedia: true },
      { title: 'a', hasMedia: true }
    ])
    expect(await highlightsOf(app.db, [await idIn(oldId, 'c')])).toMatchObject([bookmark])
    expect(await app.titles()).toEqual([...'abcde'])
  })
})

test('different stories under one guid are both kept', async () => {
  await subscribeToBoth([{ guid: '1', title: 'Tides', date: clock.now() }], [{ guid: '1', title: 'Gulls', date: clock.now() - DAY }])
  await move()
  expect([await feedUrls(app), await app.titles()]).toEqual([[OTHER_URL], ['Tides', 'Gulls']])
})

test('a story that one feed has pruned is read in the other', async () => {
  const entries = [{ guid: 'a', date: clock.now() - 60 * DAY }]
  const [oldId] = await subscribeToBoth(entries)
  await app.library.setRead([await idIn(oldId, 'Story a')], true)
  clock.jump(2 * MINUTE)
  await app.cleanUp.prune()
  expect(column(app, 'SELECT guid FROM items')).toEqual(['a'])
  await move()
  expect(await app.items()).toMatchObject([{ read: true }])
})

test('an item that is open stays, and the feeds wait if its twin has the download', async () => {
  const [oldId, newId] = await subscribeToBoth([episode('a'), episode('b')])
  app.device.downloader.complete('https://site.example/a.mp3', mp3())
  await app.downloads.request([await idIn(newId, 'Story a')])
  await app.scheduler.runInBackground()
  await app.reader.open(await idIn(oldId, 'Story a'))
  await move()
  expect(await feedUrls(app)).toHaveLength(2)
  const openId = await idIn(oldId, 'Story b')
  await app.reader.open(openId)
  await move()
  expect([await feedUrls(app), await idIn(oldId, 'Story b')]).toEqual([[OTHER_URL], openId])
})

test('the stars of a feed that was deleted at the new address rejoin it, and its other items do not pass for read', async () => {
  const [, newId] = await subscribeToBoth(stories('a', 'b'))
  await app.library.setStarred([await idIn(newId, 'Story a')], true)
  await app.cleanUp.deleteFeed(newId)
  await move()
  expect(await app.items()).toMatchObject([{ starred: true }, { read: false }])
  expect(column(app, 'SELECT guid FROM items')).toHaveLength(2)
})

test('the login for the new address stays, and none is left behind', async () => {
  const [oldId, newId] = await subscribeToBoth(stories('a'))
  const login = { origin: 'https://other.example', username: 'me', password: 'secret' }
  await app.logins.save(newId, login)
  await move()
  expect([await app.logins.of(oldId), app.device.secrets.values.size]).toEqual([login, 1])
})

test('a show that announces another show’s address stays apart from it', async () => {
  await subscribeToBoth(stories('a'), stories('x'))
  await move(announcing(stories('a')))
  expect(await feedUrls(app)).toEqual([FEED_URL, OTHER_URL])
})

test('giving a dead feed the address of its successor joins the two', async () => {
  const [oldId] = await subscribeToBoth(stories('a'), stories('b', 'a'))
  await app.subscriptions.reconnect(oldId, OTHER_URL)
  expect([await feedUrls(app), await app.titles()]).toEqual([[OTHER_URL], ['Story b', 'Story a']])
})

describe.each([
  ['redirects for good', redirect()],
  ['redirects for now', redirect(302)],
  ['announces the move', announcing(stories('a'))]
])('an old address that %s', (_, answer) => {
  beforeEach(async () => {
    const id = await app.subscribe(stories('a'), { url: OTHER_URL })
    await app.library.setRead([await idIn(id, 'Story a')], true)
    web.serve(FEED_URL, answer)
    clock.jump(MINUTE)
  })

  test('is refused when typed', async () => {
    expect(await problemWith(app.subscriptions.preview(FEED_URL))).toEqual({ code: 'alreadySubscribed' })
  })

  test('makes no second feed when imported', async () => {
    await importAll(app, `<opml><body><outline text="Old name" xmlUrl="${FEED_URL}"/></body></opml>`)
    await app.scheduler.refreshDue()
    expect(await feedUrls(app)).toEqual([OTHER_URL])
    expect(await app.items()).toMatchObject([{ read: true }])
  })
})

test('an address that the feed is known to have left is refused, until it holds another feed', async () => {
  await app.subscribe(stories('a'))
  web.serve(OTHER_URL, rss(stories('a')))
  await move()
  for (const answer of [{ status: 404 }, rss(stories('a'))]) {
    web.serve(FEED_URL, answer)
    expect(await problemWith(app.subscriptions.preview(FEED_URL))).toEqual({ code: 'alreadySubscribed' })
  }
  await app.subscribe(stories('x'), { channel: { title: 'Gull Watch' } })
  expect(await feedUrls(app)).toEqual([OTHER_URL, FEED_URL])
})
