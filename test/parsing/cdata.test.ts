import { withBodiesAsCdata } from '@/src/core/parsing/xml/cdata'

import { rssItem } from './documents'

test('escaped bodies become CDATA, and all else stays as written', () => {
  const entry = (summary, content) =>
    `<title>A &amp; B</title><summary>${summary}</summary><!-- c --><content type="html">${content}</content><id>1</id>`
  expect(withBodiesAsCdata(entry('Tide', '&lt;p&gt;A &amp;amp; B'))).toBe(entry('<![CDATA[Tide]]>', '<![CDATA[<p>A &amp; B]]>'))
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
