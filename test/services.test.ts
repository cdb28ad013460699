import { packStatus } from '@/src/core/db/pack'
import { DAY } from '@/src/utils/time'

import { settle } from './fakes/clock'
import { ALL, startApp } from './support/app'
import { longText, mp3, png } from './support/samples'

test('what is packed on Wi-Fi can be found, read and played offline', async () => {
  const app = await startApp()
  const { downloader, network, audio, clock } = app.device
  downloader.complete('https://site.example/pier.png', png())
  downloader.complete('https://site.example/one.mp3', mp3())
  await app.subscribe([
    { guid: 'post', title: 'Pier', date: clock.now() - DAY, html: `${longText('harbour')}<img src="/pier.png">` },
    { guid: 'episode', title: 'Tides', audio: 'https://site.example/one.mp3' }
  ])
  app.scheduler.runInForeground()

  await app.packer.start(ALL)
  await app.downloads.whenIdle()
  network.set('offline')
  await settle()

  expect(await packStatus(app.db)).toMatchObject({ phase: 'ready', articles: 1, episodes: 1 })
  expect(await app.titles({ sort: 'title', state: { downloaded: true } })).toEqual(['Pier', 'Tides'])
  const [post] = await app.search('harbour')
  expect(await app.reader.pictureForPage((await app.reader.textToShow(post.id)).layout.pictures[0])).toMatch(/^data:image\/png;base64,/)
  await app.playback.play((await app.item('episode')).id)
  await settle()
  await audio.playFor(10)
  await app.playback.pause()
  expect(audio.source.uri).toMatch(/^file:.*\.mp3$/)
  expect((await app.item('episode')).playPositionSec).toBe(10)
})
