import { TIDES, position } from './player/steps'
import { OWN_POST, test, textOf } from './reader/steps'
import { expect } from './support'
import { PODCAST } from './support/samples'

const DAYS = Array.from({ length: 60 }, (_, day) => `On day ${day} we walked along the shore, and wrote down all that we saw.`)
const STORY = DAYS.map((words) => `<p>${words}</p>`).join('')
const PAGE = `<html><head><title>Walking the estuary</title></head><body><article>${STORY}</article></body></html>`

test('a link shared while offline is saved by a tap, and can be read once it has arrived', async ({ app, dev, page, site }) => {
  await expect(app.text('No feeds yet')).toBeVisible()
  await dev.set({ connection: 'offline' })
  await dev.share(`Worth a read: ${site.serve('/walk', PAGE)}`)
  await app.button('Save for later').tap()
  await app.tab('Starred').tap()
  await expect(app.item(/\/walk/)).toBeVisible()

  await dev.set({ connection: 'wifi' })
  await expect(app.item(/^Walking the estuary.*Downloaded/)).toBeVisible()
  await dev.set({ connection: 'offline' })
  await app.item('Walking the estuary').tap()
  await expect(textOf(page, 'Walking the estuary').getByText(DAYS[0])).toBeVisible()
  expect(site.requests).toEqual(['/walk'])
})

test('an imported link is fetched only when it is opened', async ({ app, page, site }) => {
  await app.button('Import').tap()
  await app.pickFile('Choose a file', `title,url\nA walk,${site.serve('/walk', PAGE)}\nOther,${site.serve('/other', PAGE)}`)
  await app.button('Import 2 links').tap()
  await app.button('Done').tap()
  await app.item('A walk').tap()
  await expect(textOf(page, 'A walk').getByText(DAYS[0])).toBeVisible()
  expect(site.requests).toEqual(['/walk'])
})

test('a highlight takes a note, and is found, exported and opened at its place', async ({ app, page, site, touch, openPost }) => {
  const text = await openPost(`<p><a href="${site.serve('/walk', PAGE)}">Last year</a></p>${STORY}`)
  await touch.longPress(text.getByRole('link', { name: 'Last year' }))
  await app.choose('Save for later')
  await text.getByText(DAYS[40]).selectText()
  await app.button('Highlight').tap()
  await app.button('Add note').tap()
  await app.field('Note').fill('Try this route.')
  await app.choose('Save')
  await expect(text.locator('mark')).toHaveText(DAYS[40])
  await text.getByText(DAYS[0]).scrollIntoViewIfNeeded()
  await page.goBack()

  await app.tab('Starred').tap()
  await expect(app.item('Walking the estuary')).toBeVisible()
  await app.tab('Highlights').tap()
  await app.field('Search highlights').fill('ferry')
  await expect(app.text('Nothing found')).toBeVisible()
  await app.field('Search highlights').fill('route')
  expect(await app.saveFile('Export as Markdown')).toContain(`> ${DAYS[40]}\n\nTry this route.`)
  await app.text(DAYS[40]).tap()
  await expect(textOf(page, OWN_POST).locator('mark')).toBeInViewport()

  await text.locator('mark').tap()
  await app.choose('Delete')
  await expect(text.locator('mark')).toHaveCount(0)
  await app.button('Undo').tap()
  await expect(text.locator('mark')).toHaveText(DAYS[40])
})

test('a bookmark keeps its line of the transcript, and plays from its moment', async ({ app, dev, page }) => {
  await dev.subscribe('podcast')
  await app.openList(PODCAST)
  await app.item(TIDES).tap()
  await expect(app.button('Transcript')).toBeVisible()
  await app.button('Forward 15 seconds').tap()
  await expect.poll(() => position(page)).toBe(15)
  await app.button('Bookmark').tap()
  await expect(app.text('Bookmarked at 0:15')).toBeVisible()
  await app.button('Forward 15 seconds').tap()
  await expect.poll(() => position(page)).toBe(30)
  await app.button('Back').tap()

  await app.tab('Starred').tap()
  await app.tab('Highlights').tap()
  await app.button(/^0:15 \w+ \w+/).tap()
  await app.button('Pause').tap()
  await expect.poll(async () => Math.floor((await position(page)) / 15)).toBe(1)
})
