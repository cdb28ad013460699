import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import type { Choice } from '@/src/components/controls/Chips'
import { SearchField } from '@/src/components/controls/fields'
import { CoveringScreen } from '@/src/components/Screen'
import { Heading } from '@/src/components/settings/rows'
import { useGoHome } from '@/src/hooks/useGoHome'
import { useIncomingText } from '@/src/hooks/useIncomingText'
import { useSettledText } from '@/src/hooks/useSettledText'
import { layout } from '@/src/theme/layout'
import type { Shelf } from '@/src/types/device'
import { pastedAddress } from '@/src/utils/pastedAddress'

import { Shelves, Sources } from './catalog'
import { Lookup, type LookupTarget } from './Lookup'
import { SaveButton } from './SaveButton'

function AddSource({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation()
  const goHome = useGoHome()
  const [typed, setTyped] = useState(initialText)
  const [lookups, setLookups] = useState(0)
  const [opened, setOpened] = useState<LookupTarget | null>(null)
  const onlyPodcasts = useLocalSearchParams().shelf === 'podcasts'
  const [shelf, setShelf] = useState<Choice<Shelf> | null>(null)
  const words = useSettledText(typed).trim()
  const address = pastedAddress(typed)
  const openShelf = words ? null : shelf

  function lookUp(): void {
    Keyboard.dismiss()
    setOpened(null)
    if (address) setLookups(lookups + 1)
  }

  const wanted = words || shelf?.value
  return (
    <CoveringScreen
      title={t('add.title')}
      onBack={opened ? () => setOpened(null) : openShelf ? () => setShelf(null) : undefined}
      actions={[{ icon: 'import', label: t('import.title'), onPress: () => router.navigate('/import') }]}>
      <SearchField
        label={t('add.field')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text)
          setLookups(0)
          setOpened(null)
        }}
        onSubmitEditing={lookUp}
      />
      {address && lookups > 0 ? (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" style={opened && styles.covered}>
            <Lookup key={lookups} canSave address={address} onOpen={setOpened} onDone={goHome} />
          </ScrollView>
          {opened && (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Lookup key={opened.address} {...opened} onOpen={setOpened} onDone={goHome} />
            </ScrollView>
          )}
        </>
      ) : (
        <>
          {address && (
            <View style={[layout.padded, styles.choices]}>
              <Button mode="contained" icon="rss" label={t('add.find')} onPress={lookUp} />
              <SaveButton address={address} onSaved={goHome} />
            </View>
          )}
          {openShelf && <Heading>{openShelf.label}</Heading>}
          {wanted ? <Sources wanted={wanted} saysWhenEmpty={!address} /> : <Shelves onlyPodcasts={onlyPodcasts} onSelect={setShelf} />}
        </>
      )}
    </CoveringScreen>
  )
}

export function AddSourceScreen(): ReactNode {
  const text = useIncomingText()
  return <AddSource key={text} initialText={text} />
}

// The list stays mounted under a preview, so that Back finds it as it was.
const styles = StyleSheet.create({ covered: { display: 'none' }, choices: { gap: 8 } })
