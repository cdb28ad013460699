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

test('Up next is reached from the Player, put in order by dragging or from a menu, and cleared with Undo', async ({ page, app, touch }) => {
  await app.item(TIDES).tap()
  await app.button('Up next').tap()
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(THUNDER, DAWN, MOON))

  // Rows can be dragged once the list has measured them, which is when it starts to place them itself.
  const isPlaced = (row: HTMLElement) => !!row.closest('[style*="position: absolute"][style*="z-index"]')
  await expect.poll(() => app.row(THUNDER).evaluate(isPlaced)).toBe(true)
  await touch.drag(app.row(THUNDER).getByTestId('drag-handle'), { y: 170 })
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(DAWN, MOON, THUNDER))
  await app.row(MOON).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Move up')
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(MOON, DAWN, THUNDER))

  await app.button('Clear').tap()
  await expect(page.getByRole('heading', { name: 'Nothing in Up next' })).toBeVisible()
  await app.button('Undo').tap()
  await expect.poll(() => fromTheTop(app.rows)).toEqual(rowsOf(MOON, DAWN, THUNDER))
})

test('Up next shows the time that is left after a seek', async ({ app }) => {
  await app.item(THUNDER).tap()
  await app.button('Up next').tap()
  await expect(app.row(THUNDER)).toContainText('1 min')
  await app.item(THUNDER).tap()
  await app.button('Forward 15 seconds').tap()
  await app.button('Back').tap()
  await expect(app.row(THUNDER)).toContainText('45 s left')
})

test('Next episode turns the Player to the first in Up next', async ({ page, app, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Play').tap()
  await app.button('Next episode').tap()
  await expect(page.getByRole('heading', { name: THUNDER })).toBeVisible()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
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
  await app.item(DAWN).tap()
  await app.button('Up next').tap()
  await expect(app.rows.filter({ hasText: 'Download needed to play offline' })).toHaveCount(2)
})

test('a sleep timer for the end of the episode leaves Up next waiting', async ({ page, app, touch, sound }) => {
  await app.item(TIDES).tap()
  await app.button('Sleep timer').tap()
  await app.choose('End of episode')
  await touch.drag(seekBar(page), { x: 150 })
  await app.button('Play').tap()
  await app.button('Back').tap()

  await expect(app.row(TIDES)).toContainText('Played')
  await app.item(TIDES).tap()
  await app.button('Up next').tap()
  await expect(app.rows).toHaveCount(3)
  expect(await sound()).toMatchObject({ isPlaying: false })
})
