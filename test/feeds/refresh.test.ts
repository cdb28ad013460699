import { nextFetchAt } from '@/src/core/feeds/schedule'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { episode, markRead, numbered, OTHER_URL, queuedGuids, stories, takeRequests } from './helpers'

const MODIFIED = 'Fri, 15 Jan 2027 09:00:00 GMT'

let app, web, clock, id
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock } = app.device)
  id = await app.subscribe(stories('a'))
  takeRequests(app)
})

async function refreshWith(answer) {
  web.serve(FEED_URL, answer)
  await app.scheduler.refresh(ALL)
  return app.feed(id)
}

test('validators are sent back, and a 304 is a success that changes nothing', async () => {
  await refreshWith({ headers: { etag: '"1"', 'last-modified': MODIFIED }, body: rss(stories('a')) })
  clock.jump(HOUR)
  expect(await refreshWith({ status: 304 })).toMatchObject({ etag: '"1"', lastFetchedAt: clock.now(), lastError: null, unread: 1 })
  expect(web.requests.at(-1).headers).toMatchObject({ 'If-None-Match': '"1"', 'If-Modified-Since': MODIFIED, 'Cache-Control': 'no-cache' })
})

test('a validator that a phone could not send is not stored', async () => {
  expect((await refreshWith({ headers: { etag: '"café"' }, body: rss([]) })).etag).toBeNull()
})

test('a server that answers 304 for ever is asked for the whole feed weekly', async () => {
  await refreshWith({ headers: { etag: '"stuck"' }, body: rss(stories('a')) })
  const unread = []
  for (let day = 1; day <= 7; day++) {
    clock.jump(DAY)
    unread.push((await refreshWith({ headers: { etag: '"stuck"' }, body: rss(stories('b', 'a')) })).unread)
  }
  expect(unread).toEqual([1, 1, 1, 1, 1, 1, 2])
})

test('a document that is cut short is an error, and neither its items nor its validators are stored', async () => {
  const feed = await refreshWith({ headers: { etag: '"2"' }, body: rss(stories('c', 'b')).slice(0, -30) })
  expect(feed).toMatchObject({ lastError: { code: 'cutShort' }, etag: null })
  expect(await app.titles()).toEqual(['Story a'])
})

test('when the disk fills halfway, the next refresh brings the rest', async () => {
  const answer = { headers: { etag: '"2"' }, body: rss(numbered(500, (guid) => ({ guid }))) }
  const { raw } = app.device.sql
  raw.exec("CREATE TRIGGER fill AFTER INSERT ON items WHEN new.guid = '300' BEGIN SELECT raise(ABORT, 'database or disk is full'); END")
  expect(await refreshWith(answer)).toMatchObject({ lastError: { code: 'diskFull' }, etag: null })
  expect((await app.feed(id)).unread).toBeGreaterThan(1)
  raw.exec('DROP TRIGGER fill')
  expect(await refreshWith(answer)).toMatchObject({ lastError: null, etag: '"2"', unread: 501 })
})

test('each failure doubles the wait up to a day, and a success resets it', async () => {
  const waitAfter = async (answer) => (nextFetchAt(await refreshWith(answer), app.settings.get(), 'wifi') - clock.now()) / HOUR
  const hours = []
  for (let failure = 0; failure < 6; failure++) hours.push(await waitAfter({ status: 500 }))
  expect(hours).toEqual([2, 4, 8, 16, 24, 24])
  expect((await app.feed(id)).lastError).toEqual({ code: 'status', value: 500 })
  expect(await waitAfter(rss([]))).toBe(1)
})

test('a scheduled refresh waits out the backoff', async () => {
  await refreshWith({ status: 500 })
  takeRequests(app)
  clock.jump(110 * MINUTE)
  await app.scheduler.refreshDue()
  expect(takeRequests(app)).toEqual([])
  clock.jump(10 * MINUTE)
  await app.scheduler.refreshDue()
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('setting the clock back does not stop refreshes', async () => {
  clock.setError(-30 * DAY)
  await app.scheduler.refreshDue()
  clock.jump(HOUR)
  await app.scheduler.refreshDue()
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('pulling fetches feeds that are all read or backing off, but no hidden one', async () => {
  await markRead(app, 'a')
  await refreshWith({ status: 500 })
  await app.subscribe([], { url: OTHER_URL, hidden: true })
  takeRequests(app)
  await app.scheduler.refresh(ALL)
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('a hidden feed is paused and out of All items, but is searched, exported and refreshed when opened', async () => {
  await app.subscriptions.configure([id], { hidden: true })
  clock.jump(DAY)
  await app.scheduler.refreshDue()
  await app.opml.exportAll()
  expect(takeRequests(app)).toEqual([])
  expect(await app.titles()).toEqual([])
  expect(await app.search('story')).toMatchObject([{ guid: 'a' }])
  expect(app.device.sharing.exported[0].text).toContain(FEED_URL)
  await app.scheduler.refresh({ kind: 'feed', id })
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test('offline there is no request, error or backoff', async () => {
  app.device.network.set('offline')
  expect(await refreshWith(rss([]))).toMatchObject({ lastError: null, failures: 0 })
  expect(takeRequests(app)).toEqual([])
})

test('losing the signal during a request is not held against the feed', async () => {
  const feed = await refreshWith(() => {
    app.device.network.set('offline')
    throw new Error('fetch failed')
  })
  expect(feed).toMatchObject({ lastError: null, failures: 0 })
})

test.each([
  ['off', []],
  ['articles', ['post']],
  ['episodes', ['talk']],
  ['both', ['post', 'talk']]
])('auto-download set to %s queues %j of the new items', async (autoDownload, queued) => {
  await markRead(app, 'a')
  await app.subscriptions.configure([id], { autoDownload })
  await app.publish([{ guid: 'post' }, episode('talk'), { guid: 'a', html: 'Edited' }])
  expect(queuedGuids(app)).toEqual(queued)
})

test('a document that differs only in its build time is not read again, and any other change is', async () => {
  const built = (time, title, entries = stories('a')) => rss(entries, { title, more: `<lastBuildDate>${time}</lastBuildDate>` })
  const { documentHash } = await refreshWith(built('09:00', 'Notes'))
  const statements = jest.spyOn(app.device.sql, 'all')
  await clock.advance(HOUR)
  expect(await refreshWith(built('10:00', 'Notes'))).toMatchObject({ documentHash, lastFetchedAt: clock.now() })
  expect(statements.mock.calls.filter(([sql]) => sql.includes('entries'))).toEqual([])

  expect((await refreshWith(built('10:00', 'Votes'))).title).toBe('Votes')
  expect(statements.mock.calls.filter(([sql]) => sql.includes('entries'))).not.toEqual([])
  await refreshWith(built('10:00', 'Votes', [{ guid: 'a', title: 'Story b' }]))
  expect(await app.titles()).toEqual(['Story b'])
})
