interface FrameTouch {
  type: string
  pointerId: number
  isPrimary: boolean
  clientX: number
  clientY: number
  screenX: number
  screenY: number
  /** Since 1970, because each document counts from its own start. */
  time: number
}

/** Stands in for the web view's bridge, and passes touches out of the frame. It comes before the page's policy, which would refuse it. */
export const BRIDGE = `<style>html { touch-action: pan-y; scrollbar-width: none; overscroll-behavior: none }</style><script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') }
for (const type of ['pointerdown', 'pointermove', 'pointerup', 'pointercancel']) {
  addEventListener(type, ({ pointerType, pointerId, isPrimary, clientX, clientY, screenX, screenY, timeStamp }) => {
    const time = performance.timeOrigin + timeStamp
    if (pointerType === 'touch') parent.postMessage({ type, pointerId, isPrimary, clientX, clientY, screenX, screenY, time }, '*')
  }, true)
}
requestAnimationFrame(() => requestAnimationFrame(() => parent.postMessage({ type: 'drawn' }, '*')))
addEventListener('message', ({ data }) => data.key && dispatchEvent(new KeyboardEvent('keydown', data)))
</script>`

const NO_CAPTURE = { setPointerCapture() {}, releasePointerCapture() {}, hasPointerCapture: () => true }

/** From the screen's corner to the window's. */
let windowOffset = { x: 0, y: 0 }

/** On a phone the carousel sees the touches on a web view. A frame keeps its own, so they are played again on the element around it. */
export function replayTouch(frame: HTMLIFrameElement, { type, time, ...touch }: FrameTouch): void {
  // The frame moves with the finger, so only positions on the screen hold still.
  if (type === 'pointerdown') {
    const { left, top } = frame.getBoundingClientRect()
    windowOffset = { x: touch.screenX - touch.clientX - left, y: touch.screenY - touch.clientY - top }
  }
  const position = { clientX: touch.screenX - windowOffset.x, clientY: touch.screenY - windowOffset.y }
  const event = new PointerEvent(type, { ...touch, ...position, pointerType: 'touch', bubbles: true })
  Object.defineProperty(event, 'timeStamp', { value: time - performance.timeOrigin })
  // This document knows no such pointer, and capturing it would throw.
  Object.assign(frame.parentElement ?? frame, NO_CAPTURE).dispatchEvent(event)
}
