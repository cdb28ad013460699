import type { Chapter } from '@/src/types/records'

import type { Episode } from './types'

/** Every line is recorded into a slot of this length, so all times follow from the script. */
export const LINE_SECONDS = 6

export const linesOf = (script: Episode['script']): string[] => script.flatMap(({ lines }) => lines)
export const secondsOf = (script: Episode['script']): number => linesOf(script).length * LINE_SECONDS

export function chaptersOf(script: Episode['script']): Chapter[] {
  return script.map(({ title }, index) => ({ title, startSec: secondsOf(script.slice(0, index)) }))
}

/** As `00:00:18.000`. */
export function timestamp(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 23)
}
