import type { Passage } from '@/src/types/page'

import { postIfChanged } from './bridge'
import { all, closest } from './dom'

const CONTEXT_LENGTH = 40

/** What is on the page but not part of the article's words. */
export const NOT_TEXT = 'rt, rp, .note-mark, .note, .embed, .player, .offer, .source, .byline'

export function watchSelection(): void {
  document.addEventListener('selectionchange', () => {
    const selection = getSelection()
    postIfChanged({ type: 'selection', passage: selection?.isCollapsed === false ? passageOf(selection.getRangeAt(0)) : null })
  })
}

function passageOf(range: Range): Passage | null {
  const quote = wordsIn(range).trim()
  const [before, after] = [range.cloneRange(), range.cloneRange()]
  const [first, last] = [range.startContainer, range.endContainer].map((node) => closest(node, '[data-p]'))
  before.collapse(true)
  after.collapse(false)
  if (first) before.setStart(first, 0)
  if (last) after.setEnd(last, last.childNodes.length)
  return quote ? { quote, prefix: wordsIn(before).slice(-CONTEXT_LENGTH), suffix: wordsIn(after).slice(0, CONTEXT_LENGTH) } : null
}

/** With a line for each paragraph. */
function wordsIn(range: Range): string {
  const content = range.cloneContents()
  for (const part of all(NOT_TEXT, content)) part.remove()
  for (const cell of all('td, th', content)) cell.after(' ')
  for (const block of all('br, [data-p], .subtitle', content)) block.after('\0')
  return content.textContent.replace(/\s+/g, ' ').replace(/ ?\0[ \0]*/g, '\n')
}
