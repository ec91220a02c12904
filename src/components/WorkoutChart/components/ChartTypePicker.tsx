import type {ReactElement} from 'react'

import {Chip} from '@components/Chip'
import {HorizontalRow} from '@components/HorizontalRow'
import type {ActivityType} from '@data/models/activityTable'
import {useLocalization} from '@i18n/localization'

import {getChartName} from '../chartDefinitions'
import type {WorkoutChartState} from '../useWorkoutChart'

interface Props {
  chart: WorkoutChartState
  activityType: ActivityType
}

export function ChartTypePicker({chart, activityType}: Props): ReactElement {
  const localization = useLocalization()
  return (
    <HorizontalRow role="radiogroup">
      {chart.types.map(type => (
        <Chip
          key={type}
          testID={`chart-type-${type}`}
          role="radio"
          label={getChartName(type, activityType, localization)}
          isSelected={type === chart.type}
          onPress={() => chart.selectType(type)}
        />
      ))}
    </HorizontalRow>
  )
}
