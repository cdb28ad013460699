import * as fc from 'fast-check'

import { i18n } from '@/src/locales/i18n'
import { DAY } from '@/src/utils/time'

import { createFakeClock } from '../fakes/clock'
import { createFakeDevice } from '../fakes/device'
import { startApp } from '../support/app'

const BY_TITLE = { sort: 'title' }
const titled = (titles) => titles.map((title) => ({ guid: title, title }))
const episodes = (count) => Array.from({ length: count }, (_, index) => `Episode ${index + 1}`)

test('title order ignores case, puts accents beside their letters and counts numbers', async () => {
  const app = await startApp()
  await app.subscribe(titled(['zebra', 'Part 10', 'Éclair', 'Banana', 'part 2', 'apple', 'fig']))
  expect(await app.titles(BY_TITLE)).toEqual(['apple', 'Banana', 'Éclair', 'fig', 'part 2', 'Part 10', 'zebra'])
})

test('equal titles go newest first, whenever they arrived', async () => {
  const app = await startApp()
  const daysOld = (days, title) => ({ guid: title, title, date: app.clock.now() - days * DAY })
  await app.subscribe([daysOld(3, 'news'), daysOld(1, 'NEWS')])
  await app.titles(BY_TITLE)
  await app.publish([daysOld(2, 'News')])
  expect(await app.titles(BY_TITLE)).toEqual(['NEWS', 'News', 'news'])
})

test('title order follows a change of language', async () => {
  const app = await startApp()
  await app.subscribe(titled(['Zon', 'Ärlig', 'Bok']))
  expect(await app.titles(BY_TITLE)).toEqual(['Ärlig', 'Bok', 'Zon'])
  await i18n.changeLanguage('sv')
  expect(await app.titles(BY_TITLE)).toEqual(['Bok', 'Zon', 'Ärlig'])
})

test('new titles take their places among ranked ones, read or not', async () => {
  const app = await startApp()
  const titles = [...new Set(fc.sample(fc.stringMatching(/^[a-z]{6}$/), { seed: 1, numRuns: 3000 }))]
  await app.subscribe([])
  for (const count of [1, 40, 1200, titles.length]) {
    await app.publish(titled(titles.slice(0, count)))
    const items = await app.items(BY_TITLE)
    expect(items.map(({ title }) => title)).toEqual(titles.slice(0, count).sort())
    await app.library.setRead(
      items.filter((_, index) => index % 3 === 0).map(({ id }) => id),
      true
    )
  }
})

test('titles that keep arriving at one spot stay in order after its gap is used up', async () => {
  const app = await startApp()
  await app.subscribe(titled(['Afterword', 'Trailer']))
  for (let count = 1; count <= 60; count++) {
    await app.publish(titled([`Episode ${count}`]))
    expect(await app.titles(BY_TITLE)).toEqual(['Afterword', ...episodes(count), 'Trailer'])
  }
})

test('an edited title moves to its new place', async () => {
  const app = await startApp()
  await app.subscribe(titled(['Alder', 'Birch', 'Cedar']))
  await app.titles(BY_TITLE)
  await app.publish([{ guid: 'Alder', title: 'Yew' }])
  expect(await app.titles(BY_TITLE)).toEqual(['Birch', 'Cedar', 'Yew'])
})

test('a title that is edited while the order is worked out does not keep its old place', async () => {
  const clock = { ...createFakeClock(), yieldToScreen: jest.fn() }
  const app = await startApp(createFakeDevice({ clock }))
  await app.subscribe(titled(['Alder', ...episodes(600)]))
  clock.yieldToScreen.mockImplementationOnce(() => app.publish([{ guid: 'Alder', title: 'Yew' }]))
  await app.titles(BY_TITLE)
  expect(await app.titles(BY_TITLE)).toEqual([...episodes(600), 'Yew'])
})
