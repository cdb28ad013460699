import { append, element, type HtmlElement, type HtmlNode, tagSet } from '../tree'

export interface Formula {
  tex: string
  isBlock: boolean
  /** Holds the formula as it was written, until it is typeset. */
  holder: HtmlElement
}

export const LONGEST_FORMULA = 2000

const LEFT_AS_WRITTEN = tagSet('code kbd math pre samp')
const LINE_BREAK = '\u2028'
const BODY = `{1,${LONGEST_FORMULA}}`
const DELIMITED = [
  String.raw`\\\((?<inline>(?:(?!\\\()[^])${BODY}?)\\\)`,
  String.raw`\\\[(?<block>(?:\\\\|(?!\\[[\\])[^])${BODY}?)\\\]`,
  String.raw`\$\$(?<dollars>[^$]${BODY})\$\$`,
  String.raw`(?<environment>\\begin\{(?<name>(?:align|equation|gather|multline)\*?)\}(?:(?!\\begin\{\k<name>\})[^])${BODY}?\\end\{\k<name>\})`,
  String.raw`\$latex (?<wordpress>[^$]${BODY})\$`
].join('|')
/** No space inside either sign, and no digit after the second, which leaves out "$12 and $20". */
const SINGLE_DOLLARS = String.raw`\$(?<single>[^\s$](?:[^$]{0,300}[^\s$\\])?)\$(?!\d)`
const PLAINLY_TEX = /\\[a-z]{2}|[\w)}][_^][\w{\\]/i

/** Finds the TeX in an article's text. Single dollar signs count only where one such pair plainly holds TeX. */
export function withTexMarked(nodes: HtmlNode[], html: string): { marked: HtmlNode[]; formulas: Formula[] } {
  const formulas: Formula[] = []
  const pairs = html.includes('$') ? html.replace(/<(pre|code)[ >][^]*?<\/\1>/g, '').match(new RegExp(SINGLE_DOLLARS, 'g')) : null
  const usesSingleDollars = pairs?.some((pair) => !pair.includes('<') && PLAINLY_TEX.test(pair))
  if (!usesSingleDollars && !['\\(', '\\[', '$$', '\\begin{', '$latex '].some((start) => html.includes(start)))
    return { marked: nodes, formulas }
  const pattern = new RegExp(usesSingleDollars ? `${DELIMITED}|${SINGLE_DOLLARS}` : DELIMITED, 'g')

  function markText(text: string): HtmlNode[] {
    const parts: HtmlNode[][] = []
    let end = 0
    for (const { 0: written, index, groups = {} } of text.matchAll(pattern)) {
      const { inline, block, dollars, environment, wordpress, single } = groups
      // Reviews rate prices as "$$".
      if (dollars && !/[\\^_=<>+]|^\S+$/.test(dollars)) continue
      // Markdown that was never rendered writes a citation as "\[1\]".
      if (block && /^[\p{L}\d\s.,…]+$/u.test(block) && !isOwnLine(text, index, written)) continue
      const holder = element('span', {}, withBreaks(written))
      const tex = inline ?? block ?? dollars ?? environment ?? wordpress ?? single
      const isBlock = !!(block ?? environment) || (!!dollars && (isOwnLine(text, index, written) || /[\n\u2028]|\\begin/.test(dollars)))
      formulas.push({ tex: tex.replace(/[\xa0\u2028]/g, ' '), isBlock, holder })
      parts.push(withBreaks(text.slice(end, index)), [holder])
      end = index + written.length
    }
    return [...parts, withBreaks(text.slice(end))].flat()
  }

  function mark(siblings: HtmlNode[]): HtmlNode[] {
    return joinLines(siblings).flatMap((node) => {
      if (typeof node === 'string') return markText(node)
      return LEFT_AS_WRITTEN.has(node.tag) ? node : element(node.tag, node.attributes, mark(node.children))
    })
  }

  return { marked: mark(nodes), formulas }
}

/** Some Markdown writes every formula between double dollars, even within a sentence. */
function isOwnLine(text: string, index: number, written: string): boolean {
  const [before, after] = [text.slice(Math.max(0, index - 3), index), text.slice(index + written.length, index + written.length + 3)]
  return /(^|[\n\u2028:]) *$/.test(before) && /^ *($|[\n\u2028])/.test(after)
}

/** Blogs put a line break at each line of a long formula. */
function joinLines(nodes: HtmlNode[]): HtmlNode[] {
  return nodes.map((node) => (typeof node !== 'string' && node.tag === 'br' ? LINE_BREAK : node)).reduce(append, [])
}

function withBreaks(text: string): HtmlNode[] {
  return text.split(LINE_BREAK).flatMap((line, index) => (index > 0 ? [element('br'), line] : line))
}
