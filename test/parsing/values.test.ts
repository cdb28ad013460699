import { parseDate } from '@/src/core/parsing/dates'
import { parseDuration } from '@/src/core/parsing/duration'
import { escapeHtml, htmlToText } from '@/src/core/parsing/text'

describe('parseDate', () => {
  test.each([
    'Tue, 05 Nov 2024 14:30:00 GMT',
    ' 5 nov 24 14:30 ut ',
    'Tuesday, 05-Nov-24 14:30:00 GMT',
    'Tue Nov  5 14:30:00 2024',
    'Tue Nov 05 09:30:00 -0500 2024',
    'Tue Nov 05 2024 15:30:00 GMT+0100 (Central European Standard Time)',
    '05 Nov 2024 09:30 EST',
    '05 Nov 2024 15:30:00 CET',
    '05 Nov 2024 20:00:00+05:30',
    '05 Nov 2024 11:00:00 -0330',
    '05 Nov 24 1430 GMT',
    'November 5th, 2024 at 2:30 p.m.',
    'Nov 5, 2024 06:30 AM PST',
    'mar., 05 nov. 2024 15:30:00 +0100',
    'martes, 5 de noviembre de 2024 14:30',
    '5 listopada 2024 14:30',
    'Вт, 05 ноября 2024 17:30 MSK',
    '14:30 Nov 5, 2024',
    '2024-11-05T14:30:00.000000Z',
    '2024-11-05T16:30+02',
    '2024-11-05 14:30:00',
    '2024/11/5 14:30',
    '05.11.2024 14:30',
    '1730817000',
    '1730817000000',
    '20241105T143000Z',
    '20241105T1530+0100',
    '20241105143000',
    '202411051430'
  ])('reads %j', (text) => {
    expect(parseDate(text)).toBe(Date.UTC(2024, 10, 5, 14, 30))
  })

  test.each([
    ['1. März 99', '1999-03-01T00:00'],
    ['1 août 2024 12:05 AM', '2024-08-01T00:05'],
    ['1 juillet 2024 12:05 PM', '2024-07-01T12:05'],
    ['20241225', '2024-12-25T00:00'],
    ['999993600', '2001-09-09T00:00'],
    ['12/25/2024', '2024-12-25T00:00'],
    ['25/12/2024', '2024-12-25T00:00']
  ])('reads %j as %s', (text, instant) => {
    expect(new Date(parseDate(text)).toISOString()).toBe(`${instant}:00.000Z`)
  })

  test.each(['', '120', 'yesterday', 'May 2024', '31 Feb 2024', '2024-13-01', '1 May 2024 25:00', '01/02/2024', '0001-01-01T00:00:00Z'])(
    'makes no guess at %j',
    (text) => {
      expect(parseDate(text)).toBeNull()
    }
  )
})

test.each([
  ['90', 90],
  [' 90.6 ', 91],
  ['1:30', 90],
  ['75:00', 4500],
  ['1:02:03', 3723],
  ['1h 2 min', 3720],
  ['', null],
  ['-5', null],
  ['long', null],
  ['9'.repeat(400), null]
])('parseDuration reads %j as %s', (text, seconds) => {
  expect(parseDuration(text)).toBe(seconds)
})

test.each([
  ['<p>one</p><p>two<br/>three</p><td>four</td>', 'one two three four'],
  ['har<b>bo</b><a title="a > b">ur</a>', 'harbour'],
  ['a<!-- <p>no</p> --><script>no("</p>")</script><STYLE>p{}</STYLE>b', 'ab'],
  ['a<script>never closed', 'a'],
  ['&lt;b&gt; &amp;amp; caf&eacute;&#33; ?a&copy=1', '<b> &amp; café! ?a&copy=1'],
  [' 1 < 2 \n\t&nbsp; and 3 > 2\0 ', '1 < 2 and 3 > 2']
])('htmlToText reads %j as %j', (html, text) => {
  expect(htmlToText(html)).toBe(text)
})

test('escapeHtml makes text safe in elements and in attributes', () => {
  expect(escapeHtml(`<a b="c" d='&amp;'>`)).toBe('&lt;a b=&quot;c&quot; d=&#39;&amp;amp;&#39;&gt;')
})
