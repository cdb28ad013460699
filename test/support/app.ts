import { getFeed } from '@/src/core/db/feeds'
import { createRuntime } from '@/src/core/services'

import { createFakeDevice } from '../fakes/device'
import { rss } from './samples'

export const FEED_URL = 'https://site.example/feed.xml'
export const ALL = { kind: 'all' }
export const listOf = (changes) => ({ scope: ALL, sort: 'dateDesc', ...changes })

/** The real services on a fake device, with shorthands for what most tests do. */
export async function startApp(device = createFakeDevice()) {
  const runtime = createRuntime(device)
  const services = await runtime.services()

  async function itemsOf(source) {
    const items = []
    let cursor = null
    do {
      const page = await services.library.page(source, cursor)
      items.push(...page.items)
      cursor = page.next
    } while (cursor)
    return items
  }

  const items = (list) => itemsOf(listOf(list))

  return {
    ...services,
    runtime,
    device,
    items,
    titles: async (list) => (await items(list)).map(({ title }) => title),
    item: async (guid) => (await items()).find((item) => item.guid === guid),
    search: (typed) => items({ scope: { kind: 'library' }, text: typed }),
    feed: (id) => getFeed(services.db, id),

    async subscribe(entries, { url = FEED_URL, channel, ...options } = {}) {
      device.web.serve(url, rss(entries, channel))
      return services.subscriptions.subscribe(await services.subscriptions.preview(url), options)
    },

    /** Replaces a feed's document and refreshes. */
    async publish(entries, { url = FEED_URL, channel } = {}) {
      device.web.serve(url, rss(entries, channel))
      await services.scheduler.refresh(ALL)
    }
  }
}
