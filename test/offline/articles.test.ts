import { storageUsed } from '@/src/core/db/files'
import { MEGABYTE } from '@/src/utils/limits'
import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith, pictures, teaser, webPage } from '../support/offline'
import { longText, png } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const offerPictures = (...names) => names.forEach((name) => app.device.downloader.complete(at(name), png()))
const localImages = async (guid) => [...(await app.content(guid)).localImages.keys()]

test("a whole text is saved with its pictures, and the page isn't fetched", async () => {
  app = await launchWith([{ ...article('post', 'a.png', 'b.png'), link: at('post') }])
  offerPictures('a.png', 'b.png')
  await app.download('post')
  const bytes = Buffer.byteLength((await app.content('post')).feedText.html) + 4000
  expect(await app.summary('post')).toMatchObject({ cachedState: 'cached', missing: [], bytesDone: bytes })
  expect(await storageUsed(app.db)).toEqual({ articleBytes: bytes, episodeBytes: 0, totalBytes: bytes })
  expect(app.device.web.requests.map(({ url }) => url)).toEqual(['feed.xml', 'a.png', 'b.png'].map(at))
})

test("a teaser's page is kept beside the feed's text, and is searchable until it is deleted", async () => {
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage(longText('estuary') + pictures(['a.png'])))
  offerPictures('a.png')
  await app.download('post')
  await app.connect('offline')
  const { feedText, fullText } = await app.content('post')
  expect(feedText.html).toContain('we walked along the…')
  expect(fullText.html.match(/estuary/g)).toHaveLength(30)
  expect(await localImages('post')).toEqual([at('a.png')])
  expect(await app.search('estuary')).toMatchObject([{ guid: 'post' }])

  await app.downloads.remove(await app.ids('post'))
  expect(await app.search('estuary')).toEqual([])
})

test('a complete summary is the standfirst of the full text alone', async () => {
  const summary = 'We walked along the estuary for a month, and wrote down all that we saw.'
  app = await launchWith([{ ...teaser('post'), html: `<p>${summary}</p>` }])
  app.device.web.serve(at('post'), webPage(longText('estuary')))
  await app.download('post')
  const [id] = await app.ids('post')
  expect(await app.reader.textToShow(id)).toMatchObject({ isFull: true, subtitle: summary })
  expect(await app.reader.textToShow(id, 'feed')).toMatchObject({ isFull: false, subtitle: null })
})

test("a page's standfirst is kept with its story, though the feed's summary breaks off", async () => {
  const standfirst = 'A month on foot beside the water, from the source to the sea.'
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage(`<p class="standfirst">${standfirst}</p>${longText('estuary')}`))
  await app.download('post')
  await app.connect('offline')
  const { layout } = await app.reader.textToShow((await app.ids('post'))[0])
  expect(layout.standfirst).toBe(standfirst)
  expect(layout.text).not.toContain(standfirst)
})

test("a page that is poorer than the feed's text is discarded", async () => {
  app = await launchWith([{ ...teaser('post'), html: '<p>The path is open again.</p>' }])
  app.device.web.serve(at('post'), webPage('<p>Please log in or subscribe, and accept cookies to go on with this story.</p>'))
  await app.download('post')
  expect(await app.content('post')).toMatchObject({ isDownloaded: false, fullText: null })
  expect(await app.search('cookies')).toEqual([])
})

test('a teaser whose page is a login wall is summary only', async () => {
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage('<p>Please log in or subscribe, and accept cookies to go on with this story.</p>'))
  await app.download('post')
  expect(await app.summary('post')).toMatchObject({ cachedState: 'summaryOnly', error: { code: 'otherPage' } })
  expect((await app.content('post')).isDownloaded).toBe(false)
})

test('a whole post that merely ends in an ellipsis is downloaded', async () => {
  const html = `${longText('river')}<p>And then it rained…</p>`
  app = await launchWith([{ ...teaser('post'), html }])
  app.device.web.serve(at('post'), webPage(html))
  await app.download('post')
  expect(await app.summary('post')).toMatchObject({ cachedState: 'cached', error: null })
})

test("the feed's own pictures are saved even when the page is refused", async () => {
  app = await launchWith([{ ...teaser('comic'), html: pictures(['strip.png']) + teaser('comic').html }])
  app.device.web.serve(at('comic'), { status: 403 })
  app.device.downloader.complete(at('strip.png'), png())
  await app.download('comic')
  await app.device.clock.advance(2 * MINUTE)
  expect([...(await app.content('comic')).localImages.keys()]).toEqual([at('strip.png')])
  expect([await app.inState('summaryOnly'), app.transfers()]).toEqual([['comic'], ['strip.png']])
})

test('a page that is refused is the reason given, ahead of any picture', async () => {
  app = await launchWith([{ ...teaser('post'), html: pictures(['a.png']) + teaser('post').html }])
  app.device.web.serve(at('post'), { status: 403 })
  app.device.web.serve(at('a.png'), { status: 404 })
  await app.download('post')
  await app.device.clock.advance(2 * MINUTE)
  expect(await app.summary('post')).toMatchObject({ cachedState: 'summaryOnly', error: { code: 'status', value: 403 } })
})

test.each([
  ['the finger has rested', () => app.device.clock.advance(500)],
  ['the app leaves the screen', () => app.device.onScreen.set(false)]
])('a page is not extracted during a gesture, but once %s', async (_, endGesture) => {
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage(longText('estuary')))
  app.gestures.notice()
  await app.download('post')
  expect(await app.inState('queued')).toEqual(['post'])
  await endGesture()
  await settle()
  expect(await app.inState('cached')).toEqual(['post'])
})

test('a missing picture is reported, and a retry fetches only that', async () => {
  app = await launchWith([article('post', 'a.png', 'b.png')])
  offerPictures('a.png')
  await app.download('post')
  expect(await app.summary('post')).toMatchObject({ cachedState: 'incomplete', missing: ['picture'] })
  await app.device.clock.advance(2 * MINUTE)
  offerPictures('b.png')
  await app.download('post')
  expect(await app.summary('post')).toMatchObject({ cachedState: 'cached', missing: [] })
  expect(app.transfers()).toEqual(['a.png', ...Array(5).fill('b.png')])
})

test.each([
  '<img src="/blank.gif" data-src="/real.png">',
  '<img srcset="/small.png 200w, /real.png 900w">',
  '<picture><source srcset="/real.png"><img src="/blank.gif"></picture>',
  '<img src="/blank.gif"><noscript><img src="/real.png"></noscript>'
])('the real picture of %s is cached', async (markup) => {
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage(longText('estuary') + markup + longText('dunes')))
  offerPictures('real.png')
  await app.download('post')
  expect([app.transfers(), await localImages('post')]).toEqual([['real.png'], [at('real.png')]])
})

test('a picture over 15 MB is refused at once, with no retry', async () => {
  app = await launchWith([article('post', 'huge.png')])
  app.device.downloader.stall(at('huge.png'), png(15 * MEGABYTE + 1))
  await app.download('post')
  expect(await app.db.query('SELECT failed, error FROM transfers')).toEqual([{ failed: 1, error: { code: 'tooLarge', value: 15 } }])
})

test('only the first 200 pictures of an article are fetched, and the download says so', async () => {
  const names = Array.from({ length: 203 }, (_, index) => `plate${index}.png`)
  app = await launchWith([article('post', ...names)])
  offerPictures(...names)
  await app.download('post')
  expect(app.transfers()).toEqual(names.slice(0, 200))
  expect(await app.summary('post')).toMatchObject({ cachedState: 'incomplete', error: { code: 'tooManyImages', value: 200 } })
})

test('a shared picture is fetched once, and stays until its last article goes', async () => {
  app = await launchWith([article('first', 'a.png'), article('second', 'a.png')])
  offerPictures('a.png')
  await app.download('first')
  await app.download('second')
  await app.downloads.remove(await app.ids('first')).then(settle)
  expect([app.transfers(), await localImages('second')]).toEqual([['a.png'], [at('a.png')]])
  await app.downloads.remove(await app.ids('second')).then(settle)
  expect(app.device.files.contents.size).toBe(0)
})

test("a downloaded episode has its own picture and its show's artwork on disk", async () => {
  const image = (name) => `<itunes:image href="${at(name)}"/>`
  app = await launchWith([episode('one', { more: image('one.png') })], { channel: { more: image('show.png') } })
  app.device.downloader.complete(at('one.png'), png(100))
  app.device.downloader.complete(at('show.png'), png(200))
  await app.download('one')
  const owners = [await app.item('one'), await app.feed(app.feedId)]
  expect(owners.map(({ imagePath }) => app.device.files.contents.get(imagePath))).toEqual([png(100), png(200)])
})

test('a video that lives on another site is never ticked, and its page is not fetched', async () => {
  app = await launchWith([{ guid: 'clip', link: 'https://www.youtube.com/watch?v=abcdefghijk', html: 'A walk along the cliffs' }])
  await app.download('clip')
  expect(await app.summary('clip')).toMatchObject({ cachedState: 'summaryOnly', error: { code: 'videoElsewhere' } })
  expect(app.device.web.requests).toHaveLength(1)
})

test('viewing a teaser does not fetch its page, and does not call it downloaded', async () => {
  app = await launchWith([teaser('post')])
  await app.reader.keep(await app.item('post')).then(settle)
  expect([await app.inState('none'), app.device.web.requests.length]).toEqual([['post'], 1])
})

test("an episode's missing chapters and transcript are named", async () => {
  const more = `<podcast:chapters url="${at('chapters')}" type="application/json+chapters"/><podcast:transcript url="${at('words')}" type="text/vtt"/>`
  app = await launchWith([episode('one', { more })])
  await app.download('one')
  expect(await app.summary('one')).toMatchObject({ cachedState: 'incomplete', hasMedia: true, missing: ['chapters', 'transcript'] })
  app.device.web.serve(at('words'), 'WEBVTT\n\n00:00:01.000 --> 00:00:02.000\nGood morning\n')
  await app.device.clock.advance(MINUTE)
  expect([(await app.summary('one')).missing, (await app.search('morning')).length]).toEqual([['chapters'], 1])
})
