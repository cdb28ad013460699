import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, useTheme } from 'react-native-paper'

import { useNotificationPermission } from '@/src/hooks/notifications'

import { Row } from '../controls/Row'

export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { isMissing, ask } = useNotificationPermission()
  if (!isMissing) return null
  return (
    <Row
      label={t('settings.enableNotifications')}
      description={t('settings.enableNotificationsHint')}
      trailing={<Icon source="bell-off-outline" size={24} color={colors.primary} />}
      onPress={ask}
    />
  )
}
