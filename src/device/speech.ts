import { maxSpeechInputLength, speak, stop } from 'expo-speech'
import { Platform } from 'react-native'

import type { Speech } from '@/src/types/device'

function say(text: string, language: string, rate: number): Promise<'done' | 'stopped'> {
  return new Promise((resolve, reject) =>
    speak(text, {
      // Android takes a whole tag such as pt-BR for an unknown language.
      language: Platform.OS === 'android' ? language.split('-')[0] : language,
      // Above normal, iOS's scale is far steeper than the speed that it stands for.
      rate: Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate,
      // In the app's own audio session, an iPhone's silent switch would mute the voice.
      useApplicationAudioSession: false,
      onDone: () => resolve('done'),
      onStopped: () => resolve('stopped'),
      onError: reject
    })
  )
}

export const speech: Speech = {
  async speak(text, language, rate) {
    // Android never answers for a longer text.
    for (let start = 0; start < text.length; start += maxSpeechInputLength) {
      if ((await say(text.slice(start, start + maxSpeechInputLength), language, rate)) === 'stopped') return
    }
  },
  stop: () => void stop()
}
