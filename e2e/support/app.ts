import { expect, type Locator, type Page } from '@playwright/test'

type Name = string | RegExp

/** Finds what a user can see, by role and name. A name also matches a label that goes on after a comma, as in "Starred, 2 items". */
export interface App {
  button(name: Name): Locator
  tab(name: Name): Locator
  /** Visible text, matched whole. */
  text(text: Name): Locator
  /** The rows of the list of items, in no particular order: the list reuses them as it changes. */
  rows: Locator
  /** The button that opens an item. Its label goes on to say whether it is unread, starred and downloaded. */
  item(title: Name): Locator
  /** An item's whole row, with the other buttons in it. */
  row(title: Name): Locator
  /** The open sheet or dialog. */
  overlay: Locator
  /** Opens a feed, a folder or another list from the home screen. */
  openList(name: Name): Promise<void>
  /** Taps a button or radio button of the open sheet or dialog, and waits for that to go. */
  choose(name: Name): Promise<void>
}

function labelled(name: Name): { name: RegExp } {
  return { name: typeof name === 'string' ? new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(,|$)`) : name }
}

export function driveApp(page: Page): App {
  const button = (name: Name): Locator => page.getByRole('button', labelled(name))
  const rows = page.getByRole('article')
  const overlay = page.getByRole('dialog')

  return {
    button,
    rows,
    overlay,
    tab: (name) => page.getByRole('tab', labelled(name)),
    // Tabs that were left stay in the page, behind the current one.
    text: (text) => page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)')),
    item: (title) => rows.getByRole('button', labelled(title)),
    row: (title) => rows.filter({ has: button(title) }),
    async openList(name) {
      await button(name).tap()
      await expect(page.getByRole('heading', { name: 'Haversack' })).toBeHidden()
    },
    async choose(name) {
      const choice = await overlay
        .getByRole('button', labelled(name))
        .or(overlay.getByRole('radio', labelled(name)))
        .elementHandle()
      await choice?.tap()
      await choice?.waitForElementState('hidden')
    }
  }
}
