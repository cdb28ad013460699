import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { NameDialog } from '@/src/components/overlays/dialogs'
import { ChoiceRow, SwitchRow } from '@/src/components/settings/rows'
import { showOverlay } from '@/src/context/overlays'
import { useFolders } from '@/src/hooks/feeds'
import { useFolderName } from '@/src/hooks/imports'
import type { ImportOptions } from '@/src/types/imports'

interface Props {
  options: ImportOptions
  /** Whether the file has folders of its own. */
  hasFolders: boolean
  onChange(change: ImportOptions): void
}

export function FeedOptions({ options, hasFolders, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const checkName = useFolderName()
  const names = new Set([...(options.folder ? [options.folder] : []), ...(useFolders() ?? []).map(({ name }) => name)])
  const newFolder = <NameDialog title={t('folders.create')} onSave={async (name) => onChange({ folder: checkName(name) })} />
  return (
    <>
      <ChoiceRow
        title={t('folders.folder')}
        choices={[
          { value: undefined, label: t(hasFolders ? 'import.ownFolders' : 'folders.none') },
          ...Array.from(names, (name) => ({ value: name, label: name }))
        ]}
        confirm={{ label: t('folders.create'), onPress: () => showOverlay(newFolder) }}
        value={options.folder}
        onChange={(folder) => onChange({ folder })}
      />
      <SwitchRow
        label={t('import.markOlder')}
        description={t('import.markOlderHint')}
        value={!!options.marksOlderRead}
        onChange={(marksOlderRead) => onChange({ marksOlderRead })}
      />
    </>
  )
}
