import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {IconName} from '@data/models/appearance'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import type {ColorName} from '@styles/palette'
import {useTheme} from '@styles/theme'

const VARIANTS = {
  primary: {background: 'accent', text: 'onAccent'},
  secondary: {background: 'surfaceRaised', text: 'textPrimary'},
  destructive: {background: 'surfaceRaised', text: 'danger'},
  plain: {background: null, text: 'textSecondary'}
} satisfies Record<string, {background: ColorName | null; text: ColorName}>

interface Props {
  label: string
  onPress: () => void
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof VARIANTS
  /** Left out at large text sizes, where long words need the width. */
  icon?: IconName
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  hasProMark?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Button(props: Props): ReactElement {
  const {label, onPress, variant = 'primary', icon, isDisabled, isBusy, hasProMark, style, testID} = props
  const {colors} = useTheme()
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  const {background, text} = VARIANTS[variant]
  const textColor = isDisabled ? 'textMuted' : text
  return (
    <Touchable
      testID={testID}
      aria-label={hasProMark ? t('common.proFeature', {feature: label}) : label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[isDisabled ? 'surfaceRaised' : background]}],
        isLargeText && styles.tightPadding,
        style
      ]}>
      {isBusy && <ActivityIndicator color={colors[textColor]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} color={textColor} />}
      <Text variant={background ? 'titleMedium' : 'titleSmall'} color={textColor} align="center" style={styles.label}>
        {label}
      </Text>
      {hasProMark && <ProMark isOnAccent={variant === 'primary'} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm
  },
  filled: {minHeight: 52, paddingHorizontal: SPACING.lg},
  tightPadding: {paddingHorizontal: SPACING.sm},
  label: {flexShrink: 1}
})
