import { AxeBuilder } from '@axe-core/playwright'

import { expect, test } from '../support'
import { BLOG, POSTS } from '../support/samples'
import { expectPictures, pageOf, textOf } from './steps'

const [WITH_LINK, , WITH_CODE_AND_NOTES, WITH_TABLE, WITH_LAZY_PICTURE, PLAIN, WITH_FRAME] = POSTS

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('blog')
  await app.openList(BLOG)
})

test('a link opens in the browser or, held, offers more, and selected words can be copied', async ({ page, dev, app, touch }) => {
  await app.item(WITH_LINK).tap()
  const text = textOf(page, WITH_LINK)
  const link = text.getByRole('link', { name: 'our test of four shelters' })
  const address = `${await dev.address('home')}blog/four-shelters`
  await expectPictures(text, 2)
  await link.tap()
  await touch.longPress(link)
  await app.choose('Copy link')

  await text.getByRole('heading', { name: WITH_LINK }).selectText()
  await app.button('Copy').tap()
  await expect.poll(() => dev.log('copy')).toEqual([address, WITH_LINK])
  expect(await dev.log('link')).toEqual([address])
  await expect(app.button('Next item')).toBeInViewport()
})

test('a footnote opens in place, and code and tables scroll sideways without turning the page', async ({ page, app, touch }) => {
  await app.item(WITH_CODE_AND_NOTES).tap()
  const text = textOf(page, WITH_CODE_AND_NOTES)
  const mark = text.getByRole('link', { name: '1', exact: true })
  await expectPictures(text, 2)
  await mark.tap()
  await expect(text.getByRole('note')).toHaveText('The rule dates from 1892, and was first stated in miles and feet.')
  await expect(mark).toBeInViewport()
  await mark.tap()
  await expect(text.getByRole('note')).toBeHidden()

  for (const title of [WITH_CODE_AND_NOTES, WITH_TABLE]) {
    const wide = textOf(page, title).locator('.wide')
    await wide.scrollIntoViewIfNeeded()
    await expect(wide).toHaveAttribute('data-more', 'right')
    await touch.swipe(wide, { x: -260 })
    await expect.poll(() => wide.evaluate(({ scrollLeft }) => scrollLeft)).toBeGreaterThan(100)
    await expect(pageOf(page, title)).toBeInViewport({ ratio: 1 })
    await touch.swipe(textOf(page, title).getByRole('heading', { level: 2 }), { x: -260 })
  }
  await expectPictures(textOf(page, WITH_LAZY_PICTURE), 2)
})

test('offline, a downloaded picture opens in a viewer that zooms', async ({ page, dev, app }) => {
  await app.row(WITH_LAZY_PICTURE).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Download')
  await expect(app.item(WITH_LAZY_PICTURE)).toHaveAccessibleName(/Downloaded/)
  await dev.goOffline()
  await app.item(WITH_LAZY_PICTURE).tap()
  await expectPictures(textOf(page, WITH_LAZY_PICTURE), 2)
  await textOf(page, WITH_LAZY_PICTURE).getByRole('button', { name: 'A row of tall, narrow houses' }).tap()

  await expectPictures(app.overlay, 1)
  await expect(app.overlay).toContainText('The view from the window seat.')
  await app.button('Zoom in').tap()
  await expect.poll(async () => (await app.overlay.locator('img').boundingBox())?.width).toBe(780)
  await app.choose('Close')
})

test('axe finds nothing inside the pages, and a video frame is a link', async ({ page, app }) => {
  await app.item(WITH_CODE_AND_NOTES).tap()
  for (const title of [WITH_CODE_AND_NOTES, WITH_TABLE, WITH_LAZY_PICTURE, PLAIN, WITH_FRAME]) {
    if (title !== WITH_CODE_AND_NOTES) await app.button('Next item').tap()
    await expect(textOf(page, title).getByRole('heading', { name: title })).toBeVisible()
    const { violations, passes } = await new AxeBuilder({ page }).include([`iframe[title="${title}"]`, 'html']).analyze()
    expect(violations, title).toEqual([])
    expect(passes.map(({ id }) => id)).toContain('color-contrast')
  }
  await expect(textOf(page, WITH_FRAME).getByRole('link')).toHaveAttribute('href', /moon-phases\.mp4$/)
})
