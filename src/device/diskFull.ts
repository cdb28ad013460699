import { Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { Failure } from '@/src/utils/failure'
import { MEGABYTE } from '@/src/utils/limits'

const LAST_USABLE_BYTES = 20 * MEGABYTE

/** iOS words its errors in the user's language and has already discarded the partial file, so the space left has to tell. */
export function isDiskFull(error: unknown, bytesWritten = 0): boolean {
  return Platform.OS === 'ios' ? Paths.availableDiskSpace < bytesWritten + LAST_USABLE_BYTES : /ENOSPC|No space left/.test(String(error))
}

/** Runs a write, turning a full disk into its Failure. */
export async function writing(write: () => void | Promise<void>): Promise<void> {
  try {
    await write()
  } catch (error) {
    throw isDiskFull(error) ? new Failure('diskFull') : error
  }
}
