import type {ReactElement} from 'react'

import {isVitalType} from '@domain/metrics/metricTypes'

import {useDebouncedDay} from '../hooks/useDebouncedDay'
import type {MetricView} from '../metricView'
import {HeartRateDayCard} from './HeartRateDayCard'
import {OvernightCard} from './OvernightCard'

export function VitalSections({view}: {view: MetricView}): ReactElement | null {
  const {type, sourceId} = view
  const day = useDebouncedDay(view)
  if (!isVitalType(type)) return null
  // The chosen source supplies resting heart rate, and need not supply heart rate.
  if (type === 'restingHR') return <OvernightCard type="heartRate" day={day} />

  return (
    <>
      {type === 'heartRate' && <HeartRateDayCard day={day} sourceId={sourceId} />}
      <OvernightCard type={type} day={day} sourceId={sourceId} />
    </>
  )
}
