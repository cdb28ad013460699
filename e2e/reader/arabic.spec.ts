import type { Locator } from '@playwright/test'

import { arabic } from '@/dev/samples/content/arabic'
import ar from '@/src/locales/ar.json'

import { position, seekBar, TIDES } from '../player/steps'
import { expect, test } from '../support'
import { PODCAST } from '../support/samples'
import { pageOf, textOf } from './steps'

const [FIRST, SECOND, THIRD, FOURTH] = arabic.entries.map(({ title }) => title)

const leftOf = (target: Locator) => target.evaluate((element) => element.getBoundingClientRect().left)

test.use({ locale: 'ar' })

test('in Arabic, swiping right opens the next item, and row swipes are mirrored', async ({ page, dev, app, touch }) => {
  await dev.subscribe('arabic')
  await app.openList('دفاتر الأفق')
  await app.item(FIRST).tap()
  await touch.swipe(pageOf(page, FIRST), { x: 260 })
  await expect(textOf(page, SECOND).getByRole('heading', { name: SECOND })).toHaveCSS('direction', 'rtl')
  expect(await leftOf(app.button(ar.reader.next))).toBeLessThan(await leftOf(app.button(ar.reader.previous)))
  await app.button(ar.reader.previous).tap()
  await expect(pageOf(page, FIRST)).toBeInViewport({ ratio: 1 })

  await app.button(ar.common.back).tap()
  await touch.swipe(app.row(THIRD), { x: -200 })
  await expect(app.item(THIRD)).not.toHaveAccessibleName(new RegExp(ar.item.unread))
  await touch.swipe(app.row(FOURTH), { x: 200 })
  await expect(app.item(FOURTH)).toHaveAccessibleName(new RegExp(`${ar.item.unread}, ${ar.item.starred}`))
})

test('in Arabic, time in the Player still runs to the right, and so does an English transcript', async ({ page, dev, app, touch }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  await app.item(TIDES).tap()
  await touch.drag(seekBar(page), { x: 100 })
  await expect.poll(() => position(page)).toBeGreaterThan(40)
  expect(await leftOf(app.button(ar.player.skipBack))).toBeLessThan(await leftOf(app.button(ar.player.skipForward)))

  await app.button(ar.player.transcript).tap()
  const line = app.button(/gravity/)
  expect(await leftOf(line.getByText(/^0:/))).toBeLessThan(await leftOf(line.getByText(/gravity/)))
})
