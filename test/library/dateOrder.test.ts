import { DAY, HOUR } from '@/src/utils/time'

import { listOf, startApp } from '../support/app'

const numbered = (prefix, count, fields) =>
  Array.from({ length: count }, (_, index) => ({ guid: prefix + index, title: prefix + index, ...fields }))
const titles = (entries) => entries.map(({ title }) => title)

test('undated items keep the order of their document, below those that arrive later', async () => {
  const app = await startApp()
  const [archive, sameSecond, nextHour] = [numbered('a', 700, { html: 'word '.repeat(100) }), numbered('b', 3), numbered('c', 3)]
  await app.subscribe(archive)
  await app.publish([...sameSecond, ...archive])
  app.device.clock.jump(HOUR)
  await app.publish([...nextHour, ...sameSecond, ...archive])
  expect(await app.titles()).toEqual(titles([...nextHour, ...sameSecond, ...archive]))
})

test('dates on both sides of 1970 are kept and ordered', async () => {
  const app = await startApp()
  const dates = [Date.UTC(1912, 3, 15), Date.UTC(1969, 6, 20), -1000, 1000, Date.UTC(2026, 0, 1)]
  await app.subscribe([2, 4, 0, 3, 1].map((index) => ({ guid: index, date: dates[index] })))
  expect((await app.items({ sort: 'dateAsc' })).map(({ publishedAt }) => publishedAt)).toEqual(dates)
})

test('an item that is edited and given a new date stays in its place', async () => {
  const app = await startApp()
  const now = app.clock.now()
  const newer = { guid: 'b', title: 'Newer', date: now - DAY }
  await app.subscribe([newer, { guid: 'a', title: 'Older', date: now - 2 * DAY }])
  await app.publish([{ guid: 'a', title: 'Edited', date: now }, newer])
  expect(await app.titles()).toEqual(['Newer', 'Edited'])
})

test('the next page goes on from the same row after items arrive and the first page is read', async () => {
  const app = await startApp()
  const archive = numbered('a', 60)
  const source = listOf({ state: { unread: true } })
  await app.subscribe(archive)
  const first = await app.library.page(source)
  await app.library.setRead(
    first.items.map(({ id }) => id),
    true
  )
  await app.publish([...numbered('b', 5), ...archive])
  const second = await app.library.page(source, first.next)
  expect(titles([...first.items, ...second.items])).toEqual(titles(archive))
  expect(second.next).toBeNull()
})
