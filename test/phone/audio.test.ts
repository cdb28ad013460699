import AudioModule, { setAudioModeAsync } from 'expo-audio/build/AudioModule'
import { Platform } from 'react-native'

import { createAudio } from '@/src/device/audio'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'

// The native half of the library, with our patch.
jest.mock('expo-audio/build/AudioModule', () => {
  class AudioPlayer {
    static made = []
    currentStatus = {}
    listeners = new Set()
    lockScreen = { activations: 0, shown: null }
    constructor() {
      AudioPlayer.made.push(this)
    }
    addListener(_, listener) {
      this.listeners.add(listener)
      return { remove: () => this.listeners.delete(listener) }
    }
    send(change, moment) {
      Object.assign(this, Object.assign(this.currentStatus, change))
      this.listeners.forEach((listener) => listener({ ...this.currentStatus, didJustFinish: false, error: null, ...moment }))
    }
    replace(source) {
      this.source = source
      Object.assign(
        this,
        Object.assign(this.currentStatus, { isLoaded: false, playing: false, isBuffering: true, currentTime: 0, duration: 0 })
      )
    }
    setPlaybackRate(rate) {
      this.currentStatus.playbackRate = Math.fround(rate)
    }
    seekTo = jest.fn(async (currentTime) => this.send({ currentTime }))
    play = jest.fn(() => (this.currentStatus.playWhenReady = true))
    pause = () => (this.currentStatus.playWhenReady = false)
    setActiveForLockScreen = (_, shown) => (this.lockScreen = { activations: this.lockScreen.activations + 1, shown })
    updateLockScreenMetadata = (shown) => (this.lockScreen.shown &&= shown)
    clearLockScreenControls = () => (this.lockScreen.shown = null)
  }
  return { AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: jest.fn(async () => {}) }
})

const isAndroid = Platform.OS === 'android'
const READY = { isLoaded: true, isBuffering: false, duration: 60 }
const episode = (title, more) => ({ uri: `file:///${title}.mp3`, headers: {}, title, artist: 'Show', artworkUri: null, ...more })

let player, native, heard
beforeEach(async () => {
  player = createAudio()
  heard = []
  player.subscribe((status) => heard.push(status))
  await player.load(episode('One'))
  native = AudioModule.AudioPlayer.made.pop()
})

test('makes no native player until something is loaded', () => {
  const unused = createAudio()
  unused.setRate(2)
  unused.pause()
  unused.dismiss()
  expect(AudioModule.AudioPlayer.made).toEqual([])
})

test('takes the lock screen once, and afterwards only changes what it shows', async () => {
  await player.load(episode('Two'))
  expect(native.lockScreen).toMatchObject({ activations: 1, shown: { title: 'Two' } })
})

test('leaves the lock screen when it is dismissed, and comes back for the next episode', async () => {
  player.dismiss()
  expect(native.lockScreen.shown).toBeNull()
  await player.load(episode('Two'))
  expect(native.lockScreen).toMatchObject({ activations: 2, shown: { title: 'Two' } })
})

test('stays off the lock screen when it is dismissed while it loads', async () => {
  const loading = player.load(episode('Two'))
  player.dismiss()
  await loading
  expect(native.lockScreen.shown).toBeNull()
})

test('asks for the sound to itself, also off screen', () => {
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix'
  })
})

test.each([
  ['file:///cover.jpg', 'file:///cover.jpg'],
  ['https://show.example/cover.jpg', 'https://show.example/cover.jpg'],
  [null, isAndroid ? 'file:///dev/null' : undefined]
])('shows the artwork %s as %s', async (artworkUri, artworkUrl) => {
  await player.load(episode('Two', { artworkUri }))
  expect(native.lockScreen.shown.artworkUrl).toBe(artworkUrl)
})

test('escapes an address that the system would refuse', async () => {
  await player.load(episode('Two', { uri: 'https://show.example/[2].mp3', headers: { Accept: '*/*' } }))
  expect(native.source).toEqual({ uri: 'https://show.example/%5B2%5D.mp3', headers: { Accept: '*/*' } })
})

test('says nothing of the previous source once the next is asked for', async () => {
  const loading = player.load(episode('Two'))
  native.send({ currentTime: 60 }, { didJustFinish: true })
  await loading
  native.send({})
  expect(heard).toMatchObject([{ loaded: false, positionSec: 0, justFinished: false }])
})

test('stays loaded while it rebuffers, and on Android takes audio focus back each time the sound returns', () => {
  const sounding = { ...READY, playing: true }
  for (const change of [sounding, sounding, { playing: false, isLoaded: false, isBuffering: true }, sounding]) native.send(change)
  expect(heard[2]).toMatchObject({ loaded: true, playing: false, buffering: true })
  expect(native.play).toHaveBeenCalledTimes(isAndroid ? 2 : 0)
})

test('a late event does not undo a pause', () => {
  player.play()
  player.pause()
  native.send(READY, { playing: true, playWhenReady: true })
  expect(heard).toMatchObject([{ playing: false, command: undefined }])
  expect(native.currentStatus.playWhenReady).toBe(false)
})

test('puts the speed back when the system resumes without it', () => {
  player.setRate(1.2)
  native.send({ ...READY, playing: true, playbackRate: 1 })
  expect(native.currentStatus.playbackRate).toBeCloseTo(1.2)
})

test('reports an ending once, however often the player repeats it', () => {
  native.send({ ...READY, playing: true }, { didJustFinish: true })
  native.send({}, { didJustFinish: true })
  expect(heard).toMatchObject([{ playing: false, justFinished: true }, { justFinished: false }])
})

test("a broken stream fails without finishing, and a headset's buttons still get through", () => {
  player.play()
  native.send({ ...READY, playing: true, currentTime: 30 })
  native.send({ isLoaded: false, playing: false }, { error: 'Source error' })
  expect(heard[1]).toMatchObject({ failed: true, loaded: false, justFinished: false, positionSec: 30 })
  player.pause()
  for (const change of [{}, { playWhenReady: true }, {}, { playWhenReady: false }]) native.send(change)
  expect(heard.map(({ command }) => command)).toEqual([undefined, undefined, undefined, 'play', undefined, 'pause'])
})

test('stays paused when the system refuses to play during a call', () => {
  native.send({ ...READY, currentTime: 30 })
  native.play.mockImplementation(() => {
    throw new Error('Session activation failed')
  })
  player.play()
  expect(heard[1]).toMatchObject({ loaded: true, playing: false, failed: false, positionSec: 30, command: 'pause' })
})

test("in the app, a headset's Play loads a stream that was given up, and goes on from its place", async () => {
  const audio = createAudio()
  const app = await startApp(createFakeDevice({ audio }))
  const address = 'https://show.example/tides.mp3'
  app.device.web.serve(address, { status: 404 })
  await app.subscribe([{ guid: 'tides', audio: address }])
  await app.playback.play((await app.item('tides')).id)
  await jest.advanceTimersByTimeAsync(0)
  native = AudioModule.AudioPlayer.made.pop()
  const send = (...status) => (native.send(...status), jest.advanceTimersByTimeAsync(0))

  await send(READY)
  await send({ playing: true, currentTime: 30 })
  for (let attempt = 0; attempt < 2; attempt++) await send({ isLoaded: false, playing: false }, { error: 'Source error' })
  expect(app.playback.get()).toMatchObject({ state: 'failed', positionSec: 30, problem: { value: 404 } })

  await send({ playWhenReady: true })
  await send(READY)
  await send({ playing: true, currentTime: 31 })
  expect(native.seekTo.mock.calls).toEqual([[30, 0, 0]])
  expect(app.playback.get()).toMatchObject({ state: 'playing', positionSec: 31 })
  await app.playback.close()
  expect(native.lockScreen).toEqual({ activations: 1, shown: null })
})
