import * as fc from 'fast-check'

import { countItems, lastArrival, listFacts } from '@/src/core/db/lists'
import { listMutes } from '@/src/core/db/mutes'
import { countUnread } from '@/src/core/db/unreadCounts'
import { ensureFolders } from '@/src/core/feeds/folders'
import { SORTS } from '@/src/types/settings'
import { keyOfScope } from '@/src/utils/scopeKey'
import { MINUTE } from '@/src/utils/time'

import { ALL, listOf, startApp } from '../support/app'

const WORDS = ['rain', 'ferry', 'moon', 'gull', 'bridge', 'kelp']
const FEEDS = ['a', 'b', 'c', 'd']
const STEPS = 60

test.each([1, 2, 3])('counts agree with rows through arrivals, marks, mutes, duplicates and Undo (seed %i)', async (seed) => {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 })
  const pick = (choices) => choices[dice.pop() % choices.length]
  const app = await startApp()
  const folders = await ensureFolders(app.db, ['North', 'South'])
  const feeds = []
  for (const name of FEEDS) {
    const url = `https://${name}.example/feed`
    feeds.push({ url, entries: [], id: await app.subscribe([], { url, folderId: folders[0].id }) })
  }
  const scopes = [ALL, ...folders.map(({ id }) => ({ kind: 'folder', id })), ...feeds.map(({ id }) => ({ kind: 'feed', id }))]
  const stored = () =>
    app.db.query(
      `SELECT items.id, items.feedId, folderId, hidden, items.title, link, read, states.kind
       FROM items JOIN states USING (id) JOIN feeds ON feeds.id = items.feedId`
    )
  let undo = async () => {}
  const remember = (marked) => void (undo = marked.undo)

  async function publish() {
    const { url, entries } = pick(feeds)
    for (let count = 0; count < 5; count++) {
      const story = dice.pop() % 40
      const [guid, audio] = [`s${story}`, story % 4 === 0 ? `https://news.example/${story}.mp3` : undefined]
      const entry = { guid, audio, title: `${pick(WORDS)} ${pick(WORDS)} ${story}`, link: `https://news.example/${story}` }
      const place = entries.findIndex((other) => other.guid === guid)
      entries[place < 0 ? entries.length : place] = entry
    }
    await app.publish(entries, { url })
  }

  const actions = [
    publish,
    publish,
    async () => remember(await app.library.setRead([pick(await stored()).id, pick(await stored()).id], pick([true, false]))),
    async () => app.reader.open(pick(await stored()).id),
    async () => {
      const list = listOf({ scope: pick(scopes), kind: pick(['article', 'episode', undefined]), state: { unread: true } })
      const [before, rows] = [await stored(), await app.items(list)]
      const marked = await app.library.markListRead(list, await lastArrival(app.db))
      expect([marked.count, await app.items(list)]).toEqual([rows.length, []])
      if (pick([true, true, false])) await marked.undo().then(async () => expect(await stored()).toEqual(before))
      else remember(marked)
    },
    async () => remember(await app.muting.mute({ phrase: pick(WORDS), feedId: pick([null, pick(feeds).id]), days: 0 })),
    async () => remember(await app.muting.unmute(pick(await listMutes(app.db))?.id)),
    () =>
      app.subscriptions.configure([pick(feeds).id], { folderId: pick([...folders, {}]).id ?? null, hidden: pick([true, false, false]) }),
    () => undo().then(() => (undo = async () => {}))
  ]

  async function check() {
    const [items, mutes, counts] = [await stored(), await listMutes(app.db), await countUnread(app.db)]
    const isMuted = ({ title, feedId }) => mutes.some((mute) => title.includes(mute.phrase) && [null, feedId].includes(mute.feedId))
    const links = (some) => [...new Set(some.map(({ link }) => link))].sort()
    expect(links(items.filter(({ read }) => read)).filter((link) => items.some((item) => item.link === link && !item.read))).toEqual([])

    for (const scope of scopes) {
      const isInside = (item) =>
        scope.kind === 'feed' ? item.feedId === scope.id : !item.hidden && (scope === ALL || item.folderId === scope.id)
      const unread = items.filter((item) => isInside(item) && !item.read)
      const list = { scope, sort: pick(SORTS), state: { unread: true } }
      const rows = await app.items(list)
      expect(rows.map(({ link }) => link).sort()).toEqual(links(unread.filter((item) => !isMuted(item))))
      const episode = rows.filter(({ kind }) => kind === 'episode').length
      expect(counts[keyOfScope(scope)] ?? { article: 0, episode: 0 }).toEqual({ article: rows.length - episode, episode })
      expect(await countItems(app.db, list)).toBe(rows.length)

      const hiddenRows = await app.items({ ...list, state: { unread: true, muted: true } })
      expect(hiddenRows.map(({ link }) => link).sort()).toEqual(links(unread.filter(isMuted)))
      expect(await listFacts(app.db, list)).toMatchObject({ mutedCount: hiddenRows.length })
    }
  }

  await publish()
  for (let step = 0; step < STEPS; step++) {
    app.device.clock.jump(MINUTE)
    await pick(actions)()
    await check()
  }
  expect((await app.db.query('SELECT 1 FROM duplicates')).length).toBeGreaterThan(10)
})

describe.each([
  ['readFirst', true],
  ['unreadFirst', false]
])('sorted by %s', (sort, read) => {
  test('a list gives each of its rows once, though all are marked while it is open', async () => {
    const app = await startApp()
    const entries = Array.from({ length: 130 }, (_, guid) => ({ guid }))
    await app.subscribe(entries)
    const ids = (await app.items()).map(({ id }) => id)
    await app.library.setRead(ids, !read)

    let page = await app.library.page(listOf({ sort }))
    const rows = [...page.items]
    await app.library.setRead(ids, read)
    await app.publish([{ guid: 'later' }, ...entries])
    while (page.next) rows.push(...(page = await app.library.page(listOf({ sort }), page.next)).items)
    expect(rows.map(({ id }) => id)).toEqual(ids)
  })
})
