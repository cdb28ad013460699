import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useOpenLink } from '@/src/hooks/useOpenLink'
import { useSaveLink } from '@/src/hooks/useSaveLink'
import { useShareText } from '@/src/hooks/sharing'
import { webAddress } from '@/src/utils/address'

import { OutsideText } from '../Text'
import { Sheet, SheetActions } from './Sheet'

/** What can be done with a link that was pressed long. */
export function LinkSheet({ itemId, url, label }: { itemId: string; url: string; label: string }): ReactNode {
  const { t } = useTranslation()
  const openLink = useOpenLink(itemId)
  const save = useSaveLink()
  const { copy, share } = useShareText()
  return (
    <Sheet title={label || url}>
      <OutsideText tone="onSurfaceVariant" numberOfLines={2} style={styles.address}>
        {url}
      </OutsideText>
      <SheetActions
        actions={[
          { icon: 'open-in-new', label: t('reader.openLink'), onPress: () => openLink(url) },
          !!webAddress(url) && { icon: 'star-plus-outline', label: t('saving.save'), onPress: () => save(url) },
          { icon: 'link-variant', label: t('share.copyLink'), onPress: () => copy(url) },
          { icon: 'share-variant-outline', label: t('share.title'), onPress: () => share(url) }
        ]}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ address: { marginHorizontal: 16, marginBottom: 8 } })
