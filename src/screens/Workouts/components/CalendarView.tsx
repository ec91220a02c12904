import {type ReactElement, useMemo, useState} from 'react'
import {greatest, group} from 'd3-array'

import {HistoryLimitNotice} from '@components/HistoryLimitNotice'
import {MonthCalendar} from '@components/MonthCalendar'
import type {DayMark} from '@components/MonthCalendar/CalendarDay'
import {QueryBoundary} from '@components/QueryBoundary'
import {StateView} from '@components/StateView'
import {ACTIVITIES} from '@data/models/activityTable'
import type {DayKey, DayRange} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import {getMonthRange} from '@domain/time/months'
import {sumByActivityType} from '@domain/workoutHistory/totals'
import {type Localization, useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useWorkouts} from '@queries/workoutList/useWorkouts'

import {useCompletedWorkouts} from '../hooks/useCompletedWorkouts'
import {CompletionNotice} from './CompletionNotice'
import {RowsSkeleton, TotalsSkeleton} from './Skeletons'
import {TotalsRow} from './TotalsRow'
import {WorkoutList} from './WorkoutList'

/** The sport of the day's longest workout, and how many more there are. */
function createDayMark(workouts: Workout[], {format}: Localization): DayMark | undefined {
  const longestWorkout = greatest(workouts, ({durationS}) => durationS)
  if (!longestWorkout) return undefined
  const {icon, color} = ACTIVITIES[longestWorkout.activityType]
  return {
    icon,
    color,
    caption: workouts.length > 1 ? format.signedNumber(workouts.length - 1) : undefined,
    description: workouts.map(workout => format.workoutTitle(workout)).join(', ')
  }
}

/** A month with its totals. The list holds the selected day, or the whole month while no day is selected. */
export function CalendarView(): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const today = useToday()
  const [month, setMonth] = useState(() => getMonthRange(today))
  const [selectedDay, setSelectedDay] = useState<DayKey | null>(null)
  const query = useWorkouts(month)
  const monthWorkouts = useMemo(() => [...(query.data ?? [])].reverse(), [query.data])
  const {workouts, completion, onVisibleChange} = useCompletedWorkouts(monthWorkouts)
  const workoutsByDay = useMemo(() => group(workouts, ({start}) => toDayKey(start)), [workouts])
  const listedWorkouts = selectedDay ? (workoutsByDay.get(selectedDay) ?? []) : workouts

  function selectMonth(nextMonth: DayRange): void {
    setMonth(nextMonth)
    setSelectedDay(null)
  }

  return (
    <WorkoutList
      workouts={listedWorkouts}
      title={selectedDay ? format.date(selectedDay, 'long') : undefined}
      onVisibleChange={onVisibleChange}
      header={
        <>
          <MonthCalendar
            month={month}
            today={today}
            selectedDay={selectedDay}
            getDayMark={day => createDayMark(workoutsByDay.get(day) ?? [], localization)}
            onSelectDay={day => setSelectedDay(day === selectedDay ? null : day)}
            onChangeMonth={selectMonth}
          />
          {query.isPending && <TotalsSkeleton />}
          {workouts.length > 0 && <TotalsRow totals={sumByActivityType(workouts)} />}
          <CompletionNotice completion={completion} />
        </>
      }
      footer={
        <QueryBoundary query={query} skeleton={<RowsSkeleton />}>
          {() => (
            <>
              {listedWorkouts.length === 0 && (
                <StateView
                  icon="calendar-blank-outline"
                  title={t(selectedDay ? 'workouts.calendar.emptyDay' : 'workouts.calendar.emptyMonth')}
                  message={t(workouts.length > 0 ? 'workouts.calendar.chooseDay' : 'workouts.calendar.chooseMonth')}
                />
              )}
              <HistoryLimitNotice period={month} />
            </>
          )}
        </QueryBoundary>
      }
    />
  )
}
