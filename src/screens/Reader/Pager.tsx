import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { PanGesture } from 'react-native-gesture-handler'
import type { SharedValue } from 'react-native-reanimated'
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel'

import { useDirection } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'
import type { Band } from '@/src/types/page'

const TURN = { type: 'timing', duration: 250 } as const

export interface PagerHandle {
  turn(pages: 1 | -1): void
}

interface Props {
  ref: Ref<PagerHandle>
  /** These may grow at the end. */
  ids: string[]
  currentId: string
  /** Where the current page scrolls sideways by itself. */
  sidewaysBands: SharedValue<Band[]>
  onSettle(id: string): void
  renderPage(id: string): ReactNode
}

function leavePagesTheirDrags(gesture: CarouselPanGesture, sidewaysBands: SharedValue<Band[]>): void {
  // The carousel hands over its own pan gesture, under a type that leaves out the touch callbacks.
  const pan = gesture.activeOffsetX([-16, 16]).failOffsetY([-12, 12]).maxPointers(1) as unknown as PanGesture
  pan.onTouchesDown(({ allTouches: [touch] }, state) => {
    'worklet'
    if (touch && sidewaysBands.get().some(([top, bottom]) => touch.y >= top && touch.y <= bottom)) state.fail()
  })
}

/** Given a bare view, the carousel would hold it to its first height, whatever bars come and go around it. */
function Slide({ isCurrent, children }: { isCurrent: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, { direction: useDirection() }]}>
      {children}
    </View>
  )
}

export function Pager({ ref, ids, currentId, sidewaysBands, onSettle, renderPage }: Props): ReactNode {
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
    place.current.from = Math.min(Math.max(Math.round(place.current.now), 0), pages.length - 1)
    setTurning(true)
    // A swipe that cuts the last turn short would otherwise keep that page from ever settling.
    onSettle(pages[place.current.from])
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
        onConfigurePanGesture={(gesture) => leavePagesTheirDrags(gesture, sidewaysBands)}
        onScrollStart={begin}
        onProgressChange={follow}
        onSnapToItem={settle}
        style={layout.fill}
        renderItem={({ item: id }) => <Slide isCurrent={id === currentId}>{renderPage(id)}</Slide>}
      />
    </View>
  )
}
