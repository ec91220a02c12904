import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {convertSeries} from '@components/charts/metricAxis'
import {formatBucketLabel, getPeriodAxis} from '@components/charts/periodAxis'
import {type Series} from '@components/charts/types'
import {renderInlineError} from '@components/InlineHealthError'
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

import {useOwnSelection} from '../hooks/useOwnSelection'
import type {MetricView} from '../metricView'
import {CompositionReadout} from './CompositionReadout'

function CompositionChart({view, days}: {view: MetricView; days: BodyComposition[]}): ReactElement {
  const {period, today} = view
  const localization = useLocalization()
  const {t, format} = localization
  const {colors, fills} = useTheme()
  const selection = useOwnSelection(view)

  const getMeans = (mass: 'fatMassKg' | 'leanMassKg'): Series =>
    getBucketMeans(
      days.map(composition => ({day: composition.day, value: composition[mass]})),
      period
    )
  const fatMasses = getMeans('fatMassKg')
  const leanMasses = getMeans('leanMassKg')
  const formatMass = (massKg: number | null): string => joinQuantity(format.metric('weight', massKg ?? 0))

  // The masses lie tens of kilograms apart, so the chart shows the change of each on one scale.
  const firstIndex = fatMasses.findIndex(massKg => massKg !== null)
  const toChanges = (masses: Series): Series =>
    convertSeries(
      'weight',
      masses.map(massKg => massKg && massKg - (masses[firstIndex] ?? 0)),
      localization
    )
  const line = {kind: 'line', hasEndDot: true, maxGap: period.buckets.length} as const

  return (
    <>
      <CompositionReadout view={view} fatMasses={fatMasses} leanMasses={leanMasses} selection={selection} />
      <Chart
        testID="composition-chart"
        height={140}
        xAxis={getPeriodAxis(period, localization)}
        yAxis={{formatTick: tick => format.signedNumber(tick)}}
        layers={[
          {...line, values: toChanges(leanMasses), color: colors.textSecondary, isDashed: true},
          {...line, values: toChanges(fatMasses), color: fills.body}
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
      <Text variant="bodySmall" color="textMuted">
        {t('body.composition.changeSince', {
          unit: format.metricUnit('weight') ?? '',
          date: format.date(days[0].day, 'dayMonthYear')
        })}
      </Text>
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
        <QueryBoundary query={query} skeleton={<Skeleton height={270} />} renderError={renderInlineError}>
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
