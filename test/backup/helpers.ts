import { listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import { lastLine, nextChecksum } from '@/src/core/exchange/backup/format'
import { ensureFolder, moveFolder } from '@/src/core/feeds/folders'

import { settle } from '../fakes/clock'
import { FEED_URL } from '../support/app'
import { at, episode, launch, teaser, webPage } from '../support/offline'
import { rss } from '../support/samples'

export const SHOW_URL = 'https://radio.example/show.xml'
const GONE_URL = 'https://gone.example/feed.xml'

const dated = (lastDay, entries) => entries.map((entry, index) => ({ ...entry, date: Date.UTC(2027, 0, lastDay - index) }))
export const post = (guid) => ({ guid, title: `Story ${guid}`, link: at(guid), html: `<p>All about the ${guid} harbour</p>` })
export const POSTS = dated(14, [...['unread', 'read', 'starred', 'halfRead'].map(post), { ...post('extracted'), ...teaser('extracted') }])
export const EPISODES = dated(
  9,
  ['latest', 'second', 'begun', 'first', 'played', 'old'].map((guid) => episode(guid, { title: `Episode ${guid}` }))
)
const PAGE_TEXT = '<p>On day 0 we walked along the estuary, and wrote down all that we saw there.</p>'.repeat(8)

/** A phone with one of everything that a backup holds. */
export async function usedPhone(device) {
  const app = await launch(device)
  const folders = []
  for (const name of ['Coast', 'Empty', 'Radio']) folders.push((await ensureFolder(app.db, name)).id)
  await moveFolder(app.db, folders[2], -2)
  await app.settings.update({ theme: 'dark', accent: 'rose', keepReadDays: 90, hideRead: false })
  await app.subscribe(POSTS, { folderId: folders[0], customTitle: 'Côte 海', notify: true })
  const show = await app.subscribe(app.offer(EPISODES), {
    url: SHOW_URL,
    channel: { title: 'Tides' },
    folderId: folders[2],
    keepEpisodes: 3
  })
  await app.subscriptions.configure([show], { autoDownload: 'episodes' })
  await app.playback.setSpeed(show, 1.5)
  const gone = await app.subscribe(dated(2, [post('orphan'), post('dropped')]), { url: GONE_URL, channel: { title: 'Gone' } })

  app.device.web.serve(at('extracted'), webPage(PAGE_TEXT))
  for (const guid of ['starred', 'extracted', 'orphan']) await app.library.setStarred([(await app.item(guid)).id], true)
  await app.markRead('read', 'extracted', 'halfRead')
  await app.reader.saveProgress(await app.id('halfRead'), 0.5)
  await app.play('played')
  await app.device.audio.finish()
  await app.playback.seek(await app.item('begun'), 90)
  await app.enqueue('first', 'second')
  await app.cleanUp.deleteFeed(gone)
  await app.download('begun')
  await app.scheduler.runInBackground()
  return app
}

export async function backupOf(app) {
  await app.backups.exportAll()
  return app.device.sharing.exported.at(-1).text
}

export const recordsIn = (file) =>
  file
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))

export function fileOf(records) {
  const lines = records.map((record) => JSON.stringify(record))
  return [...lines, lastLine(lines.reduce(nextChecksum, ''))].join('\n')
}

export async function restore(app, file) {
  app.device.sharing.picked = file
  await app.backups.restore(await app.backups.pick())
  await settle()
}

/** Refreshes from sites that list the same stories as before, each changed as given. */
export async function fetchFeeds(app, change = (entry) => entry) {
  app.device.web.serve(SHOW_URL, rss(app.offer(EPISODES.map(change)), { title: 'Tides' }))
  await app.publish(POSTS.map(change))
}

export const withNewGuid = (entry) => ({ ...entry, guid: `new-${entry.guid}` })
export const starredItems = (app) => app.items({ scope: { kind: 'starred' } })

/** All that the phone has stored. */
export function everythingIn({ device: { sql, files, settingsStore, secrets } }) {
  const tables = sql.raw.all("SELECT name FROM sqlite_schema WHERE type = 'table'")
  const rows = tables.map(({ name }) => [name, sql.raw.all(`SELECT * FROM ${name}`)])
  return { ...Object.fromEntries(rows), stores: [files.contents, settingsStore.values, secrets.values].map((store) => [...store]) }
}

/** What the used phone's backup brings without any network. */
export async function expectRestored(app) {
  const folders = await listFolders(app.db)
  expect(folders.map(({ name }) => name)).toEqual(['Radio', 'Coast', 'Empty'])
  expect(await listFeeds(app.db)).toMatchObject([
    { url: FEED_URL, title: 'Côte 海', folderId: folders[1].id, notify: true },
    { url: SHOW_URL, title: 'Tides', folderId: folders[0].id, kind: 'podcast', autoDownload: 'episodes', keepEpisodes: 3, speed: 1.5 }
  ])
  expect(app.settings.get()).toMatchObject({ theme: 'dark', accent: 'rose', keepReadDays: 90, hideRead: false })
  const texts = await Promise.all((await starredItems(app)).map(({ id }) => app.reader.contentOf(id)))
  const saying = (words) => ({ html: expect.stringContaining(words) })
  expect(texts).toMatchObject([
    { item: { title: 'Story starred', read: false }, feedText: saying('starred harbour') },
    { item: { title: 'Story extracted', read: true, cachedState: 'cached' }, fullText: saying('estuary') },
    { item: { title: 'Story orphan', sourceName: 'Gone' }, feedText: saying('orphan harbour') }
  ])
  expect(await app.search('estuary')).toMatchObject([{ title: 'Story extracted' }])
  expect([await app.position('begun'), (await app.item('halfRead')).readProgress]).toEqual([90, 0.5])
  expect(await app.upNext()).toEqual(['first', 'second'])
}

/** The used phone's marks, once the feeds have been fetched. */
export async function expectMarks(app) {
  const items = await app.items()
  const titlesOf = (mark) => items.filter((item) => item[mark]).map(({ title }) => title)
  expect(titlesOf('title')).toEqual([...POSTS, ...EPISODES].map(({ title }) => title))
  expect(titlesOf('read')).toEqual(['Story read', 'Story halfRead', 'Story extracted', 'Episode played'])
  expect(titlesOf('starred')).toEqual(['Story starred', 'Story extracted'])
  expect([titlesOf('played'), titlesOf('playPositionSec')]).toEqual([['Episode played'], ['Episode begun']])
}
