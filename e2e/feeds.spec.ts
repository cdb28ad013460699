import { expect, test } from './support'
import { BLOG, NEWS, STORIES } from './support/samples'

test.beforeEach(({ dev }) => dev.subscribe('blog', 'news'))

test('a hidden feed moves to its own section, and is refreshed only when opened', async ({ app, dev, touch }) => {
  await touch.longPress(app.button(`${NEWS}, 5 unread`))
  await app.choose('Hide')
  await expect(app.text('Hidden')).toBeVisible()
  await expect(app.button('All items, 8 unread')).toBeVisible()

  const story = await dev.publish('news')
  await dev.publish('blog')
  await app.button('Refresh').tap()
  await expect(app.button('All items, 9 unread')).toBeVisible()
  await app.openList(`${NEWS}, 5 unread`)
  await expect(app.item(story)).toBeVisible()

  await app.button('Back').tap()
  await app.chooseFor(NEWS, 'Unhide')
  await expect(app.text('Hidden')).toBeHidden()
  await expect(app.button('All items, 15 unread')).toBeVisible()
})

test('a feed is renamed, and an empty name gives it its own back', async ({ app, touch }) => {
  await touch.longPress(app.button(`${NEWS}, 5 unread`))
  await app.choose('Rename')
  await expect(app.field('Name')).toHaveValue(NEWS)
  await app.field('Name').fill('The paper')
  await app.choose('Save')
  await app.openList('The paper')
  await expect(app.item(`${STORIES[0]}, The paper`)).toBeVisible()

  await app.button('Back').tap()
  await app.chooseFor('The paper', 'Rename')
  await app.field('Name').clear()
  await app.choose('Save')
  await expect(app.button(NEWS)).toBeVisible()
})

test('deleting a feed says what will go, and keeps what is starred', async ({ app, page, touch }) => {
  await app.openList(NEWS)
  const listAddress = page.url()
  await touch.swipe(app.item(STORIES[1]), { x: -200 })
  await touch.longPress(app.item(STORIES[2]))
  await app.choose('Download')
  await expect(app.item(/Downloaded$/)).toHaveCount(2)
  await app.button('Back').tap()

  await touch.longPress(app.button(NEWS))
  await app.choose('Delete')
  await expect(app.overlay).toContainText('4 items will be deleted. 1 download will be deleted. 1 starred item will be kept.')
  await app.choose('Cancel')
  await app.chooseFor(NEWS, 'Delete')
  await app.choose('Delete')
  await expect(app.text('Feed deleted')).toBeVisible()
  await expect(app.button(NEWS)).toBeHidden()

  await page.goto(listAddress)
  await app.openList('Starred, 1 item')
  await expect(app.item(`${STORIES[1]}, ${NEWS}`)).toBeVisible()
})

test('with everything read, Feeds is all caught up and can still show the feeds', async ({ app }) => {
  await app.chooseFor(NEWS, 'Mark all as read')
  await expect(app.button(NEWS)).toBeHidden()
  await app.chooseFor(BLOG, 'Mark all as read')
  await expect(app.text('All caught up')).toBeVisible()
  await expect(app.text('No feeds yet')).toBeHidden()

  await app.button('Show read feeds').tap()
  await expect(app.button(`${NEWS}, 0 unread`)).toBeVisible()
})

test('refreshing offline says so, and blames no feed', async ({ app, dev }) => {
  await dev.set({ connection: 'offline' })
  await app.button('Refresh').tap()
  await expect(app.text('You are offline')).toBeVisible()
  await expect(app.button(NEWS)).toHaveAccessibleName(`${NEWS}, 5 unread`)
})
