import { expect, test } from './support'
import { type App, labelsInOrder } from './support/app'
import { BLOG, NEWS, POSTS, STORIES } from './support/samples'
import { feedOf } from './support/site'

const LOCKS = Array.from({ length: 40 }, (_, index) => `Lock ${index + 1}`)

async function sortBy(app: App, order: string) {
  await app.button('Sort').tap()
  await app.choose(order)
}

test('Acceptance 4: hiding read items', async ({ app, dev, touch }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.button('Show read items').tap()
  await app.listLoaded()
  for (const story of STORIES.slice(0, 2)) await touch.swipe(app.item(story), { x: 200 })
  await expect(app.item(/Unread/)).toHaveCount(3)
  await expect(app.rows).toHaveCount(5)

  await app.button('Hide read items').tap()
  await expect(app.rows).toHaveCount(3)
  await expect(app.item(/Unread/)).toHaveCount(3)
})

test('Acceptance 5: sorting by date', async ({ app, dev }) => {
  await dev.subscribe()
  await app.openList('All items')
  await expect(app.rows.first()).toContainText(STORIES[0])
  await sortBy(app, 'Oldest first')
  await expect.poll(async () => (await labelsInOrder(app.item(/Unread/)))[0]).toContain(POSTS[7])
})

test('each of the five sorts puts the rows in its order', async ({ app, dev, touch }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.button('Show read items').tap()
  await app.listLoaded()
  await touch.swipe(app.item(STORIES[2]), { x: 200 })
  await expect(app.item(/Unread/)).toHaveCount(4)

  for (const [order, titles] of Object.entries({
    'Unread first': [0, 1, 3, 4, 2].map((index) => STORIES[index]),
    'Read first': [2, 0, 1, 3, 4].map((index) => STORIES[index]),
    'Oldest first': STORIES.toReversed(),
    'Title A–Z': STORIES.toSorted(),
    'Newest first': STORIES
  })) {
    await sortBy(app, order)
    await expect.poll(() => labelsInOrder(app.item(new RegExp(NEWS))), order).toEqual(titles.map((title) => expect.stringContaining(title)))
  }
})

test('swiping a row toggles read one way and the star the other, and a short swipe does nothing', async ({ app, dev, touch }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  const story = app.item(STORIES[0])
  await touch.swipe(app.item(STORIES[1]), { x: 50 })
  await touch.swipe(story, { x: 200 })
  await expect(story).not.toHaveAccessibleName(/Unread/)
  await touch.swipe(story, { x: -200 })
  await expect(story).toHaveAccessibleName(/Starred/)
  await touch.swipe(story, { x: 200 })
  await expect(story).toHaveAccessibleName(/Unread/)
  await touch.swipe(story, { x: -200 })
  await expect(story).not.toHaveAccessibleName(/Starred/)
  await expect(app.item(/Unread/)).toHaveCount(5)
})

test('an empty list is all caught up while read items are hidden, and otherwise has no items', async ({ app, dev, site }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', [])))
  await app.openList('All items')
  await expect(app.text('All caught up')).toBeVisible()
  await app.text('Show read items').tap()
  await expect(app.text('No items')).toBeVisible()

  site.serve('/feed', feedOf('Lock Keeper', ['Gates']))
  await app.button('Refresh').tap()
  await expect(app.item('Gates')).toBeVisible()
})

test('the title’s chips change feed without adding to the way back', async ({ app, dev }) => {
  await dev.subscribe('blog', 'news')
  await app.openList(NEWS)
  await app.button(`${NEWS}, Change feed`).tap()
  await app.choose(BLOG)
  await expect(app.item(POSTS[0])).toBeVisible()
  await expect(app.item(STORIES[0])).toBeHidden()

  await app.button(`${BLOG}, Change feed`).tap()
  await expect(app.overlay.getByRole('group', { name: 'Recent' }).getByRole('button')).toContainText(['All items', BLOG, NEWS])
  await app.choose('All items')
  await expect(app.item(STORIES[0])).toBeVisible()
  await expect(app.item(POSTS[0])).toBeVisible()
  await app.button('Back').tap()
  await expect(app.text('Haversack')).toBeVisible()
})

test('marks everything, or what is older, as read, and undoes it', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.chooseFor(NEWS, 'Mark older items as read')
  await app.choose('Mark older than a day as read')
  await expect(app.text('2 items marked as read')).toBeVisible()
  await expect(app.rows).toHaveCount(3)

  await app.chooseFor(NEWS, 'Mark older items as read')
  await app.choose('Mark older than a week as read')
  await expect(app.text('0 items marked as read')).toBeVisible()
  expect(await app.button('Undo').count()).toBe(0)

  await app.chooseFor(NEWS, 'Mark all as read')
  await expect(app.text('All caught up')).toBeVisible()
  await app.button('Undo').tap()
  await expect(app.item(/Unread/)).toHaveCount(3)
})

test('marking the rows above keeps the place in a list that shows read items', async ({ app, dev, site, touch }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', LOCKS)))
  await app.openList('Lock Keeper')
  await app.button('Show read items').tap()
  await app.listLoaded()
  await touch.drag(app.item('Lock 8'), { y: -450 })
  await touch.longPress(app.item('Lock 14'))
  await app.choose('Mark everything above as read')
  await expect(app.text('13 items marked as read')).toBeVisible()
  await expect(app.item('Lock 13')).not.toHaveAccessibleName(/Unread/)
  await expect(app.item('Lock 14')).toHaveAccessibleName(/Unread/)

  await app.button('Undo').tap()
  await expect(app.item('Lock 13')).toHaveAccessibleName(/Unread/)
  await expect(app.item('Lock 14')).toBeInViewport()
})

test('items that arrive while the list is scrolled move no row, and wait behind a chip', async ({ app, dev, site, touch }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', LOCKS)))
  await app.openList('Lock Keeper')
  await touch.drag(app.item('Lock 8'), { y: -400 })
  await expect(app.item('Lock 1')).not.toBeInViewport()
  await app.button('Options for Lock Keeper').tap()
  const place = await app.item('Lock 10').boundingBox()

  site.serve('/feed', feedOf('Lock Keeper', ['Gates', 'Paddles', ...LOCKS]))
  await app.choose('Refresh')
  await expect(app.button('2 new items')).toBeVisible()
  expect(await app.item('Lock 10').boundingBox()).toEqual(place)

  await app.button('2 new items').tap()
  await expect(app.item('Gates')).toBeInViewport()
  await expect(app.button('2 new items')).toBeHidden()
})
