import { sanitizeArticle } from '@/src/core/articles/sanitize'
import type { Db } from '@/src/core/db/database'
import { getItem } from '@/src/core/db/items'
import { getExtras } from '@/src/core/db/texts'
import { addToUpNext, listUpNext } from '@/src/core/db/upNext'
import type { ArticleDownloads } from '@/src/core/offline/articles'
import { ensureFolder } from '@/src/core/feeds/folders'
import type { Ingest } from '@/src/core/feeds/ingest'
import type { SettingsService } from '@/src/core/settings/settings'
import type { Device } from '@/src/types/device'
import { LIMITS } from '@/src/utils/limits'
import { pickBytes } from '@/src/utils/pickBytes'

import { type BackupContents, readBackup } from './format'
import { mergeFeed, type RestoredItem } from './merge'
import { writeBackup } from './write'

export interface Backups {
  exportAll(): Promise<void>
  /** Reads and checks a file that the user picks; null for none. */
  pick(): Promise<BackupContents | null>
  /** Merges a backup into the library. Restoring it again changes nothing more, so an interrupted run can be repeated. */
  restore(backup: BackupContents): Promise<void>
}

interface Parts extends Pick<Device, 'files' | 'sharing' | 'clock'> {
  db: Db
  settings: SettingsService
  ingest: Ingest
  articles: ArticleDownloads
}

export function createBackups(parts: Parts): Backups {
  const { db, settings, ingest, articles, sharing, clock } = parts

  async function restoreUpNext(items: RestoredItem[]): Promise<void> {
    const queued = new Set((await listUpNext(db)).map(({ id }) => id))
    const missing = items.flatMap(({ id, upNextPosition }) => (upNextPosition === null || queued.has(id) ? [] : { id, upNextPosition }))
    for (const { id } of missing.sort((one, other) => one.upNextPosition - other.upNextPosition)) await addToUpNext(db, id, 'last')
  }

  async function restoreFullText({ id, fullHtml, baseUrl }: RestoredItem): Promise<void> {
    const item = fullHtml && !(await getExtras(db, id))?.fullText ? await getItem(db, id) : null
    if (item && fullHtml) await articles.saveFullText(item, sanitizeArticle(fullHtml, baseUrl))
  }

  return {
    exportAll: () =>
      sharing.exportFile({
        name: `haversack-backup-${new Date(clock.now()).toISOString().slice(0, 10)}.json`,
        mimeType: 'application/json',
        parts: writeBackup(parts, settings.get())
      }),

    async pick() {
      const bytes = await pickBytes(sharing, LIMITS.backupMb)
      return bytes && readBackup(bytes, clock.yieldToScreen)
    },

    async restore(backup) {
      for (const name of backup.folders) await ensureFolder(db, name)
      const byFeed: RestoredItem[][] = []
      for (const feed of backup.feeds) {
        byFeed.push(await ingest.withLock(() => mergeFeed(db, feed, clock.now())))
        await clock.yieldToScreen()
      }
      const items = byFeed.flat()
      await restoreUpNext(items)
      await settings.update(backup.settings)
      for (const item of items) await restoreFullText(item)
    }
  }
}
