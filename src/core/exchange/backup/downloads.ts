import { sanitizeInSteps } from '@/src/core/articles/sanitize'
import { attachStoredFile, downloadedFiles, hasFullText } from '@/src/core/db/backups'
import type { Db } from '@/src/core/db/database'
import { changeDownloads, requestDownloads } from '@/src/core/db/downloads'
import { registerFile } from '@/src/core/db/files'
import { getItem } from '@/src/core/db/items'
import { saveExtras } from '@/src/core/db/texts'
import type { ArticleDownloads } from '@/src/core/offline/articles'
import { htmlToText } from '@/src/core/parsing/text'
import type { Device } from '@/src/types/device'
import { PRIORITY } from '@/src/types/downloads'
import { runWithPauses } from '@/src/utils/steps'

import type { BackupItem } from './format'

export interface DownloadParts extends Pick<Device, 'files' | 'clock'> {
  db: Db
  articles: ArticleDownloads
}

/** Gives an item back the files that are still on the device. The queue then finds out whether any part is missing. */
async function reclaimFiles({ db, files, clock }: DownloadParts, id: string, download: NonNullable<BackupItem['onDevice']>): Promise<void> {
  const sizes = await Promise.all(download.files.map(({ path }) => files.size(path)))
  const present = download.files.flatMap((file, index) => (sizes[index] === null ? [] : { ...file, bytes: sizes[index] }))
  if (present.every(({ role }) => role === 'picture') || (await downloadedFiles(db, [id])).length > 0) return
  const page = download.isFromPage && present.find(({ role }) => role === 'text')
  const fullText = page && htmlToText(await files.readText(page.path))
  await changeDownloads(db, [id], async (tx) => {
    await requestDownloads(tx, [id], { priority: download.priority, now: clock.now(), textOnlyIds: [id] })
    for (const file of present) await registerFile(tx, file).then(() => attachStoredFile(tx, id, file))
    if (fullText) await saveExtras(tx, id, { fullText })
  })
}

export async function restoreDownload(parts: DownloadParts, id: string, { onDevice, fullHtml, content }: BackupItem): Promise<void> {
  if (onDevice) await reclaimFiles(parts, id, onDevice)
  if (!fullHtml || !content || (await hasFullText(parts.db, id))) return
  const article = await runWithPauses(sanitizeInSteps(fullHtml, content.baseUrl), parts.clock.yieldToScreen)
  const item = await getItem(parts.db, id)
  if (item) await parts.articles.saveFullText(item, article, PRIORITY.starred)
}
