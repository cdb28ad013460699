import { FlashList } from '@shopify/flash-list'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, useTheme } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { Row } from '@/src/components/controls/Row'
import type { ImportEntry } from '@/src/core/exchange/opml'
import { layout } from '@/src/theme/layout'
import { siteName } from '@/src/utils/address'

/** A checkbox for one feed, a folder or everything. */
interface Line {
  label: string
  site?: string
  entries: ImportEntry[]
}

interface Props {
  entries: ImportEntry[]
  isImporting: boolean
  onImport(chosen: ImportEntry[]): void
}

export function Selection({ entries, isImporting, onImport }: Props): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const fresh = (some: ImportEntry[]): ImportEntry[] => some.filter(({ isSubscribed }) => !isSubscribed)
  const [chosen, setChosen] = useState(() => new Set(fresh(entries)))

  const folders = [...new Set(entries.map(({ folder }) => folder))]
  const lines = folders.flatMap((folder): Line[] => {
    const members = entries.filter((entry) => entry.folder === folder)
    const feeds = members.map((entry) => ({ label: entry.title, site: siteName(entry.url), entries: fresh([entry]) }))
    return folder === null && folders.length === 1 ? feeds : [{ label: folder ?? t('folders.none'), entries: fresh(members) }, ...feeds]
  })

  function renderLine(line: Line): ReactNode {
    const count = line.entries.filter((entry) => chosen.has(entry)).length
    const state = count === 0 ? false : count === line.entries.length || 'mixed'
    if (line.entries.length === 0) return <Row icon="check" label={line.label} description={t('problems.alreadySubscribed')} />

    function toggle(): void {
      const next = new Set(chosen)
      line.entries.forEach((entry) => (state === true ? next.delete(entry) : next.add(entry)))
      setChosen(next)
    }

    const box = state === 'mixed' ? 'minus-box' : state ? 'checkbox-marked' : 'checkbox-blank-outline'
    return (
      <Row
        role="checkbox"
        aria-checked={state}
        label={line.label}
        description={line.site}
        leading={<Icon source={box} size={24} color={state ? colors.primary : colors.onSurfaceVariant} />}
        onPress={toggle}
      />
    )
  }

  return (
    <>
      <FlashList
        data={[{ label: t('import.selectAll'), entries: fresh(entries) }, ...lines]}
        renderItem={({ item }) => (
          <View style={item.site ? styles.feed : { backgroundColor: colors.elevation.level1 }}>{renderLine(item)}</View>
        )}
      />
      <View style={layout.padded}>
        <Button
          mode="contained"
          label={t('import.start', { count: chosen.size })}
          disabled={chosen.size === 0}
          loading={isImporting}
          onPress={() => onImport(entries.filter((entry) => chosen.has(entry)))}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({ feed: { paddingStart: 16 } })
