import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Database } from 'node-sqlite3-wasm'

import { inspectImportFile } from '@/dev/inspect/importFile'

export const readFile = (contents) => inspectImportFile({ bytes: new Uint8Array(Buffer.from(contents)) })

export function pick(app, contents) {
  app.device.sharing.picked = contents
  return app.imports.previewFile()
}

/** Imports a whole file, and gives the counts that the summary shows. */
export async function importAll(app, contents, options) {
  const preview = await pick(app, contents)
  const { added, duplicates } = await app.imports.add({ ...preview, ...options })
  return { added, duplicates: duplicates + preview.duplicates, invalid: preview.invalid.length }
}

export function sqliteFile(statements) {
  const folder = mkdtempSync(path.join(tmpdir(), 'haversack-'))
  const database = new Database(path.join(folder, 'made.db'))
  database.exec(statements)
  database.close()
  const bytes = readFileSync(path.join(folder, 'made.db'))
  rmSync(folder, { recursive: true })
  return bytes
}

export const SHOW_URL = 'https://show.example/feed'
export const audioOf = (name) => `https://show.example/${name}.mp3`
export const AIRED = Date.UTC(2026, 5, 1)
export const LISTENED = Date.UTC(2026, 11, 1)

/** One subscribed show, whose episodes are named after what was done with them, and two feeds that are not to be imported. */
export function antennaPod(more = '') {
  const episodes = [
    ['played', 1, 900_000],
    ['begun', 0, 754_500],
    ['starred', 0, 0],
    ['queued', -1, 0],
    ['untouched', -1, 0]
  ].map(
    ([name, read, position], id) => `
    INSERT INTO FeedItems VALUES (${id}, 1, '${name}', 'Story ${name}', NULL, ${AIRED + id * 1000}, ${read}, 99);
    INSERT INTO FeedMedia VALUES (${id + 50}, ${id}, '${audioOf(name)}', 'audio/mpeg', 1800000, ${position}, ${position && LISTENED});`
  )
  return sqliteFile(`
    CREATE TABLE Feeds (id INTEGER PRIMARY KEY, download_url, title, custom_title, link, state, tags, username, password, feed_playback_speed, feed_skip_intro);
    CREATE TABLE FeedItems (id INTEGER PRIMARY KEY, feed, item_identifier, title, link, pubDate, read, media);
    CREATE TABLE FeedMedia (id INTEGER PRIMARY KEY, feeditem, download_url, mime_type, duration, position, last_played_time);
    CREATE TABLE Favorites (id INTEGER PRIMARY KEY, feeditem, feed);
    CREATE TABLE Queue (id INTEGER PRIMARY KEY, feeditem, feed);
    INSERT INTO Feeds VALUES
      (1, 'https://me:hunter2@show.example/feed', 'Tides', 'My tides', NULL, 0, '#root' || char(30) || 'Sea', 'me', 'hunter2', 1.5, 20),
      (2, 'https://previewed.example/feed', 'Previewed', NULL, NULL, 1, NULL, NULL, NULL, -1, 0),
      (3, 'antennapod_local:content://music', 'Local folder', NULL, NULL, 0, NULL, NULL, NULL, -1, 0);
    ${episodes.join('')}
    INSERT INTO Favorites VALUES (1, 2, 1), (2, 404, 1);
    INSERT INTO Queue VALUES (0, 3, 1), (1, 1, 1);
    ${more}`)
}

/** The same listening as `antennaPod`. */
export function overcast() {
  const episodes = [
    ['played', 'played="1" progress="900"'],
    ['begun', 'progress="754"'],
    ['starred', 'userRecommendedDate="2026-12-01T00:00:00Z"'],
    ['queued', ''],
    ['untouched', '']
  ].map(
    ([name, state], id) =>
      `<outline type="podcast-episode" overcastId="1${id}" title="Story ${name}" enclosureUrl="${audioOf(name)}" ${state}
        pubDate="${new Date(AIRED + id * 1000).toISOString()}" userUpdatedDate="2026-11-30T19:00:00-05:00"/>`
  )
  return `<opml><body>
    <outline text="playlists"><outline type="podcast-playlist" title="Queue" smart="0" sortedEpisodeIds="13,11"/></outline>
    <outline text="feeds">
      <outline type="rss" title="My tides" xmlUrl="${SHOW_URL}" subscribed="1">${episodes.join('')}</outline>
      <outline type="rss" title="Sampled" xmlUrl="https://previewed.example/feed">${episodes[0]}</outline>
    </outline></body></opml>`
}
