import { type Href, router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ReadyCard } from '@/src/components/pack/ReadyCard'
import { RefreshProgress } from '@/src/components/Progress'
import { RoundIcon } from '@/src/components/RoundIcon'
import { Heading } from '@/src/components/settings/rows'
import { Text } from '@/src/components/Text'
import { type IconName, useFormat } from '@/src/context/Interface'
import { useItemCount } from '@/src/hooks/items'
import { useUpNext } from '@/src/hooks/upNext'
import { useNow } from '@/src/hooks/useNow'
import type { Feed } from '@/src/types/records'
import { MINUTE } from '@/src/utils/time'

import { unreadIn } from './outline'
import { CountedRow } from './rows'

/** The top of the home screen: how fresh the library is, and the lists that span feeds. */
export function Overview({ feeds }: { feeds: Feed[] }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow()
  const starred = useItemCount({ scope: { kind: 'starred' }, sort: 'dateDesc' }) ?? 0
  const unfinished = useItemCount({ scope: { kind: 'continue' }, sort: 'dateDesc' }) ?? 0
  const upNext = useUpNext()?.length ?? 0
  const updatedAt = feeds.reduce((latest, { lastFetchedAt }) => Math.max(latest, lastFetchedAt ?? 0), 0)
  const freshness = now - updatedAt < MINUTE ? t('feeds.updatedJustNow') : t('feeds.updated', { time: format.ago(updatedAt, now) })

  const shortcut = (icon: IconName, label: string, count: number, href: Href): ReactNode => (
    <CountedRow
      label={label}
      leading={<RoundIcon icon={icon} />}
      count={count}
      counts={href === '/list' ? 'feeds.unread' : 'units.items'}
      onPress={() => router.navigate(href)}
    />
  )

  return (
    <>
      <View style={styles.status}>
        <RefreshProgress>{updatedAt > 0 && <Text tone="onSurfaceVariant">{freshness}</Text>}</RefreshProgress>
      </View>
      <View style={styles.card}>
        <ReadyCard />
      </View>
      {shortcut('inbox-full-outline', t('feeds.allItems'), unreadIn(feeds), '/list')}
      {shortcut('star-outline', t('starred.title'), starred, '/starred')}
      {unfinished > 0 && shortcut('history', t('continue.title'), unfinished, '/continue')}
      {upNext > 0 && shortcut('playlist-play', t('upNext.title'), upNext, '/up-next')}
      <Heading>{t('feeds.title')}</Heading>
    </>
  )
}

const styles = StyleSheet.create({
  status: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 16 },
  card: { paddingHorizontal: 16, paddingBottom: 8 }
})
