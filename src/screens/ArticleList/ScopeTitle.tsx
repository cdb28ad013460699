import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { BarTitle } from '@/src/components/BarTitle'
import { showOverlay } from '@/src/context/overlays'
import { ChangeFeedSheet } from '@/src/navigation/ChangeFeedSheet'
import { changeList } from '@/src/navigation/openList'
import { TARGET_SIZE } from '@/src/theme/layout'
import type { FeedScope } from '@/src/types/lists'

export function ScopeTitle({ scope, title, subtitle }: { scope: FeedScope; title: string; subtitle?: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={[title, t('list.changeFeed'), subtitle].filter(Boolean).join(', ')}
      onPress={() => showOverlay(<ChangeFeedSheet current={scope} onChange={changeList} />)}
      style={styles.target}>
      <BarTitle title={title} subtitle={subtitle} hasArrow />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({ target: { minHeight: TARGET_SIZE, justifyContent: 'center', borderRadius: 8 } })
