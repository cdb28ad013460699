import { expect } from '../support'
import { NEWS, STORIES } from '../support/samples'
import { test, textOf } from './steps'

const [STORY] = STORIES
const TEASER = 'the turbines on the down made more than the valley used'
const ENDING = 'a new roof for the swimming pool'

test('a teaser loads its full article, and the reader can switch between the two texts', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.item(STORY).tap()
  const text = textOf(page, STORY)
  await expect(text.getByText(TEASER)).toBeVisible()
  await expect(text.getByText('min read')).toBeHidden()

  await text.getByRole('button', { name: 'Load full article' }).tap()
  await expect(text.getByText(ENDING)).toBeVisible()
  await expect(text.getByText('min read')).toBeVisible()
  await app.button('More options').tap()
  await app.choose('Show the feed’s text')
  await expect(text.getByText(ENDING)).toBeHidden()
  await text.getByRole('button', { name: 'Show full article' }).tap()
  await expect(text.getByText(ENDING)).toBeVisible()
  await expect(text.getByRole('heading', { name: STORY })).toBeInViewport()
})

test('a download that finishes under the reader’s eyes is offered, and does not change the text', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await app.openList(NEWS)
  await app.item(STORY).tap()
  const teaser = await textOf(page, STORY).getByText(TEASER).elementHandle()

  await app.button('More options').tap()
  await app.choose('Download')
  await expect(textOf(page, STORY).getByRole('button', { name: 'Show full article' })).toBeVisible()
  expect(await teaser?.isVisible()).toBe(true)
  await expect(textOf(page, STORY).getByText(ENDING)).toBeHidden()
})

test('offline, an article that was not downloaded shows its summary and says so', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await dev.goOffline()
  await app.openList(NEWS)
  await app.item(STORY).tap()
  await expect(textOf(page, STORY).getByText(TEASER)).toBeVisible()
  await expect(textOf(page, STORY).getByText('Full article not downloaded')).toBeInViewport({ ratio: 1 })

  await dev.goOnline()
  await expect(textOf(page, STORY).getByRole('button', { name: 'Load full article' })).toBeVisible()
})

test('a feed can be set to always open the full article', async ({ page, dev, app }) => {
  await dev.subscribe('news')
  await app.chooseFor(NEWS, 'Feed Settings')
  await app.switch('Always open the full article').tap()
  await app.button('Back').tap()
  await app.openList(NEWS)
  await app.item(STORY).tap()
  await expect(textOf(page, STORY).getByText(ENDING)).toBeVisible()
})

test('a refused page and a missing picture give the reason, and one Retry', async ({ app, site, openPost, expectedErrors }) => {
  expectedErrors.push(/status of 40[34]/)
  const html = `<p>The ferry will not sail until…</p><img src="${site.serve('/gone.png', 404)}" alt="The ferry">`
  const text = await openPost(html, site.serve('/ferry', 403))
  await app.button('More options').tap()
  await app.choose('Download')
  await expect(text.getByRole('status')).toHaveText(/Summary only.*refused access \(403\)/)
  await expect(text.getByRole('button')).toHaveText(['Retry'])

  const story = '<p>The ferry will not sail until the wind drops, and the harbour master expects that to take days.</p>'
  site.serve('/ferry', `<!doctype html><title>A post</title><article><h1>A post</h1>${story.repeat(20)}<img src="/gone.png"></article>`)
  await text.getByRole('button', { name: 'Retry' }).tap()
  await expect(text.getByRole('status')).toHaveText(/1 picture missing/)
  await expect(text.getByRole('button')).toHaveText(['Retry'])
})

test('a link post offers its story and its comments', async ({ dev, site, openPost }) => {
  const thread = site.serve('/thread', 200)
  const text = await openPost(`<a href="${thread}">Comments</a>`, site.serve('/story', 200))
  await expect(text.getByRole('button')).toHaveText(['Load full article', 'Comments'])
  await text.getByRole('button', { name: 'Comments' }).tap()
  await expect.poll(() => dev.log('link')).toEqual([thread])
})
