import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Row } from '@/src/components/controls/Row'
import { ReadyCard } from '@/src/components/pack/ReadyCard'
import { RoundIcon } from '@/src/components/RoundIcon'
import { Text } from '@/src/components/Text'
import { type IconName, useFormat } from '@/src/context/Interface'
import { useItemCount } from '@/src/hooks/items'
import type { KindCounts } from '@/src/types/lists'

import { ContinueShelf } from './ContinueShelf'
import { ARTWORK_SIZE, ListRow } from './rows'

const iconOf = (icon: IconName): ReactNode => <RoundIcon icon={icon} size={ARTWORK_SIZE} />

/** The top of the home screen: what is ready offline, what was left halfway, and the lists that span feeds. */
export function Overview({ unread }: { unread: KindCounts }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const starred = useItemCount({ scope: { kind: 'starred' }, sort: 'dateDesc' }) ?? 0
  return (
    <>
      <View style={styles.card}>
        <ReadyCard />
      </View>
      <ContinueShelf />
      <ListRow scope={{ kind: 'all' }} label={t('feeds.allItems')} leading={iconOf('inbox-full-outline')} unread={unread} />
      <Row
        isDense
        label={t('starred.title')}
        aria-label={`${t('starred.title')}, ${t('units.items', { count: starred })}`}
        leading={iconOf('star-outline')}
        trailing={starred > 0 && <Text tone="dimmed">{format.number(starred)}</Text>}
        onPress={() => router.navigate('/starred')}
      />
      <Row isDense label={t('history.title')} leading={iconOf('history')} onPress={() => router.navigate('/history')} />
    </>
  )
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 } })
