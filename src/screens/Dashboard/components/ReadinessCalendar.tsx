import {type ReactElement, useState} from 'react'
import {ActivityIndicator, StyleSheet, View} from 'react-native'

import {CardError} from '@components/CardError'
import {Legend} from '@components/charts/Legend'
import {MonthCalendar} from '@components/MonthCalendar'
import type {DayMark} from '@components/MonthCalendar/CalendarDay'
import {getReadinessColor, getReadinessLabel} from '@components/readinessAppearance'
import type {DayKey} from '@data/models/time'
import {listReadinessScores} from '@domain/readiness/readiness'
import {getMonthRange} from '@domain/time/months'
import {useLocalization} from '@i18n/localization'
import {useReadinessHistory} from '@queries/scores/useReadiness'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

/** One score of each level, for the legend. */
const LEGEND_SCORES = [100, 50, 0]

interface Props {
  day: DayKey
  today: DayKey
  onSelectDay: (day: DayKey) => void
}

/** Days stay selectable while their scores load, and when they fail to. */
export function ReadinessCalendar({day, today, onSelectDay}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills, colors} = useTheme()
  const [month, setMonth] = useState(() => getMonthRange(day))
  const {data, error, isPending, refetch} = useReadinessHistory(month)
  const scores = listReadinessScores(data ?? [])
  const legendItems = LEGEND_SCORES.map(score => ({
    label: getReadinessLabel(score, localization),
    color: fills[getReadinessColor(score)],
    shape: 'dot' as const
  }))

  function getDayMark(markedDay: DayKey): DayMark | undefined {
    const score = scores.find(entry => entry.day === markedDay)?.value
    if (score === undefined) return undefined
    return {
      color: getReadinessColor(score),
      caption: format.number(score),
      description: t('dashboard.calendarDay', {score, level: getReadinessLabel(score, localization)})
    }
  }

  return (
    <>
      <MonthCalendar
        month={month}
        today={today}
        selectedDay={day}
        getDayMark={getDayMark}
        onSelectDay={onSelectDay}
        onChangeMonth={setMonth}
      />
      {!data && error ? (
        <CardError title={t('common.readiness')} error={error} onRetry={refetch} />
      ) : (
        <View style={styles.legend}>
          {isPending ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
          ) : (
            <Legend items={legendItems} />
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({legend: {minHeight: SPACING.xl, alignItems: 'center', justifyContent: 'center'}})
