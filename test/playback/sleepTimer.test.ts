import { MINUTE } from '@/src/utils/time'

import { episode, launchWith } from '../support/offline'

let app, audio, sleepTimer
beforeEach(async () => {
  app = await launchWith([episode('one'), episode('two')])
  audio = app.device.audio
  sleepTimer = app.playback.sleepTimer
  await app.enqueue('two')
  await app.play('one')
})

test('it pauses on time from player events alone, whatever the speed', async () => {
  await app.playback.setSpeed(app.feedId, 1.5)
  sleepTimer.set(5)
  await audio.playFor(400)
  expect([app.playback.get().state, await app.position('one'), sleepTimer.get()]).toEqual(['paused', 450, null])
})

test('it pauses a stream that is stuck and sends no events', async () => {
  sleepTimer.set(5)
  audio.report({ buffering: true })
  await app.device.clock.advance(5 * MINUTE)
  expect([app.playback.get().state, audio.status.playing]).toEqual(['paused', false])
})

test('it runs on into the next episode', async () => {
  sleepTimer.set(5)
  await audio.playFor(200)
  await audio.finish()
  await audio.playFor(200)
  expect([app.playback.get().state, await app.position('two')]).toEqual(['paused', 100])
})

test.each(['endOfEpisode', 5])('set to %s and due as the episode ends, it starts no other', async (choice) => {
  sleepTimer.set(choice)
  app.device.clock.jump(5 * MINUTE)
  await audio.finish()
  expect([app.playback.get(), sleepTimer.get(), await app.upNext(), (await app.item('one')).played]).toEqual([null, null, ['two'], true])
})

test.each([
  ['the app', () => app.play('one')],
  ['the lock screen', () => audio.play()]
])('having run out during a pause, it does not stop a later start from %s', async (_, start) => {
  sleepTimer.set(5)
  await app.playback.pause()
  app.device.clock.jump(60 * MINUTE)
  await start()
  await audio.playFor(5)
  expect([app.playback.get().state, sleepTimer.get()]).toEqual(['playing', null])
})

test('it can be switched off', async () => {
  sleepTimer.set(5)
  sleepTimer.set(null)
  await audio.playFor(310)
  expect(app.playback.get()).toMatchObject({ state: 'playing', positionSec: 310 })
})
