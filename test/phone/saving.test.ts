import { fireEvent, screen } from '@testing-library/react-native'
import native from 'expo-sharing/build/SharingNativeModule'
import { Linking } from 'react-native'

import { closeOverlay } from '@/src/context/overlays'
import { sharing } from '@/src/device/sharing'

import { episode } from '../support/offline'
import { openApp, press, step, visit } from './app'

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

test("a link in show notes is saved by a long press, or from the Player's menu", async () => {
  const app = await openApp()
  const html = '<p><a href="https://paper.example/map">The map</a>, and <a href="https://paper.example/book">the <i>book</i></a></p>'
  await step(() => app.publish([episode('walks', { html })]))
  await visit(`/player/${(await app.item('walks')).id}`)
  await step(() => fireEvent(screen.getByRole('link', { name: 'The map' }), 'longPress'))
  await press(/Save for later/)
  // A sheet has no size here, so it never finishes sliding away.
  await step(closeOverlay)
  await press('More options')
  await press(/Save a link/)
  await press(/the book/)
  expect((await starred(app)).map(({ link }) => link).sort()).toEqual(['https://paper.example/book', 'https://paper.example/map'])
})

test('a note whose screen goes away under it can still be saved', async () => {
  const app = await openApp()
  await visit(`/player/${(await app.item('tides')).id}`)
  await press('Bookmark')
  await press('Add note')
  await step(() => fireEvent.changeText(screen.getByLabelText('Note'), 'Hear this again.'))
  await visit('/settings')
  expect(screen.getByText('Note not saved')).toBeTruthy()
  await press('Save')
  expect(await app.db.query('SELECT comment FROM highlights')).toEqual([{ comment: 'Hear this again.' }])
})
