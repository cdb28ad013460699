import sanitizeHtml from 'sanitize-html'

import { tagSet } from './tree'

export const ALLOWED_TAGS = tagSet(`
  a abbr b bdi blockquote br caption cite code dd del details div dl dt em figcaption figure h2 h3 h4 h5 h6 hr i img ins kbd li mark
  ol p pre q rp rt ruby s samp small span strong sub summary sup table tbody td tfoot th thead tr u ul var wbr
  math mfrac mi mn mo mover mroot mrow msqrt msub msubsup msup mtable mtd mtext mtr munder munderover semantics`)

const OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: [...ALLOWED_TAGS],
  allowedAttributes: {
    '*': ['id', 'dir', 'lang'],
    a: ['href'],
    abbr: ['title'],
    img: ['src', 'alt', 'title', 'width', 'height'],
    math: ['display'],
    ol: ['start', 'reversed', 'type'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan']
  },
  allowedClasses: { a: ['embed', 'player'], img: ['emoji'] },
  allowedSchemes: ['http', 'https', 'mailto'],
  allowedSchemesByTag: { img: ['http', 'https', 'data'] },
  allowProtocolRelative: false,
  selfClosing: ['br', 'hr', 'img', 'wbr']
}

/** The one gate that outside markup passes on its way to the screen. */
export function keepAllowed(html: string): string {
  return sanitizeHtml(html, OPTIONS)
}
