import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'

/** Asks for the setting when no max heart rate is known. */
export function MissingMaxHeartRateCard(): ReactElement | null {
  const {t} = useLocalization()
  const navigation = useNavigation()
  if (useMaxHeartRate().data !== null) return null
  return (
    <StateView
      icon="heart-cog-outline"
      color="heart"
      title={t('scores.load.maxHR.missingTitle')}
      message={t('scores.load.maxHR.missingMessage')}>
      <Button label={t('scores.load.maxHR.action')} onPress={() => navigation.navigate('HeartRateZones')} />
    </StateView>
  )
}
