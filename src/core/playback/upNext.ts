import { getFeed } from '@/src/core/db/feeds'
import { sequelOf } from '@/src/core/db/shows'
import { listUpNext } from '@/src/core/db/upNext'
import type { Observable } from '@/src/types/device'
import type { Item, Problem } from '@/src/types/records'
import { createStore } from '@/src/utils/observable'

import { obstacleTo, type SourceParts } from './sources'

/** Chooses what plays next. Its value is the reason for each entry that was passed over, by item. */
export interface UpNext extends Observable<Partial<Record<string, Problem>>> {
  /** The first entry that can play now and has not just been tried, then a serial's next episode, or else why the first could not. */
  choose(afterId: string | undefined): Promise<{ item?: Item; problem?: Problem }>
  passOver(itemId: string, problem: Problem): void
  /** Lets every entry be tried again. */
  startAfresh(): void
  /** Does the same, and drops this item's reason. */
  noteHeard(itemId: string): void
}

export function createUpNext(parts: SourceParts): UpNext {
  const { db } = parts
  const reasons = createStore<Partial<Record<string, Problem>>>({})
  const tried = new Set<string>()
  const explain = (itemId: string, problem?: Problem): void => reasons.set({ ...reasons.get(), [itemId]: problem })

  async function choose(afterId: string | undefined): ReturnType<UpNext['choose']> {
    const sequel = afterId && !tried.has(afterId) ? await sequelOf(db, afterId) : null
    // A story does not go on past a part that is missing.
    const haltedSerials = new Set<string | null>()
    let problem: Problem | undefined
    for (const item of (await listUpNext(db)).concat(sequel ?? [])) {
      if (item.kind === 'episode' && haltedSerials.has(item.feedId)) continue
      if (!tried.has(item.id)) {
        if (item.id === afterId) continue
        const obstacle = await obstacleTo(parts, item, item.kind === 'article')
        if (!obstacle) return { item }
        explain(item.id, obstacle)
        problem ??= obstacle.code === 'needsDownload' ? { code: 'nextNeedsDownload' } : obstacle
      }
      if (item.kind === 'episode' && (await getFeed(db, item.feedId))?.isSerial) haltedSerials.add(item.feedId)
    }
    return { problem }
  }

  return {
    choose,
    get: reasons.get,
    subscribe: reasons.subscribe,
    passOver(itemId, problem) {
      tried.add(itemId)
      explain(itemId, problem)
    },
    startAfresh: () => tried.clear(),
    noteHeard(itemId) {
      tried.clear()
      if (reasons.get()[itemId]) explain(itemId)
    }
  }
}
