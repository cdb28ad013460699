import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import { EmptyState } from '@/src/components/EmptyState'
import { RefreshProgress } from '@/src/components/Progress'
import { Heading } from '@/src/components/settings/rows'
import { useGoHome } from '@/src/hooks/useGoHome'
import type { ImportPreview, ImportSummary } from '@/src/types/imports'

const NAMES_PER_UNFOLDING = 50

function InvalidEntries({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation()
  const [shown, setShown] = useState(NAMES_PER_UNFOLDING)
  return (
    <>
      <Heading>{t('import.noAddress')}</Heading>
      {names.slice(0, shown).map((name, index) => (
        <Row key={index} icon="link-off" label={name || t('item.untitled')} labelLines={2} />
      ))}
      {shown < names.length && <Button label={t('common.showMore')} onPress={() => setShown(shown + NAMES_PER_UNFOLDING)} />}
    </>
  )
}

export function Summary({ preview, summary }: { preview: ImportPreview; summary: ImportSummary }): ReactNode {
  const { t } = useTranslation()
  const goHome = useGoHome()
  const counts = { added: summary.added, duplicates: preview.duplicates + summary.duplicates, invalid: preview.invalid.length }
  const parts = (['added', 'duplicates', 'invalid'] as const).filter((part) => part === 'added' || counts[part] > 0)
  const facts = parts.map((part) => t(`import.${part}`, { value: counts[part] })).join(t('import.separator'))

  function leave(): void {
    goHome()
    if (preview.links.length > 0) router.navigate('/starred')
  }

  return (
    <EmptyState
      icon="check"
      title={t('import.finished')}
      hint={summary.episodes > 0 ? `${facts}\n${t('import.history', { count: summary.episodes })}` : facts}
      below={counts.invalid > 0 && <InvalidEntries names={preview.invalid} />}>
      <Button mode="contained" label={t('common.done')} onPress={leave} />
      <RefreshProgress />
    </EmptyState>
  )
}
