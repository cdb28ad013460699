import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/src/components/controls/buttons'
import { ProblemText } from '@/src/components/Problem'
import { Spinner } from '@/src/components/Progress'
import { LoginForm, LoginOffer } from '@/src/components/settings/LoginForm'
import { useLookup } from '@/src/hooks/adding'
import { useLoginPrompt } from '@/src/hooks/logins'
import { layout } from '@/src/theme/layout'
import type { ProblemCode, SiteLogin } from '@/src/types/records'
import { problemOf } from '@/src/utils/failure'

import { FeedPreview } from './FeedPreview'
import { PageFindings, ShowFindings } from './findings'
import { SaveButton } from './SaveButton'

const FINAL_ANSWERS: ProblemCode[] = ['notFeed', 'alreadySubscribed', 'tooLarge']

export interface LookupTarget {
  address: string
  login?: SiteLogin
}

interface Props extends LookupTarget {
  /** One of the feeds that were found is chosen. */
  onOpen(feed: LookupTarget): void
  onDone(): void
  /** The address may be a page, which can be saved even when it cannot be fetched now. */
  canSave?: boolean
}

/** Fetches an address, and shows what can be added from it, or a form for its login, or what is wrong. */
export function Lookup({ address, login: firstLogin, onOpen, onDone, canSave }: Props): ReactNode {
  const { t } = useTranslation()
  const { finding, error, login, isPending, retry } = useLookup(address, firstLogin)
  const { question, offer } = useLoginPrompt(error, login === firstLogin ? undefined : login)
  const open = (url: string): void => onOpen({ address: url, login })

  const saveButton = <SaveButton address={address} onSaved={onDone} />

  if (finding?.kind === 'feed') return <FeedPreview preview={finding.preview} onSubscribed={onDone} />
  if (finding?.kind === 'page') return <PageFindings finding={finding} onOpen={open} saveButton={saveButton} />
  if (finding?.kind === 'show') return <ShowFindings finding={finding} onOpen={open} />

  return (
    <View style={layout.padded}>
      {question ? (
        <LoginForm {...question} isPending={isPending} onSubmit={retry} />
      ) : error ? (
        <>
          <ProblemText error={error} />
          {!FINAL_ANSWERS.includes(problemOf(error).code) && (
            <Button mode="outlined" icon="refresh" label={t('common.retry')} onPress={() => retry(login)} />
          )}
          {offer && <LoginOffer onPress={offer} />}
          {canSave && problemOf(error).code !== 'alreadySubscribed' && saveButton}
        </>
      ) : (
        <Spinner />
      )}
    </View>
  )
}
