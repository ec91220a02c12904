import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {getErrorTitle} from '@components/InlineHealthError'
import {ListRow} from '@components/ListRow'
import {METRICS} from '@data/models/metricTable'
import type {StoredMetricType} from '@domain/metrics/metricTypes'
import {useSourceSettings} from '@hooks/useSourceSettings'
import {useLocalization} from '@i18n/localization'
import {useMetricSources} from '@queries/sources/useMetricSources'

export function MetricRow({type}: {type: StoredMetricType}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const {data: sources, error} = useMetricSources(type)
  const {isCustomized} = useSourceSettings(type)

  function describeSources(): string {
    if (sources?.length === 0) return t('sources.none')
    if (sources) {
      const enabledNames = sources.filter(source => source.isEnabled).map(source => source.name)
      return enabledNames.length > 0 ? enabledNames.join(' · ') : t('sources.allOff')
    }
    if (!error) return t('common.loading')
    return getErrorTitle(error, t)
  }

  return (
    <ListRow
      testID={`data-sources-${type}`}
      icon={METRICS[type].icon}
      color={METRICS[type].color}
      title={t(`common.metric.${type}`)}
      subtitle={describeSources()}
      value={isCustomized ? t('sources.custom') : undefined}
      onPress={() => navigation.navigate('SourcePriority', {type})}
    />
  )
}
