import { type Attributes, tagSet } from '../tree'

/** `margin`: menus and columns around the article. `furniture`: small parts in and near it, such as its date or an advertisement. */
export type Part = 'comments' | 'margin' | 'furniture'

const COMMENT_THREAD = /(^|\s)comments?[-_]?(area|list|section)(\s|$)/i
const MARGIN_TAGS = tagSet('aside dialog footer nav')
const MARGIN_NAMES = tagSet('comments dropdown footer menu modal nav navbar navigation recirc recommended related sidebar trending')
const FURNITURE_NAMES = tagSet(`
  ad ads advert advertisement affiliate author authors bio breadcrumb breadcrumbs byline categories consent cookie cookies copyright cta date dateline
  disclaimer disclosure meta newsletter postmetadata promo rating ratings share sharing signup subscribe tags timestamp`)
/** Blogs list a post's subjects and features among its classes, as in "tag-cookies" and "has-sidebar". */
const DESCRIPTIVE_CLASS = /(^|\s)(tag|category|has|with|no)-\S*/g

/** What an element's markup calls it, where that is something other than the article. Sites of every language name classes in English. */
export function partOf(tag: string, { class: classes = '', id = '' }: Attributes): Part | null {
  if (id === 'comments' || (classes && COMMENT_THREAD.test(classes))) return 'comments'
  if (MARGIN_TAGS.has(tag)) return 'margin'
  if (tag === 'time') return 'furniture'
  if (MARGIN_NAMES.has(id)) return 'margin'
  if (!classes) return null
  for (const word of classes.replace(DESCRIPTIVE_CLASS, '').match(/[A-Z]?[a-z]+/g) ?? []) {
    const name = word.toLowerCase()
    if (MARGIN_NAMES.has(name)) return 'margin'
    if (FURNITURE_NAMES.has(name)) return 'furniture'
  }
  return null
}
