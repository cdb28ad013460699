import { createVideoPlayer, VideoView, type VideoPlayer } from 'expo-video'
import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { MediaPlayer, MediaSource, PlayerStatus } from '@/src/types/device'
import type { VideoViewProps } from '@/src/types/views'
import { createEmitter, createStore } from '@/src/utils/observable'

import { LOADING } from './playerStatus'
import { nativeSource } from './streaming'

interface Clip {
  native: VideoPlayer
  seek(positionSec: number): void
  close(): void
}

/** Each source has a native player of its own, so that no late event can be taken for the next source's. */
function openClip(source: MediaSource, onStatus: (status: PlayerStatus) => void): Clip {
  const native = createVideoPlayer(nativeSource(source))
  native.preservesPitch = true
  native.audioMixingMode = 'doNotMix'
  native.timeUpdateEventInterval = 0.5
  let last = LOADING

  function report(change: Partial<PlayerStatus>): void {
    const timing = native.duration > 0 && { positionSec: native.currentTime, durationSec: native.duration }
    last = { ...last, ...timing, justFinished: false, failed: false, ...change }
    onStatus(last)
  }

  const listeners = [
    native.addListener('statusChange', ({ status }) => {
      if (status === 'error') report({ loaded: false, playing: false, buffering: false, failed: true })
      else report({ loaded: last.loaded || status === 'readyToPlay', buffering: status === 'loading' })
    }),
    native.addListener('playingChange', ({ isPlaying }) => report({ playing: isPlaying })),
    native.addListener('timeUpdate', () => last.playing && report({ playing: native.playing })),
    native.addListener('playToEnd', () => report({ playing: false, justFinished: true }))
  ]

  return {
    native,
    seek(positionSec) {
      native.currentTime = positionSec
      report({ positionSec })
    },
    close() {
      listeners.forEach((listener) => listener.remove())
      native.timeUpdateEventInterval = 0
      native.pause()
      native.release()
    }
  }
}

export function createVideo(): { player: MediaPlayer; View: ComponentType<VideoViewProps> } {
  const { emit, subscribe } = createEmitter<PlayerStatus>()
  const current = createStore<Clip | null>(null)
  let rate = 1

  function play(): void {
    const native = current.get()?.native
    if (!native) return
    // Setting the rate starts playback on iOS, so it is never set while paused.
    native.playbackRate = rate
    native.play()
  }

  function replace(clip: Clip | null): void {
    const previous = current.get()
    current.set(clip)
    previous?.close()
  }

  const player: MediaPlayer = {
    load: async (source) => replace(openClip(source, emit)),
    dismiss: () => replace(null),
    play,
    pause: () => current.get()?.native.pause(),
    seek: async (positionSec) => current.get()?.seek(positionSec),
    setRate(next) {
      rate = next
      if (current.get()?.native.playing) play()
    },
    subscribe
  }

  function View({ label }: VideoViewProps): ReactNode {
    const clip = useSyncExternalStore(current.subscribe, current.get)
    return (
      clip && (
        <VideoView
          player={clip.native}
          style={styles.picture}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores the fading and clipping of a collapsing header.
          surfaceType="textureView"
          accessible
          accessibilityLabel={label}
        />
      )
    )
  }

  return { player, View }
}

const styles = StyleSheet.create({ picture: { width: '100%', height: '100%' } })
