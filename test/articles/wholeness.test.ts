import * as fc from 'fast-check'

import { page, sanitize, select } from './samples'

// Articles are grown from the wrappers that real sites use, around numbered words and pictures whose order is therefore known.
const WRAPPERS = [
  ...'p div span b em font center section aside blockquote h1 h3 pre code figure figcaption details dl sup x-card form label li'
    .split(' ')
    .map((tag) => (parts) => `<${tag} class="entry" style="color: red" onclick="run()">${parts.join('')}</${tag}>`),
  (parts) => `<a href="/more" target="_blank">${parts.join('')}</a>`,
  (parts) => `<a href="javascript:run()">${parts.join('')}</a>`,
  (parts) => `<div class="wp-caption">${parts.join('')}</div>`,
  (parts) => `<ul><li>${parts.join('<li>')}</ul>`,
  (parts) => `<ol>${parts.join('')}</ol>`,
  (parts) => `<table><tr><td>${parts.join('<td>')}</table>`,
  (parts) => `<table><tr><th>${parts.join('<td>')}<tr><td>${parts.join('<td>')}</table>`,
  (parts) => `<p>${parts.join('<p>')}`,
  (parts) => parts.join('<br><br>')
]
const PICTURES = [
  '<img src="/PICTURE.jpg" onerror="run()">',
  '<img src="/blank.gif" data-src="/PICTURE.jpg">',
  '<picture><source srcset="/PICTURE.jpg 900w"><img></picture>',
  '<noscript><img src="/PICTURE.jpg"></noscript>',
  '<button><img src="/PICTURE.jpg"></button>'
]
const UNSEEN = [
  '<script>run()</script>',
  '<style>run{}</style>',
  '<!-- run -->',
  '<span hidden>run</span>',
  '<svg onload="run()"><script>run()</script></svg>',
  '<iframe srcdoc="<script>run()</script>"></iframe>',
  '<img src="/run.gif" width="1" height="1">'
]

const { markup } = fc.letrec((tie) => ({
  markup: fc.oneof(
    { maxDepth: 5 },
    fc.oneof({ arbitrary: fc.constant(' WORD '), weight: 3 }, fc.constantFrom(...PICTURES), fc.constantFrom(...UNSEEN)),
    { arbitrary: tie('wrapped'), weight: 4 }
  ),
  wrapped: fc
    .tuple(fc.constantFrom(...WRAPPERS), fc.array(tie('markup'), { minLength: 1, maxLength: 3 }))
    .map(([wrap, parts]) => wrap(parts))
}))

const articles = markup.map((pattern) => {
  let count = 0
  const html = pattern.replace(/WORD|PICTURE/g, (name) => `${name.toLowerCase()}${count++}`)
  return { html, words: html.match(/word\d+/g) ?? [], pictures: html.match(/picture\d+/g) ?? [] }
})

const wordsIn = (html, selector) => select(html, selector).join(' ').match(/\S+/g) ?? []
const namesOf = (urls) => urls.map((url) => /(\w+)\.\w+$/.exec(url)[1])

test('sanitizing keeps every visible word and picture in order, and nothing that runs or hides', () => {
  fc.assert(
    fc.property(articles, ({ html, words, pictures }) => {
      const article = sanitize(html)
      expect(wordsIn(article.html, 'body')).toEqual(words)
      expect(namesOf(select(article.html, 'img', 'src'))).toEqual(pictures)
      expect(namesOf(article.imageUrls)).toEqual(pictures)
      expect(article.html).not.toContain('run')
    }),
    { seed: 2027, numRuns: 500 }
  )
})

test('the page shows all of them too, whichever picture stands for the item', async () => {
  await fc.assert(
    fc.asyncProperty(articles, fc.nat(), async ({ html, words, pictures }, pick) => {
      const pictureUrl = pictures.length > 0 ? `https://harbour.example/${pictures[pick % pictures.length]}-150x150.jpg` : null
      const shown = await page({ body: `${html}<p>${'ending '.repeat(40)}</p>`, pictureUrl })
      expect(wordsIn(shown.html, '.lead, article').sort()).toEqual([...Array(40).fill('ending'), ...words.sort()])
      expect(namesOf(shown.pictures('img').map(([address]) => address))).toEqual(pictures)
    }),
    { seed: 2027, numRuns: 300 }
  )
})
