import { setOpenItem } from '@/src/core/db/openItems'
import { removeFromUpNext } from '@/src/core/db/upNext'
import { DAY, MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL, listOf } from '../support/app'
import { article, at, episode, expectStorageInOrder, launchWith, pictures, teaser } from '../support/offline'
import { mp3, png } from '../support/samples'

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
  await app.library.setStarred([(await app.item('starred')).id], true)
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

test('a read article is evicted before an older episode that is unplayed', async () => {
  app = await launchWith([article('post', 'a.png'), ...sized(700_000, 'older')])
  app.device.downloader.complete(at('a.png'), png(700_000))
  await app.download('post', 'older')
  await app.markRead('post', 'older')
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(['older'])
})

test('eviction spares a read download that is still arriving, or whose cancellation can be undone', async () => {
  app = await launchWith(sized(1_200_000, 'unread', 'waiting', 'cancelled'))
  await app.download('unread')
  await app.connect('cellular')
  await app.download('waiting', 'cancelled')
  await app.markRead('waiting', 'cancelled')
  const undo = await app.downloads.cancel(await app.ids('cancelled'))
  await limitTo(1)
  await undo()
  expect(await app.inState('queued')).toEqual(['waiting', 'cancelled'])
})

test('a post that was packed without its audio is held only until it has been read', async () => {
  app = await launchWith([{ ...article('spoken', 'a.png'), ...episode('spoken') }, article('plain'), article('other')])
  app.device.downloader.complete(at('a.png'), png(1_200_000))
  await app.settings.update({ packContents: 'articles' })
  await app.packer.start(ALL).then(settle)
  await limitTo(1)
  expect(await app.inState('textOnly')).toEqual(['spoken'])
  await app.markRead('spoken')
  expect(await app.inState('textOnly')).toEqual([])
})

test('nothing is evicted for the room of a picture that an unread article also uses', async () => {
  app = await launchWith([article('unread', 'shared.png'), article('read', 'shared.png'), ...sized(700_000, 'talk')])
  app.device.downloader.complete(at('shared.png'), png(600_000))
  await limitTo(1)
  await app.download('unread', 'read')
  await app.markRead('read')
  await app.download('talk')
  expect(await app.inState('cached')).toEqual(['unread', 'read'])
})

test('an episode that resumes needs room only for the rest', async () => {
  app = await launchWith(sized(900_000, 'talk'))
  await limitTo(1)
  app.device.downloader.stall(at('talk.mp3'), mp3(900_000))
  await app.download('talk')
  await app.connect('offline')
  app.offer(sized(900_000, 'talk'))
  await app.connect('wifi')
  expect(await app.inState('cached')).toEqual(['talk'])
})

test('leave to pass the limit lasts until the download has arrived, though it is played meanwhile', async () => {
  await fillCache()
  await app.connect('cellular')
  await app.download('new')
  await app.downloads.allowOverLimit(null)
  await app.library.setPlayed(await app.ids('new'), true)
  await app.connect('wifi')
  expect(await app.inState('cached')).toEqual(['new', 'old'])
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
  ['has its Player screen closed', (id) => setOpenItem(app.db, 'episode', id), () => setOpenItem(app.db, 'episode', null)],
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
  await app.download('new')
  expect([app.withoutRoom, app.transfers()]).toEqual([await app.ids('new'), ['old.mp3']])
  await app.downloads.allowOverLimit(null).then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old'])

  await app.library.setPlayed(await app.ids('new'), true)
  await app.markRead('new')
  expect(await app.inState('cached')).toEqual(['old'])
})

test('a read episode that was let past the limit stays until it has been played', async () => {
  await fillCache()
  await app.markRead('new')
  await app.downloads.setPaused(true)
  await app.download('new')
  await app.downloads.allowOverLimit(null)
  await app.downloads.setPaused(false).then(settle)
  app.device.clock.jump(2 * DAY)
  await app.device.clock.advance(MINUTE)
  expect(await app.inState('cached')).toEqual(['new', 'old'])
  await app.play('new')
  await app.device.audio.finish()
  expect(await app.inState('cached')).toEqual(['old'])
})

test('a read article that was let past the limit stays until it has been opened and closed', async () => {
  await fillCache()
  await app.markRead('post')
  await app.downloads.setPaused(true)
  await app.download('new', 'post')
  await app.downloads.allowOverLimit(null)
  await app.downloads.setPaused(false).then(settle)
  await app.reader.open(await app.id('post')).then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old', 'post'])
  await app.reader.close().then(settle)
  expect(await app.inState('cached')).toEqual(['new', 'old'])
})

test('a read episode that is downloaded by hand is not evicted for the next, until a day has passed', async () => {
  app = await launchWith(sized(700_000, 'first', 'second'))
  await limitTo(1)
  await app.markRead('first', 'second')
  await app.download('first', 'second')
  expect([await app.inState('cached'), app.withoutRoom]).toEqual([['first'], await app.ids('second')])
  app.device.clock.jump(DAY)
  await app.device.clock.advance(MINUTE)
  expect(await app.inState('cached')).toEqual(['second'])
})

test('a read article that is downloaded by hand and overfills the cache stays until it has been opened', async () => {
  app = await launchWith([article('post', 'a.png')])
  app.device.downloader.complete(at('a.png'), png(1_200_000))
  await limitTo(1)
  await app.markRead('post')
  await app.download('post')
  expect(await app.inState('cached')).toEqual(['post'])
  await app.reader
    .open(await app.id('post'))
    .then(app.reader.close)
    .then(settle)
  expect(await app.inState('cached')).toEqual([])
})

test('an article that was kept only for being read can be evicted once it is closed', async () => {
  app = await launchWith([article('post', 'a.png')])
  app.device.downloader.complete(at('a.png'), png(1_200_000))
  await limitTo(1)
  await app.reader.open(await app.id('post'))
  await app.device.clock.advance(2 * MINUTE)
  await app.reader.keep(await app.item('post')).then(settle)
  expect(await app.inState('cached')).toEqual(['post'])
  await app.reader.close().then(settle)
  expect(await app.inState('cached')).toEqual([])
})

test('nothing is evicted for a job that would still not fit', async () => {
  app = await launchWith([...sized(2_000_000, 'huge'), ...sized(400_000, 'old')])
  await limitTo(1)
  await app.download('old')
  await app.markRead('old')
  await app.download('huge')
  expect([await app.inState('cached'), app.downloads.waitingFor.get()]).toEqual([['old'], 'space'])
})

test('a half-read article is not evicted, and starring one that was downloads it again', async () => {
  app = await launchWith([article('half', 'a.png'), article('done', 'b.png')])
  for (const name of ['a.png', 'b.png']) app.device.downloader.complete(at(name), png(1_200_000))
  await app.download('half', 'done')
  await app.leaveHalfRead('half')
  await app.markRead('done')
  await limitTo(1)
  expect(await app.inState('cached')).toEqual(['half'])
  await limitTo(100)
  await app.library.setStarred(await app.ids('done'), true).then(settle)
  expect(await app.inState('cached')).toEqual(['half', 'done'])
})

test('marking all read with a full cache and undoing it at once loses no file', async () => {
  await fillCache()
  await app.download('new')
  const { undo } = await app.library.markListRead(listOf(), Infinity)
  await app.device.clock.advance(10_000)
  await undo()
  await app.device.clock.advance(120_000)
  expect(await app.inState('cached')).toEqual(['old'])
})

test("the user is asked by the server's length, though the feed gives none", async () => {
  app = await launchWith([episode('huge')])
  app.device.downloader.complete(at('huge.mp3'), mp3(2_000_000))
  await limitTo(1)
  await app.download('huge')
  expect([app.withoutRoom, app.transfers()]).toEqual([await app.ids('huge'), []])
})

test('a running download has its room set aside, so the user is asked about a second that does not also fit', async () => {
  app = await launchWith([episode('first'), episode('second', { audio: 'https://cdn.example/second.mp3', bytes: 700_000 })])
  const first = app.device.downloader.stall(at('first.mp3'), mp3(700_000))
  await limitTo(1)
  await app.download('first')
  await app.download('second')
  expect(app.withoutRoom).toEqual(await app.ids('second'))
  first.release()
})

test('the text of an article that gained audio, and the pictures of one whose page failed, can be evicted', async () => {
  const entries = [article('gains', 'a.png'), { ...teaser('fails'), html: pictures(['b.png']) + teaser('fails').html }]
  app = await launchWith(entries)
  for (const name of ['a.png', 'b.png']) app.device.downloader.complete(at(name), png(1_200_000))
  await app.download('gains', 'fails')
  await app.publish(app.offer([{ ...entries[0], ...episode('gains') }, entries[1]]))
  await app.markRead('gains', 'fails')
  expect(app.device.files.contents.size).toBe(3)
  await limitTo(1)
  expect(app.device.files.contents.size).toBe(0)
})
