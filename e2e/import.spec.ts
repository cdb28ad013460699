import { TEST_LOGIN } from '@/dev/samples/addresses'

import { expect, test } from './support'
import { pressTwice } from './support/app'
import { BLOG, NEWS, PODCAST } from './support/samples'

const opmlOf = (addresses: string[]) =>
  `<opml><body>${addresses.map((url) => `<outline type="rss" xmlUrl="${url}"/>`).join('')}</body></opml>`

test('Acceptance 3: importing with a duplicate', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.button('More options').tap()
  await app.choose('Import')
  await app.pickFile('Choose a file', opmlOf([await dev.address('blog'), await dev.address('news'), await dev.address('podcast')]))
  await expect(app.text('Already subscribed')).toHaveCount(1)
  await app.button('Import 2 feeds').tap()
  await expect(app.text('2 added, 1 duplicates skipped')).toBeVisible()

  await app.button('Done').tap()
  await expect(app.button(`${BLOG}, 8 unread`)).toBeVisible()
  await expect(app.button(`${PODCAST}, 4 unread`)).toBeVisible()
  await expect(app.subscriptions).toHaveCount(3)
})

test('imports from an address only what is ticked, into its folders', async ({ app, dev }) => {
  await app.tab('Settings').tap()
  await app.button(/^Import OPML/).tap()
  await app.field('Or the address of an OPML file').fill(await dev.address('opml'))
  await app.button('Load').tap()
  await expect(app.button('Import 4 feeds')).toBeEnabled()

  await app.checkbox('Select all').tap()
  await expect(app.button('Import')).toBeDisabled()
  await app.checkbox('Reading').tap()
  await app.checkbox(new RegExp(NEWS)).tap()
  await expect(app.checkbox('Reading')).toBeChecked({ indeterminate: true })
  await app.button('Import 1 feed').tap()
  await expect(app.text('1 added')).toBeVisible()

  await app.button('Done').tap()
  await expect(app.button('Reading, 8 unread')).toBeVisible()
  await expect(app.subscriptions).toHaveCount(2)
})

test('acts once when pressed twice, names unusable entries, and shows a feed that fails with its reason', async ({ app, site }) => {
  await app.button('Import').tap()
  await app.pickFile('Choose a file', opmlOf([site.serve('/feed', 500), 'not an address']))
  await pressTwice(app.button('Import 1 feed'))
  await expect(app.text('1 added, 1 invalid')).toBeVisible()
  await expect(app.text('not an address')).toBeVisible()

  await app.button('Done').tap()
  await app.openList(/The site answered with error 500/)
  await expect(app.text('Could not reach site')).toBeVisible()
  await expect(app.button('Retry')).toBeVisible()
})

test('asks for the login of a list, and puts its feeds in a new folder', async ({ app, dev }) => {
  await app.button('Import').tap()
  await app.field('Or the address of an OPML file').fill((await dev.address('members')).replace('feed.xml', 'feeds.opml'))
  await app.button('Load').tap()
  await app.field('User name').fill(TEST_LOGIN.username)
  await app.field('Password').fill(TEST_LOGIN.password)
  await app.button('Sign in').tap()

  await app.button(/^Folder/).tap()
  await app.choose('New folder')
  await app.field('Name').fill('From before')
  await app.choose('Save')
  await app.button('Import 4 feeds').tap()
  await app.button('Done').tap()
  await expect(app.button(/^From before, \d+ unread/)).toBeVisible()
  await expect(app.button('Reading')).toBeHidden()
})

test('sums up a file with nothing new in it straight away', async ({ app, dev }) => {
  await dev.subscribe('news')
  await app.button('More options').tap()
  await app.choose('Import')
  await app.pickFile('Choose a file', opmlOf([await dev.address('news'), 'not an address']))
  await expect(app.text('0 added, 1 duplicates skipped, 1 invalid')).toBeVisible()
})

test('refuses a file that is unknown or lists nothing, and changes nothing', async ({ app, page }) => {
  await app.button('Import').tap()
  await app.pickFile('Choose a file', 'Milk, eggs, bootlaces')
  await expect(page.getByRole('alert')).toHaveText('This file is not a list of feeds, episodes or links')
  await app.pickFile('Choose a file', opmlOf([]))
  await expect(app.text('This file lists nothing to import')).toBeVisible()

  await page.goto('/')
  await expect(app.text('No feeds yet')).toBeVisible()
})

test('exports a file that imports back to the same name', async ({ app, dev }) => {
  const name = 'Locks & <weirs>'
  await dev.subscribe('blog')
  await app.chooseFor(BLOG, 'Rename')
  await app.field('Name').fill(name)
  await app.choose('Save')
  await app.tab('Settings').tap()
  const exported = await app.saveFile(/^Export OPML/)

  await app.tab('Feeds').tap()
  await app.chooseFor(name, 'Delete')
  await app.choose('Delete')
  await app.button('Import').tap()
  await app.pickFile('Choose a file', exported)
  await app.button('Import 1 feed').tap()
  await app.button('Done').tap()
  await expect(app.button(`${name}, 8 unread`)).toBeVisible()
})
