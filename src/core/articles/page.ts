import { openingWords } from '@/src/core/parsing/text'
import { webAddress } from '@/src/utils/address'
import { MEGABYTE } from '@/src/utils/limits'

import { directionOf } from './direction'
import { copyOf, splitLead } from './lead'
import { type Article, sanitizeArticle } from './sanitize'
import { type PageLook, styleSheet } from './style'
import { markWideTables } from './tables'
import { withTimestampLinks } from './timestamps'
import { element, elementsOf, type HtmlElement, type HtmlNode, parseHtml, renderHtml, replaceElements, textOf } from './tree'

export type { PageLook }

export interface PageContent {
  title: string
  source: string
  /** Author, date and reading time, already translated. */
  byline: string[]
  language: string | null
  pictureUrl: string | null
  article: Article
  /** The `data:` URI to show for an image's address. */
  localImages: ReadonlyMap<string, string>
  /** Whether other images may be requested. */
  remoteImages: boolean
  /** These are an episode's notes: times become links, and the picture is its square artwork. */
  timestamps: boolean
  durationSec?: number | null
}

/** Each repeat of a stored image is written out in full, so thousands of them could fill the memory. */
const ROOM_FOR_REPEATS = 4 * MEGABYTE

/** The Reader's whole document, in which no script can run. */
export function buildPage(content: PageContent, look: PageLook): string {
  const imageSources = content.remoteImages ? 'http: https: data:' : 'data:'
  const main = element('main', { lang: content.language ?? undefined }, withShownImages(layOut(content, look), content))
  return `<!DOCTYPE html>
<html dir="${look.direction === 'rtl' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src ${imageSources}; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
${renderHtml([element('title', {}, [content.title])])}
<style>${styleSheet(look)}</style>
</head>
<body>${renderHtml([main])}</body>
</html>`
}

function layOut(content: PageContent, look: PageLook): HtmlNode[] {
  // A stored article may have come from a backup file, so it passes the gate again.
  const nodes = parseHtml(sanitizeArticle(content.article.html, '').html)
  markWideTables(nodes, look.textSize)
  const { pictureUrl } = content
  const text = (children: HtmlNode[]): HtmlElement => element('div', { class: 'text' }, children)
  if (content.timestamps) {
    const artwork = pictureUrl && !copyOf(pictureUrl, nodes) ? [element('img', { src: pictureUrl, alt: '', class: 'artwork' })] : []
    return [headline(content, artwork), text(withTimestampLinks(nodes, content.durationSec))]
  }
  const { lead, body } = splitLead(nodes, pictureUrl, (url) => shownSource(url, content) !== null)
  return [lead.length > 0 ? element('figure', { class: 'lead' }, lead) : '', headline(content, []), text([...body, ...hoverText(body)])]
}

/** A comic keeps its last line in the picture's title, which nobody can hover over on a phone. */
function hoverText(nodes: HtmlNode[]): HtmlNode[] {
  const [picture, other] = elementsOf(nodes, 'img')
  const title = picture?.attributes.title
  return title && !other && !textOf(nodes).trim() ? [element('figcaption', { dir: directionOf(title) }, [title])] : []
}

/** A post with no title is listed under its opening words, which need no headline as well. */
function isOpeningOf({ html }: Article, title: string): boolean {
  const opening = openingWords(html, title.length + 100)
  return title.endsWith('…') ? opening.startsWith(title.slice(0, -1)) : opening === title
}

function headline({ title, source, byline, article }: PageContent, artwork: HtmlNode[]): HtmlElement {
  const isolated = (text: string): HtmlElement => element('bdi', {}, [text])
  const parts = byline.filter(Boolean).flatMap((part, index) => [index > 0 ? ' · ' : '', isolated(part)])
  return element('header', { dir: directionOf(title) }, [
    ...artwork,
    element('p', { class: 'source' }, [isolated(source)]),
    isOpeningOf(article, title) ? '' : element('h1', {}, [title]),
    element('p', { class: 'byline' }, parts)
  ])
}

function withShownImages(nodes: HtmlNode[], content: PageContent): HtmlNode[] {
  const shown = new Set<string>()
  let room = ROOM_FOR_REPEATS
  return replaceElements(nodes, ({ tag, attributes }) => {
    if (tag !== 'img') return null
    const { src: url = '', alt = '' } = attributes
    const src = shown.has(url) && room < 0 ? null : shownSource(url, content)
    if (!src) return attributes.class === 'emoji' || !alt.trim() ? [alt] : [element('span', { class: 'missing', dir: 'auto' }, [alt])]
    if (shown.has(url)) room -= src.length
    shown.add(url)
    return [element('img', { ...attributes, src, alt })]
  })
}

function shownSource(url: string, { localImages, remoteImages }: PageContent): string | null {
  const local = localImages.get(url) ?? url
  if (local.startsWith('data:')) return local
  return remoteImages ? webAddress(url) : null
}
