import { DAY } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { mp3 } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const configure = (options) => app.subscriptions.configure([app.feedId], options).then(settle)
const numbered = (name, length) => Array.from({ length }, (_, index) => name + index)
const justOut = (...entries) => app.offer(entries.map((entry) => ({ ...entry, date: app.device.clock.now() })))

test.each([
  ['off', []],
  ['articles', ['post']],
  ['episodes', ['show']],
  ['both', ['post', 'show']]
])('with auto-download set to %s, a refresh downloads %j', async (autoDownload, expected) => {
  app = await launchWith([], { autoDownload })
  await app.publish(justOut(article('post'), episode('show'))).then(settle)
  expect(await app.inState('cached')).toEqual(expected)
})

test('a first fetch of 900 episodes leaves all unread, announces nothing and downloads only the newest', async () => {
  app = await launchWith(
    numbered('e', 900).map((guid) => episode(guid)),
    { autoDownload: 'both', notify: true }
  )
  await app.scheduler.refreshDue()
  expect([(await app.feed(app.feedId)).unread, app.device.notifier.counts, app.transfers()]).toEqual([900, [], ['e0.mp3']])
})

test('switching auto-download on takes the 20 newest articles', async () => {
  app = await launchWith(numbered('a', 25).map((guid) => article(guid)))
  await configure({ autoDownload: 'articles' })
  expect(await app.inState('cached')).toEqual(numbered('a', 20))
})

test('what was cancelled, deleted or evicted is never queued again automatically', async () => {
  const entries = [episode('evicted', { bytes: 2_000_000 }), article('deleted'), article('cancelled')]
  app = await launchWith(entries)
  await app.download('evicted', 'deleted')
  await app.connect('offline')
  await app.downloads.setPaused(true)
  await app.download('cancelled')
  await app.downloads.cancel(await app.ids('cancelled'))
  await app.downloads.setPaused(false)
  await app.downloads.remove(await app.ids('deleted'))
  await app.markRead('evicted')
  for (const cacheLimitMb of [1, 100]) await app.settings.update({ cacheLimitMb }).then(settle)
  await app.connect('wifi')

  await configure({ autoDownload: 'both' })
  await app.publish(app.offer(entries.map((entry) => ({ ...entry, title: `Corrected ${entry.guid}` }))))
  await app.reader.keep(await app.item('deleted')).then(settle)
  expect(await app.inState('none')).toEqual(['evicted', 'deleted', 'cancelled'])
})

test('with only the newest episode kept, the old file goes when the new one has arrived', async () => {
  app = await launchWith([episode('old')], { autoDownload: 'episodes', keepEpisodes: 1 })
  const entries = justOut(episode('new'))
  const stalled = app.device.downloader.stall(at('new.mp3'), mp3())
  await app.publish(entries).then(settle)
  expect(await app.inState('cached')).toEqual(['old'])
  stalled.release()
  await settle()
  expect(await app.inState('cached')).toEqual(['new'])
})

test('keeping the newest episodes spares those that are starred, begun, in Up next or asked for by hand', async () => {
  const kept = ['first', 'second', 'starred', 'begun', 'next', 'mine']
  app = await launchWith([], { autoDownload: 'episodes' })
  await app.publish(app.offer([...kept, 'surplus'].map((guid) => episode(guid))))
  await app.library.setStarred([(await app.item('starred')).id], true)
  await app.playback.seek(await app.item('begun'), 30)
  await app.enqueue('next')
  await app.download('mine')
  await configure({ keepEpisodes: 2 })
  expect(await app.inState('cached')).toEqual(kept)
})

test.each([
  [true, ['starred', 'unplayed']],
  [false, ['plain', 'starred', 'unplayed']]
])('with delete-when-played %s, playing to the end leaves %j', async (deleteWhenPlayed, expected) => {
  app = await launchWith([episode('plain'), episode('starred'), episode('unplayed')], { deleteWhenPlayed })
  await app.download('plain', 'starred', 'unplayed')
  await app.library.setStarred([(await app.item('starred')).id], true)
  await app.markRead('unplayed')
  for (const guid of ['plain', 'starred']) await app.play(guid).then(() => app.device.audio.finish())
  expect(await app.inState('cached')).toEqual(expected)
})

test.each([
  ['a show keeps its newest unplayed episode', '', 'three'],
  ['a serial keeps its next episode', '<itunes:type>serial</itunes:type>', 'two']
])('with one episode to keep, %s', async (_, more, kept) => {
  app = await launchWith([], { autoDownload: 'episodes' })
  const entries = app.offer(['four', 'three', 'two', 'one'].map((guid) => episode(guid)))
  await app.publish(entries).then(settle)
  await app.publish(entries, { channel: { more } })
  await app.library.setPlayed(await app.ids('four', 'one'), true)
  await app.markRead('four', 'one')
  await configure({ keepEpisodes: 1 })
  expect(await app.inState('cached')).toEqual([kept])
})

test('delete-when-played spares an episode that is downloaded again afterwards', async () => {
  app = await launchWith([episode('again')], { deleteWhenPlayed: true })
  await app.library.setPlayed(await app.ids('again'), true)
  await app.markRead('again')
  await app.download('again')
  app.device.clock.jump(2 * DAY)
  await app.scheduler.runInBackground()
  expect(await app.inState('cached')).toEqual(['again'])
})

test('a serial is downloaded in order, the next as each is finished', async () => {
  const channel = { more: '<itunes:type>serial</itunes:type>' }
  app = await launchWith(
    ['three', 'two', 'one'].map((guid) => episode(guid)),
    { autoDownload: 'episodes', channel }
  )
  await app.publish(justOut(episode('four')), { channel }).then(settle)
  await app.play('one').then(() => app.device.audio.finish())
  expect(app.transfers()).toEqual(['one.mp3', 'two.mp3'])
})
