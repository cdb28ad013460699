import type { Answer } from '@/src/core/http/client'
import type { Transfer } from '@/src/types/downloads'

/** What tells one version of a file from another. */
export type FileVersion = Pick<Transfer, 'bytesTotal' | 'validator'>

/** Which file an answer is part of, and at which byte its body starts. */
export function rangeOf({ status, headers }: Pick<Answer, 'status' | 'headers'>): FileVersion & { start: number } {
  const [, start, total] = (status === 206 && /^bytes (\d+)-\d+\/(\d+|\*)$/.exec(headers.get('content-range') ?? '')) || []
  // A compressed body's length is not the file's.
  const length = status === 206 ? total : !headers.get('content-encoding') && headers.get('content-length')
  const etag = headers.get('etag')
  // A weak tag does not promise the same bytes, and Android sends only ASCII.
  const validator = etag && /^(?!W\/)[ -~]+$/.test(etag) ? etag : headers.get('last-modified')
  return { start: status === 206 ? Number(start) : 0, bytesTotal: Number(length) || null, validator }
}

/** Null unless both the validator and the length are known. */
export function nameOfVersion({ validator, bytesTotal }: FileVersion): string | null {
  return validator && bytesTotal ? `${bytesTotal} ${validator}` : null
}

/** Parts are joined only when their versions are known, and agree. */
export function isSameFile(one: FileVersion, other: FileVersion): boolean {
  return nameOfVersion(one) !== null && nameOfVersion(one) === nameOfVersion(other)
}
