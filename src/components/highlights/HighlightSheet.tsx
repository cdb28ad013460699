import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { showOverlay } from '@/src/context/overlays'
import { useHighlightCommands } from '@/src/hooks/highlights'
import { useItem } from '@/src/hooks/items'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useShareText } from '@/src/hooks/sharing'
import { useUndoNotice } from '@/src/hooks/useUndoNotice'
import type { Highlight } from '@/src/types/highlights'

import { Sheet, SheetActions } from '../overlays/Sheet'
import { OutsideText } from '../Text'
import { NoteDialog } from './NoteDialog'
import { Quote } from './Quote'

/** Shows the whole quote, which its article may no longer hold. */
export function HighlightSheet({ highlight }: { highlight: Highlight }): ReactNode {
  const { t } = useTranslation()
  const { id, itemId, quote, comment } = highlight
  const { remove } = useHighlightCommands()
  const { copy, share } = useShareText()
  const attempt = useAttempt()
  const showUndoNotice = useUndoNotice()

  async function removeWithUndo(): Promise<void> {
    const { undo } = await remove(id)
    showUndoNotice(t('highlights.deleted'), undo)
  }

  return (
    <Sheet title={useItem(itemId)?.title || t('highlights.title')}>
      <View style={styles.texts}>
        <Quote highlight={highlight} />
        {!!comment && (
          <OutsideText isParagraph tone="onSurfaceVariant">
            {comment}
          </OutsideText>
        )}
      </View>
      <SheetActions
        actions={[
          {
            icon: 'pencil-outline',
            label: t(comment ? 'highlights.editNote' : 'highlights.addNote'),
            onPress: () => showOverlay(<NoteDialog highlight={highlight} />)
          },
          !!quote && { icon: 'content-copy', label: t('reader.copy'), onPress: () => copy(quote) },
          !!quote && { icon: 'share-variant-outline', label: t('share.title'), onPress: () => share(quote) },
          { icon: 'delete-outline', label: t('common.delete'), onPress: () => attempt(removeWithUndo()) }
        ]}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ texts: { paddingHorizontal: 16, paddingVertical: 8, gap: 12 } })
