import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { episode, launchWith } from '../support/offline'

const TIDE = { guid: 'tide', title: 'La marée', html: '<p>La mer monte. Le vent tombe.</p><pre>x = 1</pre><p>Il pleut très fort.</p>' }

let app, playback, speech, audio
beforeEach(async () => {
  app = await launchWith([TIDE, episode('one', { html: 'Des notes.' }), episode('two')], { channel: { more: '<language>fr</language>' } })
  ;({ speech, audio } = app.device)
  playback = app.playback
})

const said = () => speech.spoken.map(({ text }) => text)
async function hear(count) {
  for (let heard = 0; heard < count; heard++) await speech.finishSentence()
}

test("the title and each sentence are spoken in turn, in the article's language, and it is then read", async () => {
  await app.play('tide')
  await hear(4)
  expect(speech.spoken).toEqual(
    ['La marée', 'La mer monte.', 'Le vent tombe.', 'Il pleut très fort.'].map((text) => ({ text, language: 'fr', rate: 1 }))
  )
  expect([playback.get(), await app.item('tide')]).toMatchObject([null, { read: true, played: false, readProgress: 0 }])
})

test('it starts from a paragraph, and tells which sentence it is saying', async () => {
  await playback.readAloud(await app.id('tide'), 1)
  expect(playback.get()).toMatchObject({ isSpoken: true, state: 'playing', sentence: { paragraph: 2, text: 'Il pleut très fort.' } })
})

test('after a pause the sentence starts again, once however often Play is tapped', async () => {
  await app.play('tide')
  await hear(1)
  await playback.pause()
  await Promise.all([app.play('tide'), app.play('tide')])
  expect(said()).toEqual(['La marée', 'La mer monte.', 'La mer monte.'])
})

test('its place outlasts a restart', async () => {
  await app.play('tide')
  await hear(2)
  await playback.pause()
  app = await app.restart()
  expect(app.playback.get()).toMatchObject({ itemId: await app.id('tide'), isSpoken: true, state: 'paused' })
  await app.play('tide')
  expect(app.device.speech.spoken.at(-1).text).toBe('Le vent tombe.')
})

test('skips move by sentences, and stop at either end', async () => {
  await app.play('tide')
  for (const seconds of [15, 15, -15]) await playback.skip(await app.item('tide'), seconds)
  expect(said()).toEqual(['La marée', 'Il pleut très fort.', 'Il pleut très fort.', 'La marée'])
})

test('the voice and an episode never sound together', async () => {
  await Promise.all([app.play('one'), app.play('tide')])
  expect([audio.status.playing, audio.isOnLockScreen, said()]).toEqual([false, false, ['La marée']])
  await app.play('one')
  await hear(1)
  expect([audio.status.playing, said()]).toEqual([true, ['La marée']])
})

test('an article takes its turn in Up next', async () => {
  await app.enqueue('tide', 'two')
  await app.play('one')
  await audio.finish()
  await hear(4)
  expect([playback.get().itemId, audio.status.playing, await app.upNext()]).toEqual([await app.id('two'), true, ['two']])
})

test.each([
  ['before its turn', () => (app.device.onScreen.set(false), audio.finish())],
  ['while it is read', () => audio.finish().then(() => (app.device.onScreen.set(false), settle()))]
])('on a phone that is locked %s, the queue passes over it', async (_, lock) => {
  await app.enqueue('tide', 'two')
  await app.play('one')
  await lock()
  expect([playback.get().itemId, audio.status.playing, await app.upNext()]).toEqual([await app.id('two'), true, ['tide', 'two']])
  expect(await app.obstacles()).toEqual([{ code: 'needsScreen' }, null])
})

test('the sleep timer stops the voice', async () => {
  await app.play('tide')
  playback.sleepTimer.set(5)
  app.device.clock.jump(5 * MINUTE)
  await hear(3)
  expect(playback.get()).toMatchObject({ state: 'paused', sentence: { text: 'La mer monte.' } })
})

test("reading an episode's notes aloud leaves the episode unplayed, queued and in its place", async () => {
  await app.enqueue('one')
  await app.play('one', 90)
  await playback.readAloud(await app.id('one'))
  await hear(2)
  expect(said()).toEqual(['Story one', 'Des notes.'])
  expect([await app.item('one'), await app.upNext()]).toMatchObject([{ played: false, playPositionSec: 90 }, ['one']])
})

test.each([
  ['fails', () => (speech.fail(), settle())],
  ['never answers', () => app.device.clock.advance(MINUTE)]
])('a voice that %s is reported, and the place is kept', async (_, lose) => {
  await app.play('tide')
  await hear(1)
  await lose()
  expect(playback.get()).toMatchObject({ state: 'failed', problem: { code: 'noVoice' }, sentence: { text: 'La mer monte.' } })
})
