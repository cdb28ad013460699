import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/src/context/Services'
import { listMutes } from '@/src/core/db/mutes'
import type { MuteRequest } from '@/src/core/library/muting'
import { factLine } from '@/src/locales/format'
import type { Mute } from '@/src/types/lists'

import { useOfferUndo } from './marks'
import { useAttempt } from './useAttempt'
import { reloadLists } from './useItemList'
import { useStored } from './useStored'

export function useMutes(): Mute[] | undefined {
  return useStored(['mutes'], ['mutes', 'feeds'], listMutes)
}

/** Both offer Undo. */
export function useMuting(): { mute(request: MuteRequest): Promise<void>; unmute(mute: Mute): void } {
  const { t } = useTranslation()
  const { muting } = useServices()
  const client = useQueryClient()
  const attempt = useAttempt()
  const offerUndo = useOfferUndo()
  return {
    mute: (request) =>
      offerUndo(muting.mute(request), (count) => factLine(t('mutes.wasMuted', { phrase: request.phrase }), t('units.items', { count }))),
    unmute: ({ id, phrase }) =>
      attempt(offerUndo(muting.unmute(id), () => t('mutes.wasUnmuted', { phrase })).then(() => reloadLists(client, 0)))
  }
}
