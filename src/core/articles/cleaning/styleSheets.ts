import { element, elementsOf, type HtmlNode, tagSet, textOf } from '../tree'

const CODE = tagSet('code kbd pre samp')
const STYLE_RULE = /\{\s*[\w-]+\s*:/
const WHOLE_RULE = /[^{}]{1,200}\{\s*[\w-]+\s*:[^{}]*\}/gy
const FEWEST_RULES = 3

/** A site that strips the tags from its posts leaves what was in `<style>` as their last paragraphs. An author would introduce it. */
export function withoutClosingStyleSheet(nodes: HtmlNode[]): HtmlNode[] {
  const end = nodes.findLastIndex((node) => !isRules(node)) + 1
  const ruleCount = textOf(nodes.slice(end)).split('}').length - 1
  return end > 0 && ruleCount >= FEWEST_RULES && !/[:：]$/.test(textOf([nodes[end - 1]]).trim()) ? nodes.slice(0, end) : nodes
}

function isRules(node: HtmlNode): boolean {
  if (elementsOf([node]).some(({ tag }) => tag !== 'p' && tag !== 'br')) return false
  const text = textOf([node]).trim()
  return !text || (/^[.#]/.test(text) && !text.replace(WHOLE_RULE, ''))
}

/** Text pasted from a word processor or a mail brings its style sheets along as comments, which some sites then escape into view. */
export function withoutStyleSheets(nodes: HtmlNode[]): HtmlNode[] {
  return nodes.map((node) => {
    if (typeof node === 'string') return node.includes('<!--') ? node.split('<!--').reduce(join) : node
    return CODE.has(node.tag) ? node : element(node.tag, node.attributes, withoutStyleSheets(node.children))
  })
}

function join(before: string, fromComment: string): string {
  const end = fromComment.indexOf('-->')
  return end > 0 && STYLE_RULE.test(fromComment.slice(0, end))
    ? before + fromComment.slice(end + '-->'.length)
    : `${before}<!--${fromComment}`
}
