import type {ReactElement} from 'react'

import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {isMetricType} from '@data/models/metric'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useSupportedMetrics} from '@queries/metrics/useSupportedMetrics'

import {AboutSection} from './components/AboutSection'
import {AvailabilityGate} from './components/AvailabilityGate'
import {MetricContent} from './components/MetricContent'
import {StarButton} from './components/StarButton'
import {UnknownMetric} from './components/UnknownMetric'
import {useChangeCount} from './hooks/useChangeCount'

export function MetricDetailScreen({route: {params}}: ScreenProps<'MetricDetail'>): ReactElement {
  const {t} = useLocalization()
  const day = useRouteDay(params.day)
  // Each navigation here, such as the return from a save, starts again at its day with all sources.
  const navigationKey = useChangeCount(params)
  const {type} = params
  const isSupported = useSupportedMetrics().includes(type)
  if (!isMetricType(type)) return <UnknownMetric />

  const header = (
    <ScreenHeader title={t(`common.metric.${type}`)} action={isSupported && <StarButton key={type} type={type} />} />
  )
  return (
    <Screen testID="metric-detail" header={header} refreshControl={<HealthRefreshControl />}>
      <AvailabilityGate type={type}>
        <MetricContent key={navigationKey} type={type} routeDay={day} />
      </AvailabilityGate>
      <AboutSection type={type} />
    </Screen>
  )
}
