import type { ListedItem, ListQuery } from '@/src/types/lists'

const DAYS_NAMED = 7

export interface DateHeading {
  id: string
  kind: 'today' | 'yesterday' | 'day' | 'month'
  time: number
}

export type Line = ListedItem | DateHeading

export const isItem = (line: Line): line is ListedItem => line.kind === 'article' || line.kind === 'episode'

/** The time by which a list is ordered, if any. */
export function datingOf({ scope, sort, text, state }: ListQuery): 'publishedAt' | 'openedAt' | null {
  if (text !== undefined) return 'publishedAt'
  if (scope.kind === 'history') return 'openedAt'
  if (scope.kind === 'continue' || sort === 'title') return null
  return sort === 'dateDesc' || sort === 'dateAsc' || state?.unread ? 'publishedAt' : null
}

/**
 * Heads each day's rows. Past a week a month's go together, except in History.
 * One feed's list has no headings, since most feeds would have one for every row.
 */
export function linesOf(items: ListedItem[], list: ListQuery, now: number): Line[] {
  const dating = datingOf(list)
  if (!dating || list.scope.kind === 'feed') return items
  const today = new Date(now)
  const midnight = (days: number): number => new Date(today.getFullYear(), today.getMonth(), today.getDate() + days).getTime()
  const [tomorrowAt, todayAt, yesterdayAt, weekAt] = [1, 0, -1, 1 - DAYS_NAMED].map(midnight)

  function kindAt(time: number): DateHeading['kind'] {
    if (time >= yesterdayAt && time < tomorrowAt) return time >= todayAt ? 'today' : 'yesterday'
    return time >= weekAt || dating === 'openedAt' ? 'day' : 'month'
  }

  const headed = new Set<string>()
  return items.flatMap((item): Line[] => {
    const [time, date] = [item[dating], new Date(item[dating])]
    const kind = kindAt(time)
    const id = `${date.getFullYear()} ${date.getMonth()} ${kind === 'month' ? '' : date.getDate()}`
    if (headed.has(id)) return [item]
    headed.add(id)
    return [{ id, kind, time }, item]
  })
}
