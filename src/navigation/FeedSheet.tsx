import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { ConfirmDialog, NameDialog } from '@/src/components/overlays/dialogs'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { feedContents } from '@/src/db/feeds'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Feed } from '@/src/types/records'

import { usePackAction } from './PackSheet'

export function useFeedSettingsAction(feedId: string): Action {
  const { t } = useTranslation()
  return {
    icon: 'tune-variant',
    label: t('feedSettings.title'),
    onPress: () => router.navigate({ pathname: '/feed/[id]', params: { id: feedId } })
  }
}

/** An empty name gives the feed its own back. */
export function RenameFeedDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const { subscriptions } = useServices()
  return (
    <NameDialog
      title={t('common.rename')}
      name={feed.title}
      onSave={(name) => subscriptions.configure([feed.id], { customTitle: name || null })}
    />
  )
}

export function FeedSheet({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const { db, subscriptions, cleanUp } = useServices()
  const attempt = useAttempt()
  const setHidden = (hidden: boolean): Promise<void> => subscriptions.configure([feed.id], { hidden })

  async function hide(): Promise<void> {
    await setHidden(true)
    showNotice(t('feeds.wasHidden'), { label: t('common.undo'), onPress: () => attempt(setHidden(false)) })
  }

  async function confirmDelete(): Promise<void> {
    const { itemCount, downloadCount, starredCount } = await feedContents(db, feed.id)
    const consequences = [
      t('feeds.deleteItems', { count: itemCount }),
      downloadCount > 0 && t('feeds.deleteDownloads', { count: downloadCount }),
      starredCount > 0 && t('feeds.keepStarred', { count: starredCount })
    ]
    showOverlay(
      <ConfirmDialog
        title={t('feeds.deleteTitle', { name: feed.title })}
        message={consequences.filter(Boolean).join('\n')}
        label={t('common.delete')}
        onConfirm={() => attempt(cleanUp.deleteFeed(feed.id).then(() => showNotice(t('feeds.wasDeleted'))))}
      />
    )
  }

  return (
    <ActionSheet
      title={feed.title}
      actions={[
        usePackAction({ kind: 'feed', id: feed.id }),
        { icon: 'pencil-outline', label: t('common.rename'), onPress: () => showOverlay(<RenameFeedDialog feed={feed} />) },
        useFeedSettingsAction(feed.id),
        feed.hidden
          ? { icon: 'eye-outline', label: t('feeds.unhide'), onPress: () => attempt(setHidden(false)) }
          : { icon: 'eye-off-outline', label: t('feeds.hide'), onPress: () => attempt(hide()) },
        { icon: 'delete-outline', label: t('common.delete'), onPress: () => attempt(confirmDelete()) }
      ]}
    />
  )
}
