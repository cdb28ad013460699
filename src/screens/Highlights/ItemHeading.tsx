import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useItemFacts } from '@/src/components/items/useItemFacts'
import { ItemArtwork } from '@/src/components/Picture'
import { OutsideText, Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { useItem } from '@/src/hooks/items'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'
import type { Item } from '@/src/types/records'

export function ItemHeading({ listed }: { listed: Item }): ReactNode {
  const format = useFormat()
  const item = useItem(listed.id, listed) ?? listed
  return (
    <View style={[layout.row, styles.heading]}>
      <ItemArtwork item={item} size={44} />
      <View style={layout.fill}>
        <OutsideText role="heading" variant="titleSmall" numberOfLines={2}>
          {useItemFacts(item).title}
        </OutsideText>
        <Text variant="bodySmall" tone="onSurfaceVariant">
          {factLine(item.sourceName, format.date(item.publishedAt))}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 4, gap: 12 } })
