import { Platform } from 'react-native'

import type { MediaSource } from '@/src/types/device'
import { webAddress } from '@/src/utils/address'

import { escapeAddress } from './nativeRequest'

/** A playlist names further addresses, and each of them would be sent the same headers. */
const PLAYLIST = /\.(?:m3u8?|mpd|isml?)\b/i

export function nativeSource({ uri, headers }: MediaSource): Pick<MediaSource, 'uri' | 'headers'> {
  return { uri: webAddress(uri) ? escapeAddress(uri) : uri, headers }
}

/** Players follow redirects themselves. iOS may take a login along. Android drops it at any other origin, even from http to https. */
export function guardsLogin(uri: string): boolean {
  return Platform.OS === 'android' && uri.startsWith('https:') && !PLAYLIST.test(uri)
}
