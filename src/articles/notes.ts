import { blocksOf, type NoteBlock } from './blocks'
import type { Article } from './sanitize'
import { withTimestampLinks } from './timestamps'
import { parseHtml } from './tree'

export type { NoteBlock, NoteSpan } from './blocks'

/** Show notes as styled text, for drawing without a web view. */
export function notesOf(article: Article): NoteBlock[] {
  return blocksOf(withTimestampLinks(parseHtml(article.html)))
}
