import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { ConfirmDialog, NameDialog } from '@/src/components/overlays/dialogs'
import { Sheet, SheetActions } from '@/src/components/overlays/Sheet'
import { usePackAction } from '@/src/components/pack/PackSheet'
import { NewItemOptions } from '@/src/components/settings/NewItemOptions'
import { Heading } from '@/src/components/settings/rows'
import { showOverlay } from '@/src/context/overlays'
import { useConfigureFeeds, useFeeds, useFolders } from '@/src/hooks/feeds'
import { useFolderCommands } from '@/src/hooks/organizing'
import type { Folder } from '@/src/types/records'

import { useMarkAllAction } from './FeedSheet'

/** `above` and `below` are the folders shown beside it. It moves past those, so that a move can always be seen. */
export function FolderSheet({ folder: { id, name }, above, below }: { folder: Folder; above?: Folder; below?: Folder }): ReactNode {
  const { t } = useTranslation()
  const commands = useFolderCommands()
  const order = useFolders()?.map((folder) => folder.id) ?? []
  const movePast = (other: Folder): void => commands.move(id, order.indexOf(other.id) - order.indexOf(id))
  const feeds = useFeeds()?.filter(({ folderId }) => folderId === id) ?? []
  const configure = useConfigureFeeds(feeds.map((feed) => feed.id))
  const sharedOptions = {
    notify: feeds.every(({ notify }) => notify),
    autoDownload: feeds.every(({ autoDownload }) => autoDownload === feeds[0].autoDownload) ? feeds[0]?.autoDownload : undefined
  }

  const rename = <NameDialog title={t('common.rename')} name={name} onSave={(next) => commands.name(id, next)} />
  const confirmDelete = (
    <ConfirmDialog
      title={t('feeds.deleteTitle', { name })}
      message={t('folders.deleteHint')}
      label={t('common.delete')}
      onConfirm={() => commands.remove(id)}
    />
  )

  return (
    <Sheet title={name}>
      <SheetActions
        actions={[
          useMarkAllAction({ kind: 'folder', id }),
          usePackAction({ kind: 'folder', id }),
          { icon: 'pencil-outline', label: t('common.rename'), onPress: () => showOverlay(rename) },
          above && { icon: 'arrow-up', label: t('folders.moveUp'), onPress: () => movePast(above) },
          below && { icon: 'arrow-down', label: t('folders.moveDown'), onPress: () => movePast(below) },
          { icon: 'delete-outline', label: t('common.delete'), onPress: () => showOverlay(confirmDelete) }
        ]}
      />
      {feeds.length > 0 && (
        <>
          <Divider />
          <Heading>{t('folders.forAll')}</Heading>
          <NewItemOptions options={sharedOptions} onChange={configure} />
        </>
      )}
    </Sheet>
  )
}
