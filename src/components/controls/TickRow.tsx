import { type ReactNode, useState } from 'react'
import { Icon, useTheme } from 'react-native-paper'

import { Row, type RowProps } from './Row'

export interface Ticks<Value> {
  ticked: ReadonlySet<Value>
  set(values: Value[], isTicked: boolean): void
}

export function useTicks<Value>(tickedAtFirst: Value[] = []): Ticks<Value> {
  const [ticked, setTicked] = useState(() => new Set(tickedAtFirst))
  return {
    ticked,
    set(values, isTicked) {
      const next = new Set(ticked)
      values.forEach((value) => (isTicked ? next.add(value) : next.delete(value)))
      setTicked(next)
    }
  }
}

/** A tick box for one value or a group of them. */
export function TickRow<Value>({ values, ticks, ...row }: RowProps & { values: Value[]; ticks: Ticks<Value> }): ReactNode {
  const { colors } = useTheme()
  const count = values.filter((value) => ticks.ticked.has(value)).length
  const state = count === 0 ? false : count === values.length || 'mixed'
  const box = state === 'mixed' ? 'minus-box' : state ? 'checkbox-marked' : 'checkbox-blank-outline'
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={state}
      leading={<Icon source={box} size={24} color={state ? colors.primary : colors.onSurfaceVariant} />}
      onPress={() => ticks.set(values, state !== true)}
    />
  )
}
