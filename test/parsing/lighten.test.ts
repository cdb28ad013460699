import { lighten } from '@/src/core/parsing/xml/lighten'

import { rssItem } from './documents'

test('escaped bodies become CDATA, and all else stays as written', () => {
  const entry = (summary, content) =>
    `<title>A &amp; B</title><summary>${summary}</summary><!-- c --><content type="html">${content}</content><id>1</id>`
  expect(lighten(entry('Tide', '&lt;p&gt;A &amp;amp; B'))).toBe(entry('<![CDATA[Tide]]>', '<![CDATA[<p>A &amp; B]]>'))
})

const DETAILS = '<details><summary>The &lt;b&gt; tag</summary></details>'

test.each([
  ['the end of a CDATA section', '<description>&lt;p&gt;a[b[0]]&gt;1 &amp;lt;</description>', '<p>a[b[0]]>1 &lt;'],
  ['an escaped carriage return', '<description>&lt;p&gt;a&#13;\nb</description>', '<p>a\r\nb'],
  ['a summary in CDATA', `<description><![CDATA[${DETAILS}]]></description>`, DETAILS],
  ['a summary in unescaped HTML', `<description>${DETAILS}</description>`, DETAILS],
  ['a summary under an unusual tag', `<Description data-kind=html>${DETAILS}</Description>`, DETAILS],
  ['a > in an attribute', '<description title="a > b">&lt;p&gt;Tide</description>', '<p>Tide']
])('a body with %s is read as written', async (_, item, html) => {
  expect((await rssItem(item)).contentHtml).toBe(html)
})

test('unused elements are left out, however they are written', () => {
  const unused = ['<category><![CDATA[Sea]]></category>', '<category term="Sea" />', '<itunes:explicit>no</itunes:explicit>\n']
  expect(lighten(`<id>1</id>${unused.join('')}<title>Tide</title>`)).toBe('<id>1</id><title>Tide</title>')
})

const TOPIC = '<p>A feed says <category>Sea</category></p>'

test.each([
  ['CDATA', `<![CDATA[${TOPIC}]]>`],
  ['escaped HTML', TOPIC.replaceAll('<', '&lt;')],
  ['unescaped HTML', TOPIC]
])('an unused name inside a body of %s stays', async (_, body) => {
  expect((await rssItem(`<category>Sea</category><description>${body}</description>`)).contentHtml).toBe(TOPIC)
})

test('an unused element that is never closed takes nothing with it', async () => {
  expect(await rssItem('<category>Sea<title>Tide</title><category>Air</category>')).toMatchObject({ title: 'Tide' })
})
