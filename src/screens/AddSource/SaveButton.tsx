import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/src/components/controls/buttons'
import { useSaveLink } from '@/src/hooks/useSaveLink'

export function SaveButton({ address, onSaved }: { address: string; onSaved(): void }): ReactNode {
  const { t } = useTranslation()
  const save = useSaveLink()
  return <Button mode="contained-tonal" icon="star-plus-outline" label={t('saving.save')} onPress={() => save(address, onSaved)} />
}
