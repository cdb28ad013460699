import temml from 'temml'

import type { Steps } from '@/src/utils/steps'

import { parseHtml } from '../tree'
import mathStyle from './mathStyle.json'
import { type Formula, LONGEST_FORMULA } from './tex'

const MOST_TEX_PER_ARTICLE = 200_000
const MOST_MARKUP_PER_ARTICLE = 3_000_000
const DEEPEST_NESTING = 16

const ENVIRONMENTS = /^(align(ed)?|array|[bBpvV]?matrix|d?r?cases|equation|gather(ed)?|multline|smallmatrix|split|subarray)\*?$/
/** Commands that define others, that repeat their argument at every level of nesting, or that reach outside the formula. */
const REFUSED =
  /^([egx]?def|(future)?let|(re)?newcommand|providecommand|DeclareMathOperator|global|long|expandafter|noexpand|cancelto|(math)?[clr]lap|ce|pu|equilibrium(Left|Right)|(eq)?ref)$/

/** Puts MathML in each formula's holder, and gives the styles for it. A formula that is refused or has a mistake stays as it was written. */
export function* typeset(formulas: Formula[]): Steps<string> {
  let [texLeft, markupLeft] = [MOST_TEX_PER_ARTICLE, MOST_MARKUP_PER_ARTICLE]
  for (const { tex, isBlock, holder } of formulas) {
    texLeft -= tex.length
    if (texLeft < 0 || markupLeft < 0) break
    yield
    const markup = toMathMl(tex, isBlock)
    if (markup) holder.children = parseHtml(markup)
    markupLeft -= markup?.length ?? 0
  }
  return mathStyle.css
}

export function toMathMl(written: string, isBlock: boolean): string | null {
  const tex = written.replace(/\\label\{[^{}]*\}/g, ' ')
  if (!isSafe(tex)) return null
  try {
    return temml.renderToString(tex, { displayMode: isBlock, throwOnError: true, wrap: isBlock ? 'none' : 'tex', maxSize: [20, 200] })
  } catch {
    return null
  }
}

/** The typesetter's own limits let some short formulas take seconds, or all the memory. */
function isSafe(tex: string): boolean {
  if (tex.length > LONGEST_FORMULA) return false
  let depth = 0
  for (const [token, command = '', environment = ''] of tex.matchAll(/\\(?:(begin)\s*\{([^{}]*)\}|[a-zA-Z@]+|[^])|[{}]/g)) {
    if (token === '\\begin' || (command && !ENVIRONMENTS.test(environment)) || token.includes('@') || REFUSED.test(token.slice(1)))
      return false
    if (token === '{' || token === '\\left' || command) depth++
    if (token === '}' || token === '\\right' || token === '\\end') depth--
    if (depth > DEEPEST_NESTING || depth < 0) return false
  }
  return true
}
