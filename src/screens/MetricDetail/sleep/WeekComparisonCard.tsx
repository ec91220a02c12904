import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {Text} from '@components/Text'
import type {SleepSession} from '@data/models/sleep'
import {calculateSleepSchedule, selectNights, type SleepSchedule} from '@domain/sleep/sleepSchedule'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {joinQuantity, MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

const NIGHT_KINDS = ['weekday', 'weekend'] as const
const ROWS = ['bedtime', 'wakeTime', 'duration', 'nights'] as const

/** A narrow cell then wraps between the hours and the minutes, not before a unit. */
function joinUnbreakableParts(quantity: Quantity): string {
  return quantity.map(part => joinQuantity([part]).replace(' ', '\u00a0')).join(' ')
}

export function WeekComparisonCard({mainSleeps}: {mainSleeps: SleepSession[]}): ReactElement {
  const {t, format} = useLocalization()
  const isLargeText = useIsLargeText()

  function formatCells(schedule: SleepSchedule | null): Record<(typeof ROWS)[number], string> | null {
    if (!schedule) return null
    return {
      bedtime: format.timeOfDay(schedule.bedtime),
      wakeTime: format.timeOfDay(schedule.wakeTime),
      duration: joinUnbreakableParts(format.duration(schedule.asleepMin)),
      nights: format.number(schedule.nightCount)
    }
  }

  const columns = NIGHT_KINDS.map(kind => ({
    kind,
    title: t(`sleep.schedule.${kind}`),
    cells: formatCells(calculateSleepSchedule(selectNights(mainSleeps, kind)))
  }))

  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        {!isLargeText && <View style={styles.label} />}
        {columns.map(({kind, title}) => (
          <Text key={kind} variant="overline" align="right" numberOfLines={1} adjustsFontSizeToFit style={styles.cell}>
            {title}
          </Text>
        ))}
      </View>
      {ROWS.map(row => (
        <View key={row} style={styles.row}>
          <Text
            aria-hidden
            variant="bodyMedium"
            color="textSecondary"
            style={isLargeText ? styles.stackedLabel : styles.label}>
            {t(`sleep.schedule.${row}`)}
          </Text>
          {columns.map(({kind, title, cells}) => (
            <Text
              key={kind}
              testID={`${kind}-${row}`}
              aria-label={t('sleep.schedule.cellLabel', {
                row: t(`sleep.schedule.${row}`),
                column: title,
                value: cells?.[row] ?? t('common.state.noData')
              })}
              variant="titleSmall"
              align="right"
              style={styles.cell}>
              {cells?.[row] ?? MISSING_VALUE}
            </Text>
          ))}
        </View>
      ))}
      <Text variant="bodySmall" color="textMuted" style={styles.note}>
        {t('sleep.schedule.definition')}
      </Text>
    </ListCard>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md},
  label: {flex: 4},
  stackedLabel: {width: '100%'},
  cell: {flex: 5},
  note: {paddingVertical: SPACING.md}
})
