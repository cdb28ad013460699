import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ADDRESS_INPUT, Field } from '@/src/components/controls/fields'
import { FeedCard } from '@/src/components/FeedCard'
import { Dialog } from '@/src/components/overlays/dialogs'
import { ProblemText } from '@/src/components/Problem'
import { LoginForm, LoginOffer } from '@/src/components/settings/LoginForm'
import { useCloseOwnOverlay } from '@/src/context/overlays'
import type { Preview } from '@/src/core/feeds/preview'
import { useSubscribe } from '@/src/hooks/adding'
import { useChangeAddress, useReconnect } from '@/src/hooks/feedHealth'
import { useLoginPrompt } from '@/src/hooks/logins'
import type { Feed, SiteLogin } from '@/src/types/records'

function DifferentFeed({ feed, preview, onDone }: { feed: Feed; preview: Preview; onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const [subscribing, changing] = [useSubscribe(preview), useChangeAddress(feed)]
  const isBusy = subscribing.isRunning || changing.isRunning
  const error = subscribing.error ?? changing.error
  const subscribe = (): unknown => isBusy || subscribing.start({ folderId: feed.folderId }, onDone)
  const changeAddress = (): unknown => isBusy || changing.start(preview, onDone)
  return (
    <Dialog
      isForm
      title={t('feedSettings.differentFeed')}
      message={t('feedSettings.differentFeedHint', { name: feed.title })}
      alternative={{ label: t('feedSettings.useAddress'), onPress: changeAddress, loading: changing.isRunning }}
      confirm={{ label: t('add.subscribe'), onPress: subscribe, loading: subscribing.isRunning }}>
      <FeedCard preview={preview} />
      {!!error && <ProblemText error={error} />}
    </Dialog>
  )
}

export function AddressDialog({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation()
  const close = useCloseOwnOverlay()
  const [address, setAddress] = useState(feed.url)
  const [login, setLogin] = useState<SiteLogin>()
  const [different, setDifferent] = useState<Preview>()
  const { start, isRunning, error, clearError } = useReconnect(feed, address)
  const { question, offer } = useLoginPrompt(error, login)

  function save(withLogin?: SiteLogin): void {
    setLogin(withLogin)
    start(withLogin, (preview) => (preview ? setDifferent(preview) : close()))
  }

  if (different) return <DifferentFeed feed={feed} preview={different} onDone={close} />
  return (
    <Dialog
      isForm
      title={feed.title}
      confirm={question ? undefined : { label: t('common.save'), onPress: () => save(), loading: isRunning }}>
      <Field
        {...ADDRESS_INPUT}
        label={t('feedSettings.address')}
        value={address}
        error={!question && error}
        onChangeText={(text) => {
          setAddress(text)
          setLogin(undefined)
          clearError()
        }}
        onSubmitEditing={() => save()}
      />
      {offer && <LoginOffer onPress={offer} />}
      {question && <LoginForm {...question} isPending={isRunning} onSubmit={save} />}
    </Dialog>
  )
}
