import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { MEGABYTE } from '@/src/utils/limits'

import { problemWith } from '../feeds/helpers'
import { FEED_URL } from '../support/app'
import { article, at, episode, launch, launchWith, teaser, webPage } from '../support/offline'
import { longText, png, rss } from '../support/samples'
import { backupOf, everythingIn, expectMarks, expectRestored, fetchFeeds, POSTS, restore, withNewGuid } from './helpers'

// As an app of that version wrote it. Never regenerate it: people keep their backups.
const VERSION_1 = readFileSync(join(__dirname, 'version-1.backup'), 'utf8')

function edited(change) {
  const backup = JSON.parse(VERSION_1)
  change(backup)
  return JSON.stringify(backup)
}
const withLastItem = (fields) => edited(({ feeds }) => Object.assign(feeds.at(-1).items[0], fields))

test.each([
  ['as it was written', VERSION_1],
  ['with a byte order mark', `\ufeff${VERSION_1}`],
  ['as UTF-16', Buffer.from(`\ufeff${VERSION_1}`, 'utf16le')],
  ['with CRLF line ends', VERSION_1.replaceAll('\n', '\r\n')],
  ['with CR line ends', VERSION_1.replaceAll('\n', '\r')],
  ['indented', `\n${JSON.stringify(JSON.parse(VERSION_1), null, '\t')}`]
])('a backup of version 1 restores %s', async (_, file) => {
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
    ['a backup with a nameless folder', edited(({ folders }) => folders.push(' '))],
    ['a backup with a zeroed block', Buffer.from(VERSION_1).fill(0, 1024, 1536)],
    ['a backup whose last item has no title', withLastItem({ title: undefined })],
    ['a backup whose last item has an impossible position', withLastItem({ playPositionSec: -1 })],
    ['a backup whose last item has no web address', withLastItem({ link: 'javascript:void 0' })]
  ])('%s is refused as not a backup', async (_, file) => expect(await problemWith(restore(app, file))).toEqual({ code: 'notBackup' }))

  test('a backup is refused wherever it is cut short', async () => {
    const ends = [...VERSION_1.trimEnd().matchAll(/[\n\]}]/g)].map(({ index }) => index)
    for (const end of ends) expect(await problemWith(restore(app, VERSION_1.slice(0, end)))).toEqual({ code: 'notBackup' })
  })

  test('a newer backup is refused as newer, whatever its shape', async () => {
    expect(await problemWith(restore(app, '{"format":"haversack-backup","version":2}'))).toEqual({ code: 'newerBackup' })
  })

  test('a file over 200 MB is refused unread', async () => {
    const bytes = jest.fn()
    jest.spyOn(app.device.sharing, 'pickFile').mockResolvedValueOnce({ size: 200 * MEGABYTE + 1, bytes })
    expect(await problemWith(app.backups.pick())).toEqual({ code: 'tooLarge', value: 200 })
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
  expect(JSON.parse(await backupOf(app)).feeds[0].items).toMatchObject([{ contentHtml: longText('post'), fullHtml: null }])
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
