import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/src/components/controls/action'
import { Button, IconAction } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { EmptyState } from '@/src/components/EmptyState'
import { MuteDialog } from '@/src/components/items/MuteDialog'
import { CoveringScreen } from '@/src/components/Screen'
import { useFormat } from '@/src/context/Interface'
import { showOverlay } from '@/src/context/overlays'
import { useMutes, useMuting } from '@/src/hooks/mutes'
import { factLine } from '@/src/locales/format'
import type { Mute } from '@/src/types/lists'

function MuteRow({ mute }: { mute: Mute }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const { unmute } = useMuting()
  const { phrase, feedTitle, endsAt } = mute
  return (
    <Row
      label={phrase}
      description={factLine(feedTitle ?? t('mutes.everywhere'), endsAt !== null && t('mutes.until', { time: format.dateAndTime(endsAt) }))}
      buttons={<IconAction icon="close" label={t('mutes.unmute', { phrase })} onPress={() => unmute(mute)} />}
    />
  )
}

export function MutedWordsScreen(): ReactNode {
  const { t } = useTranslation()
  const mutes = useMutes()
  const add: Action = { icon: 'plus', label: t('mutes.add'), onPress: () => showOverlay(<MuteDialog />) }
  return (
    <CoveringScreen title={t('mutes.title')} actions={[!!mutes?.length && add]}>
      {mutes?.length === 0 ? (
        <EmptyState icon="comment-off-outline" title={t('mutes.empty')} hint={t('mutes.hint')}>
          <Button mode="contained" {...add} />
        </EmptyState>
      ) : (
        <FlashList
          data={mutes}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <MuteRow mute={item} />}
        />
      )}
    </CoveringScreen>
  )
}
