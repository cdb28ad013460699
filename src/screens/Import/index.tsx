import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Divider } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { ADDRESS_INPUT, Field } from '@/src/components/controls/fields'
import { EmptyState } from '@/src/components/EmptyState'
import { ProblemText } from '@/src/components/Problem'
import { RefreshProgress } from '@/src/components/Progress'
import { CoveringScreen } from '@/src/components/Screen'
import { Text } from '@/src/components/Text'
import { useServices } from '@/src/context/Services'
import type { ImportEntry, ImportPreview, ImportSummary } from '@/src/core/exchange/opml'
import { useGoHome } from '@/src/hooks/useGoHome'
import { layout } from '@/src/theme/layout'

import { Selection } from './Selection'

function Origin({ onLoaded }: { onLoaded(preview: ImportPreview | null): void }): ReactNode {
  const { t } = useTranslation()
  const { opml } = useServices()
  const [address, setAddress] = useState('')
  const file = useMutation({ mutationFn: opml.previewFile, onSuccess: (preview) => onLoaded(preview) })
  const download = useMutation({ mutationFn: () => opml.previewAddress(address), onSuccess: (preview) => onLoaded(preview) })

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.padded}>
      <Text variant="bodyLarge" tone="onSurfaceVariant">
        {t('import.hint')}
      </Text>
      <Button mode="contained" icon="file-outline" label={t('import.pick')} loading={file.isPending} onPress={file.mutate} />
      {file.error && <ProblemText error={file.error} />}
      <Divider />
      <Field
        {...ADDRESS_INPUT}
        label={t('import.address')}
        value={address}
        error={download.error}
        onChangeText={(text) => {
          setAddress(text)
          download.reset()
        }}
        onSubmitEditing={() => download.mutate()}
      />
      <Button mode="contained-tonal" label={t('import.load')} loading={download.isPending} onPress={download.mutate} />
    </ScrollView>
  )
}

function Summary({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation()
  const goHome = useGoHome()
  const parts = (['added', 'duplicates', 'invalid'] as const).filter((part) => part === 'added' || summary[part] > 0)
  const hint = parts.map((part) => t(`import.${part}`, { value: summary[part] })).join(t('import.separator'))
  return (
    <EmptyState icon="check" title={t('import.finished')} hint={hint}>
      <Button mode="contained" label={t('common.done')} onPress={goHome} />
      <RefreshProgress />
    </EmptyState>
  )
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  const { opml, scheduler, errors } = useServices()
  const [preview, setPreview] = useState<ImportPreview | null>(null)
  const {
    mutate,
    data: summary,
    isPending
  } = useMutation({
    mutationFn: async (chosen: ImportEntry[]) => preview && opml.add(preview, chosen),
    onSuccess: () => void scheduler.refreshDue().catch(errors.emit),
    onError: errors.emit
  })
  const startOver = (): void => setPreview(null)

  function step(): ReactNode {
    if (summary) return <Summary summary={summary} />
    if (!preview) return <Origin onLoaded={setPreview} />
    const { entries, duplicates, invalid } = preview
    if (entries.some(({ isSubscribed }) => !isSubscribed)) return <Selection entries={entries} isImporting={isPending} onImport={mutate} />
    if (duplicates + invalid > 0) return <Summary summary={{ added: 0, duplicates, invalid }} />
    return (
      <EmptyState icon="file-hidden" title={t('import.empty')}>
        <Button mode="outlined" label={t('common.back')} onPress={startOver} />
      </EmptyState>
    )
  }

  return (
    <CoveringScreen title={t('import.title')} onBack={preview && !summary ? startOver : undefined}>
      {step()}
    </CoveringScreen>
  )
}
