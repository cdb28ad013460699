import { element, type HtmlNode, tagSet } from '../tree'

const CODE = tagSet('code kbd pre samp')
const STYLE_RULE = /\{\s*[\w-]+\s*:/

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
