import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { episode, feedUrls, holdAnswer, numbered, OTHER_URL, problemWith, queuedGuids, stories, takeRequests } from './helpers'

const THIRD_URL = 'https://third.example/feed.xml'
const LOGIN_PAGE = '<html><body>Sign in to use this network</body></html>'
const redirect = (status, location = OTHER_URL) => ({ status, headers: { location } })
const movedTo = (url) => rss(stories('a'), { more: `<itunes:new-feed-url>${url}</itunes:new-feed-url>` })
const tagged = { headers: { etag: '"1"' }, body: rss(stories('a')) }

let app, web, id
beforeEach(async () => {
  app = await startApp()
  ;({ web } = app.device)
  id = await app.subscribe(stories('a'))
})

async function refreshWith(here, there) {
  web.serve(FEED_URL, here)
  web.serve(OTHER_URL, there)
  takeRequests(app)
  await app.scheduler.refresh({ kind: 'feed', id })
  return app.feed(id)
}

test.each([
  ['a 301', redirect(301), OTHER_URL],
  ['a 308', redirect(308), OTHER_URL],
  ['an announced move', movedTo(OTHER_URL), OTHER_URL],
  ['a 302', redirect(302), FEED_URL],
  ['a 307', redirect(307), FEED_URL]
])('%s to a feed is followed, and stored only if it is permanent', async (_, answer, url) => {
  expect(await refreshWith(answer, rss(stories('b', 'a')))).toMatchObject({ url, unread: 2, lastError: null })
})

test('a permanent redirect behind a temporary one changes nothing', async () => {
  web.serve(THIRD_URL, rss([]))
  expect((await refreshWith(redirect(302), redirect(301, THIRD_URL))).url).toBe(FEED_URL)
})

test('a permanent redirect to a login page changes neither the address nor the items', async () => {
  expect(await refreshWith(redirect(301), LOGIN_PAGE)).toMatchObject({ url: FEED_URL, unread: 1, lastError: { code: 'notFeed' } })
})

test('a permanent redirect that brings its own login is followed each time', async () => {
  const guarded = ({ headers }) => (headers.Authorization ? rss([]) : { status: 401 })
  const feed = await refreshWith(redirect(301, 'https://me:secret@other.example/feed.xml'), guarded)
  expect(feed).toMatchObject({ url: FEED_URL, lastError: null })
})

test('a feed moves even when its new address answers 304', async () => {
  await refreshWith(tagged, tagged)
  expect((await refreshWith(redirect(301), tagged)).url).toBe(OTHER_URL)
})

test.each([
  ['is a page', LOGIN_PAGE],
  ['is missing', { status: 404 }],
  ['redirects back', redirect(302, FEED_URL)],
  ['announces a move back', movedTo(FEED_URL)]
])('an announced address that %s is ignored', async (_, there) => {
  expect(await refreshWith(movedTo(OTHER_URL), there)).toMatchObject({ url: FEED_URL, lastError: null })
})

test.each([
  ['a 301', redirect(301, 'http://other.example/feed.xml?token=1')],
  ['an announcement', movedTo('http://other.example/feed.xml?token=1')]
])('%s never moves an https feed to http', async (_, answer) => {
  web.serve('http://other.example/feed.xml?token=1', rss(stories('a')))
  expect(await refreshWith(answer)).toMatchObject({ url: FEED_URL, lastError: null })
})

test.each([
  ['its title', rss(stories('a'), { title: 'Gull Watch' })],
  ['its stories', rss(stories('x'))]
])('an edited address whose feed differs in %s gives a preview, and changes nothing', async (_, document) => {
  web.serve(OTHER_URL, document)
  const preview = await app.subscriptions.reconnect(id, OTHER_URL)
  expect([await feedUrls(app), await app.titles()]).toEqual([[FEED_URL], ['Story a']])
  await app.subscriptions.subscribe(preview)
  expect(await feedUrls(app)).toEqual([FEED_URL, OTHER_URL])
})

test('an edited address is stored only once it has proved to be a feed of its own', async () => {
  await app.subscribe([], { url: THIRD_URL })
  await refreshWith({ status: 404 }, LOGIN_PAGE)
  expect(await problemWith(app.subscriptions.reconnect(id, OTHER_URL))).toEqual({ code: 'notFeed' })
  expect(await problemWith(app.subscriptions.reconnect(id, THIRD_URL))).toEqual({ code: 'alreadySubscribed' })
  expect((await app.feed(id)).url).toBe(FEED_URL)
  web.serve(OTHER_URL, rss(stories('b', 'a')))
  await app.subscriptions.reconnect(id, OTHER_URL)
  expect(await app.feed(id)).toMatchObject({ url: OTHER_URL, unread: 2, lastError: null, failures: 0 })
})

test('the archive at an edited address is neither announced nor downloaded', async () => {
  await app.subscriptions.configure([id], { notify: true, autoDownload: 'episodes' })
  web.serve(OTHER_URL, rss(numbered(5, (age) => episode(`e${age}`, { date: app.clock.now() - age * DAY }))))
  await app.subscriptions.changeAddress(id, await app.subscriptions.reconnect(id, OTHER_URL))
  await app.scheduler.refresh(ALL)
  expect(queuedGuids(app)).toEqual(['e0'])
  expect(app.device.notifier.counts).toEqual([])
})

test.each([
  ['failure', { status: 500 }],
  ['redirect', redirect(301, THIRD_URL)]
])('a late %s from the old address does not undo an edited one', async (_, late) => {
  const answer = holdAnswer(app, FEED_URL)
  const refresh = app.scheduler.refresh(ALL)
  await settle()
  web.serve(OTHER_URL, tagged)
  web.serve(THIRD_URL, rss([]))
  await app.subscriptions.reconnect(id, OTHER_URL)
  await Promise.all([answer(late), refresh])
  expect(await app.feed(id)).toMatchObject({ url: OTHER_URL, etag: '"1"', lastError: null })
})
