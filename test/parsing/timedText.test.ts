import { parseChapters } from '@/src/core/parsing/chapters'
import { parseTranscript } from '@/src/core/parsing/transcript'

import { documentOf } from './documents'

test('lists chapters by time, without hidden or broken ones', () => {
  const chapters = [
    { startTime: '90.5', title: 'Q &amp; A' },
    { startTime: 0, title: 'Hello' },
    { startTime: 5, title: 'Artwork', toc: false },
    { startTime: -1, title: 'Early' },
    { startTime: 7 },
    null
  ]
  expect(parseChapters(documentOf(`\ufeff${JSON.stringify({ chapters })}`))).toEqual([
    { startSec: 0, title: 'Hello' },
    { startSec: 90.5, title: 'Q & A' }
  ])
})

test('reads WebVTT with its speakers and without its markup', () => {
  const vtt = `WEBVTT - Episode 1

NOTE not spoken

keynote
00:01.500 --> 00:03.000 align:start
<v.loud Host>The <c.blue>tide</c> <00:02.000>is

00:03.000 --> 00:04.000

00:04.000 --> 00:05.000
<i>high</i> &amp; rising.

01:00:00.000 --> 01:00:01.000
<v Guest>Warning: yes.</v>`
  expect(parseTranscript(documentOf(vtt))).toEqual([
    { startSec: 1.5, text: 'The tide is high & rising.', speaker: 'Host' },
    { startSec: 3600, text: 'Warning: yes.', speaker: 'Guest' }
  ])
})

test('reads SRT as Windows saves it, in order of time', () => {
  const srt =
    '\ufeff2\n00:00:05,000 --> 00:00:06,000\nSpeaker 2: Good\nmorning.\n\nstray\n\n1\n00:00:01,250 --> 00:00:02,000\n{\\an8}Hello.\n'
  expect(parseTranscript(documentOf(srt.replaceAll('\n', '\r\n')))).toEqual([
    { startSec: 1.25, text: 'Hello.' },
    { startSec: 5, text: 'Good morning.', speaker: 'Speaker 2' }
  ])
})

test('does not take a word before a colon for a speaker in a file that names none', () => {
  const srt = '00:00:01,000 --> 00:00:02,000\nHello.\n\n00:00:03,000 --> 00:00:04,000\nRemember: tides turn.'
  expect(parseTranscript(documentOf(srt))[1]).toEqual({ startSec: 3, text: 'Remember: tides turn.' })
})

test('joins the single words of a JSON transcript into sentences', () => {
  const words = ['Ask', 'Dr.', 'Tide', '.', 'Now', 'Yes']
  const segments = words.map((body, startTime) => ({ startTime, body, speaker: body === 'Yes' ? 'Guest' : 'Host' }))
  expect(parseTranscript(documentOf(JSON.stringify({ segments })))).toEqual([
    { startSec: 0, text: 'Ask Dr. Tide.', speaker: 'Host' },
    { startSec: 4, text: 'Now', speaker: 'Host' },
    { startSec: 5, text: 'Yes', speaker: 'Guest' }
  ])
})

test('breaks up speech that has no punctuation', () => {
  const segments = Array.from({ length: 90 }, (_, startTime) => ({ startTime, body: 'and' }))
  expect(parseTranscript(documentOf(JSON.stringify({ segments }))).map((cue) => cue.startSec)).toEqual([0, 30, 60])
})

test.each([
  '<cite>Host:</cite>\n<time>0:00</time>\n<p>The tide is in.</p><cite>Guest:</cite><time>1:02:03</time><p>Boats</p><p>are out.</p>',
  '<html><title>Tides</title><script>a("0:01")</script><p>Host: 0:00<br>The tide is in.</p><p>Guest: 1:02:03<br>Boats are out.</p></html>',
  'Tides\n\nHost (00:00):\nThe tide is in.\n\nGuest (1:02:03): Boats are out.',
  '[00:00:00] Host: The tide is in.\r\n[01:02:03.4] Guest: Boats\r\nare out.',
  'Host  0:00\nThe tide is in.\n\nGuest  1:02:03\nBoats are out.',
  '0:00\nHost: The tide is in.\n1:02:03 - Guest: Boats are out.'
])('reads the times and speakers of %j', (source) => {
  expect(parseTranscript(documentOf(source))).toEqual([
    { startSec: 0, text: 'The tide is in.', speaker: 'Host' },
    { startSec: 3723, text: 'Boats are out.', speaker: 'Guest' }
  ])
})

test.each(['The tide is\nin at 10:30.\n\nIs 1 < 2?', '<p>The tide is <b>in</b> at 10:30.</p><p>Is 1 &lt; 2?</p>'])(
  'reads %j as paragraphs without times',
  (source) => {
    expect(parseTranscript(documentOf(source))).toEqual([
      { startSec: null, text: 'The tide is in at 10:30.' },
      { startSec: null, text: 'Is 1 < 2?' }
    ])
  }
)

test.each([
  '',
  '{"chapters":[{',
  '{"chapters":1,"segments":1}',
  '[]',
  '<html>Not found</html>',
  '<?xml version="1.0"?><Error>Denied</Error>',
  '%PDF-1.7',
  'WEBVTT'
])('finds nothing in %j', (source) => {
  expect(parseChapters(documentOf(source))).toEqual([])
  expect(parseTranscript(documentOf(source))).toEqual([])
})
