import { directionOf } from '@/src/utils/direction'

import { element, type HtmlNode, renderHtml, textOf } from './tree'

const ID = 'page-standfirst'

/** It is stored as the text's first paragraph, so that it is backed up, searched and read aloud with the rest. */
export function standfirstHtml(standfirst: string | null): string {
  return standfirst ? renderHtml([element('p', { id: ID, dir: directionOf(standfirst) }, [standfirst])]) : ''
}

export function splitStandfirst(nodes: HtmlNode[]): { standfirst: string | null; body: HtmlNode[] } {
  const [first] = nodes
  return typeof first === 'object' && first.attributes.id === ID
    ? { standfirst: textOf([first]), body: nodes.slice(1) }
    : { standfirst: null, body: nodes }
}
