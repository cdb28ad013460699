import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Action } from '@/src/components/controls/action'
import { IconAction } from '@/src/components/controls/buttons'
import { OutsideText } from '@/src/components/Text'
import { useShareText } from '@/src/hooks/useShareText'
import { layout } from '@/src/theme/layout'
import type { Passage } from '@/src/types/page'

export interface Selection {
  itemId: string
  passage: Passage
  clear(): void
}

/** Takes the bottom bar's place while text is selected. */
export function SelectionBar({ passage, clear }: Selection): ReactNode {
  const { t } = useTranslation()
  const { copy, share } = useShareText()
  const actions: Action[] = [
    { icon: 'content-copy', label: t('reader.copy'), onPress: () => copy(passage.quote) },
    { icon: 'share-variant-outline', label: t('share.title'), onPress: () => share(passage.quote) }
  ]
  return (
    <View role="toolbar" style={[layout.row, layout.column, styles.bar]}>
      <IconAction icon="close" label={t('common.cancel')} onPress={clear} />
      <OutsideText tone="onSurfaceVariant" numberOfLines={1} maxFontSizeMultiplier={1.5} style={layout.fill}>
        {passage.quote.slice(0, 200)}
      </OutsideText>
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

const styles = StyleSheet.create({ bar: { padding: 4, gap: 4 } })
