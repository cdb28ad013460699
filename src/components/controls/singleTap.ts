import type { GestureResponderEvent } from 'react-native'

const DOUBLE_TAP = { ms: 400, points: 32 }

let last = { time: -Infinity, x: 0, y: 0 }

function completesDoubleTap({ nativeEvent: { pageX: x, pageY: y, timestamp }, timeStamp }: GestureResponderEvent): boolean {
  // A key or a screen reader presses at no place.
  if (!x && !y) return false
  // The touch's own time, since the first tap's work can hold up the second.
  const time = timestamp ?? timeStamp
  const isSecond = Math.abs(time - last.time) < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points
  if (!isSecond) last = { time, x, y }
  return isSecond
}

/**
 * Makes a press handler act once on a double tap. It goes by the place on screen and not by the control,
 * because the first tap may have moved another one under the finger, such as the next row's Remove.
 */
export function singleTap({ onPress, repeats }: { onPress(): void; repeats?: boolean }): (event?: GestureResponderEvent) => void {
  return (event) => {
    if (repeats || !event || !completesDoubleTap(event)) onPress()
  }
}
