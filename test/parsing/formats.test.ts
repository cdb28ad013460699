import { sha256 } from '@/dev/inspect/sha256'
import { parseFeed } from '@/src/core/parsing/feed'

import { atom, documentOf, NOW, read, rss, titlesOf } from './documents'

const jsonFeed = (rest) => JSON.stringify({ version: 'https://jsonfeed.org/version/1.1', title: 'Harbour', ...rest })
const refusal = (problem) => ({ problem })

describe('feed formats', () => {
  const story = '<title>Tide</title><link>https://news.example/tide</link>'

  test.each([
    ['RSS 0.91', `<!DOCTYPE rss PUBLIC "-//Netscape//DTD RSS 0.91//EN" "rss.dtd">${rss([`${story}<pubDate>2 Jan 2025</pubDate>`])}`],
    ['RSS in capitals', `<RSS><CHANNEL><TITLE>Harbour</TITLE><ITEM>${story}<PUBDATE>2025-01-02</pubDate></ITEM></CHANNEL></RSS>`],
    [
      'RSS 1.0',
      `<r:RDF xmlns:r="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:d="http://purl.org/dc/elements/1.1/">
        <channel><title>Harbour</title><items><r:Seq/></items></channel><item>${story}<d:date>2025-01-02</d:date></item></r:RDF>`
    ],
    [
      'Atom 0.3',
      `<feed version="0.3" xmlns="http://purl.org/atom/ns#"><title>Harbour</title><entry><title mode="escaped" type="text/html">Tide</title>
        <link rel="alternate" href="/tide"/><modified>2025-01-09</modified><issued>2025-01-02</issued></entry></feed>`
    ],
    [
      'Atom under a prefix',
      `<a:feed xmlns:a="http://www.w3.org/2005/Atom"><a:title>Harbour</a:title><a:entry><a:source><a:title>Other</a:title></a:source>
        <a:title>Tide</a:title><a:link rel="edit" href="/edit"/><a:link href="/tide"/><a:updated>2025-01-02</a:updated></a:entry></a:feed>`
    ],
    ['JSON Feed', jsonFeed({ items: [null, { id: 1, title: 'Tide', url: '/tide', date_published: '2025-01-02', authors: 7 }] })]
  ])('reads %s', async (_name, source) => {
    expect(await read(source)).toMatchObject({
      details: { title: 'Harbour' },
      items: [{ title: 'Tide', link: 'https://news.example/tide', publishedAt: Date.UTC(2025, 0, 2) }]
    })
  })

  test.each([rss(), atom(), jsonFeed({ items: [] }), '<feed xmlns="http://www.w3.org/2005/Atom"/>'])(
    'accepts the empty feed %s',
    async (source) => {
      expect((await read(source)).guids).toEqual([])
    }
  )

  test('reads what a feed says about itself, also below its items', async () => {
    const feed = await read(`<rss><channel><image><title>Logo</title><url>/logo.png</url></image><item><title>Tide</title></item>
      <atom:link rel="self" href="/self"/><link>https://news.example/</link><title>Harbour</title><language>en-GB</language>
      <description>&lt;b&gt;All&lt;/b&gt; news</description><itunes:new-feed-url>https://new.example/rss</itunes:new-feed-url></channel></rss>`)
    expect(feed.movedTo).toBe('https://new.example/rss')
    expect(feed.details).toEqual({
      title: 'Harbour',
      siteUrl: 'https://news.example/',
      description: 'All news',
      imageUrl: 'https://news.example/logo.png',
      language: 'en-GB',
      isSerial: false
    })
  })

  test('reads that a show is a serial', async () => {
    expect((await read(rss([], '<itunes:type> Serial </itunes:type>'))).details.isSerial).toBe(true)
  })

  test.each([
    rss([], '<atom:link rel="self" href="/self"/><atom:link rel="next" href="?page=2"/>'),
    '<feed><link rel="next" href="?page=2"/></feed>',
    jsonFeed({ next_url: '?page=2' })
  ])('finds the older page of %s', async (source) => {
    expect(await read(source)).toMatchObject({ olderUrl: 'https://news.example/feeds/all.xml?page=2', details: { siteUrl: null } })
  })

  test('names a feed without a title after its site', async () => {
    expect((await read(rss([], '<link>https://www.port.example/</link>'))).details.title).toBe('port.example')
    expect((await read(rss([], ''))).details.title).toBe('news.example')
  })

  test('reads the text, author and episode of a JSON item', async () => {
    const attachments = [{ url: '1.mp3', mime_type: 'audio/mpeg', size_in_bytes: 900, duration_in_seconds: 61.4 }]
    const { items } = await read(jsonFeed({ authors: [{ name: 'Desk' }], items: [{ id: '1', content_text: 'a <b>\n\nc', attachments }] }))
    expect(items[0]).toMatchObject({
      author: 'Desk',
      contentHtml: '<p>a &lt;b&gt;</p><p>c</p>',
      enclosureUrl: 'https://news.example/feeds/1.mp3',
      enclosureBytes: 900,
      durationSec: 61
    })
  })
})

describe('encodings', () => {
  const cafe = rss(['<title>Café</title>'])
  const declaration = '<?xml version="1.0" encoding="ISO-8859-1"?>'

  test.each([
    ['a byte order mark', Buffer.from(`\ufeff${cafe}`, 'utf16le'), 'iso-8859-1'],
    ['the header', Buffer.from(cafe, 'latin1'), 'iso-8859-1'],
    ['the declaration', Buffer.from(declaration + cafe, 'latin1'), undefined],
    ['a declaration below a blank line', Buffer.from(`\r\n  ${declaration}${cafe}`, 'latin1'), undefined]
  ])('follows %s', async (_name, bytes, charset) => {
    expect(titlesOf(await read(bytes, { charset }))).toEqual(['Café'])
  })

  test.each([
    ['Latin-1 that is not declared', Buffer.from(cafe, 'latin1'), true],
    ['Latin-1 that is declared', Buffer.from(declaration + cafe, 'latin1'), false],
    ['UTF-8 that is not declared', cafe, false],
    ['UTF-8 that holds a replacement character', `<?xml version="1.0" encoding="utf-8"?>${cafe.replace('é', '\ufffd')}`, false]
  ])('says whether %s lost letters', async (_name, source, hasBadEncoding) => {
    expect(await read(source)).toMatchObject({ hasBadEncoding })
  })
})

describe('ill-formed feeds', () => {
  test.each([
    ['<description>Fish & chips, 1 < 2</description>', 'Fish & chips, 1 < 2'],
    ['<description>&uuml;ber&nbsp;&#8217;&#146; &unknown;</description>', 'über ’’ &unknown;'],
    ['<description>a\u0000b\u000fc</description>', 'abc'],
    ['<description>a<br>b</p> <b>c</b> &lt;d&gt;</description>', 'a b c <d>'],
    ['<description><![CDATA[a <code></description></item></rss></code>b]]></description>', 'a b'],
    ['<description><p>a<?xml:namespace prefix="o"/> <![if !lists]>b<![endif]></p></description>', 'a b'],
    ["<description>It's < 5, isn't it</description><constructor/>", "It's < 5, isn't it"],
    ['<!-- </item><item><title>No</title> --><description>a<!-- no -->b</description>', 'ab'],
    ['<br><item/><enclosure url="a.mp3" __proto__="x"><category a="b>c</category><description>a</description>', 'a']
  ])('loads every item around %j', async (middle, summary) => {
    const feed = await read(rss(['<title>One</title>', `${middle}<title>Two</title>`, '<title>Three</title>']))
    expect(titlesOf(feed)).toEqual(['One', 'Two', 'Three'])
    expect(feed.items[1].summary).toBe(summary)
  })

  test('ignores server warnings before the feed and junk after it', async () => {
    const source = `<br />\n<b>Warning</b>: oops<?xml version="1.0"?>${rss(['<title>One</title>'])}<script>a<b</script><!--`
    expect(titlesOf(await read(source))).toEqual(['One'])
  })

  test('ends an unclosed item at the next one', async () => {
    expect(titlesOf(await read('<rss><channel><item><title>One</title><item><title>Two</title></channel></rss>'))).toEqual(['One', 'Two'])
  })

  test('decodes 200,000 escapes', async () => {
    const { items } = await read(rss([`<description>${'&lt;br&gt;'.repeat(100_000)}</description>`]))
    expect(items[0].contentHtml).toBe('<br>'.repeat(100_000))
  })
})

describe('refusals', () => {
  test.each([
    '',
    'Not found',
    '{"items":[]}',
    jsonFeed().replace('}', ',}'),
    `<!doctype html><html><body>${rss()}</body></html>`,
    '<response><feed>none</feed></response>',
    '<rdf:RDF><Person/></rdf:RDF>'
  ])('refuses %j as no feed', async (source) => {
    await expect(read(source)).rejects.toMatchObject(refusal({ code: 'notFeed' }))
  })

  test('refuses a retired encoding as no feed', async () => {
    await expect(read(rss(), { charset: 'iso-2022-kr' })).rejects.toMatchObject(refusal({ code: 'notFeed' }))
  })

  test.each([rss(['<title>One</title>']).slice(0, -3), atom().slice(0, -7), jsonFeed().slice(0, -1), '<rss><item><![CDATA[</rss>'])(
    'refuses %s as cut short',
    async (source) => {
      await expect(read(source)).rejects.toMatchObject(refusal({ code: 'cutShort' }))
    }
  )

  test('refuses a feed over the limit, naming the limit', async () => {
    await expect(read(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toMatchObject(refusal({ code: 'tooLarge', value: 50 }))
  })
})

test('hands out a feed too large to keep in small batches, with pauses, as often as asked', async () => {
  const guids = Array.from({ length: 2000 }, (_, index) => `id${index}`)
  const source = rss(guids.map((guid) => `<guid>${guid}</guid><title>${guid}</title><description>${'é '.repeat(1000)}</description>`))
  const yieldToScreen = jest.fn(async () => {})
  const feed = await parseFeed(documentOf(source), { now: NOW, sha256, yieldToScreen })
  expect(feed.entries.map(({ guid }) => guid)).toEqual(guids)
  expect(yieldToScreen.mock.calls.length).toBeGreaterThan(100)

  for (let reading = 0; reading < 2; reading++) {
    yieldToScreen.mockClear()
    const batches = []
    for await (const batch of feed.changedItems()) batches.push(batch)
    expect(batches.flat().map((item) => [item.guid, item.title])).toEqual(guids.map((guid) => [guid, guid]))
    expect(batches.every((batch) => batch.length > 0 && batch.length <= 16)).toBe(true)
    expect(yieldToScreen.mock.calls.length).toBeGreaterThanOrEqual(batches.length)
  }
})
