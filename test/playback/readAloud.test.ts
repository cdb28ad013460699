import { settle } from '../fakes/clock'
import { episode, launchWith } from '../support/offline'

const ARTICLE = { itemId: '1', title: 'La marée', html: '<p>La mer monte. Le vent tombe.</p>', language: 'fr' }

let app, readAloud, speech
beforeEach(async () => {
  app = await launchWith([episode('one')])
  readAloud = app.readAloud
  speech = app.device.speech
})

const start = (changes) => (readAloud.start({ ...ARTICLE, ...changes }), settle())
const said = () => speech.spoken.map(({ text }) => text)

test("the title and each sentence are spoken in turn, in the article's language", async () => {
  await start()
  for (let count = 0; count < 3; count++) await speech.finishSentence()
  expect(speech.spoken).toEqual(['La marée', 'La mer monte.', 'Le vent tombe.'].map((text) => ({ text, language: 'fr', rate: 1 })))
  expect(readAloud.get()).toBe(null)
})

test('after a pause the sentence starts again, once however often resume is tapped', async () => {
  await start()
  await speech.finishSentence()
  readAloud.pause()
  await settle()
  expect(readAloud.get()).toMatchObject({ speaking: false, index: 1 })
  readAloud.resume()
  readAloud.resume()
  await settle()
  expect(said()).toEqual(['La marée', 'La mer monte.', 'La mer monte.'])
})

test.each(['stop', 'pause'])('a %s straight after the start keeps the voice silent', async (command) => {
  const started = start()
  readAloud[command]()
  await started
  expect(said()).toEqual([])
})

test('another article replaces the one being read', async () => {
  await start()
  await start({ itemId: '2', title: 'Le phare', html: '<p>Il brille.</p>' })
  await speech.finishSentence()
  expect(said()).toEqual(['La marée', 'Le phare', 'Il brille.'])
})

test('the voice pauses an episode, and an episode pauses the voice', async () => {
  await app.play('one')
  await start()
  expect([app.device.audio.status.playing, readAloud.get().speaking]).toEqual([false, true])
  await app.play('one')
  expect([app.device.audio.status.playing, readAloud.get().speaking]).toEqual([true, false])
})

test('the voice wins over an episode that was tapped just before it', async () => {
  app.playback.play(await app.id('one'))
  await start()
  expect([app.device.audio.status.playing, readAloud.get().speaking]).toEqual([false, true])
})

test('a voice that fails is reported, and the place is kept', async () => {
  const reading = readAloud.start(ARTICLE)
  await settle()
  await speech.finishSentence()
  speech.fail()
  await expect(reading).rejects.toMatchObject({ problem: { code: 'noVoice' } })
  expect(readAloud.get()).toMatchObject({ speaking: false, index: 1 })
})
