import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import type { SharedValue } from 'react-native-reanimated'

import { HighlightSheet } from '@/src/components/highlights/HighlightSheet'
import { LinkSheet } from '@/src/components/overlays/LinkSheet'
import { showOverlay } from '@/src/context/overlays'
import { useViews } from '@/src/context/Views'
import type { ShownText } from '@/src/core/library/reading'
import { useHighlightsOf } from '@/src/hooks/highlights'
import { useIsOffline } from '@/src/hooks/observed'
import { useSpokenSentence } from '@/src/hooks/playback'
import { usePageChannel, usePageDocument, usePagePictures } from '@/src/hooks/readerPage'
import { useMissingPictures } from '@/src/hooks/readerText'
import { useReadingPlace } from '@/src/hooks/readerVisit'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import type { Band, MessageToPage, PageLook } from '@/src/types/page'

import { useHeading, usePageLook } from './appearance'
import { PictureViewer } from './PictureViewer'
import type { Selection } from './SelectionBar'
import { useOffers } from './useOffers'

export interface DocumentProps {
  shown: ShownText
  isCurrent: boolean
  insets: PageLook['insets']
  /** Kept up to date while this is the current page. */
  sidewaysBands: SharedValue<Band[]>
  onScroll(state: { isPastHeadline: boolean; isReadingOn: boolean }): void
  onSelect(selection: Selection | null): void
  onArrowKey(side: 'left' | 'right'): void
}

/** Sends a message when the page has loaded, and again whenever it or its `cause` changes. */
function useSendToPage({ loads, send }: ReturnType<typeof usePageChannel>, message: MessageToPage, cause?: unknown): void {
  const tell = useEffectEvent(() => send(message))
  const content = JSON.stringify([message, cause])
  useEffect(() => void (loads > 0 && tell()), [loads, content])
}

/** One text in its web view, and the app's half of the conversation with the page's script. */
export function Document({ shown, isCurrent, insets, sidewaysBands, onScroll, onSelect, onArrowKey }: DocumentProps): ReactNode {
  const { Page } = useViews()
  const { item, layout, isFull, hasFullText } = shown
  const attempt = useAttempt()
  const openLink = useOpenLink(item.id)
  const { pictureForPage, pictureForViewer } = usePagePictures()
  const heading = useHeading(shown)
  const look = usePageLook(insets)
  const { html, lookMessage } = usePageDocument(layout, heading, look)
  const missingPictures = useMissingPictures(shown)
  const { above, below, press } = useOffers(shown, missingPictures, isCurrent)
  const place = useReadingPlace(item.kind === 'article' && isFull === hasFullText ? item : null)
  const sentence = useSpokenSentence(item.id)
  const highlights = useHighlightsOf(item.id)?.filter(({ atSec }) => atSec === null)
  const { highlight: markId } = useLocalSearchParams<{ highlight?: string }>()
  const bands = useRef<Band[]>([])

  const channel = usePageChannel((send) => ({
    scroll: onScroll,
    place: (message) => place.set(message.place),
    bands(message) {
      bands.current = message.bands
      if (isCurrent) sidewaysBands.set(message.bands)
    },
    linkTapped: ({ url }) => openLink(url),
    linkHeld: ({ url, label }) => showOverlay(<LinkSheet itemId={item.id} url={url} label={label} />),
    pictureWanted: ({ index }) =>
      attempt(pictureForPage(layout.pictures[index] ?? []).then((source) => send({ type: 'picture', index, source }))),
    pictureTapped({ picture }) {
      const view = (uri: string | null): unknown => uri && showOverlay(<PictureViewer {...picture} uri={uri} onOpenLink={openLink} />)
      attempt(pictureForViewer(layout.pictures[picture.index] ?? []).then(view))
    },
    markTapped({ id }) {
      const tapped = highlights?.find((highlight) => highlight.id === id)
      if (tapped) showOverlay(<HighlightSheet highlight={tapped} />)
    },
    buttonTapped: ({ id }) => press(id),
    selection: ({ passage }) => onSelect(passage && { itemId: item.id, passage, clear: () => send({ type: 'deselect' }) }),
    arrowKey: ({ side }) => onArrowKey(side)
  }))
  const { view, loads, send, onMessage } = channel

  const spoken = sentence
    ? [{ id: 'spoken', paragraph: sentence.paragraph, quote: sentence.text, prefix: sentence.prefix, suffix: '' }]
    : []
  useSendToPage(channel, lookMessage)
  useSendToPage(channel, { type: 'offers', above, below })
  useSendToPage(channel, { type: 'marks', kind: 'highlight', marks: highlights ?? [] })
  const start = useEffectEvent(() => send({ type: 'start', place: place.get(), markId }))
  const canStart = !markId || !!highlights
  useEffect(() => void (loads > 0 && canStart && start()), [loads, canStart])
  useSendToPage(channel, { type: 'marks', kind: 'spoken', marks: isFull === hasFullText ? spoken : [] })
  useSendToPage(channel, { type: 'retryPictures' }, [useIsOffline(), missingPictures])
  useSendToPage(channel, { type: 'deselect' }, isCurrent)
  useEffect(() => {
    if (!isCurrent) return
    sidewaysBands.set(bands.current)
    return () => sidewaysBands.set([])
  }, [isCurrent, sidewaysBands])

  return <Page ref={view} html={html} label={heading.title} backgroundColor={look.colors.background} onMessage={onMessage} />
}
