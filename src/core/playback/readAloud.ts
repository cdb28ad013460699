import { sentencesOf } from '@/src/core/articles/sentences'
import { spokenLanguage } from '@/src/core/articles/spokenLanguage'
import { parseHtml } from '@/src/core/articles/tree'
import { i18n } from '@/src/locales/i18n'
import { isAudible } from './nowPlaying'
import type { Playback } from './playback'
import type { Observable, Speech } from '@/src/types/device'
import { Failure } from '@/src/utils/failure'
import { createStore } from '@/src/utils/observable'

const SENTENCES_TO_JUDGE_LANGUAGE = 20

interface Reading {
  itemId: string
  speaking: boolean
  sentences: string[]
  index: number
  language: string
}

export interface ReadAloud extends Observable<Reading | null> {
  /** Like `resume`, resolves when the voice stops for any reason. */
  start(article: { itemId: string; title: string; html: string; language: string | null }): Promise<void>
  resume(): Promise<void>
  pause(): void
  stop(): void
}

/** Android's voice cannot pause, so text goes to it a sentence at a time, and resuming starts the sentence again. */
export function createReadAloud({ speech, playback }: { speech: Speech; playback: Playback }): ReadAloud {
  const reading = createStore<Reading | null>(null)

  function silence(next: Reading | null): void {
    const wasSpeaking = reading.get()?.speaking
    reading.set(next)
    if (wasSpeaking) speech.stop()
  }

  function pause(): void {
    const current = reading.get()
    if (current) silence({ ...current, speaking: false })
  }

  async function speakFrom(start: Reading): Promise<void> {
    const waiting = { ...start, speaking: false }
    silence(waiting)
    await playback.pause()
    if (reading.get() !== waiting) return
    for (let index = start.index; index < start.sentences.length; index++) {
      const step = { ...start, index, speaking: true }
      reading.set(step)
      try {
        await speech.speak(step.sentences[index], step.language, 1)
      } catch {
        if (reading.get() !== step) return
        pause()
        throw new Failure('noVoice')
      }
      if (reading.get() !== step) return
    }
    reading.set(null)
  }

  playback.subscribe((now) => isAudible(now) && reading.get()?.speaking && pause())

  return {
    get: reading.get,
    subscribe: reading.subscribe,
    pause,
    stop: () => silence(null),
    start({ itemId, title, html, language }) {
      const sentences = [title, ...sentencesOf(parseHtml(html))]
      const opening = sentences.slice(0, SENTENCES_TO_JUDGE_LANGUAGE).join(' ')
      return speakFrom({ itemId, sentences, index: 0, speaking: true, language: spokenLanguage(opening, language, i18n.language) })
    },
    async resume() {
      const current = reading.get()
      if (current && !current.speaking) await speakFrom(current)
    }
  }
}
