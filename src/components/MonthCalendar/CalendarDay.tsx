import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {AccentColor, IconName} from '@data/models/appearance'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

/** What a day holds. `icon` or `caption` repeats the color's meaning, and `description` reads it out. */
export interface DayMark {
  color: AccentColor
  icon?: IconName
  caption?: string
  description: string
}

interface Props {
  day: DayKey
  today: DayKey
  mark: DayMark | undefined
  isSelected: boolean
  onPress: () => void
}

export function CalendarDay({day, today, mark, isSelected, onPress}: Props): ReactElement {
  const styles = useStyles()
  const {colors, tints} = useTheme()
  const {format} = useLocalization()
  const unselectedColor = mark?.color ?? (day > today ? 'textMuted' : 'textPrimary')
  const textColor = isSelected ? 'surface' : unselectedColor
  const backgroundColor = isSelected ? colors[unselectedColor] : mark && tints[mark.color]

  return (
    <Touchable
      testID={`calendar-day-${day}`}
      aria-label={[format.date(day, 'long'), mark?.description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={day > today}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.day, {backgroundColor}, day === today && {borderColor: colors[unselectedColor]}]}>
        <Text
          variant="labelLarge"
          weight={day > today ? 'regular' : 'semiBold'}
          color={textColor}
          maxFontSizeMultiplier={1.3}>
          {format.number(Number(day.slice(8)))}
        </Text>
        <View style={styles.mark}>
          {mark?.icon && <Icon name={mark.icon} size={14} color={textColor} />}
          {mark?.caption && (
            <Text variant="labelSmall" color={textColor} maxFontSizeMultiplier={1.2}>
              {mark.caption}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(() => ({
  target: {flex: 1, padding: SPACING.xxs},
  day: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent'
  },
  mark: {flexDirection: 'row', alignItems: 'center', minHeight: 15}
}))
