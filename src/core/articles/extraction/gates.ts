import { type HtmlElement, type HtmlNode, tagSet } from '../tree'

/** Sites keep a login or a search box on every page, in places such as these. */
const MARGIN_TAGS = tagSet('aside dialog footer header nav')
const MARGIN_NAMES = /comment|dropdown|footer|header|menu|modal|nav|popup|respond|search|sidebar|widget/i
const PAYWALL_NAMES = /(^|\s)(?!(no|not|has|non)[-_])\S*(pay|reg|login)[-_]?wall/i
const FRAME = tagSet('html body main article')

/** What a page asks of its visitor, going by its markup, which is the same in every language. */
export function gatesIn(page: HtmlNode[]): { hasLogin: boolean; hasForm: boolean } {
  const gates = { hasLogin: false, hasForm: false }
  const visit = (node: HtmlNode): void => {
    if (typeof node === 'string' || isMargin(node)) return
    const { type, class: names = '', id = '' } = node.attributes
    if (type === 'password' || PAYWALL_NAMES.test(`${names} ${id}`)) gates.hasLogin = true
    if (node.tag === 'form') gates.hasForm = true
    node.children.forEach(visit)
  }
  page.forEach(visit)
  return gates
}

function isMargin({ tag, attributes: { class: names, id, role, hidden, style = '' } }: HtmlElement): boolean {
  if (FRAME.has(tag)) return false
  return MARGIN_TAGS.has(tag) || hidden !== undefined || /display:\s*none/.test(style) || MARGIN_NAMES.test(`${names} ${id} ${role}`)
}
