import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {METRICS} from '@data/models/metricTable'
import {toDayKey} from '@domain/time/days'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useHistoryStart} from '@queries/core/useHistoryStart'
import {useMetricSources} from '@queries/sources/useMetricSources'

import type {MetricView} from '../metricView'

/** Says why a chart is empty or starts late. HealthKit hides a denied read, so there it looks like an empty metric. */
export function MissingDataHint({view: {type, period}}: {view: MetricView}): ReactElement | null {
  const {t, format} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const platform = useAccessStatus().data?.platform
  const historyStart = useHistoryStart().data
  const sourceCount = useMetricSources(type).data?.length
  const {icon, color} = METRICS[type]
  const settingsButton = <Button variant="secondary" label={t('common.openSettings')} onPress={openAccessSettings} />

  if (historyStart && period.firstDay < toDayKey(historyStart)) {
    const message = t('metrics.empty.history', {date: format.date(toDayKey(historyStart), 'dayMonthYear')})
    return (
      <StateView icon="history" color="warning" title={t('metrics.empty.historyTitle')} message={message}>
        {settingsButton}
      </StateView>
    )
  }
  if (platform && sourceCount === 0) {
    return (
      <StateView icon={icon} color={color} title={t('metrics.empty.title')} message={t(`metrics.empty.${platform}`)}>
        {settingsButton}
      </StateView>
    )
  }
  return null
}
