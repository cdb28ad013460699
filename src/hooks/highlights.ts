import { useTranslation } from 'react-i18next'

import { useFormat } from '@/src/context/Interface'
import { useServices } from '@/src/context/Services'
import { highlightsOf } from '@/src/core/db/highlights'
import type { Highlights } from '@/src/core/library/highlights'
import type { Highlight, HighlightedItem } from '@/src/types/highlights'

import { useAttempt } from './useAttempt'
import { useStored } from './useStored'

export function useHighlightedItems(typed: string): HighlightedItem[] | undefined {
  const { highlights } = useServices()
  return useStored(['highlightedItems', typed], ['highlights'], () => highlights.list(typed))
}

export function useHighlightsOf(itemId: string): Highlight[] | undefined {
  return useStored(['highlights', itemId], ['highlights'], (db) => highlightsOf(db, [itemId]))
}

export function useHighlightCommands(): Omit<Highlights, 'list'> {
  return useServices().highlights
}

/** Gives a function that exports the highlights that match some words. */
export function useExportHighlights(): (typed: string) => void {
  const { t } = useTranslation()
  const { date, timer } = useFormat()
  const { exportHighlights } = useServices()
  const attempt = useAttempt()
  return (typed) => attempt(exportHighlights({ date, timer, title: t('highlights.title'), untitled: t('item.untitled') }, typed))
}
