import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import type { Choice } from '@/src/components/controls/Chips'
import { SearchField } from '@/src/components/controls/fields'
import { Row } from '@/src/components/controls/Row'
import { CoveringScreen } from '@/src/components/Screen'
import type { Shelf } from '@/src/db/catalog'
import { useBackPress } from '@/src/hooks/useBackPress'
import { useSettledText } from '@/src/hooks/useSettledText'
import { layout } from '@/src/theme/layout'
import { typedAddress } from '@/src/utils/address'

import { Shelves, Sources } from './catalog'
import { Lookup } from './Lookup'

function Finder({ initialText }: { initialText: string }): ReactNode {
  const { t } = useTranslation()
  const [typed, setTyped] = useState(initialText)
  const [lookups, setLookups] = useState(0)
  const [shelf, setShelf] = useState<Choice<Shelf> | null>(null)
  const words = useSettledText(typed).trim()
  const isAddress = typedAddress(typed) !== null
  const leaveShelf = (): void => setShelf(null)
  useBackPress(shelf && !words ? leaveShelf : null)

  function lookUp(): void {
    Keyboard.dismiss()
    if (isAddress) setLookups(lookups + 1)
  }

  const wanted = words || shelf?.value
  return (
    <>
      <SearchField label={t('add.field')} value={typed} onChangeText={(text) => (setTyped(text), setLookups(0))} onSubmitEditing={lookUp} />
      {lookups > 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Lookup key={lookups} address={typed} onSubscribed={() => router.dismissTo('/')} />
        </ScrollView>
      ) : (
        <>
          {isAddress && (
            <View style={layout.padded}>
              <Button mode="contained" label={t('add.find')} onPress={lookUp} />
            </View>
          )}
          {shelf && !words && (
            <Row icon="chevron-left" label={shelf.label} aria-label={`${shelf.label}, ${t('common.close')}`} onPress={leaveShelf} />
          )}
          {wanted ? <Sources wanted={wanted} saysWhenEmpty={!isAddress} /> : <Shelves onSelect={setShelf} />}
        </>
      )}
    </>
  )
}

export function AddSourceScreen(): ReactNode {
  const { t } = useTranslation()
  const { url = '' } = useLocalSearchParams<{ url?: string }>()
  return (
    <CoveringScreen
      title={t('add.title')}
      actions={[{ icon: 'import', label: t('import.title'), onPress: () => router.replace('/import') }]}>
      <Finder key={url} initialText={url} />
    </CoveringScreen>
  )
}
