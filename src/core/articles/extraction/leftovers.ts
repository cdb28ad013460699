import type { Steps } from '@/src/utils/steps'

import { type HtmlNode, replaceInSteps } from '../tree'
import { figureLabels, strayCaptions } from './captions'
import { furtherReading, signOffs } from './closing'
import { type Line, linesOf } from './lines'
import type { Metadata } from './metadata'
import { bylines, headline } from './opening'
import { outsiders } from './outsiders'
import { refrains, repeats } from './repeats'
import { standfirstAmong } from './standfirst'

type Finder = (lines: Line[], metadata: Metadata, pageUrl: string) => Line[]

/** Each sees what the ones before it left. */
const FINDERS: Finder[] = [headline, figureLabels, repeats, strayCaptions, bylines, outsiders, refrains, signOffs, furtherReading, signOffs]

/** Takes out the lines that Readability leaves in and around a story. Pictures always stay, and a standfirst is handed back. */
export function* withoutLeftovers(
  article: HtmlNode[],
  metadata: Metadata,
  pageUrl: string
): Steps<{ story: HtmlNode[]; standfirst?: string }> {
  let lines = linesOf(article)
  const standfirst = standfirstAmong(lines, metadata)
  const leftovers = new Set(standfirst && [standfirst.node])
  lines = lines.filter((line) => line !== standfirst)
  for (const find of FINDERS) {
    yield
    for (const { node } of find(lines, metadata, pageUrl)) leftovers.add(node)
    lines = lines.filter(({ node }) => !leftovers.has(node))
  }
  return { story: yield* replaceInSteps(article, (node) => (leftovers.has(node) ? [] : null)), standfirst: standfirst?.text }
}
