import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { showOverlay } from '@/src/context/overlays'
import { useSettings } from '@/src/hooks/observed'
import type { ListQuery, Scope } from '@/src/types/lists'
import { type Sort, SORTS } from '@/src/types/settings'

import type { Action } from '../controls/action'
import { Chip, type Choice } from '../controls/Chips'
import { ChoiceDialog } from '../overlays/dialogs'

export interface ListOptions {
  query: ListQuery
  sort: Action
  hideRead: Action
  downloadedOnly: Action
  /** Shows that the list is filtered, and lifts the filter. */
  filterChip: ReactNode
}

export function useSortChoices(): Choice<Sort>[] {
  const { t } = useTranslation()
  return SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))
}

/** How a list is sorted and filtered, with the controls that change it. Hide-read is remembered; the rest lasts for the visit. */
export function useListOptions(scope: Scope): ListOptions {
  const { t } = useTranslation()
  const [{ defaultSort, hideRead }, update] = useSettings()
  const [chosenSort, setSort] = useState<Sort>()
  const [downloadedOnly, setDownloadedOnly] = useState(false)
  const choices = useSortChoices()
  const sort = chosenSort ?? defaultSort

  return {
    query: {
      scope,
      sort,
      state: { unread: hideRead && !downloadedOnly && ['all', 'feed', 'folder'].includes(scope.kind), downloaded: downloadedOnly }
    },
    sort: {
      icon: 'sort',
      label: t('list.sort'),
      onPress: () => showOverlay(<ChoiceDialog title={t('list.sort')} choices={choices} value={sort} onChange={setSort} />)
    },
    hideRead: {
      icon: hideRead ? 'eye-off-outline' : 'eye-outline',
      label: t(hideRead ? 'list.showRead' : 'list.hideRead'),
      onPress: () => update({ hideRead: !hideRead })
    },
    downloadedOnly: {
      icon: downloadedOnly ? 'filter-off-outline' : 'filter-check-outline',
      label: t(downloadedOnly ? 'list.showEverything' : 'list.downloadedOnly'),
      onPress: () => setDownloadedOnly(!downloadedOnly)
    },
    filterChip: downloadedOnly && (
      <Chip selected label={t('list.downloadedOnly')} onPress={() => setDownloadedOnly(false)} style={styles.chip} />
    )
  }
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginHorizontal: 16, marginBottom: 10 } })
