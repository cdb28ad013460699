import type { Db } from '@/src/db/database'
import { insertFeed, listFeeds } from '@/src/db/feeds'
import { listFolders } from '@/src/db/folders'
import type { Http } from '@/src/http'
import { parseOpml } from '@/src/parsing/opml'
import { writeOpml } from '@/src/parsing/writeOpml'
import type { Logins } from '@/src/settings/logins'
import type { Clock, Sharing } from '@/src/types/device'
import type { OpmlFeed, ParsedOpml } from '@/src/types/parsed'
import { addressKey, originOf, siteName, splitLogin, typedAddress } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { pickBytes } from '@/src/utils/pickBytes'

import { ensureFolder } from './folders'

const FEEDS_PER_TRANSACTION = 50

export interface ImportEntry extends OpmlFeed {
  isSubscribed: boolean
}

export interface ImportPreview {
  /** Each feed once. */
  entries: ImportEntry[]
  /** Feeds that are subscribed already, and repeats inside the file. */
  duplicates: number
  invalid: number
}

export interface ImportSummary {
  added: number
  duplicates: number
  invalid: number
}

export interface Opml {
  previewAddress(address: string): Promise<ImportPreview>
  /** Null when the user picks nothing. */
  previewFile(): Promise<ImportPreview | null>
  /** Adds the feeds without fetching them, which leaves them due. */
  add(preview: ImportPreview, chosen: OpmlFeed[]): Promise<ImportSummary>
  exportAll(): Promise<void>
}

interface Parts {
  db: Db
  http: Http
  logins: Logins
  sharing: Sharing
  clock: Clock
}

export function createOpml({ db, http, logins, sharing, clock }: Parts): Opml {
  async function previewOf({ feeds, invalid }: ParsedOpml): Promise<ImportPreview> {
    const subscribed = new Set((await listFeeds(db)).map(({ url }) => addressKey(url)))
    const distinct = new Map<string, ImportEntry>()
    for (const feed of feeds) {
      const key = addressKey(feed.url)
      if (!distinct.has(key)) distinct.set(key, { ...feed, isSubscribed: subscribed.has(key) })
    }
    const entries = [...distinct.values()]
    return { entries, invalid, duplicates: feeds.length - entries.filter(({ isSubscribed }) => !isSubscribed).length }
  }

  async function add({ duplicates, invalid }: ImportPreview, chosen: OpmlFeed[]): Promise<ImportSummary> {
    const folderIds = new Map<string | null, string>()
    for (const { folder } of chosen) if (folder && !folderIds.has(folder)) folderIds.set(folder, (await ensureFolder(db, folder)).id)

    const added = new Map<string, OpmlFeed>()
    for (const part of chunks(chosen, FEEDS_PER_TRANSACTION)) {
      await db.transaction(async (tx) => {
        for (const feed of part) {
          const { url } = splitLogin(feed.url)
          // The file's name for a feed may be the user's own, so it stays, unless it only repeats the address.
          const customTitle = feed.title === siteName(url) || feed.title.includes('://') ? null : feed.title
          const fields = {
            title: customTitle ?? siteName(url),
            customTitle,
            siteUrl: feed.siteUrl,
            folderId: folderIds.get(feed.folder) ?? null
          }
          const id = await insertFeed(tx, url, fields, clock.now())
          if (id) added.set(id, feed)
        }
      })
      await clock.breathe()
    }
    for (const [id, feed] of added) {
      const { url, login } = splitLogin(feed.url)
      if (login) await logins.save(id, { ...login, origin: originOf(url) })
    }
    return { added: added.size, duplicates: duplicates + chosen.length - added.size, invalid }
  }

  return {
    add,

    async previewAddress(typed) {
      const address = typedAddress(typed)
      if (!address) throw new Failure('badAddress')
      return previewOf(parseOpml(await http.get(address, { limitMb: LIMITS.opmlMb })))
    },

    async previewFile() {
      const bytes = await pickBytes(sharing, LIMITS.opmlMb)
      return bytes && previewOf(parseOpml({ bytes }))
    },

    async exportAll() {
      const feeds = await listFeeds(db)
      const outlines = [...(await listFolders(db)), { id: null, name: null }].flatMap((folder) =>
        feeds
          .filter(({ folderId }) => folderId === folder.id)
          .map(({ url, title, siteUrl }) => ({ url, title, siteUrl, folder: folder.name }))
      )
      await sharing.exportFile({ name: 'haversack.opml', mimeType: 'text/x-opml', parts: [writeOpml(outlines)] })
    }
  }
}
