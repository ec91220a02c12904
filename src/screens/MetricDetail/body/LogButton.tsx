import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import type {WritableType} from '@data/models/metric'
import {useLocalization} from '@i18n/localization'

export function LogButton({type}: {type: WritableType}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  return (
    <Button
      testID="log-measurement"
      icon="plus"
      label={t(`body.log.action.${type}`)}
      onPress={() => navigation.navigate('LogMeasurement', {type})}
    />
  )
}
