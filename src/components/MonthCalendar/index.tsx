import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {IconButton} from '@components/IconButton'
import {Text} from '@components/Text'
import type {DayKey, DayRange} from '@data/models/time'
import {getMonthRange, listCalendarWeeks} from '@domain/time/months'
import {useLocalization} from '@i18n/localization'
import {SPACING, TOUCH_TARGET} from '@styles/layout'

import {CalendarDay, type DayMark} from './CalendarDay'

interface Props {
  month: DayRange
  today: DayKey
  selectedDay: DayKey | null
  getDayMark: (day: DayKey) => DayMark | undefined
  onSelectDay: (day: DayKey) => void
  onChangeMonth: (month: DayRange) => void
}

/** One month in a card. The week starts on the locale's day, and days after `today` are disabled. */
export function MonthCalendar({
  month,
  today,
  selectedDay,
  getDayMark,
  onSelectDay,
  onChangeMonth
}: Props): ReactElement {
  const {t, format, firstWeekday} = useLocalization()
  const weeks = listCalendarWeeks(month, firstWeekday)
  const [, firstFullWeek] = weeks

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          background={null}
          label={t('common.previousMonth')}
          onPress={() => onChangeMonth(getMonthRange(month.firstDay, -1))}
        />
        <Text role="heading" aria-live="polite" variant="titleMedium" align="center" style={styles.cell}>
          {format.date(month.firstDay, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          background={null}
          label={t('common.nextMonth')}
          isDisabled={month.lastDay >= today}
          onPress={() => onChangeMonth(getMonthRange(month.firstDay, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {firstFullWeek.map(day => (
          <Text key={day} variant="overline" align="center" maxFontSizeMultiplier={1.3} style={styles.cell}>
            {day && format.date(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, dayIndex) =>
            day ? (
              <CalendarDay
                key={day}
                day={day}
                today={today}
                mark={getDayMark(day)}
                isSelected={day === selectedDay}
                onPress={() => onSelectDay(day)}
              />
            ) : (
              <View key={dayIndex} style={styles.emptyCell} />
            )
          )}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  // On the narrowest phones, the card extends into the screen's margins to fit seven targets.
  card: {alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET + 2 * SPACING.xs, padding: SPACING.xs, gap: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {paddingVertical: SPACING.xs},
  cell: {flex: 1},
  emptyCell: {flex: 1, padding: SPACING.xxs}
})
