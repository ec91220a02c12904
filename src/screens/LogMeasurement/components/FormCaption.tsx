import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {formatMeasurement} from '@i18n/format/measurementFormat'
import {joinQuantityNoBreak} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

export function FormCaption({type, latestSample}: {type: WritableType; latestSample?: HealthSample}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const today = useToday()
  const store = useHealthStoreName()

  return (
    <View>
      {latestSample && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('body.log.lastEntry', {
            value: joinQuantityNoBreak(formatMeasurement(type, latestSample.value, localization)),
            time: format.dayAndTime(latestSample.end, today)
          })}
        </Text>
      )}
      <Text variant="bodySmall" color="textMuted" align="center">
        {t('body.log.destination', {store})}
      </Text>
    </View>
  )
}
