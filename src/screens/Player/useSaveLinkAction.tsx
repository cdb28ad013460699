import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { ActionSheet } from '@/src/components/overlays/Sheet'
import { showOverlay } from '@/src/context/overlays'
import { useShowNotes } from '@/src/hooks/episodeGuide'
import { useSaveLink } from '@/src/hooks/useSaveLink'
import type { Item } from '@/src/types/records'
import { siteName, webAddress } from '@/src/utils/address'
import { groupBy } from '@/src/utils/groupBy'

const MOST_LINKS = 200

/** Lists the links in an episode's notes, for those who cannot press one long or do not know to. */
export function useSaveLinkAction(item: Item): Action | null {
  const { t } = useTranslation()
  const save = useSaveLink()
  const links = new Map<string, string>()
  for (const { spans } of useShowNotes(item) ?? []) {
    for (const [url, parts] of groupBy(spans, ({ href }) => webAddress(href))) {
      if (url && !links.has(url) && links.size < MOST_LINKS) links.set(url, parts.map(({ text }) => text).join(''))
    }
  }
  if (links.size === 0) return null

  const icon = 'star-plus-outline'
  const rows = Array.from(links, ([url, label]) => ({ icon, label, description: siteName(url), onPress: () => save(url) }) as const)
  return { icon, label: t('saving.saveLink'), onPress: () => showOverlay(<ActionSheet title={t('saving.save')} actions={rows} />) }
}
