import { expect } from '../support'
import { OWN_POST, placeIn, scrollTo, test } from './steps'

const FILLER = 'The path follows the river for a mile and then climbs through the wood. '.repeat(6)
const paragraphs = (count: number, write: (index: number) => string) => Array.from({ length: count }, (_, index) => write(index)).join('')

test('a long article opens again at the paragraph where it was left, near either end or at a footnote', async ({
  page,
  app,
  touch,
  openPost
}) => {
  const stages = paragraphs(100, (index) => `<p>Stage ${index}. ${FILLER}${index ? '' : '<a href="#note">1</a>'}</p>`)
  const text = await openPost(`${stages}<ol><li id="note">A footnote.</li></ol>`)
  for (const words of ['Stage 9.', 'Stage 92.', 'A footnote.']) {
    await scrollTo(text.getByText(words))
    const place = await placeIn(page, OWN_POST)
    await touch.tap(page.locator('body'))
    await app.button('Back').tap()
    await app.item(OWN_POST).tap()
    await expect.poll(() => placeIn(page, OWN_POST)).toBe(place)
    await expect(text.getByText(words)).toBeInViewport()
  }
})

test('a photo essay keeps its paragraph through larger text, other spacing and a turn of the phone', async ({
  page,
  dev,
  app,
  touch,
  openPost
}) => {
  const media = `${await dev.address('home')}media/`
  const text = await openPost(paragraphs(30, (index) => `<p>Stage ${index}. ${FILLER}</p><p><img src="${media}dunes.jpg?${index}"></p>`))
  await scrollTo(text.getByText('Stage 12.'))
  await touch.tap(text.getByText('Stage 12.'))
  const place = await placeIn(page, OWN_POST)

  await app.button('Text options').tap()
  for (let step = 0; step < 4; step++) await app.button('Larger text').tap()
  await app.button('Serif').tap()
  await app.button('Loose').tap()
  await expect(text.getByText('Stage 12.')).toHaveCSS('font', /^30px \/ 55.5px .*(?<!sans-)serif$/)
  await expect.poll(() => placeIn(page, OWN_POST)).toBe(place)
  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(() => text.getByRole('main').evaluate(({ clientWidth }) => clientWidth)).toBeGreaterThan(400)
  await expect.poll(() => placeIn(page, OWN_POST)).toBe(place)
  await expect(text.getByText('Stage 12.')).toBeInViewport()
})

test('reading aloud marks its sentence, and the page follows', async ({ dev, app, openPost }) => {
  const picture = `<img src="${await dev.address('home')}media/dunes.jpg" width="1200" height="800">`
  const text = await openPost(
    `<p>We set off.</p>${picture.repeat(5)}<p>It rained. Then <b>the sun</b> came out${', and stayed out'.repeat(12)}.</p>`
  )
  await app.button('Read aloud').tap()
  await expect(text.locator('mark')).toHaveText(['Then', 'the sun', /^ ?came out.*out\.$/])
  await expect(text.locator('mark').first()).toBeInViewport()
})

test('in a book-length text, a link lands on its paragraph, and the lines stay put while scrolling back', async ({ openPost }) => {
  const stages = paragraphs(700, (index) => `<p id="stage-${index}">Stage ${index}. ${FILLER}</p>`)
  const text = await openPost(`<p><a href="#stage-644">Skip ahead</a></p>${stages}`)
  const stage = text.getByText('Stage 644.')
  await text.getByRole('link', { name: 'Skip ahead' }).tap()
  await expect(stage).toBeInViewport()
  await expect(text.getByText('Stage 699.')).toHaveCSS('content-visibility', 'visible')
  const moved = await stage.evaluate(async (element) => {
    const before = element.getBoundingClientRect().top
    for (let step = 0; step < 8; step++) {
      scrollBy(0, -400)
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    }
    return element.getBoundingClientRect().top - before
  })
  expect(moved).toBeCloseTo(3200, -1)
})
