import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { Button, IconAction } from '@/src/components/controls/buttons'
import { useAddHighlight } from '@/src/components/highlights/useAddHighlight'
import { useShareText } from '@/src/hooks/sharing'
import { layout } from '@/src/theme/layout'
import type { Passage } from '@/src/types/page'

export interface Selection {
  itemId: string
  passage: Passage
  clear(): void
}

/** Takes the bottom bar's place while text is selected. */
export function SelectionBar({ itemId, passage, clear }: Selection): ReactNode {
  const { t } = useTranslation()
  const { highlight } = useAddHighlight()
  const { copy, share } = useShareText()
  const actions: Action[] = [
    { icon: 'content-copy', label: t('reader.copy'), onPress: () => copy(passage.quote) },
    { icon: 'share-variant-outline', label: t('share.title'), onPress: () => share(passage.quote) }
  ]
  return (
    <View role="toolbar" style={[layout.row, layout.column, styles.bar]}>
      <IconAction icon="close" label={t('common.cancel')} onPress={clear} />
      <View style={styles.main}>
        <Button
          mode="contained-tonal"
          icon="marker"
          label={t('highlights.highlight')}
          onPress={() => {
            highlight(itemId, passage)
            clear()
          }}
        />
      </View>
      {actions.map((action) => (
        <IconAction
          key={action.label}
          {...action}
          onPress={() => {
            action.onPress()
            clear()
          }}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ bar: { padding: 4, gap: 4 }, main: { flex: 1, alignItems: 'flex-end' } })
