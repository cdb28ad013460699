import { maxSpeechInputLength, speak, stop } from 'expo-speech'
import { Platform } from 'react-native'

import type { Speech } from '@/src/types/device'

function say(text: string, language: string): Promise<'done' | 'stopped'> {
  return new Promise((resolve, reject) =>
    speak(text, {
      // Android takes a whole tag such as pt-BR for an unknown language.
      language: Platform.OS === 'android' ? language.split('-')[0] : language,
      // In the app's own audio session, an iPhone's silent switch would mute the voice.
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject
    })
  )
}

export const speech: Speech = {
  async speak(text, language) {
    // Android never answers for a longer text.
    for (let start = 0; start < text.length; start += maxSpeechInputLength) {
      if ((await say(text.slice(start, start + maxSpeechInputLength), language)) === 'stopped') return
    }
  },
  stop: () => void stop()
}
