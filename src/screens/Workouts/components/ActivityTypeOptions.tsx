import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {RadioRow} from '@components/RadioRow'
import {SectionHeader} from '@components/SectionHeader'
import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {Workout} from '@data/models/workout'
import {sumByActivityType} from '@domain/workoutHistory/totals'
import {useLocalization} from '@i18n/localization'

const ACTIVITY_TYPES = Object.keys(ACTIVITIES) as ActivityType[]

interface Props {
  value: ActivityType | null
  rangeWorkouts: Workout[]
  onChange: (value: ActivityType | null) => void
}

/** The types that occur in the date range, the most frequent first, and then the others. */
export function ActivityTypeOptions({value, rangeWorkouts, onChange}: Props): ReactElement {
  const {t} = useLocalization()
  const presentTypes = sumByActivityType(rangeWorkouts).map(({activityType}) => activityType)

  const renderOption = (activityType: ActivityType): ReactElement => (
    <RadioRow
      key={activityType}
      testID={`option-${activityType}`}
      icon={ACTIVITIES[activityType].icon}
      color={ACTIVITIES[activityType].color}
      title={t(`common.activity.${activityType}`)}
      isSelected={activityType === value}
      onPress={() => onChange(activityType)}
    />
  )

  return (
    <>
      <ListCard>
        <RadioRow
          testID="option-all-types"
          icon="format-list-bulleted"
          title={t('workouts.filter.allTypes')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {presentTypes.map(renderOption)}
      </ListCard>
      <SectionHeader variant="overline" title={t('workouts.filter.otherTypes')} />
      <ListCard>{ACTIVITY_TYPES.filter(type => !presentTypes.includes(type)).map(renderOption)}</ListCard>
    </>
  )
}
