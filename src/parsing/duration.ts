const CLOCK = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:\.\d+)?)$/
const UNITS = /^(?:pt)?(?:(\d+) ?h[a-z]*,? ?)?(?:(\d+) ?m[a-z]*[.,]? ?)?(?:(\d+) ?s[a-z]*)?$/i

/** Seconds, with their fraction, from `90`, `1:30`, `0:01:30.5` or `1 min 30 s`. */
export function parseSeconds(text: string): number | null {
  const parts = (CLOCK.exec(text.trim()) ?? UNITS.exec(text.trim()))?.slice(1)
  if (!parts?.some(Boolean)) return null
  const seconds = parts.reduce((sum, part = '0') => sum * 60 + Number(part), 0)
  return seconds <= Number.MAX_SAFE_INTEGER ? seconds : null
}

/** Whole seconds. */
export function parseDuration(text: string): number | null {
  const seconds = parseSeconds(text)
  return seconds === null ? null : Math.round(seconds)
}
