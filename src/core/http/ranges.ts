import type { Answer } from '@/src/core/http/client'
import type { Transfer } from '@/src/types/downloads'
import { joinBytes } from '@/src/utils/bytes'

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

/** Gathers at least this many bytes of a body, unless it ends first. */
export async function readAtLeast({ next }: Answer, count: number): Promise<Uint8Array> {
  const parts: Uint8Array[] = []
  for (let size = 0, part; size < count && (part = await next()); size += part.length) parts.push(part)
  return joinBytes(parts)
}
