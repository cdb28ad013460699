import { DAY, HOUR, MINUTE } from '@/src/utils/time'

/** The checks on what is fetched, who is blamed and what is announced. */
export const NETWORK_CHECKS = {
  'all that a feed delivers is stored'({ model, world, before, after, wasCalm }) {
    const known = new Set([...before.items, ...after.items].map(({ word }) => word))
    const sites = wasCalm ? [...world.delivered].filter(({ name }) => !model.mayBeSubscribed(name, false)) : []
    return sites.flatMap(({ stories }) => stories).filter(({ word }) => !known.has(word) && !model.pruned.has(word))
  },

  'no feed is left overdue'({ name, phone, world, after, wasCalm }) {
    const { clock, network, web } = phone.device
    if (!['open', 'backgroundRun'].includes(name) || !wasCalm || network.get() !== 'wifi' || web.internet !== 'working') return []
    // How much time passed before a clock was set back cannot be known.
    if (clock.now() < clock.trueTime()) return []
    return after.feeds.filter((feed) => {
      const { askedAt, isDown } = world.sites.find((site) => site.name === feed.site)
      return !feed.deleted && clock.trueTime() - askedAt > (isDown || feed.failures > 0 ? DAY : HOUR) + 5 * MINUTE
    })
  },

  'nothing is blamed for the phone’s connection'({ phone, world, before, after }) {
    const failuresBefore = new Map(before.feeds.map(({ id, failures }) => [id, failures]))
    const feeds = after.feeds.filter(({ id, site, failures }) => failures > (failuresBefore.get(id) ?? 0) && !world.failed.has(site))
    return [
      ...feeds.filter(({ lastError }) => JSON.parse(lastError).code !== 'diskFull'),
      ...phone.device.sql.raw.all("SELECT * FROM transfers WHERE error ->> 'code' IN ('unreachable', 'timeout', 'cutShort')")
    ]
  },

  'the notification counts only unseen news, and sounds for it once'({ model: { news }, phone, before, after, arrived, wasCalm }) {
    const notifying = before.feeds.filter(({ notify, deleted }) => notify && !deleted).map(({ site }) => site)
    const fresh = arrived.filter(({ site }) => notifying.includes(site))
    for (const { word } of fresh) news.unseen.add(word)
    news.untold += fresh.length
    // On screen it makes no sound, and may only be correcting its count.
    const wrong = phone.notifications.filter(({ count, onScreen }) => count > news.unseen.size || (!onScreen && --news.untold < 0))
    if (wasCalm && phone.notifications.length > 0) news.untold = 0
    const { onScreen, notifier } = phone.device
    if (!wasCalm || !phone.app || !onScreen.get()) return wrong
    const left = after.items.filter(({ word, read }) => news.unseen.has(word) && !read).length
    return notifier.showing > left ? [...wrong, { showing: notifier.showing, left }] : wrong
  },

  'nothing downloads on cellular with Wi-Fi-only on': ({ phone }) =>
    phone.downloads.filter(({ connection, wifiOnly }) => wifiOnly && connection !== 'wifi')
}
