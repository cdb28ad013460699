import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { showOverlay } from '@/src/context/overlays'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { Highlight } from '@/src/types/highlights'

import { IconAction } from '../controls/buttons'
import { singleTap } from '../controls/singleTap'
import { OutsideText } from '../Text'
import { HighlightSheet } from './HighlightSheet'
import { Quote } from './Quote'

export function HighlightRow({ highlight, onOpen }: { highlight: Highlight; onOpen(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const showMore = (): void => showOverlay(<HighlightSheet highlight={highlight} />)
  return (
    <View style={styles.row}>
      <TouchableRipple role="button" onPress={singleTap({ onPress: onOpen })} onLongPress={showMore} style={layout.fill}>
        <View style={styles.content}>
          <Quote highlight={highlight} lines={8} />
          {!!highlight.comment && (
            <View style={[styles.row, styles.note]}>
              <Icon source="pencil-outline" size={18} color={colors.onSurfaceVariant} />
              <OutsideText isParagraph tone="onSurfaceVariant" numberOfLines={4} style={layout.fill}>
                {highlight.comment}
              </OutsideText>
            </View>
          )}
        </View>
      </TouchableRipple>
      <IconAction icon="dots-vertical" size={20} label={t('common.more')} onPress={showMore} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { minHeight: TARGET_SIZE, paddingStart: 16, paddingVertical: 12, gap: 8 },
  note: { paddingStart: 14, gap: 6 }
})
