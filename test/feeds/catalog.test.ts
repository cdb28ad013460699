import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { bundledCatalog } from '@/src/core/feeds/catalog/bundled'
import { typedAddress } from '@/src/utils/address'

import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'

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
  ['%', ['100% C++']],
  ['c++', ['100% C++']],
  ['orbit "', []],
  ['  ', []]
])('searching for %j finds %j', async (typed, titles) => expect(await titlesOf(app.directory.search(typed))).toEqual(titles))

test("the user's language ranks first, then a word of the title, then the category, then part of a word", async () => {
  expect(await titlesOf(app.directory.search('science'))).toEqual(['Science Hour', 'Orbit', 'A Good Conscience', 'Café des sciences'])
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
