import type { Db } from '@/src/core/db/database'
import { readNote, writeNote } from '@/src/core/db/notes'
import type { CheckedClock } from '@/src/types/clock'
import type { Clock } from '@/src/types/device'
import { hostOf } from '@/src/utils/address'
import { DAY, HOUR } from '@/src/utils/time'

const isPlausibleStep = (ms: number): boolean => ms > -DAY && ms < 3 * DAY

export async function createCheckedClock(db: Db, clock: Clock): Promise<CheckedClock> {
  let saved = await readNote(db, 'clock')
  let { shown, trusted } = saved ?? { shown: clock.now(), trusted: clock.now() }
  let disagreeingServer: { host: string; offset: number } | undefined
  let isUnproven = !saved

  function trustedNow(): number {
    const step = clock.now() - shown
    shown += step
    if (isPlausibleStep(step)) trusted += step
    if (Math.abs(shown - trusted) < DAY) trusted = shown
    return trusted
  }

  return {
    after: (ms, callback) => clock.after(ms, callback),
    yieldToScreen: () => clock.yieldToScreen(),
    trustedNow,
    likeliestNow: () => (isUnproven && disagreeingServer ? clock.now() + disagreeingServer.offset : trustedNow()),
    now: () => Math.max(trustedNow(), shown),

    compareWith(url, time) {
      const offset = time - clock.now()
      isUnproven &&= Math.abs(offset) >= DAY
      const lag = time - trustedNow()
      if (Math.abs(offset) < DAY) return void (trusted = shown)
      // The time that passed before the device's clock jumped is missing from the trusted time.
      if (trusted !== shown && isPlausibleStep(lag)) return void (trusted = Math.max(trusted, time))
      if (Math.abs(lag) < DAY) return
      // A server's clock can be wrong too, so it takes two to overrule the device.
      if (disagreeingServer && disagreeingServer.host !== hostOf(url) && Math.abs(offset - disagreeingServer.offset) < HOUR) trusted = time
      disagreeingServer = { host: hostOf(url), offset }
    },

    async save() {
      const reading = { trusted: trustedNow(), shown }
      if (saved && Math.abs(reading.trusted - saved.trusted) + Math.abs(shown - saved.shown) < HOUR) return
      await writeNote(db, 'clock', reading)
      saved = reading
    }
  }
}
