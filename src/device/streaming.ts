import type { MediaPlayer, MediaSource } from '@/src/types/device'
import { webAddress } from '@/src/utils/address'
import { LIMITS } from '@/src/utils/limits'
import { SECOND } from '@/src/utils/time'

import { nativeRequest } from './nativeRequest'

async function nativeSource(source: MediaSource): Promise<MediaSource> {
  if (!webAddress(source.uri)) return source
  try {
    const deadline = AbortSignal.timeout(LIMITS.silenceSec * SECOND)
    const { url, headers } = await nativeRequest({ url: source.uri, headers: source.headers }, deadline)
    return { ...source, uri: url, headers }
  } catch {
    // Nobody knows where the login would end up. Without it, the player meets the failure and reports it.
    return { ...source, headers: {} }
  }
}

/** Passes a player's streams through `nativeRequest`. */
export function withNativeRequests(player: MediaPlayer): MediaPlayer {
  let pending: Promise<MediaSource> | null = null
  return {
    ...player,
    async load(source) {
      const request = nativeSource(source)
      pending = request
      player.pause()
      const ready = await request
      if (pending !== request) return
      pending = null
      await player.load(ready)
    },
    subscribe: (listener) =>
      player.subscribe((status) => {
        if (!pending) listener(status)
      })
  }
}
