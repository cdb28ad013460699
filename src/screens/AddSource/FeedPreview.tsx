import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { ChipGroup } from '@/src/components/controls/Chips'
import { Row } from '@/src/components/controls/Row'
import { FeedCard } from '@/src/components/FeedCard'
import { ProblemText } from '@/src/components/Problem'
import { NewItemOptions } from '@/src/components/settings/NewItemOptions'
import type { Preview } from '@/src/core/feeds/preview'
import type { FeedOptions } from '@/src/core/feeds/subscriptions'
import { useSubscribe } from '@/src/hooks/adding'
import { useFolders } from '@/src/hooks/feeds'
import { factLine } from '@/src/locales/format'
import { layout } from '@/src/theme/layout'

export function FeedPreview({ preview, onSubscribed }: { preview: Preview; onSubscribed(): void }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const folders = useFolders() ?? []
  const [options, setOptions] = useState<FeedOptions>({ notify: false, autoDownload: 'off', folderId: null })
  // Unfolded, the options would push Subscribe off a small screen.
  const [showsOptions, setShowsOptions] = useState(false)
  const change = (changed: FeedOptions): void => setOptions({ ...options, ...changed })
  const { start, error, isRunning } = useSubscribe(preview)

  return (
    <>
      <FeedCard preview={preview} style={[styles.card, { backgroundColor: colors.elevation.level3 }]} />
      <Row
        label={t('common.more')}
        description={factLine(t('feedSettings.notify'), t('feedSettings.autoDownload'), folders.length > 0 && t('folders.folder'))}
        aria-expanded={showsOptions}
        trailing={<Icon source={showsOptions ? 'chevron-up' : 'chevron-down'} size={24} />}
        onPress={() => setShowsOptions(!showsOptions)}
      />
      {showsOptions && (
        <>
          <NewItemOptions options={options} onChange={change} />
          <ChipGroup
            title={t('folders.folder')}
            choices={folders.map(({ id, name }) => ({ value: id, label: name }))}
            isSelected={(id) => id === options.folderId}
            onSelect={(id) => change({ folderId: id === options.folderId ? null : id })}
          />
        </>
      )}
      <View style={layout.padded}>
        {!!error && <ProblemText error={error} />}
        <Button mode="contained" label={t('add.subscribe')} loading={isRunning} onPress={() => start(options, onSubscribed)} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 8, padding: 16, borderRadius: 20 }
})
