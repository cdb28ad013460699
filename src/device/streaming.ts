import type { MediaSource } from '@/src/types/device'
import { webAddress } from '@/src/utils/address'

import { escapeAddress } from './escapeAddress'

export function nativeSource({ uri, headers }: MediaSource): Pick<MediaSource, 'uri' | 'headers'> {
  return { uri: webAddress(uri) ? escapeAddress(uri) : uri, headers }
}
