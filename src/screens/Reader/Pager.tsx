import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel'

import { useDirection } from '@/src/context/Interface'
import { layout } from '@/src/theme/layout'

// The carousel maps all its data on every render, so it gets a window of ids, which moves in steps of this size.
const WINDOW_STEP = 10
const TURN = { type: 'timing', duration: 250 } as const

export interface PagerHandle {
  turn(pages: 1 | -1): void
}

interface Props {
  ref: Ref<PagerHandle>
  ids: string[]
  currentId: string
  onSettle(id: string): void
  renderPage(id: string): ReactNode
}

function leaveVerticalDragsAlone(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-16, 16]).failOffsetY([-12, 12])
}

export function Pager({ ref, ids, currentId, onSettle, renderPage }: Props): ReactNode {
  const direction = useDirection()
  const carousel = useRef<CarouselRef>(null)
  const centre = Math.round(ids.indexOf(currentId) / WINDOW_STEP) * WINDOW_STEP
  const nearby = ids.slice(Math.max(centre - WINDOW_STEP, 0), centre + WINDOW_STEP + 1)
  // The carousel follows the system's direction and not the app's, so it is kept left-to-right and its pages are reversed.
  const pages = direction === 'rtl' ? nearby.toReversed() : nearby
  const [firstIndex] = useState(pages.indexOf(currentId))

  useImperativeHandle(ref, () => ({
    turn: (by) => (by > 0 === (direction === 'ltr') ? carousel.current?.next() : carousel.current?.prev())
  }))

  return (
    <View style={[layout.fill, { direction: 'ltr' }]}>
      <Carousel
        ref={carousel}
        data={pages}
        keyExtractor={(id) => id}
        defaultIndex={Math.min(firstIndex, pages.length - 1)}
        loop={false}
        renderWindowSize={2}
        snapMode="nearest"
        snapMomentum={0.1}
        animation={TURN}
        onConfigurePanGesture={leaveVerticalDragsAlone}
        onSnapToItem={(index) => onSettle(pages[index])}
        style={layout.fill}
        renderItem={({ item: id }) => (
          <View aria-hidden={id !== currentId} style={[StyleSheet.absoluteFill, { direction }]}>
            {renderPage(id)}
          </View>
        )}
      />
    </View>
  )
}
