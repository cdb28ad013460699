import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { ALL } from '../support/app'
import { article, at, episode, expectStorageInOrder, launchWith, teaser, webPage } from '../support/offline'
import { longText } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const publish = (...entries) => app.publish(app.offer(entries)).then(settle)
const withAudio = { ...teaser('post'), ...episode('post') }

describe('a downloaded article that gains an enclosure', () => {
  beforeEach(async () => {
    app = await launchWith([teaser('post')])
    app.device.web.serve(at('post'), webPage(longText('estuary')))
    await app.download('post')
    await publish(withAudio)
  })

  test('counts as text only, so that a pack fetches its audio', async () => {
    expect(await app.inState('textOnly')).toEqual(['post'])
    expect(await app.packer.plan(ALL)).toMatchObject({ picks: [{ withMedia: true }] })
  })

  test('keeps its text before and after its audio is downloaded, until the download is deleted', async () => {
    expect((await app.content('post')).fullText.html).toContain('estuary')
    await app.download('post')
    expect(await app.summary('post')).toMatchObject({ cachedState: 'cached' })
    expect((await app.content('post')).fullText.html).toContain('estuary')
    await app.downloads.remove(await app.ids('post')).then(settle)
    expect([app.device.files.contents.size, await app.search('estuary')]).toEqual([0, []])
  })

  test('keeps its text when a pack that wanted its audio is stopped', async () => {
    await app.connect('cellular')
    await app.packer.start(ALL)
    await app.packer.stop().then(settle)
    expect(await app.content('post')).toMatchObject({
      fullText: { html: expect.stringContaining('estuary') },
      item: { cachedState: 'textOnly' }
    })
  })

  test('is a downloaded article again if the enclosure goes', async () => {
    await publish(teaser('post'))
    expect(await app.item('post')).toMatchObject({ enclosureUrl: null, cachedState: 'cached' })
  })
})

test('an article that gains an enclosure while it waits gets only its text', async () => {
  app = await launchWith([article('post')])
  await app.connect('cellular')
  await app.download('post')
  await publish({ ...article('post'), ...episode('post') })
  await app.connect('wifi')
  expect(await app.content('post')).toMatchObject({ isDownloaded: true, item: { cachedState: 'textOnly' } })
  expect(app.transfers()).toEqual([])
})

test("loading an episode's page does not pass for its audio", async () => {
  app = await launchWith([withAudio])
  app.device.web.serve(at('post'), webPage(longText('estuary')))
  await app.articles.loadFullText(await app.item('post'))
  expect(await app.content('post')).toMatchObject({
    fullText: { html: expect.stringContaining('estuary') },
    item: { cachedState: 'textOnly' }
  })
})

test('auto-download takes only the newest of the posts that gain audio', async () => {
  app = await launchWith([article('new'), article('old')], { autoDownload: 'episodes' })
  await publish(episode('new'), episode('old'))
  expect(app.transfers()).toEqual(['new.mp3'])
})

test('an episode that is downloaded, half played or in Up next stays an episode when its enclosure is withdrawn', async () => {
  const guids = ['saved', 'begun', 'next', 'untouched']
  app = await launchWith(guids.map((guid) => episode(guid)))
  await app.download('saved')
  await app.playback.seek(await app.item('begun'), 90)
  await app.enqueue('next')
  await publish(...guids.map((guid) => article(guid)))
  expect((await app.items()).map(({ enclosureUrl }) => enclosureUrl)).toEqual([at('saved.mp3'), at('begun.mp3'), at('next.mp3'), null])
  await app.connect('offline')
  await app.play('saved')
  expect(app.device.audio.source.uri).toMatch(/^file:.*mp3$/)
})

test('a waiting episode whose enclosure is withdrawn leaves the queue, and can be downloaded as an article', async () => {
  app = await launchWith([episode('post')])
  await app.connect('cellular')
  await app.download('post')
  await publish(article('post'))
  await app.connect('wifi')
  expect([await app.inState('none'), app.transfers()]).toEqual([['post'], []])
  await app.download('post')
  expect(await app.item('post')).toMatchObject({ kind: 'article', cachedState: 'cached' })
})

// Addresses change with every tracking prefix and token, which is no reason to take away what was packed for a trip.
test('when an enclosure is replaced, a downloaded file stays, and jobs that waited or failed take the new address and size', async () => {
  const guids = ['saved', 'failed', 'waiting']
  app = await launchWith(guids.map((guid) => episode(guid, { bytes: 2000 })))
  app.device.downloader.fail(at('failed.mp3'))
  await app.download('saved', 'failed')
  await app.device.clock.advance(2 * MINUTE)
  await app.connect('cellular')
  await app.download('waiting')
  await publish(...guids.map((guid) => ({ guid, audio: at(`${guid}-2.mp3`), bytes: 3000 })))
  await app.connect('wifi')
  await app.download('failed')
  expect(await Promise.all(guids.map(app.summary))).toMatchObject(
    [2000, 3000, 3000].map((bytesDone) => ({ cachedState: 'cached', bytesDone }))
  )
})
