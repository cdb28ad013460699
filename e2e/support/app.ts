import { text as readText } from 'node:stream/consumers'
import { expect, type Locator, type Page } from '@playwright/test'

import { createTouch } from './touch'

type Name = string | RegExp

/** Finds what a user can see, by role and name. A name also matches a label that goes on after a comma, as in "Starred, 2 items". */
export interface App {
  button(name: Name): Locator
  tab(name: Name): Locator
  switch(name: Name): Locator
  checkbox(name: Name): Locator
  field(name: Name): Locator
  /** Visible text, matched whole. */
  text(text: Name): Locator
  /** The rows of the list of items, in no particular order: the list reuses them as it changes. */
  rows: Locator
  /** The button that opens an item. Its label goes on to say whether it is unread, starred and downloaded. */
  item(title: Name): Locator
  /** An item's whole row, with the other buttons in it. */
  row(title: Name): Locator
  /** The home screen's rows for folders and feeds. */
  subscriptions: Locator
  /** The open sheet or dialog. */
  overlay: Locator
  /** Opens a feed, a folder or another list from the home screen. */
  openList(name: Name): Promise<void>
  /** Waits for a list to show the sort or filter that was just chosen. */
  listLoaded(): Promise<void>
  /** Taps a button or radio button of the open sheet or dialog, and waits for that to go. */
  choose(name: Name): Promise<void>
  /** Opens the sheet of the open list from its toolbar, or that of a feed or folder by a long press on its row. */
  openSheet(owner: string): Promise<void>
  /** Takes an action from the sheet of a feed, a folder or the open list. */
  chooseFor(owner: string, action: Name): Promise<void>
  /** Taps a button that asks for a file, and picks one with this text in it. */
  pickFile(name: Name, text: string): Promise<void>
  /** Taps a button that exports a file, and gives its text. */
  saveFile(name: Name): Promise<string>
}

function labelled(name: Name): { name: RegExp } {
  return { name: typeof name === 'string' ? new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(,|$)`) : name }
}

export function driveApp(page: Page): App {
  const button = (name: Name): Locator => page.getByRole('button', labelled(name))
  const rows = page.getByRole('article')
  const overlay = page.getByRole('dialog')

  async function choose(name: Name): Promise<void> {
    const choice = await overlay
      .getByRole('button', labelled(name))
      .or(overlay.getByRole('radio', labelled(name)))
      .elementHandle()
    await choice?.tap()
    await choice?.waitForElementState('hidden')
  }

  async function openSheet(owner: string): Promise<void> {
    const menu = button(`Options for ${owner}`)
    await menu.or(button(owner)).first().waitFor()
    await expect(overlay).toBeHidden()
    if (await menu.isVisible()) await menu.tap()
    else await createTouch(page, await page.context().newCDPSession(page)).longPress(button(owner))
  }

  return {
    choose,
    openSheet,
    button,
    rows,
    overlay,
    subscriptions: button(/^(?!All items,).+, [\d,]+ unread/),
    tab: (name) => page.getByRole('tab', labelled(name)),
    switch: (name) => page.getByRole('switch', labelled(name)),
    checkbox: (name) => page.getByRole('checkbox', labelled(name)),
    field: (name) => page.getByRole('textbox', labelled(name)).or(page.getByRole('searchbox', labelled(name))),
    // Tabs that were left stay in the page, behind the current one.
    text: (text) => page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)')),
    item: (title) => rows.getByRole('button', labelled(title)),
    row: (title) => rows.filter({ has: button(title) }),
    async openList(name) {
      await button(name).tap()
      await expect(page.getByRole('heading', { name: 'Haversack' })).toBeHidden()
    },
    listLoaded: () => expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0),
    async chooseFor(owner, action) {
      await openSheet(owner)
      await choose(action)
    },
    async pickFile(name, text) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(name).tap()])
      await chooser.setFiles({ name: 'picked', mimeType: 'application/octet-stream', buffer: Buffer.from(text) })
    },
    async saveFile(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), button(name).tap()])
      return readText(await download.createReadStream())
    }
  }
}

/** The labels of these controls from top to bottom, which in a list that has changed is not their order in the page. */
export function labelsInOrder(controls: Locator): Promise<(string | null)[]> {
  return controls.evaluateAll((all) =>
    all.sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y).map(({ ariaLabel }) => ariaLabel)
  )
}

/** Both presses come before the page can render again. */
export function pressTwice(button: Locator): Promise<void> {
  return button.evaluate((element: HTMLElement) => {
    element.click()
    element.click()
  })
}
