import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import config from '@/app.json'
import { Row } from '@/src/components/controls/Row'
import { useLayoutChoices, useSortChoices } from '@/src/components/items/useListOptions'
import { Screen } from '@/src/components/Screen'
import { ChoiceRow, Section, SwitchRow } from '@/src/components/settings/rows'
import { KeepUnreadRow } from '@/src/components/settings/KeepUnreadRow'
import { NotificationPrompt } from '@/src/components/settings/NotificationPrompt'
import { TextOptions } from '@/src/components/settings/TextOptions'
import { useFormat } from '@/src/context/Interface'
import { useSettings } from '@/src/hooks/observed'
import { LANGUAGES } from '@/src/locales/languages'
import { CACHE_LIMITS_MB, KEEP_READ_DAYS, REFRESH_MINUTES, type Settings, THEMES } from '@/src/types/settings'
import { MEGABYTE } from '@/src/utils/limits'

import { AccentPicker } from './AccentPicker'
import { DataSection } from './DataSection'

const LANGUAGE_CHOICES = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }))

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [settings, update] = useSettings()

  function bind<Name extends keyof Settings>(name: Name): { value: Settings[Name]; onChange(value: Settings[Name]): void } {
    return { value: settings[name], onChange: (value) => update({ [name]: value }) }
  }

  return (
    <Screen isTab title={t('settings.title')}>
      <ScrollView>
        <Section title={t('settings.appearance')}>
          <ChoiceRow
            {...bind('theme')}
            title={t('settings.theme')}
            choices={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          />
          <AccentPicker />
          <ChoiceRow
            {...bind('language')}
            title={t('settings.language')}
            choices={[{ value: 'system', label: t('settings.themes.system') }, ...LANGUAGE_CHOICES]}
          />
        </Section>
        <Section title={t('settings.lists')}>
          <ChoiceRow {...bind('listLayout')} title={t('list.layout')} choices={useLayoutChoices()} />
          <ChoiceRow {...bind('defaultSort')} title={t('settings.defaultSort')} choices={useSortChoices()} />
          <SwitchRow {...bind('hideRead')} label={t('list.hideRead')} description={t('settings.hideReadHint')} />
          <SwitchRow {...bind('markOnScroll')} label={t('settings.markOnScroll')} description={t('settings.markOnScrollHint')} />
          <SwitchRow {...bind('opensLastList')} label={t('settings.opensLastList')} description={t('settings.opensLastListHint')} />
          <Row label={t('mutes.title')} description={t('mutes.hint')} onPress={() => router.navigate('/muted')} />
        </Section>
        <Section title={t('settings.reading')}>
          <SwitchRow {...bind('stayAwake')} label={t('settings.stayAwake')} description={t('settings.stayAwakeHint')} />
          <TextOptions />
        </Section>
        <Section title={t('settings.updates')}>
          <ChoiceRow
            {...bind('refreshMinutes')}
            title={t('settings.refreshInterval')}
            message={`${t('settings.refreshHint')}\n\n${t('settings.refreshOnMobile')}`}
            choices={REFRESH_MINUTES.map((value) => ({ value, label: format.duration(value * 60) }))}
          />
          <ChoiceRow
            {...bind('keepReadDays')}
            title={t('settings.keepRead')}
            message={t('settings.keepReadHint')}
            choices={KEEP_READ_DAYS.map((count) => ({ value: count, label: t('units.days', { count }) }))}
          />
          <KeepUnreadRow />
          <NotificationPrompt />
        </Section>
        <Section title={t('downloads.title')}>
          <SwitchRow {...bind('wifiOnly')} label={t('settings.wifiOnly')} description={t('settings.wifiOnlyHint')} />
          {settings.wifiOnly && (
            <SwitchRow {...bind('trustUnknownNetwork')} label={t('settings.trustUnknown')} description={t('settings.trustUnknownHint')} />
          )}
          <ChoiceRow
            {...bind('cacheLimitMb')}
            title={t('settings.cacheLimit')}
            message={t('settings.cacheLimitHint')}
            choices={CACHE_LIMITS_MB.map((value) => ({ value, label: format.bytes(value * MEGABYTE) }))}
          />
        </Section>
        <DataSection />
        <Row
          label={t('about.title')}
          description={t('about.version', { version: config.expo.version })}
          onPress={() => router.navigate('/about')}
        />
      </ScrollView>
    </Screen>
  )
}
