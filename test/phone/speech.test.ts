import native from 'expo-speech/build/ExponentSpeech'
import { Platform } from 'react-native'

import { speech } from '@/src/device/speech'

jest.mock('expo-speech/build/ExponentSpeech', () =>
  Object.assign(new (jest.requireActual('node:events'))(), { maxSpeechInputLength: 10, speak: jest.fn(), stop: jest.fn() })
)

async function answer(event) {
  native.emit(`Exponent.speaking${event}`, { id: native.speak.mock.lastCall[0] })
  await Promise.resolve()
}

beforeEach(() => native.speak.mockClear())

test("gives the language and the speed in each system's own terms", async () => {
  const spoken = speech.speak('Olá', 'pt-BR', 1.75)
  await answer('Done')
  await spoken
  expect(native.speak.mock.lastCall[2]).toMatchObject(
    Platform.OS === 'ios' ? { language: 'pt-BR', rate: 1.25 } : { language: 'pt', rate: 1.75 }
  )
})

test('says a long text in parts, and no more of them once it is stopped', async () => {
  const spoken = speech.speak('a'.repeat(30), 'en', 1)
  await answer('Done')
  speech.stop()
  await answer('Stopped')
  await spoken
  expect([native.speak.mock.calls.length, native.stop.mock.calls.length]).toEqual([2, 1])
})

test('fails on a phone that has no voice', async () => {
  const spoken = speech.speak('Hello', 'en', 1)
  await answer('Error')
  await expect(spoken).rejects.toThrow()
})
