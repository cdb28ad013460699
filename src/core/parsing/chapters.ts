import * as v from 'valibot'

import type { RawDocument } from '@/src/types/parsed'
import type { Chapter } from '@/src/types/records'

import { decodeText } from './decode'
import { lenient, lenientList, lenientText, parseJson, seconds } from './json'
import { guessText, shorten } from './text'

export const MOST_CHAPTERS = 500
const LONGEST_TITLE = 300

const schema = v.object({ chapters: lenientList(v.object({ startTime: seconds, title: lenientText, toc: lenient(v.boolean(), true) })) })

/** Podcasting 2.0 chapters. Those with `toc: false` only change the artwork, and are not meant to be listed. */
export function parseChapters(document: RawDocument): Chapter[] {
  const chapters = parseJson(decodeText(document), schema)?.chapters ?? []
  return inOrder(chapters.filter(({ toc }) => toc).map(({ startTime, title }) => ({ startSec: startTime, title })))
}

/** The chapters that have a title, as plain text and by time. */
export function inOrder(chapters: Chapter[]): Chapter[] {
  return chapters
    .slice(0, MOST_CHAPTERS)
    .map(({ startSec, title }) => ({ startSec, title: shorten(guessText(title), LONGEST_TITLE) }))
    .filter(({ title }) => title)
    .sort((a, b) => a.startSec - b.startSec)
}
