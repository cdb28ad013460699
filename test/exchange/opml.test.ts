import { XMLValidator } from 'fast-xml-parser'

import { listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import { nameFolder } from '@/src/core/feeds/folders'
import { MEGABYTE } from '@/src/utils/limits'

import { FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { column, feedUrls, numbered, OTHER_URL, problemWith, stories, takeRequests } from '../feeds/helpers'

const opml = (...outlines) => `<opml version="2.0"><body>${outlines.join('')}</body></opml>`
const outline = (url, text = '') => `<outline type="rss" text="${text}" xmlUrl="${url}"/>`

let app
beforeEach(async () => void (app = await startApp()))

function pick(text, into = app) {
  into.device.sharing.picked = text
  return into.opml.previewFile()
}

async function importAll(text, into = app) {
  const preview = await pick(text, into)
  return into.opml.add(preview, preview.entries)
}

async function subscriptionsOf({ db }) {
  const folders = new Map((await listFolders(db)).map(({ id, name }) => [id, name]))
  return (await listFeeds(db)).map(({ url, title, folderId }) => [url, title, folders.get(folderId) ?? null])
}

test.each([
  ['left out', ({ isSubscribed }) => !isSubscribed],
  ['ticked too', () => true]
])('of three feeds with one subscribed and %s, two are added and one is a duplicate', async (_, isChosen) => {
  await app.subscribe([])
  const urls = ['http://site.example/feed.xml/', OTHER_URL, 'https://third.example/']
  app.device.web.serve('https://lists.example/mine', opml(...urls.map((url) => outline(url))))
  const preview = await app.opml.previewAddress('lists.example/mine')
  expect(await app.opml.add(preview, preview.entries.filter(isChosen))).toEqual({ added: 2, duplicates: 1, invalid: 0 })
  expect(await feedUrls(app)).toEqual([FEED_URL, ...urls.slice(1)])
})

test('repeats in the file are duplicates, entries with no usable address are invalid, and unticked ones are neither', async () => {
  const preview = await pick(opml(outline(FEED_URL), outline(`${FEED_URL}/`), outline(OTHER_URL), outline('file:///feed.xml'), outline('')))
  expect(await app.opml.add(preview, preview.entries.slice(0, 1))).toEqual({ added: 1, duplicates: 1, invalid: 2 })
})

test('a feed that was subscribed after the preview is a duplicate', async () => {
  const preview = await pick(opml(outline(FEED_URL)))
  await app.subscribe([])
  expect(await app.opml.add(preview, preview.entries)).toEqual({ added: 0, duplicates: 1, invalid: 0 })
})

test('an untidy file keeps its queries, and each feed goes to its nearest folder', async () => {
  await nameFolder(app.db, null, 'News')
  await importAll(`<opml><outline text="news">
    <outline text="${'x'.repeat(50)}"><outline text="Q & A" XMLURL="${FEED_URL}?a=1&copy=2"/></outline>
    <outline text="Other" xmlurl="${OTHER_URL}"/></outline></opml>`)
  expect(await subscriptionsOf(app)).toEqual([
    [`${FEED_URL}?a=1&copy=2`, 'Q & A', 'x'.repeat(40)],
    [OTHER_URL, 'Other', 'News']
  ])
})

test('an imported feed keeps its name from the file, and without one takes its own', async () => {
  await importAll(opml(outline(FEED_URL, 'Mine'), outline(OTHER_URL)))
  app.device.web.serve(OTHER_URL, rss([]))
  await app.publish([])
  expect((await listFeeds(app.db)).map(({ title }) => title)).toEqual(['Mine', 'Field Notes'])
})

test('300 feeds are added at once and fetched afterwards with progress, and failures show on each feed', async () => {
  const urls = numbered(300, (index) => `https://site${index % 40}.example/${index}`)
  urls.slice(0, 200).forEach((url) => app.device.web.serve(url, rss(stories('a'))))
  expect(await importAll(opml(...urls.map((url) => outline(url))))).toEqual({ added: 300, duplicates: 0, invalid: 0 })
  expect(takeRequests(app)).toEqual([])
  const steps = []
  app.scheduler.refreshProgress.subscribe((step) => steps.push(step))
  await app.scheduler.refreshDue()
  expect(steps).toEqual([...numbered(300, (done) => ({ done, total: 300 })), null])
  const outcomes = (await listFeeds(app.db)).map(({ unread, lastError }) => lastError?.code ?? unread)
  expect(outcomes).toEqual(numbered(300, (index) => (index < 200 ? 1 : 'unreachable')))
})

test('an export is well-formed and imports back to the same feeds, names and folders', async () => {
  const folderId = await nameFolder(app.db, null, 'Arts  & "Crafts"')
  await app.subscribe([], { url: `${FEED_URL}?a=1&b=2`, folderId, customTitle: `<Tom's> "café" &amp; أخبار` })
  await app.subscribe([], { url: OTHER_URL, customTitle: 'Notes on gemini:// sites' })
  await app.opml.exportAll()
  const [{ text }] = app.device.sharing.exported
  const fresh = await startApp()
  await importAll(text, fresh)
  expect(XMLValidator.validate(text)).toBe(true)
  expect(await subscriptionsOf(fresh)).toEqual(await subscriptionsOf(app))
})

test('a file that is not OPML is refused, and nothing changes', async () => {
  expect(await problemWith(pick(rss(stories('a'))))).toEqual({ code: 'notOpml' })
  expect(column(app, 'SELECT id FROM feeds UNION SELECT id FROM folders')).toEqual([])
})

test('backing out of the picker gives no preview', async () => expect(await pick(null)).toBeNull())

test('a list over 10 MB is refused before it is read', async () => {
  const size = 10 * MEGABYTE + 1
  app.device.sharing.pickFile = async () => ({ size })
  app.device.web.serve(OTHER_URL, { headers: { 'content-length': String(size) } })
  expect(await problemWith(app.opml.previewFile())).toEqual({ code: 'tooLarge', value: 10 })
  expect(await problemWith(app.opml.previewAddress(OTHER_URL))).toEqual({ code: 'tooLarge', value: 10 })
})
