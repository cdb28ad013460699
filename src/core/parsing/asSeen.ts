const ATTRIBUTES_THAT_HIDE = [
  'hidden(?=[\\s/>=])',
  `style\\s*=\\s*["'][^<>"]{0,500}?display:\\s*none`,
  `class\\s*=\\s*["'](?:[^<>"']{0,500}\\s)?(?:screen-reader-text|sr-only|visually-hidden)(?=[\\s"'])`
]
// Most texts have none of these, and are spared the slower patterns.
const MAY_NEED_CARE = /<(?:sup|r[tp])|hidden|display:\s*none|sr-only|screen-reader|footnote|#fn/i
const OPENING_TAG = /<([a-z][\w:-]*)(\s[^<>]*)?>/gi
const HIDES = new RegExp(`^(?:[^"]|"[^"]*")*?\\s(?:${ATTRIBUTES_THAT_HIDE.join('|')})`, 'i')
const LONGEST_TAG_READ = 2000
const FURIGANA = /<r[tp](?:\s[^<>]*)?>[^<]*/gi
const HAS_NO_END = /^(?:img|br|hr|input|source|meta|link|embed|wbr)$/i
const MAY_LEAVE_END_OUT = /^(?:p|li|d[dt]|t[dhr]|option)$/i
const RAISED = /<sup\b[^<>]*>((?:[^<]|<(?!\/?sup)[^<>]*>){0,20})<\/sup>|<a\s(?=[^<>]*(?:footnote|#fn))[^<>]*>(\[?\d{1,3}\]?)<\/a>/gi
const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹'

/** Where an element ends, given where its content starts. */
function endOfElement(html: string, name: string, start: number): number {
  const tags = new RegExp(`<(/?)${name}(?:\\s[^<>]*)?>`, 'gi')
  tags.lastIndex = start
  for (let depth = 1, tag; (tag = tags.exec(html));) {
    if (!tag[1] && MAY_LEAVE_END_OUT.test(name)) return tag.index
    depth += tag[1] ? -1 : 1
    if (depth === 0) return tags.lastIndex
  }
  return html.length
}

function withoutHidden(html: string): string {
  const tags = new RegExp(OPENING_TAG)
  let [kept, from] = ['', 0]
  for (let tag; (tag = tags.exec(html));) {
    const [whole, name, attributes] = tag
    if (!attributes || HAS_NO_END.test(name) || whole.endsWith('/>') || !HIDES.test(whole.slice(0, LONGEST_TAG_READ))) continue
    kept += html.slice(from, tag.index)
    from = tags.lastIndex = endOfElement(html, name, tags.lastIndex)
  }
  return kept + html.slice(from)
}

/** A raised number stays raised, and a footnote's link is set off from its word. The letters of 1st and XIXe stay joined on. */
function keepApart(whole: string, raised: string | undefined, link: string): string {
  const text = (raised ?? link).replace(/<[^<>]*>/g, '')
  if (/^[\d\s,[\]()]+$/.test(text)) return text.replace(/\d/g, (digit) => RAISED_DIGITS[Number(digit)])
  return /<a\s/i.test(whole) ? ` ${whole}` : whole
}

/** Prepares HTML for having its tags removed, so that what is left reads as the page does: no hidden text, furigana or run-on footnote marks. */
export function asSeen(html: string): string {
  return MAY_NEED_CARE.test(html) ? withoutHidden(html).replace(FURIGANA, '').replace(RAISED, keepApart) : html
}
