const CLOCK = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:\.\d+)?)$/
const UNITS = /^(?:pt)?(?:(\d+) ?h[a-z]*,? ?)?(?:(\d+) ?m[a-z]*[.,]? ?)?(?:(\d+) ?s[a-z]*)?$/i

/** Seconds, with their fraction, from `90`, `1:30`, `0:01:30.5` or `1 min 30 s`. */
export function parseSeconds(text: string): number | null {
  const parts = CLOCK.exec(text.trim()) ?? UNITS.exec(text.trim())
  if (!parts || !(parts[1] || parts[2] || parts[3])) return null
  const seconds = (Number(parts[1] ?? 0) * 60 + Number(parts[2] ?? 0)) * 60 + Number(parts[3] ?? 0)
  return seconds <= Number.MAX_SAFE_INTEGER ? seconds : null
}

/** Whole seconds. */
export function parseDuration(text: string): number | null {
  const seconds = parseSeconds(text)
  return seconds === null ? null : Math.round(seconds)
}
