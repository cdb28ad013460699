import type { Locator } from '@playwright/test'

import { expect } from '../support'
import { PODCAST } from '../support/samples'
import { DAWN, MOON, seekBar, test, THUNDER, TIDES } from './steps'

function fromTheTop(rows: Locator) {
  return rows.evaluateAll((all) =>
    all.toSorted((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top).map((row) => row.textContent)
  )
}
const rowsOf = (...titles: string[]) => titles.map((title) => expect.stringContaining(title))

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  for (const [title, choice] of [
    [DAWN, 'Play last'],
    [MOON, 'Play last'],
    [THUNDER, 'Play next']
  ]) {
    await app.row(title).getByRole('button', { name: 'More options' }).tap()
    await app.choose(choice)
  }
})

test('Up next can be put in order, and a removal undone', async ({ app }) => {
  await app.button('Back').tap()
  await app.openList('Up next')
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(THUNDER, DAWN, MOON))

  await app.rows.filter({ hasText: MOON }).getByRole('button', { name: 'Move up' }).tap()
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(THUNDER, MOON, DAWN))
  await app.rows.filter({ hasText: MOON }).getByRole('button', { name: 'Remove from Up next' }).tap()
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(THUNDER, DAWN))
  await app.button('Undo').tap()
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(THUNDER, MOON, DAWN))
})

test('offline, an episode that ends gives way to the next one that is downloaded', async ({ page, dev, app, touch, sound }) => {
  for (const title of [TIDES, DAWN]) await app.row(title).getByRole('button', { name: 'Download', exact: true }).tap()
  await expect(app.button('Delete download')).toHaveCount(2)
  await dev.goOffline()
  await app.item(TIDES).tap()
  await touch.drag(seekBar(page), { x: 150 })
  await app.button('Play').tap()

  await expect(page.getByRole('heading', { name: DAWN })).toBeVisible()
  await expect.poll(sound).toMatchObject({ isPlaying: true, starts: [0] })
  await app.button('Back').tap()
  await expect(app.row(TIDES)).toContainText('Played')
  await expect(app.item(TIDES)).not.toHaveAccessibleName(/Unread/)
  await app.button('Back').tap()
  await expect(app.button('Up next, 2 items')).toBeVisible()
})

test('a sleep timer for the end of the episode leaves Up next waiting', async ({ page, app, touch, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Sleep timer').tap()
  await app.choose('End of episode')
  await touch.drag(seekBar(page), { x: 150 })
  await app.button('Play').tap()
  await app.button('Back').tap()

  await expect(app.row(TIDES)).toContainText('Played')
  await app.button('Back').tap()
  await expect(app.button('Up next, 3 items')).toBeVisible()
  expect(await sound()).toMatchObject({ isPlaying: false })
})
