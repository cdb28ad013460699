import { expect, test } from '../support'
import { NEWS, STORIES } from '../support/samples'
import { pageOf, textOf } from './steps'

const [FIRST, SECOND, THIRD, FOURTH, LAST] = STORIES

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
})

test('Acceptance 6: swiping in the Reader', async ({ page, app, touch }) => {
  await expect(app.rows).toHaveCount(5)
  await app.item(SECOND).tap()
  await touch.swipe(pageOf(page, SECOND), { x: -260 })
  await expect(textOf(page, THIRD).getByRole('heading', { name: THIRD })).toBeInViewport()

  await app.button('Back').tap()
  await expect(app.item(THIRD)).not.toHaveAccessibleName(/Unread/)
})

test('pages that were read keep their place, in the Reader and then dimmed in the list', async ({ page, app, touch }) => {
  await app.item(SECOND).tap()
  await touch.swipe(pageOf(page, SECOND), { x: -260 })
  await touch.swipe(pageOf(page, THIRD), { x: 260 })
  await expect(pageOf(page, SECOND)).toBeInViewport({ ratio: 1 })
  await app.button('Back').tap()

  for (const title of [FIRST, FOURTH, LAST]) await expect(app.item(title)).toHaveAccessibleName(/Unread/)
  const unreadColour = await app.text(FIRST).evaluate((title) => getComputedStyle(title).color)
  for (const title of [SECOND, THIRD]) await expect(app.text(title)).not.toHaveCSS('color', unreadColour)

  await app.button('Back').tap()
  await app.openList(NEWS)
  await expect(app.rows).toHaveCount(3)
})

test('a swipe turns one page, however short or far, and never wraps around', async ({ page, app, touch }) => {
  await app.item(FIRST).tap()
  await touch.swipe(pageOf(page, FIRST), { x: 300 })
  await expect(pageOf(page, FIRST)).toBeInViewport({ ratio: 1 })

  await touch.swipe(pageOf(page, FIRST), { x: -90 })
  await touch.swipe(pageOf(page, SECOND), { x: -380 })
  await touch.drag(pageOf(page, THIRD), { x: -260 })
  await touch.swipe(pageOf(page, FOURTH), { x: -380 })
  await touch.swipe(pageOf(page, LAST), { x: -300 })
  await expect(pageOf(page, LAST)).toBeInViewport({ ratio: 1 })
})

test('buttons turn the pages too, on toolbars that stay in place', async ({ page, app }) => {
  await app.item(FIRST).tap()
  await expect(app.button('Previous item')).toBeDisabled()
  const buttons = [await app.button('Share').elementHandle(), await app.button('Email').elementHandle()]

  for (const title of STORIES.slice(0, -1)) {
    await expect(textOf(page, title).getByRole('heading', { name: title })).toBeInViewport()
    await app.button('Next item').tap()
  }
  await expect(app.button('Next item')).toBeDisabled()
  await app.button('Previous item').tap()
  await expect(pageOf(page, FOURTH)).toBeInViewport({ ratio: 1 })
  for (const button of buttons) expect(await button?.isVisible()).toBe(true)
})

test('every page of a quick run of swipes is read', async ({ page, app, touch }) => {
  await app.item(FIRST).tap()
  await expect(pageOf(page, FIRST)).toBeInViewport({ ratio: 1 })
  while (await app.button('Next item').isEnabled()) await touch.swipe(page.locator('body'), { x: -260 })
  await app.button('Back').tap()
  for (const title of STORIES) await expect(app.item(title)).not.toHaveAccessibleName(/Unread/)
})
