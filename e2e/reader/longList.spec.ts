import ar from '@/src/locales/ar.json'
import en from '@/src/locales/en.json'

import { expect, test } from '../support'
import { feedOf } from '../support/site'
import { pageOf } from './steps'

const COUNT = 120
// The list loads 50 items at a time.
const START_AT = 22
const TURN_BACK_AT = 52
const END_AT = 47

for (const { locale, words, forwards } of [
  { locale: 'en', words: en, forwards: -1 },
  { locale: 'ar', words: ar, forwards: 1 }
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale })

    test('quick swipes pass the list’s first page and return, with no jump', async ({ page, dev, site, app, touch }) => {
      test.slow()
      const titles = Array.from({ length: COUNT }, (_, index) => `Item ${index}`)
      await dev.subscribeAt(site.serve('/long.xml', feedOf('Long', titles)))
      await app.openList(words.feeds.allItems)
      for (const title of titles.slice(0, START_AT)) await app.item(title).evaluate((row) => row.scrollIntoView())
      await app.item(titles[START_AT]).tap()
      await expect(pageOf(page, titles[START_AT])).toBeInViewport({ ratio: 1 })

      const watch = await page.evaluateHandle((all) => {
        const seen = { places: [] as number[], mostMounted: 0 }
        function look() {
          const pages = [...document.querySelectorAll('iframe')]
          const inMiddle = pages.find((frame) => Math.abs(frame.getBoundingClientRect().left) < innerWidth / 2)
          const place = all.indexOf(inMiddle?.title ?? '')
          if (inMiddle && place !== seen.places.at(-1)) seen.places.push(place)
          seen.mostMounted = Math.max(seen.mostMounted, pages.length)
          requestAnimationFrame(look)
        }
        look()
        return seen
      }, titles)
      const place = () => watch.evaluate(({ places }) => places[places.length - 1])

      while ((await place()) < TURN_BACK_AT) await touch.swipe(page.locator('body'), { x: 260 * forwards })
      while ((await place()) > END_AT) await touch.swipe(page.locator('body'), { x: -260 * forwards })

      await expect(page.getByRole('group')).toBeInViewport({ ratio: 1 })
      const { places, mostMounted } = await watch.jsonValue()
      await expect(page.getByRole('group')).toHaveAccessibleName(titles[await place()])
      // A page can pass before its text has loaded, and so go unseen.
      const moves = places
        .slice(1)
        .map((next, index) => (Math.abs(next - places[index]) > 3 ? 'jump' : next > places[index] ? 'on' : 'back'))
      expect(
        moves.filter((move, index) => move !== moves[index - 1]),
        `${places}`
      ).toEqual(['on', 'back'])
      expect(mostMounted).toBeLessThanOrEqual(6)
    })
  })
}
