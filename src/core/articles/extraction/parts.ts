import { type Attributes, tagSet } from '../tree'

/**
 * `margin`: menus and columns around the article. `furniture`: small parts in and near it, such as its date or an advertisement.
 * `label`: credits, controls and unseen text, whose names are also given to the wrappers of the story's pictures.
 */
export type Part = 'comments' | 'margin' | 'furniture' | 'label'

const COMMENT_THREAD = /(^|\s)comments?[-_]?(area|list|section)(\s|$)/i
const MARGIN_TAGS = tagSet('aside dialog footer nav')
const MARGIN_NAMES = tagSet('comments dropdown footer menu modal nav navbar navigation recirc recommended related sidebar trending')
const FURNITURE_NAMES = tagSet(`
  ad ads advert advertisement affiliate author authors bio breadcrumb breadcrumbs byline categories consent cookie cookies copyright cta date dateline
  disclaimer disclosure meta newsletter postmetadata promo rating ratings share sharing signup subscribe tags timestamp`)
const FURNITURE_PHRASE = /related[a-z]|read(ing)?[-_]?time|(read|see)[-_]?(also|next)|most[-_]?(read|viewed)|tag[-_]list/i
const FURNITURE_ID = /(^|[-_])(ads?|author|cookie|newsletter|related|share|signup|subscribe)([-_]|$)/i
const WIDGET_ID = /(^|[-_])(comments|consent)|Comments|Consent/
const FURNITURE_PROPERTIES = tagSet('author dateModified datePublished keywords publisher')
const LABEL_NAMES = tagSet(`
  adsense adslot adunit advertising attribution btn button counter credit credits donate donation eyebrow feedback follow kicker nocontent
  outbrain pagination popular privacy sponsor sponsored taboola toolbar`)
const LABEL_PHRASE = /(no|hide|hidden)[-_]?print|(image|photo)[-_]*source|visually[-_]?hidden|screen[-_]?reader|sr-only|off-?screen/i
/** Unless a later class shows it at some width, as in "hidden md:block". */
const HIDDEN = /(^|\s)(hidden|hide|d-none)(?!\S)(?!.*(:|\bd-))/
/** Blogs list a post's subjects and features among its classes, as in "tag-cookies" and "has-sidebar". */
const DESCRIPTIVE_CLASS = /(^|\s)(tag|category|has|with|no)-\S*/g

/** What an element's markup calls it, where that is something other than the article. Sites of every language name classes in English. */
export function partOf(tag: string, { class: classes = '', id = '', itemprop = '' }: Attributes): Part | null {
  if (id === 'comments' || (classes && COMMENT_THREAD.test(classes))) return 'comments'
  if (MARGIN_TAGS.has(tag)) return 'margin'
  if (tag === 'time' || tag === 'form' || FURNITURE_PROPERTIES.has(itemprop)) return 'furniture'
  if (MARGIN_NAMES.has(id)) return 'margin'
  // The id of a manual's section is made from its heading.
  if (id && tag === 'div' && classes !== 'section' && (FURNITURE_ID.test(id) || WIDGET_ID.test(id))) return 'furniture'
  if (!classes) return null
  let isLabel = false
  for (const word of classes.replace(DESCRIPTIVE_CLASS, '').match(/[A-Z]?[a-z]+/g) ?? []) {
    const name = word.toLowerCase()
    if (MARGIN_NAMES.has(name)) return 'margin'
    if (FURNITURE_NAMES.has(name)) return 'furniture'
    isLabel ||= LABEL_NAMES.has(name)
  }
  if (FURNITURE_PHRASE.test(classes)) return 'furniture'
  return isLabel || LABEL_PHRASE.test(classes) || HIDDEN.test(classes) ? 'label' : null
}
