import { htmlToText } from '@/src/core/parsing/text'

import { settle } from '../fakes/clock'
import { article, at, episode, expectStorageInOrder, launchWith, pictures, teaser, webPage } from '../support/offline'
import { longText, png } from '../support/samples'

let app
beforeEach(async () => {
  app = await launchWith([teaser('short'), article('whole', 'a.png'), episode('show')])
  app.device.web.serve(at('short'), webPage(longText('estuary') + pictures(['a.png'])))
  app.device.downloader.complete(at('a.png'), png())
})
afterEach(() => expectStorageInOrder(app))

test.each(['wifi', 'offline'])(
  "with the network %s, an article that isn't downloaded gives the feed's text with no request",
  async (connection) => {
    await app.connect(connection)
    const content = await app.content('short')
    expect(content).toMatchObject({ shape: { kind: 'teaser' }, isDownloaded: false, fullText: null })
    expect(htmlToText(content.feedText.html)).toBe('On day 0 we walked along the…')
    expect(app.device.web.requests.map(({ url }) => url)).toEqual([at('feed.xml')])
  }
)

test('a downloaded article has its pictures in the page, and no second text when the feed gave it whole', async () => {
  await app.download('whole')
  const localImages = new Map([[at('a.png'), `data:image/png;base64,${png().toString('base64')}`]])
  expect(await app.content('whole')).toMatchObject({ shape: { kind: 'whole' }, isDownloaded: true, fullText: null, localImages })
})

test('"Load full article" works on cellular, and leaves the pictures for Wi-Fi', async () => {
  await app.connect('cellular')
  await app.reader.keep(await app.item('short'))
  await app.articles.loadFullText(await app.item('short')).then(settle)
  expect(htmlToText((await app.content('short')).fullText.html)).toBe(htmlToText(longText('estuary')))
  expect(app.transfers()).toEqual([])
  await app.connect('wifi')
  expect([await app.inState('cached'), app.transfers()]).toEqual([['short'], ['a.png']])
})

test('"Load full article" says when the page has none, and stores nothing', async () => {
  app.device.web.serve(at('short'), webPage('<p>Please log in.</p>'))
  await expect(app.articles.loadFullText(await app.item('short'))).rejects.toMatchObject({ problem: { code: 'otherPage' } })
  expect(await app.summary('short')).toBe(undefined)
})

test('the full text outlasts an edit in the feed', async () => {
  await app.download('short')
  await app.publish(app.offer([{ ...teaser('short'), html: `<p>${'A summary that shares no phrase at all. '.repeat(18)}</p>` }]))
  expect(htmlToText((await app.content('short')).fullText.html)).toBe(htmlToText(longText('estuary')))
  expect(await app.search('estuary')).toMatchObject([{ guid: 'short' }])
})

test.each([
  ['stays open', (item) => app.reader.keep(item)],
  ['is starred', (item) => app.library.setStarred([item.id], true)]
])('an article that %s is cached, and an episode is not', async (_, act) => {
  for (const guid of ['whole', 'show']) await act(await app.item(guid)).then(settle)
  expect(await app.inState('cached')).toEqual(['whole'])
})

test('an article that is deleted while it loads still opens, with the text of the feed', async () => {
  await app.download('short')
  const { files } = app.device
  const { size } = files
  files.size = (path) => size(path).finally(() => files.remove(path))
  expect(await app.content('short')).toMatchObject({ fullText: null, shape: { kind: 'teaser' } })
  expect((await app.content('whole')).localImages.size).toBe(0)
  await app.downloads.remove(await app.ids('short'))
})

test('opening an item marks it read', async () => {
  await app.reader.open(await app.id('whole'))
  expect(await app.titles({ state: { unread: true } })).toEqual(['Story short', 'Story show'])
})

test.each([
  [0.05, 9, 0.05],
  [0.95, 92, 0.95],
  [1, 99, 0]
])('leaving an article at %d keeps paragraph %i, and the progress %d', async (progress, readPlace, readProgress) => {
  await app.reader.saveProgress(await app.id('whole'), progress, readPlace)
  expect(await app.item('whole')).toMatchObject({ readPlace, readProgress })
})

test('a picture comes from the device under any of its addresses, else from the web, and offline not at all', async () => {
  const picture = [at('large.png'), at('a.png')]
  expect(await app.reader.pictureForPage(picture)).toBe(at('large.png'))
  await app.download('whole')
  await app.connect('offline')
  expect(await app.reader.pictureForPage(picture)).toMatch(/^data:image\/png/)
  expect(await app.reader.pictureForPage([at('large.png')])).toBeNull()
})

test('every downloaded picture is shown, however large they are together', async () => {
  const names = ['one.png', 'two.png', 'three.png']
  await app.publish(app.offer([article('essay', ...names)]))
  for (const name of names) app.device.web.serve(at(name), png(12_000_000))
  await app.download('essay')
  await app.connect('offline')
  expect([...(await app.content('essay')).localImages.keys()]).toEqual(names.map(at))
})

test('a feed that always opens the full article asks for it until it is stored, and never for an episode', async () => {
  const asks = async (guid) => (await app.content(guid)).opensFullArticle
  await app.subscriptions.configure([(await app.item('short')).feedId], { opensFullArticle: true })
  expect([await asks('short'), await asks('show')]).toEqual([true, false])
  await app.download('short')
  expect(await asks('short')).toBe(false)
})
