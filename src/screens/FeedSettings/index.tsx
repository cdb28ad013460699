import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { Row } from '@/src/components/controls/Row'
import { Artwork } from '@/src/components/Picture'
import { CoveringScreen } from '@/src/components/Screen'
import { NewItemOptions } from '@/src/components/settings/NewItemOptions'
import { ChoiceRow, Section, SwitchRow } from '@/src/components/settings/rows'
import { showOverlay } from '@/src/context/overlays'
import { useConfigureFeeds, useFeed, useFolders } from '@/src/hooks/feeds'
import { MoveFeedDialog, RenameFeedDialog } from '@/src/navigation/feedDialogs'
import { GoHome } from '@/src/navigation/stacks'
import type { Feed } from '@/src/types/records'

import { Health } from './Health'
import { SkipOptions } from './SkipOptions'

const EPISODE_LIMITS = [0, 1, 2, 3, 5, 10]

function Options({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const folder = useFolders()?.find(({ id }) => id === feed.folderId)
  const configure = useConfigureFeeds([feed.id])
  // A fault comes first, and stays there once it is mended, so that nothing moves under the finger.
  const [isHealthFirst] = useState(!!feed.lastError)

  return (
    <ScrollView>
      {isHealthFirst && <Health feed={feed} />}
      <Section title={t('settings.general')}>
        <Row
          label={t('common.name')}
          description={feed.title}
          trailing={<Artwork of={feed} name={feed.title} size={48} />}
          onPress={() => showOverlay(<RenameFeedDialog feed={feed} />)}
        />
        <Row
          label={t('folders.folder')}
          description={folder?.name ?? t('folders.none')}
          onPress={() => showOverlay(<MoveFeedDialog feed={feed} />)}
        />
        {!feed.isShow && (
          <SwitchRow
            label={t('feedSettings.fullArticle')}
            description={t('feedSettings.fullArticleHint')}
            value={feed.opensFullArticle}
            onChange={(opensFullArticle) => configure({ opensFullArticle })}
          />
        )}
        <SwitchRow
          label={t('feeds.hidden')}
          description={t('feedSettings.hiddenHint')}
          value={feed.hidden}
          onChange={(hidden) => configure({ hidden })}
        />
      </Section>
      <Section title={t('feedSettings.newItems')}>
        <NewItemOptions options={feed} onChange={configure} />
      </Section>
      {feed.kind === 'podcast' && (
        <Section title={t('downloads.episodes')}>
          <ChoiceRow
            title={t('feedSettings.keepEpisodes')}
            message={t('feedSettings.keepEpisodesHint')}
            choices={EPISODE_LIMITS.map((value) => ({
              value,
              label: t(value ? 'feedSettings.keepNewest' : 'feedSettings.keepAll', { value })
            }))}
            value={feed.keepEpisodes}
            onChange={(keepEpisodes) => configure({ keepEpisodes })}
          />
          <SwitchRow
            label={t('feedSettings.deleteWhenPlayed')}
            description={t('feedSettings.deleteWhenPlayedHint')}
            value={feed.deleteWhenPlayed}
            onChange={(deleteWhenPlayed) => configure({ deleteWhenPlayed })}
          />
          <SkipOptions feed={feed} />
        </Section>
      )}
      {!isHealthFirst && <Health feed={feed} />}
    </ScrollView>
  )
}

export function FeedSettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const feed = useFeed(useLocalSearchParams<{ id: string }>().id)
  if (feed === null || feed?.deleted) return <GoHome />
  return <CoveringScreen title={t('feedSettings.title')}>{feed && <Options feed={feed} />}</CoveringScreen>
}
