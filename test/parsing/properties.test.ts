import * as fc from 'fast-check'
import { XMLValidator } from 'fast-xml-parser'

import { parseChapters } from '@/src/core/parsing/chapters'
import { parseDate } from '@/src/core/parsing/dates'
import { inspectImportFile } from '@/dev/inspect/importFile'
import { examinePage } from '@/src/core/parsing/discover'
import { parseTranscript } from '@/src/core/parsing/transcript'
import { writeOpml } from '@/src/core/parsing/writeOpml'
import { scanXmlFeed } from '@/src/core/parsing/xml/xmlFeed'
import { problemOf } from '@/src/utils/failure'

import { atom, documentOf, FEED_URL, read, rss } from './documents'
import { SCRAPS } from './scraps'

const RUNS = { seed: 20250115, numRuns: 500 }

const soup = fc.array(fc.constantFrom(...SCRAPS), { maxLength: 40, size: 'max' }).map((scraps) => scraps.join(''))
const xmlFeed = fc.array(soup, { maxLength: 4 }).chain((entries) => fc.constantFrom(rss(entries), atom(entries)))

const jsonField = fc.oneof(fc.jsonValue(), fc.constantFrom('a\0', '\ud800b', 'https://a.example/\udc00'))
const jsonItem = fc.dictionary(fc.constantFrom('id', 'url', 'title', 'content_html', 'content_text', 'authors', 'attachments'), jsonField)
const anySource = fc.oneof(
  fc.uint8Array(),
  soup,
  xmlFeed,
  soup.map((outlines) => `<opml>${outlines}</opml>`),
  fc.array(jsonItem).map((items) => JSON.stringify({ version: 'https://jsonfeed.org/version/1', items }))
)

test('any bytes give a result with storable text, or a failure that can be explained', async () => {
  const parsers = [
    ({ bytes }) => read(bytes),
    inspectImportFile,
    (page) => examinePage(page, async () => {}),
    parseChapters,
    parseTranscript
  ]
  const property = fc.asyncProperty(anySource, async (source) => {
    for (const outcome of await Promise.allSettled(parsers.map(async (parse) => parse(documentOf(source))))) {
      if (outcome.status === 'rejected')
        expect(['notFeed', 'cutShort', 'emptyFile', 'unknownFile', 'damagedFile']).toContain(problemOf(outcome.reason).code)
      else expect(JSON.stringify(outcome.value)).not.toMatch(/\\u(0000|d[89a-f])/)
    }
  })
  await fc.assert(property, { ...RUNS, numRuns: 2000 })
})

test('a feed reads the same however its text is chunked', () => {
  function scan(chunks) {
    const entries = []
    try {
      const steps = scanXmlFeed(chunks, FEED_URL)
      for (let step = steps.next(); ; step = steps.next()) {
        if (step.done) return { entries, head: step.value }
        entries.push(...step.value.map(({ text }) => text))
      }
    } catch (error) {
      return problemOf(error)
    }
  }
  const property = fc.property(xmlFeed, fc.integer({ min: 1, max: 40 }), (text, size) => {
    expect(scan(text.match(new RegExp(`[^]{1,${size}}`, 'g')))).toEqual(scan([text]))
  })
  fc.assert(property, RUNS)
})

test('a feed reads the same wherever its bytes are split for decoding', async () => {
  const source = rss(['<title>🌊 Café 港</title><description><![CDATA[<p>潮</p>]]></description>', '<!-- é --><title>&amp;</title>'])
  const expected = await read(source)
  for (let shift = 0; shift < 250; shift++) expect(await read(' '.repeat(64 * 1024 - shift) + source)).toEqual(expected)
})

test('keys are distinct, and a document that comes again changes nothing', async () => {
  const field = (name, values) => fc.constantFrom('', ...values.map((value) => `<${name}>${value}</${name}>`))
  const entry = fc.tuple(
    field('guid', ['a', 'https://news.example/1']),
    field('link', ['/1', '/2']),
    field('title', ['One', 'Two']),
    field('pubDate', ['1 Jan 2025', '2 Jan 2025']),
    field('description', ['Edited'])
  )
  const document = fc.array(entry, { maxLength: 6 }).map((entries) => rss(entries.map((fields) => fields.join(''))))
  const property = fc.asyncProperty(fc.array(document, { maxLength: 4 }), async (sources) => {
    let known = []
    for (const source of sources) {
      const feed = await read(source, { known })
      expect(new Set(feed.guids).size).toBe(feed.guids.length)
      known = feed.known
      expect(await read(source, { known })).toMatchObject({ guids: feed.guids, items: [] })
    }
  })
  await fc.assert(property, RUNS)
})

test('a date in a usual form reads the same with a comment after it, which makes it unusual', () => {
  const upTo = (max) => fc.nat(max).map((number) => String(number).padStart(2, '0'))
  const oneOf = (words) => fc.constantFrom(...words.split('|'))
  const joined = (...parts) => fc.tuple(...parts.map((part) => (typeof part === 'string' ? oneOf(part) : part))).map((all) => all.join(''))
  const year = '0001|0099|1969|2023|2024'
  const time = joined(upTo(25), ':', upTo(60), ':', upTo(61))
  const rfc822 = joined('|Tue, |mar, ', upTo(32), ' Jan | Feb | Dez | xyz ', year, ' ', time, ' GMT| UTC| PDT| EST| CET| +0530| -0030')
  const iso8601 = joined(year, '-', upTo(13), '-', upTo(32), 'T', time, '|.000|.25', 'Z|+05:30|-00:30|')
  const property = fc.property(fc.oneof(rfc822, iso8601), (date) => expect(parseDate(date)).toBe(parseDate(`${date} (local)`)))
  fc.assert(property, { ...RUNS, numRuns: 3000 })
})

test('an export is well-formed, and imports back to the same feeds, names and folders', async () => {
  const word = fc.string({ unit: fc.constantFrom(...`a é 港 🌊 < > " ' & = / &lt; <!-- --> <b>`.split(' ')), minLength: 1, maxLength: 4 })
  const name = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '))
  const address = fc.webUrl({ withQueryParameters: true }).map((url) => new URL(url).href)
  const folder = fc.oneof(name, fc.constantFrom(null, 'News'))
  const sorted = (feeds) => feeds.map((feed) => JSON.stringify([feed.url, feed.title, feed.siteUrl, feed.folder])).sort()
  const property = fc.asyncProperty(
    fc.array(fc.record({ url: address, title: name, siteUrl: fc.option(address), folder })),
    async (feeds) => {
      const opml = writeOpml([...new Set(feeds.flatMap((feed) => feed.folder ?? []))], feeds)
      const imported = await inspectImportFile(documentOf(opml))
      expect(XMLValidator.validate(opml)).toBe(true)
      expect(imported.invalid).toEqual([])
      expect(sorted(imported.feeds)).toEqual(sorted(feeds))
    }
  )
  await fc.assert(property, RUNS)
})
