import { type ReactNode, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react'

import type { PageViewProps } from '@/src/types/views'

import { BRIDGE, replayTouch } from './pageInput'

/** The Reader's page, in a frame that has no origin and so can reach nothing of the app's. */
export function Page({ ref, html, label, backgroundColor, onMessage }: PageViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null)
  const report = useEffectEvent(onMessage)
  useImperativeHandle(ref, () => ({ postMessage: (data) => frame.current?.contentWindow?.postMessage(data, '*') }), [])

  useLayoutEffect(() => {
    function hear({ source, data }: MessageEvent): void {
      if (!frame.current || source !== frame.current.contentWindow) return
      if (typeof data === 'string') report(data)
      // Until it has been drawn, the frame would swallow touches without passing them on.
      else if (data.type === 'drawn') frame.current.style.pointerEvents = 'auto'
      else replayTouch(frame.current, data)
    }
    function passKeyOn({ key, target, altKey, metaKey }: KeyboardEvent): void {
      const isCovered = frame.current?.closest('[aria-hidden=true]') || document.querySelector('[aria-modal=true]')
      if (!isCovered && !altKey && !metaKey && !(target instanceof HTMLInputElement))
        frame.current?.contentWindow?.postMessage({ key }, '*')
    }
    const listening = new AbortController()
    addEventListener('message', hear, listening)
    addEventListener('keydown', passKeyOn, listening)
    return () => listening.abort()
  }, [])

  return (
    <div className="page" role="group" aria-label={label} style={{ backgroundColor }}>
      {/* A new frame for each document, since loading into the old one would add to the browser's history. */}
      <iframe key={html} ref={frame} title={label} sandbox="allow-scripts" srcDoc={html.replace('<head>', `<head>${BRIDGE}`)} />
    </div>
  )
}
