import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { Divider } from 'react-native-paper'

import type { Preview } from '@/src/core/feeds/preview'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import { siteName } from '@/src/utils/address'

import { Artwork } from './Picture'
import { OutsideText, Text } from './Text'

/** A feed that is not subscribed: what it is, and its first titles. */
export function FeedCard({ preview, style }: { preview: Preview; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation()
  return (
    <View style={[styles.stack, style]}>
      <View style={[layout.row, styles.cover]}>
        <Artwork of={preview} name={preview.title} size={64} />
        <View style={layout.fill}>
          <OutsideText role="heading" variant="titleLarge" numberOfLines={3}>
            {preview.title}
          </OutsideText>
          <Text tone="onSurfaceVariant">{factLine(t('units.items', { count: preview.itemCount }), siteName(preview.url))}</Text>
        </View>
      </View>
      {!!preview.description && (
        <OutsideText isParagraph numberOfLines={3}>
          {preview.description}
        </OutsideText>
      )}
      {preview.firstTitles.map((title, index) => (
        <View key={index} style={styles.stack}>
          <Divider />
          <OutsideText isParagraph tone="onSurfaceVariant" numberOfLines={1}>
            {title}
          </OutsideText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ stack: { gap: 10 }, cover: { gap: 16 } })
