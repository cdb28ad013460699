import { pictureKey } from '@/src/core/parsing/pictureKey'
import { htmlToText } from '@/src/core/parsing/text'

import type { ExtractedPage } from '../extract'
import { lengthInWords } from '../readingTime'
import { LONGEST_CAPTION_WORDS, type Post, type PostShape } from '../shape'
import { standfirstHtml } from '../standfirst'
import { type Ending, endingOf, paragraphTextsOf, picturesOf, trailsOff } from '../teaser'
import { parseHtml } from '../tree'
import { isSamePage } from './addresses'
import { keywordsOf, phrasesOf, shareFound, wordsOf } from './overlap'

/** `otherPage`: it is not this story. `lockedPage`: it holds the story back. `noArticle`: it adds too little to be the rest. */
type Refusal = 'otherPage' | 'lockedPage' | 'noArticle'

/** `fuller`: the page tells more of the story. `same`: the feed's text is all there is. */
type Verdict = 'fuller' | 'same' | Refusal

/** The story as the feed gave it. */
interface FeedVersion {
  title: string[]
  text: string[]
  summary: string[]
  keywords: string[]
  length: number
  ending: Ending
  pictureKeys: string[]
}

const OPENING_WORDS = 60
const FEWEST_TELLING_KEYWORDS = 3
const FEWEST_SUMMARY_KEYWORDS = 6
/** As much as a date or a credit adds. */
const STRAY_WORDS = 4
/** A notice asks for a login or for consent in a line or a paragraph, and with its sales pitch in several. */
const NOTICE_WORDS = { line: 25, paragraph: 100, pitch: 300 }

export function verdictOn(page: ExtractedPage, post: Post, kind: PostShape['kind'], askedUrl: string): Verdict {
  // The text of a link post is about its discussion, and says nothing of the story.
  const inFeed = feedVersionOf(kind === 'link' ? { ...post, summary: '', contentHtml: null } : post)
  // A wall shows the standfirst too, so it counts only as what the feed has already given.
  const isGiven = shareFound(wordsOf(page.standfirst ?? ''), inFeed.text) > 0.8
  const paragraphs = paragraphTextsOf(parseHtml(standfirstHtml(isGiven ? page.standfirst : null) + page.html))
  const body = wordsOf(paragraphs.join(' '))
  const phrases = phrasesOf(body)
  const repeatsPost = [inFeed.text, inFeed.summary].some((words) => shareFound(phrasesOf(words.slice(0, OPENING_WORDS)), phrases) > 0.5)
  const showsPicture = [...page.imageUrls, page.imageUrl ?? ''].some((url) => inFeed.pictureKeys.includes(pictureKey(url)))
  const isPicturePost = inFeed.pictureKeys.length > 0 && inFeed.length <= LONGEST_CAPTION_WORDS && inFeed.ending === 'closed'
  if (!repeatsPost && !(isPicturePost && showsPicture) && !isOnSubject(page, body, inFeed, askedUrl)) {
    return page.hasGate && page.titles.some((title) => isTitle(title, inFeed)) ? 'lockedPage' : 'otherPage'
  }

  if (isPicturePost && !repeatsPost && !isAbout(keywordsOf(inFeed.title), body, 0.5)) return page.hasGate ? 'lockedPage' : 'same'
  if (inFeed.ending === 'closed' && isOneOfSeveralPosts(page, paragraphs, inFeed)) return 'same'
  const known = phrasesOf([...inFeed.title, ...inFeed.text])
  const added = paragraphs.map(wordsOf).filter((words) => shareFound(phrasesOf(words), known) <= 0.5)
  const addedLength = lengthInWords(paragraphs.join(' ')) - inFeed.length
  if (addedLength > leastToAdd(page, paragraphs, inFeed, isAbout(inFeed.keywords, added.flat(), 0.2))) return 'fuller'

  const holdsPost = inFeed.text.length > 0 && shareFound(inFeed.text, [...body, ...inFeed.title]) >= 0.8
  const allowance = { closed: Math.max(STRAY_WORDS, inFeed.length * 0.2), ellipsis: 0, cut: -Infinity, readOn: -Infinity }[inFeed.ending]
  if (page.hasGate) return 'lockedPage'
  if (!holdsPost || addedLength > allowance) return 'noArticle'
  return page.imageUrls.length > inFeed.pictureKeys.length && inFeed.length > NOTICE_WORDS.paragraph / 2 && addedLength >= 0
    ? 'fuller'
    : 'same'
}

/** With no title or summary to compare it with, a page is judged by its own signs. */
export function refusalOf(page: ExtractedPage, askedUrl: string): Refusal | null {
  const { isArticle, hasForm, hasGate, imageUrls } = page
  const length = lengthInWords(htmlToText(page.html))
  const doubts = isArticle ? 0 : [hasForm, hasGate, !isSamePage(askedUrl, page.url)].filter(Boolean).length
  if (length <= Math.min(doubts, 2) * NOTICE_WORDS.pitch) return 'otherPage'
  if (isPartial(page, length) || (hasGate && length <= NOTICE_WORDS.pitch)) return 'lockedPage'
  return length > NOTICE_WORDS.line || (isArticle && imageUrls.length > 0) ? null : 'noArticle'
}

/** Whether a later page carries the first one's headline and date. */
export function isSameArticle(first: ExtractedPage, later: ExtractedPage): boolean {
  const isRedated = first.publishedAt !== null && later.publishedAt !== null && first.publishedAt !== later.publishedAt
  // Where every page of a site has one title, only their headings tell them apart.
  const isRetitled =
    first.titles.join() === later.titles.join() && !first.headings.includes(first.title) && first.headings[0] !== later.headings[0]
  return !isRedated && !isRetitled && [later.title, ...later.titles].some((title) => shareFound(wordsOf(first.title), wordsOf(title)) === 1)
}

/** Whether a later page holds its text back. */
export function isWithheld(page: ExtractedPage): boolean {
  return page.hasGate && lengthInWords(htmlToText(page.html)) <= NOTICE_WORDS.paragraph
}

function feedVersionOf({ title, summary, contentHtml, link, baseUrl }: Post): FeedVersion {
  const nodes = parseHtml(contentHtml ?? '')
  const text = htmlToText(contentHtml ?? '')
  return {
    title: wordsOf(title),
    text: wordsOf(text),
    summary: wordsOf(summary),
    keywords: keywordsOf(wordsOf(`${title} ${summary || text}`).slice(0, OPENING_WORDS)),
    length: lengthInWords(text),
    ending: endingOf(nodes, link, baseUrl),
    pictureKeys: picturesOf(nodes, baseUrl).map(({ url }) => pictureKey(url))
  }
}

/** A summary may be written apart from its story, and a headline may change. The less a page shows of the title, the more its text must. */
function isOnSubject(page: ExtractedPage, body: string[], inFeed: FeedVersion, askedUrl: string): boolean {
  const hasTitle = page.titles.some((title) => isTitle(title, inFeed))
  const hasHeadline = page.headings.some((heading) => isTitle(heading, inFeed)) || (hasTitle && page.headings.length === 0)
  const summaryKeywords = inFeed.keywords.length - keywordsOf(inFeed.title).length
  if (hasHeadline) return summaryKeywords < FEWEST_SUMMARY_KEYWORDS || isAbout(inFeed.keywords, body, 0.1)
  if (hasTitle) return shareFound(inFeed.keywords, keywordsOf(body)) >= 0.3
  return isAbout(inFeed.keywords, body, isSamePage(askedUrl, page.url) ? 0.6 : 0.8)
}

function isTitle(text: string, { title }: FeedVersion): boolean {
  const words = wordsOf(text)
  return shareFound(title, words) >= 0.7 || (words.length * 2 > title.length && shareFound(words, title) === 1)
}

function isAbout(keywords: string[], words: string[], leastShare: number): boolean {
  return keywords.length >= FEWEST_TELLING_KEYWORDS && shareFound(keywords, keywordsOf(words)) >= leastShare
}

/** How many words a page must add before they can be taken for the story, and not for a notice under the teaser. */
function leastToAdd(page: ExtractedPage, paragraphs: string[], inFeed: FeedVersion, staysOnSubject: boolean): number {
  if (isPartial(page, lengthInWords(paragraphs.join(' ')))) return Infinity
  if (page.hasGate) return staysOnSubject || inFeed.keywords.length < FEWEST_TELLING_KEYWORDS ? NOTICE_WORDS.pitch : Infinity
  const feedPhrases = phrasesOf(inFeed.text)
  const lastInFeed = paragraphs.findLast((text) => shareFound(phrasesOf(wordsOf(text)).slice(0, 3), feedPhrases) === 1) ?? ''
  const fadesOut = paragraphs.slice(-2).some((text) => trailsOff(text) && lengthInWords(text) > LONGEST_CAPTION_WORDS)
  if (fadesOut || trailsOff(lastInFeed)) return NOTICE_WORDS.pitch
  const goesOn = inFeed.ending !== 'closed' && lastInFeed && shareFound(phrasesOf(wordsOf(lastInFeed)).slice(-1), feedPhrases) === 0
  if (goesOn && !/…|\.\.\./.test(lastInFeed)) return 0
  return Math.max(inFeed.length * 0.1, staysOnSubject ? NOTICE_WORDS.line : NOTICE_WORDS.paragraph)
}

/** A page for subscribers may show a long beginning, and say how long the whole is. */
function isPartial({ hasGate, wordCount }: ExtractedPage, length: number): boolean {
  return hasGate && length < (wordCount ?? 0) * 0.7
}

/** On a page of news or release notes, the post runs from its own heading to the next. */
function isOneOfSeveralPosts({ title, titles, headings }: ExtractedPage, paragraphs: string[], inFeed: FeedVersion): boolean {
  if (inFeed.length === 0 || [title, ...titles].some((text) => isTitle(text, inFeed))) return false
  const start = paragraphs.findIndex((text) => wordsOf(text).join() === inFeed.title.join())
  const end = paragraphs.findIndex((text, index) => index > start && headings.includes(text))
  const section = wordsOf(paragraphs.slice(start + 1, end < 0 ? undefined : end).join(' '))
  return start >= 0 && Math.min(shareFound(section, inFeed.text), shareFound(inFeed.text, section)) >= 0.8
}
