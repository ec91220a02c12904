import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Touchable} from '@components/Touchable'
import {SPACING} from '@styles/layout'

interface Props {
  label: string
  onPress: () => void
  testID?: string
}

/** A small tinted button for an action inside a card. */
export function InlineAction({label, onPress, testID}: Props): ReactElement {
  return (
    <Touchable testID={testID} aria-label={label} onPress={onPress} style={styles.target}>
      <Badge label={label} color="accent" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%', paddingVertical: SPACING.xs}
})
