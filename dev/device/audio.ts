import { createAudio } from '@/src/device/audio'
import type { MediaPlayer } from '@/src/types/device'

/** expo-audio drops the promise of a browser's `play()`, which rejects when a pause or a failure comes first. Statuses report both. */
function ignoreRefusedPlay(event: PromiseRejectionEvent): void {
  if (!(event.reason instanceof DOMException && /play\(\)|supported source/.test(event.reason.message))) return
  event.preventDefault()
  event.stopImmediatePropagation()
}

export function createBrowserAudio(): MediaPlayer {
  addEventListener('unhandledrejection', ignoreRefusedPlay)
  return createAudio()
}
