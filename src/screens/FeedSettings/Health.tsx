import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Callout } from '@/src/components/Callout'
import { Row } from '@/src/components/controls/Row'
import { Section, TaskRow } from '@/src/components/settings/rows'
import { useRefresh } from '@/src/components/useRefresh'
import { useFormat } from '@/src/context/Interface'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useNextFetchAt, useRestorable } from '@/src/hooks/feedHealth'
import { useFeedLogin } from '@/src/hooks/logins'
import { useNow } from '@/src/hooks/useNow'
import type { Feed } from '@/src/types/records'
import { mayNeedLogin } from '@/src/utils/failure'

import { AddressDialog } from './AddressDialog'
import { LoginDialog } from './LoginDialog'

function NextTry({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [time, now] = [useNextFetchAt(feed), useNow()]
  const when = time === feed.restUntil ? format.reason({ code: 'askedToWait', value: time }) : format.dateAndTime(time)
  return <Row label={t('feedSettings.nextTry')} description={time > now ? when : t('feedSettings.soon')} />
}

export function Health({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const refresh = useRefresh({ kind: 'feed', id: feed.id })
  const restorable = useRestorable(feed)
  const { login } = useFeedLogin(feed)
  const { lastError } = feed
  const editLogin = (): void => showOverlay(<LoginDialog feed={feed} />)
  const remedy =
    lastError && (login ? mayNeedLogin(lastError) : lastError.code === 'needsLogin')
      ? { label: t('add.signIn'), onPress: editLogin }
      : { label: t('common.retry'), onPress: refresh.action.onPress, loading: refresh.isRefreshing }

  return (
    <Section title={t('feedSettings.health')}>
      {lastError && (
        <View style={styles.error}>
          <Callout isError icon="alert" text={format.reason(lastError)} action={remedy} />
        </View>
      )}
      {feed.hasBadEncoding && (
        <View style={styles.error}>
          <Callout icon="alert" text={t('feedSettings.badEncoding')} />
        </View>
      )}
      <Row label={t('feedSettings.address')} description={feed.url} onPress={() => showOverlay(<AddressDialog feed={feed} />)} />
      <Row
        label={t('feedSettings.login')}
        description={login ? login.username || '••••' : t('feedSettings.notSignedIn')}
        onPress={editLogin}
      />
      <Row
        label={t('feedSettings.lastSuccess')}
        description={feed.lastFetchedAt ? format.dateAndTime(feed.lastFetchedAt) : t('feedSettings.never')}
      />
      {!feed.hidden && <NextTry feed={feed} />}
      {restorable.count > 0 && (
        <TaskRow
          label={t('feedSettings.restore')}
          description={t('feedSettings.restoreHint', { count: restorable.count })}
          task={() => restorable.restore().then(() => showNotice(t('feedSettings.restored')))}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 16, paddingVertical: 6 } })
