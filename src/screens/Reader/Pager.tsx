import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel'

import { useDirection } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'

const TURN = { type: 'timing', duration: 250 } as const

export interface PagerHandle {
  turn(pages: 1 | -1): void
}

interface Props {
  ref: Ref<PagerHandle>
  /** These may grow at the end. */
  ids: string[]
  currentId: string
  onSettle(id: string): void
  renderPage(id: string): ReactNode
}

function leaveVerticalDragsAlone(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-16, 16]).failOffsetY([-12, 12])
}

/** Given a bare view, the carousel would hold it to its first height, whatever bars come and go around it. */
function Slide({ isCurrent, children }: { isCurrent: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, { direction: useDirection() }]}>
      {children}
    </View>
  )
}

export function Pager({ ref, ids, currentId, onSettle, renderPage }: Props): ReactNode {
  const direction = useDirection()
  const carousel = useRef<CarouselRef>(null)
  const [shownIds, setShownIds] = useState(ids)
  // The carousel follows the system's direction and not the app's, so it is kept left-to-right and its pages are reversed.
  const pages = direction === 'rtl' ? shownIds.toReversed() : shownIds
  const [firstIndex] = useState(pages.indexOf(currentId))
  const place = useRef({ from: firstIndex, now: firstIndex })
  const [isTurning, setTurning] = useState(false)
  const [isPastHalfway, setPastHalfway] = useState(false)

  // The carousel loses its place if its pages change during a turn, so more are added only at rest, with swipes held off for a frame.
  const isGrowing = !isTurning && ids.length > shownIds.length
  useEffect(() => {
    if (!isGrowing) return
    const frame = requestAnimationFrame(() => setShownIds(ids))
    return () => cancelAnimationFrame(frame)
  }, [isGrowing, ids])

  useImperativeHandle(ref, () => ({
    turn(by) {
      const toTheRight = direction === 'ltr' ? by > 0 : by < 0
      if (toTheRight) carousel.current?.next()
      else carousel.current?.prev()
    }
  }))

  function begin(): void {
    place.current.from = Math.round(place.current.now)
    setTurning(true)
  }

  function follow(progress: number): void {
    place.current.now = progress
    const distance = Math.abs(progress - place.current.from)
    setPastHalfway(distance > 0.5 && distance < 1)
  }

  function settle(index: number): void {
    setTurning(false)
    onSettle(pages[index])
  }

  return (
    <View style={[layout.fill, { direction: 'ltr' }]}>
      <Carousel
        ref={carousel}
        data={pages}
        keyExtractor={(id) => id}
        defaultIndex={firstIndex}
        renderWindowSize={2}
        scrollEnabled={!isGrowing}
        // `page` turns exactly one page for a flick of any speed, but goes back if the finger has stopped, however far it came.
        snapMode={isPastHalfway ? 'nearest' : 'page'}
        snapMomentum={0}
        animation={TURN}
        onConfigurePanGesture={leaveVerticalDragsAlone}
        onScrollStart={begin}
        onProgressChange={follow}
        onSnapToItem={settle}
        style={layout.fill}
        renderItem={({ item: id }) => <Slide isCurrent={id === currentId}>{renderPage(id)}</Slide>}
      />
    </View>
  )
}
