import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChoiceDialog, NameDialog } from '@/src/components/overlays/dialogs'
import { showOverlay } from '@/src/context/overlays'
import { useConfigureFeeds, useFolders } from '@/src/hooks/feeds'
import { useFeedCommands, useFolderCommands } from '@/src/hooks/organizing'
import type { Feed } from '@/src/types/records'

export function MoveFeedDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const commands = useFolderCommands()
  const folders = useFolders() ?? []
  const configure = useConfigureFeeds([feed.id])
  const newFolder = (
    <NameDialog title={t('folders.create')} onSave={async (name) => configure({ folderId: await commands.name(null, name) })} />
  )
  return (
    <ChoiceDialog
      title={t('folders.moveTo')}
      choices={[{ value: null, label: t('folders.none') }, ...folders.map(({ id, name }) => ({ value: id, label: name }))]}
      confirm={{ label: t('folders.create'), onPress: () => showOverlay(newFolder) }}
      value={feed.folderId}
      onChange={(folderId) => configure({ folderId })}
    />
  )
}

export function RenameFeedDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  return <NameDialog title={t('common.rename')} name={feed.title} onSave={useFeedCommands(feed.id).rename} />
}
