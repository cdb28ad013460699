import { getFeed } from '@/src/core/db/feeds'
import { sequelOf } from '@/src/core/db/shows'
import { listUpNext, setQueuedError } from '@/src/core/db/upNext'
import type { Item, Problem } from '@/src/types/records'

import { obstacleTo, type SourceParts } from './sources'

/** Chooses what plays next, and stores the reason with each entry that it passes over. */
export interface UpNext {
  /** The first entry that can play now and has not just been tried, then a serial's next episode, or else why the first could not. */
  choose(afterId: string | undefined): Promise<{ item?: Item; problem?: Problem }>
  passOver(itemId: string, problem: Problem): void
  /** Lets every entry be tried again. */
  startAfresh(): void
  /** Does the same, and drops this item's reason. */
  noteHeard(itemId: string): void
}

export function createUpNext(parts: SourceParts & { report(error: unknown): void }): UpNext {
  const { db, report } = parts
  const tried = new Set<string>()
  /** Sound is noted twice a second, and one write is enough. */
  let lastHeardId: string | null = null

  function explain(itemId: string, problem: Problem | null): void {
    lastHeardId = problem ? null : itemId
    setQueuedError(db, itemId, problem).catch(report)
  }

  async function choose(afterId: string | undefined): ReturnType<UpNext['choose']> {
    const queued: Item[] = await listUpNext(db)
    const sequel = afterId && !tried.has(afterId) ? await sequelOf(db, afterId) : null
    // A serial does not skip an episode that cannot play.
    const haltedSerials = new Set<string | null>()
    let problem: Problem | undefined
    for (const item of queued.concat(sequel ?? [])) {
      if (item.kind === 'episode' && haltedSerials.has(item.feedId)) continue
      if (!tried.has(item.id)) {
        if (item.id === afterId) continue
        const obstacle = await obstacleTo(parts, item, item.kind === 'article')
        if (!obstacle) return { item }
        // That an entry needs a download is worked out when it is shown.
        if (obstacle.code !== 'needsDownload') explain(item.id, obstacle)
        problem ??= obstacle.code === 'needsDownload' ? { code: 'nextNeedsDownload' } : obstacle
      }
      if (item.kind === 'episode' && (await getFeed(db, item.feedId))?.isSerial) haltedSerials.add(item.feedId)
    }
    return { problem }
  }

  return {
    choose,
    passOver(itemId, problem) {
      tried.add(itemId)
      explain(itemId, problem)
    },
    startAfresh: () => tried.clear(),
    noteHeard(itemId) {
      tried.clear()
      if (itemId !== lastHeardId) explain(itemId, null)
    }
  }
}
