import { XMLValidator } from 'fast-xml-parser'

import { listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import { nameFolder } from '@/src/core/feeds/folders'
import { MEGABYTE } from '@/src/utils/limits'

import { FEED_URL, startApp } from '../support/app'
import { rss } from '../support/samples'
import { column, feedUrls, numbered, OTHER_URL, problemWith, stories, takeRequests } from '../feeds/helpers'
import { importAll, pick } from './helpers'

const opml = (...outlines) => `<opml version="2.0"><body>${outlines.join('')}</body></opml>`
const outline = (url, text = '') => `<outline type="rss" text="${text}" xmlUrl="${url}"/>`

let app
beforeEach(async () => void (app = await startApp()))

async function subscriptionsOf({ db }) {
  const folders = new Map((await listFolders(db)).map(({ id, name }) => [id, name]))
  return (await listFeeds(db)).map(({ url, title, folderId }) => [url, title, folders.get(folderId) ?? null])
}

test('of three feeds with one subscribed, two are added and one is a duplicate', async () => {
  await app.subscribe([])
  const urls = ['http://site.example/feed.xml/', OTHER_URL, 'https://third.example/']
  expect(await importAll(app, opml(...urls.map((url) => outline(url))))).toEqual({ added: 2, duplicates: 1, invalid: 0 })
  expect(await feedUrls(app)).toEqual([FEED_URL, ...urls.slice(1)])
})

test('repeats in the file are duplicates, entries with no usable address are named, and unticked ones are left out', async () => {
  const preview = await pick(
    app,
    opml(outline(FEED_URL), outline(`${FEED_URL}/`), outline(OTHER_URL), outline('file:///a'), outline('', 'Blank'))
  )
  expect(preview).toMatchObject({ duplicates: 1, invalid: ['file:///a', 'Blank'] })
  await app.imports.add({ feeds: preview.feeds.slice(0, 1) })
  expect(await feedUrls(app)).toEqual([FEED_URL])
})

test('a feed that was subscribed after the preview is a duplicate', async () => {
  const preview = await pick(app, opml(outline(FEED_URL)))
  await app.subscribe([])
  expect(await app.imports.add(preview)).toMatchObject({ added: 0, duplicates: 1 })
})

test("a moved feed's old address is a duplicate", async () => {
  await app.subscribe([])
  app.device.web.serve(FEED_URL, { status: 301, headers: { location: OTHER_URL } })
  await app.publish([], { url: OTHER_URL })
  expect(await importAll(app, opml(outline(FEED_URL)))).toEqual({ added: 0, duplicates: 1, invalid: 0 })
  expect(await feedUrls(app)).toEqual([OTHER_URL])
})

test("a chosen folder takes the place of the file's", async () => {
  await importAll(app, opml(`<outline text="Sea">${outline(FEED_URL)}</outline>`, outline(OTHER_URL)), { folder: 'Mine' })
  expect((await subscriptionsOf(app)).map(([, , folder]) => folder)).toEqual(['Mine', 'Mine'])
  expect(await listFolders(app.db)).toHaveLength(1)
})

test.each([
  [30, false],
  [31, true]
])('with %d feeds, new folders arrive collapsed: %j, and present ones stay as they are', async (count, collapsed) => {
  await nameFolder(app.db, null, 'F0')
  await importAll(app, opml(...numbered(count, (index) => `<outline text="F${index % 2}">${outline(`${FEED_URL}?${index}`)}</outline>`)))
  expect(await listFolders(app.db)).toMatchObject([
    { name: 'F0', collapsed: false },
    { name: 'F1', collapsed }
  ])
})

test('2,000 folders arrive in their order', async () => {
  const names = numbered(2000, (index) => `Folder ${index}`)
  await importAll(app, opml(...names.map((name) => `<outline text="${name}"></outline>`)))
  expect((await listFolders(app.db)).map(({ name }) => name)).toEqual(names)
})

test('more than 5,000 feeds at a time are refused, and nothing changes', async () => {
  const file = opml(...numbered(5001, (index) => outline(`${FEED_URL}?${index}`)))
  expect(await problemWith(importAll(app, file))).toEqual({ code: 'tooManyFeeds', value: 5000 })
  expect(await feedUrls(app)).toEqual([])
})

test('a list behind a login is fetched with it, and the login is not kept', async () => {
  app.device.web.serve(OTHER_URL, ({ headers }) =>
    headers.Authorization === `Basic ${btoa('me:secret')}` ? opml(outline(FEED_URL)) : { status: 401 }
  )
  expect(await problemWith(app.imports.previewAddress(OTHER_URL))).toMatchObject({ code: 'needsLogin' })
  await app.imports.add(
    await app.imports.previewAddress(OTHER_URL, { origin: 'https://other.example', username: 'me', password: 'secret' })
  )
  expect(await feedUrls(app)).toEqual([FEED_URL])
  expect((await app.imports.previewAddress('me:secret@other.example/feed.xml')).duplicates).toBe(1)
  expect(app.device.secrets.values.size).toBe(0)
})

test('no password is taken from a file', async () => {
  const address = 'https://me:secret@site.example/feed.xml'
  await importAll(app, opml(outline(address, address)))
  expect(await subscriptionsOf(app)).toEqual([[FEED_URL, 'site.example', null]])
  expect(app.device.secrets.values.size).toBe(0)
})

test('an untidy file keeps its queries, and each feed goes to its nearest folder', async () => {
  await nameFolder(app.db, null, 'News')
  await importAll(
    app,
    `<opml><outline text="news">
    <outline text="${'x'.repeat(50)}"><outline text="Q & A" XMLURL="${FEED_URL}?a=1&copy=2"/></outline>
    <outline text="Other" xmlurl="${OTHER_URL}"/></outline></opml>`
  )
  expect(await subscriptionsOf(app)).toEqual([
    [`${FEED_URL}?a=1&copy=2`, 'Q & A', 'x'.repeat(40)],
    [OTHER_URL, 'Other', 'News']
  ])
})

test('an imported feed keeps its name from the file, and without one takes its own', async () => {
  await importAll(app, opml(outline(FEED_URL, 'Mine'), outline(OTHER_URL)))
  app.device.web.serve(OTHER_URL, rss([]))
  await app.publish([])
  expect((await listFeeds(app.db)).map(({ title }) => title)).toEqual(['Mine', 'Field Notes'])
})

test('300 feeds are added at once and fetched afterwards with progress, and failures show on each feed', async () => {
  const urls = numbered(300, (index) => `https://site${index % 40}.example/${index}`)
  urls.slice(0, 200).forEach((url) => app.device.web.serve(url, rss(stories('a'))))
  expect(await importAll(app, opml(...urls.map((url) => outline(url))))).toEqual({ added: 300, duplicates: 0, invalid: 0 })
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
  await nameFolder(app.db, null, 'Empty')
  await app.opml.exportAll()
  const [{ text }] = app.device.sharing.exported
  const fresh = await startApp()
  await importAll(fresh, text)
  expect(XMLValidator.validate(text)).toBe(true)
  expect(await subscriptionsOf(fresh)).toEqual(await subscriptionsOf(app))
  expect(await listFolders(fresh.db)).toEqual(await listFolders(app.db))
})

test('a file of an unknown kind is refused, and nothing changes', async () => {
  expect(await problemWith(pick(app, rss(stories('a'))))).toEqual({ code: 'unknownFile' })
  expect(column(app, 'SELECT id FROM feeds UNION SELECT id FROM folders')).toEqual([])
})

test('backing out of the picker gives no preview', async () => expect(await pick(app, null)).toBeNull())

test('a file or a fetched list over its limit is refused before it is read', async () => {
  const size = 10 * MEGABYTE + 1
  app.device.sharing.pickFile = async () => ({ size: 20 * size })
  app.device.web.serve(OTHER_URL, { headers: { 'content-length': String(size) } })
  expect(await problemWith(app.imports.previewFile())).toEqual({ code: 'tooLarge', value: 200 })
  expect(await problemWith(app.imports.previewAddress(OTHER_URL))).toEqual({ code: 'tooLarge', value: 10 })
})

test('a backup is sent to Restore', async () => {
  await app.backups.exportAll()
  expect(await problemWith(pick(app, app.device.sharing.exported[0].text))).toEqual({ code: 'backupFile' })
})
