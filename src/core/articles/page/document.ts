import type { PageLook } from '@/src/types/page'

import { directionOf } from '@/src/utils/direction'
import { element, type HtmlElement, renderHtml } from '../tree'
import type { Layout } from './layout'
import script from './script.json'
import { lookRules, RULES } from './style'

export interface Heading {
  title: string
  /** The feed's, which gives way to the page's own standfirst. */
  subtitle: string | null
  source: string
  /** Author, date and reading time, already translated. */
  byline: string[]
  /** The article's language, as its feed gives it. */
  language: string | null
  interfaceLanguage: string
  /** What screen readers call a picture that has no description. */
  pictureLabel: string
}

const POLICY = `default-src 'none'; script-src '${script.hash}'; img-src http: https: data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`
const HEADLINE_STEPS = [
  { longerThan: 130, size: 'longest' },
  { longerThan: 65, size: 'long' }
]

/** The Reader's whole document. Only our own script can run in it. */
export function pageDocument(layout: Layout, heading: Heading, look: PageLook): string {
  const page = {
    lang: languageTag(heading.interfaceLanguage),
    dir: look.direction === 'rtl' ? 'rtl' : 'ltr',
    'data-picture-label': heading.pictureLabel
  }
  const lang = languageTag(heading.language)
  return `<!DOCTYPE html>
${openingTag(element('html', page))}
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
${renderHtml([element('title', {}, [heading.title])])}
<style id="look">${lookRules(look)}</style>
<style>${layout.rules}${RULES}</style>
<script>${script.source}</script>
</head>
<body><main>${layout.lead}${renderHtml([header(layout, heading, lang)])}<div class="offer above"></div>\
${openingTag(element('article', { lang }))}${layout.text}</article><div class="offer below"></div></main></body>
</html>`
}

function header({ hasHeadline, standfirst }: Layout, heading: Heading, lang?: string): HtmlElement {
  const { title, source, byline } = heading
  const subtitle = standfirst ?? heading.subtitle
  const isolated = (text: string): HtmlElement => element('bdi', {}, [text])
  const size = HEADLINE_STEPS.find(({ longerThan }) => widthOf(title) > longerThan)?.size
  return element('header', { dir: directionOf(title), class: hasHeadline ? undefined : 'untitled' }, [
    element('p', { class: 'source', ...(!hasHeadline && { role: 'heading', 'aria-level': '1' }) }, [isolated(source)]),
    hasHeadline ? element('h1', { lang, class: size, 'data-p': '-1' }, [title]) : '',
    subtitle
      ? element('p', { lang, class: 'subtitle', dir: directionOf(subtitle), 'data-p': standfirst ? '0' : undefined }, [subtitle])
      : '',
    element(
      'p',
      { class: 'byline' },
      byline.map((fact) => element('span', {}, [isolated(fact)]))
    )
  ])
}

/** In Latin letters. Chinese, Japanese and Korean characters are twice as wide. */
function widthOf(text: string): number {
  return text.length + (text.match(/[\u3000-\ud7af]/g)?.length ?? 0)
}

function languageTag(declared: string | null): string | undefined {
  return /^[a-z]{2,3}(-[a-z\d]{2,8})*$/i.exec(declared?.trim().replaceAll('_', '-') ?? '')?.[0]
}

function openingTag(node: HtmlElement): string {
  return renderHtml([node]).slice(0, -`</${node.tag}>`.length)
}
