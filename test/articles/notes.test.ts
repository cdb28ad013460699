import { notesOf } from '@/src/core/articles/notes'
import { seekTarget } from '@/src/core/articles/timestamps'

import { sanitize } from './samples'

const notes = (html) => notesOf(sanitize(html))
const outline = (html) => notes(html).map(({ kind, spans }) => `${kind}: ${spans.map(({ text }) => text).join('')}`)

test('gives each block its kind', () => {
  expect(
    outline('Hello<h1>Topics</h1><ul><li><p>Tides</p><ol><li>Neap</li></ol></li></ul><blockquote><p>Ahoy</p></blockquote>Bye')
  ).toEqual(['paragraph: Hello', 'heading: Topics', 'bullet: Tides', 'bullet: Neap', 'quote: Ahoy', 'paragraph: Bye'])
})

test('carries bold, italic and links into spans', () => {
  expect(notes('<p id="top">See <b>the <a href="/map"><em>map</em></a></b><a href="#top">!</a></p>')[0].spans).toEqual([
    { text: 'See ' },
    { text: 'the ', bold: true },
    { text: 'map', bold: true, italic: true, href: 'https://harbour.example/map' },
    { text: '!' }
  ])
})

test('makes a time a link that seeks', () => {
  const [time, rest] = notes('<p>1:02:03 Nets</p>')[0].spans
  expect([time.text, seekTarget(time.href), rest]).toEqual(['1:02:03', 3723, { text: ' Nets' }])
})

test('collapses space, keeps line breaks and leaves out blocks without text', () => {
  expect(outline('<p>\n One <b> two</b><br> three <br> </p><p><img src="/a.png"></p><pre>a\n  b</pre>')).toEqual([
    'paragraph: One two\nthree',
    'paragraph: a\n  b'
  ])
})
