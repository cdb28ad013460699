import type { PageButton, PageOffer } from '@/src/types/page'

import { all, create } from './dom'

export function showOffer(side: 'above' | 'below', { note, buttons }: PageOffer): void {
  const [slot] = all(`.offer.${side}`)
  const focused = all('button', slot).indexOf(document.activeElement as HTMLElement)
  const words = note && create('span', {}, create('b', {}, note.text), note.detail ?? '')
  const parts = [...(words ? [create('p', { role: 'status', 'data-icon': note.icon }, words)] : []), ...buttons.map(button)]
  if (parts.length === slot.children.length && parts.every((part, index) => part.isEqualNode(slot.children[index]))) return
  slot.replaceChildren(...parts)
  all('button', slot)[focused]?.focus({ preventScroll: true })
}

function button({ id, icon, label, isMain, isBusy = false }: PageButton): HTMLElement {
  return create('button', { 'data-button': id, 'data-icon': icon, class: isMain ? 'main' : '', 'aria-busy': String(isBusy) }, label)
}
