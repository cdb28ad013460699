import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import type { AudioLockScreenOptions, AudioMode, AudioPlayer, AudioStatus } from 'expo-audio'
import { Platform } from 'react-native'

import type { MediaPlayer, MediaSource, PlayerStatus } from '@/src/types/device'
import { createEmitter } from '@/src/utils/observable'

import { LOADING } from './playerStatus'
import { nativeSource } from './streaming'

/** Our patch adds what the player was last asked to do, by the app or by the system. */
type PatchedStatus = AudioStatus & { playWhenReady?: boolean }

const MODE: Partial<AudioMode> = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }
// Left to guess, iOS takes an episode that is still loading for a live stream, and hides the seek bar for good.
const LOCK_SCREEN: AudioLockScreenOptions = { showSeekBackward: true, showSeekForward: true, isLiveStream: false }
// On iOS, `medium` is the algorithm meant for speech.
const PITCH_QUALITY = Platform.OS === 'ios' ? 'medium' : 'high'
// Android keeps the previous artwork unless it is given some that it cannot draw.
const NO_ARTWORK = Platform.OS === 'android' ? 'file:///dev/null' : undefined

/** Android drops audio focus whenever the sound stops, and on iOS a paused video leaves the shared session mixing. */
function reclaimSound(player: AudioPlayer): void {
  if (Platform.OS === 'android') player.play()
  else void setAudioModeAsync(MODE)
}

export function createAudio(): MediaPlayer {
  const { emit, subscribe } = createEmitter<PlayerStatus>()
  // One player for the life of the process, so that the lock screen carries over from one episode to the next.
  let player: AudioPlayer | undefined
  let updates: { remove(): void } | undefined
  let wanted: MediaSource | null = null
  let onLockScreen = false
  let rate = 1
  let last = LOADING
  let atEnd = false
  let askedToPlay = false

  function report({ didJustFinish, error }: AudioStatus): void {
    if (!player) return
    // An event can be older than the last pause, so the lasting state is read afresh.
    const status: PatchedStatus = player.currentStatus
    const { isBuffering, currentTime, duration, playbackRate, playWhenReady = player.playing || (isBuffering && askedToPlay) } = status
    const command = playWhenReady === askedToPlay || didJustFinish || error ? undefined : playWhenReady ? 'play' : 'pause'
    askedToPlay = playWhenReady
    const playing = player.playing && !didJustFinish
    if (playing && !last.playing) reclaimSound(player)
    // iOS resumes at normal speed after a call.
    if (playing && Math.abs(playbackRate - rate) > 0.01) setRate(rate)
    last = {
      loaded: !error && (last.loaded || player.isLoaded),
      playing,
      // An Android player is idle after an error, and an earlier event must not pass that off as a pause.
      buffering: !error && (isBuffering || status.playbackState === 'idle'),
      positionSec: currentTime,
      durationSec: duration,
      justFinished: didJustFinish && !atEnd,
      failed: Boolean(error)
    }
    atEnd = didJustFinish
    emit({ ...last, command })
  }

  async function load(source: MediaSource): Promise<void> {
    updates?.remove()
    player ??= createAudioPlayer(null, { keepAudioSessionActive: true })
    pause()
    wanted = source
    // The previous source's last events pass unheard during this wait.
    await setAudioModeAsync(MODE)
    if (wanted !== source) return
    player.replace(nativeSource(source))
    setRate(rate)
    last = LOADING
    atEnd = false
    updates = player.addListener('playbackStatusUpdate', report)
    const metadata = { title: source.title, artist: source.artist, artworkUrl: source.artworkUri ?? NO_ARTWORK }
    if (onLockScreen) player.updateLockScreenMetadata(metadata)
    // This also starts the service without which Android stops background audio after three minutes.
    else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN)
    onLockScreen = true
  }

  function play(): void {
    if (!player) return
    try {
      player.play()
      askedToPlay = true
    } catch {
      // iOS refuses to start during a call, so the episode stays paused.
      emit({ ...last, justFinished: false, failed: false, command: 'pause' })
    }
  }

  function pause(): void {
    player?.pause()
    askedToPlay = false
  }

  function dismiss(): void {
    wanted = null
    if (!onLockScreen) return
    player?.clearLockScreenControls()
    onLockScreen = false
  }

  function setRate(next: number): void {
    rate = next
    player?.setPlaybackRate(rate, PITCH_QUALITY)
  }

  return { load, play, pause, seek: async (positionSec) => player?.seekTo(positionSec, 0, 0), setRate, dismiss, subscribe }
}
