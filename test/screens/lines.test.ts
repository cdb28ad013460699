import { linesOf } from '@/src/components/items/lines'

const at = (month, day, hour = 12) => new Date(2027, month - 1, day, hour).getTime()
const NOW = at(3, 10)
const ITEMS = [at(3, 10, 9), at(3, 10, 0), at(3, 9, 23), at(3, 4), at(3, 3), at(3, 1), at(2, 27)].map((time, id) => ({
  id,
  kind: 'article',
  publishedAt: time,
  openedAt: time
}))
const outline = (list) =>
  linesOf(ITEMS, { scope: { kind: 'all' }, sort: 'dateDesc', ...list }, NOW)
    .map(({ id, kind }) => (kind === 'article' ? id : kind))
    .join(' ')

test('rows are headed by the local day for a week, and then by the month', () => {
  expect(outline()).toBe('today 0 1 yesterday 2 day 3 month 4 5 month 6')
})

test('History keeps its days', () => {
  expect(outline({ scope: { kind: 'history' }, sort: 'title' })).toBe('today 0 1 yesterday 2 day 3 day 4 day 5 day 6')
})

test('one feed’s list has no headings', () => {
  expect(outline({ scope: { kind: 'feed', id: 'weekly' } })).toBe('0 1 2 3 4 5 6')
})

test.each(['title', 'readFirst'])('a list sorted by %s has no headings', (sort) => {
  expect(outline({ sort })).toBe('0 1 2 3 4 5 6')
})
