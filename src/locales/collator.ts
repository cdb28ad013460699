export type Compare = (one: string, other: string) => number

let current: { language: string; compare: Compare } | undefined

/** Alphabetical order in a language, ignoring case, with "Part 2" before "Part 10". Making a collator is slow, so one is kept. */
export function alphabetical(language: string): Compare {
  if (current?.language !== language)
    current = { language, compare: new Intl.Collator(language, { sensitivity: 'accent', numeric: true }).compare }
  return current.compare
}
