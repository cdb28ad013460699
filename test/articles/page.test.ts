import { seekTarget } from '@/src/core/articles/timestamps'

import { pageHtml, select, story } from './samples'

const BOAT = 'https://harbour.example/boat.jpg'
const THUMBNAIL = 'https://harbour.example/boat-150x150.jpg'
const STORED = 'data:image/jpeg;base64,AAAA'

const policyOf = (html) => select(html, 'meta[http-equiv="Content-Security-Policy"]', 'content')[0]

test('shows the picture, source, headline, byline and text in that order', () => {
  const html = pageHtml({ pictureUrl: BOAT, byline: ['News desk', '', '4 min'], body: '<p>Text</p>' })
  expect(select(html, 'main > :first-child img', 'src')).toEqual([BOAT])
  expect(select(html, 'bdi, h1, .text p')).toEqual(['Harbour News', 'The early tide', 'News desk', '4 min', 'Text'])
})

test('allows only images and its own styles, and sends no referrer', () => {
  const html = pageHtml()
  expect(policyOf(html)).toBe(
    "default-src 'none'; img-src http: https: data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
  )
  expect(select(html, 'meta[name=referrer]', 'content')).toEqual(['no-referrer'])
})

test('shows markup in a title or byline as text', () => {
  const html = pageHtml({ title: '<script>run()</script>', source: 'A & B', byline: ['<img src=x>'] })
  expect(select(html, 'h1, bdi')).toEqual(['A & B', '<script>run()</script>', '<img src=x>'])
})

test("takes the app's colours, typeface and text size", () => {
  const [style] = select(pageHtml({ look: { dark: true, font: 'serif', textSize: 22 } }), 'style')
  expect(style).toMatch(/--accent: rgb\(0, 105, 110\);.*color-scheme: dark; font: 22px ui-serif/)
})

test("the headline block follows the title's direction, not the interface's", () => {
  expect(select(pageHtml({ title: 'عودة القوارب' }), 'html, header', 'dir')).toEqual(['ltr', 'rtl'])
  expect(select(pageHtml({ look: { direction: 'rtl' } }), 'html, header', 'dir')).toEqual(['rtl', 'ltr'])
})

describe('the lead picture', () => {
  test('is the copy that opens the body, with its caption', () => {
    const html = pageHtml({ pictureUrl: THUMBNAIL, body: `<figure><img src="${BOAT}"><figcaption>A boat</figcaption></figure>${story(3)}` })
    expect(select(html, 'img', 'src')).toEqual([BOAT])
    expect(select(html, '.lead img + figcaption')).toEqual(['A boat'])
    expect(select(html, '.text figcaption')).toEqual([])
  })

  test.each([
    ['the text leads up to it', `${story(3)}<img src="${BOAT}">`],
    ['a line introduces it', `<p>Look at this:</p><img src="${BOAT}">${story(3)}`],
    ['it is the whole post', `<img src="${BOAT}">`],
    ['it is tall', `<img src="${BOAT}" width="600" height="900">${story(3)}`]
  ])('stays in the body when %s', (_, body) => {
    const html = pageHtml({ pictureUrl: THUMBNAIL, body })
    expect(select(html, '.lead')).toEqual([])
    expect(select(html, 'img', 'src')).toEqual([BOAT])
  })

  test.each([BOAT, THUMBNAIL])('shows offline when only %s is stored', (address) => {
    const content = { pictureUrl: THUMBNAIL, body: `<img src="${BOAT}">${story(3)}`, localImages: new Map([[address, STORED]]) }
    expect(select(pageHtml({ ...content, remoteImages: false }), 'img', 'src')).toEqual([STORED])
  })
})

describe('a table', () => {
  const table = (columns) => `<table><tr>${'<th>Harbour</th>'.repeat(columns)}</tr><tr>${'<td>06:12</td>'.repeat(columns)}</tr></table>`

  test.each([
    [3, 18, []],
    [3, 30, ['wide']],
    [7, 18, ['wide']],
    [12, 18, ['widest']]
  ])('of %i columns at %i points is marked %j', (columns, textSize, marks) => {
    expect(select(pageHtml({ body: table(columns), look: { textSize } }), 'table[class]', 'class')).toEqual(marks)
  })

  test('that is too wide names the column of each value', () => {
    expect(select(pageHtml({ body: table(7) }), 'td', 'data-label')).toEqual(Array(7).fill('Harbour'))
  })
})

describe('stored images', () => {
  const content = { body: `<img src="${BOAT}"><img src="/net.jpg" alt="A net">`, localImages: new Map([[BOAT, STORED]]) }

  test('are shown in place of their addresses', () => {
    expect(select(pageHtml(content), 'img', 'src')).toEqual([STORED, 'https://harbour.example/net.jpg'])
  })

  test('are the only ones offline, where the others leave their description', () => {
    const html = pageHtml({ ...content, pictureUrl: 'https://harbour.example/quay.jpg', remoteImages: false })
    expect(select(html, 'img', 'src')).toEqual([STORED])
    expect(select(html, '.missing')).toEqual(['A net'])
    expect(policyOf(html)).toContain('img-src data:;')
  })

  test('cannot swell the page by being repeated', () => {
    const html = pageHtml({ body: `<img src="${BOAT}">`.repeat(2000), localImages: new Map([[BOAT, STORED + 'A'.repeat(500_000)]]) })
    expect(html.length).toBeLessThan(6_000_000)
  })
})

describe("an episode's notes", () => {
  const seeks = (body, timestamps = true) => select(pageHtml({ body, timestamps }), 'a', 'href').map(seekTarget)

  test('show the artwork small', () => {
    expect(select(pageHtml({ pictureUrl: BOAT, timestamps: true }), 'img', 'class')).toEqual(['artwork'])
  })

  test('link their times', () => {
    expect(seeks('<p>0:00 Start, (12:34) tides, 1:02:03–1:05:00 nets, end at 75:10.</p>')).toEqual([0, 754, 3723, 3900, 4510])
  })

  test('leave clock times, ratios, dates and code alone', () => {
    expect(seeks('<p>7:30 pm, 8:00PM, 19:00 UTC, 16:9, 1:75, 2027-01-07T10:20:30 <code>a[1:10]</code></p>')).toEqual([])
  })

  test('leave a time that is already a link', () => {
    expect(seeks('<a href="/clip">12:34</a>')).toEqual([null])
  })

  test('are the only pages with linked times', () => {
    expect(seeks('<p>12:34</p>', false)).toEqual([])
  })

  test.each(['seek:', 'seek:-5', 'seek:5x', 'https://a.example/seek:5'])('do not take %s for a time', (address) => {
    expect(seekTarget(address)).toBeNull()
  })
})

test("links no time that lies at or past the episode's end", () => {
  const body = '<p>Length: 18:00. Tides at 4:10. Live on Friday at 19:30.</p>'
  expect(select(pageHtml({ body, timestamps: true, durationSec: 1080 }), '.text a')).toEqual(['4:10'])
})

test.each([
  ['The tide turned', []],
  ['The tide…', []],
  ['The tide', ['The tide']]
])('a text that opens with its title %j has the headlines %j', (title, headlines) => {
  expect(select(pageHtml({ title, body: '<p>The tide turned</p>' }), 'h1')).toEqual(headlines)
})

test("shows a comic's hover text, and no other picture's", () => {
  const picture = `<img src="${BOAT}" title="It was low tide all along.">`
  expect(select(pageHtml({ body: picture }), 'figcaption')).toEqual(['It was low tide all along.'])
  expect(select(pageHtml({ body: `${picture}<p>Text</p>` }), 'figcaption')).toEqual([])
})
