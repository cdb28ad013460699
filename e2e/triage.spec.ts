import type { Page } from '@playwright/test'

import { expect, test } from './support'
import { type App, labelsInOrder } from './support/app'
import { BLOG, NEWS, POSTS, STORIES } from './support/samples'
import { feedOf } from './support/site'

const locks = (count: number): string[] => Array.from({ length: count }, (_, index) => `Lock ${index + 1}`)

async function scrollTo(page: Page, app: App, title: string): Promise<void> {
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(app.item(title)).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [0] })
}

test('Undo of Mark all reaches a list that was opened since', async ({ app, dev, page, site }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', locks(70))))
  await app.openList('All items')
  await app.chooseFor('All items', 'Mark all as read')
  await app.button('Back').tap()
  await app.openList('All items')
  await expect(app.text('All caught up')).toBeVisible()
  await app.button('Undo').tap()
  await expect(app.button(/70 unread/)).toBeVisible()
  await scrollTo(page, app, 'Lock 70')
})

test('back from the Reader, the list is at the item that was swiped to, with the read rows still there', async ({
  app,
  dev,
  page,
  site
}) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', locks(70))))
  await app.openList('Lock Keeper')
  await scrollTo(page, app, 'Lock 42')
  await app.item('Lock 42').tap()
  for (let number = 43; number <= 54; number++) {
    await app.button('Next item').tap()
    await expect(page.getByTitle(`Lock ${number}`, { exact: true })).toBeInViewport({ ratio: 1 })
  }
  await app.button('Back').tap()
  await expect(app.item('Lock 54')).toBeInViewport()
  await expect(app.item('Lock 53')).not.toHaveAccessibleName(/Unread/)
  await expect(app.item('Lock 55')).toHaveAccessibleName(/Unread/)
})

test('rows are marked as they are scrolled past, and the end of a list leads on to the next', async ({ app, dev, page, site }) => {
  await dev.subscribe('news')
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', locks(30))))
  await app.openList('Lock Keeper')
  await scrollTo(page, app, 'Lock 30')
  await app.button('Back').tap()
  await app.tab('Settings').tap()
  await app.switch('Mark as read on scroll').tap()
  await app.switch('Open on the last list').tap()
  await expect(app.switch('Open on the last list')).toBeChecked()

  await page.goto('/')
  await expect(app.button(/^Lock Keeper, Change feed, .30 unread/)).toBeVisible()
  await scrollTo(page, app, 'Lock 30')
  await expect(app.button(/Change feed, .(\d|1\d) unread/)).toBeVisible()
  await expect(app.item('Lock 30')).toHaveAccessibleName(/Unread/)
  await app.button('Mark all as read').tap()
  await app.button(`Next: ${NEWS}`).tap()
  await expect(app.item(/Unread/)).toHaveCount(5)
})

test('a word is muted from an item, its items can be shown, and Settings unmutes it', async ({ app, dev, site, touch }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Canal Post', ['Regatta today', 'Weir', 'After the regatta'])))
  await app.openList('Canal Post')
  await touch.longPress(app.item('Regatta today'))
  await app.choose('Mute words')
  await app.overlay.getByRole('button', { name: 'Regatta' }).tap()
  await app.choose('Mute')
  await expect(app.rows).toHaveCount(1)
  await expect(app.button(/1 unread.*2 muted/)).toBeVisible()
  await app.checkbox('2 muted').tap()
  await expect(app.item(/regatta/i)).toHaveCount(2)
  await app.checkbox('All').tap()
  await expect(app.rows).toHaveCount(1)

  await app.tab('Settings').tap()
  await app.button(/^Muted words/).tap()
  await app.button('Unmute Regatta').tap()
  await app.button('Back').tap()
  await app.tab('Feeds').tap()
  await expect(app.item(/Unread/)).toHaveCount(3)
})

test('selected items are marked together, and new stars show at the top of a long Starred', async ({ app, dev, site, touch }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', locks(60))))
  await app.openList('Lock Keeper')
  await app.chooseFor('Lock Keeper', 'Select')
  await app.button('Select all').tap()
  await expect(app.text('60 items')).toBeVisible()
  for (const title of locks(2)) await app.checkbox(title).tap()
  await app.button('Star').tap()
  await expect(app.text('58 items changed')).toBeVisible()
  await app.tab('Starred').tap()
  await expect(app.item('Lock 3')).toBeVisible()

  await app.tab('Feeds').tap()
  await touch.longPress(app.item('Lock 1'))
  await app.choose('Select')
  await app.checkbox('Lock 2').tap()
  await app.button('Star').tap()
  await expect(app.item('Lock 2')).toHaveAccessibleName(/Starred/)
  await app.tab('Starred').tap()
  await expect(app.item('Lock 1')).toBeInViewport({ ratio: 1 })
})

test('each list keeps its own sort, chips narrow it, and History goes by when things were opened', async ({ app, dev, page }) => {
  await dev.subscribe('blog', 'news', 'podcast')
  const expectFirst = (title: string) => expect.poll(async () => (await labelsInOrder(app.item(/, /)))[0]).toContain(title)
  await app.openList(NEWS)
  await app.button('Sort').tap()
  await app.choose('Oldest first')
  await expectFirst(STORIES[4])
  await page.reload()
  await expectFirst(STORIES[4])
  for (const story of [STORIES[2], STORIES[4]]) {
    await app.item(story).tap()
    await expect(page.getByTitle(story, { exact: true })).toBeVisible()
    await app.button('Back').tap()
  }

  await app.button(`${NEWS}, Change feed`).tap()
  await app.field('Filter by name').fill(BLOG.slice(1, 6))
  await expect(app.overlay.getByRole('group').getByRole('button')).toHaveCount(1)
  await app.choose(`${BLOG}, 8`)
  await expectFirst(POSTS[0])

  await app.button('Back').tap()
  await app.openList('All items')
  await app.checkbox('Episodes').tap()
  await expect(app.rows).toHaveCount(4)
  await app.button('Back').tap()
  await app.openList('History')
  await expect(app.rows).toHaveCount(2)
  await expectFirst(STORIES[4])
})

test('a feed that is added with no items stays in view', async ({ app, dev, site }) => {
  await dev.subscribeAt(site.serve('/feed', feedOf('Lock Keeper', [])))
  await expect(app.text('Refreshed just now')).toBeVisible()
  await expect(app.button('Lock Keeper, 0 unread')).toBeVisible()
})

test('a chip stays where it first appears', async ({ app, dev, page }) => {
  await dev.subscribe('news', 'podcast')
  const firstPlace = page.waitForFunction(
    () => [...document.querySelectorAll('[role=checkbox]')].find((chip) => chip.textContent === 'Downloaded')?.getBoundingClientRect().x
  )
  await app.openList('All items')
  await expect(app.checkbox('Episodes')).toBeVisible()
  expect(await (await firstPlace).jsonValue()).toBe((await app.checkbox('Downloaded').boundingBox())?.x)
})
