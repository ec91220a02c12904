import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'

/** Names the max heart rate that the zones use, and where it comes from. */
export function MaxHeartRateRow(): ReactElement | null {
  const {t, format} = useLocalization()
  const navigation = useNavigation()
  const maxHeartRate = useMaxHeartRate().data
  if (!maxHeartRate) return null
  return (
    <ListCard>
      <ListRow
        isEmphasized
        testID="max-heart-rate"
        icon="heart-cog-outline"
        color="heart"
        title={t('scores.load.maxHR.title')}
        subtitle={t(`scores.load.maxHR.${maxHeartRate.origin}`)}
        value={joinQuantity(format.metric('heartRate', maxHeartRate.bpm))}
        onPress={() => navigation.navigate('HeartRateZones')}
      />
    </ListCard>
  )
}
