import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'

import { readMessage } from '@/src/core/articles/page/messages'
import { paragraphsOf } from '@/src/core/articles/paragraphs'
import { seekTarget } from '@/src/core/articles/timestamps'
import { standfirstHtml } from '@/src/core/articles/standfirst'
import { textOf } from '@/src/core/articles/tree'

import { page, sanitize, story } from './samples'

const BOAT = 'https://harbour.example/boat.jpg'
const THUMBNAIL = 'https://harbour.example/boat-150x150.jpg'

test('shows the picture, source, headline, subtitle, byline and text in that order', async () => {
  const shown = await page({ pictureUrl: BOAT, subtitle: 'What it brought', byline: ['News desk', '4 min'], body: '<p>Text</p>' })
  expect(shown.pictures('main > :first-child img')).toEqual([[BOAT]])
  expect(shown.select('bdi, h1, .subtitle, article p')).toEqual([
    'Harbour News',
    'The early tide',
    'What it brought',
    'News desk',
    '4 min',
    'Text'
  ])
})

test("shows the page's own standfirst once, in place of the feed's subtitle, and numbers it for reading aloud", async () => {
  const shown = await page({ subtitle: 'What it brought', body: `${standfirstHtml('Wind & water')}<p>Text</p>` })
  expect(shown.select('.subtitle, article p')).toEqual(['Wind & water', 'Text'])
  expect(shown.select('.subtitle, article p', 'data-p')).toEqual(['0', '1'])
})

test('allows only pictures, its own styles and its one script, and sends no referrer', async () => {
  const shown = await page()
  const hashes = shown.select('script').map((source) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`)
  expect(shown.select('meta[http-equiv="Content-Security-Policy"]', 'content')).toEqual([
    `default-src 'none'; script-src ${hashes}; img-src http: https: data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`
  ])
  expect(shown.select('meta[name=referrer]', 'content')).toEqual(['no-referrer'])
})

test('the compiled script is current', () => {
  expect(() =>
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-page-script.ts', '--check'], { stdio: 'pipe' })
  ).not.toThrow()
})

test.each(['', '[]', '{"type":"open"}', '{"type":"pictureWanted","index":-1}', '{"type":"linkHeld","url":"file:///x","label":""}'])(
  'the app ignores the message %j',
  (data) => {
    expect(readMessage(data)).toBeNull()
    expect(readMessage('{"type":"pictureWanted","index":1}')).toEqual({ type: 'pictureWanted', index: 1 })
  }
)

test('shows markup in a title or byline as text', async () => {
  const shown = await page({ title: '<script>run()</script>', source: 'A & B', byline: ['<img src=x>'] })
  expect(shown.select('h1, bdi')).toEqual(['A & B', '<script>run()</script>', '<img src=x>'])
})

test("takes the app's colours, typeface, text size and line spacing", async () => {
  const [style] = (await page({ look: { dark: true, font: 'serif', textSize: 22, lineHeight: 1.4 } })).select('style')
  expect(style).toMatch(/--accent: rgb\(0, 105, 110\);.*--line-height: 1.4;.*color-scheme: dark; font: 22px ui-serif/)
})

test("the headline block follows the title's direction, not the interface's", async () => {
  expect((await page({ title: 'عودة القوارب' })).select('html, header', 'dir')).toEqual(['ltr', 'rtl'])
  expect((await page({ look: { direction: 'rtl' }, body: 'Loose text' })).select('html, header, article p', 'dir')).toEqual([
    'rtl',
    'ltr',
    'ltr'
  ])
})

test.each([
  ['The early tide', ''],
  ['Tide '.repeat(16), 'long'],
  ['潮'.repeat(40), 'long'],
  ['Tide '.repeat(30), 'longest']
])('a longer headline is set smaller: %s', async (title, size) => {
  expect((await page({ title })).select('h1', 'class')).toEqual([size])
})

test('paragraphs keep the numbers that the voice and the saved place use, whatever moves or is left out', async () => {
  const body = `<h1>The early tide</h1><figure><img src="${BOAT}"><figcaption>A boat</figcaption></figure>One<br><br>Two${story(3)}<pre>Code</pre>`
  const shown = await page({ pictureUrl: BOAT, body })
  const paragraphs = paragraphsOf(sanitize(body).html).map((paragraph) => textOf([paragraph]))
  const numbers = shown.select('article [data-p]', 'data-p').map(Number)
  expect(numbers).toEqual([1, 3, 4, 5, 6, 7, 8])
  expect(shown.select('article [data-p]')).toEqual(numbers.map((number) => paragraphs[number]))
})

test('headings skip no level for a screen reader, and a whole paragraph is no heading', async () => {
  const shown = await page({
    body: `<h4>One</h4><h6>Two</h6><h4>Three</h4><h2>Four</h2><h5>Five</h5><h2>${'Loud words. '.repeat(30)}</h2>`
  })
  expect(shown.select('article :is(h2, h4, h5, h6)', 'aria-level')).toEqual(['2', '3', '2', '2', '3'])
})

test('code is told from preformatted prose, which alone may wrap or run from right to left', async () => {
  const body =
    '<pre>// ننتظر المد العالي\nwait(tide);</pre><pre><code>ls</code></pre><pre>Dear all,\nwait() is mended.\nTry it.\nThanks</pre>'
  expect((await page({ body })).select('pre', 'class')).toEqual(['wide code', 'wide code', 'wide'])
})

test('a footnote’s number that has a block of its own goes beside the note', async () => {
  const body = '<p>Low tide<a id="mark" href="#note">1</a></p><div><a id="note" href="#mark">1</a><div><p>At six.</p></div></div>'
  expect((await page({ body })).select('.note-number a', 'id')).toEqual(['note'])
})

test('a figure in a table is kept on one line, and prose gets room', async () => {
  const body = `<table><tr><th>Sum<th>Quay<th>Note<tr><td>1 200 000 €<td>North<td>${story(1)}</table>`
  expect((await page({ body })).select('td', 'class').map((name) => name || null)).toEqual(['figure', null, 'prose'])
})

test('only a very long text is laid out as it comes near', async () => {
  expect((await page({ body: story(100) })).html).not.toContain('content-visibility')
  expect((await page({ body: story(2500) })).html).toContain('content-visibility: auto')
})

test('a row of dashes is drawn as a rule', async () => {
  const shown = await page({ body: `<p>Notes</p><p>${'-'.repeat(90)}</p><p>-- Ann</p>` })
  expect([shown.select('article p'), shown.select('hr', 'data-p')]).toEqual([['Notes', '-- Ann'], ['1']])
})

describe('the lead picture', () => {
  test('is the copy that opens the body, with its caption, under either address', async () => {
    const shown = await page({
      pictureUrl: THUMBNAIL,
      body: `<figure><img src="${BOAT}"><figcaption>A boat</figcaption></figure>${story(3)}`
    })
    expect(shown.pictures('img')).toEqual([[BOAT, THUMBNAIL]])
    expect(shown.select('.lead img + figcaption')).toEqual(['A boat'])
    expect(shown.select('article figcaption')).toEqual([])
  })

  test.each([
    ['the text leads up to it', `${story(3)}<img src="${BOAT}">`],
    ['a line introduces it', `<p>Look at this:</p><img src="${BOAT}">${story(3)}`],
    ['it is the whole post', `<img src="${BOAT}">`],
    ['it is tall', `<img src="${BOAT}" width="600" height="900">${story(3)}`]
  ])('stays in the body when %s', async (_, body) => {
    const shown = await page({ pictureUrl: BOAT, body })
    expect(shown.select('.lead')).toEqual([])
    expect(shown.pictures('img')).toEqual([[BOAT]])
  })

  const TUMBLR = 'https://media.example/0123456789abcdef0123456789abcdef/0123456789abcdef-8b'
  test.each([
    ['Tumblr', `${TUMBLR}/s640x960/${'a'.repeat(40)}.png`, `${TUMBLR}/s1280x1920/${'b'.repeat(40)}.png`, 'body'],
    ['older Tumblr', 'https://media.example/tumblr_mzq1rwe56eo1_500.jpg', 'https://media.example/tumblr_mzq1rwe56eo1_1280.jpg', 'body'],
    ['Flickr', 'https://photos.example/655/5563062_8e415b3999_b.jpg', 'https://photos.example/655/5563062_8e415b3999_m.jpg', 'attached'],
    ['a folder for each size', 'https://a.example/2027/06/boat.jpg', 'https://a.example/2027/06/i875/boat.jpg', 'body']
  ])('shows once with %s, at its better size', async (_, attached, body, better) => {
    const shown = await page({ pictureUrl: attached, body: `<p>A photo:</p><img src="${body}">` })
    expect(shown.pictures('img').map(([first]) => first)).toEqual([{ attached, body }[better]])
  })
})

test('a small picture in a sentence stays in it, and a formula keeps its own size', async () => {
  const body = `<p>So <img src="/latex.php?latex=x" alt="x">, <img src="/a.png" width="90" height="18"> and <img src="/b.png">
    <img src="/c.jpg" width="600" height="400"></p><p><img src="/d.png"></p>`
  expect((await page({ body })).select('img', 'class')).toEqual(['formula', 'in-line', 'in-line', '', ''])
})

test('the link around a picture is left to its viewer, unless it only leads to the picture', async () => {
  const shown = await page({ body: `<a href="/boats"><img src="${BOAT}"></a><a href="${BOAT}"><img src="${THUMBNAIL}"></a>` })
  expect(shown.select('a, img', 'data-link')).toEqual(['https://harbour.example/boats', null])
})

test('no picture is written into the page, however large or often repeated', async () => {
  const src = `data:image/png;base64,${'A'.repeat(500_000)}`
  const shown = await page({ body: `<img src="${src}">`.repeat(4) })
  expect(shown.pictures('img').filter(([address]) => address === src)).toHaveLength(4)
  expect(shown.html.length).toBeLessThan(100_000)
})

describe('the page suits', () => {
  test('a video, whose picture plays it', async () => {
    const shown = await page({ shape: { kind: 'video' }, pictureUrl: BOAT, body: `<img src="${BOAT}">About it` })
    expect([shown.pictures('[data-button=watch] img'), shown.pictures('article img')]).toEqual([[[BOAT]], []])
  })

  test('a short post, which has no headline and its picture last', async () => {
    const shown = await page({ shape: { kind: 'social' }, title: 'The tide turned.', pictureUrl: BOAT, body: 'The tide turned.' })
    expect([shown.select('h1, .lead, article p'), shown.pictures('article img')]).toEqual([['The tide turned.'], [[BOAT]]])
  })

  test('a long post with no title', async () => {
    expect((await page({ title: 'Day 1: the tide came…' })).select('h1')).toEqual([])
  })

  test('a link post, whose only text is what the Comments button says', async () => {
    const commentsUrl = 'https://links.example/item?id=1'
    expect((await page({ shape: { kind: 'link', commentsUrl }, body: `<a href="${commentsUrl}">Comments</a>` })).select('article')).toEqual(
      ['']
    )
  })

  test('a link post that closes with a line of credits and links, but not one that speaks of its comments', async () => {
    const shape = { kind: 'link', pageUrl: 'https://a.example/story', commentsUrl: 'https://b.example/thread' }
    const links = `<a href="${shape.pageUrl}">[link]</a> <a href="${shape.commentsUrl}">[comments]</a>`
    expect((await page({ shape, body: `<p>Worth a look.</p>sent by <a href="/u/a">a</a><br>${links}` })).select('article')).toEqual([
      'Worth a look.'
    ])
    expect((await page({ shape, body: `Do read <a href="${shape.commentsUrl}">the replies</a>` })).select('article p')).toHaveLength(1)
  })

  test("a comic, by showing its hover text and no other picture's", async () => {
    const picture = `<img src="${BOAT}" title="It was low tide all along.">`
    expect((await page({ body: picture })).select('figcaption')).toEqual(['It was low tide all along.'])
    expect((await page({ body: `${picture}<p>Text</p>` })).select('figcaption')).toEqual([])
  })
})

describe("an episode's notes", () => {
  const episode = { durationSec: null, ownUrls: [] }
  const seeks = async (body, subject = { episode }) => (await page({ body, ...subject })).select('a', 'href').map(seekTarget)

  test('show the artwork small', async () => {
    expect((await page({ pictureUrl: BOAT, episode })).pictures('.artwork img')).toEqual([[BOAT]])
  })

  test('link their times', async () => {
    expect(await seeks('<p>0:00 Start, (12:34) tides, 1:02:03–1:05:00 nets, end at 75:10.</p>')).toEqual([0, 754, 3723, 3900, 4510])
  })

  test('leave clock times, ratios, dates and code alone', async () => {
    expect(await seeks('<p>7:30 pm, 8:00PM, 19:00 UTC, 16:9, 1:75, 2027-01-07T10:20:30 <code>a[1:10]</code></p>')).toEqual([])
  })

  test('leave a time that is already a link', async () => {
    expect(await seeks('<a href="/clip">12:34</a>')).toEqual([null])
  })

  test("link no time that lies at or past the episode's end", async () => {
    expect(await seeks('<p>Length: 18:00. Tides at 4:10. Live on Friday at 19:30.</p>', { episode: { durationSec: 1080 } })).toEqual([250])
  })

  test('are the only pages with linked times', async () => {
    expect(await seeks('<p>12:34</p>', {})).toEqual([])
  })

  test.each(['seek:', 'seek:-5', 'seek:5x', 'https://a.example/seek:5'])('do not take %s for a time', (address) => {
    expect(seekTarget(address)).toBeNull()
  })
})
