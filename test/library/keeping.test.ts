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

test.each([
  ['left half read', (guid) => app.leaveHalfRead(guid)],
  ['marked played', async (guid) => app.library.setPlayed(await app.ids(guid), true)]
])('an old item that was %s stays for the chosen days from then', async (_, use) => {
  await app.settings.update({ keepReadDays: 90 })
  await app.subscribe([aged(200, episode('old'))])
  await app.publish([article('new')])
  await use('old')
  await liveFor(89)
  expect(await guids()).toEqual(['new', 'old'])
  await liveFor(2)
  expect(await guids()).toEqual(['new'])
})

test('downloading an old read article by hand keeps it for the chosen days, and auto-download does not', async () => {
  await app.subscribe([aged(100, article('mine')), aged(101, article('automatic'))], { autoDownload: 'articles' })
  await app.download('mine')
  await app.markRead('mine', 'automatic')
  await liveFor(29)
  expect(await guids()).toEqual(['mine'])
  await liveFor(2)
  expect(await guids()).toEqual([])
})

test('an episode that has moved to its feed’s next page stays', async () => {
  const channel = { more: '<atom:link xmlns:atom="http://www.w3.org/2005/Atom" rel="next" href="https://site.example/2.xml"/>' }
  await app.subscribe([aged(100, episode('old'))], { channel })
  await app.publish([episode('new')], { channel })
  await app.markRead('old')
  await liveFor(1)
  expect(await guids()).toEqual(['new', 'old'])
})

test('a withdrawn episode stays while its download waits, and not once that has failed', async () => {
  await app.subscribe([aged(100, episode('old'))], { autoDownload: 'episodes' })
  await app.publish([article('new')])
  await app.markRead('old')
  await app.connect('cellular')
  await liveFor(1)
  expect(await guids()).toEqual(['new', 'old'])
  await app.connect('wifi')
  for (let day = 0; day < 5; day++) await liveFor(1)
  expect(await guids()).toEqual(['new'])
})

test('a played episode that is marked unread keeps its download', async () => {
  await app.subscribe(app.offer([episode('again')]))
  await app.download('again').then(app.scheduler.runInBackground)
  await app.library.setPlayed(await allIds(), true)
  await app.library.setRead(await allIds(), false)
  await liveFor(40)
  expect(await app.inState('cached')).toEqual(['again'])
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

test('marking an article unread starts its days again', async () => {
  await app.settings.update({ keepUnreadDays: 30 })
  await app.subscribe([article('again'), article('ignored')])
  await liveFor(20)
  for (const read of [true, false]) await app.library.setRead(await app.ids('again'), read)
  await liveFor(20)
  expect(await guids()).toEqual(['again'])
})

test.each([
  ['a new library', 'INCREMENTAL'],
  ['one from the first version', 'NONE']
])('the space of deleted items is given back in %s', async (_, shrinking) => {
  app.device.sql.raw.exec(`PRAGMA auto_vacuum = ${shrinking}; VACUUM`)
  const empty = await libraryBytes(app.db)
  const id = await app.subscribe(numbered(1500, (index) => article(`post${index}`)))
  expect(await libraryBytes(app.db)).toBeGreaterThan(10 * empty)
  await app.cleanUp.deleteFeed(id)
  expect(await libraryBytes(app.db)).toBeLessThan(1.1 * empty)
})
