import {type ReactElement, useState} from 'react'

import {Button} from '@components/Button'
import {Card} from '@components/Card'
import {ListCard} from '@components/ListCard'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import {WorkoutRow} from '@components/WorkoutRow'
import type {DayKey} from '@data/models/time'
import {getDayStart, getTrailingRange, toDayKey} from '@domain/time/days'
import {ACUTE_DAY_COUNT, type ScoredWorkout} from '@domain/trainingLoad/trainingLoad'
import {isLoadEstimated} from '@domain/trainingLoad/workoutLoad'
import {listSourceNames} from '@domain/workouts/duplicates'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

function LoadRow({scoredWorkout}: {scoredWorkout: ScoredWorkout}): ReactElement {
  const {t, format} = useLocalization()
  const today = useToday()
  const {workout, load} = scoredWorkout
  const summary = t('scores.load.workouts.subtitle', {
    day: format.relativeDay(toDayKey(workout.start), today),
    duration: joinQuantity(format.duration(workout.durationS / 60))
  })
  const sources = listSourceNames(workout.duplicates).join(', ')
  const subtitle =
    workout.duplicates.length > 0 ? `${summary}\n${t('scores.load.workouts.merged', {sources})}` : summary
  const caption = t(isLoadEstimated(scoredWorkout) ? 'scores.load.workouts.estimatedLoad' : 'scores.load.workouts.load')
  return (
    <WorkoutRow
      workout={workout}
      today={today}
      subtitle={subtitle}
      figure={{quantity: [{value: format.number(load)}], caption}}
    />
  )
}

function LoadRows({workouts}: {workouts: ScoredWorkout[]}): ReactElement {
  const descendingWorkouts = [...workouts].reverse()
  return (
    <ListCard>
      {descendingWorkouts.map(scoredWorkout => (
        <LoadRow key={scoredWorkout.workout.id} scoredWorkout={scoredWorkout} />
      ))}
    </ListCard>
  )
}

/** The workouts behind the acute load of `day` and, on request, the rest of those behind the chronic load. */
export function WorkoutList({day, workouts}: {day: DayKey; workouts: ScoredWorkout[]}): ReactElement {
  const {t} = useLocalization()
  const [isExpanded, setIsExpanded] = useState(false)
  const acuteStart = getDayStart(getTrailingRange(day, ACUTE_DAY_COUNT).firstDay)
  const acuteWorkouts = workouts.filter(({workout}) => workout.start >= acuteStart)
  const earlierWorkouts = workouts.filter(({workout}) => workout.start < acuteStart)

  return (
    <>
      <SectionHeader title={t('scores.load.workouts.title')} />
      {acuteWorkouts.length > 0 ? (
        <LoadRows workouts={acuteWorkouts} />
      ) : (
        <Card>
          <Text color="textSecondary">{t('scores.load.workouts.empty')}</Text>
        </Card>
      )}
      {earlierWorkouts.length > 0 &&
        (isExpanded ? (
          <>
            <SectionHeader variant="overline" title={t('scores.load.workouts.earlierTitle')} />
            <LoadRows workouts={earlierWorkouts} />
          </>
        ) : (
          <Button
            variant="plain"
            icon="chevron-down"
            label={t('scores.load.workouts.showEarlier', {count: earlierWorkouts.length})}
            onPress={() => setIsExpanded(true)}
          />
        ))}
    </>
  )
}
