import { expect, test } from './support'
import { type App, labelsInOrder } from './support/app'
import { BLOG, NEWS, PODCAST, STORIES } from './support/samples'

async function moveToNewFolder(app: App, feed: string, folder: string) {
  await app.chooseFor(feed, 'Move to folder')
  await app.choose('New folder')
  await app.field('Name').fill(folder)
  await app.choose('Save')
}

test.beforeEach(({ dev }) => dev.subscribe('blog', 'news', 'podcast'))

test('a folder needs a name of its own, of 1 to 40 characters', async ({ app, page }) => {
  await moveToNewFolder(app, NEWS, 'Local')
  await app.button('More options').tap()
  await app.choose('New folder')
  for (const [name, refusal] of [
    ['  ', 'Use 1 to 40 characters'],
    ['LOCAL', 'There is already a folder with this name'],
    ['w'.repeat(41), 'Use 1 to 40 characters']
  ]) {
    await app.field('Name').fill(name)
    await expect(page.getByRole('alert')).toBeHidden()
    await app.button('Save').tap()
    await expect(page.getByRole('alert')).toHaveText(refusal)
  }
  await app.field('Name').fill('w'.repeat(40))
  await app.choose('Save')
  await expect(app.button('w'.repeat(40))).toBeVisible()
})

test('folders are renamed, reordered and collapsed, and stay so', async ({ app, page }) => {
  await moveToNewFolder(app, NEWS, 'Local')
  await moveToNewFolder(app, BLOG, 'Walks')
  await app.chooseFor('Walks', 'Rename')
  await app.field('Name').fill('Journeys')
  await app.choose('Save')
  await app.chooseFor('Journeys', 'Move up')
  await app.button('Collapse Local').tap()
  await expect(app.button(NEWS)).toBeHidden()

  await page.reload()
  await expect
    .poll(() => labelsInOrder(app.button(/unread$/)))
    .toEqual(['All items, 17 unread', 'Journeys, 8 unread', `${BLOG}, 8 unread`, 'Local, 5 unread', `${PODCAST}, 4 unread`])
  await app.button('Expand Local').tap()
  await expect(app.button(NEWS)).toBeVisible()
})

test('a folder opens as one list, and deleting it keeps its feeds', async ({ app }) => {
  await moveToNewFolder(app, NEWS, 'Mornings')
  await app.chooseFor(PODCAST, 'Move to folder')
  await app.choose('Mornings')
  await app.openList('Mornings, 9 unread')
  await expect(app.item(STORIES[0])).toBeVisible()
  await expect(app.item('Why there are two tides a day')).toBeVisible()
  await expect(app.item(new RegExp(BLOG))).toHaveCount(0)

  await app.button('Back').tap()
  await app.chooseFor('Mornings', 'Delete')
  await expect(app.overlay).toContainText('Its feeds will stay.')
  await app.choose('Delete')
  await expect(app.button('Mornings')).toBeHidden()
  await expect(app.subscriptions).toHaveCount(3)
})

test('a folder’s options apply to every feed in it and no other', async ({ app, dev, touch }) => {
  await moveToNewFolder(app, NEWS, 'Mornings')
  await app.chooseFor(BLOG, 'Move to folder')
  await app.choose('Mornings')
  await touch.longPress(app.button('Mornings, 13 unread'))
  await app.switch('Notifications').tap()
  await expect(app.switch('Notifications')).toBeChecked()
  await app.button('Articles').tap()
  await touch.drag(app.overlay.getByRole('heading', { name: 'Mornings' }), { y: 500 })
  await expect(app.overlay).toBeHidden()

  await app.openList(NEWS)
  await expect(app.item(/Downloaded$/)).toHaveCount(5)
  await app.button('Back').tap()
  for (const feed of ['blog', 'news', 'podcast'] as const) await dev.publish(feed)
  await app.button('Refresh').tap()
  await expect.poll(() => dev.log('notification')).toEqual(['2 new items'])
})

test('a folder moves past the next one in view, over any that hide-read has taken away', async ({ app }) => {
  for (const [index, feed] of [NEWS, BLOG, PODCAST].entries()) await moveToNewFolder(app, feed, `Shelf ${index}`)
  await app.chooseFor('Shelf 1', 'Mark all as read')
  await app.button('Collapse all').tap()
  await expect(app.subscriptions).toHaveCount(2)
  await app.chooseFor('Shelf 0', 'Move down')
  await expect.poll(() => labelsInOrder(app.subscriptions)).toEqual(['Shelf 2, 4 unread', 'Shelf 0, 5 unread'])
})
