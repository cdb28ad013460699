import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import type { LoginQuestion } from '@/src/hooks/logins'
import type { SiteLogin } from '@/src/types/records'
import { siteName } from '@/src/utils/address'
import { joinLogins } from '@/src/utils/logins'

import { Button } from '../controls/buttons'
import { Field, VERBATIM } from '../controls/fields'
import { Text } from '../Text'

export function LoginOffer({ onPress }: { onPress(): void }): ReactNode {
  return <Button icon="key-outline" label={useTranslation().t('add.signIn')} onPress={onPress} />
}

interface Props extends LoginQuestion {
  username?: string
  isPending: boolean
  onSubmit(login: SiteLogin): void
}

export function LoginForm({ origin, tried, error, username: firstUsername = '', isPending, onSubmit }: Props): ReactNode {
  const { t } = useTranslation()
  const [username, setUsername] = useState(firstUsername)
  const [password, setPassword] = useState('')
  const passwordField = useRef<TextInput>(null)
  const submit = (): void => onSubmit(joinLogins({ origin, username: username.trim(), password }, tried))
  return (
    <>
      <Text variant="titleMedium">{t('add.loginAt', { site: siteName(origin) })}</Text>
      {origin.startsWith('http:') && <Text tone="error">{t('add.unencrypted')}</Text>}
      <Field
        {...VERBATIM}
        label={t('add.username')}
        autoComplete="username"
        value={username}
        onChangeText={setUsername}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <Field
        {...VERBATIM}
        ref={passwordField}
        secureTextEntry
        label={t('add.password')}
        autoComplete="current-password"
        value={password}
        error={error}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button mode="contained" label={t('add.signIn')} loading={isPending} onPress={submit} />
    </>
  )
}
