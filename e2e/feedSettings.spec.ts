import { RELAY_PATH } from '@/dev/protocol'
import { DAY } from '@/src/utils/time'

import { expect, test } from './support'
import { BLOG, PODCAST, POSTS } from './support/samples'
import { feedOf } from './support/site'

test('a feed’s settings apply at once and survive a restart', async ({ app, dev, page }) => {
  await dev.subscribe('podcast')
  await app.chooseFor(PODCAST, 'Feed Settings')
  await app.button('Episodes').tap()
  await app.button(/^Episodes to keep/).tap()
  await app.choose('Newest 3')
  await app.text('Delete when played').tap()
  await app.switch('Hidden').tap()
  await expect(app.switch('Hidden')).toBeChecked()

  await page.reload()
  await expect(app.button('Episodes to keep Newest 3')).toBeVisible()
  await expect(app.switch('Delete when played')).toBeChecked()
  await app.button('Back').tap()
  await expect(app.text('Hidden')).toBeVisible()
  await app.openList(PODCAST)
  await expect(app.item(/Downloaded$/)).toHaveCount(1)
})

test('a failing feed stays in reach, says why, and recovers on Retry', async ({ app, dev, site }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', [])))
  site.serve('/feed', 403)
  await app.button('Refresh').tap()
  await app.openList('Lock Keeper, 0 unread, The site refused access (403)')
  await app.button('Feed Settings').tap()
  await expect(app.text('The site refused access (403)')).toBeInViewport()

  site.serve('/feed', feedOf('Lock Keeper', ['Gates']))
  await app.button('Retry').tap()
  await expect(app.text('The site refused access (403)')).toBeHidden()
  await app.button('Back').tap()
  await expect(app.item('Gates')).toBeVisible()
})

test('a feed’s address changes only to one that works', async ({ app, dev, site }) => {
  await dev.subscribeAt(site.serve('/old', feedOf('Lock Keeper', ['Gates'])))
  await app.chooseFor('Lock Keeper', 'Feed Settings')
  await app.button(/^Address .*\/old$/).tap()
  await app.field('Address').fill(site.serve('/page', '<html><body>We have moved.</body></html>'))
  await app.button('Save').tap()
  await expect(app.overlay.getByRole('alert')).toHaveText('Not a valid feed')

  await app.field('Address').fill(site.serve('/new', feedOf('Lock Keeper', ['Paddles', 'Gates'])))
  await app.choose('Save')
  await expect(app.button(/^Address .*\/new$/)).toBeVisible()
  await app.button('Back').tap()
  await expect(app.button('Lock Keeper, 2 unread')).toBeVisible()
  await expect(app.text(/^Refreshed/)).toBeVisible()
})

test('a different feed’s address shows a preview and asks what to do', async ({ app, dev, page, site }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await dev.subscribeAt(site.serve('/old', feedOf('Lock Keeper', ['Gates'])))
  await app.chooseFor('Lock Keeper', 'Feed Settings')
  await app.button(/^Address/).tap()
  await app.field('Address').fill(site.serve('/other', feedOf('Gull Watch', ['Terns', 'Skuas']).replace(/<pubDate>.*?<\/pubDate>/g, '')))
  await app.button('Save').tap()
  await expect(app.overlay).toContainText(/A different feed\?.*Gull Watch.*Terns/)
  await expect(app.button('Use this address')).toBeInViewport({ ratio: 1 })
  await app.choose('Subscribe')
  await app.button('Back').tap()
  await expect(app.button('Lock Keeper, 1 unread')).toBeVisible()
  await expect(app.button('Gull Watch, 2 unread')).toBeVisible()
})

test('a login is entered after a 403, given again for the host that its feed moves to, and removed', async ({ app, site }) => {
  const feed = feedOf('Lock Keeper', ['Gates'])
  async function signIn(password: string): Promise<void> {
    await app.field('User name').fill('ann')
    await app.field('Password').fill(password)
    await app.field('Password').press('Enter')
  }
  await app.button('Add Source').first().tap()
  await app.field('Address or keywords').fill(site.serve('/old', (login) => (login === 'ann:first' ? feed : 403)))
  await app.field('Address or keywords').press('Enter')
  await app.button('Sign in').tap()
  await signIn('first')
  await app.button('Subscribe').tap()

  site.serve('/old', { movedTo: site.serve('/new', (login) => (login === 'ann:second' ? feed : 401)).replace('127.0.0.1', 'localhost') })
  await app.button('Refresh').tap()
  await app.chooseFor('Lock Keeper', 'Feed Settings')
  await expect(app.text('localhost asks for a login')).toBeVisible()
  await app.button('Sign in').tap()
  await signIn('first')
  await expect(app.overlay).toContainText(/Login for localhost.*The login is missing or wrong/)
  await signIn('second')
  await expect(app.button(/^Address .*localhost.*\/new$/)).toBeVisible()

  await app.button('Login ann').tap()
  await app.choose('Sign out')
  await expect(app.button('Login Not signed in')).toBeVisible()
  await app.button('Undo').tap()
  await expect(app.button('Login ann')).toBeVisible()
})

test('a slow answer for one dialog does not close the next', async ({ app, dev, page, site }) => {
  await dev.subscribeAt(site.serve('/old', feedOf('Lock Keeper', ['Gates'])))
  await app.chooseFor('Lock Keeper', 'Feed Settings')
  await page.route(RELAY_PATH, async (route) => {
    await app.field('Name').waitFor()
    await route.continue()
  })
  await app.button(/^Address/).tap()
  await app.field('Address').fill(site.serve('/new', feedOf('Lock Keeper', ['Gates'])))
  await app.button('Save').tap()
  await app.choose('Cancel')

  await app.button(/^Name/).tap()
  await expect(app.button(/^Address .*\/new$/)).toBeVisible()
  await expect(app.text('Never')).toBeHidden()
  await expect(app.field('Name')).toBeVisible()
})

test('Acceptance 10: starring and pruning', async ({ app, dev, touch }) => {
  const [sixteenDaysOld, fortyDaysOld] = POSTS.slice(-2)
  await dev.subscribe('blog')
  await app.tab('Settings').tap()
  await expect(app.button('Keep read items 30 days')).toBeVisible()
  await app.switch('Hide read items').tap()
  await app.tab('Feeds').tap()
  await app.openList(BLOG)
  await app.button('Sort').tap()
  await app.choose('Oldest first')
  await app.listLoaded()
  await touch.swipe(app.item(fortyDaysOld), { x: -200 })
  await app.chooseFor(BLOG, 'Mark all as read')
  await expect(app.item(/Unread/)).toHaveCount(0)

  await dev.moveClock(15 * DAY)
  await dev.runBackgroundTask()
  await expect(app.item(sixteenDaysOld)).toBeHidden()
  await expect(app.item(fortyDaysOld)).toHaveAccessibleName(/Starred/)

  await app.chooseFor(BLOG, 'Feed Settings')
  await app.button(/^Restore older items Bring back 1 read item/).tap()
  await expect(app.text('Older items restored')).toBeVisible()
  await app.button('Back').tap()
  await app.tab('Feeds').tap()
  await expect(app.button(`${BLOG}, 1 unread`)).toBeVisible()
})
