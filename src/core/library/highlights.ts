import type { Db } from '@/src/core/db/database'
import { deleteHighlight, highlightedItemIds, highlightsOf, mergeHighlight, setComment } from '@/src/core/db/highlights'
import { getItems } from '@/src/core/db/items'
import { termPatterns } from '@/src/core/db/searchTerms'
import { holdForUndo } from '@/src/core/db/states'
import { getExtras } from '@/src/core/db/texts'
import { shorten, wellFormed } from '@/src/core/parsing/text'
import type { Clock } from '@/src/types/device'
import type { Highlight, HighlightedItem } from '@/src/types/highlights'
import { chunks } from '@/src/utils/chunks'
import { Failure } from '@/src/utils/failure'
import { fold } from '@/src/utils/fold'
import { groupBy } from '@/src/utils/groupBy'
import { LIMITS } from '@/src/utils/limits'
import { indexAt } from '@/src/utils/listening'

import { markItems } from './library'

const ITEMS_PER_STEP = 100

type Words = Pick<Highlight, 'quote' | 'prefix' | 'suffix'>

export interface Highlights {
  /** These two star the item. A passage or moment that is marked already gives the highlight that it has. */
  addPassage(itemId: string, passage: Words): Promise<Highlight>
  addMoment(itemId: string, positionSec: number): Promise<Highlight>
  setNote(id: string, note: string): Promise<void>
  remove(id: string): Promise<{ undo(): Promise<unknown> }>
  /** Those that have every typed word in their quote or note, or in their item's title, author or source. */
  list(typed?: string): Promise<HighlightedItem[]>
}

function checked(text: string, limit: number): string {
  if (text.length > limit) throw new Failure('tooLong', limit)
  return wellFormed(text).trim()
}

export function createHighlights({ db, clock }: { db: Db; clock: Clock }): Highlights {
  function add(itemId: string, words: Words, atSec: number | null): Promise<Highlight> {
    return db.transaction(async (tx) => {
      await markItems(tx, clock, [itemId], 'starred', true)
      // Never edited, so that it takes no note from a highlight that is there already.
      return mergeHighlight(tx, itemId, { ...words, atSec, comment: '', createdAt: clock.now(), editedAt: 0 })
    })
  }

  return {
    addPassage: async (itemId, { quote, prefix, suffix }) =>
      add(itemId, { quote: checked(quote, LIMITS.quoteLength), prefix: wellFormed(prefix), suffix: wellFormed(suffix) }, null),

    async addMoment(itemId, positionSec) {
      const cues = (await getExtras(db, itemId))?.cues ?? []
      const quote = shorten(cues[indexAt(cues, positionSec)]?.text ?? '', LIMITS.quoteLength)
      return add(itemId, { quote, prefix: '', suffix: '' }, Math.floor(positionSec))
    },

    setNote: async (id, note) => setComment(db, id, checked(note, LIMITS.noteLength), clock.now()),

    remove: (id) =>
      db.transaction(async (tx) => {
        const deleted = await deleteHighlight(tx, id)
        if (deleted) await holdForUndo(tx, [deleted.itemId], clock.now())
        return { undo: async () => deleted && mergeHighlight(db, deleted.itemId, deleted) }
      }),

    async list(typed = '') {
      const patterns = termPatterns(typed)
      const found: HighlightedItem[] = []
      for (const ids of chunks(await highlightedItemIds(db), ITEMS_PER_STEP)) {
        const items = new Map((await getItems(db, ids)).map((item) => [item.id, item]))
        const ofItems = groupBy(await highlightsOf(db, ids), ({ itemId }) => itemId)
        for (const item of ids.flatMap((id) => items.get(id) ?? [])) {
          const highlights = (ofItems.get(item.id) ?? []).filter(({ quote, comment }) => {
            const words = patterns.length > 0 ? fold([quote, comment, item.title, item.author, item.sourceName].join('\n')) : ''
            return patterns.every((pattern) => pattern.test(words))
          })
          if (highlights.length > 0) found.push({ item, highlights })
        }
        await clock.yieldToScreen()
      }
      return found
    }
  }
}
