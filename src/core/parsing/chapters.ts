import * as v from 'valibot'

import type { RawDocument } from '@/src/types/parsed'
import type { Chapter } from '@/src/types/records'

import { decodeText } from './decode'
import { lenient, lenientList, lenientText, parseJson, seconds } from './json'
import { guessText } from './text'

const schema = v.object({ chapters: lenientList(v.object({ startTime: seconds, title: lenientText, toc: lenient(v.boolean(), true) })) })

/** Podcasting 2.0 chapters. Those with `toc: false` only change the artwork, and are not meant to be listed. */
export function parseChapters(document: RawDocument): Chapter[] {
  return (parseJson(decodeText(document), schema)?.chapters ?? [])
    .filter(({ toc }) => toc)
    .map(({ startTime, title }) => ({ startSec: startTime, title: guessText(title) }))
    .filter(({ title }) => title)
    .sort((a, b) => a.startSec - b.startSec)
}
