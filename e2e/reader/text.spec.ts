import { expect, test } from '../support'
import { BLOG, NEWS, POSTS, STORIES } from '../support/samples'
import { expectPictures, pageOf, placeIn, textOf } from './steps'

const [STORY] = STORIES
const TEASER = 'the turbines on the down made more than the valley used'
const ENDING = 'a new roof for the swimming pool'

test('a teaser loads its full article, and the reader can switch between the two texts', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.item(STORY).tap()
  const text = textOf(page, STORY)
  await expect(text.getByText(TEASER)).toBeVisible()

  await app.button('Load full article').tap()
  await expect(text.getByText(ENDING)).toBeVisible()
  await text.getByText(ENDING).scrollIntoViewIfNeeded()
  await app.button('More options').tap()
  await app.choose('Show the feed’s text')
  await expect(text.getByText(ENDING)).toBeHidden()
  await app.button('Show full article').tap()
  await expect(text.getByText(ENDING)).toBeVisible()
  await expect(text.getByRole('heading', { name: STORY })).toBeInViewport()
})

test('an article left open is downloaded without its text changing', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.item(STORY).tap()
  const teaser = await textOf(page, STORY).getByText(TEASER).elementHandle()

  await dev.moveClock(10_000)
  await app.button('More options').tap()
  await expect(app.button('Delete download')).toBeVisible()
  expect(await teaser?.isVisible()).toBe(true)
  await expect(textOf(page, STORY).getByText(ENDING)).toBeHidden()
})

test('offline, an article that was not downloaded shows its summary and says so', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await dev.goOffline()
  await app.openList(NEWS)
  await app.item(STORY).tap()
  await expect(textOf(page, STORY).getByText(TEASER)).toBeVisible()
  await expect(app.text('Full article not downloaded')).toBeInViewport({ ratio: 1 })

  await dev.goOnline()
  await expect(app.button('Load full article')).toBeVisible()
})

test('a link opens in the browser, while a footnote jumps within the page and back', async ({ page, dev, app, touch }) => {
  const [withLink, , withNotes] = POSTS
  await dev.subscribe('blog')
  await app.openList(BLOG)
  await app.item(withLink).tap()
  await expectPictures(textOf(page, withLink), 2)
  await touch.tap(textOf(page, withLink).getByRole('link', { name: 'our test of four shelters' }))
  const opened = [`${await dev.address('home')}blog/four-shelters`]
  await expect.poll(() => dev.log('link')).toEqual(opened)

  await app.button('Back').tap()
  await app.item(withNotes).tap()
  const text = textOf(page, withNotes)
  const mark = text.getByRole('link', { name: '1', exact: true })
  const note = text.getByRole('listitem').filter({ hasText: 'The rule dates from 1892' })
  await expectPictures(text, 2)
  await touch.tap(mark)
  await expect(note).toBeInViewport()
  await touch.tap(note.getByRole('link'))
  await expect(mark).toBeInViewport()
  expect(await dev.log('link')).toEqual(opened)
})

test('code and wide tables fit the page, lazy pictures show, and a video frame becomes a link', async ({ page, dev, app }) => {
  const [, , withCode, withTable, withLazyPicture, plain, withFrame] = POSTS
  await dev.subscribe('blog')
  await app.openList(BLOG)
  await app.item(withCode).tap()

  for (const title of [withCode, withTable]) {
    const wide = textOf(page, title).locator('pre, table')
    await expect.poll(() => wide.evaluate((block) => block.getBoundingClientRect().left + block.scrollWidth <= innerWidth)).toBe(true)
    await app.button('Next item').tap()
  }
  await expectPictures(textOf(page, withLazyPicture), 2)
  await app.button('Next item').tap()
  await expect(pageOf(page, plain)).toBeVisible()
  await app.button('Next item').tap()
  await expect(textOf(page, withFrame).getByRole('link')).toHaveAttribute('href', /moon-phases\.mp4$/)
  await expect(textOf(page, withFrame).locator('iframe')).toHaveCount(0)
})

test('larger text in another typeface keeps the place', async ({ page, dev, app, touch }) => {
  const [post] = POSTS
  await dev.subscribe('blog')
  await app.openList(BLOG)
  await app.item(post).tap()
  await expectPictures(textOf(page, post), 2)
  await touch.drag(pageOf(page, post), { y: -400 })
  await expect.poll(() => placeIn(page, post)).toBeGreaterThan(0.2)

  await app.button('Text options').tap()
  const place = await placeIn(page, post)
  await app.button('Larger text').tap()
  await app.button('Serif').tap()
  const paragraph = textOf(page, post).getByText('Set an alarm for six')
  await expect(paragraph).toHaveCSS('font-size', '20px')
  await expect(paragraph).toHaveCSS('font-family', /(?<!sans-)serif$/)
  await expect.poll(() => placeIn(page, post)).toBeCloseTo(place, 1)
})
