import { splitSentences } from '@/src/utils/sentences'

import { blocksOf } from './blocks'
import { isFootnoteMark } from './cleaning/links'
import { type HtmlElement, type HtmlNode, replaceElements } from './tree'

/** The text in pieces short enough for a voice to pause between. */
export function sentencesOf(nodes: HtmlNode[]): string[] {
  const spoken = replaceElements(nodes, (node) => (isUnspoken(node) ? [] : null))
  return blocksOf(spoken).flatMap(({ spans }) => splitSentences(spans.map(({ text }) => text).join('')))
}

/** Pronunciation hints, footnote marks and the links that stand for players. */
function isUnspoken(node: HtmlElement): boolean {
  const { tag, attributes } = node
  if (tag !== 'a') return tag === 'rt' || tag === 'rp'
  return isFootnoteMark(node) || attributes.class === 'player' || attributes.class === 'embed'
}
