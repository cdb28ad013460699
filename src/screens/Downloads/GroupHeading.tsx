import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { useCancelWithUndo } from '@/src/components/downloads/useDownloadAction'
import { ConfirmDialog } from '@/src/components/overlays/dialogs'
import { Text } from '@/src/components/Text'
import { useFormat } from '@/src/context/Interface'
import { type Notice, showOverlay } from '@/src/context/overlays'
import { useDownloadCommands } from '@/src/hooks/downloads'
import { useAttempt } from '@/src/hooks/useAttempt'
import { factLine } from '@/src/locales/format'
import { layout, TARGET_SIZE } from '@/src/theme/layout'
import type { DownloadGroup } from '@/src/types/downloads'

export function GroupHeading({ group, count }: { group: DownloadGroup; count: number }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const downloads = useDownloadCommands()
  const attempt = useAttempt()
  const cancel = useCancelWithUndo()
  const forAll = (work: (itemIds: string[]) => Promise<void>) => (): void => attempt(downloads.itemsIn(group).then(work))

  const confirmDelete = (
    <ConfirmDialog
      title={t('downloads.deleteAllTitle')}
      message={t('downloads.deleteHint')}
      label={t('common.delete')}
      onConfirm={forAll(downloads.remove)}
    />
  )
  const deleteAll = { label: t('downloads.deleteAll'), onPress: () => showOverlay(confirmDelete) }
  const actions: Record<DownloadGroup, Notice['action']> = {
    active: undefined,
    failed: { label: t('downloads.retryAll'), onPress: forAll(downloads.retry) },
    queued: { label: t('downloads.cancelAll'), onPress: forAll(cancel) },
    done: deleteAll,
    summaryOnly: deleteAll
  }

  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" variant="titleSmall" tone="primary" style={layout.fill}>
        {factLine(t(`downloads.state.${group}`), format.number(count))}
      </Text>
      {actions[group] && <Button {...actions[group]} />}
    </View>
  )
}

const styles = StyleSheet.create({ heading: { minHeight: TARGET_SIZE, paddingStart: 16, paddingEnd: 4 } })
