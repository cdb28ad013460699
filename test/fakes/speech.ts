import { settle } from './clock'

export function createFakeSpeech() {
  const spoken = []
  let current = null
  return {
    spoken,
    speak(text, language, rate) {
      spoken.push({ text, language, rate })
      return new Promise((resolve, reject) => (current = { resolve, reject }))
    },
    stop: () => current?.resolve(),
    finishSentence: () => (current.resolve(), settle()),
    fail: () => current.reject(new Error('no voice'))
  }
}
