import type { ReadingPlace } from '@/src/types/page'

import { noteScroll, reportScroll } from './bars'
import { postIfChanged } from './bridge'
import { all, inset } from './dom'

/** A glance down a page does not make it half read. */
const BEGUN_AT = 400
const GAP_UNDER_BAR = 12
const MOST_SCREENS_GLIDED = 3

/** What is at the top of the screen: a point `share` of the way down an element, or `gap` above it. */
let anchor: { element: Element; share: number; gap: number } | null = null
/** The scroll position at which the anchor was last there. */
let anchorY = 0
let lastY = 0
let isFollowingVoice = false
let paragraphs: HTMLElement[] = []

const readingLine = (): number => inset('top') + GAP_UNDER_BAR
const boxOf = (element: Element): DOMRect => (element.closest('details:not([open])') ?? element).getBoundingClientRect()
const scrollRange = (): number => document.documentElement.scrollHeight - innerHeight

export function watchPlace(): void {
  paragraphs = all('article [data-p]')
  addEventListener('scroll', holdPlace)
  addEventListener('resize', holdPlace)
  new ResizeObserver(holdPlace).observe(document.body)
  for (const type of ['touchmove', 'wheel', 'keydown']) addEventListener(type, () => (isFollowingVoice = false), { passive: true })
}

/** Keeps the same words at the top when the layout changes, and takes a new place when it is the reader who moved. */
export function holdPlace(): void {
  const wantedY = positionOfAnchor()
  if (Math.abs(wantedY - anchorY) >= 1 || scrollY === lastY) {
    anchorY = wantedY
    if (Math.abs(scrollY - wantedY) >= 1) scrollTo(scrollX, wantedY)
  } else {
    anchor = anchorOnScreen()
    anchorY = scrollY
    if (!isFollowingVoice) {
      noteScroll(scrollY - lastY)
      postIfChanged({ type: 'place', place: placeOnScreen() })
    }
  }
  lastY = scrollY
  reportScroll()
}

export function startAt({ paragraph, progress }: ReadingPlace): void {
  const element = paragraph > 0 ? paragraphs.find(({ dataset }) => Number(dataset.p) >= paragraph) : undefined
  if (element) return jumpTo(element, 0)
  // Version 1 kept only the share, and a text may be one long paragraph.
  const position = progress < 1 ? progress * paragraphs.length : 0
  if (position > 0) moveTo({ element: paragraphs[Math.floor(position)], share: position % 1, gap: 0 })
}

export function jumpTo(element: Element, gap = innerHeight / 5): void {
  moveTo({ element, share: 0, gap })
}

/** Takes the place where `scroll` ends at once, before paragraphs that are laid out there can shift the old one. */
export function leaveFor(scroll: () => void): void {
  scroll()
  anchor = null
  holdPlace()
}

/** Keeps the spoken mark in view as `moveMark` changes it, unless the reader has scrolled away from it. */
export function follow(moveMark: () => void): void {
  const before = all('mark.spoken')[0]?.getBoundingClientRect()
  moveMark()
  const boxes = all('mark.spoken').map((mark) => mark.getBoundingClientRect())
  isFollowingVoice = boxes.length > 0 && (isFollowingVoice || !before || (before.bottom > 0 && before.top < innerHeight))
  if (!isFollowingVoice || (boxes[0].top >= inset('top') && boxes[boxes.length - 1].bottom <= innerHeight - inset('bottom'))) return
  const top = boxes[0].top - readingLine() - innerHeight / 10
  if (Math.abs(top) > innerHeight * MOST_SCREENS_GLIDED || matchMedia('(prefers-reduced-motion: reduce)').matches)
    leaveFor(() => scrollBy(0, top))
  else scrollBy({ top, behavior: 'smooth' })
}

function moveTo(place: typeof anchor): void {
  anchor = place
  lastY = scrollY
  holdPlace()
}

function positionOfAnchor(): number {
  if (!anchor) return anchorY
  const { top, height } = boxOf(anchor.element)
  return scrollY + top + height * anchor.share - anchor.gap - readingLine()
}

/** Null while the headline is there, so that the top of the page stays the top. */
function anchorOnScreen(): typeof anchor {
  const line = readingLine()
  let [low, high] = [0, paragraphs.length - 1]
  if (high < 0 || scrollY <= 0 || boxOf(paragraphs[0]).top > line) return null
  while (low < high) {
    const middle = (low + high) >> 1
    if (boxOf(paragraphs[middle]).bottom > line + 1) high = middle
    else low = middle + 1
  }
  const { top, height } = boxOf(paragraphs[low])
  const share = height > 0 ? Math.min(Math.max((line - top) / height, 0), 1) : 0
  return { element: paragraphs[low], share, gap: top + height * share - line }
}

function placeOnScreen(): ReadingPlace {
  const paragraph = Number(anchor?.element.getAttribute('data-p') ?? 0)
  // A finished article opens at its top again. Footnotes come last, but reaching them is no sign of having finished.
  if (scrollY >= scrollRange() - inset('bottom')) return { paragraph: document.querySelector('.note-mark') ? paragraph : 0, progress: 1 }
  if (scrollY < BEGUN_AT) return { paragraph: 0, progress: 0 }
  return { paragraph, progress: Math.max(0.001, Math.floor((scrollY / scrollRange()) * 1000) / 1000) }
}
