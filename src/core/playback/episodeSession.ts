import type { Database } from '@/src/core/db/database'
import type { Device, MediaPlayer } from '@/src/types/device'
import type { Problem } from '@/src/types/records'
import { Failure, problemOf } from '@/src/utils/failure'
import { LIMITS } from '@/src/utils/limits'
import { isVideo } from '@/src/utils/listening'
import { MINUTE, SECOND } from '@/src/utils/time'

import { type LoadedSource, loadSource, type Outcome, type SourceStatus } from './loadedSource'
import type { Session, SessionEvents } from './session'
import { CHECK_EVERY, createSilenceWatch } from './silenceWatch'
import { fileSource, isTemporary, type Source, type SourceParts, streamProblem, streamSource } from './sources'
import { createTimeline } from './timeline'
import { saveFileDuration, type Track } from './track'

const FIRST_RETRY_AFTER = 10 * SECOND
const RETRY_AFTER_BREAK = 4 * SECOND
/** Long enough for a slow link to get started. */
const RETRY_EVERY = 30 * SECOND
/** Sound that came back any later would take the listener by surprise. */
const RESUME_WITHIN = 10 * MINUTE
/** The video library pauses by itself as the app leaves the screen, and may say so first. */
const LEAVING_TAKES = SECOND

export interface EpisodeParts extends SourceParts, Pick<Device, 'audio' | 'video' | 'clock' | 'onScreen'> {
  db: Database
  report(error: unknown): void
}

/** Keeps an episode sounding: it chooses the source and the player, notices silence, and connects again. */
export function openEpisode(parts: EpisodeParts, track: Track, { onProgress, onFinish }: SessionEvents): Session {
  const { db, audio, video, clock, network, onScreen, report } = parts
  const { item } = track
  const timeline = createTimeline(track, (durationSec) => saveFileDuration(db, item.id, durationSec).catch(report))
  const silence = createSilenceWatch(clock, onSilence)
  let { rate } = track
  let state: SourceStatus['state'] = 'paused'
  let loaded: LoadedSource | null = null
  let attempt = new AbortController()
  /** The length of silence at which to connect again. */
  let retryAt = Infinity
  let stoppedAt = -Infinity
  /** What the listener is told, and before that the likeliest reason for the silence. */
  let problem: Problem | undefined
  let cause: Problem | undefined
  let hasBroken = false
  let hasStalled = false
  let isFileBad = false

  const publish = (): void => onProgress({ ...timeline.get(), state: problem ? 'failed' : state, problem, isLoaded: !!loaded })
  const fittingPlayer = (): MediaPlayer => (isVideo(item) && onScreen.get() ? video : audio)
  const mayResume = (): boolean => silence.silentFor() < RESUME_WITHIN

  function unload(): void {
    attempt.abort()
    loaded?.close()
    loaded = null
  }

  async function findSource(signal: AbortSignal): Promise<Source> {
    const file = isFileBad && network.get() !== 'offline' ? null : await fileSource(parts, item.id)
    return file ?? streamSource(parts, item.id, signal)
  }

  /** What is loaded stays until there is something to take its place, since it may still have sound buffered. */
  function connect(): void {
    attempt.abort()
    const { signal } = (attempt = new AbortController())
    findSource(signal).then(
      (source) => {
        if (signal.aborted) return
        const player = fittingPlayer()
        loaded?.close()
        if (player === video) audio.dismiss()
        loaded = loadSource(
          player,
          source,
          { rate, playing: state !== 'paused' },
          { onLoad, onStatus, onEnd: (outcome) => onEnd(outcome, source) }
        )
      },
      (error) => signal.aborted || explain(problemOf(error))
    )
  }

  function explain(reason: Problem): void {
    if (isTemporary(reason)) cause = reason
    else fail(reason)
  }

  /** Stops trying. A download that completes still brings the sound back. */
  function fail(reason: Problem): void {
    unload()
    retryAt = Infinity
    problem = reason
    publish()
  }

  function expectSound(): void {
    if (state !== 'playing' || problem) state = 'waiting'
    problem = cause = undefined
    hasBroken = hasStalled = false
    retryAt = FIRST_RETRY_AFTER
    silence.restart()
  }

  function pause(): void {
    state = 'paused'
    problem = undefined
    silence.stop()
    loaded?.setPlaying(false)
    publish()
  }

  function setState(next: typeof state): void {
    // A stream that has stalled may never report an error.
    if (state === 'playing' && next === 'waiting') preferFile().catch(report)
    state = next
  }

  function onSilence(): void {
    // A late timer, or a clock that was put forward, is no sign of a long silence. After a stall, only sound ends it.
    if (state === 'playing' && !hasStalled) silence.restart(CHECK_EVERY)
    setState('waiting')
    hasStalled = true
    if (!problem && silence.silentFor() >= LIMITS.silenceSec * SECOND) {
      problem = network.get() === 'offline' ? { code: 'offline' } : (cause ?? { code: 'timeout', value: LIMITS.silenceSec })
      // Only a paused player shows Play on the lock screen.
      if (loaded?.isReady()) unload()
    }
    if (!mayResume()) {
      unload()
      silence.stop()
    } else if (silence.silentFor() >= retryAt) {
      retryAt = silence.silentFor() + RETRY_EVERY
      connect()
    }
    publish()
  }

  function onLoad(fileSec: number): number {
    const verdict = timeline.load(fileSec)
    if (verdict === 'tooShort') {
      isFileBad ||= !!loaded?.source.isLocal
      fail({ code: 'endedEarly' })
    } else if (verdict === 'pastEnd') {
      pause()
      report(new Failure('pastEnd'))
    } else publish()
    return timeline.get().positionSec
  }

  function onStatus(status: SourceStatus): void {
    if (timeline.follow(status.positionSec, status.durationSec)) return finish()
    if (status.state === 'paused') {
      if (state !== 'paused') stoppedAt = clock.now()
      silence.stop()
    } else if (state === 'paused' || status.isHeard) expectSound()
    setState(status.state)
    publish()
  }

  function onEnd(outcome: Outcome, source: Source): void {
    loaded = null
    const ending = outcome === 'ended' && timeline.end(source.isLocal)
    if (ending === 'whole') return finish()
    if (state === 'paused') return publish()
    if (outcome === 'unseekable') return fail({ code: 'unseekable' })
    state = 'waiting'
    publish()
    // Android stops timers off screen, so the first new attempt waits for none.
    if (!hasBroken && ending !== 'notice') connect()
    else if (source.isLocal || outcome === 'ended') {
      isFileBad ||= source.isLocal
      fail({ code: outcome === 'ended' ? 'endedEarly' : 'unplayable' })
    } else {
      const { signal } = attempt
      retryAt = silence.silentFor() + (problem ? RETRY_EVERY : RETRY_AFTER_BREAK)
      void streamProblem(parts, item.id, signal).then((reason) => signal.aborted || explain(reason))
    }
    hasBroken = true
  }

  /** Goes over to a download that has completed, but in the middle of a sentence only when the stream is about to be lost. */
  async function preferFile(): Promise<void> {
    const { signal } = attempt
    if (isFileBad || loaded?.source.isLocal || !(await fileSource(parts, item.id))) return
    if (signal === attempt.signal && !loaded?.source.isLocal && mayResume()) reconnect()
  }

  function reconnect(): void {
    expectSound()
    connect()
    publish()
  }

  function onNetworkChange(): void {
    const isRetrying = retryAt < Infinity && (problem || state === 'waiting')
    if (isRetrying && mayResume() && network.get() !== 'offline') reconnect()
    else preferFile().catch(report)
  }

  /** A video's sound goes on in the audio player while there is no screen for its picture. */
  function onScreenChange(isOnScreen: boolean): void {
    if (!isVideo(item) || problem) return
    if (mayResume() || (!isOnScreen && clock.now() - stoppedAt < LEAVING_TAKES)) reconnect()
    else if (isOnScreen && loaded?.player === audio) connect()
  }

  const subscriptions = [
    network.subscribe(onNetworkChange),
    onScreen.subscribe(onScreenChange),
    db.onChange((topics) => topics.includes('items') && (problem || state === 'waiting') && preferFile().catch(report))
  ]

  function close(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    silence.stop()
    unload()
  }

  function finish(): void {
    close()
    onFinish()
  }

  return {
    pause,
    close,
    player: () => loaded?.player ?? null,
    play() {
      loaded?.setPlaying(true)
      if (!loaded || hasStalled) return reconnect()
      expectSound()
      publish()
      preferFile().catch(report)
    },
    seek(positionSec) {
      timeline.seek(positionSec)
      loaded?.seek(timeline.get().positionSec)
      publish()
    },
    setRate(next) {
      rate = next
      loaded?.setRate(rate)
    }
  }
}
