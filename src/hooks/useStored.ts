import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query'

import { useServices } from '@/src/context/Services'
import type { Db, Topic } from '@/src/core/db/database'

/** Reads from the database, and again whenever one of the topics changes. A failure goes to the screen's error boundary. */
export function useStored<Value>(key: QueryKey, topics: Topic[], read: (db: Db) => Promise<Value>): Value | undefined {
  const { db } = useServices()
  return useQuery({ queryKey: key, meta: { topics }, queryFn: () => read(db), placeholderData: keepPreviousData, throwOnError: true }).data
}
