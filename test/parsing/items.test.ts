import { atomItem, FEED_URL, NOW, read, rss, rssItem } from './documents'

describe('titles', () => {
  test.each([
    ['<title>&lt;b&gt;High&lt;/b&gt;\n tide</title>', 'High tide'],
    ['<title><![CDATA[Fish &amp; <i>chips</i>]]></title>', 'Fish & chips'],
    ['<title>It&amp;#8217;s late</title>', 'It’s late'],
    ['<title>Using Vec&lt;T&gt;</title>', 'Using Vec<T>'],
    ['<title/><description>&lt;p&gt;A short note&lt;/p&gt;</description>', 'A short note'],
    [`<description>${'wave '.repeat(40)}</description>`, `${'wave '.repeat(15)}wave…`],
    ['<link>https://www.port.example/1</link>', '']
  ])('makes plain text of %j', async (item, title) => {
    expect((await rssItem(item)).title).toBe(title)
  })

  test('leaves an Atom title that is declared as text alone', async () => {
    expect((await atomItem('<title type="text">&lt;b&gt;x&lt;/b&gt; &amp;amp;</title>')).title).toBe('<b>x</b> &amp;')
  })
})

describe('bodies', () => {
  test('keeps the content as HTML and the description as the summary', async () => {
    const item = await rssItem('<description>Teaser</description><content:encoded><![CDATA[<p>All &lt; of it</p>]]></content:encoded>')
    expect(item).toMatchObject({ summary: 'Teaser', contentHtml: '<p>All &lt; of it</p>' })
  })

  test('takes a summary from far into the content, and cuts it at a word', async () => {
    const html = `<style>${'p{}'.repeat(900)}</style>${'<a href="https://news.example/long">harbour</a> '.repeat(200)}`
    expect((await rssItem(`<content:encoded><![CDATA[${html}]]></content:encoded>`)).summary).toBe(`${'harbour '.repeat(49)}harbour…`)
  })

  test.each(['<itunes:summary>$</itunes:summary>', '<media:group><media:description>$</media:description></media:group>'])(
    'escapes plain text and keeps its paragraphs in %s',
    async (element) => {
      expect((await rssItem(element.replace('$', '1 &lt; 2\r\n\r\nb\nc'))).contentHtml).toBe('<p>1 &lt; 2</p><p>b<br>c</p>')
    }
  )

  test('has no content when the entry gives no text', async () => {
    expect(await rssItem('<title>Tide</title><description> </description>')).toMatchObject({ summary: '', contentHtml: null })
  })

  test('keeps the order and text of XHTML content', async () => {
    const item = await atomItem('<content type="xhtml"><h:div>a <h:b>x</h:b> &lt;c&gt;<h:a id="n"/><h:br/><![CDATA[<]]></h:div></content>')
    expect(item.contentHtml).toBe('<div>a <b>x</b> &lt;c&gt;<a id="n"></a><br/>&lt;</div>')
  })
})

describe('subtitles and comments', () => {
  const content = '<content:encoded><![CDATA[<p><b>The</b> ferry&#8217;s first crossing since March was full.</p>]]></content:encoded>'

  test.each([
    ['A long wait ends', 'A long wait ends'],
    ["The ferry's first crossing since March", null],
    ['Hundreds queued at the pier [&#8230;]', null],
    ['Tide', null],
    ['wave '.repeat(70), null],
    ['', null]
  ])('takes the description %j for the subtitle %j', async (description, subtitle) => {
    expect((await rssItem(`<title>Tide</title><description>${description}</description>${content}`)).subtitle).toBe(subtitle)
  })

  test('a description that is the whole text is no subtitle', async () => {
    expect((await rssItem('<title>Tide</title><description>A long wait ends</description>')).subtitle).toBeNull()
  })

  test.each([
    ['<comments>/1#talk</comments>', 'https://news.example/1#talk'],
    ['<link rel="replies" href="/1.xml"/><link rel="replies" type="text/html" href="/1#talk"/>', 'https://news.example/1#talk'],
    ['<comments>12</comments>', null]
  ])('finds the comments of %s at %s', async (item, commentsUrl) => {
    expect((await rssItem(`<title>Tide</title>${item}`)).commentsUrl).toBe(commentsUrl)
  })
})

describe('dates and authors', () => {
  test.each([
    ['<pubDate>soon</pubDate>', null],
    ['<pubDate>2025-01-16T00:00:01Z</pubDate>', null],
    ['<pubDate>2025-01-15T23:00:00Z</pubDate>', NOW + 23 * 3_600_000],
    ['<pubDate>soon</pubDate><updated>2025-01-15</updated>', NOW]
  ])('dates %s as %s', async (dates, publishedAt) => {
    expect((await rssItem(`<title>Tide</title>${dates}`)).publishedAt).toBe(publishedAt)
  })

  test.each([
    ['<author>desk@news.example (News Desk)</author>', 'News Desk'],
    ['<author><name>Desk</name><email>a@b.example</email></author><author><name>Port</name></author>', 'Desk, Port'],
    ['', 'The Show']
  ])('credits %j to %s', async (credits, author) => {
    const { items } = await read(rss([`<title>Tide</title>${credits}`], '<itunes:author>The Show</itunes:author>'))
    expect(items[0].author).toBe(author)
  })
})

describe('addresses', () => {
  const entry = '<link href="a/1"/><link rel="enclosure" href="1.mp3"/><content type="html">&lt;img src="1.jpg"&gt;</content>'

  test("resolves against the feed's address, and inside the body against the item's link", async () => {
    expect(await atomItem(entry)).toMatchObject({
      link: 'https://news.example/feeds/a/1',
      enclosureUrl: 'https://news.example/feeds/1.mp3',
      baseUrl: 'https://news.example/feeds/a/1',
      imageUrl: 'https://news.example/feeds/a/1.jpg',
      contentHtml: '<img src="1.jpg">'
    })
    expect((await rssItem('<title>Tide</title>')).baseUrl).toBe(FEED_URL)
  })

  test('resolves against the nearest xml:base', async () => {
    expect(await atomItem(entry.replace('<content', '<content xml:base="text/"'), 'xml:base="https://port.example/blog/"')).toMatchObject({
      link: 'https://port.example/blog/a/1',
      enclosureUrl: 'https://port.example/blog/1.mp3',
      baseUrl: 'https://port.example/blog/text/',
      imageUrl: 'https://port.example/blog/text/1.jpg'
    })
  })

  test.each([
    ['<link>https://news.example/?a=1&copy=2&amp;b=3</link>', 'https://news.example/?a=1&copy=2&b=3'],
    ['<link>javascript:alert(1)</link>', null],
    ['<guid>https://news.example/1</guid>', 'https://news.example/1'],
    ['<guid isPermaLink="false">https://news.example/1</guid>', null],
    ['<guid>12</guid>', null],
    ['<guid>https://news.example/play?key=1</guid><enclosure url="https://news.example/play?key=1" type="audio/mpeg"/>', null]
  ])('links %s to %s', async (item, link) => {
    expect((await rssItem(`<title>Tide</title>${item}`)).link).toBe(link)
  })

  test('lets no login through', async () => {
    const items = ['<link>https://me:secret@news.example/1</link>', '<link>/2</link>', '<enclosure url="3.mp3"/>']
    const feed = await read(rss(items), { url: 'https://me:secret@news.example/feed' })
    expect(feed.items).toHaveLength(3)
    expect(JSON.stringify(feed)).not.toContain('secret')
  })
})

describe('episodes', () => {
  test.each([
    ['url="a.MP3?b=c.d"', 'audio/mpeg'],
    ['url="a.m4v" type="application/octet-stream"', 'video/mp4'],
    ['url="play" type="Audio/X-M4A; codecs=aac"', 'audio/x-m4a'],
    ['url="a.pdf" type="application/pdf"', null],
    ['url="a.jpg" type="audio/mpeg"', null],
    ['url="a.mp3" type="image/jpeg"', 'audio/mpeg'],
    ['url="" type="audio/mpeg"', null]
  ])('takes an enclosure with %s for %s', async (attributes, type) => {
    const item = await rssItem(`<title>Tide</title><enclosure ${attributes}/>`)
    expect(item).toMatchObject({ enclosureType: type, enclosureUrl: type && expect.any(String) })
  })

  test.each([
    '<media:content url="/right.mp3" fileSize="900" duration="61"/>',
    '<media:group><media:content url="/a.jpg"/><media:content url="/right.mp3" medium="audio" fileSize="900" duration="61"/></media:group>'
  ])('finds audio that is given only as %s', async (media) => {
    const item = await rssItem(`<title>Tide</title>${media}`)
    expect(item).toMatchObject({ enclosureUrl: 'https://news.example/right.mp3', enclosureBytes: 900, durationSec: 61 })
  })

  test('makes no episode of a clip in media:content', async () => {
    expect((await rssItem('<title>Tide</title><media:content url="/clip.mp4" type="video/mp4"/>')).enclosureUrl).toBeNull()
  })

  test.each([
    [['a.ogg', 'a.opus', 'a.m4a', 'a.mp3'], 'a.m4a'],
    [['a.webm', 'a.mp4'], 'a.mp4'],
    [['a.ogg', 'a.opus'], 'a.ogg']
  ])('among the enclosures %j takes %s', async (files, chosen) => {
    const item = await rssItem(files.map((file) => `<enclosure url="/${file}"/>`).join(''))
    expect(item.enclosureUrl).toBe(`https://news.example/${chosen}`)
  })

  test('reads numbers, chapters and the best transcript under any prefix', async () => {
    const item = await rssItem(`<enclosure url="/1.png"/><enclosure url="/1.mp3" length="900"/>
      <i:duration xmlns:i="http://www.itunes.com/DTDs/Podcast-1.0.dtd">1:02:03</i:duration>
      <itunes:season>2</itunes:season><podcast:episode>7</podcast:episode><podcast:chapters url="/1.json"/>
      <podcast:transcript url="/1.html" type="text/html"/><podcast:transcript url="/1.vtt" type="text/vtt"/>
      <psc:chapters><psc:chapter start="01:30.5" title="Q &amp; A"/><psc:chapter start="0" title="Hello"/><psc:chapter/></psc:chapters>`)
    expect(item).toMatchObject({
      enclosureUrl: 'https://news.example/1.mp3',
      enclosureBytes: 900,
      durationSec: 3723,
      season: 2,
      episode: 7,
      chaptersUrl: 'https://news.example/1.json',
      transcriptUrl: 'https://news.example/1.vtt',
      chapters: [
        { startSec: 0, title: 'Hello' },
        { startSec: 90.5, title: 'Q & A' }
      ]
    })
  })
})

describe('pictures', () => {
  const body = (html) => `<description><![CDATA[${html}]]></description>`

  test.each([
    '<itunes:image href="/right.jpg"/>',
    '<enclosure url="/right.jpg"/>',
    '<media:content url="/small.jpg" width="140"/><media:content url="/right.jpg" width="460"/>',
    '<media:group><media:content url="/a.mp4"><media:thumbnail url="/right.jpg"/></media:content></media:group>',
    body('<img src="/a.gif" width=1 height=1><img src="https://pixel.stats.example/b"><img src="/emoji/c.png"><IMG SRC=/right.jpg>'),
    body('<img src="data:image/gif;base64,AAAA" data-src="/right.jpg" width="30%">')
  ])('finds the picture in %s', async (item) => {
    expect(await rssItem(item)).toMatchObject({ imageUrl: 'https://news.example/right.jpg', enclosureUrl: null })
  })

  test.each(['/rss-pixel.png?story=1', 'https://vg01.met.vgwort.de/na/1', '/~r/harbour/~4/a', '/track.php?story=1'])(
    'has no picture when there is only the counter %s',
    async (address) => {
      expect((await rssItem(body(`<img src="${address}">`))).imageUrl).toBeNull()
    }
  )

  const described = (name, description) =>
    `<media:content url="/${name}.png"><media:description>${description}</media:description></media:content>`
  const figuresOf = ({ contentHtml }) =>
    [...contentHtml.matchAll(/<figure.*?\/(\w+)\.png.*?(?:<figcaption>(.*?)<\/figcaption>)?<\/figure>/g)].map((match) => match.slice(1))

  test('shows every attached picture below the text, with its description as text', async () => {
    const item = await rssItem(`${body('Boats')}${described('one', 'Dawn')}${described('two', '1 &lt; "2"')}<enclosure url="/three.png"/>`)
    expect(item).toMatchObject({ title: 'Boats', summary: 'Boats', imageUrl: 'https://news.example/one.png' })
    expect(figuresOf(item)).toEqual([
      ['one', 'Dawn'],
      ['two', '1 &lt; &quot;2&quot;'],
      ['three', undefined]
    ])
  })

  test('takes a group for one picture in several sizes', async () => {
    const sizes = '<media:group><media:content url="/small.png" width="100"/><media:content url="/large.png" width="900"/></media:group>'
    expect(figuresOf(await rssItem(body('Boats') + described('one', '') + sizes)).map(([name]) => name)).toEqual(['one', 'large'])
  })

  test('adds to a text with pictures only the described ones that it does not show', async () => {
    const attached = described('one', 'Dawn') + described('two', 'Dusk') + described('crop', '')
    expect(figuresOf(await rssItem(body('<img src="/one-300x200.png">') + attached))).toEqual([['two', 'Dusk']])
  })

  test("leaves an episode's artwork out of its notes", async () => {
    expect((await rssItem(`${body('Notes')}${described('one', 'Cover')}<enclosure url="/1.mp3"/>`)).contentHtml).toBe('<p>Notes</p>')
  })
})

test("does not take an item's own page for its picture", async () => {
  const page = 'https://port.example/1'
  expect((await rssItem(`<link>${page}</link><image>${page}</image>`)).imageUrl).toBeNull()
})

test("reads an enclosure written with RSS 1.0's module", async () => {
  const enclosure = '<e:enclosure xmlns:e="http://purl.oclc.org/net/rss_2.0/enc#" rdf:resource="https://port.example/1.mp3"/>'
  expect(await rssItem(`<title>Tide</title>${enclosure}`)).toMatchObject({
    enclosureUrl: 'https://port.example/1.mp3',
    enclosureType: 'audio/mpeg'
  })
})

test.each(['\r\n', '\r'])('a body saved with the line end %j reads like a clean one', async (end) => {
  expect((await rssItem(`<description><![CDATA[<pre>high${end}low</pre>]]></description>`)).contentHtml).toBe('<pre>high\nlow</pre>')
})
