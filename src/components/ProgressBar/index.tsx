import {type StyleProp, View, type ViewStyle} from 'react-native'
import type {ReactElement} from 'react'

import {RADIUS} from '@styles/layout'
import {useTheme} from '@styles/theme'

interface Props {
  /** From 0 to 1. At 0 the bar is a dot, and null leaves the track empty. */
  fraction: number | null
  color: string
  height?: number
  style?: StyleProp<ViewStyle>
}

export function ProgressBar({fraction, color, height = 8, style}: Props): ReactElement {
  const {colors} = useTheme()
  const shape = {height, borderRadius: RADIUS.full}
  return (
    <View style={[shape, {backgroundColor: colors.surfaceRaised}, style]}>
      {fraction !== null && (
        <View style={[shape, {width: `${fraction * 100}%`, minWidth: height, backgroundColor: color}]} />
      )}
    </View>
  )
}
