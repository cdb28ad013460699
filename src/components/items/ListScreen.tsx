import { type ComponentProps, createContext, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showOverlay } from '@/src/context/overlays'
import { useSettings } from '@/src/hooks/observed'
import type { ItemListState } from '@/src/hooks/useItemList'
import { type Selection, useSelection } from '@/src/hooks/useSelection'
import type { RowMark } from '@/src/types/lists'

import type { Action, Actions } from '../controls/action'
import { ChoiceDialog } from '../overlays/dialogs'
import { ActionSheet } from '../overlays/Sheet'
import { CoveringScreen, Screen } from '../Screen'
import { type Filter, FilterBar } from './FilterBar'
import { SelectionBar } from './SelectionBar'
import { useLayoutChoices } from './useListOptions'
import { useSearchAction } from './useSearchAction'

export const SelectionContext = createContext<Selection | null>(null)

interface Props extends Partial<ComponentProps<typeof Screen>> {
  list: ItemListState
  /** Heads the menu, and the screen unless there is a `title`. */
  name: string
  isCovering?: boolean
  mark?: RowMark
  /** Left out by a list that has its chips in its own header. */
  filters?: Filter[]
  /** Buttons beside the chips. */
  filterActions?: Actions
  menu?: Actions
  /** Between the toolbar and the chips. */
  above?: ReactNode
}

/** What every screen with an `ItemList` has around it: Search, a menu, chips, and the bars for selecting. */
export function ListScreen({
  list,
  name,
  isCovering,
  mark,
  filters,
  filterActions,
  menu = [],
  above,
  children,
  ...screen
}: Props): ReactNode {
  const { t } = useTranslation()
  const [{ listLayout }, update] = useSettings()
  const layouts = useLayoutChoices()
  const selection = useSelection(list)
  const search = useSearchAction(list.source.scope)
  const Frame = isCovering ? CoveringScreen : Screen
  const isEmpty = list.items?.length === 0
  const { ids } = selection

  const select: Action = { icon: 'checkbox-multiple-marked-outline', label: t('list.select'), onPress: () => selection.start() }
  const chooseLayout: Action = {
    icon: 'view-agenda-outline',
    label: t('list.layout'),
    onPress: () =>
      showOverlay(
        <ChoiceDialog title={t('list.layout')} choices={layouts} value={listLayout} onChange={(value) => update({ listLayout: value })} />
      )
  }
  const more: Action = {
    icon: 'dots-vertical',
    label: t('common.moreFor', { name }),
    onPress: () => showOverlay(<ActionSheet title={name} actions={[!isEmpty && select, chooseLayout, ...menu]} />)
  }
  const toolbar: Omit<ComponentProps<typeof Screen>, 'children'> = ids
    ? {
        title: ids.size > 0 ? t('units.items', { count: ids.size }) : t('list.select'),
        onBack: selection.end,
        actions: [{ icon: 'select-all', label: t('import.selectAll'), onPress: selection.selectAll }]
      }
    : { title: name, ...screen, actions: [list.source.text === undefined && search, ...(screen.actions ?? []), more] }

  return (
    <Frame {...toolbar}>
      {above}
      {ids?.size ? (
        <SelectionBar ids={[...ids]} mark={mark} onDone={selection.end} />
      ) : (
        (filters || ids) && <FilterBar filters={filters ?? []} actions={filterActions} />
      )}
      <SelectionContext value={selection}>{children}</SelectionContext>
    </Frame>
  )
}
