import * as fc from 'fast-check'

import { LOOK, page, sanitize } from './samples'

const RUNS = { seed: 2027, numRuns: 1000 }
const oneOf = (words) => fc.constantFrom(...words.trim().split(/\s+/))

const tag =
  oneOf(`a a img img p div span b li ul table tr td th thead tbody dd dt rt h1 center font pre br hr script style iframe object embed
  video source picture noscript svg math mtext mi form input button textarea title xmp template base meta link body head frame plaintext`)
const address =
  oneOf(`javascript:run() JAVA&#9;SCRIPT:run() &#x6a;avascript:run() \x01javascript:run() vbscript:x file:///x haversack://x seek:5
  intent://x data:text/html,<script>run()</script> //cdn.example/a.png /a.png ?a=1&amp;copy=2 #note note 1 20 mailto:a@b.example emoji`)
const attributeName = oneOf(
  'href src srcset data-src data action poster xlink:href onerror onclick style target id name class width alt srcdoc'
)
const attribute = fc
  .tuple(attributeName, address, fc.constantFrom('"', '"', "'", ''))
  .map(([name, value, quote]) => ` ${name}=${quote}${value}${quote}`)
const opening = fc
  .tuple(tag, fc.array(attribute, { maxLength: 3 }), oneOf('> > />'))
  .map(([name, all, end]) => `<${name}${all.join('')}${end}`)
const debris = oneOf(`< > " ' & <!-- --> <![CDATA[ ]]> &lt;script&gt; &amp;lt; "><script>run()</script> </style> </title> 12:34 word سلام`)
const closing = tag.map((name) => `</${name}>`)
const markup = fc
  .array(fc.oneof(opening, opening, closing, debris, fc.string()), { maxLength: 30, size: 'max' })
  .map((parts) => parts.join(''))
const field = fc.oneof(markup, address)

/** Reads the tags without a parser, so that it cannot share a parser's mistake: every `<` has to start a plain, quoted tag. */
function expectInert(html, linkPattern) {
  for (const piece of html.split('<').slice(1)) {
    const [, name, attributes] = /^\/?([a-z\d]+)((?: [a-z-]+(?:="[^"<>]*")?)*)(?: \/)?>/.exec(piece)
    expect(name).not.toMatch(/^(script|style|i?frame|object|embed|video|svg|form|input|button|textarea|title|xmp|noscript|base|meta|link)$/)
    for (const [, key, value] of attributes.matchAll(/ ([a-z-]+)(?:="([^"]*)")?/g)) {
      expect(key).toMatch(/^(alt|aria-level|class|data-(link|p|picture)|dir|href|id|lang|role|src|tabindex|width)$/)
      if (key === 'href') expect(value).toMatch(linkPattern)
      if (key === 'src') expect(`${name} ${value}`).toMatch(/^img (https?|data):/)
    }
  }
}

test('no script, handler or foreign scheme survives sanitizing', () => {
  fc.assert(
    fc.property(markup, (html) => {
      const article = sanitize(html)
      expectInert(article.html, /^(https?:|mailto:|#)/)
      for (const url of article.imageUrls) expect(url).toMatch(/^https?:\/\//)
    }),
    RUNS
  )
})

test('sanitizing twice is the same as sanitizing once', () => {
  fc.assert(
    fc.property(markup, (html) => {
      const once = sanitize(html)
      expect(sanitize(once.html)).toEqual(once)
    }),
    RUNS
  )
})

test('no field of a page can carry a script, handler or foreign scheme into it', async () => {
  const fields = fc.record({
    title: field,
    subtitle: field,
    source: field,
    byline: fc.array(field, { maxLength: 2 }),
    language: field,
    interfaceLanguage: field,
    pictureLabel: field,
    pictureUrl: field,
    body: markup,
    episode: fc.constantFrom(undefined, {}),
    look: fc.record({ colors: field.map((accent) => ({ ...LOOK.colors, accent })), textSize: field, font: field, direction: field })
  })
  const tagsOf = (html) => html.match(/<[^\s>]*/g)
  const [plainHead] = (await page()).html.split('<body>')
  await fc.assert(
    fc.asyncProperty(fields, async (content) => {
      const { html, pictures } = await page(content)
      const [head, ...body] = html.split('<body>')
      expect(tagsOf(head)).toEqual(tagsOf(plainHead))
      expect(body).toHaveLength(1)
      expectInert(body[0], content.episode ? /^(https?:|mailto:|#|seek:\d+$)/ : /^(https?:|mailto:|#)/)
      for (const source of pictures('img').flat()) expect(source).toMatch(/^(https?:|data:image\/)/)
    }),
    { ...RUNS, numRuns: 400 }
  )
})
