import { DAY, SECOND } from '@/src/utils/time'

export const KEEP_READ_DAYS = 7
const LATELY = 30 * DAY
const EXPLAINED = [
  'offline',
  'interrupted',
  'status',
  'busy',
  'askedToWait',
  'notFeed',
  'cutShort',
  'needsDownload',
  'nextNeedsDownload',
  'pastEnd',
  'diskFull'
]

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index)
const isWithin = (span, time, { phone }) => time > phone.device.clock.trueTime() - span

/** The stories whose mark has a value that the user did not give it. */
const withWrong = (mark, { model, after }) => after.items.filter((item) => !model.marksOf(item.word)[mark].includes(item[mark]))

/** The stories that have gone while their feed stayed. */
const prunedIn = ({ model, gone }) => gone.filter(({ site }) => !model.mayBeSubscribed(site, false))

/** The stories that have gone though a mark of theirs was not the one that lets them go. Deleting a feed spares only stars. */
const goneWithout = (mark, value, step) =>
  (mark === 'starred' ? step.gone : prunedIn(step)).filter(({ word }) => !step.model.marksOf(word)[mark].includes(value))

function isLatelyBegun({ word }, step) {
  const { position, progress } = step.model.marksOf(word)
  return !(position.includes(0) && progress.includes(0)) && isWithin(LATELY, step.model.leftOffAt.get(word), step)
}

/** Each check gives what is wrong after a step. */
export const CHECKS = {
  'no star is lost': (step) => [...withWrong('starred', step), ...goneWithout('starred', 0, step)],
  'no unread item is lost': (step) => [...withWrong('read', step).filter(({ read }) => read), ...goneWithout('read', 1, step)],
  'played changes only by playing or by hand': (step) => withWrong('played', step),
  'no place is lost': (step) => [
    ...withWrong('position', step),
    ...withWrong('progress', step),
    ...prunedIn(step).filter((item) => isLatelyBegun(item, step))
  ],
  'Up next is kept': (step) => [...withWrong('queued', step), ...goneWithout('queued', 0, step)],

  'no saved link is lost': ({ model, phone }) =>
    [...model.savedLinks].filter((id) => !phone.device.sql.raw.get('SELECT 1 FROM states WHERE id = ? AND starred', [id])),

  'nothing read returns unread': (step) => [
    ...withWrong('read', step).filter(({ read }) => !read),
    ...step.arrived.filter(({ word }) => step.model.pruned.has(word))
  ],

  'nothing is pruned early': (step) =>
    prunedIn(step).filter(({ word, publishedAt }) =>
      [publishedAt, step.model.openedAt.get(word)].some((time) => isWithin(KEEP_READ_DAYS * DAY, time, step))
    ),

  'an episode stays while its feed offers it'(step) {
    const offered = step.world.sites.flatMap(({ stories }) => stories).flatMap(({ word, audio }) => (audio ? word : []))
    return prunedIn(step).filter(({ word, enclosureUrl }) => enclosureUrl && offered.includes(word))
  },

  'no subscription is lost': ({ model, world, after }) =>
    world.sites.flatMap(({ name }) => {
      const isSubscribed = after.feeds.some(({ site, deleted }) => site === name && !deleted)
      return model.mayBeSubscribed(name, isSubscribed) ? [] : name
    }),

  'nothing is duplicated': ({ after }) => repeatsIn([...after.items.map(({ word }) => word), ...after.feeds.map(({ site }) => site)]),

  'nothing is misdated': ({ world, arrived }) =>
    arrived.filter(({ word, publishedAt }) => Math.abs(world.stories.get(word).date - publishedAt) >= SECOND),

  'no download that is unread or held goes unasked'(step) {
    const { model, before, after } = step
    const kept = new Map(after.items.map(({ word, paths }) => [word, paths.length]))
    return before.items.filter((item) => {
      const { read, played, starred, queued } = model.marksOf(item.word)
      const isDone = read.includes(1) && queued.includes(0) && !isLatelyBegun(item, step) && (!item.packed || played.includes(1))
      const mayGo = starred.includes(0) && (isDone || (read.includes(1) && step.name === 'pack') || model.mayBeSubscribed(item.site, false))
      const wasAsked = model.deletedDownloads.has(item.word) || model.deletedWhileFull.has(item.id)
      return !mayGo && !wasAsked && (kept.get(item.word) ?? 0) < item.paths.length
    })
  },

  'every error has an explanation': ({ phone }) =>
    phone.errors.filter(({ problem }) => !EXPLAINED.includes(problem?.code)).map(({ stack }) => stack)
}
