import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {WorkoutRow} from '@components/WorkoutRow'
import type {DayKey} from '@data/models/time'
import {useDayWorkouts} from '@queries/dashboard/useDayWorkouts'

interface Props {
  day: DayKey
  today: DayKey
}

/** Absent on a day without workouts. The Training Load tile above it reports a failed workout read. */
export function DayWorkouts({day, today}: Props): ReactElement | null {
  const workouts = useDayWorkouts(day).data ?? []
  if (workouts.length === 0) return null
  return (
    <ListCard>
      {workouts.map(workout => (
        <WorkoutRow key={workout.id} workout={workout} today={today} />
      ))}
    </ListCard>
  )
}
