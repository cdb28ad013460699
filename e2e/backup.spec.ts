import { expect, test } from './support'
import { driveApp } from './support/app'
import { NEWS, STORIES } from './support/samples'

test('a backup carries feeds, marks and settings to a new phone', async ({ app, browser, dev, touch }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await touch.swipe(app.item(STORIES[0]), { x: 200 })
  await touch.swipe(app.item(STORIES[1]), { x: -200 })
  await app.tab('Settings').tap()
  await app.button(/^Theme/).tap()
  await app.choose('Dark')
  const backup = await app.saveFile(/^Back up/)

  const page = await browser.newPage()
  const newPhone = driveApp(page)
  await page.goto('/settings')
  await newPhone.pickFile(/^Restore/, backup)
  await newPhone.choose('Restore')
  await expect(newPhone.text('Backup restored')).toBeVisible()
  await expect(newPhone.button('Theme Dark')).toBeVisible()
  await newPhone.tab('Feeds').tap()
  await expect(newPhone.button(`${NEWS}, 4 unread`)).toBeVisible()
  await newPhone.tab('Starred').tap()
  await expect(newPhone.item(STORIES[1])).toBeVisible()
  await page.close()
})

test('a damaged backup is refused, and changes nothing', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.tab('Settings').tap()
  const backup = await app.saveFile(/^Back up/)
  await app.tab('Feeds').tap()
  await app.chooseFor(NEWS, 'Delete')
  await app.choose('Delete')

  await app.tab('Settings').tap()
  await app.pickFile(/^Restore/, backup.slice(0, -20))
  await expect(app.text('This file is not a Haversack backup, or it is damaged')).toBeVisible()
  await app.tab('Feeds').tap()
  await expect(app.text('No feeds yet')).toBeVisible()
})
