import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {toDayKey} from '@domain/time/days'
import {formatMeasurement} from '@i18n/format/measurementFormat'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

export function EntrySummary({type, sample}: {type: WritableType; sample: HealthSample}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  return (
    <Card style={styles.card}>
      <Text variant="overline">{sample.sourceName}</Text>
      <ValueText variant="headlineLarge" quantity={formatMeasurement(type, sample.value, localization)} />
      <Text variant="bodyMedium" color="textSecondary">
        {t('common.dayAndTime', {day: format.date(toDayKey(sample.end), 'full'), time: format.time(sample.end)})}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({card: {gap: SPACING.xs}})
