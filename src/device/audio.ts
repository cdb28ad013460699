import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import type { AudioLockScreenOptions, AudioMetadata, AudioMode, AudioPlayer, AudioStatus } from 'expo-audio'
import { Platform } from 'react-native'

import type { MediaPlayer, MediaSource, PlayerStatus } from '@/src/types/device'
import { createEmitter } from '@/src/utils/observable'

import { LOADING } from './playerStatus'

const MODE: Partial<AudioMode> = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }
// Left to guess, iOS takes an episode that is still loading for a live stream, and hides the seek bar for good.
const LOCK_SCREEN: AudioLockScreenOptions = { showSeekBackward: true, showSeekForward: true, isLiveStream: false }
// Android keeps the previous artwork unless it is given some that it cannot draw.
const NO_ARTWORK = Platform.OS === 'android' ? 'file:///dev/null' : undefined
// On iOS, `medium` is the algorithm meant for speech.
const PITCH_QUALITY = Platform.OS === 'ios' ? 'medium' : 'high'

/** Android drops audio focus whenever the sound stops, and on iOS a paused video leaves the shared session mixing. */
function reclaimSound(player: AudioPlayer): void {
  if (Platform.OS === 'android') player.play()
  else void setAudioModeAsync(MODE)
}

export function createAudio(): MediaPlayer {
  const { emit, subscribe } = createEmitter<PlayerStatus>()
  // One player for the life of the process: iOS adds a second set of lock-screen handlers for a second player.
  let player: AudioPlayer | undefined
  let updates: { remove(): void } | undefined
  let metadata: AudioMetadata = {}
  let onLockScreen = false
  let rate = 1
  let last = LOADING
  let atEnd = false

  function report({ didJustFinish, error }: AudioStatus): void {
    if (!player) return
    // An event can be older than the last pause, so the lasting state is read afresh.
    const { isBuffering, currentTime, duration, playbackRate } = player.currentStatus
    const playing = player.playing && !didJustFinish
    if (playing && !last.playing) reclaimSound(player)
    // iOS resumes at normal speed after a call.
    if (playing && Math.abs(playbackRate - rate) > 0.01) setRate(rate)
    last = {
      loaded: !error && (last.loaded || player.isLoaded),
      playing,
      buffering: !error && isBuffering,
      positionSec: currentTime,
      durationSec: duration,
      justFinished: didJustFinish && !atEnd,
      failed: Boolean(error)
    }
    atEnd = didJustFinish
    emit(last)
  }

  async function load({ uri, headers, title, artist, artworkUri }: MediaSource): Promise<void> {
    updates?.remove()
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true })
    player.pause()
    // The previous source's last events pass unheard during this wait.
    await setAudioModeAsync(MODE)
    player.replace({ uri, headers })
    setRate(rate)
    last = LOADING
    updates?.remove()
    updates = player.addListener('playbackStatusUpdate', report)
    metadata = { title, artist, artworkUrl: artworkUri || NO_ARTWORK }
    if (onLockScreen) player.updateLockScreenMetadata(metadata)
  }

  function play(): void {
    if (!player) return
    // This also starts the service without which Android stops background audio after three minutes.
    if (!onLockScreen) player.setActiveForLockScreen(true, metadata, LOCK_SCREEN)
    onLockScreen = true
    try {
      player.play()
    } catch {
      // iOS refuses to start during a call, so the episode stays paused.
      emit({ ...last, justFinished: false, failed: false })
    }
  }

  function setRate(next: number): void {
    rate = next
    player?.setPlaybackRate(rate, PITCH_QUALITY)
  }

  return { load, play, pause: () => player?.pause(), seek: async (positionSec) => player?.seekTo(positionSec, 0, 0), setRate, subscribe }
}
