import { all } from './dom'

const LAID_OUT_AT_ONCE = 100
const PAUSE_MS = 30

/** A very long text opens with its paragraphs' heights guessed. Left so, the lines would jump whenever one comes into view from above. */
export function finishLayout(): void {
  const waiting = all('article p')
  if (!waiting[0] || getComputedStyle(waiting[0]).contentVisibility !== 'auto') return
  const layOutSome = (): void => {
    for (const { style } of waiting.splice(0, LAID_OUT_AT_ONCE)) style.contentVisibility = 'visible'
    if (waiting.length > 0) requestAnimationFrame(() => setTimeout(layOutSome, PAUSE_MS))
  }
  requestAnimationFrame(() => setTimeout(layOutSome, PAUSE_MS))
}
