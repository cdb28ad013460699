import { parseHTML } from 'linkedom'

import { pageDocument } from '@/src/core/articles/page/document'
import { layOut } from '@/src/core/articles/page/layout'
import { sanitizeArticle } from '@/src/core/articles/sanitize'

export const ADDRESS = 'https://harbour.example/news/tides'

export const LOOK = {
  colors: { background: '#fafdfc', text: '#191c1c', muted: '#3f4949', accent: 'rgb(0, 105, 110)', raised: '#e9efef', rule: '#bec8c9' },
  dark: false,
  textSize: 18,
  lineHeight: 1.6,
  insets: { top: 64, bottom: 56 },
  font: 'sans',
  direction: 'ltr'
}

export const sanitize = (html) => sanitizeArticle(html, ADDRESS)

/** Paragraphs of 25 words each. */
export function story(paragraphs) {
  const sentence = 'the tide came in early, and the crews, who had waited since dawn, carried their nets down to the boats without a word.'
  return Array.from({ length: paragraphs }, (_, index) => `<p>Day ${index + 1}: ${sentence}</p>`).join('')
}

export async function page({ body = story(3), look = {}, shape = {}, ...given } = {}) {
  const facts = {
    title: 'The early tide',
    source: 'Harbour News',
    byline: [],
    language: null,
    interfaceLanguage: 'en',
    pictureUrl: null,
    ...given
  }
  const layout = await layOut({ ...facts, article: sanitize(body), shape: { kind: 'whole', commentsUrl: null, ...shape } }, async () => {})
  const html = pageDocument(layout, facts, { ...LOOK, ...look })
  return {
    html,
    minutes: layout.minutes,
    select: (selector, attribute) => select(html, selector, attribute),
    /** The addresses that each matching picture can be had from. */
    pictures: (selector) => select(html, selector, 'data-picture').map((index) => layout.pictures[index])
  }
}

/** An attribute of each matching element, or its text when none is named. */
export function select(html, selector, attribute) {
  const { document } = parseHTML(html.startsWith('<!DOCTYPE') ? html : `<html><body>${html}</body></html>`)
  return [...document.querySelectorAll(selector)].map((element) => (attribute ? element.getAttribute(attribute) : element.textContent))
}
