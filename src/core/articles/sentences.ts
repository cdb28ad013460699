import { splitSentences } from '@/src/utils/sentences'

import { blocksOf } from './blocks'
import { type HtmlElement, type HtmlNode, replaceElements, textOf } from './tree'

/** The text in pieces short enough for a voice to pause between. */
export function sentencesOf(nodes: HtmlNode[]): string[] {
  const spoken = replaceElements(nodes, (node) => (isUnspoken(node) ? [] : null))
  return blocksOf(spoken).flatMap(({ spans }) => splitSentences(spans.map(({ text }) => text).join('')))
}

/** Pronunciation hints, footnote marks and the links that stand for players. */
function isUnspoken({ tag, attributes, children }: HtmlElement): boolean {
  if (tag !== 'a') return tag === 'rt' || tag === 'rp'
  const isFootnoteMark = Boolean(attributes.href?.startsWith('#')) && !/\p{L}{2}/u.test(textOf(children))
  return isFootnoteMark || attributes.class === 'player' || attributes.class === 'embed'
}
