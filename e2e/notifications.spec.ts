import { HOUR } from '@/src/utils/time'

import { expect, test } from './support'
import type { App } from './support/app'
import type { Dev } from './support/dev'
import { BLOG, NEWS, POSTS } from './support/samples'

async function switchOnNotifications(app: App, feed: string) {
  await app.chooseFor(feed, 'Feed Settings')
  await app.switch('Notifications').tap()
  await expect(app.switch('Notifications')).toBeChecked()
  await app.button('Back').tap()
}

async function publishWhileAway(dev: Dev) {
  await dev.set({ onScreen: false })
  const title = await dev.publish('news')
  await dev.moveClock(2 * HOUR)
  await dev.runBackgroundTask()
  await dev.set({ onScreen: true })
  return title
}

test.beforeEach(({ dev }) => dev.subscribe('blog', 'news'))

test('Acceptance 11: notification on new items', async ({ app, dev, page }) => {
  await dev.set({ notifications: 'unasked' })
  await switchOnNotifications(app, NEWS)
  await expect.poll(() => dev.log('permission')).toHaveLength(1)

  await dev.publish('blog')
  await publishWhileAway(dev)
  await expect(app.button('All items, 15 unread')).toBeVisible()
  expect(await dev.log('notification')).toEqual(['1 new item'])

  const notification = page.getByRole('status').getByRole('button', { name: '1 new item' })
  await expect(notification).toBeVisible()
  await app.openList(NEWS)
  await expect(notification).toBeHidden()
})

test('after a refusal nothing is sent or asked again, and Settings offers to enable notifications', async ({ app, dev }) => {
  await dev.set({ notifications: 'denied' })
  await switchOnNotifications(app, NEWS)
  await app.chooseFor(BLOG, 'Feed Settings')
  await app.switch('Notifications').tap()
  await expect(app.button(/^Enable notifications/)).toBeVisible()
  await app.button('Back').tap()
  await publishWhileAway(dev)
  await expect(app.button(`${NEWS}, 6 unread`)).toBeVisible()
  expect(await dev.log('permission')).toEqual([])
  expect(await dev.log('notification')).toEqual([])

  await app.tab('Settings').tap()
  await dev.set({ notifications: 'unasked' })
  await app.button(/^Enable notifications/).tap()
  await expect(app.button(/^Enable notifications/)).toBeHidden()
})

const PLACES: Record<string, (app: App) => Promise<void>> = {
  'another tab': (app) => app.tab('Settings').tap(),
  async 'a screen over another tab'(app) {
    await app.openList(BLOG)
    await app.tab('Settings').tap()
    await app.button(/^About/).tap()
  },
  async 'the Reader'(app) {
    await app.openList(BLOG)
    await app.item(POSTS[0]).tap()
    await expect(app.button('Next item')).toBeVisible()
  },
  async 'a sheet over a feed’s list'(app) {
    await app.openList(BLOG)
    await app.openSheet(BLOG)
    await expect(app.button('Refresh')).toBeInViewport()
  }
}

for (const [place, goThere] of Object.entries(PLACES)) {
  test(`tapping the notification opens All items from ${place}`, async ({ app, dev, page }) => {
    await switchOnNotifications(app, NEWS)
    await goThere(app)
    const story = await publishWhileAway(dev)
    await page.getByRole('status').getByRole('button', { name: '1 new item' }).tap()
    await expect(app.button('All items, Change feed')).toBeVisible()
    await expect(app.item(story)).toBeVisible()

    await app.button('Back').tap()
    await expect(app.text('Haversack')).toBeVisible()
  })
}
