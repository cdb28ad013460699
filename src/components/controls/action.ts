import type { AccessibilityProps } from 'react-native'

import type { IconName } from '@/src/context/Interface'

/** Something that the user can do, described once for buttons, sheets, swipes and screen readers. */
export interface Action {
  icon: IconName
  label: string
  /** People tap it several times in quick succession, as to skip or turn pages. Other actions take a double tap as one. */
  repeats?: boolean
  onPress(): void
}

export type Actions = (Action | false | null | undefined)[]

export function presentActions(actions: Actions): Action[] {
  return actions.filter((action) => !!action)
}

/** Offers to screen readers what others reach by swiping or pressing long. */
export function screenReaderActions(actions: Action[]): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) => actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
  }
}
