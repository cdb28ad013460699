import { blocksOf, type NoteBlock } from './blocks'
import type { Article } from './sanitize'
import { withTimestampLinks } from './timestamps'
import { parseHtml } from './tree'

export type { NoteBlock } from './blocks'

/** Show notes as styled text, for drawing without a web view. */
export function notesOf(article: Article, durationSec?: number | null, ownUrls?: (string | null)[]): NoteBlock[] {
  return blocksOf(withTimestampLinks(parseHtml(article.html), durationSec, ownUrls))
}
