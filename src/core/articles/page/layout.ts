import { openingWords } from '@/src/core/parsing/text'
import { runWithPauses, type Steps } from '@/src/utils/steps'

import { directionOf } from '@/src/utils/direction'
import { paragraphsIn, withParagraphs } from '../paragraphs'
import { lengthInWords, readingMinutes } from '../readingTime'
import type { Article } from '../sanitize'
import { renderInSections } from '../sections'
import type { PostShape } from '../shape'
import { splitStandfirst } from '../standfirst'
import { withTimestampLinks } from '../timestamps'
import { element, elementsOf, type HtmlElement, type HtmlNode, parseInSteps, renderHtml, replaceElements, textOf } from '../tree'
import { copyOf, splitLead } from './lead'
import { withOutline } from './outline'
import { type PagePicture, withNumberedPictures } from './pictures'
import { withReadingAids } from './readingAids'
import { withTexMarked } from './tex'

export interface Subject {
  title: string
  pictureUrl: string | null
  /** Already sanitized. */
  article: Article
  shape: PostShape
  /** These are an episode's notes: times become links, and the picture is its square artwork. */
  episode?: { durationSec: number | null; ownUrls: (string | null)[] }
}

/** An article as markup for the Reader's page. Nothing in it depends on the app's look or language. */
export interface Layout {
  lead: string
  /** The page's own, which is paragraph 0. */
  standfirst: string | null
  text: string
  /** Styles that only this article needs. */
  rules: string
  /** The page asks for each by its index, as it comes near. */
  pictures: PagePicture[]
  hasHeadline: boolean
  /** The time that it takes to read, rounded. */
  minutes: number
}

const LONGEST_FOOTER_WORDS = 10
const MOST_LAID_OUT_AT_ONCE = 300_000
/** The browser then lays a paragraph out only as it comes near, or when the page's script asks. */
const LAZY_PARAGRAPHS = 'article p { content-visibility: auto; contain-intrinsic-block-size: auto 10em }'

export async function layOut(subject: Subject, pause: () => Promise<void>): Promise<Layout> {
  const nodes = await runWithPauses(numbered(subject.article.html), pause)
  const { marked, formulas } = withTexMarked(nodes, subject.article.html)
  await pause()
  const rules = formulas.length > 0 ? await runWithPauses((await import('./typeset')).typeset(formulas), pause) : ''
  const layout = await runWithPauses(arranged(marked, subject), pause)
  return { ...layout, rules: layout.text.length > MOST_LAID_OUT_AT_ONCE ? rules + LAZY_PARAGRAPHS : rules }
}

function* numbered(html: string): Steps<HtmlNode[]> {
  const nodes = withParagraphs(yield* parseInSteps(html))
  yield
  paragraphsIn(nodes).forEach(({ attributes }, index) => (attributes['data-p'] = String(index)))
  yield
  return nodes
}

function* arranged(nodes: HtmlNode[], subject: Subject): Steps<Omit<Layout, 'rules'>> {
  const { episode, pictureUrl } = subject
  const hasHeadline = !isOpeningOfText(subject)
  const { standfirst, body: story } = splitStandfirst(nodes)
  const outlined = withOutline(hasHeadline ? withoutRepeats(story, subject) : story)
  yield
  const { lead, body } = withLead(outlined, subject)
  yield
  const pictures: PagePicture[] = []
  const leadHtml = renderHtml(yield* withNumberedPictures(lead, pictures, pictureUrl))
  const illustrated = yield* withNumberedPictures([...body, ...hoverText(body, subject.title)], pictures, pictureUrl)
  let words = 0
  const text = yield* renderInSections(yield* withReadingAids(illustrated), (section) => {
    words += lengthInWords(
      paragraphsIn(section)
        .map((paragraph) => textOf([paragraph]))
        .join(' ')
    )
    return renderHtml(episode ? withTimestampLinks(section, episode.durationSec, episode.ownUrls) : section)
  })
  return { lead: leadHtml, standfirst, text, pictures, hasHeadline, minutes: readingMinutes(words) }
}

function withLead(nodes: HtmlNode[], { pictureUrl, shape, episode }: Subject): { lead: HtmlNode[]; body: HtmlNode[] } {
  if (!pictureUrl) return { lead: [], body: nodes }
  const picture = element('img', { src: pictureUrl })
  const copy = copyOf(pictureUrl, nodes)
  if (episode) return { lead: copy ? [] : [element('figure', { class: 'lead artwork' }, [picture])], body: nodes }
  if (shape.kind === 'social') return { lead: [], body: copy ? nodes : [...nodes, picture] }
  if (shape.kind !== 'video') return splitLead(nodes, picture, copy)
  const lead = element('figure', { class: 'lead video', 'data-button': 'watch' }, [picture])
  return { lead: [lead], body: replaceElements(nodes, (node) => (node === copy ? [] : null)) }
}

/** A post with no title is listed under its opening words, which need no headline as well. */
function isOpeningOfText({ title, article, shape }: Subject): boolean {
  if (shape.kind === 'social') return true
  return title.endsWith('…') && openingWords(article.html, title.length + 100).startsWith(title.slice(0, -1))
}

/** Leaves out a first paragraph that says the headline again, and a last one of links for which the page has buttons. */
function withoutRepeats(nodes: HtmlNode[], { title, shape }: Subject): HtmlNode[] {
  const lettersOf = (text: string): string =>
    text
      .slice(0, 2000)
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, '')
  const hasWords = (paragraph: HtmlElement): boolean => !!textOf([paragraph]).trim()
  function isFooter(paragraph: HtmlElement): boolean {
    const links = elementsOf([paragraph], 'a')
    if (links.at(-1)?.attributes.href !== shape.commentsUrl) return false
    const namesStory = links.length > 1 && [shape.pageUrl, shape.commentsUrl].includes(links[links.length - 2].attributes.href ?? '')
    return namesStory
      ? lengthInWords(textOf([paragraph])) <= LONGEST_FOOTER_WORDS
      : lettersOf(textOf([paragraph])) === lettersOf(textOf(links.slice(-1)))
  }
  const paragraphs = paragraphsIn(nodes)
  const [first, last] = [paragraphs.find(hasWords), paragraphs.findLast(hasWords)]
  if (!first || !last) return nodes
  const repeats = [lettersOf(title) && lettersOf(title) === lettersOf(textOf([first])) ? first : [], isFooter(last) ? last : []].flat()
  const isLeftOut = (node: HtmlElement): boolean => repeats.includes(node) && elementsOf([node], 'img').length === 0
  return repeats.length > 0 ? replaceElements(nodes, (node) => (isLeftOut(node) ? [] : null)) : nodes
}

/** A comic keeps its last line in the picture's title, which nobody can hover over on a phone. */
function hoverText(nodes: HtmlNode[], headline: string): HtmlNode[] {
  const [picture, other] = elementsOf(nodes, 'img')
  const title = picture?.attributes.title
  return title && title !== headline && !other && !textOf(nodes).trim() ? [element('figcaption', { dir: directionOf(title) }, [title])] : []
}
