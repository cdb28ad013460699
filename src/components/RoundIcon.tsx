import type { ReactNode } from 'react'
import { Avatar, useTheme } from 'react-native-paper'

import type { IconName } from '@/src/context/Interface'

export function RoundIcon({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const { colors } = useTheme()
  return <Avatar.Icon icon={icon} size={size} color={colors.onSecondaryContainer} style={{ backgroundColor: colors.secondaryContainer }} />
}
