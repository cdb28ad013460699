import type { Band } from '@/src/types/page'

import { postIfChanged } from './bridge'
import { all } from './dom'

const inView = new Set<Element>()

/** The app has to know where a sideways drag is the page's before the finger lands, so it is told whenever that changes. */
export function watchSidewaysBlocks(): void {
  const observer = new IntersectionObserver(
    (changes) => {
      for (const { target, isIntersecting } of changes) inView[isIntersecting ? 'add' : 'delete'](target)
      report()
    },
    { root: document }
  )
  for (const block of all('.wide')) observer.observe(block)
  addEventListener('scroll', report, true)
  document.addEventListener('selectionchange', report)
  visualViewport?.addEventListener('resize', report)
  new ResizeObserver(report).observe(document.body)
}

function report(): void {
  const bands = [...inView].flatMap((block): Band[] => {
    const more = hiddenSides(block)
    block.setAttribute('data-more', more ?? '')
    const { top, bottom } = block.getBoundingClientRect()
    return more ? [[Math.round(top), Math.round(bottom)]] : []
  })
  // A selection's handles, and a page that was pinched larger, are dragged sideways too.
  const takesEveryDrag = getSelection()?.isCollapsed === false || (visualViewport?.scale ?? 1) > 1.01
  postIfChanged({ type: 'bands', bands: takesEveryDrag ? [[0, screen.height + screen.width]] : bands })
}

function hiddenSides(block: Element): 'left' | 'right' | 'both' | null {
  const range = block.scrollWidth - block.clientWidth
  if (range <= 1) return null
  const left = getComputedStyle(block).direction === 'rtl' ? range + block.scrollLeft : block.scrollLeft
  return left <= 1 ? 'right' : left >= range - 1 ? 'left' : 'both'
}
