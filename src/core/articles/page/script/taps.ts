import { askForBars } from './bars'
import { post } from './bridge'
import { closest } from './dom'
import { followFragment } from './footnotes'
import { reportTap, retryPictures } from './pictures'

const HOLD_MS = 500
const WEB_LINK = 'a[href^="http"]'

let holdTimer: number | undefined
/** The finger that is down has held a link, so lifting it is no tap. */
let wasHeld = false

export function watchTaps(): void {
  addEventListener('click', (event) => {
    if (closest(event.target, 'a[href]')) event.preventDefault()
    if (!wasHeld) activate(event.target)
  })
  addEventListener('auxclick', (event) => event.preventDefault())
  addEventListener('keydown', pressKey)

  // Android and a mouse announce a held link as a menu, and iOS does not.
  addEventListener('contextmenu', (event) => hold(event.target) && event.preventDefault())
  addEventListener('pointerdown', ({ target, pointerType }) => {
    wasHeld = false
    clearTimeout(holdTimer)
    if (pointerType === 'touch') holdTimer = window.setTimeout(() => hold(target), HOLD_MS)
  })
  for (const type of ['pointerup', 'pointercancel', 'touchmove']) addEventListener(type, () => clearTimeout(holdTimer), { passive: true })
}

function activate(target: EventTarget | null): void {
  const [button, link, mark] = ['[data-button]', 'a[href]', 'mark.highlight'].map((selector) => closest(target, selector))
  const url = link?.getAttribute('href') ?? ''
  if (button) post({ type: 'buttonTapped', id: button.dataset.button ?? '' })
  else if (link && url.startsWith('#')) followFragment(link)
  else if (link) post({ type: 'linkTapped', url })
  else if (target instanceof HTMLImageElement && target.matches('[role=button]')) reportTap(target)
  else if (closest(target, '.missing')) retryPictures()
  else if (getSelection()?.isCollapsed === false) return
  else if (mark) post({ type: 'markTapped', id: mark.dataset.mark ?? '' })
  else askForBars()
}

function hold(target: EventTarget | null): boolean {
  const link = closest(target, WEB_LINK)
  if (link && !wasHeld) {
    wasHeld = true
    getSelection()?.removeAllRanges()
    post({ type: 'linkHeld', url: link.getAttribute('href') ?? '', label: link.textContent.trim().replace(/\s+/g, ' ') })
  }
  return !!link
}

function pressKey({ key, target, shiftKey, altKey, metaKey }: KeyboardEvent): void {
  wasHeld = false
  if (key === 'Enter' && target instanceof HTMLImageElement) activate(target)
  if (shiftKey || altKey || metaKey || closest(target, '.wide')) return
  if (key === 'ArrowLeft' || key === 'ArrowRight') post({ type: 'arrowKey', side: key === 'ArrowLeft' ? 'left' : 'right' })
}
