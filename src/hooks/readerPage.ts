import { useRef, useState } from 'react'

import { useServices } from '@/src/context/Services'
import { type Heading, pageDocument } from '@/src/core/articles/page/document'
import type { Layout } from '@/src/core/articles/page/layout'
import { readMessage } from '@/src/core/articles/page/messages'
import { lookRules } from '@/src/core/articles/page/style'
import type { Reader } from '@/src/core/library/reading'
import type { MessageFromPage, MessageToPage, PageLook } from '@/src/types/page'
import type { PageViewHandle, PageViewProps } from '@/src/types/views'

export type PageHandlers = {
  [Message in Exclude<MessageFromPage, { type: 'ready' }> as Message['type']]?: (message: Message) => void
}

interface PageChannel extends Pick<PageViewProps, 'onMessage'> {
  view: PageViewProps['ref']
  /** Goes up each time the page has loaded, and needs to be told everything. */
  loads: number
  send(message: MessageToPage): void
}

/** The document is made once, since any change to it would reload the page. A later look goes to it as a message. */
export function usePageDocument(layout: Layout, heading: Heading, look: PageLook): { html: string; lookMessage: MessageToPage } {
  const [html] = useState(() => pageDocument(layout, heading, look))
  return { html, lookMessage: { type: 'look', css: lookRules(look) } }
}

export function usePageChannel(handlersFor: (send: PageChannel['send']) => PageHandlers): PageChannel {
  const { gestures } = useServices()
  const view = useRef<PageViewHandle>(null)
  const [loads, setLoads] = useState(0)
  const send = (message: MessageToPage): void => view.current?.postMessage(JSON.stringify(message))

  function onMessage(data: string): void {
    const message = readMessage(data)
    if (message?.type === 'place') gestures.notice()
    if (message?.type === 'ready') setLoads((count) => count + 1)
    else if (message) handlersFor(send)[message.type]?.(message as never)
  }

  return { view, loads, send, onMessage }
}

export function usePagePictures(): Pick<Reader, 'pictureForPage' | 'pictureForViewer'> {
  return useServices().reader
}
