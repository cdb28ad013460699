import { act, render, screen } from '@testing-library/react-native'
import { VideoPlayer } from 'expo-video/build/NativeVideoModule'
import { EventEmitter } from 'node:events'
import { createElement } from 'react'

import { createVideo } from '@/src/device/video'

function setUp() {
  const { player, View } = createVideo()
  const heard = []
  player.subscribe((status) => heard.push(status))

  async function load() {
    const events = new EventEmitter()
    const native = { currentTime: 0, duration: 0, playbackRate: 1, playing: false, play: jest.fn(), pause: jest.fn(), release: jest.fn() }
    native.addListener = (name, listener) => {
      events.on(name, listener)
      return { remove: () => events.off(name, listener) }
    }
    VideoPlayer.mockImplementation(() => native)
    await player.load({ uri: 'https://show.example/[1].mp4', headers: {} })
    return { native, events }
  }

  return { player, View, heard, load }
}

test('follows a video from loading, through a stall, to its end', async () => {
  const { heard, load } = setUp()
  const { native, events } = await load()
  // Android's value for an unknown duration.
  native.duration = -9.2e15
  events.emit('statusChange', { status: 'loading' })
  native.duration = 60
  events.emit('statusChange', { status: 'readyToPlay' })
  events.emit('playingChange', { isPlaying: true })
  native.currentTime = 20
  events.emit('statusChange', { status: 'loading' })
  events.emit('playToEnd')
  events.emit('statusChange', { status: 'idle' })
  expect(heard).toMatchObject([
    { loaded: false, buffering: true, durationSec: 0 },
    { loaded: true, buffering: false, durationSec: 60 },
    { playing: true },
    { loaded: true, buffering: true, positionSec: 20 },
    { playing: false, justFinished: true },
    { loaded: true, justFinished: false }
  ])
})

test('a failure keeps the last position', async () => {
  const { player, heard, load } = setUp()
  const { native, events } = await load()
  await player.seek(20)
  native.currentTime = 0
  events.emit('statusChange', { status: 'error' })
  expect(heard.at(-1)).toMatchObject({ failed: true, loaded: false, positionSec: 20 })
})

test('holds a new speed back until play, since setting it would start the video', async () => {
  const { player, load } = setUp()
  const { native } = await load()
  player.setRate(1.5)
  expect(native.playbackRate).toBe(1)
  player.play()
  expect(native.playbackRate).toBe(1.5)
})

test('releases the previous video and says no more about it', async () => {
  const { heard, load } = setUp()
  const first = await load()
  await load()
  first.events.emit('playToEnd')
  expect(first.native.release).toHaveBeenCalled()
  expect(heard).toEqual([])
})

test('opens an escaped address, and releases it when it is dismissed', async () => {
  const { player, load } = setUp()
  const { native } = await load()
  player.dismiss()
  player.pause()
  expect(VideoPlayer.mock.lastCall[0]).toEqual({ uri: 'https://show.example/%5B1%5D.mp4', headers: {} })
  expect([native.release.mock.calls.length, native.pause.mock.calls.length]).toEqual([1, 1])
})

test('asks for the pitch to be kept and the time to be told, which Android does not do by itself', async () => {
  const { heard, load } = setUp()
  const { native, events } = await load()
  expect(native).toMatchObject({ preservesPitch: true, timeUpdateEventInterval: 0.5 })
  events.emit('playingChange', { isPlaying: true })
  Object.assign(native, { playing: true, duration: 60, currentTime: 7 })
  events.emit('timeUpdate')
  expect(heard.at(-1)).toMatchObject({ playing: true, positionSec: 7 })
})

test('shows a picture only while it has a player that is not released', async () => {
  const { player, View, load } = setUp()
  render(createElement(View, { label: 'The Moon' }))
  await act(load)
  expect(screen.getByLabelText('The Moon').props).toMatchObject({ nativeControls: false, contentFit: 'contain' })
  act(player.dismiss)
  expect(screen.queryByLabelText('The Moon')).toBeNull()
})
