// Runs inside the Reader's page. `npm run page-script` compiles this folder into ../script.json.
import type { MessageToPage } from '@/src/types/page'

import { askForBars } from './bars'
import { post } from './bridge'
import { finishLayout } from './layout'
import { findMark, setMarks } from './marks'
import { showOffer } from './offers'
import { retryPictures, showPicture, watchPictures } from './pictures'
import { follow, holdPlace, jumpTo, startAt, watchPlace } from './place'
import { watchSelection } from './selection'
import { watchSidewaysBlocks } from './sideways'
import { watchTaps } from './taps'

/** The text shows by then even if the app is too busy to say where to start. */
const LONGEST_WAIT_MS = 1500

const reveal = (): void => document.documentElement.classList.remove('starting')

function obey(message: MessageToPage): void {
  switch (message.type) {
    case 'look':
      document.querySelector('style#look')?.replaceChildren(message.css)
      return holdPlace()
    case 'offers':
      showOffer('above', message.above)
      return showOffer('below', message.below)
    case 'marks':
      return message.kind === 'spoken' ? follow(() => setMarks('spoken', message.marks)) : setMarks(message.kind, message.marks)
    case 'start': {
      const mark = findMark(message.markId)
      if (mark) jumpTo(mark)
      else startAt(message.place)
      return reveal()
    }
    case 'picture':
      return showPicture(message.index, message.source)
    case 'retryPictures':
      return retryPictures()
    case 'deselect':
      getSelection()?.removeAllRanges()
      return askForBars()
  }
}

document.documentElement.classList.add('starting')
setTimeout(reveal, LONGEST_WAIT_MS)

addEventListener('DOMContentLoaded', () => {
  watchPictures()
  watchPlace()
  watchSidewaysBlocks()
  watchSelection()
  watchTaps()
  finishLayout()
  // Android sends messages to the document and iOS to the window, and capturing hears both.
  addEventListener('message', ({ data }) => typeof data === 'string' && obey(JSON.parse(data)), true)
  post({ type: 'ready' })
})
