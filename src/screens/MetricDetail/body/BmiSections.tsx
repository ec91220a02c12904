import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {SectionBoundary} from '@components/SectionBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import type {HealthSample} from '@data/models/sample'
import {BMI_BOUNDARIES, calculateWeightAtBmi} from '@domain/body/bmi'
import {toDayKey} from '@domain/time/days'
import {formatMeasurement} from '@i18n/format/measurementFormat'
import {joinQuantityNoBreak} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {type BmiReading, useBmiReading} from '@queries/body/useBmiReading'
import {RADIUS} from '@styles/layout'

import type {MetricView} from '../metricView'
import {BmiScale, formatBmiBoundary} from './BmiScale'
import {LogButton} from './LogButton'

function ScaleCard({bmi, height}: {bmi: number; height: HealthSample}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  return (
    <Card>
      <SectionHeader variant="card" title={t('body.bmi.scale')} />
      <BmiScale bmi={bmi} />
      <Text variant="bodyMedium" color="textSecondary">
        {t('body.bmi.scaleDetail', {
          height: joinQuantityNoBreak(formatMeasurement('height', height.value, localization))
        })}
      </Text>
      <Divider />
      <StatRow
        stats={BMI_BOUNDARIES.map(boundary => ({
          label: t('body.bmi.boundary', {value: formatBmiBoundary(boundary, localization)}),
          quantity: format.metric('weight', calculateWeightAtBmi(boundary, height.value))
        }))}
      />
    </Card>
  )
}

/** The scale and the height behind the BMI. */
export function BmiSections({view: {day, today, sourceId}}: {view: MetricView}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const navigation = useNavigation()
  const query = useBmiReading(day, sourceId)

  function renderReading({bmi, height, newerHeight}: BmiReading): ReactElement | null {
    if (!height) return null
    const heightDetail = newerHeight
      ? t('body.bmi.newerHeight', {
          height: joinQuantityNoBreak(formatMeasurement('height', newerHeight.value, localization))
        })
      : t('body.entries.timeAndSource', {
          time: format.relativeDay(toDayKey(height.end), today),
          source: height.sourceName
        })
    return (
      <>
        <LogButton type="weight" />
        {bmi !== undefined && <ScaleCard bmi={bmi} height={height} />}
        <ListCard>
          <ListRow
            testID="bmi-height"
            icon="human-male-height"
            color="body"
            title={t('common.metric.height')}
            subtitle={heightDetail}
            value={joinQuantityNoBreak(formatMeasurement('height', height.value, localization))}
            onPress={() => navigation.navigate('MeasurementEntries', {type: 'height'})}
          />
        </ListCard>
      </>
    )
  }

  return (
    <SectionBoundary title={t('body.bmi.scale')} query={query} skeleton={<Skeleton height={200} radius={RADIUS.lg} />}>
      {renderReading}
    </SectionBoundary>
  )
}
