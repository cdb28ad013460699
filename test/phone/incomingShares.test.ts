import { screen } from '@testing-library/react-native'
import native from 'expo-sharing/build/SharingNativeModule'
import { Linking } from 'react-native'

import { sharing } from '@/src/device/sharing'

import { openApp, press, step } from './app'

jest.mock('expo-sharing/build/SharingNativeModule', () => {
  const module = { payloads: [], getSharedPayloads: () => module.payloads, clearSharedPayloads: () => void (module.payloads = []) }
  return module
})

const SHARE_LINK = 'haversack://expo-sharing'
const starred = (app) => app.items({ scope: { kind: 'starred' } })

test('a share that starts the app fills in Add Source, and is saved only by a tap', async () => {
  native.payloads = [
    { shareType: 'text', mimeType: 'text/plain', value: 'Walking the estuary' },
    { shareType: 'url', mimeType: 'text/html', value: 'https://paper.example/caf%C3%A9?a=%26' }
  ]
  const app = await openApp({ link: SHARE_LINK, sharing })
  expect(screen.getByDisplayValue('https://paper.example/caf%C3%A9?a=%26')).toBeTruthy()
  expect([native.payloads, await starred(app), app.device.web.requests.filter(({ url }) => url.includes('paper'))]).toEqual([[], [], []])

  await press('Save for later')
  expect(await starred(app)).toMatchObject([{ link: 'https://paper.example/caf%C3%A9?a=%26' }])
  expect(screen.getByText('Saved to Starred')).toBeTruthy()
})

test('each share that comes while the app runs is shown', async () => {
  await openApp({ sharing })
  const [, onLink] = Linking.addEventListener.mock.lastCall
  for (const url of ['https://paper.example/one', 'https://paper.example/two']) {
    native.payloads = [{ shareType: 'text', mimeType: 'text/plain', value: `${url}\nWorth a read` }]
    await step(() => onLink({ url: SHARE_LINK }))
    expect(screen.getByDisplayValue(url)).toBeTruthy()
  }
})
