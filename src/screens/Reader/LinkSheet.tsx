import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Sheet, SheetActions } from '@/src/components/overlays/Sheet'
import { OutsideText } from '@/src/components/Text'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { useShareText } from '@/src/hooks/useShareText'

/** What can be done with a link that was pressed long. */
export function LinkSheet({ itemId, url, label }: { itemId: string; url: string; label: string }): ReactNode {
  const { t } = useTranslation()
  const openLink = useOpenLink(itemId)
  const { copy, share } = useShareText()
  return (
    <Sheet title={label || url}>
      <OutsideText tone="onSurfaceVariant" numberOfLines={2} style={styles.address}>
        {url}
      </OutsideText>
      <SheetActions
        actions={[
          { icon: 'open-in-new', label: t('reader.openLink'), onPress: () => openLink(url) },
          { icon: 'link-variant', label: t('share.copyLink'), onPress: () => copy(url) },
          { icon: 'share-variant-outline', label: t('share.title'), onPress: () => share(url) }
        ]}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ address: { marginHorizontal: 16, marginBottom: 8 } })
