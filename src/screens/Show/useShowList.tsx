import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Filter } from '@/src/components/items/FilterBar'
import type { ListOptions } from '@/src/components/items/useListOptions'
import { ChoiceDialog } from '@/src/components/overlays/dialogs'
import { showOverlay } from '@/src/context/overlays'
import { useListFacts, useListSort } from '@/src/hooks/lists'
import { useSeasons } from '@/src/hooks/shows'
import { useItemList } from '@/src/hooks/useItemList'
import type { ListQuery } from '@/src/types/lists'
import type { Feed } from '@/src/types/records'
import type { Sort } from '@/src/types/settings'

const SORTS: Sort[] = ['dateDesc', 'dateAsc', 'title']

type Narrowing = 'unplayed' | 'downloaded' | 'muted'
type Chosen = Partial<Record<Narrowing, boolean>> & Pick<ListQuery, 'season'>

/** A show's episodes, played ones included, with the controls that sort and filter them. A serial starts with its oldest. */
export function useShowList({ id, isSerial }: Feed): Pick<ListOptions, 'list' | 'filters' | 'sort' | 'clearFilters'> {
  const { t } = useTranslation()
  const scope = { kind: 'feed', id } as const
  const [sort, setSort] = useListSort(scope, isSerial ? 'dateAsc' : 'dateDesc')
  const [chosen, setChosen] = useState<Chosen>({})
  const { season, ...state } = chosen
  const query: ListQuery = { scope, season, state, sort: sort ?? 'dateDesc' }
  const seasons = useSeasons(id)
  const mutedCount = useListFacts(query)?.mutedCount ?? 0

  const toggle = (name: Narrowing, label: string): Filter => ({
    label,
    isOn: !!state[name],
    onPress: () => setChosen({ ...chosen, [name]: !state[name] })
  })
  const nameOf = (value: number | undefined): string =>
    t(value === undefined ? 'podcasts.allSeasons' : 'podcasts.season', { season: value })

  function chooseSeason(): void {
    const choices = [undefined, ...seasons].map((value) => ({ value, label: nameOf(value) }))
    showOverlay(
      <ChoiceDialog
        title={t('podcasts.seasons')}
        choices={choices}
        value={season}
        onChange={(value) => setChosen({ ...chosen, season: value })}
      />
    )
  }

  function chooseSort(): void {
    const choices = SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))
    showOverlay(<ChoiceDialog title={t('list.sort')} choices={choices} value={query.sort} onChange={setSort} />)
  }

  const hasSeason = season !== undefined
  const filters = [
    toggle('unplayed', t('podcasts.unplayedOnly')),
    toggle('downloaded', t('downloads.state.done')),
    (seasons.length > 1 || hasSeason) && {
      label: hasSeason ? nameOf(season) : t('podcasts.seasons'),
      isOn: hasSeason,
      onPress: chooseSeason
    },
    (mutedCount > 0 || state.muted) && toggle('muted', t('mutes.count', { count: mutedCount }))
  ].filter((filter) => !!filter)
  const clearFilters = (): void => setChosen({})

  return {
    list: useItemList(query, !!sort),
    filters: [{ label: t('list.all'), isOn: !filters.some(({ isOn }) => isOn), onPress: clearFilters }, ...filters],
    sort: { icon: 'sort', label: t('list.sort'), onPress: chooseSort },
    clearFilters
  }
}
