import {type PressableProps, StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Icon} from '@components/Icon'
import {IconTile} from '@components/IconTile'
import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {AccentColor, IconName} from '@data/models/appearance'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {SPACING} from '@styles/layout'

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled' | 'testID'> {
  title: string
  subtitle?: string
  /** Left out at large text sizes, where long words need the width. */
  icon?: IconName
  color?: AccentColor
  /** A setting's current value. */
  value?: ReactNode
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode
  /** At large text sizes, moves `trailing` below a text that needs the whole width. */
  canTrailingWrap?: boolean
  hasProMark?: boolean
  /** A bold title, for rows of data as opposed to settings. */
  isEmphasized?: boolean
  onPress?: () => void
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    color = 'accent',
    value,
    trailing,
    canTrailingWrap,
    hasProMark,
    isEmphasized,
    ...pressableProps
  } = props
  const isLargeText = useIsLargeText()
  const shouldWrap = canTrailingWrap && isLargeText
  const rowStyle = [styles.row, isLargeText && styles.tightRow, shouldWrap && styles.wrappingRow]
  const valueText = value !== undefined && (
    <Text
      variant="bodyMedium"
      color="textSecondary"
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.value}>
      {value}
    </Text>
  )
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} color={color} size={subtitle ? 36 : 32} />}
      <View style={shouldWrap ? styles.wrappingText : styles.text}>
        <Text variant={isEmphasized ? 'titleSmall' : 'bodyLarge'}>{title}</Text>
        {subtitle && (
          <Text variant="bodySmall" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {hasProMark && <ProMark />}
      {trailing ?? (props.onPress && <Icon name="chevron-right" color="textMuted" />)}
    </>
  )

  if (props.onPress) {
    return (
      <Touchable {...pressableProps} style={rowStyle}>
        {content}
      </Touchable>
    )
  }
  return (
    <View testID={props.testID} style={rowStyle}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, paddingVertical: SPACING.md},
  tightRow: {columnGap: SPACING.sm},
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: SPACING.xs},
  text: {flex: 1, gap: 1},
  // Its own width decides whether the row wraps.
  wrappingText: {flexGrow: 1, flexShrink: 1, gap: 1},
  value: {maxWidth: '40%'}
})
