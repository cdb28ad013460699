import { TEST_LOGIN } from '@/dev/samples/addresses'

import { expect, test } from './support'
import { type App, pressTwice } from './support/app'
import { BLOG, NEWS, PODCAST } from './support/samples'
import { feedOf } from './support/site'

async function lookUp(app: App, address: string) {
  await app.field('Address or keywords').fill(address)
  await app.button('Find feed').tap()
}

test('Acceptance 1: adding a first feed', async ({ app, dev }) => {
  await expect(app.text('No feeds yet')).toBeVisible()
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('news'))
  await expect(app.text(NEWS)).toBeVisible()
  await expect(app.text(/5 items/)).toBeVisible()
  await app.button('Subscribe').tap()

  await app.openList(`${NEWS}, 5 unread`)
  await expect(app.rows).toHaveCount(5)
})

test('Acceptance 2: rejecting an invalid feed', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('home'))
  await expect(app.text('Not a valid feed')).toBeVisible()

  await app.button('Back').tap()
  await expect(app.subscriptions).toHaveAccessibleName(`${NEWS}, 5 unread`)
})

test('says why an address cannot be added', async ({ app, dev, page, site }) => {
  await dev.subscribe('news')
  await app.button('Add Source').tap()
  await lookUp(app, ` ${await dev.address('news')}#latest `)
  await expect(page.getByRole('alert')).toHaveText('Already subscribed')

  await lookUp(app, site.serve('/gone', 404))
  await expect(page.getByRole('alert')).toHaveText('Could not reach site\nThere is nothing at this address (404)', { useInnerText: true })

  await expect(app.button('Save for later')).toBeVisible()

  site.close()
  await app.button('Retry').tap()
  await expect(page.getByRole('alert')).toHaveText('Could not reach site\nThe connection failed', { useInnerText: true })
})

test("offers a page's feeds with no error, and Back from a preview returns to them", async ({ app, dev, page }) => {
  await dev.subscribe('news')
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('home'))
  await expect(app.text('Subscribed')).toHaveCount(1)
  await expect(page.getByRole('alert')).toHaveCount(0)

  await app.button(new RegExp(PODCAST)).tap()
  await expect(app.text(/4 items/)).toBeVisible()
  await app.button('Back').tap()
  await app.button(new RegExp(BLOG)).tap()
  await app.button('Subscribe').tap()
  await expect(app.button(`${BLOG}, 8 unread`)).toBeVisible()
})

test('Subscribe acts once when pressed twice', async ({ app, dev }) => {
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('news'))
  await pressTwice(app.button('Subscribe'))
  await expect(app.button(`${NEWS}, 5 unread`)).toBeVisible()
  await expect(app.text('Already subscribed')).toBeHidden()
})

test('an empty app offers starter sets, and subscribes to what is ticked', async ({ app }) => {
  await expect(app.checkbox(/^News/)).not.toBeChecked()
  await app.button('Expand Podcasts').tap()
  await app.checkbox(PODCAST).tap()
  await expect(app.checkbox('Podcasts')).toBeChecked({ indeterminate: true })
  await app.button('Subscribe to 1 feed').tap()
  await expect(app.button(PODCAST)).toBeVisible()
  await expect(app.button('All items, 4 unread')).toBeVisible()
})

test('asks for the login of a protected feed, and keeps it for later refreshes', async ({ app, dev, page }) => {
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('members'))
  await app.field('User name').fill(TEST_LOGIN.username)
  await page.keyboard.press('Enter')
  await expect(app.field('Password')).toBeFocused()
  await app.field('Password').fill('mistyped')
  await expect(app.text(/^This site does not use https/)).toBeVisible()
  await app.button('Sign in').tap()
  await expect(page.getByRole('alert')).toHaveText('The login is missing or wrong')

  await app.field('Password').fill(TEST_LOGIN.password)
  await app.button('Sign in').tap()
  await app.button('Subscribe').tap()
  await expect(app.button('The Chart Drawer')).toBeVisible()

  await dev.moveClock(30 * 60_000)
  await page.reload()
  await expect(app.text(/^Refreshed \d+ min ago/)).toBeVisible()
  await app.button('Refresh').tap()
  await expect(app.text('Refreshed just now')).toBeVisible()
})

test('options chosen while subscribing apply to the new feed', async ({ app, dev }) => {
  await dev.set({ notifications: 'unasked' })
  await app.button('Add Source').tap()
  await lookUp(app, await dev.address('podcast'))
  await app.button(/^More options/).tap()
  await app.switch('Notifications').tap()
  await app.button('Episodes').tap()
  await app.button('Subscribe').tap()

  await app.openList(PODCAST)
  await expect(app.item(/Downloaded$/)).toHaveCount(1)
  await app.chooseFor(PODCAST, 'Feed Settings')
  await expect(app.switch('Notifications')).toBeChecked()
  expect(await dev.log('permission')).toHaveLength(1)
})

test('finds a source by keyword and subscribes to it in place', async ({ app }) => {
  await app.button('Add Source').tap()
  await app.field('Address or keywords').fill('qqqzzz')
  await expect(app.text('Nothing found')).toBeVisible()

  await app.field('Address or keywords').fill('TOWPÁTH')
  await app.button(new RegExp(BLOG)).tap()
  await app.choose('Subscribe')
  await expect(app.text('Subscribed')).toBeVisible()
  await app.button('Back').tap()
  await expect(app.button(`${BLOG}, 8 unread`)).toBeVisible()
})

test('browses the catalog by category, showing what is subscribed, and goes back a step at a time', async ({ app, dev, page }) => {
  await dev.subscribe('podcast')
  await app.button('Add Source').tap()
  await page.getByRole('group', { name: 'Podcasts' }).getByRole('button', { name: 'Science' }).tap()
  await expect(app.text(PODCAST)).toBeVisible()
  await expect(app.text('Subscribed')).toHaveCount(1)
  await expect(app.button(new RegExp(PODCAST))).toBeHidden()

  await app.button('Back').tap()
  await expect(app.button('All podcasts')).toBeVisible()
  await app.button('Back').tap()
  await expect(app.button('All items')).toBeVisible()
})

test('a link fills in its address, and nothing is fetched until the user asks', async ({ app, page, site }) => {
  const address = site.serve('/feed?a=1&b=2', feedOf('Lock Keeper', ['Gates']))
  await page.goto(`/add?url=${encodeURIComponent(address)}`)
  await expect(app.field('Address or keywords')).toHaveValue(address)
  await expect(page.getByRole('progressbar')).toBeHidden()
  expect(site.requests).toEqual([])

  await app.button('Find feed').tap()
  await expect(app.button('Subscribe')).toBeVisible()
  expect(site.requests).toEqual(['/feed?a=1&b=2'])
  await app.button('Back').tap()
  await expect(app.text('No feeds yet')).toBeVisible()
})
