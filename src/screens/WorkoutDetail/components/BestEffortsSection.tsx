import type {ReactElement} from 'react'

import {SectionHeader} from '@components/SectionHeader'
import {SECOND_MS} from '@data/models/time'
import type {BestEffort} from '@domain/workouts/bestEfforts'
import {useLocalization} from '@i18n/localization'

import {StatGrid} from './StatGrid'

export function BestEffortsSection({bestEfforts}: {bestEfforts: BestEffort[]}): ReactElement {
  const {t, format} = useLocalization()
  return (
    <>
      <SectionHeader title={t('workoutDetail.bestEfforts.title')} />
      <StatGrid
        stats={bestEfforts.map(({name, durationMs}) => ({
          label: t(`workoutDetail.bestEfforts.${name}`),
          quantity: [{value: format.stopwatch(durationMs / SECOND_MS)}],
          testID: `best-effort-${name}`
        }))}
      />
    </>
  )
}
