import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {Text} from '@components/Text'
import type {SleepSession} from '@data/models/sleep'
import {calculateSleepSchedule, selectNights, type SleepSchedule} from '@domain/sleep/sleepSchedule'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {joinQuantityNoBreak, MISSING_VALUE} from '@i18n/format/quantity'
import {type Localization, useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

const NIGHT_KINDS = ['weekday', 'weekend'] as const
const ROWS = ['bedtime', 'wakeTime', 'duration', 'nights'] as const
/** The screen width that the longest column heads need at the default text size. */
const MIN_TABLE_WIDTH = 320

type Row = (typeof ROWS)[number]

interface Column {
  kind: (typeof NIGHT_KINDS)[number]
  title: string
  cells: Record<Row, string> | null
}

function formatCells(schedule: SleepSchedule | null, {format}: Localization): Column['cells'] {
  if (!schedule) return null
  return {
    bedtime: format.timeOfDay(schedule.bedtime),
    wakeTime: format.timeOfDay(schedule.wakeTime),
    duration: joinQuantityNoBreak(format.duration(schedule.asleepMin)),
    nights: format.number(schedule.nightCount)
  }
}

/** With one column, a value takes the width that it needs and wraps below its label. */
function TableRow({row, columns}: {row: Row; columns: Column[]}): ReactElement {
  const {t} = useLocalization()
  const label = t(`sleep.schedule.${row}`)
  const hasOneColumn = columns.length === 1
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="bodyMedium" color="textSecondary" style={!hasOneColumn && styles.label}>
        {label}
      </Text>
      {columns.map(({kind, title, cells}) => (
        <Text
          key={kind}
          testID={`${kind}-${row}`}
          aria-label={t('sleep.schedule.cellLabel', {
            row: label,
            column: title,
            value: cells?.[row] ?? t('common.state.noData')
          })}
          variant="titleSmall"
          align="right"
          style={hasOneColumn ? styles.singleCell : styles.cell}>
          {cells?.[row] ?? MISSING_VALUE}
        </Text>
      ))}
    </View>
  )
}

/** Weekday beside weekend, or below it where two columns do not fit. */
export function WeekComparisonCard({mainSleeps}: {mainSleeps: SleepSession[]}): ReactElement {
  const localization = useLocalization()
  const {t} = localization
  const isNarrow = useIsNarrow(MIN_TABLE_WIDTH)
  const allColumns = NIGHT_KINDS.map(kind => ({
    kind,
    title: t(`sleep.schedule.${kind}`),
    cells: formatCells(calculateSleepSchedule(selectNights(mainSleeps, kind)), localization)
  }))
  const tables = isNarrow ? allColumns.map(column => [column]) : [allColumns]

  return (
    <ListCard>
      {tables.map(columns => [
        <View key="head" aria-hidden style={styles.row}>
          {!isNarrow && <View style={styles.label} />}
          {columns.map(({kind, title}) => (
            <Text
              key={kind}
              variant="overline"
              align={isNarrow ? 'left' : 'right'}
              style={[styles.cell, !isNarrow && styles.head]}>
              {title}
            </Text>
          ))}
        </View>,
        ROWS.map(row => <TableRow key={row} row={row} columns={columns} />)
      ])}
      <Text variant="bodySmall" color="textMuted" style={styles.note}>
        {t('sleep.schedule.definition')}
      </Text>
    </ListCard>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md},
  label: {flex: 4},
  cell: {flex: 5},
  // Keeps long heads apart at 320 pt.
  head: {letterSpacing: 0, paddingLeft: SPACING.xs},
  singleCell: {flexGrow: 1, flexShrink: 1},
  note: {paddingVertical: SPACING.md}
})
