import type { FrameLocator, Locator, Page } from '@playwright/test'

import { expect, test as base } from '../support'

const UNDER_TOP_BAR = 78

export const OWN_POST = 'A post'

export const test = base.extend<{ openPost(html: string, link?: string): Promise<FrameLocator> }>({
  /** Subscribes to a feed of one post, and opens that. */
  openPost: async ({ page, dev, app, site }, provide) => {
    await provide(async (html, link = '') => {
      const item = `<item><title>${OWN_POST}</title><link>${link}</link><description><![CDATA[${html}]]></description></item>`
      await dev.subscribeAt(site.serve('/feed.xml', `<rss version="2.0"><channel><title>Posts</title>${item}</channel></rss>`))
      await app.openList('Posts')
      await app.item(OWN_POST).tap()
      await expect(textOf(page, OWN_POST).getByRole('heading', { name: OWN_POST })).toBeVisible()
      return textOf(page, OWN_POST)
    })
  }
})

/** The Reader's page for an item. It is found only once it has settled. */
export function pageOf(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title, exact: true })
}

export function textOf(page: Page, title: string): FrameLocator {
  return pageOf(page, title).frameLocator('iframe')
}

/** The number of the first paragraph that the top bar leaves in view. */
export function placeIn(page: Page, title: string): Promise<number> {
  return textOf(page, title)
    .locator('article [data-p]')
    .evaluateAll((all, line) => all.findIndex((paragraph) => paragraph.getBoundingClientRect().bottom > line), UNDER_TOP_BAR)
}

export function scrollTo(paragraph: Locator): Promise<void> {
  return paragraph.evaluate(async (element, line) => {
    scrollBy(0, element.getBoundingClientRect().top - line)
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
  }, UNDER_TOP_BAR)
}

export async function expectPictures(text: FrameLocator | Locator, count: number): Promise<void> {
  const decoded = (): Promise<boolean[]> =>
    text
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) =>
        images.map((image) => image.complete && image.naturalWidth > 1 && !image.matches('.waiting'))
      )
  await expect.poll(decoded).toEqual(Array(count).fill(true))
}
