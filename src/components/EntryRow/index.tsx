import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {ListRow} from '@components/ListRow'
import {Text} from '@components/Text'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import type {MeasurementEntry} from '@domain/body/entries'
import {calculateDisplayedChange, UNITS_BY_TYPE} from '@domain/body/measurementUnits'
import {formatMeasurement} from '@i18n/format/measurementFormat'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

interface Props {
  type: WritableType
  entry: MeasurementEntry
  today: DayKey
  onPress: (sample: HealthSample) => void
}

/** A measurement with its time, its source and the change from the entry before it. */
export function EntryRow({type, entry: {sample, previousValue}, today, onPress}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format, units} = localization
  const change =
    previousValue === undefined || type === 'height'
      ? null
      : format.signedNumber(calculateDisplayedChange(sample.value, previousValue, UNITS_BY_TYPE[type][units]), 1)

  return (
    <ListRow
      testID="entry-row"
      isEmphasized
      title={joinQuantity(formatMeasurement(type, sample.value, localization))}
      subtitle={t('body.entries.timeAndSource', {
        time: format.dayAndTime(sample.end, today),
        source: sample.sourceName
      })}
      trailing={
        <>
          {change && (
            <Text variant="labelLarge" color="textSecondary" isTabular aria-label={t('body.entries.change', {change})}>
              {change}
            </Text>
          )}
          <Icon name="chevron-right" color="textMuted" />
        </>
      }
      onPress={() => onPress(sample)}
    />
  )
}
