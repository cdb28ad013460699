import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Callout } from '@/src/components/Callout'
import { ADDRESS_INPUT, Field } from '@/src/components/controls/fields'
import { Row } from '@/src/components/controls/Row'
import { Dialog } from '@/src/components/overlays/dialogs'
import { loginAskedBy, LoginForm } from '@/src/components/settings/LoginForm'
import { Section, TaskRow } from '@/src/components/settings/rows'
import { useRefresh } from '@/src/components/useRefresh'
import { useFormat } from '@/src/context/Interface'
import { showNotice, showOverlay, useCloseOwnOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { countRestorable } from '@/src/core/db/entries'
import { nextFetchAt } from '@/src/core/feeds/schedule'
import { useSettings } from '@/src/hooks/observed'
import { useNow } from '@/src/hooks/useNow'
import { useStored } from '@/src/hooks/useStored'
import type { Feed, SiteLogin } from '@/src/types/records'

function AddressDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const { subscriptions } = useServices()
  const [address, setAddress] = useState(feed.url)
  const [loginUrl, setLoginUrl] = useState(feed.lastError?.code === 'needsLogin' ? feed.url : null)
  const { mutate, reset, error, variables, isPending } = useMutation({
    mutationFn: (login: SiteLogin | undefined) => subscriptions.reconnect(feed.id, address, login),
    onSuccess: useCloseOwnOverlay(),
    onError: (failure) => setLoginUrl((asked) => loginAskedBy(failure) ?? asked)
  })
  const save = { label: t('common.save'), onPress: () => mutate(undefined), loading: isPending }

  return (
    <Dialog isForm title={feed.title} confirm={loginUrl ? undefined : save}>
      <Field
        {...ADDRESS_INPUT}
        label={t('feedSettings.address')}
        value={address}
        error={!loginUrl && error}
        onChangeText={(text) => {
          setAddress(text)
          setLoginUrl(null)
          reset()
        }}
        onSubmitEditing={save.onPress}
      />
      {loginUrl && <LoginForm url={loginUrl} error={variables && error} isPending={isPending} onSubmit={mutate} />}
    </Dialog>
  )
}

export function Health({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { subscriptions } = useServices()
  const [{ refreshMinutes }] = useSettings()
  const now = useNow()
  const refresh = useRefresh({ kind: 'feed', id: feed.id })
  const restorable = useStored(['restorable', feed.id], ['arrivals', 'removals'], (db) => countRestorable(db, feed.id)) ?? 0
  const nextTry = nextFetchAt(feed, refreshMinutes)
  const editAddress = (): void => showOverlay(<AddressDialog feed={feed} />)
  const remedy =
    feed.lastError?.code === 'needsLogin'
      ? { label: t('add.signIn'), onPress: editAddress }
      : { label: t('common.retry'), onPress: refresh.action.onPress, loading: refresh.isRefreshing }

  return (
    <Section title={t('feedSettings.health')}>
      {feed.lastError && (
        <View style={styles.error}>
          <Callout isError icon="alert" text={format.reason(feed.lastError)} action={remedy} />
        </View>
      )}
      {feed.hasBadEncoding && (
        <View style={styles.error}>
          <Callout icon="alert" text={t('feedSettings.badEncoding')} />
        </View>
      )}
      <Row label={t('feedSettings.address')} description={feed.url} onPress={editAddress} />
      <Row
        label={t('feedSettings.lastSuccess')}
        description={feed.lastFetchedAt ? format.dateAndTime(feed.lastFetchedAt) : t('feedSettings.never')}
      />
      {!feed.hidden && (
        <Row label={t('feedSettings.nextTry')} description={nextTry > now ? format.dateAndTime(nextTry) : t('feedSettings.soon')} />
      )}
      {restorable > 0 && (
        <TaskRow
          label={t('feedSettings.restore')}
          description={t('feedSettings.restoreHint', { count: restorable })}
          task={() => subscriptions.restoreOlderItems(feed).then(() => showNotice(t('feedSettings.restored')))}
        />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ error: { paddingHorizontal: 16, paddingVertical: 6 } })
