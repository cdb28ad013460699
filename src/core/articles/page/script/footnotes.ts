import { all, closest, create } from './dom'
import { leaveFor } from './place'

const LONGEST_NOTE = 5000

let open: { mark: HTMLElement; note: HTMLElement } | null = null

/** Opens a footnote under the line that refers to it. Any other link within the article jumps. */
export function followFragment(link: HTMLElement): void {
  const wasOpen = open?.mark === link
  open?.note.remove()
  open?.mark.setAttribute('aria-expanded', 'false')
  open = null
  const target = targetOf(link)
  if (wasOpen || !target) return

  const content = link.matches('.note-mark') && follows(target, link) ? noteAt(target) : null
  if (!content) return leaveFor(() => target.scrollIntoView({ block: link.matches('.note-mark') ? 'center' : 'start' }))
  open = { mark: link, note: create('span', { class: 'note', role: 'note' }, content) }
  link.setAttribute('aria-expanded', 'true')
  ;(closest(link, 'sup') ?? link).after(open.note)
  open.note.scrollIntoView({ block: 'nearest' })
}

function targetOf(link: Element): HTMLElement | undefined {
  const name = link.getAttribute('href')?.slice(1) ?? ''
  return document.querySelector<HTMLElement>(`article #${CSS.escape(name)}`) ?? all('article [id]').find(({ id }) => encodeURI(id) === name)
}

function follows(node: Node, other: Node): boolean {
  return !!(other.compareDocumentPosition(node) & Node.DOCUMENT_POSITION_FOLLOWING)
}

/** A link may name the note, or only its number, with the words beside it or in the next block. */
function noteAt(target: HTMLElement): DocumentFragment | null {
  const block = closest(target, '[data-p]') ?? target
  const range = document.createRange()
  range.selectNodeContents(block)
  if (block !== target) {
    const others = all('[id]', block).filter((other) => follows(other, target) && !target.contains(other))
    const nextNote = others.find(({ id }) => document.querySelector(`.note-mark[href="#${CSS.escape(id)}"]`))
    range.setStartBefore(target)
    if (nextNote) range.setEndBefore(nextNote)
  }
  if (!/\p{L}/u.test(range.toString()) && block.nextElementSibling) range.selectNodeContents(block.nextElementSibling)
  if (!/\p{L}/u.test(range.toString()) || range.toString().length > LONGEST_NOTE || block.matches('h2, h3, h4, h5, h6')) return null

  const content = range.cloneContents()
  for (const part of all('.note-mark, .note', content)) part.remove()
  for (const mark of all('mark', content)) mark.replaceWith(...mark.childNodes)
  for (const part of all('*', content)) ['id', 'data-p'].forEach((name) => part.removeAttribute(name))
  return content
}
