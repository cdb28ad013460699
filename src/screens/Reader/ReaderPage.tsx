import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Callout } from '@/src/components/Callout'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useViews } from '@/src/context/Services'
import { useItem } from '@/src/hooks/items'
import { useIsOffline } from '@/src/hooks/observed'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { layout } from '@/src/theme/layout'

import { usePageHtml } from './usePageHtml'
import { useReadingPlace } from './useReadingPlace'
import { type ShownText, useShownText } from './useShownText'

interface Props {
  itemId: string
  onScroll(offset: number): void
}

function Document({ shown: { content, article, wasOnline }, itemId, onScroll }: Props & { shown: ShownText }): ReactNode {
  const { Page } = useViews()
  const place = useReadingPlace(content.item)
  return (
    <View style={layout.fill}>
      <Page
        html={usePageHtml(content, article, wasOnline)}
        label={content.item.title}
        backgroundColor={useTheme().colors.background}
        startAt={place.startAt}
        onScroll={(offset, progress) => (place.onScroll(offset, progress), onScroll(offset))}
        onLink={useOpenLink(itemId)}
      />
    </View>
  )
}

/** What can be had beyond the text that is showing. */
function Offer({ shown: { content, article }, itemId }: { shown: ShownText; itemId: string }): ReactNode {
  const { t } = useTranslation()
  const { showFull, showFeedText, isLoadingFull } = useShownText(itemId)
  const play = usePlayAction(itemId)
  const isOffline = useIsOffline()
  const arrivedSince = useItem(itemId)?.cachedState === 'cached' && !content.isDownloaded

  function offer(): ReactNode {
    if (content.item.enclosureUrl) return <Button mode="contained" {...play} />
    if (article === content.fullText) return <Button icon="text-short" label={t('reader.showFeedText')} onPress={showFeedText} />
    if (content.fullText) return <Button mode="contained-tonal" icon="text-long" label={t('reader.showFull')} onPress={showFull} />
    if (isOffline && !arrivedSince) return !content.isDownloaded && <Callout icon="cloud-off-outline" text={t('reader.notDownloaded')} />
    if (!content.isTeaser || !content.item.link) return null
    return <Button mode="contained-tonal" icon="text-long" label={t('reader.loadFull')} loading={isLoadingFull} onPress={showFull} />
  }

  const offered = offer()
  return offered && <View style={[layout.column, article !== content.fullText && styles.offer]}>{offered}</View>
}

export function ReaderPage(props: Props): ReactNode {
  const { t } = useTranslation()
  const { shown } = useShownText(props.itemId)
  if (shown === null) return <EmptyState icon="file-hidden" title={t('item.gone')} />
  return (
    shown && (
      <>
        <Document {...props} shown={shown} />
        <Offer itemId={props.itemId} shown={shown} />
      </>
    )
  )
}

const styles = StyleSheet.create({ offer: { paddingHorizontal: 16, paddingVertical: 8 } })
