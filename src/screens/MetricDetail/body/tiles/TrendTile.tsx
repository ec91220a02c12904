import type {ReactElement} from 'react'

import {Sparkline} from '@components/charts/Sparkline'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {DayKey} from '@data/models/time'
import {TREND_LOOKBACK_DAYS} from '@domain/body/trend'
import {getPeriod} from '@domain/ranges/periods'
import {useLocalization} from '@i18n/localization'
import {type BodySeries, useBodySeries} from '@queries/body/useBodySeries'
import {useTheme} from '@styles/theme'

import {indexByDay} from '../chartModel'
import {Tile, TileMessage} from './Tile'

interface Props {
  type: 'weight' | 'bodyFat'
  day: DayKey
  today: DayKey
}

/** The latest value as of `day`, above the trend of the month before. */
export function TrendTile({type, day, today}: Props): ReactElement {
  const {t, format} = useLocalization()
  const {fills} = useTheme()
  const period = getPeriod('month', day)
  const query = useBodySeries(type, period, day)

  function renderSeries({reading, trend}: BodySeries): ReactElement {
    if (reading.kind !== 'value') return <TileMessage message={t('common.state.noData')} />
    const trendValues = indexByDay(trend, period).map(daily => daily?.value ?? null)
    return (
      <>
        <ValueText quantity={format.metric(type, reading.value.value)} />
        {trend.length > 1 ? (
          <Sparkline values={trendValues} color={fills.body} height={36} maxGap={TREND_LOOKBACK_DAYS} />
        ) : (
          <Text variant="bodySmall" color="textMuted">
            {format.relativeDay(reading.value.day, today)}
          </Text>
        )}
      </>
    )
  }

  return (
    <Tile type={type} day={day} query={query}>
      {renderSeries}
    </Tile>
  )
}
