import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/src/components/controls/buttons'
import { EmptyState } from '@/src/components/EmptyState'
import { CoveringScreen } from '@/src/components/Screen'
import type { ImportPreview, ImportSummary } from '@/src/types/imports'

import { entriesOf } from './lines'
import { Origin } from './Origin'
import { Selection } from './Selection'
import { Summary } from './Summary'

const NOTHING_NEW: ImportSummary = { added: 0, duplicates: 0, episodes: 0 }

export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  const [preview, setPreview] = useState<ImportPreview | null>(null)
  const [summary, setSummary] = useState<ImportSummary | null>(null)
  const startOver = (): void => setPreview(null)

  function step(): ReactNode {
    if (!preview) return <Origin onLoaded={setPreview} />
    if (summary) return <Summary preview={preview} summary={summary} />
    if (entriesOf(preview).length > 0) return <Selection preview={preview} onImported={setSummary} />
    if (preview.duplicates + preview.invalid.length > 0) return <Summary preview={preview} summary={NOTHING_NEW} />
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
