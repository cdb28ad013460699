import { libraryBytes } from '@/src/core/db/space'
import { createRuntime } from '@/src/core/services'
import { DAY } from '@/src/utils/time'

import { createFakeClock } from '../fakes/clock'
import { numbered } from '../feeds/helpers'
import { article, episode, launch } from '../support/offline'

let app
beforeEach(async () => void (app = await launch()))

const aged = (days, entry) => ({ ...entry, date: createFakeClock().now() - days * DAY })
const guids = async () => (await app.items()).map(({ guid }) => guid)
const allIds = async () => (await app.items()).map(({ id }) => id)

async function liveFor(days) {
  app.device.clock.jump(days * DAY)
  await app.scheduler.runInBackground()
}

test('a show that is marked read keeps every episode that it lists, searchable, and loses only played downloads', async () => {
  const listed = app.offer([aged(100, episode('played')), aged(200, episode('unplayed')), aged(300, episode('streamed'))])
  await app.subscribe([...listed, aged(400, episode('withdrawn'))])
  await app.download('played', 'unplayed')
  await app.publish(listed)
  await app.library.setRead(await allIds(), true)
  await app.library.setPlayed(await app.ids('played'), true)
  await liveFor(1)
  await liveFor(30)
  expect([await guids(), await app.inState('cached')]).toEqual([['played', 'unplayed', 'streamed'], ['unplayed']])
  expect([await app.item('played'), ...(await app.search('streamed'))]).toMatchObject([{ played: true }, { read: true }])
})

test('an old post that is opened stays for the chosen days from then', async () => {
  await app.subscribe([aged(40, article('post'))])
  await app.reader.open(await app.id('post')).then(app.reader.close)
  await liveFor(29)
  expect(await guids()).toEqual(['post'])
  await liveFor(2)
  expect(await guids()).toEqual([])
})

test('a half-read article is held for 30 days, and not for ever', async () => {
  await app.settings.update({ keepReadDays: 7 })
  await app.subscribe([aged(40, article('post'))])
  await app.leaveHalfRead('post')
  await liveFor(29)
  expect(await guids()).toEqual(['post'])
  await liveFor(2)
  expect(await guids()).toEqual([])
})

test('no change of the read mark touches played', async () => {
  await app.subscribe([episode('one')])
  await app.play('one').then(() => app.device.audio.finish())
  for (const read of [false, true]) {
    await app.library.setRead(await allIds(), read)
    expect(await app.item('one')).toMatchObject({ read, played: true })
  }
})

test('when the settings cannot be read, the app does not start, and removes and overwrites nothing', async () => {
  await app.settings.update({ keepReadDays: 90 })
  await app.subscribe([aged(40, article('post'))])
  await app.markRead('post')
  app.kill()
  jest.spyOn(app.device.settingsStore, 'get').mockRejectedValueOnce(new Error('Unreadable'))
  const runtime = createRuntime(app.device)
  await expect(runtime.services()).rejects.toThrow('Unreadable')
  await (await runtime.services()).scheduler.runInBackground()
  app = await app.restart()
  expect([await guids(), app.settings.get().keepReadDays]).toEqual([['post'], 90])
})

test('Keep unread articles counts from their arrival, and spares stars and episodes', async () => {
  await app.subscribe([aged(100, article('plain')), aged(101, article('starred')), aged(102, episode('show'))])
  await app.library.setStarred(await app.ids('starred'), true)
  await liveFor(400)
  expect(await guids()).toHaveLength(3)
  await app.subscribe([aged(103, article('archive'))], { url: 'https://other.example/feed.xml' })
  await app.settings.update({ keepUnreadDays: 30 })
  await liveFor(1)
  expect(await guids()).toEqual(['starred', 'show', 'archive'])
})

test('the space of deleted items is given back', async () => {
  const empty = await libraryBytes(app.db)
  const id = await app.subscribe(numbered(1500, (index) => article(`post${index}`)))
  expect(await libraryBytes(app.db)).toBeGreaterThan(10 * empty)
  await app.cleanUp.deleteFeed(id)
  expect(await libraryBytes(app.db)).toBeLessThan(1.1 * empty)
})
