import type { Steps } from '@/src/utils/steps'

import { type HtmlElement, type HtmlNode, replaceInSteps } from '../tree'
import { figureLabels, strayCaptions } from './captions'
import { furtherReading, signOffs } from './closing'
import { type Line, linesOf } from './lines'
import type { Metadata } from './metadata'
import { bylines, headline, standfirst } from './opening'
import { outsiders } from './outsiders'
import { refrains, repeats } from './repeats'

type Finder = (lines: Line[], metadata: Metadata, pageUrl: string) => Line[]

/** Each sees what the ones before it left. */
const FINDERS: Finder[] = [
  headline,
  figureLabels,
  repeats,
  strayCaptions,
  standfirst,
  bylines,
  outsiders,
  refrains,
  signOffs,
  furtherReading,
  signOffs
]

/** Takes out the lines that Readability leaves in and around a story. Pictures always stay. */
export function* withoutLeftovers(article: HtmlNode[], metadata: Metadata, pageUrl: string): Steps<HtmlNode[]> {
  const leftovers = new Set<HtmlElement>()
  let lines = linesOf(article)
  for (const find of FINDERS) {
    yield
    for (const { node } of find(lines, metadata, pageUrl)) leftovers.add(node)
    lines = lines.filter(({ node }) => !leftovers.has(node))
  }
  return yield* replaceInSteps(article, (node) => (leftovers.has(node) ? [] : null))
}
