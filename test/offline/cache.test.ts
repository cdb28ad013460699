import { removeFromUpNext } from '@/src/core/db/upNext'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith } from '../support/offline'
import { png } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const sized = (bytes, ...guids) => guids.map((guid) => episode(guid, { bytes }))
const limitTo = (cacheLimitMb) => app.settings.update({ cacheLimitMb }).then(settle)

/** A cache of 1 MB that holds `old`, and has no room for `new` beside it. */
async function fillCache() {
  app = await launchWith([...sized(700_000, 'new', 'old'), article('post')])
  await limitTo(1)
  await app.download('old')
}

test('over the limit the oldest read downloads go, and no more than is needed', async () => {
  app = await launchWith(sized(400_000, 'new', 'middle', 'old', 'unread'))
  await app.download('new', 'middle', 'old', 'unread')
  await app.markRead('new', 'middle', 'old')
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(['new', 'unread'])
})

test('eviction spares what is unread, starred, open, in the player, in Up next or partly played', async () => {
  const spared = ['unread', 'starred', 'open', 'playing', 'next', 'begun']
  app = await launchWith(sized(400_000, ...spared, 'done'))
  await app.download(...spared, 'done')
  await app.markRead(...spared.slice(1), 'done')
  await app.library.setStarred(await app.item('starred'), true)
  await app.reader.open(await app.id('open'))
  await app.play('playing')
  await app.enqueue('next')
  await app.playback.seek(await app.item('begun'), 30)
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(spared)
})

test('an episode that is read but unplayed is evicted last', async () => {
  app = await launchWith(sized(700_000, 'played', 'older'))
  await app.download('played', 'older')
  await app.markRead('older')
  await app.play('played')
  await app.device.audio.finish()
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(['older'])
})

test('eviction leaves a picture that another article uses', async () => {
  app = await launchWith([article('unread', 'shared.png'), article('read', 'shared.png', 'own.png')])
  for (const name of ['shared.png', 'own.png']) app.device.downloader.complete(at(name), png(600_000))
  await app.download('unread', 'read')
  await app.markRead('read')
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(['unread'])
  expect([...(await app.content('unread')).localImages.keys()]).toEqual([at('shared.png')])
})

test('an automatic job with no room waits visibly, lets smaller ones pass, and goes once something is read', async () => {
  await fillCache()
  await app.subscriptions.configure([app.feedId], { autoDownload: 'both' }).then(settle)
  expect([await app.inState('cached'), app.downloads.waitingFor.get()]).toEqual([['old', 'post'], 'space'])
  await app.markRead('old')
  expect([await app.inState('cached'), app.downloads.waitingFor.get()]).toEqual([['new', 'post'], null])
})

test.each([
  ['leaves Up next', () => app.enqueue('old'), (id) => removeFromUpNext(app.db, id)],
  ['is closed in the Reader', (id) => app.reader.open(id), () => app.reader.close()],
  ['is closed in the player', () => app.play('old'), () => app.playback.close()]
])('a job that waits for room goes when a read download %s', async (_, hold, release) => {
  await fillCache()
  await hold(await app.id('old'))
  await app.markRead('old')
  await app.download('new')
  expect(app.downloads.waitingFor.get()).toBe('space')
  await release(await app.id('old')).then(settle)
  expect(await app.inState('cached')).toEqual(['new'])
})

test('a manual job with no room has to be asked about, and then removes nothing unread', async () => {
  await fillCache()
  expect([await app.downloads.hasRoomFor(await app.item('new')), await app.downloads.hasRoomFor(await app.item('post'))]).toEqual([
    false,
    true
  ])
  await app.download('new')
  await app.downloads.allowOverLimit(null).then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old'])

  await app.markRead('new')
  expect(await app.inState('cached')).toEqual(['old'])
})

test('a read episode that was let past the limit stays until it has been played', async () => {
  await fillCache()
  await app.markRead('new')
  await app.downloads.request(await app.ids('new'), { overLimit: true }).then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old'])
  await app.play('new')
  await app.device.audio.finish()
  expect(await app.inState('cached')).toEqual(['old'])
})

test('a read article that was let past the limit stays until it has been opened and closed', async () => {
  await fillCache()
  await app.markRead('post')
  await app.downloads.request(await app.ids('new', 'post'), { overLimit: true }).then(settle)
  await app.reader.open(await app.id('post')).then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old', 'post'])
  await app.reader.close().then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old'])
})

test('nothing is evicted for a job that would still not fit', async () => {
  app = await launchWith([...sized(2_000_000, 'huge'), ...sized(400_000, 'old')])
  await limitTo(1)
  await app.download('old')
  await app.markRead('old')
  await app.download('huge')
  expect([await app.inState('cached'), app.downloads.waitingFor.get()]).toEqual([['old'], 'space'])
})
