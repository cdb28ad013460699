import { expect, test } from './support'
import { NEWS } from './support/samples'

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false })

test('in a wide window the control panel drives the app beside it', async ({ app, page }) => {
  await app.button('Subscribe to all').click()
  await expect(app.button('All items, 22 unread')).toBeVisible()

  await page.getByRole('group', { name: NEWS }).getByRole('button', { name: 'Publish' }).click()
  await expect(app.text(/^Published/)).toBeVisible()
  await app.button('+1 day').click()
  await expect(app.button(`${NEWS}, 6 unread`)).toBeVisible()

  await page.getByRole('radio', { name: 'Offline' }).check()
  await expect(app.text('Offline. Your downloads are still here.')).toBeVisible()
})
