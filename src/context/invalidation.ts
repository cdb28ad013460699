import type { Query, QueryClient } from '@tanstack/react-query'

import type { Topic } from '@/src/core/db/database'
import type { Services } from '@/src/core/services'
import type { Unsubscribe } from '@/src/types/device'
import { coalesce } from '@/src/utils/coalesce'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] }
  }
}

// Reloading shares the thread and the database with the work that causes it, so a slow reload is followed by a longer pause.
const PAUSE = { leastMs: 150, mostMs: 750, timesTheReload: 4 }

/** Reloads the queries whose topics have changed: at once for a single change, and at a steady pace during a flood of them. */
export function invalidateOnChange({ db, clock, onScreen }: Services, client: QueryClient): Unsubscribe {
  let changed = new Set<Topic>()

  const flush = coalesce(async () => {
    if (!onScreen.get() || changed.size === 0) return
    const topics = changed
    changed = new Set()
    const predicate = (query: Query): boolean => !!query.meta?.topics.some((topic) => topics.has(topic))
    // A first load that is under way would swallow the invalidation, and may have read from before the change.
    const affected = client.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' })
    await Promise.allSettled(affected.map((query) => query.promise))
    const startedAt = clock.now()
    await client.invalidateQueries({ predicate })
    const pauseMs = Math.min(Math.max((clock.now() - startedAt) * PAUSE.timesTheReload, PAUSE.leastMs), PAUSE.mostMs)
    await new Promise<void>((resolve) => clock.after(pauseMs, resolve))
  })

  const subscriptions = [
    onScreen.subscribe(flush),
    db.onChange((topics) => {
      topics.forEach((topic) => changed.add(topic))
      void flush()
    })
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
