import { inspectImportFile } from '@/dev/inspect/importFile'
import { examinePage } from '@/src/core/parsing/discover'
import { htmlToText } from '@/src/core/parsing/text'
import { parseTranscript } from '@/src/core/parsing/transcript'

import { documentOf, read, rss, titlesOf } from './documents'

// At this size, work that grew with the square of the input would never finish.
const flood = (scrap) => scrap.repeat(200_000)
const SCRAPS = [
  '<',
  '<a',
  '<a>',
  '<a b="',
  '<title>',
  '<summary>a</summary>',
  '<media:group>',
  '</p>',
  '<img ',
  '<script>',
  '<link "',
  '&',
  '&#1',
  ' ',
  'a="'
]

test.each(SCRAPS)('a flood of %j harms only its own item', async (scrap) => {
  const feed = await read(rss([flood(scrap), `<description>${flood(scrap)}</description>`, '<title>Last</title>']))
  expect(titlesOf(feed).at(-1)).toBe('Last')
})

test.each([...SCRAPS, '<!--', '<![CDATA['])('the other parsers get through a flood of %j', async (scrap) => {
  expect(htmlToText(`First ${flood(scrap)}`)).toMatch(/^First/)
  expect((await examinePage(documentOf(flood(scrap)), async () => {})).advertised).toEqual([])
  expect(parseTranscript(documentOf(`00:01.000 --> 00:02.000\nFirst ${flood(scrap)}`))).toHaveLength(1)
  expect((await inspectImportFile(documentOf(`<opml><outline xmlUrl="a.example"/><outline ${flood(scrap)}</opml>`))).feeds).toHaveLength(1)
})

test.each(['<![CDATA[', '<!--'])('a feed in which %j is never closed is cut short', async (scrap) => {
  await expect(read(rss([flood(scrap)]))).rejects.toThrow('cutShort')
})

test('an item is still read after deep nesting and many different unclosed tags', async () => {
  const unclosed = Array.from({ length: 1000 }, (_, index) => `<x${index}>`).join('')
  const nested = '<author>'.repeat(20_000) + '</author>'.repeat(20_000)
  expect(titlesOf(await read(rss([`${nested}${unclosed}<title>Tide</title>`])))).toEqual(['Tide'])
})

test('declared entities are never expanded', async () => {
  const entities = Array.from({ length: 30 }, (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`).join('')
  const feed = await read(`<!DOCTYPE rss [<!ENTITY e0 "ha">${entities}]>${rss(['<title>&e30;</title>'])}`)
  expect(titlesOf(feed)).toEqual(['&e30;'])
})

test('20,000 stories under one guid are all kept', async () => {
  const items = Array.from({ length: 20_000 }, (_, n) => `<guid>a</guid><link>/${n}</link><title>${n}</title><pubDate>${n}</pubDate>`)
  expect((await read(rss(items))).guids).toHaveLength(20_000)
})

test('20,000 outlines that are never closed are all found', async () => {
  expect((await inspectImportFile(documentOf(`<opml>${'<outline xmlUrl="a.example">'.repeat(20_000)}</opml>`))).feeds).toHaveLength(20_000)
})
