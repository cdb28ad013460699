import type { PageViewProps } from '@/src/types/views'

const TAP_SLOP = 10

interface PageParts {
  page: Document
  scroller: HTMLElement
  signal: AbortSignal
}

/** Makes the scroller as long as the page, and keeps the two at the same place. */
export function linkScrolling({ page, scroller, signal }: PageParts, startAt: number, onScroll: PageViewProps['onScroll']): void {
  const content = page.scrollingElement ?? page.documentElement
  const range = (): number => content.scrollHeight - content.clientHeight
  const fit = (): void => scroller.style.setProperty('--page-height', `${content.scrollHeight}px`)
  page.documentElement.style.scrollbarWidth = 'none'
  fit()
  // Our own window's observer would report a loop for an element of another document.
  const sizes = new (page.defaultView ?? window).ResizeObserver(fit)
  sizes.observe(page.body)
  signal.addEventListener('abort', () => sizes.disconnect())
  page.defaultView?.addEventListener('resize', fit, { signal })

  let pageTop = 0
  const align = (): void => {
    // The page also moves by itself, for a footnote or a focused link.
    if (content.scrollTop !== pageTop) scroller.scrollTop = content.scrollTop
    else content.scrollTo({ top: scroller.scrollTop, behavior: 'instant' })
    pageTop = content.scrollTop
  }
  const report = (): void => onScroll(pageTop, range() > 0 ? Math.min(1, pageTop / range()) : 0)
  scroller.addEventListener('scroll', align, { signal })
  page.addEventListener('scroll', align, { signal })
  page.addEventListener('scroll', report, { signal })
  scroller.scrollTop = startAt * range()
  align()
}

export function forwardClicks({ page, scroller, signal }: PageParts, onLink: PageViewProps['onLink']): void {
  function activate(target: Element | null): void {
    const href = target?.closest('a[href]')?.getAttribute('href')
    if (!href) target?.closest('summary')?.parentElement?.toggleAttribute('open')
    else if (href.startsWith('#')) page.location.replace(`about:srcdoc${href}`)
    else onLink(href)
  }

  let pressedAtX = 0
  const press = ({ clientX }: MouseEvent): void => void (pressedAtX = clientX)
  const pointerClick = ({ clientX, clientY }: MouseEvent): void => {
    const { left, top } = scroller.getBoundingClientRect()
    // A mouse drag that turns the page also ends in a click.
    if (Math.abs(clientX - pressedAtX) <= TAP_SLOP) activate(page.elementFromPoint(clientX - left, clientY - top))
  }
  const keyboardClick = (event: MouseEvent): void => {
    event.preventDefault()
    activate(event.target as Element)
  }
  scroller.addEventListener('pointerdown', press, { signal })
  scroller.addEventListener('click', pointerClick, { signal })
  page.addEventListener('click', keyboardClick, { signal })
}
