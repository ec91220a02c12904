import {useNavigation} from '@react-navigation/native'
import type {ReactNode} from 'react'

import {Button} from '@components/Button'
import {AccessDeniedView} from '@components/HealthErrorView'
import {StateView} from '@components/StateView'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {toStoredType} from '@domain/metrics/metricTypes'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useMetricSources} from '@queries/sources/useMetricSources'

/** Replaces `children` with the reason when no period of the metric can have data. */
export function AvailabilityGate({type, children}: {type: MetricType; children: ReactNode}): ReactNode {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const access = useAccessStatus().data
  const sources = useMetricSources(type).data ?? []
  const storedType = toStoredType(type)
  const {icon, color} = METRICS[type]

  if (access?.unsupportedTypes.includes(storedType)) {
    const message = t('metrics.empty.unsupported', {store: t(`common.healthStore.${access.platform}`)})
    const title = t('metrics.empty.unsupportedTitle')
    return <StateView testID="latest-value" icon={icon} color={color} title={title} message={message} />
  }
  if (access?.availability === 'available' && access.deniedReadTypes.includes(storedType)) {
    return <AccessDeniedView testID="latest-value" />
  }
  if (sources.length > 0 && sources.every(({isEnabled}) => !isEnabled)) {
    return (
      <StateView
        testID="latest-value"
        icon="database-off-outline"
        color={color}
        title={t('metrics.source.allOffTitle')}
        message={t('metrics.source.allOffMessage')}>
        <Button
          label={t('metrics.source.manage')}
          onPress={() => navigation.navigate('SourcePriority', {type: storedType})}
        />
      </StateView>
    )
  }
  return children
}
