import { pictureKey } from '@/src/core/parsing/pictureKey'

import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, textOf } from '../tree'

const NARROWEST_LEAD_POINTS = 360
/** With less text than this, as in a comic, the picture is the article and belongs under its headline. */
const SHORTEST_STORY = 200
const LONGEST_DATELINE = 60

/**
 * Chooses what goes above the headline, so that no picture shows twice. A copy that opens the body moves up with its caption.
 * One further down stays where the text refers to it, and there is no lead.
 */
export function splitLead(nodes: HtmlNode[], picture: HtmlElement, copy?: HtmlElement): { lead: HtmlNode[]; body: HtmlNode[] } {
  if (!copy) return { lead: [element('figure', { class: 'lead cropped' }, [picture])], body: nodes }
  const [width, height] = [copy.attributes.width, copy.attributes.height].map(Number)
  const isUnsuited = width < NARROWEST_LEAD_POINTS || height > width || !!copy.attributes.class || textOf(nodes).length < SHORTEST_STORY
  if (isUnsuited || !opensBody(copy, nodes)) return { lead: [], body: nodes }
  const figure = elementsOf(nodes, 'figure').find(({ children }) => elementsOf(children, 'img').at(-1) === copy)
  const captions = elementsOf(figure?.children ?? [], 'figcaption').filter(({ children }) => elementsOf(children, 'img').length === 0)
  const lead = [copy, ...captions.slice(0, 1)]
  return { lead: [element('figure', { class: 'lead' }, lead)], body: replaceElements(nodes, (node) => (lead.includes(node) ? [] : null)) }
}

export function copyOf(pictureUrl: string, nodes: HtmlNode[]): HtmlElement | undefined {
  return elementsOf(nodes, 'img').find(({ attributes: { src = '' } }) => isSamePicture(src, pictureUrl))
}

export function isSamePicture(address: string, other: string): boolean {
  return !address.startsWith('data:') && pictureKey(address) === pictureKey(other)
}

/** A dateline or a credit may come before the picture, but no sentence and no other picture. */
function opensBody(picture: HtmlElement, nodes: HtmlNode[]): boolean {
  if (elementsOf(nodes, 'img').find(({ attributes }) => !attributes.class) !== picture) return false
  const [before] = textOf(replaceElements(nodes, (node) => (node === picture ? ['\0'] : null))).split('\0', 1)
  return before.replace(/\s/g, '').length <= LONGEST_DATELINE && !/[.:!?。：]$/.test(before.trim())
}
