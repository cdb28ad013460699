import { HOUR, SECOND } from '@/src/utils/time'

import type { Traits } from './traits'

const NEW_ISSUE_AFTER = 12 * HOUR

/** For two entries of one document that have the same guid. */
export function areDifferentStories(a: Traits, b: Traits): boolean {
  if (differ(a, b, 'title')) return differ(a, b, 'date', 'link', 'text', 'audio') || !agree(a, b, 'date', 'link', 'text', 'audio')
  return differ(a, b, 'date') && differ(a, b, 'audio')
}

/**
 * Whether an entry is an edit of an earlier one with the same key, or a new story in its place, where that key is a link or a guid
 * that several stories use. A link is fixed when the feed gives it to one story after another.
 */
export function isEdit(before: Traits, after: Traits, link: 'own' | 'perhapsFixed' | 'fixed'): boolean {
  const isRetitled = differ(before, after, 'title')
  const isNewIssue = isRedated(before, after)
  if (link === 'own' && agree(before, after, 'link')) return !(isNewIssue && isRetitled && !agree(before, after, 'text'))
  if (isRetitled) return link === 'perhapsFixed' && !areDifferentStories(before, after)
  if (agree(before, after, 'date')) return true
  return !isNewIssue && !differ(before, after, 'link', 'audio') && !(differ(before, after, 'date') && differ(before, after, 'text'))
}

/** An entry with no date, link or audio. */
export function isBareNote({ date, link, audio }: Traits): boolean {
  return !date && !link && !audio
}

/** Whether the date has moved too far for an edit to have bumped it. */
export function isRedated(before: Traits, after: Traits): boolean {
  return differ(before, after, 'date') && Math.abs(Number(after.date) - Number(before.date)) * SECOND >= NEW_ISSUE_AFTER
}

/** The links that stand for more than one story. */
export function fixedLinks(entries: Traits[]): string[] {
  const contents = new Map(entries.map((traits) => [traits.link, contentOf(traits)]))
  return entries.filter((traits) => contents.get(traits.link) !== contentOf(traits)).map(({ link }) => link)
}

/** The same for two entries that differ only in their title, if they hold anything else. */
export function contentOf({ title, date, link, audio, text }: Traits): string {
  return date || audio || text ? [date, link, audio, text].join() : [link, title].join()
}

export function differ(a: Traits, b: Traits, ...names: (keyof Traits)[]): boolean {
  return names.some((name) => a[name] && b[name] && a[name] !== b[name])
}

function agree(a: Traits, b: Traits, ...names: (keyof Traits)[]): boolean {
  return names.some((name) => a[name] && a[name] === b[name])
}
