import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { OutsideText } from '@/src/components/Text'
import { showOverlay } from '@/src/context/overlays'
import { ChangeFeedSheet } from '@/src/navigation/ChangeFeedSheet'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { FeedScope } from '@/src/types/lists'

function changeTo(scope: FeedScope): void {
  router.setParams({ feed: undefined, folder: undefined, ...(scope.kind !== 'all' && { [scope.kind]: scope.id }) })
}

export function ScopeTitle({ scope, title }: { scope: FeedScope; title: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${title}, ${t('list.changeFeed')}`}
      onPress={() => showOverlay(<ChangeFeedSheet current={scope} onChange={changeTo} />)}
      style={styles.target}>
      <View style={layout.row}>
        <OutsideText variant="titleLarge" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </OutsideText>
        <Icon source="menu-down" size={24} />
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE, justifyContent: 'center', borderRadius: 8 },
  title: { flexShrink: 1, fontSize: 19, lineHeight: 23 }
})
