import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showOverlay } from '@/src/context/overlays'
import { useListFacts, useListSort } from '@/src/hooks/lists'
import { useSettings } from '@/src/hooks/observed'
import { type ItemListState, useItemList } from '@/src/hooks/useItemList'
import type { ListQuery, Scope } from '@/src/types/lists'
import type { ItemKind } from '@/src/types/records'
import { LIST_LAYOUTS, type Settings, type Sort, SORTS } from '@/src/types/settings'
import { isFeedScope, keyOfScope } from '@/src/utils/scopeKey'

import type { Action } from '../controls/action'
import type { Choice } from '../controls/Chips'
import { ChoiceDialog } from '../overlays/dialogs'
import type { Filter } from './FilterBar'

export interface ListOptions {
  list: ItemListState
  query: ListQuery
  filters: Filter[]
  mutedCount: number
  sort: Action
  hideRead: Action
  clearFilters(): void
}

interface Chosen {
  kind?: ItemKind
  downloaded?: boolean
  muted?: boolean
}

export function useSortChoices(): Choice<Sort>[] {
  const { t } = useTranslation()
  return SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))
}

export function useLayoutChoices(): Choice<Settings['listLayout']>[] {
  const { t } = useTranslation()
  return LIST_LAYOUTS.map((value) => ({ value, label: t(`list.layouts.${value}`) }))
}

/** A list, with the controls that sort and filter it. Its sort and hide-read are remembered; its chips last until another list is opened. */
export function useListOptions(scope: Scope, text?: string): ListOptions {
  const { t } = useTranslation()
  const [{ hideRead }, update] = useSettings()
  const unplayed = scope.kind === 'shows' && text === undefined
  const [sort, setSort] = useListSort(scope, unplayed ? 'dateDesc' : undefined)
  const choices = useSortChoices()
  const [choice, setChoice] = useState<Chosen & { listKey?: string }>({})
  const listKey = keyOfScope(scope)
  const chosen = choice.listKey === listKey ? choice : {}
  const { kind, downloaded, muted } = chosen
  const choose = (change: Chosen): void => setChoice({ ...chosen, ...change, listKey })
  const clearFilters = (): void => setChoice({})

  const unread = hideRead && !downloaded && text === undefined && isFeedScope(scope)
  const query: ListQuery = { scope, text, kind, sort: sort ?? 'dateDesc', state: { unread, unplayed, downloaded, muted } }
  const list = useItemList(query, !!sort)
  const facts = useListFacts(query)
  const { hasBothKinds, mutedCount = 0 } = facts ?? {}
  const ofKind = (value: ItemKind): Filter => ({
    label: t(`downloads.${value}s`),
    isOn: kind === value,
    onPress: () => choose({ kind: kind === value ? undefined : value })
  })
  const mutedOnes: Filter = { label: t('mutes.count', { count: mutedCount }), isOn: !!muted, onPress: () => choose({ muted: !muted }) }

  return {
    ...{ list, query, mutedCount, clearFilters },
    filters: [
      { label: t('list.all'), isOn: !kind && !downloaded && !muted, onPress: clearFilters },
      ...((hasBothKinds && !unplayed) || kind ? [ofKind('article'), ofKind('episode')] : []),
      // It waits for the chips before it, which would otherwise take its place under a finger.
      ...(!facts || scope.kind === 'ready'
        ? []
        : [{ label: t('downloads.state.done'), isOn: !!downloaded, onPress: () => choose({ downloaded: !downloaded }) }]),
      ...(mutedCount > 0 || muted ? [mutedOnes] : [])
    ],
    sort: {
      icon: 'sort',
      label: t('list.sort'),
      onPress: () => showOverlay(<ChoiceDialog title={t('list.sort')} choices={choices} value={query.sort} onChange={setSort} />)
    },
    hideRead: {
      icon: hideRead ? 'eye-off-outline' : 'eye-outline',
      label: t(hideRead ? 'list.showRead' : 'list.hideRead'),
      onPress: () => update({ hideRead: !hideRead })
    }
  }
}
