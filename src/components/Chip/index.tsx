import {type Role, StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {IconName} from '@data/models/appearance'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import type {ColorName} from '@styles/palette'
import {useTheme} from '@styles/theme'

interface Props {
  label: string
  onPress: () => void
  isSelected?: boolean
  isDisabled?: boolean
  icon?: IconName
  trailingIcon?: IconName
  hasProMark?: boolean
  /** Use `surfaceRaised` on a card or in a sheet. */
  background?: ColorName
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>
  testID?: string
}

/** A 36 pt pill inside a 44 pt target. */
export function Chip(props: Props): ReactElement {
  const {label, isSelected, isDisabled, icon, trailingIcon, hasProMark, background = 'surface', role = 'button'} = props
  const {colors} = useTheme()
  const {t} = useLocalization()
  const textColor = isSelected ? 'background' : 'textSecondary'
  return (
    <Touchable
      testID={props.testID}
      role={role}
      aria-label={hasProMark ? t('common.proFeature', {feature: label}) : label}
      {...(role === 'button' ? {'aria-selected': isSelected} : {'aria-checked': isSelected})}
      disabled={isDisabled}
      onPress={props.onPress}
      style={styles.target}>
      <View
        style={[
          styles.pill,
          {backgroundColor: colors[isSelected ? 'textPrimary' : background]},
          trailingIcon && styles.pillWithTrailingIcon
        ]}>
        {icon && <Icon name={icon} size={16} color={textColor} />}
        <Text variant="labelLarge" color={textColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={textColor} />}
        {hasProMark && <ProMark />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    borderRadius: RADIUS.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs
  },
  pillWithTrailingIcon: {gap: SPACING.xxs, paddingRight: SPACING.sm},
  label: {flexShrink: 1}
})
