import type { Db } from '@/src/core/db/database'
import { insertFeed, listFeeds } from '@/src/core/db/feeds'
import { listFolders } from '@/src/core/db/folders'
import type { Http } from '@/src/core/http/client'
import { parseOpml } from '@/src/core/parsing/opml'
import { writeOpml } from '@/src/core/parsing/writeOpml'
import type { Logins } from '@/src/core/settings/logins'
import type { Clock, Sharing } from '@/src/types/device'
import type { OpmlFeed, ParsedOpml } from '@/src/types/parsed'
import type { Feed, SiteLogin } from '@/src/types/records'
import { addressKey, siteName, splitLogin, typedAddress } from '@/src/utils/address'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { pickBytes } from '@/src/utils/pickBytes'

import { ensureFolder } from '@/src/core/feeds/folders'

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

/** The file's name for a feed may be the user's own, so it stays, unless it is only an address. */
function detailsOf({ url, title, siteUrl }: OpmlFeed): Pick<Feed, 'title' | 'customTitle' | 'siteUrl'> {
  const customTitle = title === siteName(url) || /^\S+:\/\/\S+$/.test(title) ? null : title
  return { title: customTitle ?? siteName(url), customTitle, siteUrl }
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

  async function add({ entries, duplicates, invalid }: ImportPreview, chosen: OpmlFeed[]): Promise<ImportSummary> {
    const counted = new Set(entries.filter(({ isSubscribed }) => isSubscribed).map(({ url }) => url))
    const wanted = chosen.filter(({ url }) => !counted.has(url))
    const folderIds = new Map<string | null, string>()
    for (const { folder } of wanted) if (folder && !folderIds.has(folder)) folderIds.set(folder, (await ensureFolder(db, folder)).id)

    let added = 0
    for (const part of chunks(wanted, FEEDS_PER_TRANSACTION)) {
      const newLogins = new Map<string, SiteLogin>()
      await db.transaction(async (tx) => {
        for (const feed of part) {
          const { url, login } = splitLogin(feed.url)
          const id = await insertFeed(tx, url, { ...detailsOf(feed), folderId: folderIds.get(feed.folder) ?? null }, clock.now())
          if (id) added++
          if (id && login) newLogins.set(id, login)
        }
      })
      // Before anything else gets a turn, since these feeds are due already.
      for (const [id, login] of newLogins) await logins.save(id, login)
      await clock.yieldToScreen()
    }
    return { added, duplicates: duplicates + wanted.length - added, invalid }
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
