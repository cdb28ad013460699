import { elementsOf, type HtmlElement, type HtmlNode, isBlank } from '../tree'

/**
 * KaTeX, MathJax and MediaWiki give a formula twice: as MathML that their styles hide, and as a visual copy that only their styles can draw.
 * Gives the MathML of such a pair, and null for any other element.
 */
export function formulaIn({ children }: HtmlElement): HtmlElement[] | null {
  if (!children.some(isVisualCopy)) return null
  const [other, more] = children.filter((child) => !isBlank(child) && !isVisualCopy(child))
  return other && !more && holdsOnlyFormula(other) ? elementsOf([other], 'math').slice(0, 1) : null
}

function isVisualCopy(node: HtmlNode): boolean {
  return typeof node !== 'string' && (node.attributes['aria-hidden'] === 'true' || node.attributes.class === 'katex-html')
}

function holdsOnlyFormula(node: HtmlNode): boolean {
  if (typeof node === 'string') return false
  const [only, more] = node.children.filter((child) => !isBlank(child))
  return node.tag === 'math' || (!!only && !more && holdsOnlyFormula(only))
}
