import * as v from 'valibot'

import { isFolderName } from '@/src/core/feeds/folders'
import { decodeText } from '@/src/core/parsing/decode'
import { SettingsSchema, upgradeSettings } from '@/src/core/settings/settings'
import { AUTO_DOWNLOAD_CHOICES } from '@/src/types/records'
import { splitLogin, webAddress } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'

export const BACKUP_HEADER = { format: 'haversack-backup', version: 1 } as const
const FEEDS_PER_STEP = 10

const Address = v.pipe(
  v.string(),
  v.check((text) => webAddress(text) !== null),
  v.transform((address) => splitLogin(address).url)
)
const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const Time = v.pipe(v.number(), v.integer(), v.minValue(-8e15), v.maxValue(8e15))
const between = (least: number, most: number): v.GenericSchema<number> => v.pipe(v.number(), v.minValue(least), v.maxValue(most))
const FolderName = v.pipe(v.string(), v.check(isFolderName))

const ItemSchema = v.object({
  guid: v.string(),
  /** A hash of its title and address, and the date that its feed last gave. They find the item under another guid. */
  story: v.string(),
  listedDate: v.nullable(Time),
  title: v.string(),
  link: v.nullable(Address),
  author: v.nullable(v.string()),
  publishedAt: Time,
  imageUrl: v.nullable(Address),
  enclosureUrl: v.nullable(Address),
  enclosureType: v.nullable(v.string()),
  enclosureBytes: v.nullable(v.number()),
  durationSec: v.nullable(v.number()),
  season: v.nullable(v.number()),
  episode: v.nullable(v.number()),
  summary: v.string(),
  subtitle: v.nullish(v.string(), null),
  commentsUrl: v.nullish(Address, null),
  contentHtml: v.nullable(v.string()),
  baseUrl: Address,
  chapters: v.array(v.object({ startSec: v.number(), title: v.string() })),
  chaptersUrl: v.nullable(Address),
  transcriptUrl: v.nullable(Address),
  /** The downloaded text, where it came from the page or holds more than the feed now gives. */
  fullHtml: v.nullable(v.string()),
  read: v.boolean(),
  starred: v.boolean(),
  played: v.boolean(),
  playPositionSec: Count,
  readProgress: between(0, 1),
  leftOffAt: Time,
  upNextPosition: v.nullable(v.number())
})

/** Also applied when writing, where it drops every field that is not listed here and any login in an address. */
export const FeedSchema = v.object({
  url: Address,
  formerUrls: v.array(Address),
  title: v.string(),
  customTitle: v.nullable(v.string()),
  siteUrl: v.nullable(Address),
  imageUrl: v.nullable(Address),
  kind: v.picklist(['article', 'podcast']),
  folder: v.nullable(FolderName),
  /** Listed only as the source of starred items. */
  deleted: v.boolean(),
  hidden: v.boolean(),
  notify: v.boolean(),
  autoDownload: v.picklist(AUTO_DOWNLOAD_CHOICES),
  keepEpisodes: Count,
  deleteWhenPlayed: v.boolean(),
  speed: between(0.5, 2),
  /** For each read item: its guid, story and listed date, and whether it was played. */
  read: v.array(v.tuple([v.string(), v.string(), v.nullable(Time), v.boolean()])),
  items: v.array(ItemSchema)
})

const BackupSchema = v.object({
  version: v.literal(BACKUP_HEADER.version),
  settings: v.pipe(v.looseObject({}), v.transform(upgradeSettings), SettingsSchema),
  folders: v.array(FolderName),
  feeds: v.array(v.unknown())
})
const Envelope = v.pipe(v.string(), v.parseJson(), v.looseObject({ format: v.literal(BACKUP_HEADER.format), version: Count }))

export type BackupItem = v.InferOutput<typeof ItemSchema>
export type BackupFeed = v.InferOutput<typeof FeedSchema>
export type BackupContents = Omit<v.InferOutput<typeof BackupSchema>, 'feeds'> & { feeds: BackupFeed[] }

function checked<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortEarly: true })
  if (!result.success) throw new Failure('notBackup')
  return result.output
}

/** Checks the whole file, so that a damaged one is refused before anything changes. */
export async function readBackup(bytes: Uint8Array, yieldToScreen: () => Promise<void>): Promise<BackupContents> {
  const envelope = checked(Envelope, decodeText({ bytes, charset: 'utf-8' }))
  if (envelope.version > BACKUP_HEADER.version) throw new Failure('newerBackup')
  const backup = checked(BackupSchema, envelope)
  const feeds: BackupFeed[] = []
  for (const part of chunks(backup.feeds, FEEDS_PER_STEP)) {
    await yieldToScreen()
    feeds.push(...part.map((feed) => checked(FeedSchema, feed)))
  }
  return { ...backup, feeds }
}
