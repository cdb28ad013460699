import type { Item, ItemKind } from '@/src/types/records'

/** The one place that tells episodes from articles. A stored item carries the answer as `kind`. */
export function kindOf({ enclosureUrl }: Pick<Item, 'enclosureUrl'>): ItemKind {
  return enclosureUrl ? 'episode' : 'article'
}
