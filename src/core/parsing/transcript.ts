import { parse } from '@plussub/srt-vtt-parser'
import * as v from 'valibot'

import type { RawDocument } from '@/src/types/parsed'
import type { Cue } from '@/src/types/records'
import { SECOND } from '@/src/utils/time'

import { decodeText } from './decode'
import { lenientList, lenientText, parseJson, seconds } from './json'
import { htmlToText } from './text'

/** A cue as the file has it: its speaker is empty unless it names one. */
type Segment = Required<Cue>

const LONGEST_PASSAGE = 300
const LONGEST_PASSAGE_SEC = 30

const schema = v.object({ segments: lenientList(v.object({ startTime: seconds, body: lenientText, speaker: lenientText })) })

const CAPTION = /^ *((?:\d+:){1,2}\d+)[.,](\d{3}) *-->.*((?:\n *\S.*){1,50})/gm
const VOICE = /<v(?:\.[^\s<>]*)?\s([^<>]*)>/
/** Word times, tags with classes and SRT's position codes, none of which HTML would take for markup. */
const CAPTION_MARKUP = /<\d[\d:.]*>|<[a-z]+\.[^<>]*>|\{\\[^{}]*\}/g
const NAME_AND_COLON = /^(\p{Lu}[\p{L}\d.'’_-]*(?: [\p{Lu}\d][\p{L}\d.'’-]*){0,2}): /u
const SENTENCE_END = /(?<!\b(?:Mr|Mrs|Ms|Dr|St))[.!?…。！？؟।]["'”’»)\]]?$/
const NEEDS_NO_SPACE = /^[.,!?;:\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/

/** WebVTT, SRT or Podcasting 2.0 JSON, told apart by content because servers label them at random. */
export function parseTranscript(document: RawDocument): Cue[] {
  const text = decodeText(document).trim()
  const segments = text.startsWith('{') ? jsonSegments(text) : captionSegments(text)
  return toPassages(segments.filter((segment) => segment.text).sort((a, b) => a.startSec - b.startSec))
}

function jsonSegments(text: string): Segment[] {
  const segments = parseJson(text, schema)?.segments ?? []
  return segments.map(({ startTime, body, speaker }) => ({ startSec: startTime, text: htmlToText(body), speaker: htmlToText(speaker) }))
}

function captionSegments(text: string): Segment[] {
  // The parser throws at a stray line and runs an empty cue into the next, so it is given the whole cues alone, as WebVTT.
  const cues = Array.from(
    text.replace(/\r\n?/g, '\n').matchAll(CAPTION),
    ([, time, ms, lines]) => `${time}.${ms} --> ${time}.${ms}${lines}`
  )
  const segments = parse(['WEBVTT', ...cues].join('\n\n')).entries.map((cue) => ({
    startSec: cue.from / SECOND,
    text: htmlToText(cue.text.replace(CAPTION_MARKUP, '')),
    speaker: htmlToText(VOICE.exec(cue.text)?.[1] ?? '')
  }))
  // A file that names its speakers in the text does so from the start. In any other, a word before a colon is just a word.
  return NAME_AND_COLON.test(segments.at(0)?.text ?? '') ? segments.map(withNamedSpeaker) : segments
}

function withNamedSpeaker(segment: Segment): Segment {
  const label = NAME_AND_COLON.exec(segment.text)
  return label && !segment.speaker ? { ...segment, text: segment.text.slice(label[0].length), speaker: label[1] } : segment
}

/** Joins words and half sentences into whole sentences. A speaker goes on until another is named. */
function toPassages(segments: Segment[]): Cue[] {
  const passages: Cue[] = []
  for (const { startSec, text, speaker: named } of segments) {
    const last = passages.at(-1)
    const speaker = named || last?.speaker
    if (last && last.speaker === speaker && isUnfinished(last, startSec)) last.text += NEEDS_NO_SPACE.test(text) ? text : ` ${text}`
    else passages.push(speaker ? { startSec, text, speaker } : { startSec, text })
  }
  return passages
}

function isUnfinished({ startSec, text }: Cue, nowSec: number): boolean {
  return text.length < LONGEST_PASSAGE && nowSec - startSec < LONGEST_PASSAGE_SEC && !SENTENCE_END.test(text)
}
