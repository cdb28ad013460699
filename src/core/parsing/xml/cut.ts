import { Failure } from '@/src/utils/failure'

import { SECTION_ENDS } from './cdata'

/** A stretch of a feed: one whole entry, or what stands before, between or after the entries. */
interface Piece {
  text: string
  isEntry: boolean
}

// PHP prints its warnings ahead of the feed, in <br> and <b>.
const FIRST_TAG = sectionOrTag('(?!br?\\b)[a-z_][\\w.:-]*')
const RSS_TAG = sectionOrTag('item|rss')
const RDF_TAG = sectionOrTag('(?:[\\w.-]+:)?(?:item|rdf)')
const ATOM_TAG = sectionOrTag('entry|feed')
const PREFIXED_ATOM_TAG = sectionOrTag('(?:[\\w.-]+:)?(?:entry|feed)')

/**
 * Cuts a feed's root element at its entries, giving the pieces that each chunk completes. That is what lets the caller pause,
 * skip entries that it knows, and keep a broken entry from harming the others.
 */
export function* cutFeed(chunks: Iterable<string>): Generator<Piece[], void> {
  let root = ''
  let pattern = FIRST_TAG
  let sectionEnd = ''
  let piece: Piece = { text: '', isEntry: false }

  for (const text of endingAtTags(chunks)) {
    const pieces: Piece[] = []
    let start = 0
    let position = 0
    const cutAt = (index: number, isEntry: boolean): void => {
      if (root) pieces.push({ text: piece.text + text.slice(start, index), isEntry: piece.isEntry })
      piece = { text: '', isEntry }
      start = index
    }

    while ((position = text.indexOf(sectionEnd, position)) >= 0) {
      pattern.lastIndex = position
      const match = pattern.exec(text)
      sectionEnd = ''
      if (!match) break
      position = pattern.lastIndex
      const tag = match[0]
      const name = match[1]?.toLowerCase()
      const closes = tag[1] === '/'
      const isEmpty = tag.endsWith('/>')

      if (!name) {
        sectionEnd = SECTION_ENDS[tag] ?? ''
      } else if (!root) {
        cutAt(match.index, false)
        root = name
        pattern = tagsOfFormat(root)
        if (isEmpty) return yield [{ text: tag, isEntry: false }]
      } else if (name !== root) {
        if (!isEmpty) cutAt(closes ? position : match.index, !closes)
      } else if (closes) {
        cutAt(match.index, false)
        return yield pieces
      }
    }
    piece.text += text.slice(start)
    yield pieces
  }
  throw new Failure(root ? 'cutShort' : 'notFeed')
}

function tagsOfFormat(root: string): RegExp {
  if (root === 'rss') return RSS_TAG
  if (root === 'feed') return ATOM_TAG
  if (root.endsWith(':feed')) return PREFIXED_ATOM_TAG
  if (root === 'rdf' || root.endsWith(':rdf')) return RDF_TAG
  throw new Failure('notFeed')
}

function sectionOrTag(names: string): RegExp {
  return new RegExp(`<(?:!\\[CDATA\\[|!--|/?(${names})(?:[\\s/][^<>]*)?>)`, 'gi')
}

/** Moves each boundary back to just after a `>`, so that nothing which the cutter looks for lies across two chunks. */
function* endingAtTags(chunks: Iterable<string>): Generator<string, void> {
  let held = ''
  for (const chunk of chunks) {
    const end = chunk.lastIndexOf('>') + 1
    yield end ? held + chunk.slice(0, end) : ''
    held = end ? chunk.slice(end) : held + chunk
  }
}
