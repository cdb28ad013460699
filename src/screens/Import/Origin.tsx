import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { Button } from '@/src/components/controls/buttons'
import { ADDRESS_INPUT, Field } from '@/src/components/controls/fields'
import { Row } from '@/src/components/controls/Row'
import { ProblemText } from '@/src/components/Problem'
import { LoginForm, LoginOffer } from '@/src/components/settings/LoginForm'
import { useFetchImportFile, usePickImportFile } from '@/src/hooks/imports'
import { useLoginPrompt } from '@/src/hooks/logins'
import { layout } from '@/src/theme/layout'
import type { ImportPreview } from '@/src/types/imports'
import type { SiteLogin } from '@/src/types/records'

/** Asks for the file to import, or its address. */
export function Origin({ onLoaded }: { onLoaded(preview: ImportPreview | null): void }): ReactNode {
  const { t } = useTranslation()
  const [address, setAddress] = useState('')
  const [login, setLogin] = useState<SiteLogin>()
  const picking = usePickImportFile()
  const fetching = useFetchImportFile(address)
  const { question, offer } = useLoginPrompt(fetching.error, login)

  function load(withLogin?: SiteLogin): void {
    setLogin(withLogin)
    fetching.start(withLogin, onLoaded)
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Row icon="rss" label={t('feeds.title')} description={t('import.feedsHint')} />
      <Row icon="headphones" label={t('import.listening')} description={t('import.listeningHint')} />
      <Row icon="star-outline" label={t('import.links')} description={t('import.linksHint')} />
      <View style={layout.padded}>
        <Button
          mode="contained"
          icon="file-outline"
          label={t('import.pick')}
          loading={picking.isRunning}
          onPress={() => picking.start(undefined, onLoaded)}
        />
        {!!picking.error && <ProblemText error={picking.error} />}
        <Divider />
        <Field
          {...ADDRESS_INPUT}
          label={t('import.address')}
          value={address}
          error={!question && fetching.error}
          onChangeText={(text) => {
            setAddress(text)
            setLogin(undefined)
            fetching.clearError()
          }}
          onSubmitEditing={() => load()}
        />
        {offer && <LoginOffer onPress={offer} />}
        {question ? (
          <LoginForm {...question} isPending={fetching.isRunning} onSubmit={load} />
        ) : (
          <Button mode="contained-tonal" label={t('import.load')} loading={fetching.isRunning} onPress={() => load()} />
        )}
      </View>
    </ScrollView>
  )
}
