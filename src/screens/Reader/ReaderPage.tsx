import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Callout } from '@/src/components/Callout'
import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { usePlayAction } from '@/src/components/items/useItemActions'
import { useItemFacts } from '@/src/components/items/useItemFacts'
import { Spinner } from '@/src/components/Progress'
import { useViews } from '@/src/context/Services'
import { textBytes } from '@/src/core/db/texts'
import { useItem } from '@/src/hooks/items'
import { useIsOffline } from '@/src/hooks/observed'
import { useOpenLink } from '@/src/hooks/useOpenLink'
import { useStored } from '@/src/hooks/useStored'
import { layout, TARGET_SIZE } from '@/src/theme/layout'

import { usePageHtml } from './usePageHtml'
import { useReadingPlace } from './useReadingPlace'
import { type ShownText, useShownText } from './useShownText'

const LONG_TEXT_BYTES = 150_000

interface Props {
  itemId: string
  isCurrent: boolean
  isFullScreen: boolean
  onScroll(offset: number): void
}

function Document({ shown: { content, article, wasOnline }, itemId, onScroll }: Props & { shown: ShownText }): ReactNode {
  const { Page } = useViews()
  const place = useReadingPlace(content.item)
  // A page that starts at its top reports no scrolling.
  const reportTop = useEffectEvent(() => onScroll(0))
  useEffect(() => reportTop(), [])
  return (
    <View style={layout.fill}>
      <Page
        html={usePageHtml(content, article, wasOnline)}
        label={useItemFacts(content.item).title}
        backgroundColor={useTheme().colors.background}
        startAt={place.startAt}
        onScroll={(offset, progress) => {
          place.onScroll(offset, progress)
          onScroll(offset)
        }}
        onLink={useOpenLink(itemId)}
      />
    </View>
  )
}

/** What can be had beyond the text that is showing. */
function Offer({ shown: { content, article }, itemId, isFullScreen }: Props & { shown: ShownText }): ReactNode {
  const { t } = useTranslation()
  const { showFull, isLoadingFull } = useShownText(itemId)
  const play = usePlayAction(itemId)
  const isOffline = useIsOffline()
  const arrivedSince = useItem(itemId)?.cachedState === 'cached' && !content.isDownloaded

  function offer(): ReactNode {
    if (content.item.enclosureUrl) return <Button mode="contained" {...play} />
    if (article === content.fullText) return null
    if (content.fullText) return <Button mode="contained-tonal" icon="text-long" label={t('reader.showFull')} onPress={showFull} />
    if (isOffline && !arrivedSince) return !content.isDownloaded && <Callout icon="cloud-off-outline" text={t('reader.notDownloaded')} />
    if (!content.isTeaser || !content.item.link) return null
    return <Button mode="contained-tonal" icon="text-long" label={t('reader.loadFull')} loading={isLoadingFull} onPress={showFull} />
  }

  const offered = offer()
  return offered && <View style={[layout.column, styles.offer, isFullScreen && styles.besideExit]}>{offered}</View>
}

export function ReaderPage(props: Props): ReactNode {
  const { t } = useTranslation()
  const { itemId, isCurrent } = props
  // Preparing a long text would hold up the swipes beside it, so it waits until its page has settled.
  const isLong = useStored(['isLong', itemId], [], async (db) => (await textBytes(db, itemId)) > LONG_TEXT_BYTES)
  const { shown } = useShownText(itemId, isCurrent || isLong === false)
  if (shown === null) return <EmptyState icon="file-hidden" title={t('item.gone')} />
  if (!shown)
    return (
      isLong &&
      isCurrent && (
        <View style={styles.waiting}>
          <Spinner />
        </View>
      )
    )
  return (
    <>
      {/* A place in one text means nothing in the other. */}
      <Document key={shown.article === shown.content.fullText ? 'full' : 'feed'} {...props} shown={shown} />
      <Offer {...props} shown={shown} />
    </>
  )
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
  offer: { paddingHorizontal: 16, paddingVertical: 8 },
  besideExit: { paddingEnd: TARGET_SIZE + 24 }
})
