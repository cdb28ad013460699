import { expect } from './support'
import { labelsInOrder } from './support/app'
import { PODCAST } from './support/samples'
import { test, THUNDER, TIDES } from './player/steps'

/** Parts 1 to 3 are the first season, and each part is a day later than the last. */
function showOf(parts: number[], channel = ''): string {
  const items = parts.map(
    (part) => `<item><guid>${part}</guid><title>Part ${part}</title><pubDate>${new Date(Date.UTC(2024, 0, part)).toUTCString()}</pubDate>
      <itunes:season>${Math.ceil(part / 3)}</itunes:season><enclosure url="/${part}.mp3" type="audio/mpeg"/></item>`
  )
  return `<rss version="2.0" xmlns:atom="http://www.w3.org/2005/Atom" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
    <channel><title>The Crossing</title>${channel}${items.join('')}</channel></rss>`
}

const OLDER_PAGE = '<atom:link rel="next" href="/older.xml"/>'

test("with no shows, the tab leads to the catalog's podcasts", async ({ app }) => {
  await app.tab('Podcasts').tap()
  await app.button('Find podcasts').tap()
  await expect(app.button('All podcasts')).toBeInViewport()
  await expect(app.text('News and blogs')).toBeHidden()
})

test('a show plays from its header, and stays in the tab once all of it is played', async ({ app, dev, sound }) => {
  await dev.subscribe('podcast')
  await app.tab('Podcasts').tap()
  await app.button(PODCAST).tap()
  await app.row(THUNDER).getByRole('button', { name: 'More options' }).tap()
  await app.choose('Play last')
  await app.button(/Play$/).tap()
  await expect.poll(sound).toMatchObject({ isPlaying: true })
  await app.button('Back').tap()
  await expect(app.item(TIDES)).toBeVisible()
  await expect(app.button('Up next')).toContainText('1 item')

  await app.button(PODCAST).tap()
  await app.chooseFor(PODCAST, 'Mark all as played')
  await expect.poll(sound).toMatchObject({ isPlaying: false })
  await app.button('Back').tap()
  await expect(app.rows).toHaveCount(0)
  await app.button(`${PODCAST}, All played`).tap()
  await expect(app.item(TIDES)).toBeVisible()
  await app.checkbox('Unplayed').tap()
  await app.button('Show everything').tap()
  await expect(app.item(TIDES)).toBeVisible()
})

test('a serial opens at its first episode, on whichever page that is, and can be joined later on', async ({ app, dev, site }) => {
  const titles = async (): Promise<unknown[]> => (await labelsInOrder(app.item(/^Part/))).map((label) => label?.split(',')[0])
  site.serve('/older.xml', showOf([2, 1]))
  await dev.subscribeAt(site.serve('/feed.xml', showOf([4, 3], `<itunes:type>serial</itunes:type>${OLDER_PAGE}`)))
  await app.tab('Podcasts').tap()
  await app.button('The Crossing').tap()
  await expect.poll(titles).toEqual(['Part 1', 'Part 2', 'Part 3', 'Part 4'])

  await app.row('Part 3').getByRole('button', { name: 'More options' }).tap()
  await app.choose('Mark all earlier as played')
  await expect(app.text('2 unplayed')).toBeVisible()
  await app.checkbox('Unplayed').tap()
  await expect.poll(titles).toEqual(['Part 3', 'Part 4'])
  await app.button('Undo').tap()
  await expect(app.rows).toHaveCount(4)
  await app.checkbox('Seasons').tap()
  await app.choose('Season 2')
  await expect.poll(titles).toEqual(['Part 4'])
})

test("a show's older page loads from the end of its list, and can be tried again", async ({ app, dev, site, expectedErrors }) => {
  expectedErrors.push(/403/)
  site.serve('/older.xml', 403)
  await dev.subscribeAt(site.serve('/feed.xml', showOf([2], OLDER_PAGE)))
  await app.openList('The Crossing')
  await app.button(/Load older items/).tap()
  await expect(app.text(/403/)).toBeVisible()
  site.serve('/older.xml', showOf([1], '<atom:link rel="next" href="/feed.xml"/>'))
  await app.button(/Load older items/).tap()
  await expect(app.item('Part 1')).toBeVisible()
  await expect(app.button(/Load older items/)).toBeHidden()
})

test("the Player's menu leads to the episode's show", async ({ app, dev }) => {
  await dev.subscribe('podcast')
  await app.openList('All items')
  await app.item(TIDES).tap()
  await app.button('Sleep timer').waitFor()
  await app.button('More options').tap()
  await app.choose(PODCAST)
  await expect(app.checkbox('Unplayed')).toBeVisible()
  await app.button('Back').tap()
  await expect(app.text('Latest episodes')).toBeVisible()
})

test('deleting the open show returns to the tab', async ({ app, dev }) => {
  await dev.subscribe('podcast')
  await app.tab('Podcasts').tap()
  await app.button(PODCAST).tap()
  await app.chooseFor(PODCAST, 'More options')
  await app.choose('Delete')
  await app.choose('Delete')
  await expect(app.text('No podcasts yet')).toBeVisible()
})
