import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { router } from 'expo-router'
import { Linking } from 'react-native'

import { App } from '@/src/App'
import { Page } from '@/src/device/Page'
import { createVideo } from '@/src/device/video'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'
import { article, episode } from '../support/offline'

const complaints = jest.spyOn(console, 'error')
let clock

/** A browser draws these, and a phone does not. */
const textOutsideText = (node) =>
  typeof node === 'string' ? node : node.type === 'Text' ? [] : (node.children ?? []).flatMap(textOutsideText)

/** Does something, lets the app come to rest, and checks that a phone could draw the result. */
export async function step(action = () => {}) {
  await act(async () => void action())
  // Each render can start a query whose answer leads to another.
  for (let round = 0; round < 6; round++) {
    // The device's clock times the pause between two reloads of the queries.
    void clock.advance(50)
    await act(() => jest.advanceTimersByTimeAsync(50))
  }
  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([])
  expect(complaints).not.toHaveBeenCalled()
}

export const visit = (route) => step(() => router.navigate(route))
export const press = (name) => step(() => fireEvent.press(screen.getAllByRole('button', { name })[0]))

/** The whole app on a fake device, with a blog and a podcast. */
export async function openApp({ link = null, ...parts } = {}) {
  complaints.mockClear()
  getLinkingURL.mockReturnValue(link)
  Linking.getInitialURL.mockResolvedValue(link)
  const app = await startApp(createFakeDevice(parts))
  clock = app.device.clock
  await app.subscribe([article('river')])
  await app.subscribe([episode('tides', { duration: 600, html: '<p>From 1:30 on, <b>waves</b>.</p>' })], {
    url: 'https://show.example/rss',
    channel: { title: 'Sea Radio' }
  })
  render(<App runtime={app.runtime} views={{ Page, Video: createVideo().View }} />)
  await step()
  return app
}
