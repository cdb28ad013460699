import { DAY, HOUR } from '@/src/utils/time'

import { createFakeDevice } from '../fakes/device'
import { ALL } from '../support/app'
import { createChance } from './chance'
import { CHECKS, KEEP_READ_DAYS } from './checks'
import { createModel, observe } from './model'
import { NETWORK_CHECKS } from './networkChecks'
import { createPhone, PHONE_EVENTS } from './phone'
import { STORAGE_CHECKS } from './storageChecks'
import { createUser, HABITS } from './user'
import { createWorld, WORLD_EVENTS } from './world'

const SEASON = 90 * DAY
const MISHAPS = { kill: 10, suspension: 8, offline: 2, noInternet: 3, cellular: 4, diskFull: 2 }
// A kind of call, and how far into a step a mishap may fall. Statements so outnumber the rest that these need aiming at.
const TARGETS = [
  ...[10, 60, 150, 400].map((reach) => ['database', reach]),
  ['files', 12],
  ['files', 40],
  ['network', 5],
  ['network', 12],
  ['transfer', 4],
  ['notifier', 2]
]
const OWN_EVENTS = ['open', 'backgroundRun', 'wifi', 'clockAhead', 'clockBehind', 'pruned', 'evicted', 'waitedForWifi']

export const ALL_CHECKS = { ...CHECKS, ...NETWORK_CHECKS, ...STORAGE_CHECKS }
export const EVENTS = [...WORLD_EVENTS, ...PHONE_EVENTS, ...Object.keys({ ...HABITS, ...MISHAPS }), ...OWN_EVENTS]

/** Lives through a season, and gives how often each event happened and the first step after which a check failed, if any did. */
export async function simulate(seed, { checks = ALL_CHECKS, ...fault } = {}) {
  const counts = {}
  const note = (event) => void (counts[event] = (counts[event] ?? 0) + 1)
  const [chance, device, model] = [createChance(seed), createFakeDevice(), createModel()]
  const { clock, files, network, onScreen } = device
  const world = createWorld({ chance, clock, note })
  const phone = createPhone({ device, world, chance, note, tamper: fault.tamper })
  const user = createUser({ phone, world, model, chance })
  const trail = []
  let seen = { items: [], feeds: [] }
  let failure = null
  let mounted = null

  function setInternet(works) {
    device.web.internet = works ? 'working' : 'none'
    device.systemSeesInternet.set(works)
  }

  const mishaps = {
    suspension: phone.suspend,
    noInternet: () => setInternet(false),
    kill: () => (phone.kill(), 'killed'),
    offline: () => network.set('offline'),
    cellular: () => network.set('cellular'),
    diskFull: () => void (files.isFull = true)
  }

  function check(name, wasCalm) {
    const [before, after] = [seen, observe(device)]
    const onlyIn = (one, other) => one.items.filter(({ word }) => !other.items.some((item) => item.word === word))
    const step = { name, phone, world, model, wasCalm, before, after, gone: onlyIn(before, after), arrived: onlyIn(after, before) }
    const results = Object.entries(checks).map(([name, find]) => [name, find(step)])
    const broken = results.filter(([, found]) => found.length > 0)
    if (broken.length > 0) failure = { seed, step: trail.length, lastSteps: trail.slice(-8), broken: Object.fromEntries(broken) }

    if (step.gone.some(({ site }) => !model.mayBeSubscribed(site, false))) note('pruned')
    const hadFile = new Set(before.items.flatMap(({ word, paths }) => (paths.length > 0 && !model.deletedDownloads.has(word) ? word : [])))
    if (after.items.some(({ word, paths }) => hadFile.has(word) && paths.length === 0)) note('evicted')
    if (phone.app?.downloads.waitingFor.get() === 'cellular') note('waitedForWifi')

    model.accept(before, (seen = after))
    world.delivered.clear()
    world.failed.clear()
    Object.assign(phone, { downloads: [], notifications: [], errors: [] })
  }

  /** Runs work, perhaps with a mishap at one of its awaits, and checks all once the app is at rest or dead. */
  async function step(name, work, risk = 40) {
    if (failure) return
    let wasCalm = !files.isFull
    trail.push(name)
    // Few steps have an episode in flight, so the first kill of one is aimed for.
    const isAimed = !counts.killInDownload && chance.percent(50)
    const mishap = isAimed ? 'kill' : chance.weighted(MISHAPS)
    function strike() {
      wasCalm = false
      note(mishap)
      trail.push(`${trail.pop()} (${mishap})`)
      return mishaps[mishap]()
    }
    const [kind, reach] = isAimed ? ['transfer', 4] : chance.pick(TARGETS)
    if (chance.percent(risk)) phone.tripwire.arm(kind, chance.below(reach), strike)
    await phone.rest(work().then((outcome) => outcome !== false && note(name)))
    phone.tripwire.disarm()
    fault.afterStep?.(device)
    check(name, wasCalm)
  }

  async function open() {
    onScreen.set(false)
    onScreen.set(true)
    if (!phone.app) await phone.start()
    if (mounted !== phone.app) (mounted = phone.app).scheduler.runInForeground()
  }

  async function backgroundRun() {
    onScreen.set(false)
    if (!phone.app) await phone.start()
    await phone.app.scheduler.runInBackground()
  }

  async function visit() {
    await step('open', open)
    for (let left = 1 + chance.below(6); left > 0 && phone.app; left--) {
      const habit = chance.weighted(HABITS)
      if (chance.percent(20)) world.change()
      await step(habit, async () => {
        const outcome = user[habit](phone.app, seen)
        if (chance.percent(15)) phone.app?.scheduler.refresh(ALL).catch(phone.report)
        return outcome
      })
    }
  }

  await device.settingsStore.set('settings', JSON.stringify({ keepReadDays: KEEP_READ_DAYS, cacheLimitMb: 1 }))
  await step('open', open, 0)
  for (let left = world.sites.length; left > 0; left--) await step('addFeed', () => user.addFeed(phone.app), 0)

  for (const end = clock.trueTime() + SEASON; clock.trueTime() < end && !failure;) {
    clock.jump(HOUR + chance.below(22 * HOUR))
    world.change()
    const years = chance.percent(10) ? chance.pick([1, -1]) : 0
    if (years) note(years > 0 ? 'clockAhead' : 'clockBehind')
    clock.setError(years * 365 * DAY)
    const isAway = network.get() !== 'wifi' || device.web.internet !== 'working'
    if (isAway && chance.percent(40)) await step('wifi', async () => (setInternet(true), network.set('wifi')), 0)
    if (files.isFull && chance.percent(50)) files.isFull = false
    await (chance.percent(55) ? visit() : step('backgroundRun', backgroundRun))
  }
  phone.kill()
  device.sql.raw.close()
  return { counts, failure, steps: trail.length }
}
