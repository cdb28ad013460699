import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { LIMITS, MEGABYTE } from '@/src/utils/limits'

import { problemWith } from '../feeds/helpers'
import { FEED_URL } from '../support/app'
import { article, at, episode, launch, launchWith, teaser, webPage } from '../support/offline'
import { longText, png, rss } from '../support/samples'
import { backupOf, everythingIn, expectMarks, expectRestored, fetchFeeds, fileOf, POSTS, recordsIn, restore, withNewGuid } from './helpers'

// As an app of that version wrote it. Never regenerate it: people keep their backups.
const VERSION_1 = readFileSync(join(__dirname, 'version-1.backup'), 'utf8')
const VERSION_2 = readFileSync(join(__dirname, 'version-2.backup'), 'utf8')

function edited(change) {
  const backup = JSON.parse(VERSION_1)
  change(backup)
  return JSON.stringify(backup)
}
const withLastItem = (fields) => edited(({ feeds }) => Object.assign(feeds.at(-1).items[0], fields))

/** With a checksum that fits the change. */
function rewritten(change) {
  const records = recordsIn(VERSION_2).slice(0, -1)
  change(records)
  return fileOf(records)
}

test.each([
  ...[VERSION_1, VERSION_2].flatMap((text, index) => [
    [index + 1, 'as it was written', text],
    [index + 1, 'with a byte order mark', `\ufeff${text}`],
    [index + 1, 'as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    [index + 1, 'with CRLF line ends', text.replaceAll('\n', '\r\n')],
    [index + 1, 'with CR line ends', text.replaceAll('\n', '\r')],
    [index + 1, 'without its last line end', text.trimEnd()]
  ]),
  [1, 'indented', `\n${JSON.stringify(JSON.parse(VERSION_1), null, '\t')}`]
])('a backup of version %i restores %s', async (_, __, file) => {
  const app = await launch()
  await restore(app, file)
  await expectRestored(app)
  await fetchFeeds(app, withNewGuid)
  await expectMarks(app)
})

describe('a file that cannot be used changes nothing', () => {
  let app, before
  beforeAll(async () => {
    app = await launchWith(POSTS)
    before = everythingIn(app)
  })
  afterEach(() => expect(everythingIn(app)).toEqual(before))

  test.each([
    ['an empty file', ''],
    ['a picture', png()],
    ['a feed', rss(POSTS)],
    ["another app's backup", edited((backup) => (backup.format = 'other'))],
    ['JSON that is no object', 'null'],
    ['a backup of no known version', edited((backup) => (backup.version = 0))],
    ['a backup without settings', edited((backup) => delete backup.settings)],
    ['a backup with a setting that is no choice', edited(({ settings }) => (settings.keepReadDays = 91))],
    ['a backup with a nameless folder', edited(({ folders }) => folders.push(' '))],
    ['a backup with a zeroed block', Buffer.from(VERSION_1).fill(0, 1024, 1536)],
    ['a backup whose last item has no title', withLastItem({ title: undefined })],
    ['a backup whose last item has an impossible position', withLastItem({ playPositionSec: -1 })],
    ['a backup whose last item has no web address', withLastItem({ link: 'javascript:void 0' })],
    ['a backup with an item that would fill the memory', withLastItem({ summary: 'x'.repeat(13_000_000) })],
    ['version 2 with one letter changed', VERSION_2.replace('harbour', 'harboor')],
    ['version 2 with a setting changed to another choice', VERSION_2.replace('"keepReadDays":90', '"keepReadDays":30')],
    ['version 2 without one line', VERSION_2.replace(/.*"guid":"read".*\n/, '')],
    ['version 2 with two lines swapped', VERSION_2.replace(/(.*"guid":"starred".*\n)(.*\n)/, '$2$1')],
    ['version 2 twice in one file', VERSION_2 + VERSION_2],
    ['version 2 with a setting that is no choice', rewritten(([{ settings }]) => (settings.keepReadDays = 91))],
    ['version 2 with a misspelt mark', rewritten((records) => (records.at(-1).state.stared = true))],
    ['version 2 with a line of no known type', rewritten((records) => records.push({ type: 'playlist' }))],
    ['version 2 with an item that would fill the memory', rewritten((records) => (records.at(-1).fullHtml = 'x'.repeat(13_000_000)))]
  ])('%s is refused as not a backup', async (_, file) => expect(await problemWith(restore(app, file))).toEqual({ code: 'notBackup' }))

  test.each([1, 2])('a backup of version %i is refused wherever it is cut short', async (version) => {
    const text = [VERSION_1, VERSION_2][version - 1]
    const ends = [...text.trimEnd().matchAll(/[\n\]}]/g)].map(({ index }) => index)
    for (const end of ends) expect(await problemWith(restore(app, text.slice(0, end)))).toEqual({ code: 'notBackup' })
  })

  test('a newer backup is refused as newer, whatever its shape', async () => {
    expect(await problemWith(restore(app, '{"format":"haversack-backup","version":3}'))).toEqual({ code: 'newerBackup' })
  })

  test('a file over 500 MB is refused unread', async () => {
    const bytes = jest.fn()
    jest.spyOn(app.device.sharing, 'pickFile').mockResolvedValueOnce({ size: 500 * MEGABYTE + 1, bytes })
    expect(await problemWith(app.backups.pick())).toEqual({ code: 'tooLarge', value: 500 })
    expect(bytes).not.toHaveBeenCalled()
  })
})

test('a backup holds no password and no media', async () => {
  const app = await launch()
  const withLogin = (url) => url.replace('//', '//member:sesame@')
  app.device.web.serve(FEED_URL, rss([teaser('post')]))
  await app.subscriptions.subscribe(await app.subscriptions.preview(withLogin(FEED_URL)))
  app.device.web.serve(at('post'), webPage(`${longText('estuary')}<img src="/a.png">`))
  app.device.downloader.complete(at('a.png'), png(50_000))
  await app.library.setStarred([(await app.item('post')).id], true)
  await app.scheduler.runInBackground()
  const [withAudio] = app.offer([episode('post', { bytes: 50_000 })])
  await app.publish([{ ...withAudio, link: withLogin(at('post')), audio: withLogin(withAudio.audio) }])
  await app.download('post')
  await app.scheduler.runInBackground()
  expect([app.device.secrets.values.size, app.device.files.contents.size]).toEqual([1, 3])

  const file = await backupOf(app)
  expect(file).toContain('estuary')
  expect(file).not.toMatch(new RegExp(`member|sesame|${btoa('member:sesame')}`))
  expect(file.length).toBeLessThan(10_000)
})

test('a downloaded text that the feed has since cut short is backed up whole', async () => {
  const [old, app] = [await launchWith([article('post')]), await launch()]
  await old.library.setStarred([(await old.item('post')).id], true)
  await old.downloads.whenIdle()
  await old.publish([teaser('post')])
  await restore(app, await backupOf(old))
  expect((await app.content('post')).fullText.html).toContain('On day 29')
})

test("a starred item whose file has vanished is backed up with the feed's text", async () => {
  const app = await launchWith([article('post')])
  await app.library.setStarred([(await app.item('post')).id], true)
  await app.downloads.whenIdle()
  app.device.files.contents.clear()
  expect(recordsIn(await backupOf(app))[2]).toMatchObject({ content: { contentHtml: longText('post') }, fullHtml: null })
})

test('starred items with odd values are written and come back the same', async () => {
  const odd = [
    { guid: '"\\\u2028', title: '𝄞 </script> \u202e', link: 'https://bücher.example/a b?q=%#%zz', html: '\u0001 &#0; &#xd800;' },
    { guid: 'ancient', date: Date.UTC(1001, 0, 1), link: 'mailto:desk@site.example' },
    episode('huge', { bytes: '9'.repeat(400), duration: '9'.repeat(400), more: '<itunes:season>1e999</itunes:season>' }),
    { title: '', html: 'No guid, title, link or date' }
  ]
  const [old, app] = [await launch(), await launch()]
  await old.subscribe(odd)
  for (const item of await old.items()) await old.library.setStarred([item.id], true)
  const file = await backupOf(old)
  await restore(app, file)
  expect([(await app.items()).length, await backupOf(app)]).toEqual([odd.length, file])
})

test('a setting that a backup does not name stays as it is', async () => {
  const app = await launch()
  await app.settings.update({ keepUnreadDays: 365, keepReadDays: 90 })
  await restore(
    app,
    edited(({ settings }) => Object.assign(settings, { keepReadDays: undefined, keepScreenOn: true }))
  )
  expect(app.settings.get()).toMatchObject({ keepUnreadDays: 365, keepReadDays: 90, stayAwake: true, theme: 'dark' })
})

test.each([1, 2])('a long file of version %i is read in small pieces, which split no character', async (version) => {
  const app = await launch()
  const summary = '海𝄞é'.repeat(200_000)
  const bytes = Buffer.from(version === 1 ? withLastItem({ summary }) : rewritten((records) => (records.at(-1).content.summary = summary)))
  const file = { size: bytes.length, bytes: jest.fn(async (start, count) => bytes.subarray(start, start + count)) }
  jest.spyOn(app.device.sharing, 'pickFile').mockResolvedValue(file)
  await restore(app, null)
  expect((await app.items({ scope: { kind: 'starred' } })).at(-1).summary === summary).toBe(true)
  expect(Math.max(...file.bytes.mock.calls.map(([, count]) => count))).toBeLessThan(bytes.length / 10)
})

test('items of one date keep their order from a backup of version 1', async () => {
  const app = await launch()
  await restore(
    app,
    edited(({ feeds }) => feeds[0].items.forEach((item) => (item.publishedAt = Date.UTC(2027, 0, 14))))
  )
  expect((await app.titles()).slice(0, 3)).toEqual(['Story starred', 'Story halfRead', 'Story extracted'])
})

test('an item too long to be read back is written without its text, and the file restores', async () => {
  const [old, app] = [await launchWith([article('post')]), await launch()]
  await old.library.setStarred(await old.ids('post'), true)
  await old.downloads.whenIdle()
  await old.db.query("UPDATE bodies SET contentHtml = printf('%.*c', 13000000, 'x')")
  await restore(app, await backupOf(old))
  expect(await app.item('post')).toMatchObject({ starred: true })
})

test('a library past the limit is refused when it is backed up, and not when it is needed', async () => {
  const app = await launchWith(POSTS)
  const limit = jest.replaceProperty(LIMITS, 'backupMb', 0.0001)
  expect([await problemWith(app.backups.exportAll()), app.device.sharing.exported]).toEqual([{ code: 'tooLarge', value: 0.0001 }, []])
  limit.restore()
})

test("a picked file cannot lay claim to the device's files or logins", async () => {
  const app = await launchWith([episode('own')])
  await app.download('own')
  const files = [{ role: 'media', url: '', path: [...app.device.files.contents.keys()][0] }]
  app.device.secrets.values.set('login.9', '{}')
  const claim = (records) => {
    records.findLast(({ type }) => type === 'feed').onDevice = { id: '9', hasLogin: true }
    records.at(-1).onDevice = { priority: 4, isFromPage: false, files }
  }
  await restore(app, rewritten(claim))
  expect(await app.db.query("SELECT 1 FROM item_files WHERE role = 'media' UNION ALL SELECT 1 FROM feeds WHERE hasLogin")).toHaveLength(1)
})

test('a backup reads short items together and a long one by itself', async () => {
  const long = { guid: 'long', html: `<p>${'Harbour '.repeat(10_000)}</p>` }
  const app = await launch()
  await app.subscribe([{ guid: 'a' }, long, { guid: 'b' }])
  await app.downloads.setPaused(true)
  await app.library.setStarred(await app.ids('a', 'long', 'b'), true)

  const statements = jest.spyOn(app.device.sql, 'all')
  const written = recordsIn(await backupOf(app)).filter(({ content }) => content)
  expect(written).toMatchObject([{ guid: 'b' }, { guid: 'long', content: { contentHtml: long.html } }, { guid: 'a' }])
  const answers = await Promise.all(statements.mock.results.map(({ value }) => value))
  const withTexts = answers.filter(([row]) => row && 'contentHtml' in row)
  expect(withTexts.map((rows) => rows.map(({ guid }) => guid).sort())).toEqual([['a', 'b'], ['long']])
})
