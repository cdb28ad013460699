import { pastedAddress } from '@/src/utils/pastedAddress'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'
import { longText, rss } from '../support/samples'
import { feedUrls, problemWith, takeRequests } from './helpers'

const SHOWS = [
  { title: 'Harbour Tales Weekly', url: 'https://weekly.example/rss', category: 'News', language: 'en', kind: 'podcast' },
  { title: 'Harbour Tales', url: 'https://tales.example/rss', category: 'Fiction', language: 'en', kind: 'podcast' },
  { title: 'Harbour Tales', url: 'https://blog.example/rss', category: 'News', language: 'en' }
]
const CHANNEL = 'https://www.youtube.com/feeds/videos.xml?channel_id=UCa_b-1'
const advertising = (href) => `<html><link rel="alternate" type="application/rss+xml" title="Posts" href="${href}"></html>`

let app, web
beforeEach(async () => {
  app = await startApp(createFakeDevice({ catalog: { version: '1', load: async () => SHOWS } }))
  web = app.device.web
})

const find = (pasted) => app.finder.find(pastedAddress(pasted))
const urlsFound = async (pasted) => (await find(pasted)).feeds.map(({ url }) => url)

test.each([
  ['https://m.youtube.com/channel/UCa_b-1/videos?si=x', CHANNEL],
  ['youtube.com/playlist?si=x&list=PL1', 'https://www.youtube.com/feeds/videos.xml?playlist_id=PL1'],
  ['r/rss', 'https://www.reddit.com/r/rss/.rss'],
  ['/u/tide-watcher', 'https://www.reddit.com/user/tide-watcher/.rss'],
  ['https://old.reddit.com/r/sailing/top/?t=week', 'https://www.reddit.com/r/sailing/top/.rss?t=week'],
  ['@tides@social.example', 'https://social.example/@tides.rss'],
  ['https://social.example/@tides', 'https://social.example/@tides.rss'],
  ['https://home.example/@tides@social.example', 'https://social.example/@tides.rss'],
  ['\u202a@tides.example\u202c', 'https://bsky.app/profile/tides.example/rss'],
  ['tides.bsky.social', 'https://bsky.app/profile/tides.bsky.social/rss'],
  ['https://bsky.app/profile/did:plc:abc', 'https://bsky.app/profile/did:plc:abc/rss'],
  ['github.com/tides', 'https://github.com/tides.atom'],
  ['https://github.com/tides/chart.js/releases', 'https://github.com/tides/chart.js/releases.atom'],
  ['tides.substack.com', 'https://tides.substack.com/feed'],
  ['Have a look: https://medium.com/@tides.', 'https://medium.com/feed/@tides'],
  ['https://medium.com/tag/sailing', 'https://medium.com/feed/tag/sailing'],
  ['https://tides.medium.com/', 'https://tides.medium.com/feed']
])('%j leads straight to %s, and that address to itself', async (pasted, url) => {
  web.serve(url, rss([]))
  expect(await find(pasted)).toMatchObject({ kind: 'feed', preview: { url } })
  expect(await find(url)).toMatchObject({ kind: 'feed', preview: { url } })
  expect(takeRequests(app)).toEqual([url, url])
})

test.each(['true crime', 'ai', 'ac/dc', '@tides', ''])('%j is not an address', (typed) => expect(pastedAddress(typed)).toBeNull())

test.each([advertising(CHANNEL), '<link rel="canonical" href="https://www.youtube.com/channel/UCa_b-1">'])(
  "a YouTube handle's page names its channel in %s",
  async (page) => {
    web.serve('https://www.youtube.com/@tides', page)
    web.serve(CHANNEL, rss([]))
    expect(await find('www.youtube.com/@tides')).toMatchObject({ kind: 'feed', preview: { url: CHANNEL } })
  }
)

test('a profile that is subscribed says so', async () => {
  await app.subscribe([], { url: 'https://www.reddit.com/r/sailing/.rss' })
  expect(await problemWith(find('r/sailing'))).toEqual({ code: 'alreadySubscribed' })
})

test('a page that only looks like a profile is examined like any other', async () => {
  web.serve('https://site.example/@tides', '<a href="/@tides/feed">Follow</a>')
  web.serve('https://site.example/@tides/feed', rss([]))
  expect(await urlsFound('site.example/@tides')).toEqual(['https://site.example/@tides/feed'])
})

test.each([
  ['https://github.com/tides/chart.git', ['https://github.com/tides/chart/releases.atom', 'https://github.com/tides/chart/commits.atom']],
  ['https://www.reddit.com/r/sailing/comments/1a/knots/', ['https://www.reddit.com/r/sailing/.rss']],
  ['https://open.substack.com/pub/tides/p/knots?r=1', ['https://tides.substack.com/feed']],
  ['https://medium.com/@tides/knots-1a2b', ['https://medium.com/feed/@tides']]
])('%s offers the feeds that answer, though the page itself is refused', async (address, urls) => {
  web.serve(address, { status: 403 })
  urls.forEach((url) => web.serve(url, rss([])))
  expect(await urlsFound(address)).toEqual(urls)
})

test('a page that advertises feeds is the only thing fetched, and nothing is stored', async () => {
  web.serve('https://site.example/', advertising('/posts'))
  expect(await find('site.example')).toEqual({
    kind: 'page',
    feeds: [{ url: 'https://site.example/posts', title: 'Posts' }],
    readable: null
  })
  expect(takeRequests(app)).toEqual(['https://site.example/'])
  expect(await feedUrls(app)).toEqual([])
})

test('a page that advertises nothing leads to those of its links that are feeds, or else to a usual path', async () => {
  web.serve('https://site.example/blog/', '<a href="/about-rss">What is RSS?</a><a href="https://host.example/42">RSS</a>')
  web.serve('https://site.example/about-rss', '<p>A format.</p>')
  web.serve('https://site.example/blog/index.xml', rss([]))
  expect(await urlsFound('site.example/blog/')).toEqual(['https://site.example/blog/index.xml'])
  web.serve('https://host.example/42', rss([]))
  expect(await find('site.example/blog/')).toMatchObject({ feeds: [{ url: 'https://host.example/42', title: 'Field Notes' }] })
})

test('a page with no feed is offered for reading if it holds an article, and refused otherwise', async () => {
  web.serve('https://site.example/story', `<title>Tides</title>${longText('shore')}`)
  web.serve('https://site.example/login', '<p>Sign in</p>')
  expect(await find('site.example/story')).toEqual({ kind: 'page', feeds: [], readable: 'Tides' })
  web.serve('https://site.example/poem', '<title>Ebb</title><article>Out, and in again.</article>')
  expect(await find('site.example/poem')).toMatchObject({ readable: 'Ebb' })
  expect(await problemWith(find('site.example/login'))).toEqual({ code: 'notFeed' })
})

test('guesses that hang are given ten seconds in all', async () => {
  web.serve('https://site.example/story', longText('shore'))
  web.serve('https://site.example/feed', () => new Promise(() => {}))
  const finding = find('site.example/story')
  await app.device.clock.advance(10_000)
  expect(await finding).toMatchObject({ feeds: [], readable: 'site.example' })
})

test('a recording is offered without being fetched', async () => {
  expect(await find('https://site.example/low%20tide.mp3?t=1')).toEqual({ kind: 'page', feeds: [], readable: 'low tide.mp3' })
  expect(takeRequests(app)).toEqual([])
})

test("an Apple Podcasts address finds the catalog's shows of that name, with no request", async () => {
  const finding = await find('https://podcasts.apple.com/gb/podcast/the-harbour-tales-with-a-host/id123')
  expect(finding.sources.map(({ url }) => url)).toEqual([SHOWS[1].url, SHOWS[0].url])
  expect(await find('https://podcasts.apple.com/fr/podcast/mar%C3%A9e-basse/id4')).toEqual({
    kind: 'show',
    name: 'marée basse',
    sources: []
  })
  expect(takeRequests(app)).toEqual([])
})

test.each([
  ['https://open.spotify.com/show/1a?si=x', 'Harbour Tales | Podcast on Spotify'],
  ['https://open.spotify.com/intl-de/episode/1a', 'Knots - Part 2 - Harbour Tales | Podcast on Spotify'],
  ['https://podcasts.apple.com/us/podcast/knots/id123?i=456', 'Knots - Harbour Tales - Apple&nbsp;Podcasts'],
  ['https://podcasts.apple.com/podcast/id123', 'Harbour Tales: stories of the sea - Podcast - Apple Podcasts']
])("%s takes the show's name from its page", async (address, title) => {
  expect(await find(address)).toEqual({ kind: 'show', name: null, sources: [] })
  web.serve(address, `<title>${title}</title>`)
  expect((await find(address)).sources[0].url).toBe(SHOWS[1].url)
})
