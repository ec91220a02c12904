import {greatest} from 'd3-array'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {formatBucketLabel} from '@components/charts/periodAxis'
import {useSelectedIndex} from '@components/charts/selection'
import type {SleepDay} from '@data/models/sleep'
import {hasDailyBuckets} from '@domain/ranges/periods'
import type {SleepDuration} from '@domain/sleep/sleepDurations'
import {joinQuantityNoBreak} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

import {Readout} from '../components/Readout'
import type {MetricView} from '../metricView'
import {formatNight} from './sleepView'

interface Props {
  view: MetricView
  daysByBucket: SleepDay[][]
  /** One entry per bucket. */
  durations: (SleepDuration | null)[]
  /** The bucket that is shown while nothing is selected. */
  latestIndex: number | null
}

export function SleepReadout({
  view: {period, day, today, selection},
  daysByBucket,
  durations,
  latestIndex
}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const index = useSelectedIndex(selection) ?? latestIndex
  const duration = index === null ? null : durations[index]
  if (index === null || !duration) return <Readout label={formatNight(day, today, localization)} quantity={null} />

  const isOneNight = hasDailyBuckets(period)
  const {day: nightDay, main, naps, inBed} = daysByBucket[index][0]
  const interval = main ?? inBed ?? (naps.length === 1 ? naps[0] : undefined)
  const nightCaption = interval ? format.timeRange(interval) : t('sleep.duration.naps')

  function formatBadgeLabel({kind, napMin}: SleepDuration): string | undefined {
    if (kind !== 'asleep') return t(`sleep.duration.${kind}`)
    if (Math.round(napMin) === 0) return undefined
    return t(isOneNight ? 'sleep.duration.napBadge' : 'sleep.duration.napAverageBadge', {
      duration: joinQuantityNoBreak(format.duration(napMin))
    })
  }
  const badgeLabel = formatBadgeLabel(duration)
  const allBadgeLabels = durations.flatMap(bucketDuration => (bucketDuration && formatBadgeLabel(bucketDuration)) ?? [])

  return (
    <Readout
      label={
        isOneNight ? formatNight(nightDay, today, localization) : formatBucketLabel(period, index, today, localization)
      }
      quantity={format.duration(duration.minutes)}
      caption={isOneNight ? nightCaption : t('sleep.duration.average')}
      badge={badgeLabel && <Badge color={duration.kind === 'asleep' ? 'body' : undefined} label={badgeLabel} />}
      reservedBadgeLabel={greatest(allBadgeLabels, label => label.length)}
    />
  )
}
