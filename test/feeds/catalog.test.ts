import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { bundledCatalog } from '@/src/core/feeds/catalog/bundled'
import { subscribedKeys } from '@/src/core/db/formerAddresses'
import { applyLanguage, i18n } from '@/src/locales/i18n'
import { LANGUAGES } from '@/src/locales/languages'
import { addressKey, typedAddress } from '@/src/utils/address'

import { createFakeDevice } from '../fakes/device'
import { FEED_URL, startApp } from '../support/app'

const SOURCES = [
  { title: 'Café des sciences', url: 'https://cafe.example/rss', category: 'Science', language: 'fr' },
  { title: 'Orbit', url: 'https://www.skywatch.example/rss', category: 'Science', language: 'en' },
  { title: 'Science Hour', url: 'https://hour.example/rss', category: 'Science', language: 'en', kind: 'podcast' },
  { title: 'A Good Conscience', url: 'https://good.example/rss', category: 'News', language: 'en' },
  { title: '100% C++', url: 'https://plus.example/rss', category: 'Programming', language: 'en' }
]

let app, load
beforeEach(async () => {
  load = jest.fn(async () => SOURCES)
  app = await startApp(createFakeDevice({ catalog: { version: '1', load } }))
})

const titlesOf = async (sources) => (await sources).map(({ title }) => title)

test.each([
  ['CAFE des', ['Café des sciences']],
  ['skywatch', ['Orbit']],
  ['programming', ['100% C++']],
  ['science podcast', ['Science Hour']],
  ['%', []],
  ['sciences podcasts', ['Science Hour']],
  ['orb', ['Orbit']],
  ['bit', []],
  ['https://www.skywatch.example/news', ['Orbit']],
  ['c++', ['100% C++']],
  ['orbit "', ['Orbit']],
  ['  ', []]
])('searching for %j finds %j', async (typed, titles) => expect(await titlesOf(app.directory.search(typed))).toEqual(titles))

test("an exact name ranks first, then the user's language, then the file's order", async () => {
  expect(await titlesOf(app.directory.search('science'))).toEqual(['Orbit', 'Science Hour', 'Café des sciences'])
  load.mockResolvedValue([...SOURCES, { title: 'The Science', url: 'https://de.example/rss', category: 'News', language: 'de' }])
  const { directory } = await startApp({ ...app.device, catalog: { version: '2', load } })
  applyLanguage('fr')
  expect(await titlesOf(directory.search('science'))).toEqual(['The Science', 'Café des sciences', 'Orbit', 'Science Hour'])
})

test('a source that has moved counts as subscribed until it is deleted', async () => {
  const id = await app.subscribe([], { url: SOURCES[1].url })
  app.device.web.serve(SOURCES[1].url, { status: 301, headers: { location: FEED_URL } })
  await app.publish([])
  expect(await subscribedKeys(app.db)).toEqual(new Set([FEED_URL, SOURCES[1].url].map(addressKey)))
  await app.cleanUp.deleteFeed(id)
  expect(await subscribedKeys(app.db)).toEqual(new Set())
})

test('shelves come fullest first, with podcasts apart', async () => {
  expect(await app.directory.shelves()).toEqual([
    { category: 'Science', podcasts: false },
    { category: 'News', podcasts: false },
    { category: 'Programming', podcasts: false },
    { category: 'Science', podcasts: true }
  ])
  expect(await titlesOf(app.directory.browse({ category: 'Science', podcasts: false }))).toEqual(['Orbit', 'Café des sciences'])
  expect(await titlesOf(app.directory.browse({ category: null, podcasts: true }))).toEqual(['Science Hour'])
})

test('the catalog is stored on first use, and again only for a new version', async () => {
  expect(load).toHaveBeenCalledTimes(0)
  await Promise.all([app.directory.search('orbit'), app.directory.shelves()])
  await (await startApp(app.device)).directory.shelves()
  expect(load).toHaveBeenCalledTimes(1)
  const updated = await startApp({ ...app.device, catalog: { version: '2', load: async () => [SOURCES[1]] } })
  expect(await titlesOf(updated.directory.search('example'))).toEqual(['Orbit'])
})

test("the bundled catalog's version begins the SHA-256 of its sources", () => {
  const text = readFileSync(require.resolve('@/src/core/feeds/catalog/sources.json'), 'utf8').replaceAll('\r\n', '\n')
  expect(bundledCatalog.version).toBe(createHash('sha256').update(text).digest('hex').slice(0, 12))
})

test('every bundled source has a usable address and stands on one shelf', async () => {
  const { directory } = await startApp(createFakeDevice({ catalog: bundledCatalog }))
  const shelved = (await Promise.all((await directory.shelves()).map(directory.browse))).flat()
  expect(shelved).toHaveLength((await bundledCatalog.load()).length)
  expect(shelved.filter(({ url }) => !typedAddress(url))).toEqual([])
})

test('the bundled catalog answers what people type', async () => {
  const { search } = (await startApp(createFakeDevice({ catalog: bundledCatalog }))).directory
  expect((await search('ai'))[0].title).toMatch(/\bAI\b/)
  expect(await search('tech podcasts')).toEqual(await search('tech podcast'))
  expect((await search('The Guardian'))[0].title).toBe('The Guardian')
  expect((await search('www.theverge.com'))[0].title).toBe('The Verge')
  expect((await search('cooking'))[0].category).toBe('Food')
  expect((await search('true crime'))[0].category).toBe('True crime')
})

test('every category has a name to translate, and every language something to read and to hear at the start', async () => {
  const { directory } = await startApp(createFakeDevice({ catalog: bundledCatalog }))
  expect((await directory.shelves()).filter(({ category }) => !i18n.exists(`categories.${category}`))).toEqual([])
  for (const language of Object.keys(LANGUAGES)) {
    applyLanguage(language)
    const [news, podcasts] = await directory.starterSets()
    expect([news.topic, podcasts.topic]).toEqual(['News', 'Podcasts'])
    expect(podcasts.sources.filter(({ kind }) => kind !== 'podcast')).toEqual([])
  }
  applyLanguage('nb')
  expect(await titlesOf((await directory.starterSets())[0].sources)).toContain('NRK')
})
