import { notesOf } from '@/src/core/articles/notes'
import { seekTarget } from '@/src/core/articles/timestamps'

import { sanitize } from './samples'

const notes = (html) => notesOf(sanitize(html))
const outline = (html) => notes(html).map(({ kind, spans }) => `${kind}: ${spans.map(({ text }) => text).join('')}`)

test('gives each block its kind', () => {
  expect(
    outline('Hello<h1>Topics</h1><ul><li><p>Tides</p><ol><li>Neap</li></ol></li></ul><blockquote><p>Ahoy</p></blockquote>Bye')
  ).toEqual(['paragraph: Hello', 'heading: Topics', 'listItem: Tides', 'listItem: Neap', 'quote: Ahoy', 'paragraph: Bye'])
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

test.each([
  ['<ol><li>A<ul><li>B</li></ul></li><li><p>C</p><p>D</p></li></ol><p>E</p>', ['1.', '•', '2.', undefined, undefined]],
  ['<ol start="9"><li>A</li><li><img src="/a.png"></li><li>B</li></ol>', ['9.', '11.']],
  ['<ol reversed><li>A</li><li>B</li></ol>', ['2.', '1.']]
])('marks the items of %s as a browser would', (html, markers) => {
  expect(notes(html).map(({ marker }) => marker)).toEqual(markers)
})

test.each([
  ['https://harbour.example/7#t=20:00', 'Nets', 1200],
  ['http://harbour.example/7/?t=00%3A20%3A00', 'Nets', 1200],
  ['https://cdn.example/7.mp3#t=npt:90,120', 'Nets', 90],
  ['https://host.example/episodes/7#t=1m30s', '(01:30)', 90],
  ['https://harbour.example/6#t=20:00', 'Last week', null],
  ['https://video.example/watch?v=1&t=90', '1:30', null],
  ['https://harbour.example/7#t=2:00:00', 'Past the end', null]
])('a link to %s that reads %j seeks to %s', (href, text, seconds) => {
  const [{ spans }] = notesOf(sanitize(`<a href="${href}">${text}</a>`), 3600, ['https://harbour.example/7', 'https://cdn.example/7.mp3'])
  expect(spans).toEqual([{ text, href: seconds === null ? href : `seek:${seconds}` }])
})
