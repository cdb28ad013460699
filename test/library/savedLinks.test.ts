import { downloadSummaries } from '@/src/core/db/downloadLists'
import { highlightsOf, mergeHighlight } from '@/src/core/db/highlights'
import { getItem } from '@/src/core/db/items'
import { getExtras } from '@/src/core/db/texts'
import { addToUpNext } from '@/src/core/db/upNext'
import { MEGABYTE } from '@/src/utils/limits'
import { MINUTE } from '@/src/utils/time'

import { settle } from '../fakes/clock'
import { fileAnswer } from '../fakes/downloader'
import { article, at, episode, expectStorageInOrder, launchWith, teaser } from '../support/offline'
import { longText, mp3, png } from '../support/samples'

const PAGE = `<html><head><title>Walking the estuary | The Paper</title><meta name="description" content="A month on foot.">
  <meta name="author" content="The river desk"><meta property="og:image" content="/lead.png"></head>
  <body><article><h1>Walking the estuary</h1>${longText('mudflats')}</article></body></html>`

let app
beforeEach(async () => {
  app = await launchWith([])
  app.device.web.serve(at('walk'), PAGE)
  app.device.web.serve(at('lead.png'), png())
})
afterEach(() => expectStorageInOrder(app))

const starred = () => app.items({ scope: { kind: 'starred' } })

async function save(address) {
  const id = await app.savedLinks.save(address)
  await settle()
  return getItem(app.db, id)
}

test("a saved link takes its page's title, author, picture and words", async () => {
  expect(await save('site.example/walk')).toMatchObject({
    feedId: null,
    starred: true,
    sourceName: 'site.example',
    title: 'Walking the estuary',
    author: 'The river desk',
    summary: 'A month on foot.',
    imagePath: expect.any(String),
    cachedState: 'cached'
  })
  expect(await app.search('estuary mudflats')).toHaveLength(1)
})

test('saved offline, it is named by its address and waits for a connection, across a restart', async () => {
  await app.connect('offline')
  expect(await save(at('walk'))).toMatchObject({ title: 'site.example/walk', cachedState: 'queued' })
  app = await app.restart()
  app.scheduler.runInForeground()
  await app.connect('wifi')
  expect(await starred()).toMatchObject([{ title: 'Walking the estuary', cachedState: 'cached' }])
})

test('saving it again, however it is spelt, makes the same item unread and starred', async () => {
  const { id } = await save(at('walk'))
  await app.library.setRead([id], true)
  await app.library.setStarred([id], false)
  expect(await save(' http://SITE.example/walk/ ')).toMatchObject({ id, read: false, starred: true })
})

test('it goes some time after its star', async () => {
  const { id } = await save(at('walk'))
  const { undo } = await app.library.setStarred([id], false)
  await app.cleanUp.prune().then(undo)
  expect(await starred()).toHaveLength(1)
  await app.library.setStarred([id], false)
  app.device.clock.jump(MINUTE)
  await app.cleanUp.prune()
  expect(await getItem(app.db, id)).toBeNull()
})

test('a page that gives no article fails, and its link stays', async () => {
  app.device.web.serve(at('walk'), '<title>Sign in</title><form><input type="password"></form>')
  expect(await save(at('walk'))).toMatchObject({ title: 'site.example/walk', link: at('walk'), kind: 'article', cachedState: 'failed' })
  app.device.web.serve(at('walk'), PAGE)
  await app.articles.loadFullText((await starred())[0])
  expect(await starred()).toMatchObject([{ title: 'Walking the estuary' }])
})

test.each([
  ['a paywall', 'walk', '<meta property="article:content_tier" content="locked"><article><p>We set out.</p></article>', 'lockedPage'],
  ['a video', 'watch?v=abc', '<meta property="og:title" content="Walking the estuary">', 'videoElsewhere'],
  ['a page that needs scripts', 'walk', '<meta property="og:title" content="Walking the estuary">', 'noArticle']
])('%s gives its title, summary and picture, and says why there is no text', async (_, path, html, code) => {
  app.device.web.serve(at(path), PAGE.replace(/<\/head>.*/s, html))
  const item = await save(at(path))
  expect(item).toMatchObject({ title: 'Walking the estuary', summary: 'A month on foot.', imagePath: expect.any(String) })
  expect(await downloadSummaries(app.db, [item.id])).toMatchObject([{ cachedState: 'summaryOnly', error: { code } }])
})

describe('a link that a feed has', () => {
  const ELSEWHERE = 'https://other.example/walk'

  test("stars the feed's article, as unread", async () => {
    await app.publish([{ ...article('own'), link: at('walk?utm_source=rss') }])
    await app.markRead('own')
    expect(await save(at('walk/'))).toMatchObject({ guid: 'own', starred: true, read: false, cachedState: 'cached' })
    expect(await starred()).toHaveLength(1)
  })

  test("stars the show's episode", async () => {
    await app.publish(app.offer([episode('tides')]))
    expect(await save(at('tides.mp3'))).toMatchObject({ guid: 'tides', starred: true, hasMedia: true })
  })

  test.each([
    ['only remarks on the page', ELSEWHERE, ['remark']],
    ['gives it to several items', at('walk'), ['monday', 'tuesday']]
  ])('is saved by itself when the feed %s', async (_, link, guids) => {
    app.device.web.serve(ELSEWHERE, PAGE)
    await app.publish(guids.map((guid) => ({ ...article(guid), link })))
    expect(await save(link)).toMatchObject({ feedId: null, title: 'Walking the estuary' })
  })
})

describe('a link that its feed brings later', () => {
  const own = { ...teaser('own'), link: at('walk?utm_source=rss') }
  const aMinuteLater = () => app.device.clock.advance(MINUTE)

  test("gives the feed's article its marks, place, highlights, turn and download, and is no news", async () => {
    await app.subscriptions.configure([app.feedId], { notify: true })
    const { id } = await save(at('walk'))
    await app.reader.open(id).then(app.reader.close)
    await app.reader.saveProgress(id, 0.5, 7)
    await mergeHighlight(app.db, id, { quote: 'mudflats', prefix: '', suffix: '', atSec: null, comment: '', createdAt: 1, editedAt: 1 })
    await addToUpNext(app.db, id, 'last')
    await aMinuteLater()
    app.device.web.remove(at('walk'))
    await app.publish([own])
    expect(await app.search('mudflats')).toMatchObject([{ guid: 'own', starred: true, read: true, readPlace: 7, cachedState: 'cached' }])
    expect((await app.content('own')).fullText.html).toContain('mudflats')
    expect([await starred(), await highlightsOf(app.db, await app.ids('own'))]).toMatchObject([[{ guid: 'own' }], [{ quote: 'mudflats' }]])
    expect([await app.upNext(), app.device.notifier.counts]).toEqual([['own'], []])
  })

  test("gives the show's episode its file and position, when the show is subscribed to", async () => {
    const entries = app.offer([episode('tides')])
    await app.playback.seek(await save(at('tides.mp3')), 90)
    await app.subscribe(entries, { url: at('show.xml') })
    await aMinuteLater()
    expect(await starred()).toMatchObject([{ guid: 'tides', hasMedia: true, playPositionSec: 90 }])
    expect(app.transfers()).toEqual(['tides.mp3'])
  })

  test.each([
    ['fetches', () => {}],
    ['keeps', () => app.download('tides')]
  ])("%s the episode's chapters and picture, which the link's download lacks", async (_, prepare) => {
    app.device.web.serve(at('tides.json'), JSON.stringify({ chapters: [{ startTime: 0, title: 'Ebb' }] }))
    const more = `<podcast:chapters url="${at('tides.json')}"/><itunes:image href="${at('lead.png')}"/>`
    const entries = app.offer([episode('tides', { more })])
    await save(at('tides.mp3'))
    await app.publish(entries).then(prepare).then(aMinuteLater).then(aMinuteLater)
    const [item] = await starred()
    expect(item).toMatchObject({ guid: 'tides', hasMedia: true, cachedState: 'cached', imagePath: expect.any(String) })
    expect(await getExtras(app.db, item.id)).toMatchObject({ chapters: [{ title: 'Ebb' }] })
  })

  test('stays itself while the Reader could be swiped on to it', async () => {
    const { id } = await save(at('walk'))
    await app.reader.open((await save(at('lead.png'))).id).then(aMinuteLater)
    await app.publish([own])
    expect(await getItem(app.db, id)).toMatchObject({ starred: true })
  })

  test("gets the feed's text where the page gave none", async () => {
    app.device.web.serve(at('walk'), '<title>Sign in</title><form><input type="password"></form>')
    await save(at('walk')).then(aMinuteLater)
    await app.publish([{ ...article('own'), link: at('walk') }]).then(settle)
    expect(await starred()).toMatchObject([{ guid: 'own', cachedState: 'cached' }])
  })

  test('stays itself while it is open, also when saved again', async () => {
    const { id } = await save(at('walk'))
    await app.reader.open(id).then(aMinuteLater)
    await app.publish([own])
    expect(await save(at('walk'))).toMatchObject({ id })
    await app.reader.close().then(aMinuteLater)
    expect(await starred()).toMatchObject([{ guid: 'own' }])
  })

  test('stays apart from a post that only remarks on it', async () => {
    app.device.web.serve('https://other.example/walk', PAGE)
    await save('https://other.example/walk').then(aMinuteLater)
    await app.publish([{ ...article('remark'), link: 'https://other.example/walk' }])
    expect(await starred()).toMatchObject([{ feedId: null }])
  })
})

test('a link to a picture is saved as that picture', async () => {
  expect(await save(at('lead.png'))).toMatchObject({ imagePath: expect.any(String), cachedState: 'cached' })
})

test('a link to audio is an episode, named by its file', async () => {
  const url = at('low%20tide.mp3?token=s3cret')
  app.device.downloader.complete(url, mp3())
  const item = await save(url)
  expect(item).toMatchObject({ kind: 'episode', title: 'low tide.mp3', hasMedia: true, cachedState: 'cached' })
  expect(JSON.stringify(await app.sharer.describe(item))).not.toContain('s3cret')
})

test.each([2000, 6 * MEGABYTE])('audio of %d bytes whose address does not say so becomes an episode when it is fetched', async (size) => {
  app.device.web.serve(at('listen/42'), (request) => {
    const answer = fileAnswer(request, mp3(size))
    return { ...answer, headers: { ...answer.headers, 'content-type': 'audio/mpeg' } }
  })
  expect(await save(at('listen/42'))).toMatchObject({ kind: 'episode', hasMedia: true, cachedState: 'cached' })
})

test('a login in the address is not kept', async () => {
  expect(JSON.stringify(await save('https://me:hunter2@site.example/walk'))).not.toContain('hunter2')
})

test.each(['', 'true crime', 'javascript:alert(1)', 'mailto:me@site.example', at('x'.repeat(5000))])(
  'what is not a usable address is refused (%#)',
  async (address) => {
    await expect(app.savedLinks.save(address)).rejects.toThrow('badAddress')
    expect(await starred()).toEqual([])
  }
)
