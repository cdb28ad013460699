import { MEGABYTE } from '@/src/utils/limits'
import { DAY, SECOND } from '@/src/utils/time'

import { FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { column, episode, feedUrls, holdAnswer, numbered, OTHER_URL, problemWith, queuedGuids, stories, takeRequests } from './helpers'

let app, web, clock
beforeEach(async () => {
  app = await startApp()
  ;({ web, clock } = app.device)
})

const previewProblem = (address) => problemWith(app.subscriptions.preview(address))

test('a preview gives the title and item count, and stores nothing', async () => {
  web.serve(FEED_URL, rss(stories('a', 'b', 'c', 'd')))
  expect(await app.subscriptions.preview(FEED_URL)).toMatchObject({
    title: 'Field Notes',
    kind: 'article',
    itemCount: 4,
    firstTitles: ['Story a', 'Story b', 'Story c']
  })
  expect(await feedUrls(app)).toEqual([])
})

test('a new feed has all its items unread, with auto-download and notifications off', async () => {
  const id = await app.subscribe(stories('a', 'b', 'c'))
  expect(await app.feed(id)).toMatchObject({ title: 'Field Notes', unread: 3, autoDownload: 'off', notify: false, hidden: false })
  expect(await app.titles()).toEqual(['Story a', 'Story b', 'Story c'])
  expect(takeRequests(app)).toEqual([FEED_URL])
})

test.each([`  ${FEED_URL} `, 'site.example/feed.xml', 'feed://site.example/feed.xml', `pcast:${FEED_URL}`, 'itpc://site.example/feed.xml'])(
  'the typed address %j is accepted',
  async (typed) => {
    web.serve(FEED_URL, rss([]))
    expect((await app.subscriptions.preview(typed)).url).toBe(FEED_URL)
  }
)

test('an address without a scheme falls back to http', async () => {
  web.serve('http://site.example/feed.xml', rss([]))
  expect((await app.subscriptions.preview('site.example/feed.xml')).url).toBe('http://site.example/feed.xml')
})

test.each([FEED_URL, 'site.example/feed.xml?token=1', 'me:secret@site.example/feed.xml'])(
  '%s is never tried in the clear',
  async (typed) => {
    expect(await previewProblem(typed)).toEqual({ code: 'unreachable' })
    expect(takeRequests(app)).toEqual([expect.stringMatching(/^https:/)])
  }
)

test.each(['file:///feed.xml', 'ftp://site.example/feed.xml', 'field notes'])('%s is not fetched', async (typed) => {
  expect(await previewProblem(typed)).toEqual({ code: 'badAddress' })
  expect(takeRequests(app)).toEqual([])
})

test('another spelling of a subscribed address is refused, but another query is not', async () => {
  await app.subscribe([])
  expect(await previewProblem('http://SITE.example:80/feed.xml/#top')).toEqual({ code: 'alreadySubscribed' })
  await app.subscribe([], { url: `${FEED_URL}?tag=birds` })
  expect(await feedUrls(app)).toEqual([FEED_URL, `${FEED_URL}?tag=birds`])
})

test.each([301, 302])('an address that leads to a subscribed one by a %i is refused', async (status) => {
  await app.subscribe([])
  web.serve(OTHER_URL, { status, headers: { location: FEED_URL } })
  expect(await previewProblem(OTHER_URL)).toEqual({ code: 'alreadySubscribed' })
})

test('tapping Subscribe twice makes one feed', async () => {
  web.serve(FEED_URL, rss(stories('a')))
  const preview = await app.subscriptions.preview(FEED_URL)
  const outcomes = await Promise.all(numbered(2, () => problemWith(app.subscriptions.subscribe(preview))))
  expect(outcomes).toEqual(['no failure', { code: 'alreadySubscribed' }])
  expect(await app.titles()).toEqual(['Story a'])
})

test('a web page is not a feed', async () => {
  await app.subscribe([])
  web.serve('https://other.example/', '<html><p>Welcome</p></html>')
  expect(await previewProblem('other.example')).toEqual({ code: 'notFeed' })
  expect(await feedUrls(app)).toEqual([FEED_URL])
})

test.each([403, 404, 500])('a %i is given as the reason', async (status) => {
  web.serve(FEED_URL, { status, body: rss([]) })
  expect(await previewProblem(FEED_URL)).toEqual({ code: 'status', value: status })
})

test('a site that twice says nothing for 20 seconds times out', async () => {
  holdAnswer(app, FEED_URL)
  const problem = previewProblem(FEED_URL)
  await clock.advance(40 * SECOND)
  expect(await problem).toEqual({ code: 'timeout', value: 20 })
})

test('a feed that declares more than 50 MB is refused unread', async () => {
  web.serve(FEED_URL, { headers: { 'content-length': String(50 * MEGABYTE + 1) }, body: rss([]) })
  expect(await previewProblem(FEED_URL)).toEqual({ code: 'tooLarge', value: 50 })
})

test('a first fetch of 900 episodes leaves all unread, announces none and queues the newest', async () => {
  const archive = numbered(900, (age) => episode(`e${age}`, { date: clock.now() - age * DAY })).reverse()
  const id = await app.subscribe(archive, { notify: true, autoDownload: 'both' })
  await app.publish(archive)
  expect(await app.feed(id)).toMatchObject({ unread: 900, kind: 'podcast' })
  expect(app.device.notifier.counts).toEqual([])
  expect(queuedGuids(app)).toEqual(['e0'])
})

test('switching auto-download on queues the 20 newest articles', async () => {
  const id = await app.subscribe(numbered(30, (age) => ({ guid: `a${age}`, date: clock.now() - age * DAY })))
  await app.subscriptions.configure([id], { autoDownload: 'articles' })
  expect(queuedGuids(app)).toEqual(numbered(20, (age) => `a${age}`))
})

test('one audio post makes a blog a podcast, and its other posts still download as articles', async () => {
  const id = await app.subscribe([], { autoDownload: 'both' })
  await app.publish([{ guid: 'post' }, episode('talk')])
  expect((await app.feed(id)).kind).toBe('podcast')
  expect(column(app, 'SELECT part FROM transfers ORDER BY id')).toEqual(['text', 'text', 'media'])
})

test('a blank name gives a feed its own name back', async () => {
  const id = await app.subscribe([], { customTitle: 'Mine' })
  await app.subscriptions.configure([id], { notify: true })
  expect((await app.feed(id)).title).toBe('Mine')
  await app.subscriptions.configure([id], { customTitle: ' ' })
  expect((await app.feed(id)).title).toBe('Field Notes')
})
