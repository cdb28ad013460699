import type { Http } from '@/src/core/http/client'
import { rangeOf, readAtLeast } from '@/src/core/http/ranges'
import type { MediaFile } from '@/src/core/parsing/fileChapters'
import type { SiteLogin } from '@/src/types/records'
import { Failure } from '@/src/utils/failure'
import { LIMITS, MEGABYTE } from '@/src/utils/limits'

/** A stream read in small parts, like a file. It fails rather than take more than a few megabytes in all. */
export async function openRemoteFile(http: Http, address: string, login: SiteLogin | null): Promise<MediaFile> {
  let url = address
  let size = 0
  let allowance = LIMITS.pageMb * MEGABYTE

  function read(start: number, count: number): Promise<Uint8Array> {
    return http.stream(url, { login, headers: { Range: `bytes=${start}-${start + count - 1}` } }, async (answer) => {
      const range = rangeOf(answer)
      // A host that cannot serve parts starts at the beginning, and one that inserts adverts can serve another file each time.
      const skipped = start - range.start
      size ||= range.bytesTotal ?? 0
      if (!(skipped >= 0) || range.bytesTotal !== size) throw new Failure('unseekable')
      allowance -= skipped + count
      if (allowance < 0) throw new Failure('tooLarge', LIMITS.pageMb)
      // Later parts bypass the redirects that count listeners.
      url = answer.url
      return (await readAtLeast(answer, skipped + count)).subarray(skipped, skipped + count)
    })
  }

  await read(0, 2)
  return { size, read }
}
