import { useTranslation } from 'react-i18next'

import type { Scope } from '@/src/types/lists'

import { useFeeds, useFolders } from './feeds'

const NAMES = {
  all: 'feeds.allItems',
  library: 'mutes.everywhere',
  shows: 'add.podcasts',
  starred: 'starred.title',
  ready: 'ready.title',
  history: 'history.title',
  continue: 'continue.title'
} as const

/** Undefined while it loads, and null for a feed or folder that is gone. */
export function useScopeName(scope: Scope): string | null | undefined {
  const { t } = useTranslation()
  const [feeds, folders] = [useFeeds(), useFolders()]
  if (!('id' in scope)) return t(NAMES[scope.kind])
  if (scope.kind === 'feed') return feeds && (feeds.find(({ id }) => id === scope.id)?.title ?? null)
  return folders && (folders.find(({ id }) => id === scope.id)?.name ?? null)
}
