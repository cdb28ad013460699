import sanitizeHtml from 'sanitize-html'

import { escapeHtml } from '@/src/core/parsing/text'

import { element, type HtmlNode, renderHtml, replaceElements, tagSet } from '../tree'

export const ALLOWED_TAGS = tagSet(`
  a abbr b bdi blockquote br caption cite code dd del details div dl dt em figcaption figure h2 h3 h4 h5 h6 hr i img ins kbd li mark
  ol p pre q rp rt ruby s samp small span strong sub summary sup table tbody td tfoot th thead tr u ul var wbr
  math mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow mspace msqrt mstyle msub msubsup msup mtable mtd mtext
  mtr munder munderover none semantics`)

const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [...ALLOWED_TAGS],
  allowedAttributes: {
    '*': ['id', 'dir', 'lang'],
    a: ['href'],
    abbr: ['title'],
    img: ['src', 'alt', 'title', 'width', 'height'],
    math: ['display'],
    mfrac: ['linethickness'],
    mi: ['mathvariant'],
    mo: ['stretchy', 'lspace', 'rspace'],
    mover: ['accent'],
    mspace: ['width'],
    ol: ['start', 'reversed', 'type'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan']
  },
  allowedClasses: { a: ['embed', 'player'], img: ['emoji', 'formula'] },
  allowedSchemes: ['http', 'https', 'mailto'],
  allowedSchemesByTag: { img: ['http', 'https', 'data'] },
  allowProtocolRelative: false,
  selfClosing: ['br', 'hr', 'img', 'wbr']
}

/** All outside markup passes through this allowlist on its way to the screen. */
export function renderAllowed(nodes: HtmlNode[]): string {
  // An embedded picture can run to megabytes, so a number stands in for it meanwhile.
  const embedded: string[] = []
  const light = replaceElements(nodes, ({ tag, attributes }) => {
    if (tag !== 'img' || !attributes.src?.startsWith('data:image/')) return null
    const { src, ...others } = attributes
    return [element(tag, { src: `data:,${embedded.push(src) - 1}`, ...others })]
  })
  const allowed = sanitizeHtml(renderHtml(light), OPTIONS)
  return allowed.replace(/<img src="data:,(\d+)"/g, (_, index) => `<img src="${escapeHtml(embedded[index] ?? '')}"`)
}
