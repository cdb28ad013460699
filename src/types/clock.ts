import type { Clock } from './device'

/** The device's clock, with its large jumps doubted until a server agrees. `now` is the later of the two readings. */
export interface CheckedClock extends Clock {
  /** The time to delete by. */
  trustedNow(): number
  /** The time to date items by. On the app's first run nothing speaks for the device's clock, so one server is enough to overrule it. */
  likeliestNow(): number
  /** Takes the time by the clock of a server that has just answered. */
  compareWith(url: string, time: number): void
  /** Stores the reading, so that the next run can tell a jump too. */
  save(): Promise<void>
}
