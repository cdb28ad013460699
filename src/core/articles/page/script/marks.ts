import type { MarkKind, PageMark } from '@/src/types/page'

import { findPassage, withoutSpaces } from '../../passages'
import { all, closest, create } from './dom'
import { NOT_TEXT } from './selection'

export function setMarks(kind: MarkKind, marks: PageMark[]): void {
  for (const old of all(`mark.${kind}`)) {
    const parent = old.parentNode
    old.replaceWith(...old.childNodes)
    parent?.normalize()
  }
  for (const mark of marks) draw(kind, mark)
}

export function findMark(id: string | undefined): HTMLElement | undefined {
  return all('mark[data-mark]').find(({ dataset }) => dataset.mark === id)
}

function draw(kind: MarkKind, mark: PageMark): void {
  const [scope] = all(mark.paragraph === undefined ? 'main' : `[data-p="${mark.paragraph}"]`)
  const nodes = scope ? textNodesIn(scope) : []
  const texts = nodes.map(({ data }) => withoutSpaces(data))
  const found = findPassage(texts.join(''), mark) ?? (mark.paragraph === undefined ? null : { start: 0, end: Infinity })
  if (!found) return
  let offset = 0
  nodes.forEach((node, index) => {
    const [from, to] = [found.start - offset, found.end - offset]
    offset += texts[index].length
    // An element put between table rows, or into a formula, would break it.
    if (to <= 0 || from >= texts[index].length || closest(node, 'math') || (!texts[index] && !closest(node, '[data-p]:not(tr)'))) return
    const range = document.createRange()
    range.setStart(node, from < 0 ? 0 : positionOf(from, node.data))
    range.setEnd(node, to > texts[index].length ? node.length : positionOf(to - 1, node.data) + 1)
    range.surroundContents(create('mark', { class: kind, 'data-mark': mark.id }))
  })
}

function textNodesIn(scope: Element): Text[] {
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT, (node) => {
    if (!(node instanceof Element)) return NodeFilter.FILTER_ACCEPT
    return node.matches(NOT_TEXT) ? NodeFilter.FILTER_REJECT : NodeFilter.FILTER_SKIP
  })
  const nodes: Text[] = []
  while (walker.nextNode()) nodes.push(walker.currentNode as Text)
  return nodes
}

/** Where a character is in a text, given its index when spaces are not counted. */
function positionOf(index: number, text: string): number {
  let position = -1
  for (let seen = -1; seen < index;) if (/\S/.test(text[++position])) seen++
  return position
}
