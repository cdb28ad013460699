import type { Device, Unsubscribe } from '@/src/types/device'
import type { Problem } from '@/src/types/records'
import { LIMITS } from '@/src/utils/limits'
import { indexAt } from '@/src/utils/listening'
import { SECOND } from '@/src/utils/time'

import type { Script } from './script'
import type { Session, SessionEvents } from './session'
import type { Track } from './track'

/** How many times its estimate a sentence may take, before the voice is held to have hung. */
const SLOWEST_VOICE = 4

/** Android's voice cannot pause, so text goes to it a sentence at a time, and resuming starts the sentence again. */
export function openSpeech(
  { speech, clock, onScreen }: Pick<Device, 'speech' | 'clock' | 'onScreen'>,
  track: Track,
  { sentences, language, durationSec }: Script,
  { onProgress, onFinish }: SessionEvents
): Session {
  let { rate } = track
  let index = Math.max(indexAt(sentences, track.positionSec), 0)
  /** Set for as long as a sentence is being said. */
  let cancelDeadline: Unsubscribe | null = null

  function publish(problem?: Problem): void {
    const sentence = sentences.at(index)
    const state = problem ? 'failed' : cancelDeadline ? 'playing' : 'paused'
    onProgress({ state, positionSec: sentence?.startSec ?? 0, durationSec, problem, sentence })
  }

  function silence(): void {
    if (!cancelDeadline) return
    cancelDeadline()
    cancelDeadline = null
    speech.stop()
  }

  function stop(problem?: Problem): void {
    silence()
    publish(problem)
  }

  function speak(): void {
    silence()
    if (index >= sentences.length) return finish()
    const { text, startSec } = sentences[index]
    const lengthSec = ((sentences.at(index + 1)?.startSec ?? durationSec) - startSec) / rate
    const own = clock.after((LIMITS.silenceSec + lengthSec * SLOWEST_VOICE) * SECOND, () => stop({ code: 'noVoice' }))
    cancelDeadline = own
    publish()
    speech.speak(text, language, rate).then(
      () => cancelDeadline === own && speakNext(),
      () => cancelDeadline === own && stop({ code: 'noVoice' })
    )
  }

  function speakNext(): void {
    cancelDeadline?.()
    cancelDeadline = null
    index++
    speak()
  }

  // Neither system promises a voice to an app that is off screen.
  const unsubscribe = onScreen.subscribe((isOnScreen) => !isOnScreen && cancelDeadline && stop({ code: 'needsScreen' }))

  function close(): void {
    unsubscribe()
    silence()
  }

  function finish(): void {
    close()
    onFinish()
  }

  return {
    close,
    player: () => null,
    play: () => void (cancelDeadline || speak()),
    pause: () => stop(),
    seek(positionSec) {
      const target = Math.max(indexAt(sentences, positionSec), 0)
      // A skip forward always leaves the sentence, however long that is.
      const isStuck = target === index && positionSec > (sentences.at(index)?.startSec ?? 0) + 1
      index = isStuck && index < sentences.length - 1 ? index + 1 : target
      if (cancelDeadline) speak()
      else publish()
    },
    setRate(next) {
      rate = next
      if (cancelDeadline) speak()
    }
  }
}
