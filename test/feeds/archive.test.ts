import { LIMITS } from '@/src/utils/limits'
import { DAY, HOUR } from '@/src/utils/time'

import { FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { episode, markRead, numbered, OTHER_URL, problemWith, queuedGuids, takeRequests } from './helpers'

const NOW = Date.UTC(2027, 0, 15, 12)

let app
beforeEach(async () => void (app = await startApp()))

/** Episodes `from` down to `to`, of which number 300 came out just now. */
const episodes = (from, to, every = DAY) =>
  numbered(from - to + 1, (index) => episode(String(from - index), { date: every && NOW - (300 - from + index) * every }))

const guids = async () => (await app.items()).map(({ guid }) => guid)
const guidsOf = (entries) => entries.map(({ guid }) => guid)
const news = () => ({ announced: app.device.notifier.counts, queued: queuedGuids(app) })
const QUIET = { announced: [], queued: [] }

async function follow(entries, channel) {
  const id = await app.subscribe(entries, { notify: true, channel })
  await app.db.query("UPDATE feeds SET autoDownload = 'both'")
  return id
}

describe('a feed that widens', () => {
  const trailer = episode('trailer', { date: NOW - 2000 * DAY })

  test.each([
    ['daily', DAY, (entries) => entries],
    ['hourly', HOUR, (entries) => entries],
    ['oldest first', DAY, (entries) => entries.toReversed()],
    ['with an old trailer', DAY, (entries) => [trailer, ...entries]],
    ['undated', null, (entries) => entries]
  ])('brings its archive quietly, and announces only its new episode: %s', async (_, every, arrange) => {
    await follow(arrange(episodes(299, 290, every)))
    await app.publish(arrange(episodes(300, 1, every)))
    expect((await guids()).slice(0, 300)).toEqual(guidsOf(episodes(300, 1)))
    expect(news()).toEqual({ announced: [1], queued: ['300'] })
  })

  test('from nothing announces only the last week', async () => {
    await follow([])
    await app.publish(episodes(300, 280, 5 * DAY))
    expect(news().announced).toEqual([2])
  })

  test('by one old episode, in place of a withdrawn one, stays quiet', async () => {
    await follow(episodes(300, 298))
    await app.publish(episodes(299, 297))
    expect(news()).toEqual(QUIET)
  })

  test.each([
    ['an old episode put on top', episodes(299, 290), (listed) => [episode('new', { date: NOW - 900 * DAY }), ...listed]],
    ['an episode dated a few days back', episodes(299, 290), (listed) => listed.toSpliced(3, 0, episode('new', { date: NOW - 4 * DAY }))],
    ['an undated episode added at the end', episodes(299, 290, null), (listed) => [...listed, episode('new')]],
    ['an episode below one that is dated ahead', episodes(400, 400), (listed) => [...listed, episode('new', { date: NOW })]]
  ])('is told from %s', async (_, listed, change) => {
    await follow(listed)
    await app.publish(change(listed))
    expect(news()).toEqual({ announced: [1], queued: ['new'] })
  })

  test('is told from an undated feed that has only new items', async () => {
    await follow(episodes(1, 1, null))
    await app.publish(episodes(11, 2, null))
    expect(news().announced).toEqual([10])
  })
})

describe('older pages', () => {
  const pageUrl = (number) => `${FEED_URL}?page=${number}`
  const next = (url) => ({ more: url ? `<atom:link rel="next" href="${url}"/>` : '' })
  const servePage = (number, entries, nextUrl = pageUrl(number + 1)) => app.device.web.serve(pageUrl(number), rss(entries, next(nextUrl)))
  let id
  const loadOlder = () => app.olderPages.loadOlder(id)
  const olderUrl = async () => (await app.feed(id)).olderUrl

  beforeEach(async () => {
    id = await follow(episodes(300, 299), next(pageUrl(2)))
    servePage(2, episodes(298, 297))
    servePage(3, episodes(296, 295), null)
  })

  test('load quietly, one for each request, and only on request', async () => {
    expect(await Promise.all([loadOlder(), loadOlder()])).toEqual([2, 2])
    await app.publish(episodes(300, 299), { channel: next(pageUrl(2)) })
    expect([await loadOlder(), await olderUrl(), await loadOlder()]).toEqual([2, null, 0])
    expect(takeRequests(app)).toEqual([FEED_URL, pageUrl(2), FEED_URL, pageUrl(3)])
    expect([await guids(), news()]).toEqual([guidsOf(episodes(300, 295)), QUIET])
  })

  test('put undated items below the others, in their order', async () => {
    servePage(2, episodes(298, 297, null))
    servePage(3, episodes(296, 295, null))
    await loadOlder().then(loadOlder)
    expect(await guids()).toEqual(guidsOf(episodes(300, 295)))
  })

  test('pass over a page that adds nothing, and change nothing that the first page lists', async () => {
    servePage(2, [{ ...episodes(299, 299)[0], title: 'Stale' }])
    expect(await loadOlder()).toBe(2)
    expect(await app.titles()).toEqual(['Story 300', 'Story 299', 'Story 296', 'Story 295'])
  })

  test.each([
    ['leads back to the first', () => servePage(3, episodes(296, 295), FEED_URL)],
    ['leads back to an older one', () => servePage(3, episodes(296, 295), pageUrl(2))],
    ['is empty', () => servePage(3, [])],
    ['does not exist', () => app.device.web.serve(pageUrl(3), { status: 404 })]
  ])('end at a page that %s', async (_, serve) => {
    serve()
    await loadOlder().then(loadOlder)
    await app.publish(episodes(300, 299), { channel: next(pageUrl(2)) })
    expect(await olderUrl()).toBeNull()
  })

  test('end at the limit when a server has pages without end', async () => {
    for (let page = 2; page <= LIMITS.pagesPerFeed + 5; page++) servePage(page, episodes(300, 299))
    await loadOlder()
    expect(await olderUrl()).toBe(pageUrl(12))
    while (await olderUrl()) await loadOlder()
    expect(takeRequests(app)).toHaveLength(LIMITS.pagesPerFeed)
  })

  test.each([
    [{ status: 500 }, 'status'],
    ['<html><body>Back soon</body></html>', 'notFeed'],
    [rss(episodes(298, 297)).slice(0, -30), 'cutShort']
  ])('can be tried again after a failure, which is not held against the feed (%#)', async (answer, code) => {
    app.device.web.serve(pageUrl(2), answer)
    expect(await problemWith(loadOlder())).toMatchObject({ code })
    servePage(2, episodes(298, 297))
    expect([await loadOlder(), (await app.feed(id)).lastError]).toEqual([2, null])
  })

  test('start over when the feed has moved on by more than a page', async () => {
    await loadOlder().then(loadOlder)
    app.device.clock.jump(4 * DAY)
    servePage(2, episodes(302, 301))
    await app.publish(episodes(304, 303), { channel: next(pageUrl(2)) })
    await loadOlder()
    expect(await guids()).toEqual(guidsOf(episodes(304, 295)))
  })

  test('keep their episodes through pruning', async () => {
    await loadOlder().then(loadOlder)
    await markRead(app, '295', '297')
    app.device.clock.jump(40 * DAY)
    await app.publish(episodes(300, 299), { channel: next(pageUrl(2)) }).then(app.cleanUp.prune)
    expect(await guids()).toHaveLength(6)
  })

  test("get the feed's login only on its own site", async () => {
    await app.logins.save(id, { origin: 'https://site.example', username: 'reader', password: 'secret' })
    servePage(2, episodes(298, 297), OTHER_URL)
    app.device.web.serve(OTHER_URL, rss(episodes(296, 295)))
    await loadOlder().then(loadOlder)
    expect(app.device.web.requests.slice(1).map(({ headers }) => 'Authorization' in headers)).toEqual([true, false])
  })
})
