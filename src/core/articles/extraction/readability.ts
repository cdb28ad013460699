import { Readability } from '@mozilla/readability'
import { parseHTML } from 'linkedom'

import { escapeHtml } from '@/src/core/parsing/text'

import type { HtmlNode } from '../tree'
import { outlineOf } from './outline'

/** Readability cannot be interrupted, so it is not started on many times the markup of a long article. */
const MOST_EFFORT = 600_000

/** What Readability takes for the article. Empty when it finds none. */
export function findArticle(body: HtmlNode[], title: string): HtmlNode[] {
  const { html, effort, fill } = outlineOf(body)
  if (effort > MOST_EFFORT) return []
  try {
    const { document } = parseHTML(`<html><head><title>${escapeHtml(title)}</title></head><body>${html}</body></html>`)
    return new Readability(document, { keepClasses: true, disableJSONLD: true, serializer: fill }).parse()?.content ?? []
  } catch {
    return []
  }
}
