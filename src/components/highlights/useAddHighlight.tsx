import { useTranslation } from 'react-i18next'

import { useFormat } from '@/src/context/Interface'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useHighlightCommands } from '@/src/hooks/highlights'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Highlight } from '@/src/types/highlights'
import type { Passage } from '@/src/types/page'

import { NoteDialog } from './NoteDialog'

interface AddHighlight {
  highlight(itemId: string, passage: Passage): void
  bookmark(itemId: string, positionSec: number): void
}

/** Each takes one tap, and a snackbar then offers a note. */
export function useAddHighlight(): AddHighlight {
  const { t } = useTranslation()
  const format = useFormat()
  const { addPassage, addMoment } = useHighlightCommands()
  const attempt = useAttempt()

  function offerNote(added: Highlight): void {
    showNotice(added.atSec === null ? t('highlights.added') : t('highlights.bookmarked', { time: format.timer(added.atSec) }), {
      label: t(added.comment ? 'highlights.editNote' : 'highlights.addNote'),
      onPress: () => showOverlay(<NoteDialog highlight={added} />)
    })
  }

  return {
    highlight: (itemId, passage) => attempt(addPassage(itemId, passage).then(offerNote)),
    bookmark: (itemId, positionSec) => attempt(addMoment(itemId, positionSec).then(offerNote))
  }
}
