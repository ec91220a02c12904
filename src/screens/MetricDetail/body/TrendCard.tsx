import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {type TrendOverview, useTrendOverview} from '@queries/body/useTrendOverview'
import {RADIUS} from '@styles/layout'

import type {MetricView} from '../metricView'
import {FigureHeader} from './FigureHeader'
import {SectionBoundary} from './SectionBoundary'

/** The trend, its weekly rate and its recent changes. */
export function TrendCard({view: {type, day, today, sourceId}}: {view: MetricView}): ReactElement {
  const {t, format} = useLocalization()
  const query = useTrendOverview(type, day, sourceId)

  function renderOverview({trend, weeklyRate, changes}: TrendOverview): ReactElement {
    return (
      <Card>
        <FigureHeader
          testID={`${type}-trend`}
          label={
            trend.day === today
              ? t('body.trend.title')
              : t('body.trend.titleOnDay', {day: format.relativeDay(trend.day, today)})
          }
          quantity={format.metric(type, trend.value)}>
          {weeklyRate !== null && (
            <Badge
              testID="weekly-rate"
              color="body"
              label={t('body.trend.weeklyRate', {change: joinQuantity(format.metricChange(type, weeklyRate))})}
            />
          )}
        </FigureHeader>
        {weeklyRate === null && (
          <Text variant="bodyMedium" color="textSecondary">
            {t('body.trend.noRate')}
          </Text>
        )}
        {changes.some(({change}) => change !== null) && (
          <>
            <Divider />
            <StatRow
              stats={changes.map(({dayCount, change}) => ({
                testID: `trend-change-${dayCount}`,
                label: t('body.trend.days', {days: dayCount}),
                quantity: change === null ? null : format.metricChange(type, change)
              }))}
            />
          </>
        )}
      </Card>
    )
  }

  return (
    <SectionBoundary
      title={t('body.trend.title')}
      query={query}
      skeleton={<Skeleton height={145} radius={RADIUS.lg} />}>
      {overview => overview && renderOverview(overview)}
    </SectionBoundary>
  )
}
