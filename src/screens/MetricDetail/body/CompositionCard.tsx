import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {convertSeries, getMetricAxis} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {useChartSelection} from '@components/charts/selection'
import {type Series} from '@components/charts/types'
import {InlineHealthError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {BodyComposition} from '@domain/body/composition'
import {getBucketMeans} from '@domain/ranges/buckets'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useComposition} from '@queries/body/useComposition'
import {useTheme} from '@styles/theme'

import type {MetricView} from '../metricView'
import {CompositionReadout} from './CompositionReadout'

function CompositionChart({view, days}: {view: MetricView; days: BodyComposition[]}): ReactElement {
  const {period, today, sourceId} = view
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const selection = useChartSelection([period.firstDay, period.lastDay, sourceId].join())

  const getMeans = (mass: 'fatMassKg' | 'leanMassKg'): Series =>
    getBucketMeans(
      days.map(composition => ({day: composition.day, value: composition[mass]})),
      period
    )
  const fatMasses = getMeans('fatMassKg')
  const leanMasses = getMeans('leanMassKg')
  const formatMass = (massKg: number | null): string => joinQuantity(format.metric('weight', massKg ?? 0))

  return (
    <>
      <CompositionReadout view={view} fatMasses={fatMasses} leanMasses={leanMasses} selection={selection} />
      <Chart
        testID="composition-chart"
        height={140}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={getMetricAxis('weight', localization)}
        layers={[
          {
            kind: 'bars',
            values: convertSeries('weight', leanMasses, localization),
            color: fills.sleep,
            stacked: {values: convertSeries('weight', fatMasses, localization), color: fills.body},
            highlightedIndex: fatMasses.findLastIndex(mass => mass !== null)
          }
        ]}
        selection={selection}
        accessibilityLabel={t('body.chart.label', {
          metric: t('body.composition.title'),
          range: format.dayRange(period)
        })}
        describeIndex={index =>
          t('body.composition.point', {
            day: formatBucketLabel(period, index, today, localization),
            fat: formatMass(fatMasses[index]),
            lean: formatMass(leanMasses[index])
          })
        }
      />
    </>
  )
}

/** Fat mass and lean mass over the period. */
export function CompositionCard({view}: {view: MetricView}): ReactElement {
  const {t} = useLocalization()
  const query = useComposition(view.period, view.sourceId)

  return (
    <>
      <SectionHeader title={t('body.composition.title')} />
      <Card>
        <QueryBoundary
          query={query}
          skeleton={<Skeleton height={240} />}
          renderError={(error, onRetry) => <InlineHealthError error={error} onRetry={onRetry} />}>
          {days =>
            days.length > 0 ? (
              <CompositionChart view={view} days={days} />
            ) : (
              <Text variant="bodyMedium" color="textSecondary">
                {t('body.composition.empty')}
              </Text>
            )
          }
        </QueryBoundary>
      </Card>
    </>
  )
}
