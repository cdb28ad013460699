import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react'

import type { PageViewProps } from '@/src/types/views'

import { forwardClicks, linkScrolling } from './pageInput'

/**
 * The reader's page, in a frame that runs no scripts. A frame would keep every drag from the carousel around it,
 * so this one takes no pointer input: it sticks in a scroller of ours, which passes scrolling and clicks on.
 */
export function Page({ html, label, backgroundColor, startAt, onScroll, onLink }: PageViewProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null)
  const [page, setPage] = useState<Document | null>(null)
  const start = useEffectEvent(() => startAt)
  const reportScroll = useEffectEvent(onScroll)
  const reportLink = useEffectEvent(onLink)

  useEffect(() => {
    if (!page || !scroller.current) return
    const unloaded = new AbortController()
    const parts = { page, scroller: scroller.current, signal: unloaded.signal }
    linkScrolling(parts, start(), (offset, progress) => reportScroll(offset, progress))
    forwardClicks(parts, (url) => reportLink(url))
    return () => unloaded.abort()
  }, [page])

  return (
    <div ref={scroller} className="page" role="group" aria-label={label} tabIndex={0} style={{ backgroundColor }}>
      <div>
        {/* A new frame for each document, since loading into the old one would add to the browser's history. */}
        <iframe
          key={html}
          title={label}
          sandbox="allow-same-origin"
          srcDoc={html}
          onLoad={(event) => setPage(event.currentTarget.contentDocument)}
        />
      </div>
    </div>
  )
}
