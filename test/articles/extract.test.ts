import { Readability } from '@mozilla/readability'

import { inspectPage } from '@/dev/inspect/page'
import { extractArticle } from '@/src/core/articles/extract'
import { htmlToText } from '@/src/core/parsing/text'

import { ADDRESS, select, story } from './samples'

const received = (html) => ({ bytes: new TextEncoder().encode(html), url: ADDRESS })
const page = (article, after = '') =>
  received(`<html><head><title>The tide came early | Harbour</title></head>
    <body><nav><a href="/">Home</a></nav><article>${article}</article>${after}<footer>Small print</footer></body></html>`)
const amid = (html) => extractArticle(page(story(5) + html + story(5)))

afterEach(() => jest.restoreAllMocks())

test('gives the story with its lazy images, and nothing from around it', () => {
  expect(inspectPage(page(`<h1>The tide came early</h1>${story(6)}<img data-src="boat.jpg"><script>run()</script>`))).toEqual({
    title: expect.stringContaining('The tide came early'),
    standfirst: null,
    text: htmlToText(story(6)),
    imageUrls: ['https://harbour.example/news/boat.jpg']
  })
})

test('reads a page that has no head or body tags, in its own encoding and with its own base', () => {
  const html = `<meta charset="windows-1252"><base href="https://cdn.example/"><title>Café</title>${story(6)}<p><img src="a.jpg">`
  const article = extractArticle({ bytes: Buffer.from(html, 'latin1'), url: ADDRESS })
  expect(article).toMatchObject({ title: 'Café', imageUrls: ['https://cdn.example/a.jpg'] })
})

test.each([
  ['a dateline', '<p class="story__dateLine">Updated on Tuesday, at half past nine in the morning</p>'],
  ['a sign-up box', '<div><p>Get the tides every morning, free of charge.</p><input type="email"></div>'],
  ['a pointer to another story', '<p>Lire aussi : <a href="/ferry">The ferry is late once again</a></p>'],
  ['a list of other stories', '<h3>More stories</h3><ul><li>Why <a href="/ferry">the ferry is late again</a></li></ul>']
])('leaves out %s', (_, clutter) => {
  expect(htmlToText(amid(clutter).html)).toBe(htmlToText(story(5) + story(5)))
})

test.each([
  ['a date in a sentence', '<p>The quay reopened on <time class="date">3 May</time>, a week late.</p>'],
  ['a link to a source', '<p><a href="https://tides.example/">Tide tables for the whole coast</a></p>'],
  ["the author's own link", '<p><a href="/part-two">The story goes on in part two.</a></p>'],
  ['highlighted code', '<pre><span class="hljs-meta">#include</span></pre>'],
  ['a quoted post', '<div class="social-embed"><blockquote><p>No boats today, sorry</p></blockquote></div>']
])('keeps %s', (_, content) => {
  expect(htmlToText(amid(content).html)).toContain(htmlToText(content))
})

test('keeps a story whose wrapper is named like clutter', () => {
  expect(htmlToText(extractArticle(page(`<div class="newsletter">${story(6)}</div>`)).html)).toBe(htmlToText(story(6)))
})

test('keeps the links of a digest', () => {
  const digest = story(4) + '<p>Monday: <a href="/ferry">The ferry is late once again this week</a></p>'.repeat(6)
  expect(select(extractArticle(page(digest)).html, 'a')).toHaveLength(6)
})

test('marks a caption as one, and gives it once', () => {
  const caption = '<div class="photo-caption">The boats at low tide, seen from the end of the quay.</div>'
  expect(select(amid(`<figure><img src="/boat.jpg">${caption}${caption}</figure>`).html, 'figcaption')).toEqual([htmlToText(caption)])
})

test('prefers a short post to its long comments', () => {
  const post = '<p>The quay is closed today, and will open again tomorrow.</p>'
  const { html } = extractArticle(page(post, `<div id="comments">${story(20)}</div>`))
  expect(htmlToText(html)).toBe(htmlToText(post))
})

test('finds no article on a page that a script would have to fill', () => {
  const shell = received('<html><body><div id="app"></div><script>start()</script></body></html>')
  expect(extractArticle(shell)).toBeNull()
  expect(() => inspectPage(shell)).toThrow('noArticle')
})

test('finds no article when Readability throws', () => {
  jest.spyOn(Readability.prototype, 'parse').mockImplementation(() => {
    throw new Error('broken')
  })
  expect(extractArticle(page(story(6)))).toBeNull()
})

test('does not start on markup that would hold up the app', () => {
  expect(extractArticle(page('<div>ebb'.repeat(50_000) + story(6)))).toBeNull()
})

test('finds a story under any number of empty wrappers', () => {
  expect(htmlToText(extractArticle(page('<div>'.repeat(50_000) + story(6))).html)).toBe(htmlToText(story(6)))
})

test('finds a story above 3,000 comments', () => {
  const thread = `<ol class="comment-list">${`<li><div><div>${story(2)}</div></div></li>`.repeat(3000)}</ol>`
  expect(htmlToText(extractArticle(page(story(6), thread)).html)).toBe(htmlToText(story(6)))
})

test('keeps every row of a large table', () => {
  const rows = Array.from({ length: 5000 }, (_, day) => `<tr><td>Day ${day}</td>${'<td>4.2</td>'.repeat(7)}</tr>`)
  const { html } = extractArticle(page(`${story(2)}<table>${rows.join('')}</table>`))
  expect(html.match(/<tr/g)).toHaveLength(5000)
  expect(htmlToText(html)).toContain(htmlToText(story(2)))
})

test("finds a story that comes before the page's only top heading", () => {
  const headlines = `<li><a href="/ferry">${htmlToText(story(1))}</a></li>`.repeat(60)
  const article = extractArticle(received(`<div>${story(6)}</div><div><h1>Most read</h1><ul>${headlines}</ul></div>`))
  expect(htmlToText(article.html)).toBe(htmlToText(story(6)))
})

test('keeps to the article with the headline, when the next story follows on the same page', () => {
  const next = `<article><h2>The ferry is late</h2>${story(9).replaceAll('tide', 'ferry')}</article>`
  expect(htmlToText(extractArticle(page(`<h1>The tide came early</h1>${story(6)}`, next)).html)).toBe(htmlToText(story(6)))
})

test('keeps the markup and the exact characters of a paragraph, and the indentation of code', () => {
  const { html } = amid('<p>Nets &amp; <em>ropes</em> are "dry" at <a href="/quay">x &lt; 3</a>.</p><pre>if ebb:\n    sail()</pre>')
  expect(htmlToText(html)).toContain('Nets & ropes are "dry" at x < 3.')
  expect([select(html, 'em'), select(html, 'a', 'href')]).toEqual([['ropes'], ['https://harbour.example/quay']])
  expect(html).toContain('if ebb:\n    sail()')
})

test('reads the tags that describe a page, and no other turns into text', () => {
  const tags = '<meta name="section" content="News > Coast"><meta name="robots" content="all"><meta name="dc.creator" content="Ines">'
  const article = extractArticle(page(`${story(5)}<p>Ebb${tags}</p>`))
  expect([article.author, htmlToText(article.html)]).toEqual(['Ines', `${htmlToText(story(5))} Ebb`])
})

test('refuses a page over 5 MB', () => {
  expect(() => extractArticle({ bytes: new Uint8Array(5 * 1024 * 1024 + 1), url: ADDRESS })).toThrow('tooLarge (5)')
})
