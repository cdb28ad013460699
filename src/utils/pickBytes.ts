import type { Sharing } from '@/src/types/device'

import { Failure } from './failure'
import { MEGABYTE } from './limits'

/** The contents of a file that the user picks, or null for none. One that is too large is refused before it is read. */
export async function pickBytes(sharing: Sharing, limitMb: number): Promise<Uint8Array | null> {
  const file = await sharing.pickFile()
  if (file && file.size > limitMb * MEGABYTE) throw new Failure('tooLarge', limitMb)
  return file && file.bytes()
}
