import { pictureKey } from '@/src/core/parsing/pictureKey'
import { element, elementsOf, type HtmlElement, type HtmlNode, replaceElements, textOf } from './tree'

const NARROWEST_LEAD_POINTS = 360
/** With less text than this, as in a comic, the picture is the article and belongs under its headline. */
const SHORTEST_STORY = 200
const LONGEST_DATELINE = 60

/**
 * Chooses what goes above the headline, so that no picture shows twice. A copy that opens the body moves up with its caption.
 * One further down stays where the text refers to it, and there is no lead.
 */
export function splitLead(
  nodes: HtmlNode[],
  pictureUrl: string | null,
  canShow: (url: string) => boolean
): { lead: HtmlNode[]; body: HtmlNode[] } {
  if (!pictureUrl) return { lead: [], body: nodes }
  const copy = copyOf(pictureUrl, nodes)
  if (!copy || !canShow(copy.attributes.src ?? '')) {
    if (!canShow(pictureUrl)) return { lead: [], body: nodes }
    if (!copy) return { lead: [element('img', { src: pictureUrl, alt: '', class: 'cropped' })], body: nodes }
    copy.attributes.src = pictureUrl
  }

  const [width, height] = [copy.attributes.width, copy.attributes.height].map(Number)
  const isUnsuited = width < NARROWEST_LEAD_POINTS || height > width || textOf(nodes).length < SHORTEST_STORY
  if (isUnsuited || !opensBody(copy, nodes)) return { lead: [], body: nodes }
  const figure = elementsOf(nodes, 'figure').find(({ children }) => elementsOf(children, 'img').at(-1) === copy)
  const lead = [copy, ...elementsOf(figure?.children ?? [], 'figcaption').slice(0, 1)]
  return { lead, body: replaceElements(nodes, (node) => (lead.includes(node) ? [] : null)) }
}

export function copyOf(pictureUrl: string, nodes: HtmlNode[]): HtmlElement | undefined {
  const key = pictureKey(pictureUrl)
  return elementsOf(nodes, 'img').find(({ attributes: { src = '' } }) => pictureKey(src) === key)
}

/** A dateline or a credit may come before the picture, but no sentence. */
function opensBody(picture: HtmlElement, nodes: HtmlNode[]): boolean {
  const [before] = textOf(replaceElements(nodes, (node) => (node === picture ? ['\0'] : null))).split('\0')
  return before.replace(/\s/g, '').length <= LONGEST_DATELINE && !/[.:!?。：]$/.test(before.trim())
}
