import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import type {AccentColor, IconName} from '@data/models/appearance'
import {applyOpacity, useTheme} from '@styles/theme'

interface Props {
  icon: IconName
  color: AccentColor
  size?: number
}

export function IconTile({icon, color, size = 36}: Props): ReactElement {
  const backgroundColor = applyOpacity(useTheme().fills[color], 0.16)
  return (
    <View style={[styles.tile, {width: size, height: size, borderRadius: size * 0.3, backgroundColor}]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}})
