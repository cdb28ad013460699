import type { Page } from '@playwright/test'

import { expect, test } from './support'
import { NEWS } from './support/samples'

/** While a table goes by another name, every screen that reads it throws. */
function renameTable(page: Page, from: string, to: string) {
  return page.evaluate(async (sql) => {
    const { db } = await window.haversack.runtime.services()
    await db.query(sql)
  }, `ALTER TABLE ${from} RENAME TO ${to}`)
}

test('a screen that throws offers the way home, and Retry', async ({ app, dev, expectedErrors, page }) => {
  expectedErrors.push(/no such table/)
  await dev.subscribe('news')
  await renameTable(page, 'entries', 'mislaid')
  await app.chooseFor(NEWS, 'Feed Settings')
  await expect(app.text('Nothing has been deleted.')).toBeVisible()
  await app.button('Feeds').tap()

  await app.chooseFor(NEWS, 'Feed Settings')
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()
  await renameTable(page, 'mislaid', 'entries')
  await app.button('Retry').tap()
  await expect(app.text('Feed health')).toBeVisible()
})

test('when the home screen throws, the other tabs still work', async ({ app, dev, expectedErrors, page }) => {
  expectedErrors.push(/no such table/)
  await dev.subscribe('news')
  await renameTable(page, 'folders', 'mislaid')
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()
  await app.tab('Downloads').tap()
  await expect(app.text('Storage used')).toBeVisible()

  await app.tab('Feeds').tap()
  await renameTable(page, 'mislaid', 'folders')
  await app.button('Retry').tap()
  await expect(app.button(`${NEWS}, 5 unread`)).toBeVisible()
})

test('a database that will not open offers Retry, and has lost nothing', async ({ app, context, dev, expectedErrors, page }) => {
  expectedErrors.push(/sqlite/)
  await dev.subscribe('news')
  await context.route('**/sqlite-worker.js', (route) => route.abort())
  await page.reload()
  await expect(app.text('Your library could not be opened')).toBeVisible()

  await context.unrouteAll()
  await app.button('Retry').tap()
  await expect(app.button(`${NEWS}, 5 unread`)).toBeVisible()
})

test('a link to nothing leads home', async ({ app, page }) => {
  for (const path of ['/nowhere', '/feed/404', '/list?folder=404']) {
    await page.goto(path)
    await expect(app.text('No feeds yet')).toBeVisible()
  }
})

test('the app opens after a reload in the middle of a long statement', async ({ app, dev, page }) => {
  await dev.subscribe('news')
  await page.evaluate(async () => {
    const { db } = await window.haversack.runtime.services()
    void db.query('WITH RECURSIVE serial (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM serial) SELECT count(*) FROM serial')
    await new Promise((resolve) => setTimeout(resolve, 200))
  })
  await page.reload()
  await expect(app.button(`${NEWS}, 5 unread`)).toBeVisible({ timeout: 30_000 })
})

test('a damaged library is repaired, and the log tells of it', async ({ app, dev, page }) => {
  await dev.subscribe('news')
  await page.evaluate(async () => {
    const { db, backups } = await window.haversack.runtime.services()
    await backups.saveIfDue()
    await db.query('PRAGMA writable_schema = ON')
    await db.query("UPDATE sqlite_schema SET sql = 'CREATE TABLE' WHERE name = 'feeds'")
  })
  await page.reload()
  await expect(app.text('Your library is damaged')).toBeVisible()
  await expect(app.text(/Changes since .+ may be missing/)).toBeVisible()
  await app.button('Repair').tap()
  await expect(page.getByRole('dialog', { name: 'Your library was rebuilt' })).toContainText(/Changes since .+ may be missing/)
  await app.button('Done').tap()
  await expect(app.button(`${NEWS}, 5 unread`)).toBeVisible()

  await app.tab('Settings').tap()
  await expect(app.button(/^Automatic backup/)).toBeVisible()
  await app.button(/^About/).tap()
  expect(await app.saveFile(/^Export error log/)).toContain('damagedDatabase')
})
