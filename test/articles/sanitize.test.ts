import { sanitizeArticle } from '@/src/core/articles/sanitize'

import { ADDRESS, sanitize, select } from './samples'

const links = (html) => select(sanitize(html).html, 'a[href]', 'href')

test('removes scripts, styles, handlers and form controls, and keeps the text', () => {
  const html = `<style>p{}</style><script>run()</script><form action="/x"><p onclick="run()" style="color:red" class="lead">Hello</p>\
<input name="q"><button>Send</button><select><option>One</option></select></form>`
  expect(sanitize(html).html).toBe('<div dir="ltr"><p dir="ltr">Hello</p></div>')
})

test.each([
  'javascript:run()',
  ' JaVa\tScript:run()',
  '&#106;avascript:run()',
  'file:///etc/hosts',
  'data:text/html,x',
  'haversack://x',
  'seek:60'
])('takes the address %j off links and images', (address) => {
  expect(sanitize(`<a href="${address}">here</a><img src="${address}">`)).toEqual({ html: '<a>here</a>', imageUrls: [] })
})

test('makes links absolute and strips their target', () => {
  expect(links('<a href="../a">a</a><a href="//other.example/b">b</a><a href="mailto:desk@harbour.example">c</a>')).toEqual([
    'https://harbour.example/a',
    'https://other.example/b',
    'mailto:desk@harbour.example'
  ])
  expect(sanitize('<a href="/a" target="_blank">a</a>').html).not.toContain('target')
})

test('keeps absolute addresses when the base is unusable', () => {
  expect(sanitizeArticle('<img src="/a.jpg"><img src="https://cdn.example/b.jpg">', '').imageUrls).toEqual(['https://cdn.example/b.jpg'])
})

test('drops empty paragraphs and hidden text, but not empty table cells', () => {
  const { html } = sanitize(
    '<p>&nbsp;</p><p><br></p><p style="display: none">Preview</p><table><tr><th>a<th>b<tr><td></td><td>1</td></tr></table>'
  )
  expect(select(html, 'p')).toEqual([])
  expect(select(html, 'td')).toEqual(['', '1'])
})

test('keeps every word of markup nested far too deep', () => {
  const { html } = sanitize(`${'<div><b>word '.repeat(20_000)}<p>The end</p>`)
  expect(html.match(/word/g)).toHaveLength(20_000)
  expect(html).toContain('The end')
})

describe('footnotes', () => {
  test.each(['#note', `${ADDRESS}#note`, 'http://harbour.example/news/tides/#note', 'tides#note'])(
    '%s jumps within the article',
    (href) => {
      const { html } = sanitize(`<a href="${href}">1</a><p id="note">A note</p>`)
      expect(select(html, 'a', 'href')).toEqual(['#note'])
      expect(select(html, '#note')).toEqual(['A note'])
    }
  )

  test("work when the article's link carries campaign tags", () => {
    const { html } = sanitizeArticle(`<a href="${ADDRESS}#注">1</a><p id="注">A note</p>`, `${ADDRESS}?utm_source=rss&utm_medium=feed`)
    expect(select(html, 'a', 'href')).toEqual([encodeURI('#注')])
  })

  test('can point to a named anchor', () => {
    expect(sanitize('<a href="#note">1</a><a name="note"></a>').html).toBe('<a href="#note">1</a><a id="note"></a>')
  })

  test('open on the site when the place is not in the article', () => {
    expect(links('<a href="#comments">a</a><a href="/other#note">b</a><p id="note">c</p>')).toEqual([
      `${ADDRESS}#comments`,
      'https://harbour.example/other#note'
    ])
  })
})

describe('frames and players', () => {
  test.each([
    ['<iframe src="https://www.films.example/1">No frames</iframe>', 'https://www.films.example/1', 'films.example'],
    ['<iframe src="about:blank" data-src="https://maps.example/1"></iframe>', 'https://maps.example/1', 'maps.example'],
    ['<iframe src="//www.youtube-nocookie.com/embed/a-B_1?rel=0"></iframe>', 'https://www.youtube.com/watch?v=a-B_1', 'youtube.com'],
    ['<video><source src="/clip.mp4">Not supported</video>', 'https://harbour.example/clip.mp4', 'harbour.example'],
    ['<audio src="/bell.mp3"></audio>', 'https://harbour.example/bell.mp3', 'harbour.example']
  ])('%s leaves a link named for its site', (html, href, name) => {
    expect(links(html)).toEqual([href])
    expect(select(sanitize(html).html, 'body')).toEqual([name])
  })

  test('an invisible frame leaves nothing', () => {
    expect(sanitize('<iframe src="/count" width="0" height="0"></iframe>').html).toBe('')
  })
})

describe('direction', () => {
  test('each block follows most of its own words', () => {
    const { html } = sanitize('<p dir="rtl">The word سلام means peace</p><p>iPhone جدید به بازار آمد</p><p>2027</p>')
    expect(select(html, 'p', 'dir')).toEqual(['ltr', 'rtl', null])
  })

  test('a quote and a list follow the blocks inside them', () => {
    const { html } = sanitize('<blockquote><p>שלום</p></blockquote><ul><li>سلام</li></ul>')
    expect(select(html, 'blockquote, ul', 'dir')).toEqual(['rtl', 'rtl'])
  })
})

test('a style sheet that was pasted in as text is left out, unless it is shown as code', () => {
  const sheet = '&lt;!-- /* Fonts */ p.Normal { margin: 0cm; font-size: 11pt } --&gt;'
  const kept = `<p>Write &lt;!-- a note --&gt; there</p><pre>${sheet}</pre>`
  expect(sanitize(`<p>Dear all,${sheet} hello</p>${sheet}${kept}`)).toEqual(sanitize(`<p>Dear all, hello</p>${kept}`))
  expect(sanitize(kept).html).toMatch(/a note.*font-size/)
})

test('bare style rules at the end of a post are left out, unless its author shows them', () => {
  const rules = '.boat a {<br>margin: 0;<br>}<br>.boat b { color: red }<br>#quay { top: 0 }'
  expect(sanitize(`<p>Fair winds.</p><p>${rules}</p> <p>${rules}</p>`)).toEqual(sanitize('<p>Fair winds.</p>'))
  for (const shown of [`<p>Add this:</p><p>${rules}</p>`, `<p>Done.</p><pre>${rules}</pre>`, `<p>${rules}</p><p>That is all.</p>`])
    expect(sanitize(shown).html).toContain('color: red')
})

test('one very long run of text stays one paragraph, with its words and addresses whole', () => {
  const text = 'See https://a.example/tides for more. '.repeat(2000)
  const { html } = sanitize(`<p>${text}</p>`)
  expect([select(html, 'p'), [...new Set(select(html, 'a'))]]).toEqual([[text], ['https://a.example/tides']])
})
