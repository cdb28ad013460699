import type { MediaPlayer, PlayerStatus } from '@/src/types/device'
import { createEmitter } from '@/src/utils/observable'

const CHANGES = ['loadedmetadata', 'canplay', 'play', 'playing', 'waiting', 'pause', 'timeupdate', 'ended', 'error']

export function createMediaPlayer(media: HTMLMediaElement): MediaPlayer {
  const { emit, subscribe } = createEmitter<PlayerStatus>()

  function report({ type }: Event): void {
    const playing = !media.paused && !media.ended && !media.error
    emit({
      loaded: media.readyState >= media.HAVE_METADATA && !media.error,
      playing,
      buffering: playing && media.readyState < media.HAVE_FUTURE_DATA,
      positionSec: media.currentTime,
      durationSec: Number.isFinite(media.duration) ? media.duration : 0,
      justFinished: type === 'ended',
      failed: type === 'error'
    })
  }
  for (const type of CHANGES) media.addEventListener(type, report)

  return {
    load: async ({ uri }) => void (media.src = uri),
    // The promise rejects when a pause or an error comes first, and each of those has its own event.
    play: () => void media.play().catch(() => {}),
    pause: () => media.pause(),
    seek: async (positionSec) => void (media.currentTime = positionSec),
    setRate(rate) {
      media.defaultPlaybackRate = rate
      media.playbackRate = rate
    },
    dismiss() {
      media.removeAttribute('src')
      media.load()
    },
    subscribe
  }
}
