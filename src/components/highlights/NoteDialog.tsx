import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { showNotice, useCloseOwnOverlay } from '@/src/context/overlays'
import { useHighlightCommands } from '@/src/hooks/highlights'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useTask } from '@/src/hooks/useTask'
import type { Highlight } from '@/src/types/highlights'

import { Field } from '../controls/fields'
import { Dialog } from '../overlays/dialogs'
import { Quote } from './Quote'

export function NoteDialog({ highlight }: { highlight: Highlight }): ReactNode {
  const { t } = useTranslation()
  const { setNote } = useHighlightCommands()
  const [typed, setTyped] = useState(highlight.comment)
  const close = useCloseOwnOverlay()
  const attempt = useAttempt()
  const stored = useRef(highlight.comment)
  const { start, isRunning, error, clearError } = useTask(async (note: string) => {
    await setNote(highlight.id, note)
    stored.current = note
  })

  // Back closes the dialog too, and so does the Player's moving on to the next episode.
  const offerToSave = useEffectEvent(() => {
    if (typed === stored.current) return
    showNotice(t('highlights.noteUnsaved'), { label: t('common.save'), onPress: () => attempt(setNote(highlight.id, typed)) })
  })
  useEffect(() => () => offerToSave(), [])

  return (
    <Dialog
      isForm
      title={t(highlight.comment ? 'highlights.editNote' : 'highlights.addNote')}
      confirm={{ label: t('common.save'), onPress: () => start(typed, close), loading: isRunning }}>
      <Quote highlight={highlight} lines={2} />
      <Field
        autoFocus
        multiline
        label={t('highlights.note')}
        value={typed}
        error={error}
        contentStyle={styles.note}
        onChangeText={(text) => {
          setTyped(text)
          clearError()
        }}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({ note: { height: 112 } })
