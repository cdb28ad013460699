import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'

import { ConfirmDialog, NameDialog } from '@/src/components/overlays/dialogs'
import { Sheet, SheetActions } from '@/src/components/overlays/Sheet'
import { NewItemOptions } from '@/src/components/settings/NewItemOptions'
import { Heading } from '@/src/components/settings/rows'
import { showOverlay } from '@/src/context/overlays'
import { useServices } from '@/src/context/Services'
import { deleteFolder } from '@/src/core/db/folders'
import { moveFolder, nameFolder } from '@/src/core/feeds/folders'
import { useConfigureFeeds, useFeeds, useFolders } from '@/src/hooks/feeds'
import { useAttempt } from '@/src/hooks/useAttempt'
import type { Folder } from '@/src/types/records'

import { useMarkAllAction } from './FeedSheet'
import { usePackAction } from '@/src/components/pack/PackSheet'

export function FolderSheet({ folder: { id, name } }: { folder: Folder }): ReactNode {
  const { t } = useTranslation()
  const { db } = useServices()
  const attempt = useAttempt()
  const folders = useFolders() ?? []
  const feeds = useFeeds()?.filter(({ folderId }) => folderId === id) ?? []
  const configure = useConfigureFeeds(feeds.map((feed) => feed.id))
  const sharedOptions = {
    notify: feeds.every(({ notify }) => notify),
    autoDownload: feeds.every(({ autoDownload }) => autoDownload === feeds[0].autoDownload) ? feeds[0]?.autoDownload : undefined
  }

  const rename = <NameDialog title={t('common.rename')} name={name} onSave={(next) => nameFolder(db, id, next)} />
  const confirmDelete = (
    <ConfirmDialog
      title={t('feeds.deleteTitle', { name })}
      message={t('folders.deleteHint')}
      label={t('common.delete')}
      onConfirm={() => attempt(deleteFolder(db, id))}
    />
  )

  return (
    <Sheet title={name}>
      <SheetActions
        actions={[
          useMarkAllAction({ kind: 'folder', id }),
          usePackAction({ kind: 'folder', id }),
          { icon: 'pencil-outline', label: t('common.rename'), onPress: () => showOverlay(rename) },
          folders[0]?.id !== id && { icon: 'arrow-up', label: t('folders.moveUp'), onPress: () => attempt(moveFolder(db, id, -1)) },
          folders.at(-1)?.id !== id && { icon: 'arrow-down', label: t('folders.moveDown'), onPress: () => attempt(moveFolder(db, id, 1)) },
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
