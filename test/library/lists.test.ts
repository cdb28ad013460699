import * as fc from 'fast-check'

import { listFeeds } from '@/src/core/db/feeds'
import { setItemState } from '@/src/core/db/states'
import { countItems } from '@/src/core/db/lists'
import { ensureFolder } from '@/src/core/feeds/folders'
import { SORTS } from '@/src/types/settings'
import { DAY } from '@/src/utils/time'

import { createFakeDevice } from '../fakes/device'
import { openTestSql } from '../fakes/sql'
import { ALL, startApp } from '../support/app'

const TITLES = ['apple', 'Apple', 'Ápple', 'banana', 'Éclair', 'Part 2', 'part 10', 'Zebra']
const DATES = [Date.UTC(1912, 3, 15), -1000, 1000, ...Array.from({ length: 9 }, (_, day) => Date.UTC(2027, 0, 1) + day * DAY)]
const FEEDS = ['loose', 'filed', 'alsoFiled', 'hidden', 'deleted']
const flags = { read: fc.boolean(), starred: fc.boolean(), downloaded: fc.boolean() }
const anyEntry = fc.record({ title: fc.constantFrom(...TITLES), date: fc.constantFrom(...DATES), ...flags })

// Among items of one date, later arrivals come first, each document in its own order.
const ENTRIES = FEEDS.flatMap((feed, arrival) =>
  fc.sample(anyEntry, { seed: arrival, numRuns: 150 }).map((entry, place) => ({ ...entry, feed, arrival, place, guid: `${feed} ${place}` }))
)
const newestFirst = (one, other) => other.date - one.date || other.arrival - one.arrival || one.place - other.place
const ORDERS = {
  dateDesc: newestFirst,
  dateAsc: (one, other) => newestFirst(other, one),
  unreadFirst: (one, other) => one.read - other.read || newestFirst(one, other),
  readFirst: (one, other) => other.read - one.read || newestFirst(one, other),
  title: (one, other) => Math.max(TITLES.indexOf(one.title), 1) - Math.max(TITLES.indexOf(other.title), 1) || newestFirst(one, other)
}
const SCOPES = {
  'All items': ({ feed }) => feed !== 'hidden' && feed !== 'deleted',
  'a folder': ({ feed }) => feed === 'filed' || feed === 'alsoFiled',
  'a feed': ({ feed }) => feed === 'loose',
  'a hidden feed': ({ feed }) => feed === 'hidden',
  Starred: ({ starred }) => starred
}
const guids = (items) => items.map(({ guid }) => guid)

function openFloatSql() {
  const connection = openTestSql()
  function all(sql, params) {
    let count = 0
    const rewritten = sql.replace(/\?(\d*)/g, (mark, number) =>
      typeof params[(number || ++count) - 1] === 'number' ? `(${mark} + 0.0)` : mark
    )
    return connection.all(rewritten, params)
  }
  return { ...connection, all }
}

describe.each([
  ['integers, as on Android', openTestSql],
  ['floats, as on iOS', openFloatSql]
])('with whole numbers bound as %s', (_, openSql) => {
  let app, scopes

  beforeAll(async () => {
    app = await startApp(createFakeDevice({ sql: openSql() }))
    const folder = await ensureFolder(app.db, 'News')
    const feeds = {}
    for (const name of FEEDS) {
      const entries = ENTRIES.filter(({ feed }) => feed === name)
      const options = { customTitle: name, folderId: name === 'loose' ? null : folder.id, hidden: name === 'hidden' }
      feeds[name] = { kind: 'feed', id: await app.subscribe(entries, { url: `https://site.example/${name}`, ...options }) }
    }
    const ids = new Map((await app.db.query('SELECT guid, id FROM items')).map(({ guid, id }) => [guid, id]))
    for (const { guid, read, starred, downloaded } of ENTRIES) {
      await setItemState(app.db, [ids.get(guid)], { read, starred })
      if (downloaded)
        await app.db.query("INSERT INTO downloads (itemId, state, priority, place) VALUES (?, 'cached', 1, 1)", [ids.get(guid)])
    }
    await app.cleanUp.deleteFeed(feeds.deleted.id)
    scopes = {
      'All items': ALL,
      'a folder': { kind: 'folder', id: folder.id },
      'a feed': feeds.loose,
      'a hidden feed': feeds.hidden,
      Starred: { kind: 'starred' }
    }
  })

  describe.each(Object.keys(SCOPES))('%s', (name) => {
    describe.each(SORTS)('sorted by %s', (sort) => {
      const expected = ENTRIES.filter(SCOPES[name]).sort(ORDERS[sort])
      const listed = async (filters) => guids(await app.items({ scope: scopes[name], sort, ...filters }))

      test('pages through its items in the order of a plain sort', async () => {
        expect(await listed()).toEqual(guids(expected))
      })

      test('can be narrowed to what is unread or downloaded', async () => {
        expect(await listed({ state: { unread: true } })).toEqual(guids(expected.filter(({ read }) => !read)))
        expect(await listed({ state: { downloaded: true } })).toEqual(guids(expected.filter(({ downloaded }) => downloaded)))
      })
    })
  })

  test('search pages newest first through hidden feeds too, and through the starred items of a deleted one', async () => {
    const expected = ENTRIES.filter(({ title, feed, starred }) => title.endsWith('pple') && (feed !== 'deleted' || starred))
    expect(guids(await app.search('apple'))).toEqual(guids(expected.sort(newestFirst)))
  })

  test('the unread and starred counts agree with the items', async () => {
    const unreadIn = (name) => ENTRIES.filter(({ feed, read }) => feed === name && !read).length
    const counts = (await listFeeds(app.db)).map(({ title, unread }) => [title, unread])
    expect(counts).toEqual(FEEDS.slice(0, -1).map((name) => [name, unreadIn(name)]))
    expect(await countItems(app.db, { scope: scopes.Starred })).toBe(ENTRIES.filter(({ starred }) => starred).length)
  })
})
