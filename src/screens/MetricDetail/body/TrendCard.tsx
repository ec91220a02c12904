import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {SectionBoundary} from '@components/SectionBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {type TrendOverview, useTrendOverview} from '@queries/body/useTrendOverview'
import {RADIUS} from '@styles/layout'

import {CardFigure} from '../components/CardFigure'
import type {MetricView} from '../metricView'

/** The trend, its weekly rate and its recent changes. */
export function TrendCard({view: {type, day, today, sourceId}}: {view: MetricView}): ReactElement {
  const {t, format} = useLocalization()
  const query = useTrendOverview(type, day, sourceId)

  function renderOverview({trend, weeklyRate, changes}: TrendOverview): ReactElement {
    const hasChanges = changes.some(({change}) => change !== null)
    return (
      <Card>
        <SectionHeader
          variant="card"
          title={t('body.trend.title')}
          hint={trend.day === today ? undefined : format.relativeDay(trend.day, today)}
        />
        <CardFigure
          testID={`${type}-trend`}
          quantity={format.metric(type, trend.value)}
          badge={
            weeklyRate !== null && (
              <Badge
                testID="weekly-rate"
                color="body"
                label={t('body.trend.weeklyRate', {change: joinQuantity(format.metricChange(type, weeklyRate))})}
              />
            )
          }
        />
        {hasChanges && (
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
        {(weeklyRate === null || hasChanges) && (
          <Text variant="bodySmall" color="textMuted">
            {t(weeklyRate === null ? 'body.trend.noRate' : 'body.trend.explanation')}
          </Text>
        )}
      </Card>
    )
  }

  return (
    <SectionBoundary
      title={t('body.trend.title')}
      query={query}
      skeleton={<Skeleton height={196} radius={RADIUS.lg} />}>
      {overview => overview && renderOverview(overview)}
    </SectionBoundary>
  )
}
