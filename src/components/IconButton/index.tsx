import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Touchable} from '@components/Touchable'
import type {IconName} from '@data/models/appearance'
import {RADIUS} from '@styles/layout'
import type {ColorName} from '@styles/palette'
import {useTheme} from '@styles/theme'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  /** Use `surfaceRaised` on a card, and null for a bare icon. */
  background?: ColorName | null
  isDisabled?: boolean
  isSelected?: boolean
  testID?: string
}

export function IconButton(props: Props): ReactElement {
  const {icon, label, onPress, color, background = 'surface', isDisabled, isSelected, testID} = props
  const {colors} = useTheme()
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && {backgroundColor: colors[background]}, isDisabled && styles.disabled]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full},
  disabled: {opacity: 0.3}
})
