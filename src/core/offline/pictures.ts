import { attachPicture } from '@/src/core/db/files'
import type { Http } from '@/src/core/http/client'
import type { Logins } from '@/src/core/settings/logins'
import type { Files } from '@/src/types/device'
import type { Item } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { hashText } from '@/src/utils/hash'
import { LIMITS } from '@/src/utils/limits'

import type { Cache } from './cache'
import { BYTES_TO_JUDGE, imageExtension } from './fileTypes'

export interface PictureParts {
  http: Http
  logins: Logins
  cache: Cache
  files: Files
}

/** Stores a picture for every item that waits for it. */
export async function downloadPicture(
  { http, logins, cache, files }: PictureParts,
  url: string,
  item: Item,
  signal: AbortSignal
): Promise<void> {
  const { bytes } = await http.get(url, { limitMb: LIMITS.imageMb, login: await logins.of(item.feedId), signal })
  const extension = imageExtension(bytes.subarray(0, BYTES_TO_JUDGE))
  if (!extension) throw new Failure('wrongFileType')
  const name = `${hashText(url)}.${extension}`
  await cache.add({ role: 'picture', name, bytes: bytes.length, write: (path) => files.write(path, bytes) }, (db, path) =>
    attachPicture(db, url, path)
  )
}
