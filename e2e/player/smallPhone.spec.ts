import { expect } from '../support'
import { position, test } from './steps'

const TITLE =
  'Everything that lives between the tide lines, from the highest lichen to the lowest kelp, and how each of them copes with a day at sea'
const CHAPTERS = Array.from({ length: 28 }, (_, index) => `<psc:chapter start="${index}:00" title="Shore ${index + 1}"/>`).join('')

test.use({ viewport: { width: 320, height: 568 } })

test('on a small phone Play stays in view under a long title, and sheets open at the current choice', async ({
  page,
  dev,
  app,
  site,
  touch
}) => {
  const episode = `<title>${TITLE}</title><enclosure url="shore.mp3" type="audio/mpeg"/><itunes:duration>26:30</itunes:duration>`
  const namespaces = 'xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd" xmlns:psc="http://podlove.org/simple-chapters"'
  const feed = `<rss ${namespaces}><channel><title>Shores</title><item>${episode}<psc:chapters>${CHAPTERS}</psc:chapters></item></channel></rss>`
  await dev.subscribeAt(site.serve('/show.xml', feed))
  await app.openList('Shores')
  await app.item(TITLE).tap()
  await expect(page.getByRole('slider')).toBeVisible()
  await expect(app.button('Play')).toBeInViewport({ ratio: 1 })

  await app.button('Sleep timer').tap()
  await app.choose('30 min')
  const [timer, queue] = await Promise.all([app.button('Sleep timer').boundingBox(), app.button('Up next').boundingBox()])
  expect(timer?.y).toBe(queue?.y)
  await app.button('Sleep timer').tap()
  // The tick is a character of the icon font.
  await expect(
    app.overlay
      .getByRole('group')
      .getByRole('button')
      .filter({ hasText: /[^ -~]/ })
  ).toContainText('30 min')
  await app.choose('Off')

  await touch.drag(page.getByRole('slider'), { x: 150 })
  await expect.poll(() => position(page)).toBe(26 * 60 + 29)
  await app.button('Chapters').first().tap()
  await expect(app.button(/Shore 27/)).toHaveAttribute('aria-current', 'true')
  await expect(app.button(/Shore 27/)).toBeInViewport()
})
