import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { showNotice, showOverlay } from '@/src/context/overlays'
import { useBulkMarks } from '@/src/hooks/marks'
import { useFeedCommands } from '@/src/hooks/organizing'
import { useAttempt } from '@/src/hooks/useAttempt'
import { usePlayedMarks } from '@/src/hooks/shows'
import type { FeedScope } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'

import { MoveFeedDialog, RenameFeedDialog } from './feedDialogs'

export function useFeedSettingsAction(feedId: string): Action {
  const { t } = useTranslation()
  return {
    icon: 'tune-variant',
    label: t('feedSettings.title'),
    onPress: () => router.navigate({ pathname: '/feed/[id]', params: { id: feedId } })
  }
}

export function useMarkAllAction(scope: FeedScope): Action {
  const { t } = useTranslation()
  const { markListRead } = useBulkMarks()
  return { icon: 'check-all', label: t('list.markAll'), onPress: () => markListRead({ scope, sort: 'dateDesc' }) }
}

export function FeedSheet({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const markAll = useMarkAllAction({ kind: 'feed', id: feed.id })
  const { markShow } = usePlayedMarks()
  const { setHidden, contents, remove } = useFeedCommands(feed.id)
  const attempt = useAttempt()

  async function hide(): Promise<void> {
    await setHidden(true)
    showNotice(t('feeds.wasHidden'), { label: t('common.undo'), onPress: () => attempt(setHidden(false)) })
  }

  async function confirmDelete(): Promise<void> {
    const { itemCount, downloadCount, starredCount } = await contents()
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
        onConfirm={() => attempt(remove().then(() => showNotice(t('feeds.wasDeleted'))))}
      />
    )
  }

  return (
    <ActionSheet
      title={feed.title}
      actions={[
        // A show's count on Feeds is of unread episodes, and can be cleared without losing track of what was played.
        (!feed.isShow || feed.unread > 0) && markAll,
        feed.isShow && { icon: 'playlist-check', label: t('podcasts.markAll'), onPress: () => markShow(feed.id) },
        usePackAction({ kind: 'feed', id: feed.id }),
        { icon: 'pencil-outline', label: t('common.rename'), onPress: () => showOverlay(<RenameFeedDialog feed={feed} />) },
        { icon: 'folder-move-outline', label: t('folders.moveTo'), onPress: () => showOverlay(<MoveFeedDialog feed={feed} />) },
        useFeedSettingsAction(feed.id),
        feed.hidden
          ? { icon: 'eye-outline', label: t('feeds.unhide'), onPress: () => attempt(setHidden(false)) }
          : { icon: 'eye-off-outline', label: t('feeds.hide'), onPress: () => attempt(hide()) },
        { icon: 'delete-outline', label: t('common.delete'), onPress: () => attempt(confirmDelete()) }
      ]}
    />
  )
}
