import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import type {AccentColor, IconName} from '@data/models/appearance'
import {RADIUS, SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

interface Props {
  label: string
  /** Neutral when absent. */
  color?: AccentColor
  icon?: IconName
  testID?: string
}

/** A tinted status label. It is not a control. */
export function Badge({label, color, icon, testID}: Props): ReactElement {
  const {tints, colors} = useTheme()
  const textColor = color ?? 'textSecondary'
  return (
    <View testID={testID} style={[styles.badge, {backgroundColor: color ? tints[color] : colors.surfaceRaised}]}>
      {icon && <Icon name={icon} size={14} color={textColor} />}
      <Text variant="labelMedium" color={textColor} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: SPACING.xs,
    borderRadius: RADIUS.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs
  },
  label: {flexShrink: 1}
})
