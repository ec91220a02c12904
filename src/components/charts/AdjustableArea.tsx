import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {TOUCH_TARGET} from '@styles/layout'

import {type ChartSelection, useSelectedIndex} from './selection'

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}]

interface Props {
  selection: ChartSelection
  selectableIndexes: number[]
  accessibilityLabel: string
  describeIndex: (index: number) => string
}

/** The chart as one screen reader element. Stepping starts at the latest value and stops at both ends. */
export function AdjustableArea({selection, selectableIndexes, accessibilityLabel, describeIndex}: Props): ReactElement {
  const selectedIndex = useSelectedIndex(selection)
  const position = selectedIndex === null ? -1 : selectableIndexes.indexOf(selectedIndex)

  function stepSelection({nativeEvent}: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1
    const nextIndex = position === -1 ? selectableIndexes.at(-1) : selectableIndexes[position + step]
    if (nextIndex !== undefined) selection.setIndex(nextIndex)
  }

  return (
    <View
      style={styles.area}
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={position === -1 ? undefined : describeIndex(selectableIndexes[position])}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepSelection}
    />
  )
}

const styles = StyleSheet.create({area: {...StyleSheet.absoluteFill, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET}})
