import * as v from 'valibot'

import type { RawDocument } from '@/src/types/parsed'
import type { Cue } from '@/src/types/records'
import { endsSentence, LONGEST_SENTENCE } from '@/src/utils/sentences'

import { decodeText } from './decode'
import { parseSeconds } from './duration'
import { lenientList, lenientText, parseJson, seconds } from './json'
import { htmlToText } from './text'

/** A cue as the file has it: its speaker is empty unless it names one. */
interface Segment {
  startSec: number
  text: string
  speaker: string
}

const LONGEST_PASSAGE_SEC = 30
/** A whole web page without times is a transcript only if it is longer than an error or a login page would be. */
const SHORTEST_PAGE = 3000

const schema = v.object({ segments: lenientList(v.object({ startTime: seconds, body: lenientText, speaker: lenientText })) })

const CAPTION = /^ *((?:\d+:){1,2}\d+)[.,](\d{1,3}) *-->.*((?:\n *\S.*){1,50})/gm
const VOICE = /<v(?:\.[^\s<>]*)?\s([^<>]*)>/
/** Word times, tags with classes and SRT's position codes, none of which HTML would take for markup. */
const CAPTION_MARKUP = /<\d[\d:.]*>|<[a-z]+\.[^<>]*>|\{\\[^{}]*\}/g
const NAME = String.raw`([\p{Lu}\p{Lo}][\p{L}\p{M}\d.'’_-]{0,30}(?: [\p{Lu}\p{Lo}\d][\p{L}\p{M}\d.'’-]{0,30}){0,2})`
const NAME_AND_COLON = new RegExp(`^${NAME}: `, 'u')
const TIME = String.raw`((?:\d{1,2}:)?\d{1,3}:\d\d)(?:[.,]\d+)?`
/** As in `Host (0:09): Words`, `[0:09] Words`, `0:09 Words`, or `Host: 0:09` on a line of its own. */
const TIME_LABELS = [
  String.raw`^(?:${NAME}:? ?)?[[(]${TIME}[\])]:? ?`,
  `^()${TIME}(?::? (?:[-–] )?|$)`,
  String.raw`^(.{1,60})(?:: |(?<!\d):)${TIME}$`,
  `^${NAME} ${TIME}:?$`
].map((pattern) => new RegExp(pattern, 'u'))
const LINE_END = /<(?:cite|\/?(?:br|p|div|li|h\d|title|tr))\b/gi
const NEEDS_NO_SPACE = /^[.,!?;:\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/

/** WebVTT, SRT, Podcasting 2.0 JSON, HTML or plain text, told apart by content because servers label them at random. */
export function parseTranscript(document: RawDocument): Cue[] {
  const text = decodeText(document).trim().replace(/\r\n?/g, '\n')
  if (/^(?:\{|\[\s*[{\]])/.test(text)) return toPassages(jsonSegments(text))
  if (/^WEBVTT|\d *--> *\d/.test(text)) return toPassages(withNamedSpeakers(captionSegments(text)))
  // Some feeds give a PDF or a word processor's file.
  if (/^%PDF|\0/.test(text)) return []
  const lines = linesOf(text)
  const timed = labelledSegments(lines)
  if (timed.length > 1) return toPassages(withNamedSpeakers(timed))
  const isOtherPage = /<(?:html|body|\?xml)\b/i.test(text) && lines.join('').length < SHORTEST_PAGE
  return isOtherPage ? [] : toParagraphs(lines)
}

function jsonSegments(text: string): Segment[] {
  const segments = parseJson(text, schema)?.segments ?? []
  return segments.map(({ startTime, body, speaker }) => ({ startSec: startTime, text: htmlToText(body), speaker: htmlToText(speaker) }))
}

function captionSegments(text: string): Segment[] {
  return Array.from(text.matchAll(CAPTION), ([, time, fraction, lines]) => ({
    startSec: parseSeconds(`${time}.${fraction}`) ?? 0,
    text: htmlToText(lines.replace(CAPTION_MARKUP, '')),
    speaker: htmlToText(VOICE.exec(lines)?.[1] ?? '')
  }))
}

function linesOf(text: string): string[] {
  const isHtml = /<\/[a-z]+>|<br\b/i.test(text)
  // The paragraph separator outlasts the stripping of tags.
  const lines = isHtml ? htmlToText(text.replace(LINE_END, '\u2029$&')).split('\u2029') : text.split('\n')
  return lines.map((line) => line.trim().replace(/\s+/g, ' ')).filter(Boolean)
}

/** What follows a time belongs to it, until the next. */
function labelledSegments(lines: string[]): Segment[] {
  const segments: Segment[] = []
  let untimedLength = 0
  for (const line of lines) {
    const [label, speaker = '', time = ''] = TIME_LABELS.find((pattern) => pattern.test(line))?.exec(line) ?? []
    const last = segments.at(-1)
    if (label) segments.push({ startSec: parseSeconds(time) ?? 0, speaker, text: line.slice(label.length) })
    else if (last) last.text += last.text ? ` ${line}` : line
    else untimedLength += line.length
  }
  // A heading may come before the first time. After pages of text, it is an hour of the day that happens to begin a line.
  return untimedLength > SHORTEST_PAGE && segments.length < 10 ? [] : segments
}

/** A file that names its speakers in the text does so from the start. In any other, a word before a colon is just a word. */
function withNamedSpeakers(segments: Segment[]): Segment[] {
  if (!NAME_AND_COLON.test(segments.at(0)?.text ?? '')) return segments
  return segments.map((segment) => {
    const label = NAME_AND_COLON.exec(segment.text)
    return label && !segment.speaker ? { ...segment, text: segment.text.slice(label[0].length), speaker: label[1] } : segment
  })
}

/** Joins words and half sentences into whole sentences. A speaker goes on until another is named. */
function toPassages(segments: Segment[]): Cue[] {
  const passages: (Cue & Pick<Segment, 'startSec'>)[] = []
  for (const { startSec, text, speaker: named } of segments.filter((segment) => segment.text).sort((a, b) => a.startSec - b.startSec)) {
    const last = passages.at(-1)
    const speaker = named || last?.speaker
    if (last && last.speaker === speaker && startSec - last.startSec < LONGEST_PASSAGE_SEC && isUnfinished(last)) append(last, text)
    else passages.push(speaker ? { startSec, text, speaker } : { startSec, text })
  }
  return passages
}

/** Joins the lines of text that was wrapped to a width. */
function toParagraphs(lines: string[]): Cue[] {
  const paragraphs: Cue[] = []
  for (const text of lines) {
    const last = paragraphs.at(-1)
    if (last && isUnfinished(last) && !NAME_AND_COLON.test(text)) append(last, text)
    else paragraphs.push({ startSec: null, text })
  }
  return paragraphs
}

function isUnfinished({ text }: Cue): boolean {
  return text.length < LONGEST_SENTENCE && !endsSentence(text)
}

function append(cue: Cue, text: string): void {
  cue.text += NEEDS_NO_SPACE.test(text) ? text : ` ${text}`
}
