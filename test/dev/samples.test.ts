import { sha256 } from '@/dev/inspect/sha256'
import { sampleAddress, TEST_LOGIN } from '@/dev/samples/addresses'
import { createDevServer } from '@/dev/server/app'
import { extractArticle } from '@/src/core/articles/extract'
import { shapeOf } from '@/src/core/articles/shape'
import { parseChapters } from '@/src/core/parsing/chapters'
import { inspectImportFile } from '@/dev/inspect/importFile'
import { examinePage } from '@/src/core/parsing/discover'
import { parseFeed } from '@/src/core/parsing/feed'
import { parseTranscript } from '@/src/core/parsing/transcript'
import { DAY } from '@/src/utils/time'

import { listen, pageHeaders } from './servers'

const LOGIN = { Authorization: `Basic ${btoa(`${TEST_LOGIN.username}:${TEST_LOGIN.password}`)}` }

let origin
beforeEach(async () => {
  origin = await listen(createDevServer())
})

const address = (name, site = 'one') => sampleAddress(origin, site, name)

async function load(url) {
  const response = await fetch(url, { headers: LOGIN })
  expect([url, response.status]).toEqual([url, 200])
  return { url, bytes: new Uint8Array(await response.arrayBuffer()) }
}

async function itemsOf(name, site = 'one') {
  const feed = await parseFeed(await load(address(name, site)), { now: Date.now(), sha256, yieldToScreen: async () => {} })
  const items = []
  for await (const batch of feed.changedItems()) items.push(...batch)
  return items
}

const allItems = async () => (await Promise.all(['blog', 'news', 'arabic', 'podcast', 'members'].map((name) => itemsOf(name)))).flat()

test('one item in the whole site mentions a harbour, and one is 40 days old', async () => {
  const items = await allItems()
  const pages = await Promise.all(items.map(({ link }) => load(link)))
  expect(pages.filter(({ bytes }) => /harbour/i.test(Buffer.from(bytes).toString()))).toHaveLength(1)
  expect(items.map(({ publishedAt }) => Math.round((Date.now() - publishedAt) / DAY)).filter((days) => days >= 30)).toEqual([40])
})

test('every picture and recording that an item names exists', async () => {
  for (const { link, imageUrl, enclosureUrl } of await allItems()) {
    const page = Buffer.from((await load(link)).bytes).toString()
    const named = [imageUrl, enclosureUrl, ...(page.match(/\.\.\/media\/[^"]+/g) ?? [])].filter(Boolean)
    await Promise.all(named.map((url) => load(new URL(url, link).href)))
  }
})

test.each(['blog', 'arabic', 'members'])('the %s feed carries whole articles', async (name) => {
  const items = await itemsOf(name)
  expect(items.length).toBeGreaterThan(1)
  expect(items.filter((item) => shapeOf(item).kind !== 'whole').map(({ link }) => link)).toEqual([])
})

test('the news feed has five teasers, whose pages hold an article with pictures among the clutter', async () => {
  const items = await itemsOf('news')
  expect(items).toHaveLength(5)
  for (const item of items) {
    expect(shapeOf(item).pageUrl).toBe(item.link)
    const { html } = extractArticle(await load(item.link))
    expect(html.match(/<img/g)).toHaveLength(2)
    expect(html).not.toMatch(/cookies|Most read|Advertisement|morning briefing/)
  }
})

test('the podcast has both kinds of chapters, three kinds of transcript and a video', async () => {
  const [tides, thunder, moon, chorus] = await itemsOf('podcast')
  expect(parseChapters(await load(tides.chaptersUrl)).map(({ startSec }) => startSec)).toEqual([0, 18, 42])
  expect(thunder.chapters.map(({ startSec }) => startSec)).toEqual([0, 18, 36])
  expect(moon).toMatchObject({ enclosureType: 'video/mp4', durationSec: 24, season: 1, episode: 2 })
  for (const { transcriptUrl } of [tides, thunder, chorus]) {
    expect(parseTranscript(await load(transcriptUrl)).at(-1).text).toContain('Thank you for listening.')
  }
})

test('the home page and the OPML file list the open feeds', async () => {
  const feeds = ['blog', 'news', 'podcast', 'arabic'].map((name) => address(name))
  expect(new Set((await examinePage(await load(address('home')), async () => {})).advertised.map(({ url }) => url))).toEqual(new Set(feeds))
  const folders = ['Reading', 'Reading', 'Listening', null]
  expect((await inspectImportFile(await load(address('opml')))).feeds).toMatchObject(
    feeds.map((url, index) => ({ url, folder: folders[index] }))
  )
})

test('a feed answers 304 until an item is published, and other copies of the site never see the item', async () => {
  const headers = { 'If-None-Match': (await fetch(address('news'))).headers.get('ETag'), 'Cache-Control': 'no-cache' }
  expect((await fetch(address('news'), { method: 'POST' })).status).toBe(403)
  expect((await fetch(address('news'), { headers })).status).toBe(304)
  await fetch(address('news'), { method: 'POST', headers: pageHeaders(origin) })
  expect((await fetch(address('news'), { headers })).status).toBe(200)
  expect(await itemsOf('news')).toHaveLength(6)
  expect(await itemsOf('news', 'two')).toHaveLength(5)
})

test('a recording can be fetched in ranges', async () => {
  const [{ enclosureUrl, enclosureBytes }] = await itemsOf('podcast')
  const response = await fetch(enclosureUrl, { headers: { Range: 'bytes=100-199' } })
  expect([response.status, response.headers.get('Content-Range')]).toEqual([206, `bytes 100-199/${enclosureBytes}`])
})

test('the members’ feed asks for its login', async () => {
  expect((await fetch(address('members'))).status).toBe(401)
})
