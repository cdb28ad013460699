import { DAY } from '@/src/utils/time'

export const KEEP_READ_DAYS = 7
const EXPLAINED = ['offline', 'unreachable', 'status', 'busy', 'notFeed', 'cutShort', 'needsDownload', 'diskFull']

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index)

/** The stories whose mark has a value that the user did not give it. */
const withWrong = (mark, { model, after }) => after.items.filter((item) => !model.marksOf(item.word)[mark].includes(item[mark]))

/** The stories that have gone though a mark of theirs was not the one that lets them go. Deleting a feed spares only stars. */
const goneWithout = (mark, value, { model, gone }) =>
  gone.filter(({ word, site }) => !model.marksOf(word)[mark].includes(value) && (mark === 'starred' || !model.mayBeSubscribed(site, false)))

/** Each check gives what is wrong after a step. */
export const CHECKS = {
  'no star is lost': (step) => [...withWrong('starred', step), ...goneWithout('starred', 0, step)],
  'no unread item is lost': (step) => [...withWrong('read', step).filter(({ read }) => read), ...goneWithout('read', 1, step)],
  'no position is lost': (step) => [
    ...withWrong('position', step),
    ...goneWithout('position', 0, step).filter(({ leftOffAt }) => leftOffAt > step.phone.device.clock.now() - 30 * DAY)
  ],
  'Up next is kept': (step) => [...withWrong('queued', step), ...goneWithout('queued', 0, step)],

  'nothing read returns unread': (step) => [
    ...withWrong('read', step).filter(({ read }) => !read),
    ...step.arrived.filter(({ word }) => step.model.pruned.has(word))
  ],

  'nothing is pruned early': ({ model, gone, phone }) =>
    gone.filter(
      ({ site, publishedAt }) => !model.mayBeSubscribed(site, false) && publishedAt > phone.device.clock.now() - KEEP_READ_DAYS * DAY
    ),

  'no subscription is lost': ({ model, world, after }) =>
    world.sites.flatMap(({ name }) => {
      const isSubscribed = after.feeds.some(({ site, deleted }) => site === name && !deleted)
      return model.mayBeSubscribed(name, isSubscribed) ? [] : name
    }),

  'all that a feed delivers is stored'({ model, world, before, after, wasCalm }) {
    const known = new Set([...before.items, ...after.items].map(({ word }) => word))
    const sites = wasCalm ? [...world.delivered].filter(({ name }) => !model.mayBeSubscribed(name, false)) : []
    return sites.flatMap(({ stories }) => stories).filter(({ word }) => !known.has(word) && !model.pruned.has(word))
  },

  'nothing is duplicated': ({ after }) => repeatsIn([...after.items.map(({ word }) => word), ...after.feeds.map(({ site }) => site)]),

  'nothing is announced twice'({ model: { news }, phone, before, arrived }) {
    const notifying = before.feeds.filter(({ notify, deleted }) => notify && !deleted).map(({ site }) => site)
    const fresh = arrived.filter(({ site }) => notifying.includes(site))
    for (const { word } of fresh) news.unseen.add(word)
    news.untold += fresh.length
    // On screen a notification makes no sound, and may only be correcting its count.
    return phone.notifications.filter(({ count, onScreen }) => count > news.unseen.size || (!onScreen && --news.untold < 0))
  },

  'nothing downloads on cellular with Wi-Fi-only on': ({ phone }) =>
    phone.downloads.filter(({ connection, wifiOnly }) => wifiOnly && connection !== 'wifi'),

  'no unread or starred download goes unasked'({ model, before, after }) {
    const kept = new Set(after.items.flatMap(({ paths }) => paths))
    return before.items.filter(({ word, site, paths }) => {
      const { read, starred } = model.marksOf(word)
      const mayGo = model.deletedDownloads.has(word) || (starred.includes(0) && (read.includes(1) || model.mayBeSubscribed(site, false)))
      return !mayGo && paths.some((path) => !kept.has(path))
    })
  },

  'every error has an explanation': ({ phone }) =>
    phone.errors.filter(({ problem }) => !EXPLAINED.includes(problem?.code)).map(({ stack }) => stack)
}
