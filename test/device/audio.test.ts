import { createAudioPlayer } from 'expo-audio'
import { Platform } from 'react-native'

import { createAudio } from '@/src/device/audio'
import { createEmitter } from '@/src/utils/observable'

// Babel compiles the import from react-native to this path.
jest.mock('react-native-web/dist/exports/Platform', () => ({}))
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: async () => {} }))

const episode = (title) => ({ uri: `file:///${title}.mp3`, headers: {}, title, artist: 'Show', artworkUri: null })

async function setUp(system) {
  Platform.OS = system
  const { emit, subscribe } = createEmitter()
  const methods = ['play', 'pause', 'replace', 'seekTo', 'setPlaybackRate', 'setActiveForLockScreen', 'updateLockScreenMetadata']
  const native = {
    ...Object.fromEntries(methods.map((name) => [name, jest.fn()])),
    addListener: (_, listener) => ({ remove: subscribe(listener) })
  }
  createAudioPlayer.mockReturnValue(native)

  function send(change) {
    const status = { isLoaded: true, playing: false, isBuffering: false, currentTime: 0, duration: 60, playbackRate: 1, ...change }
    Object.assign(native, status, { currentStatus: status })
    emit({ didJustFinish: false, error: null, ...status })
  }

  const player = createAudio()
  const heard = []
  player.subscribe((status) => heard.push(status))
  await player.load(episode('One'))
  return { player, native, send, emit, heard }
}

test('makes no native player until something is loaded', () => {
  createAudioPlayer.mockClear()
  const player = createAudio()
  player.setRate(2)
  player.pause()
  expect(createAudioPlayer).not.toHaveBeenCalled()
})

test('takes the lock screen at the first play, and afterwards only changes what it shows', async () => {
  const { player, native } = await setUp('ios')
  expect(native.setActiveForLockScreen).not.toHaveBeenCalled()
  player.play()
  await player.load(episode('Two'))
  player.play()
  expect(native.setActiveForLockScreen.mock.calls).toMatchObject([[true, { title: 'One' }, { isLiveStream: false }]])
  expect(native.updateLockScreenMetadata.mock.calls).toMatchObject([[{ title: 'Two' }]])
})

test('says nothing of the previous source once the next is asked for', async () => {
  const { player, send, heard } = await setUp('android')
  const loading = player.load(episode('Two'))
  send({ currentTime: 60, didJustFinish: true })
  await loading
  send({ isLoaded: false, duration: 0 })
  expect(heard).toMatchObject([{ loaded: false, positionSec: 0, justFinished: false }])
})

test('stays loaded while Android rebuffers, and takes audio focus back each time the sound returns', async () => {
  const { native, send, heard } = await setUp('android')
  for (const change of [{ playing: true }, { playing: true }, { isLoaded: false, isBuffering: true }, { playing: true }]) send(change)
  expect(heard[2]).toMatchObject({ loaded: true, playing: false, buffering: true })
  expect(native.play).toHaveBeenCalledTimes(2)
})

test('a late event does not undo a pause', async () => {
  const { native, send, emit, heard } = await setUp('android')
  send({ playing: false })
  emit({ playing: true, didJustFinish: false, error: null })
  expect(heard.at(-1).playing).toBe(false)
  expect(native.play).not.toHaveBeenCalled()
})

test('puts the speed back when iOS resumes without it', async () => {
  const { player, native, send } = await setUp('ios')
  player.setRate(1.2)
  native.setPlaybackRate.mockClear()
  send({ playing: true, playbackRate: Math.fround(1.2) })
  send({ playing: true, playbackRate: 1 })
  expect(native.setPlaybackRate.mock.calls.map(([rate]) => rate)).toEqual([1.2])
})

test('reports an ending once, however often the player repeats it', async () => {
  const { send, heard } = await setUp('web')
  send({ playing: true, didJustFinish: true })
  send({ didJustFinish: true })
  expect(heard).toMatchObject([{ playing: false, justFinished: true }, { justFinished: false }])
})

test('a broken stream fails and does not finish', async () => {
  const { send, heard } = await setUp('android')
  send({ playing: true, currentTime: 30 })
  send({ isLoaded: false, currentTime: 30, error: 'Source error' })
  expect(heard[1]).toMatchObject({ failed: true, loaded: false, justFinished: false, positionSec: 30 })
})

test('stays paused when iOS refuses to play during a call', async () => {
  const { player, native, send, heard } = await setUp('ios')
  send({ currentTime: 30 })
  native.play.mockImplementation(() => {
    throw new Error('Session activation failed')
  })
  player.play()
  expect(heard[1]).toMatchObject({ loaded: true, playing: false, failed: false, positionSec: 30 })
})
