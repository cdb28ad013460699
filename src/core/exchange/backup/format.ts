import * as v from 'valibot'

import { isFolderName } from '@/src/core/feeds/folders'
import { SettingsSchema } from '@/src/core/settings/settings'
import { PRIORITY } from '@/src/types/downloads'
import { AUTO_DOWNLOAD_CHOICES } from '@/src/types/records'
import { type Settings, SORTS } from '@/src/types/settings'
import { splitLogin, webAddress } from '@/src/utils/address'
import { Failure } from '@/src/utils/failure'
import { hashText } from '@/src/utils/hash'

// A backup is one JSON object a line: the header, the saved links, each feed followed by its items, and the checksum of all of those.
// The schemas apply to writing too, where they drop every field that is not listed and any login in an address.

export const FORMAT = 'haversack-backup'
export const VERSION = 2
/** In characters. It bounds the memory that reading takes. */
export const LONGEST_RECORD = 12_000_000

export const Address = v.pipe(
  v.string(),
  v.check((text) => webAddress(text) !== null),
  v.transform((address) => (address.includes('@') ? splitLogin(address).url : address))
)
export const between = (least: number, most: number): v.GenericSchema<number> => v.pipe(v.number(), v.minValue(least), v.maxValue(most))
export const Time = between(-8e15, 8e15)
export const Amount = between(0, Number.MAX_VALUE)
export const FolderName = v.pipe(v.string(), v.check(isFolderName))
const Sort = v.nullish(v.picklist(SORTS), null)
const Mutes = v.array(v.object({ phrase: v.pipe(v.string(), v.nonEmpty()), endsAt: v.nullable(Time) }))

/** A setting that a backup does not name stays as it is, and does not go back to its default. */
export const NamedSettings = v.pipe(
  v.looseObject({}),
  v.check((settings) => v.is(SettingsSchema, settings)),
  v.transform((settings): Partial<Settings> => {
    const named = Object.keys(SettingsSchema.entries).filter((name) => settings[name] !== undefined)
    return Object.fromEntries(named.map((name) => [name, settings[name]]))
  })
)

export const HeaderSchema = v.object({
  format: v.literal(FORMAT),
  version: v.literal(VERSION),
  type: v.literal('header'),
  madeAt: v.nullable(Time),
  settings: NamedSettings,
  folders: v.array(v.object({ name: FolderName, collapsed: v.boolean(), sort: Sort })),
  /** Those of the lists that are neither feeds nor folders. */
  sorts: v.record(v.string(), v.optional(v.picklist(SORTS))),
  mutes: Mutes
})

export const FeedSchema = v.object({
  type: v.literal('feed'),
  url: Address,
  formerUrls: v.array(Address),
  title: v.string(),
  customTitle: v.nullable(v.string()),
  siteUrl: v.nullable(Address),
  imageUrl: v.nullable(Address),
  description: v.string(),
  language: v.nullable(v.string()),
  kind: v.picklist(['article', 'podcast']),
  isShow: v.boolean(),
  isSerial: v.boolean(),
  folder: v.nullable(FolderName),
  /** Listed only as the source of starred items. */
  deleted: v.boolean(),
  hidden: v.boolean(),
  notify: v.boolean(),
  autoDownload: v.picklist(AUTO_DOWNLOAD_CHOICES),
  keepEpisodes: v.pipe(Amount, v.safeInteger()),
  deleteWhenPlayed: v.boolean(),
  speed: between(0.5, 2),
  skipStartSec: Amount,
  skipEndSec: Amount,
  opensFullArticle: v.boolean(),
  readBefore: v.nullable(Time),
  sort: Sort,
  mutes: Mutes,
  /** Only in the automatic backup. The device keeps a feed's login under its id. */
  onDevice: v.optional(v.object({ id: v.pipe(v.string(), v.digits()), hasLogin: v.boolean() }))
})

const ContentSchema = v.object({
  title: v.string(),
  link: v.nullable(Address),
  author: v.nullable(v.string()),
  publishedAt: Time,
  imageUrl: v.nullable(Address),
  enclosureUrl: v.nullable(Address),
  enclosureType: v.nullable(v.string()),
  enclosureBytes: v.nullable(Amount),
  durationSec: v.nullable(Amount),
  season: v.nullable(Amount),
  episode: v.nullable(Amount),
  summary: v.string(),
  subtitle: v.nullable(v.string()),
  commentsUrl: v.nullable(Address),
  contentHtml: v.nullable(v.string()),
  baseUrl: Address,
  chapters: v.array(v.object({ startSec: v.number(), title: v.string() })),
  chaptersUrl: v.nullable(Address),
  transcriptUrl: v.nullable(Address)
})

const StateSchema = v.partial(
  v.strictObject({
    read: v.boolean(),
    readAt: Time,
    played: v.boolean(),
    playedAt: Time,
    starred: v.boolean(),
    starredAt: Time,
    openedAt: Time,
    playPositionSec: Amount,
    fileDurationSec: v.nullable(Amount),
    readProgress: between(0, 1),
    readPlace: Amount,
    leftOffAt: Time
  })
)

const HighlightSchema = v.object({
  quote: v.string(),
  prefix: v.string(),
  suffix: v.string(),
  atSec: v.nullable(Amount),
  comment: v.string(),
  createdAt: Time,
  editedAt: Time
})

const DownloadSchema = v.object({
  priority: v.picklist(Object.values(PRIORITY)),
  isFromPage: v.boolean(),
  files: v.array(v.object({ role: v.picklist(['text', 'media', 'picture']), url: v.string(), path: v.string() }))
})

/** An item that is not held has nothing after `pruned`. */
export const ItemSchema = v.object({
  type: v.literal('item'),
  guid: v.string(),
  story: v.string(),
  listedDate: v.nullable(Time),
  state: StateSchema,
  pruned: v.optional(v.literal(true)),
  content: v.optional(ContentSchema),
  /** The downloaded text, where it came from the page or holds more than the feed now gives. */
  fullHtml: v.nullish(v.string()),
  /** Of a saved link, whether its download was ever asked for. */
  wasQueued: v.optional(v.boolean()),
  highlights: v.optional(v.array(HighlightSchema)),
  upNextPosition: v.nullish(v.number()),
  /** Only in the automatic backup: the files that the device has for it. */
  onDevice: v.optional(DownloadSchema)
})

export type BackupHeader = v.InferOutput<typeof HeaderSchema>
export type BackupFeed = v.InferOutput<typeof FeedSchema>
export type BackupItem = v.InferOutput<typeof ItemSchema>
export type BackupRecord = BackupHeader | BackupFeed | BackupItem

export const nextChecksum = (checksum: string, line: string): string => hashText(checksum + hashText(line))
export const lastLine = (checksum: string): string => JSON.stringify({ type: 'end', checksum })

export function checked<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortEarly: true })
  if (!result.success) throw new Failure('notBackup')
  return result.output
}
