import {useNavigation} from '@react-navigation/native'
import type {ReactNode} from 'react'

import {Button} from '@components/Button'
import {HealthErrorView} from '@components/HealthErrorView'
import {StateView} from '@components/StateView'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {toStoredType} from '@domain/metrics/metricTypes'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useMetricSources} from '@queries/sources/useMetricSources'

/** Replaces `children` with the reason when no period of the metric can have data. */
export function AvailabilityGate({type, children}: {type: MetricType; children: ReactNode}): ReactNode {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const access = useAccessStatus().data
  const refreshHealthData = useRefreshHealthData()
  const {data: sources, error} = useMetricSources(type)
  const storedType = toStoredType(type)
  const {icon, color} = METRICS[type]

  if (access?.unsupportedTypes.includes(storedType)) {
    const message = t('metrics.empty.unsupported', {store: t(`common.healthStore.${access.platform}`)})
    const title = t('metrics.empty.unsupportedTitle')
    return <StateView testID="latest-value" icon={icon} color={color} title={title} message={message} />
  }
  // Every query of the screen has failed with this one, so the retry reloads them all.
  if (error && !sources) return <HealthErrorView testID="latest-value" error={error} onRetry={refreshHealthData} />
  if (sources?.length && sources.every(({isEnabled}) => !isEnabled)) {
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
