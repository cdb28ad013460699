import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import type { AudioLockScreenOptions, AudioMetadata, AudioMode, AudioPlayer, AudioStatus } from 'expo-audio'
import { Platform } from 'react-native'

import type { MediaPlayer, MediaSource, PlayerStatus } from '@/src/types/device'
import { createEmitter } from '@/src/utils/observable'

const MODE: Partial<AudioMode> = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }
// Left to guess, iOS takes an episode that is still loading for a live stream, and hides the seek bar for good.
const LOCK_SCREEN: AudioLockScreenOptions = { showSeekBackward: true, showSeekForward: true, isLiveStream: false }
// Android keeps the previous artwork unless it is given some that it cannot draw.
const NO_ARTWORK = Platform.OS === 'android' ? 'file:///dev/null' : undefined
// On iOS, `medium` is the algorithm meant for speech.
const PITCH_QUALITY = Platform.OS === 'ios' ? 'medium' : 'high'

export function createAudio(): MediaPlayer {
  const { emit, subscribe } = createEmitter<PlayerStatus>()
  // One player for the life of the process: iOS adds a second set of lock-screen handlers for a second player.
  let player: AudioPlayer | undefined
  let watching: { remove(): void } | undefined
  let metadata: AudioMetadata = {}
  let onLockScreen = false
  let rate = 1

  function watch(native: AudioPlayer): { remove(): void } {
    let last = { loaded: false, playing: false, finished: false }
    return native.addListener('playbackStatusUpdate', ({ didJustFinish, error }: AudioStatus) => {
      // An event can be older than the last pause or source, so the lasting state is read afresh.
      const { playing, currentStatus: status } = native
      const loaded = !error && (last.loaded || native.isLoaded)
      const justFinished = didJustFinish && !last.finished
      // Android drops audio focus whenever the sound stops, and only play() takes it back.
      if (playing && !last.playing && Platform.OS === 'android') native.play()
      // iOS resumes at normal speed after a call.
      if (playing && Math.abs(status.playbackRate - rate) > 0.01) native.setPlaybackRate(rate, PITCH_QUALITY)
      last = { loaded, playing, finished: didJustFinish }
      emit({
        loaded,
        playing: playing && !didJustFinish,
        buffering: status.isBuffering && !error,
        positionSec: status.currentTime,
        durationSec: status.duration,
        justFinished,
        failed: Boolean(error)
      })
    })
  }

  async function load({ uri, headers, title, artist, artworkUri }: MediaSource): Promise<void> {
    watching?.remove()
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true })
    player.pause()
    // Set for every source, since the video player changes the same audio session.
    await setAudioModeAsync(MODE)
    player.replace({ uri, headers })
    player.setPlaybackRate(rate, PITCH_QUALITY)
    watching?.remove()
    watching = watch(player)
    metadata = { title, artist, artworkUrl: artworkUri || NO_ARTWORK }
    if (onLockScreen) player.updateLockScreenMetadata(metadata)
  }

  function play(): void {
    if (!player) return
    // This also starts the service without which Android stops background audio after three minutes.
    if (!onLockScreen) player.setActiveForLockScreen(true, metadata, LOCK_SCREEN)
    onLockScreen = true
    player.play()
  }

  return {
    load,
    play,
    pause: () => player?.pause(),
    seek: async (positionSec) => player?.seekTo(positionSec, 0, 0),
    setRate(next) {
      rate = next
      player?.setPlaybackRate(rate, PITCH_QUALITY)
    },
    subscribe
  }
}
