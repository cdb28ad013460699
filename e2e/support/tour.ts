import { expect, type Page } from '@playwright/test'

import { applyLanguage, i18n } from '@/src/locales/i18n'

import { driveApp } from './app'
import { driveControls } from './dev'
import { BLOG, NEWS, PODCAST } from './samples'

const { t } = i18n

/** Walks a fresh app through every screen and each kind of sheet and dialog, empty and then full, and calls `visit` on each. */
export async function tour(page: Page, language: string, visit: (stop: string) => Promise<void>): Promise<void> {
  applyLanguage(language)
  const [app, dev] = [driveApp(page), driveControls(page)]
  const tap = (name: string | RegExp): Promise<void> => app.button(name).last().tap()
  const back = (): Promise<void> => tap(t('common.back'))
  const openTab = (name: 'feeds' | 'starred' | 'downloads' | 'settings'): Promise<void> => app.tab(t(`${name}.title`)).tap()
  const rowOptions = (title: RegExp): Promise<void> =>
    app
      .row(title)
      .getByRole('button', { name: t('common.more') })
      .tap()

  async function stop(name: string, showing: string | RegExp): Promise<void> {
    await app
      .text(showing)
      .or(page.getByRole('group', { name: showing }))
      .last()
      .waitFor({ timeout: 60_000 })
    await untilStill(page)
    await visit(name)
  }

  await stop('feeds-empty', t('feeds.empty'))
  for (const [tab, showing] of [
    ['starred', t('starred.empty')],
    ['downloads', t('downloads.empty')]
  ] as const) {
    await openTab(tab)
    await stop(`${tab}-empty`, showing)
  }

  await openTab('feeds')
  await tap(t('add.title'))
  await stop('catalog', t('add.allPodcasts'))
  await app.field(t('add.field')).fill('estuary')
  await stop('catalog-search', NEWS)
  await app.field(t('add.field')).fill(await dev.address('members'))
  await tap(t('add.find'))
  await stop('login', t('add.password'))
  await app.field(t('add.field')).fill(await dev.address('arabic'))
  await tap(t('add.find'))
  await stop('preview', t('add.subscribe'))
  await tap(t('import.title'))
  await app.field(t('import.address')).fill(await dev.address('opml'))
  await stop('import', t('import.feedsHint'))
  await tap(t('import.load'))
  await stop('import-selection', t('import.selectAll'))
  await tap(t('import.start', { count: 4 }))
  await stop('import-summary', t('import.finished'))
  await tap(t('common.done'))

  await app.tab(t('add.podcasts')).tap()
  await tap(t('common.showMore'))
  await stop('latest', /thunder/)
  await back()
  await tap(PODCAST)
  await stop('show-top', /thunder/)
  await back()

  await openTab('feeds')
  await tap(t('feeds.allItems'))
  await stop('list', /night train/)
  await tap(t('feeds.allItems'))
  await stop('change-feed', t('list.recent'))
  await app.choose(NEWS)
  await app.item(/wind farm/).tap()
  await stop('reader-teaser', /wind farm/)
  await tap(t('item.star'))
  await back()
  await back()

  await tap(t('pack.title'))
  await stop('pack', t('pack.start'))
  await tap(t('feedSettings.auto.articles'))
  await tap(t('pack.start'))
  await stop('pack-report', t('common.done'))
  await app.choose(t('common.done'))
  await tap(BLOG)
  await app.item(/night train/).tap()
  await stop('reader', /night train/)
  await page
    .getByRole('group', { name: /night train/ })
    .frameLocator('iframe')
    .locator('article p')
    .first()
    .selectText()
  await stop('reader-selection', t('highlights.highlight'))
  await tap(t('highlights.highlight'))
  await tap(t('share.title'))
  await stop('share', t('share.copyLink'))
  await app.choose('Telegram')
  await back()
  await back()

  await tap(PODCAST)
  await rowOptions(/thunder/)
  await stop('item-sheet', t('upNext.playLast'))
  await app.choose(t('upNext.playLast'))
  await stop('show', t('upNext.added'))
  await expect(app.text(t('upNext.added'))).toBeHidden()
  await app.item(/two tides/).tap()
  await tap(t('player.skipForward'))
  await tap(t('player.play'))
  await tap(t('player.pause'))
  await stop('player', t('player.transcript'))
  await tap(t('player.sleepTimer'))
  await stop('sleep-timer', t('player.endOfEpisode'))
  await app.choose(t('player.endOfEpisode'))
  await tap(t('player.transcript'))
  await stop('transcript', /gravity/)
  await back()
  await back()

  await stop('feeds', t('continue.title'))
  for (const [list, showing] of [
    ['ready', /footbridge/],
    ['continue', /two tides/],
    ['history', /night train/]
  ] as const) {
    await tap(t(`${list}.title`))
    await stop(list, showing)
    await back()
  }
  await app.openSheet('Reading')
  await stop('folder-sheet', t('folders.forAll'))
  await app.choose(t('common.rename'))
  await stop('rename', t('common.save'))
  await app.choose(t('common.cancel'))
  await app.openSheet(PODCAST)
  await app.choose(t('feedSettings.title'))
  await stop('feed-settings', t('feedSettings.health'))
  await back()

  await app.tab(t('add.podcasts')).tap()
  await stop('podcasts', t('podcasts.shows'))
  await tap(t('upNext.title'))
  await stop('upNext', /thunder/)
  await back()

  await openTab('starred')
  await stop('starred', /wind farm/)
  await rowOptions(/wind farm/)
  await app.choose(t('mutes.add'))
  await stop('mute', t('mutes.field'))
  await app.field(t('mutes.field')).fill('oranges')
  await app.choose(t('mutes.mute'))
  await rowOptions(/wind farm/)
  await app.choose(t('list.select'))
  await stop('selection', t('item.unstar'))
  await back()
  await app.tab(t('highlights.title')).tap()
  await stop('highlights', /night train/)
  await openTab('feeds')
  await tap(t('search.title'))
  await stop('search-empty', t('search.start'))
  await app.field(t('search.field')).fill('moon')
  await stop('search', /birch/)
  await dev.set({ connection: 'cellular' })
  await rowOptions(/month of the Moon/)
  await app.choose(t('downloads.download'))
  await back()
  await openTab('downloads')
  await stop('downloads-waiting', t('downloads.cancelAll'))
  await tap(t('downloads.now'))
  await expect(app.button(t('downloads.cancel'))).toHaveCount(0)
  await stop('downloads', t('downloads.deleteAll'))

  await dev.set({ connection: 'offline' })
  await openTab('settings')
  await stop('settings', t('common.offline'))
  await tap(new RegExp(`^${t('settings.language')}`))
  await stop('languages', 'Deutsch')
  await app.choose(t('common.cancel'))
  await tap(new RegExp(`^${t('mutes.title')}`))
  await stop('muted', 'oranges')
  await back()
  await tap(new RegExp(`^${t('about.title')}`))
  await stop('about', t('about.tagline'))
}

/** Waits until the screen has stopped moving and loading. */
async function untilStill(page: Page): Promise<void> {
  let last = ''
  const isUnchanged = async (): Promise<boolean> => last === (last = (await page.screenshot()).toString('base64'))
  await expect.poll(isUnchanged, { intervals: [250] }).toBe(true)
}
