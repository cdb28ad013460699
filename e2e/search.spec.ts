import { expect, test } from './support'
import { labelsInOrder } from './support/app'
import { feedOf } from './support/site'

test('Acceptance 9: keyword search', async ({ app, dev }) => {
  await dev.subscribe()
  await app.button('Search').tap()
  await app.field('Search your items').pressSequentially('harbour')
  await expect(app.text('harbour')).toBeVisible()
  await expect(app.rows).toHaveCount(1)
  await expect(app.item('The last ferry of the season')).toBeVisible()
})

test('a search that finds nothing says so, whatever is typed', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.button('Search').tap()
  await app.field('Search your items').fill('"zebra AND (%')
  await expect(app.text('Nothing found')).toBeVisible()
  await app.button('Clear').tap()
  await expect(app.text('Search all your items')).toBeVisible()
})

test('results open the Reader, which swipes through them alone, newest first', async ({ app, dev, page, site, touch }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Canal Post', ['Upper lock', 'Weir', 'Middle lock', 'Lower lock'])))
  await app.button('Search').tap()
  await app.field('Search your items').fill('lock')
  await app.item('Upper lock').tap()
  await expect(app.button('Previous item')).toBeDisabled()
  await touch.swipe(page.locator('body'), { x: -280 })
  await expect(app.button('Previous item')).toBeEnabled()

  await app.button('Back').tap()
  await expect(app.rows).toHaveCount(3)
  await expect(app.item(/Unread/)).toHaveCount(1)
  await expect(app.item(/Unread/)).toHaveAccessibleName(/^Lower lock/)
  await app.button('Back').tap()
  await app.openList('Canal Post')
  await expect.poll(() => labelsInOrder(app.item(/Unread/))).toEqual([expect.stringMatching(/^Weir/), expect.stringMatching(/^Lower lock/)])
})

test('a search starts within its list, and one tap takes it everywhere', async ({ app, dev, site }) => {
  await dev.subscribeAt(site.serve('/canal', feedOf('Canal Post', ['Upper lock', 'Weir'])))
  await dev.subscribeAt(site.serve('/river', feedOf('River Post', ['Tidal lock'])))
  await app.openList('Canal Post')
  await app.button('Search').tap()
  await app.field('Search your items').fill('lock')
  await expect(app.item(/lock/)).toHaveAccessibleName(/^Upper lock/)
  await app.button('Search everywhere').tap()
  await expect(app.rows).toHaveCount(2)
})
