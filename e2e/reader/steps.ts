import type { FrameLocator, Locator, Page } from '@playwright/test'

import { expect } from '../support'

/** The Reader's page for an item. It is found only once it has settled. */
export function pageOf(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title, exact: true })
}

export function textOf(page: Page, title: string): FrameLocator {
  return pageOf(page, title).frameLocator('iframe')
}

/** How far down its text a page is, from 0 to 1. */
export function placeIn(page: Page, title: string): Promise<number> {
  return pageOf(page, title).evaluate((view) => view.scrollTop / Math.max(view.scrollHeight - view.clientHeight, 1))
}

export async function expectPictures(text: FrameLocator | Locator, count: number): Promise<void> {
  const decoded = (): Promise<boolean[]> =>
    text.locator('img').evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.complete && image.naturalWidth > 1))
  await expect.poll(decoded).toEqual(Array(count).fill(true))
}
