import { extractArticle } from '@/src/core/articles/extract'
import { linesOf } from '@/src/core/articles/extraction/lines'
import { outsiders } from '@/src/core/articles/extraction/outsiders'
import { parseHtml } from '@/src/core/articles/tree'
import { htmlToText } from '@/src/core/parsing/text'

import { ADDRESS, story } from './samples'

const DESCRIPTION = 'Nobody on the quay had seen such an early flood in forty years.'
const HEAD = `<title>The tide came early | Harbour</title><meta name="author" content="Ines Marlow">
  <meta name="description" content="${DESCRIPTION}">`
const BOAT = '<img src="/boat.jpg">'
const CAPTION = 'The boats at low tide, seen from the end of the quay.'
const PICTURE = `<figure>${BOAT}<figcaption>${CAPTION}</figcaption></figure>`
const FERRY = '<a href="/ferry">The ferry is late once again</a>'
const CARD = `<article><h3>${FERRY}</h3><p>Passengers waited for three hours, and nobody told them why.</p></article>`
const HALF = story(8)

/** A story in its container, with something above it, at its start, amid it, at its end or below it. */
function extract({ above = '', start = '', amid = '', end = '', below = '' }) {
  const html = `${HEAD}<div>${above}<div class="copy">${start}${HALF}${amid}${HALF}${end}</div>${below}</div>`
  return extractArticle({ bytes: new TextEncoder().encode(html), url: ADDRESS })
}

test.each([
  ['a headline with its kicker', { start: '<h3><span>Coast news</span> The tide came early</h3>' }],
  ['a byline and a date', { start: '<p>Von Ines Marlow</p><p>3. Mai 2026, 09:30</p>' }],
  ['a reading time', { start: '<p class="reading-time">Four minutes</p>' }],
  ['hidden text', { amid: '<div class="hidden story-gate"><p>Your session has run out, so please sign in again.</p></div>' }],
  ['text for screen readers', { amid: '<div class="visually-hidden story-marker">The story goes on</div>' }],
  ['text clipped out of view', { amid: '<p style="position:absolute;clip:rect(0 0 0 0)">Opens in a new tab.</p>' }],
  ['a long row of teasers', { end: `<section>${CARD.repeat(12)}</section>` }],
  ['an advertisement known by its id', { amid: '<div id="ad-middle"><p>Ropes and nets at half price, all through May.</p></div>' }],
  ['a caption with no picture', { amid: `<figure><p>Image</p><figcaption>${CAPTION}</figcaption></figure>` }],
  ['a pull quote', { amid: '<blockquote>“The crews, who had waited since dawn, carried their nets down”</blockquote>' }],
  ['a pointer set as a heading', { amid: `<h3>Leia também: ${FERRY}</h3>` }],
  ['a pointer under its label', { amid: `<p>Lees ook:</p><p>${FERRY}</p>` }],
  ["a pointer to the site's other host", { amid: `<p>${FERRY.replace('/ferry', 'https://sport.harbour.co.uk/ferry')}</p>` }],
  ['a teaser', { amid: CARD }],
  ['a form', { amid: '<form><p>By sending this you agree that we may keep your answers for a year.</p></form>' }],
  ['a headline in other words than the title', { start: '<h1>Harbour caught out by the sea</h1>' }],
  [
    "a box at the end of the story's container",
    { end: '<div class="box-7"><h4>Chip in</h4><p>Independent reporting survives only through generous people.</p></div>' }
  ],
  ['a heading with nothing under it', { end: '<h3>Comments</h3>' }],
  ["the writer's biography", { end: '<p>Ines Marlow has covered the coast for us since she left school.</p>' }],
  ['a contact line', { end: '<p>Send your tips to desk@harbour.example.</p>' }],
  ['a pitch in italics', { end: '<p><em>Like what you read? <a href="/join">Join</a> our thousands of members.</em></p>' }],
  [
    'a closing list of links',
    { end: `<p>More to read</p><ul>${'<li>What nobody has told you about <a href="/ferry">ferries</a></li>'.repeat(3)}</ul>` }
  ],
  [
    'small print below the story',
    { below: '<p class="legal">Opinions belong to their writers, and never to this paper or its owners.</p>' }
  ]
])('leaves out %s', (_, parts) => {
  expect(htmlToText(extract(parts).html)).toBe(htmlToText(HALF + HALF))
})

test.each([
  ['a first paragraph that is also the description', { start: `<p>${DESCRIPTION}</p>` }],
  ['an opening set apart', { above: '<p class="opening">It was still dark, and very cold, when the first bell rang over the water.</p>' }],
  ['a first sentence with a date', { start: '<p>On 3 May 2026 the sea came over the wall.</p>' }],
  ['text that only phones hide', { amid: '<p class="hidden md:block">The wall held, but only just.</p>' }],
  ['a quotation of its own', { amid: '<blockquote>I have never seen the water so high, not in all my years here.</blockquote>' }],
  ["a table's caption", { amid: '<figure><table><tr><th>Ebb</th></tr></table><figcaption>Tides in May</figcaption></figure>' }],
  ['the speakers of an interview', { amid: `<p>Ines</p>${story(1)}<p>The pilot</p>${story(1)}`.repeat(2) }],
  ['the entries of a round-up', { amid: CARD.repeat(12) }],
  [
    'a folded answer',
    { end: '<h3>Why?</h3><div class="faq-answer hidden" hidden><p>Because the wind had turned to the west overnight.</p></div>' }
  ],
  ["a gallery's own text", { amid: `<figure><figcaption>${`${CAPTION} `.repeat(8)}</figcaption></figure>` }],
  ['a last paragraph with an address', { end: '<p>The crews who waited with their nets and boats answer at @harbourcrews.</p>' }],
  ["a link to the story's chapter", { amid: `<p>${FERRY.replace('/ferry', `${ADDRESS}/ferry`)}</p>` }],
  [
    'closing steps that link to forms',
    { end: `<p>What to do</p><ul>${'<li>Fill in the <a href="/form">form</a>, and hand it in at the office.</li>'.repeat(2)}</ul>` }
  ],
  ['a correction', { end: '<p><em>An earlier version gave the wrong day.</em></p>' }],
  ['a last word that names an account', { end: '<p>“Ask @harbourmaster, not me,” she said.</p>' }],
  ['a closing list of sources', { end: `<ul>${'<li>The tables of the <a href="https://tides.example/">office</a></li>'.repeat(3)}</ul>` }],
  [
    'a conclusion set apart',
    { below: '<p class="summing-up">The crews waited, the tide came early, and the boats carried their nets.</p>' }
  ]
])('keeps %s', (_, parts) => {
  expect(htmlToText(extract(parts).html)).toContain(htmlToText(Object.values(parts)[0]))
})

test.each([
  ['a credit', `${PICTURE}<p class="photo-credit">Harbour Agency</p>`],
  ['a counter', PICTURE.replace(BOAT, `${BOAT}<p>1 of 12</p>`)],
  ['a second copy of the caption', `${PICTURE}<p>${CAPTION}</p>`],
  ['a wrapper named as a button', `<div class="zoom-button">${PICTURE}</div>`]
])('gives only the picture and its caption where there is also %s', (_, amid) => {
  const { html, imageUrls } = extract({ amid })
  expect(htmlToText(html)).toBe(htmlToText(HALF + PICTURE + HALF))
  expect(imageUrls).toEqual(['https://harbour.example/boat.jpg'])
})

describe('the standfirst', () => {
  const HEADLINE = '<h1>The tide came early</h1>'
  const OWN = 'Crews who waited since dawn carried their nets to the boats.'

  test.each([
    ['is the description, set apart', { start: `<h2>${DESCRIPTION}</h2>` }, DESCRIPTION],
    ['is named so', { start: `<p class="story-dek">${OWN}</p>` }, OWN],
    ['is in the header', { start: `<header><p>${OWN}</p></header>` }, OWN],
    ['is under a headline in other words', { above: `<footer><h1>Caught out</h1><span>${DESCRIPTION}</span></footer>` }, DESCRIPTION],
    [
      'is not the title again',
      { above: `<footer>${HEADLINE}<p class="subhead">The tide came early, the tide came early</p></footer>` },
      null
    ],
    ['stands with the headline', { above: `<footer>${HEADLINE}<div class="intro">${OWN}</div></footer>` }, OWN],
    [
      'is no slogan under the headline',
      { above: `<footer>${HEADLINE}<p class="subhead">Fearless reporting, delivered every morning.</p></footer>` },
      null
    ]
  ])('%s', (_, parts, standfirst) => {
    const page = extract(parts)
    expect(page.standfirst).toBe(standfirst)
    expect(htmlToText(page.html)).toBe(htmlToText(HALF + HALF))
  })

  test("is not the story's first paragraph again", () => {
    expect(extract({ above: HEADLINE, start: `<p>${DESCRIPTION}</p>` }).standfirst).toBeNull()
    expect(extract({ start: `<h2>${DESCRIPTION}</h2><p>${DESCRIPTION}</p>` }).standfirst).toBeNull()
  })
})

test('leaves out a label that keeps coming between paragraphs', () => {
  expect(htmlToText(extract({ amid: `<p>Reklam</p>${story(1)}`.repeat(2) }).html)).not.toContain('Reklam')
})

test("whole sections outside the story's container are part of it", () => {
  const section = '<h3>Parking</h3><p>Leave your car behind the church, where it costs nothing.</p>'
  const around = (above, below) => outsiders(linesOf(parseHtml(`${above}<div class="copy">${HALF}</div>${below}`)))
  expect(around('', section)).toHaveLength(2)
  expect(around('', section.repeat(2))).toEqual([])
  expect(around(section.repeat(3), '')).toEqual([])
})

test('a block that is named as a paragraph is part of the story, wherever it stands', () => {
  const after = (name) =>
    outsiders(linesOf(parseHtml(`<div class="copy">${HALF}</div><div class="${name}"><p>Tickets cost nine euros.</p></div>`)))
  expect(after('box')).toHaveLength(1)
  expect(after('block-paragraph')).toEqual([])
})
