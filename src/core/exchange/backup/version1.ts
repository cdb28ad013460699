import { JSONParser } from '@streamparser/json'
import * as v from 'valibot'

import { upgradeSettings } from '@/src/core/settings/settings'
import { Failure } from '@/src/utils/failure'

import * as format from './format'
import type { RecordReader } from './read'

// Version 1 is one JSON document. Each feed ends with its read marks and then its items, and no mark has a time.

const { Amount, Time, between, checked } = format

const HEAD_FIELDS = ['settings', 'folders']
const FEED_FIELDS = [
  ...['url', 'formerUrls', 'title', 'customTitle', 'siteUrl', 'imageUrl', 'kind', 'folder'],
  ...['deleted', 'hidden', 'notify', 'autoDownload', 'keepEpisodes', 'deleteWhenPlayed', 'speed']
]
const PATHS = [...HEAD_FIELDS, ...[...FEED_FIELDS, 'read.*', 'items.*'].map((field) => `feeds.*.${field}`)].map((path) => `$.${path}`)

const ReadMark = v.strictTuple([v.string(), v.string(), v.nullable(Time), v.boolean()])
const Marks = v.object({
  read: v.boolean(),
  starred: v.boolean(),
  played: v.boolean(),
  playPositionSec: Amount,
  readProgress: between(0, 1),
  leftOffAt: Time
})
const AnyObject = v.looseObject({})

type Fields = Record<string, unknown>

function headerOf({ settings, folders }: Fields): format.BackupHeader {
  return {
    ...{ format: format.FORMAT, version: format.VERSION, type: 'header', madeAt: null, sorts: {}, mutes: [] },
    settings: checked(format.NamedSettings, upgradeSettings(checked(AnyObject, settings))),
    folders: checked(v.array(format.FolderName), folders).map((name) => ({ name, collapsed: false, sort: null }))
  }
}

function feedOf(fields: Fields): format.BackupFeed {
  const details = { description: '', language: null, isShow: fields.kind === 'podcast', isSerial: false }
  const options = { skipStartSec: 0, skipEndSec: 0, opensFullArticle: false, readBefore: null, mutes: [] }
  return checked(format.FeedSchema, { ...fields, ...details, ...options, type: 'feed' })
}

function markOf(value: unknown): format.BackupItem {
  const [guid, story, listedDate, played] = checked(ReadMark, value)
  return { type: 'item', guid, story, listedDate, state: { read: true, played } }
}

function itemOf(value: unknown): format.BackupItem {
  const { guid, story, listedDate, fullHtml, upNextPosition, ...fields } = checked(AnyObject, value)
  const marks = checked(Marks, fields)
  const state = { ...marks, openedAt: marks.leftOffAt }
  const content = { ...fields, subtitle: null, commentsUrl: null }
  return checked(format.ItemSchema, { type: 'item', guid, story, listedDate, state, content, fullHtml, upNextPosition })
}

export function createVersion1Reader(records: format.BackupRecord[]): RecordReader {
  const parser = new JSONParser({ paths: PATHS, keepStack: false })
  /** The header or the feed whose fields are being gathered. */
  let open: { fields: Fields; recordOf(fields: Fields): format.BackupRecord } | null = { fields: {}, recordOf: headerOf }
  let feedIndex: unknown
  let lengthSinceValue = 0

  function close(): void {
    if (open) records.push(open.recordOf(open.fields))
    open = null
  }

  /** This version lists a feed's items newest first, and restoring takes them oldest first. */
  function addOlderItem(item: format.BackupItem): void {
    records.splice(records.findLastIndex((record) => !('content' in record)) + 1, 0, item)
  }

  parser.onValue = ({ key, value, stack: [, , feed, list] }) => {
    lengthSinceValue = 0
    if (feed?.key !== feedIndex) {
      close()
      feedIndex = feed?.key
      open = { fields: {}, recordOf: feedOf }
    }
    if (list) {
      close()
      if (list.key === 'read') records.push(markOf(value))
      else addOlderItem(itemOf(value))
    } else if (open) open.fields[String(key)] = value
  }

  return (text, isLast) => {
    lengthSinceValue += text.length
    try {
      parser.write(text)
    } catch {
      throw new Failure('notBackup')
    }
    if (lengthSinceValue > format.LONGEST_RECORD || (isLast && !parser.isEnded)) throw new Failure('notBackup')
    if (isLast) close()
  }
}
