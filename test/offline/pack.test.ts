import { tallyReady } from '@/src/core/db/downloadLists'
import { packedIds, packStatus } from '@/src/core/db/pack'
import { MEGABYTE } from '@/src/utils/limits'
import { DAY, HOUR, MINUTE, SECOND } from '@/src/utils/time'

import { createFakeClock, settle } from '../fakes/clock'
import { ALL, FEED_URL } from '../support/app'
import { article, at, episode, expectStorageInOrder, launchWith, pictures, teaser, webPage } from '../support/offline'
import { longText, mp3, png, rss } from '../support/samples'

let app
afterEach(() => expectStorageInOrder(app))

const SERIAL = { more: '<itunes:type>serial</itunes:type>' }
const many = (name, length, make) => Array.from({ length }, (_, index) => make(`${name}${index}`))
const lasting = (minutes) => (guid) => episode(guid, { duration: minutes * 60, bytes: 20_000 })
const follow = (name, entries, channel) => app.subscribe(app.offer(entries), { url: at(`${name}.xml`), channel })
const pack = (unticked) => app.packer.start(ALL, unticked).then(settle)
const status = () => packStatus(app.db)

async function picks(choices, scope = ALL) {
  await app.settings.update(choices)
  return (await app.packer.plan(scope)).picks.map(({ title }) => title.replace('Story ', ''))
}

describe('the plan', () => {
  test('takes Up next, what is begun, a serial’s next and stars before the newest, and fetches nothing yet', async () => {
    app = await launchWith(['newest', 'played', 'star', 'begun', 'next', 'old'].map(lasting(10)))
    await follow('serial', ['part3', 'part2', 'part1'].map(lasting(10)), SERIAL)
    await app.library.setPlayed(await app.ids('played', 'part1'), true)
    await app.library.setStarred(await app.ids('star'), true)
    await app.playback.seek(await app.item('begun'), 1)
    await app.enqueue('next')
    expect(await picks({ packHours: 3 })).toEqual(['next', 'begun', 'part2', 'star', 'newest', 'part3', 'old'])
    expect(app.transfers()).toEqual([])
  })

  test('fills the chosen time fairly across feeds', async () => {
    app = await launchWith(many('daily', 20, lasting(20)))
    await follow(
      'weekly',
      many('weekly', 5, lasting(20)).map((entry, week) => ({ ...entry, date: app.clock.now() - (1 + 7 * week) * DAY }))
    )
    expect(await picks({ packHours: 1 })).toEqual(['daily0', 'weekly0', 'daily1'])
    expect(await picks({ packHours: 3 })).toHaveLength(9)
    expect(await picks({ packHours: 0 })).toHaveLength(25)
  })

  test('gives stars a third of the time while there is news', async () => {
    app = await launchWith([...many('new', 6, lasting(10)), ...many('star', 6, lasting(10))])
    await app.library.setStarred(await app.ids(...many('star', 6, String)), true)
    expect(await picks({ packHours: 1 })).toEqual(['star0', 'star1', 'new0', 'new1', 'new2', 'new3'])
  })

  test.each([
    ['articles', 0, 60],
    ['episodes', 60, 0],
    ['both', 30, 30]
  ])('for an hour of %s has %i minutes to hear and %i to read', async (packContents, listening, reading) => {
    app = await launchWith(many('post', 60, article))
    await follow('show', many('talk', 9, lasting(10)))
    await app.settings.update({ packHours: 1, packContents })
    const { picks } = await app.packer.plan(ALL)
    const minutes = (field) => picks.reduce((sum, pick) => sum + pick[field], 0) / 60
    expect([minutes('listeningSec'), Math.floor(minutes('readingSec') / 3) * 3]).toEqual([listening, reading])
  })

  test('takes a post with audio as an article too, and no video from another site', async () => {
    const video = { guid: 'video', link: 'https://www.youtube.com/watch?v=abcdefghijk' }
    app = await launchWith([{ ...article('spoken'), ...episode('spoken') }, article('plain'), video])
    expect(await picks({ packContents: 'articles' })).toEqual(['spoken', 'plain'])
    await pack()
    expect([await app.inState('textOnly'), app.transfers()]).toEqual([['spoken'], []])
    expect([await status(), await tallyReady(app.db)]).toMatchObject([{ phase: 'ready' }, { articles: 2, episodes: 0 }])
  })

  test('of one feed takes that feed alone', async () => {
    app = await launchWith([episode('elsewhere')])
    await app.enqueue('elsewhere')
    expect(await picks({}, { kind: 'feed', id: await follow('other', [article('post')]) })).toEqual(['post'])
  })

  test('leaves out what the cache limit has no room for, and does not count on evicting its own picks', async () => {
    app = await launchWith([episode('stored', { bytes: 900_000 }), episode('other', { bytes: 500_000 })])
    await app.download('stored')
    await app.markRead('stored')
    expect(await picks({ cacheLimitMb: 1 })).toEqual(['stored'])
    expect((await app.packer.plan(ALL)).leftOut).toBe(1)
  })

  test('counts each pick against the room, and leaves no gap in a serial', async () => {
    const sizes = { part3: 100_000, part2: 600_000, part1: 600_000 }
    app = await launchWith(
      Object.entries(sizes).map(([guid, bytes]) => episode(guid, { bytes })),
      { channel: SERIAL }
    )
    expect(await picks({ cacheLimitMb: 1 })).toEqual(['part1'])
  })

  test.each([
    ['fails', () => ({ status: 404 })],
    ['asks to be left alone', () => ({ status: 429, headers: { 'retry-after': '3600' } })],
    ['is cut off by a moment without signal', () => (app.device.network.set('offline'), Promise.reject(new Error('fetch failed')))]
  ])('names a feed that %s', async (_, answer) => {
    app = await launchWith([])
    app.device.clock.jump(MINUTE)
    app.device.web.serve(FEED_URL, answer)
    await app.packer.refresh(ALL)
    await app.packer.refresh(ALL)
    expect((await app.packer.plan(ALL)).staleFeeds).toMatchObject([{ title: 'Field Notes' }])
  })
})

test('Retry refreshes a feed that could not be reached, and packs its news', async () => {
  app = await launchWith([article('old')])
  app.device.web.serve(FEED_URL, { status: 500 })
  await app.packer.refresh(ALL)
  await pack()
  expect(await status()).toMatchObject({ phase: 'partly', articles: 1 })

  app.device.web.serve(FEED_URL, rss(app.offer([article('new'), article('old')])))
  await app.packer.retry().then(settle)
  expect(await status()).toMatchObject({ phase: 'ready', articles: 2, staleFeeds: [] })
})

test('unticked picks stay behind', async () => {
  app = await launchWith([article('wanted'), article('unwanted')])
  await pack(await app.ids('unwanted'))
  expect([await app.inState('cached'), await status()]).toMatchObject([['wanted'], { phase: 'ready', articles: 1 }])
})

test('what the refresh brings after Pack was tapped is packed too', async () => {
  app = await launchWith([article('stored')])
  const slowly = () => new Promise((resolve) => app.device.clock.after(5 * SECOND, () => resolve(rss([article('fresh')]))))
  app.device.web.serve(FEED_URL, slowly)
  void app.packer.refresh(ALL)
  await pack()
  expect(await app.inState('cached')).toEqual(['stored'])
  await app.device.clock.advance(5 * SECOND)
  expect(await app.inState('cached')).toEqual(['fresh', 'stored'])
})

test('what is cancelled while that refresh runs stays cancelled', async () => {
  app = await launchWith([episode('long')])
  app.device.web.serve(FEED_URL, () => new Promise((resolve) => app.device.clock.after(5 * SECOND, () => resolve(rss([])))))
  await app.connect('cellular')
  void app.packer.refresh(ALL)
  await pack()
  await app.downloads.cancel(await app.ids('long'))
  await app.device.clock.advance(5 * SECOND)
  expect([await app.inState('none'), await status()]).toMatchObject([['long'], { phase: 'partly' }])
})

test('the first episode is among the first requests', async () => {
  app = await launchWith(many('post', 40, teaser))
  await follow('show', [lasting(30)('talk')])
  app.device.web.requests.length = 0
  await pack()
  expect(app.device.web.requests.findIndex(({ url }) => url === at('talk.mp3'))).toBeLessThan(3)
})

test('a pack survives a restart, and the ready list holds what has arrived', async () => {
  app = await launchWith([article('post'), lasting(30)('one'), lasting(30)('two')])
  app.device.downloader.stall(at('two.mp3'), mp3())
  await pack()
  app = await app.restart()
  expect(await status()).toMatchObject({ phase: 'packing', total: 3, pending: 1 })
  expect(await tallyReady(app.db)).toEqual({ articles: 1, episodes: 1, listeningSec: 1800, incomplete: 0 })
  expect(await app.titles({ scope: { kind: 'ready' } })).toEqual(['Story post', 'Story one'])
  app.offer([episode('two')])
  await app.scheduler.runInBackground()
  expect(await status()).toMatchObject({ phase: 'ready', articles: 1, episodes: 2 })
})

test.each([
  ['cancelled', 'cellular', (ids) => app.downloads.cancel(ids)],
  ['deleted', 'wifi', (ids) => app.downloads.remove(ids)]
])('a pack whose downloads are %s is not ready', async (_, connection, undo) => {
  app = await launchWith([episode('one')])
  await app.connect(connection)
  await pack()
  await undo(await app.ids('one'))
  expect([await status(), await tallyReady(app.db)]).toMatchObject([{ phase: 'partly', absent: 1 }, { episodes: 0 }])
})

test('a pack never evicts its own episode, though that is marked read', async () => {
  app = await launchWith([episode('first', { bytes: 50_000 }), episode('second', { bytes: 50_000 })])
  for (const guid of ['first', 'second']) app.device.downloader.complete(at(`${guid}.mp3`), mp3((0.7 * MEGABYTE) | 0))
  await app.settings.update({ cacheLimitMb: 1 })
  await app.markRead('first', 'second')
  await pack()
  expect([await app.inState('cached'), app.downloads.waitingFor.get(), await status()]).toMatchObject([
    ['first'],
    'space',
    { phase: 'packing' }
  ])
})

test('a teaser behind a wall is summary only, and the next pack tries it again', async () => {
  app = await launchWith([teaser('post')])
  app.device.web.serve(at('post'), webPage('<p>Welcome to our hotel. Enter your room number to use the network.</p>'.repeat(30)))
  await pack()
  expect([await app.inState('summaryOnly'), await status(), await tallyReady(app.db)]).toMatchObject([
    ['post'],
    { phase: 'partly' },
    { articles: 0 }
  ])
  app.device.web.serve(at('post'), webPage(longText('estuary')))
  await pack()
  expect(await status()).toMatchObject({ phase: 'ready', articles: 1 })
})

describe('picks that cannot be had', () => {
  const WALL = '<meta property="article:content_tier" content="locked"><article><p>We set out.</p></article>'
  const letFail = () => app.device.clock.advance(2 * MINUTE)

  test('are made up for from the feeds that deliver, and stay in the report', async () => {
    const walled = many('walled', 30, teaser)
    app = await launchWith(walled)
    for (const { link } of walled) app.device.web.serve(link, WALL)
    await follow('open', many('post', 60, article))
    const tried = (await picks({ packHours: 1 })).filter((guid) => guid.startsWith('walled'))
    await pack()
    const ready = await app.items({ scope: { kind: 'ready' } })
    expect(Math.round(ready.reduce((sum, { readingSec }) => sum + readingSec, 0) / 300)).toBe(12)
    expect([await app.inState('summaryOnly'), await status()]).toMatchObject([tried, { phase: 'partly', lacking: tried.length }])
  })

  describe('among episodes', () => {
    async function packWithout(broken, channel, unticked = []) {
      app = await launchWith(many('talk', 9, lasting(20)), { channel })
      for (const number of broken) app.device.downloader.fail(at(`talk${number}.mp3`))
      await app.settings.update({ packHours: 1 })
      await pack(await app.ids(...unticked))
    }

    test('are made up for after a restart too, but what was unticked is not', async () => {
      await packWithout([1], undefined, ['talk2'])
      app = await app.restart()
      app.offer(many('talk', 9, lasting(20)))
      app.device.downloader.fail(at('talk1.mp3'))
      app.scheduler.runInForeground()
      await letFail()
      expect(await app.inState('cached')).toEqual(['talk0', 'talk3'])
    })

    test('are not reported until the last round is over', async () => {
      await packWithout([2, 3])
      const seen = []
      app.db.onChange((topics) => topics.includes('items') && seen.push(status()))
      for (let round = 0; round < 3; round++) await letFail()
      const phases = (await Promise.all(seen)).map(({ phase }) => phase)
      expect(phases.filter((phase, index) => phase !== phases[index - 1])).toEqual(['packing', 'partly'])
    })

    test('are replaced three times at most', async () => {
      await packWithout([2, 3, 4, 5])
      for (let round = 0; round < 5; round++) await letFail()
      expect([await app.inState('cached'), await status()]).toMatchObject([['talk0', 'talk1'], { phase: 'partly', lacking: 4 }])
    })

    test('do not make a serial run further past its gap', async () => {
      await packWithout([6], SERIAL).then(letFail)
      expect(await app.inState('cached')).toEqual(['talk7', 'talk8'])
    })

    test('are not replaced once packing is stopped', async () => {
      await packWithout([1])
      await app.packer.stop().then(letFail)
      expect(await app.inState('cached')).toEqual(['talk0', 'talk2'])
    })
  })
})

test('the report says what is ready and what is not, and follows a retry', async () => {
  app = await launchWith([article('post', 'gone.png'), episode('broken'), episode('fine')])
  app.device.downloader.fail(at('broken.mp3'))
  await pack()
  await app.device.clock.advance(2 * MINUTE)
  expect(await status()).toMatchObject({ phase: 'partly', articles: 0, episodes: 1, lacking: 2 })
  app.offer([episode('broken')])
  app.device.downloader.complete(at('gone.png'), png())
  await app.packer.retry().then(settle)
  expect(await status()).toMatchObject({ phase: 'ready', articles: 1, episodes: 2 })
})

test('"Download now" in a pack on mobile data covers that pack alone', async () => {
  app = await launchWith([episode('waiting')])
  const id = await follow('other', [article('post', 'pier.png')])
  app.device.downloader.complete(at('pier.png'), png())
  await app.connect('cellular')
  await app.download('waiting')
  await app.packer.start({ kind: 'feed', id }).then(settle)
  expect([app.transfers(), app.downloads.waitingFor.get()]).toEqual([[], 'cellular'])
  await app.downloads.allowNetwork(await packedIds(app.db, ['pending'])).then(settle)
  expect(app.transfers()).toEqual(['pier.png'])
})

test('stopping keeps what has arrived and what was asked for by hand, and a star asks again', async () => {
  app = await launchWith([article('post', 'slow.png'), teaser('slow'), episode('mine'), episode('packed'), episode('also')])
  app.device.downloader.stall(at('slow.png'), png())
  app.device.web.serve(at('slow'), () => new Promise(() => {}))
  const mine = app.device.downloader.stall(at('mine.mp3'), mp3())
  await app.download('mine')
  await pack()
  await app.packer.stop().then(settle)
  mine.release()
  await settle()
  expect(await Promise.all(['cached', 'incomplete', 'none'].map(app.inState))).toEqual([['mine'], ['post'], ['slow', 'packed', 'also']])

  app.device.web.serve(at('slow'), webPage(longText('estuary')))
  await app.library.setStarred(await app.ids('slow'), true).then(settle)
  expect(await app.inState('cached')).toEqual(['slow', 'mine'])
})

test('stopping leaves a starred article queued, without the pack’s leave to use mobile data', async () => {
  app = await launchWith([teaser('star')])
  app.device.web.serve(at('star'), () => new Promise(() => {}))
  await app.connect('cellular')
  await app.library.setStarred(await app.ids('star'), true)
  await pack()
  await app.downloads.allowNetwork(await app.ids('star')).then(settle)
  await app.packer.stop().then(settle)
  expect([await status(), app.downloads.waitingFor.get()]).toEqual([null, 'cellular'])
  app.device.web.serve(at('star'), webPage(longText('estuary')))
  await app.connect('wifi')
  expect(await app.inState('cached')).toEqual(['star'])
})

test('an episode stays on the ready list while its missing picture waits for a connection', async () => {
  app = await launchWith([episode('talk', { html: pictures(['gone.png']) })])
  await pack()
  await app.device.clock.advance(2 * MINUTE)
  await app.connect('offline')
  await app.packer.retry().then(settle)
  expect([await app.inState('queued'), await app.titles({ scope: { kind: 'ready' } })]).toEqual([['talk'], ['Story talk']])
  expect(await tallyReady(app.db)).toMatchObject({ episodes: 0, incomplete: 1 })
})

describe('in a pack of articles, a post whose audio waits for Wi-Fi', () => {
  beforeEach(async () => {
    app = await launchWith([{ ...article('spoken'), ...episode('spoken', { bytes: 900_000 }) }, article('plain'), article('other')])
    await app.settings.update({ packContents: 'articles' })
    await app.connect('cellular')
  })

  test('is planned with that audio and its size', async () => {
    await app.download('spoken')
    expect((await app.packer.plan(ALL)).picks[0]).toMatchObject({ withMedia: true, bytes: 900_000 })
  })

  test('does not hold up a pack that was made before', async () => {
    await pack()
    await app.download('spoken')
    expect(await status()).toMatchObject({ phase: 'ready', articles: 3 })
  })
})

test('a stop straight after the start is obeyed', async () => {
  app = await launchWith([episode('one')])
  app.device.downloader.stall(at('one.mp3'), mp3())
  await Promise.all([app.packer.start(ALL), app.packer.stop()]).then(settle)
  expect([await status(), await app.inState('none')]).toEqual([null, ['one']])
})

describe('Keep packed', () => {
  const parts = many('part', 6, lasting(30)).map((entry, day) => ({ ...entry, date: createFakeClock().now() - (9 - day) * DAY }))
  const runInBackground = () => (app.device.onScreen.set(false), app.device.clock.jump(HOUR), app.scheduler.runInBackground())

  beforeEach(async () => {
    app = await launchWith(parts, { channel: SERIAL, deleteWhenPlayed: true })
    await app.settings.update({ packHours: 1, keepPacked: true })
    await pack()
    await app.library.setPlayed(await app.ids('part0'), true)
  })

  test('tops the pack up in the background, in a serial’s order', async () => {
    await runInBackground()
    expect([await app.inState('cached'), await status()]).toMatchObject([['part2', 'part1'], { phase: 'ready', episodes: 2 }])
  })

  test('waits for Wi-Fi even when other downloads need not', async () => {
    await app.settings.update({ wifiOnly: false })
    await app.connect('cellular')
    await runInBackground()
    expect([await app.inState('cached'), await app.inState('queued')]).toEqual([['part1'], []])
  })

  test('keeps to the trip that was packed, though another has been looked at since', async () => {
    await app.settings.update({ packHours: 0 })
    await runInBackground()
    expect(await app.inState('cached')).toEqual(['part2', 'part1'])
  })

  test('does not bring back what the user deleted', async () => {
    await app.downloads.remove(await app.ids('part1'))
    await runInBackground()
    await runInBackground()
    expect(await app.inState('cached')).toEqual(['part3', 'part2'])
  })

  test('skips no episode of a serial because a longer pack was stopped', async () => {
    await app.connect('cellular')
    await app.settings.update({ packHours: 3 })
    await pack()
    await app.packer.stop()
    await app.connect('wifi')
    await app.settings.update({ packHours: 1, keepPacked: true })
    await pack()
    await app.library.setPlayed(await app.ids('part1'), true)
    await runInBackground()
    expect(await app.inState('cached')).toEqual(['part3', 'part2'])
  })
})
