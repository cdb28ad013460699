import type { OpenSqlFile, SqlFile, SqlValue } from '@/src/types/device'
import type { ImportFile } from '@/src/types/imports'
import { Failure } from '@/src/utils/failure'
import { SECOND } from '@/src/utils/time'

import { folderName } from './folderNames'
import { addEpisode, addFeed, addressOf, emptyFile, textOf, timeOf, type YieldToScreen } from './records'

type Row = Partial<Record<string, SqlValue>>

// Older versions lack some of these. The user name and password are never selected.
const FEED_COLUMNS = 'id download_url title custom_title link state tags feed_playback_speed feed_skip_intro feed_skip_ending'.split(' ')
const BUILT_IN_TAGS = ['#root', '#untagged']
const ROWS_PER_STEP = 200
const JOURNAL_MODE_BYTES = [18, 20] as const

const episodesAfter = (id: number): string => `
  SELECT item.id, item.feed, item_identifier, title, link, pubDate, read, download_url, mime_type, duration, position, last_played_time,
    item.id IN (SELECT feeditem FROM Favorites) AS starred
  FROM FeedItems AS item LEFT JOIN FeedMedia ON feeditem = item.id
  WHERE item.id > ${id} ORDER BY item.id LIMIT ${ROWS_PER_STEP}`

export async function readAntennaPod(bytes: Uint8Array, open: OpenSqlFile, yieldToScreen: YieldToScreen): Promise<ImportFile> {
  // SQLite will not open a file from memory while its header speaks of a write-ahead log.
  bytes.fill(1, ...JOURNAL_MODE_BYTES)
  const database = await open(bytes)
  try {
    const file = emptyFile()
    await readEpisodes(database, file, await readFeeds(database, file), yieldToScreen)
    return file
  } catch (error) {
    throw error instanceof Failure ? error : new Failure('damagedFile')
  } finally {
    await database.close()
  }
}

/** Gives the address of each subscribed feed, by its id. */
async function readFeeds(database: SqlFile, file: ImportFile): Promise<Map<unknown, string>> {
  const present = (await database.all<Row>("SELECT name FROM pragma_table_info('Feeds')")).map(({ name }) => name)
  if (!present.includes('download_url')) throw new Failure('unknownFile')
  const rows = await database.all<Row>(`SELECT ${FEED_COLUMNS.filter((name) => present.includes(name)).join()} FROM Feeds ORDER BY id`)
  const urls = new Map<unknown, string>()
  // Any other state is a feed that was only previewed, or archived.
  for (const row of rows.filter(({ state }) => !state)) {
    const feed = addFeed(file, { url: row.download_url, title: row.custom_title || row.title, siteUrl: row.link })
    if (!feed) continue
    const tags = `${row.tags ?? ''}`.split('\x1e').map(textOf)
    feed.folder = folderName(tags.find((tag) => tag && !BUILT_IN_TAGS.includes(tag)) ?? '') || null
    feed.playback = {
      speed: Math.min(Math.max(positive(row.feed_playback_speed) || 1, 0.5), 2),
      skipStartSec: Math.round(positive(row.feed_skip_intro)),
      skipEndSec: Math.round(positive(row.feed_skip_ending))
    }
    urls.set(row.id, feed.url)
  }
  return urls
}

const positive = (value: SqlValue | undefined): number => Math.max(Number(value) || 0, 0)

async function readEpisodes(
  database: SqlFile,
  file: ImportFile,
  feedUrls: Map<unknown, string>,
  yieldToScreen: YieldToScreen
): Promise<void> {
  const queued = await database.all<Row>('SELECT feeditem FROM Queue ORDER BY id')
  const queue = new Map(queued.map(({ feeditem }, position) => [feeditem, position]))
  for (let rows, lastId = -1; (rows = await database.all<Row>(episodesAfter(lastId))).length > 0;) {
    for (const row of rows) {
      const feedUrl = feedUrls.get(row.feed)
      lastId = Number(row.id)
      if (!feedUrl) continue
      addEpisode(file, {
        feedUrl,
        guid: `${row.item_identifier ?? ''}`.trim() || null,
        title: textOf(row.title),
        link: addressOf(row.link),
        enclosureUrl: addressOf(row.download_url),
        enclosureType: textOf(row.mime_type) || null,
        publishedAt: timeOf(row.pubDate),
        durationSec: Math.round(positive(row.duration) / SECOND) || null,
        played: row.read === 1,
        positionSec: positive(row.position) / SECOND,
        starred: !!row.starred,
        queuePosition: queue.get(row.id) ?? null,
        changedAt: timeOf(row.last_played_time)
      })
    }
    await yieldToScreen()
  }
}
