import { expect, test } from '../support'
import { BLOG, POSTS } from '../support/samples'
import { expectPictures, pageOf, textOf } from './steps'

const [POST, NEXT_POST] = POSTS
let link: string

test.beforeEach(async ({ dev, app }) => {
  await dev.subscribe('blog')
  link = `${await dev.address('home')}blog/night-train`
  await app.openList(BLOG)
  await app.item(POST).tap()
})

test('full screen gives the page the whole screen, still turns pages, and has a way out', async ({ page, app, touch }) => {
  await expect(pageOf(page, POST)).toBeInViewport({ ratio: 1 })
  await app.button('Full screen').tap()
  await expect.poll(() => pageOf(page, POST).boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() })
  await expect(page.getByRole('toolbar').or(app.button('Back'))).toHaveCount(0)

  await touch.swipe(pageOf(page, POST), { x: -260 })
  await expect(pageOf(page, NEXT_POST)).toBeVisible()
  await app.button('Exit full screen').tap()
  await expect(app.button('Back')).toBeVisible()
})

test('the bars slide away while reading and return on a scroll up, with every button in view at 320 points', async ({
  page,
  app,
  touch
}) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await expectPictures(textOf(page, POST), 2)
  await touch.drag(pageOf(page, POST), { y: -250 })
  for (const name of ['Back', 'Next item']) await expect(app.button(name)).not.toBeInViewport()
  await touch.drag(pageOf(page, POST), { y: 80 })
  for (const name of ['Back', 'More options', 'Previous item', 'Next item']) await expect(app.button(name)).toBeInViewport({ ratio: 1 })
})

test('the toolbars open the original of, and star, the page that is showing', async ({ page, dev, app }) => {
  await app.button('Open original').tap()
  await expect.poll(() => dev.log('link')).toEqual([link])

  await app.button('Next item').tap()
  await expect(pageOf(page, NEXT_POST)).toBeVisible()
  await app.button('Star').tap()
  await expect(app.button('Remove star')).toBeVisible()
  await app.button('Back').tap()
  await expect(app.item(NEXT_POST)).toHaveAccessibleName(/Starred/)
  await expect(app.item(POST)).not.toHaveAccessibleName(/Starred/)
})

test('Acceptance 12: missing social app', async ({ dev, app }) => {
  await dev.set({ bluesky: false })
  await app.button('Share').tap()
  await app.choose('Bluesky')
  await expect(app.text('App not installed')).toBeVisible()
  await app.button('Share another way').tap()
  await expect.poll(() => dev.log('share')).toEqual([`${POST}\n${link}`])
})

test('every way of sharing sends the title and link, with no connection needed', async ({ page, dev, app }) => {
  const message = `${POST}\n${link}`
  await dev.set({ bluesky: true })
  await dev.goOffline()
  for (const way of ['Bluesky', 'Telegram', 'Email', 'Other apps', 'Copy link']) {
    await app.button('Share').tap()
    await app.choose(way)
  }

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link)
  expect(await dev.log('link')).toEqual([
    `bluesky://intent/compose?text=${encodeURIComponent(message)}`,
    `tg://msg_url?url=${encodeURIComponent(link)}&text=${encodeURIComponent(POST)}`
  ])
  expect(await dev.log('mail')).toEqual([`${POST}\n\n${message}`])
  expect(await dev.log('share')).toEqual([message])
})

test('with no mail app, Email offers to copy the link', async ({ dev, app }) => {
  await dev.set({ mail: false })
  await app.button('Email').tap()
  await expect(app.text('No email app found')).toBeVisible()
  await app.button('Copy link').tap()
  await expect.poll(() => dev.log('copy')).toEqual([link])
})
