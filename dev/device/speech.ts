import type { Speech } from '@/src/types/device'

import { record } from '../log'

// About 170 words a minute.
const MS_PER_CHARACTER = 60

let finishSentence = (): void => {}

/** Silent, since Chromium often has no voices: it logs each sentence and takes as long as saying it would. */
export const speech: Speech = {
  speak(text, language, rate) {
    record('speech', `(${language}) ${text}`)
    return new Promise((resolve) => {
      finishSentence = resolve
      setTimeout(resolve, (text.length * MS_PER_CHARACTER) / rate)
    })
  },
  stop: () => finishSentence()
}
