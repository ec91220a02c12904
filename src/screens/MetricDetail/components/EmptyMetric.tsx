import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import {Text} from '@components/Text'
import {METRICS} from '@data/models/metricTable'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'

import {getDetailParts} from '../detailParts'
import type {MetricView} from '../metricView'

/** A metric without any source. HealthKit hides a denied read, so its hint says how to check access. */
export function EmptyMetric({view}: {view: MetricView}): ReactElement {
  const {t} = useLocalization()
  const platform = useAccessStatus().data?.platform
  const {ChartCard, Sections, hasOwnEmptyState} = getDetailParts(view.type)
  const {icon, color} = METRICS[view.type]
  const hint = platform ? t(`metrics.empty.${platform}`) : ''

  if (hasOwnEmptyState) {
    return (
      <>
        <ChartCard view={view} />
        {Sections && <Sections view={view} />}
        <Card>
          <Text variant="bodyMedium" color="textSecondary">
            {hint}
          </Text>
        </Card>
      </>
    )
  }
  return (
    <StateView testID="latest-value" icon={icon} color={color} title={t('common.state.noData')} message={hint}>
      <OpenSettingsButton />
    </StateView>
  )
}
