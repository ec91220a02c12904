import type {ReactElement} from 'react'

import {formatBucketLabel} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {ScoreReadout} from '@components/ScoreReadout'
import type {Period} from '@domain/ranges/periods'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

interface Props {
  period: Period
  loads: Series
  selection: ChartSelection
  getCaption: (index: number) => string
  testID: string
}

/** Shows the selected bucket, or else the last one. */
export function LoadReadout({period, loads, selection, getCaption, testID}: Props): ReactElement {
  const localization = useLocalization()
  const today = useToday()
  const index = useSelectedIndex(selection) ?? loads.length - 1
  return (
    <ScoreReadout
      testID={testID}
      label={formatBucketLabel(period, index, today, localization)}
      value={localization.format.number(loads[index] ?? 0)}
      caption={getCaption(index)}
    />
  )
}
