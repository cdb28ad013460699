import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import type { Choice } from '@/src/components/controls/Chips'
import { SearchField } from '@/src/components/controls/fields'
import { CoveringScreen } from '@/src/components/Screen'
import { Heading } from '@/src/components/settings/rows'
import type { Shelf } from '@/src/core/db/catalog'
import { useGoHome } from '@/src/hooks/useGoHome'
import { useSettledText } from '@/src/hooks/useSettledText'
import { layout } from '@/src/theme/layout'
import { typedAddress } from '@/src/utils/address'

import { Shelves, Sources } from './catalog'
import { Lookup } from './Lookup'

function Finder({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation()
  const goHome = useGoHome()
  const [typed, setTyped] = useState(initialText)
  const [lookups, setLookups] = useState(0)
  const [shelf, setShelf] = useState<Choice<Shelf> | null>(null)
  const words = useSettledText(typed).trim()
  const isAddress = typedAddress(typed) !== null
  const openShelf = words ? null : shelf

  function lookUp(): void {
    Keyboard.dismiss()
    if (isAddress) setLookups(lookups + 1)
  }

  const wanted = words || shelf?.value
  return (
    <CoveringScreen
      title={t('add.title')}
      onBack={openShelf ? () => setShelf(null) : undefined}
      actions={[{ icon: 'import', label: t('import.title'), onPress: () => router.navigate('/import') }]}>
      <SearchField
        label={t('add.field')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text)
          setLookups(0)
        }}
        onSubmitEditing={lookUp}
      />
      {lookups > 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Lookup key={lookups} address={typed} onSubscribed={goHome} />
        </ScrollView>
      ) : (
        <>
          {isAddress && (
            <View style={layout.padded}>
              <Button mode="contained" label={t('add.find')} onPress={lookUp} />
            </View>
          )}
          {openShelf && <Heading>{openShelf.label}</Heading>}
          {wanted ? <Sources wanted={wanted} saysWhenEmpty={!isAddress} /> : <Shelves onSelect={setShelf} />}
        </>
      )}
    </CoveringScreen>
  )
}

export function AddSourceScreen(): ReactNode {
  const { url = '' } = useLocalSearchParams<{ url?: string }>()
  return <Finder key={url} initialText={url} />
}
