import type { TFunction } from 'i18next'

import type { Problem, ProblemCode } from '@/src/types/records'
import { siteName } from '@/src/utils/address'
import { DAY, HOUR, MINUTE } from '@/src/utils/time'

const CONNECTION_PROBLEMS: ProblemCode[] = [
  'offline',
  'unreachable',
  'timeout',
  'tooSlow',
  'status',
  'busy',
  'askedToWait',
  'interrupted',
  'tooManyRedirects',
  'cutShort'
]
const STATUS_KEYS: Record<number, 'forbidden' | 'missing' | undefined> = { 403: 'forbidden', 404: 'missing', 410: 'missing' }

export interface Format {
  number(value: number): string
  bytes(count: number): string
  /** As on a player: 3:07, or 1:03:07. */
  timer(seconds: number): string
  /** Rounded and in words: 1 h 3 min. */
  duration(seconds: number): string
  date(time: number): string
  dateAndTime(time: number): string
  /** With its weekday. */
  day(time: number): string
  month(time: number): string
  /** How long ago, or past a week the date. */
  ago(time: number, now: number): string
  reason(problem: Problem): string
  /** A headline, with the reason on a second line where the headline is a general one. */
  problem(problem: Problem): { title: string; detail?: string }
}

/** Making an Intl formatter is slow on phones, so make one Format for a language and keep it. */
export function createFormat(t: TFunction, language: string): Format {
  const numbers = new Intl.NumberFormat(language)
  const twoDigits = new Intl.NumberFormat(language, { minimumIntegerDigits: 2 })
  const dateStyle = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short', ...options })
  const [days, years, moments] = [dateStyle({}), dateStyle({ year: 'numeric' }), dateStyle({ hour: 'numeric', minute: '2-digit' })]
  let weekdays: Intl.DateTimeFormat | undefined
  let months: Intl.DateTimeFormat | undefined

  function reason({ code, value = 0, origin }: Problem): string {
    if (origin && code === 'needsLogin') return t('add.loginFor', { site: siteName(origin) })
    if (origin) return factLine(siteName(origin), reason({ code, value }))
    if (code === 'askedToWait') return t('problems.askedToWait', { time: moments.format(value) })
    return t(`problems.${(code === 'status' && STATUS_KEYS[value]) || code}`, { value })
  }

  return {
    reason,
    problem: (problem) =>
      CONNECTION_PROBLEMS.includes(problem.code)
        ? { title: t('problems.couldNotReach'), detail: reason(problem) }
        : { title: reason(problem) },
    number: (value) => numbers.format(value),
    date: (time) => years.format(time),
    dateAndTime: (time) => moments.format(time),
    day: (time) => (weekdays ??= dateStyle({ weekday: 'long', month: 'long' })).format(time),
    // Rows are grouped by the months of this calendar, whichever the language uses.
    month: (time) => (months ??= new Intl.DateTimeFormat(`${language}-u-ca-gregory`, { month: 'long', year: 'numeric' })).format(time),

    bytes(count) {
      const power = count < 1000 * 1024 ? 1 : count < 1000 * 1024 ** 2 ? 2 : 3
      // Cache limits are round numbers of megabytes, which should read as round gigabytes.
      const exact = power === 3 ? count / 1024 ** 2 / 1000 : count / 1024 ** power
      const value = power > 1 && exact < 100 ? Math.round(exact * 10) / 10 : Math.ceil(exact)
      return t(`units.${(['kilobytes', 'megabytes', 'gigabytes'] as const)[power - 1]}`, { value })
    },

    timer(seconds) {
      const whole = Math.max(0, Math.floor(seconds))
      const [first, ...rest] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60].slice(whole < 3600 ? 1 : 0)
      return [numbers.format(first), ...rest.map((part) => twoDigits.format(part))].join(':')
    },

    duration(seconds) {
      if (seconds < 59.5) return t('units.seconds', { value: Math.max(0, Math.round(seconds)) })
      const total = Math.round(seconds / 60)
      const [hours, minutes] = [Math.floor(total / 60), total % 60]
      return [hours && t('units.hours', { value: hours }), minutes && t('units.minutes', { value: minutes })].filter(Boolean).join(' ')
    },

    ago(time, now) {
      const age = now - time
      if (age < MINUTE) return t('units.justNow')
      if (age < HOUR) return t('units.minutesAgo', { count: Math.floor(age / MINUTE) })
      if (age < DAY) return t('units.hoursAgo', { count: Math.floor(age / HOUR) })
      if (age < 7 * DAY) return t('units.daysAgo', { count: Math.floor(age / DAY) })
      return (age < 300 * DAY ? days : years).format(time)
    }
  }
}

/** Joins short facts into a line. Each is isolated, so that text in another direction cannot reorder its neighbours. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  return facts.flatMap((fact) => (fact ? `\u2068${fact}\u2069` : [])).join(' · ')
}
