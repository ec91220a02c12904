import type {ReactElement} from 'react'

import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {StateView} from '@components/StateView'
import {isMetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {type StoredMetricType, toStoredType} from '@domain/metrics/metricTypes'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useSourceDetails} from '@queries/sources/useSourceDetails'
import {RADIUS} from '@styles/layout'

import {SourceList} from './components/SourceList'

const ROW_HEIGHT = 63

function SourcePriority({type}: {type: StoredMetricType}): ReactElement {
  const {t} = useLocalization()
  const query = useSourceDetails(type)
  const {icon, color} = METRICS[type]

  return (
    <Screen header={<ScreenHeader title={t(`common.metric.${type}`)} />} isScrollable={!query.data?.length}>
      <QueryBoundary
        query={query}
        skeleton={
          <>
            <SectionHeader title={t('sources.listTitle')} />
            <Skeleton height={ROW_HEIGHT} radius={RADIUS.lg} />
            <Skeleton height={ROW_HEIGHT} radius={RADIUS.lg} />
          </>
        }>
        {sources =>
          sources.length > 0 ? (
            <SourceList type={type} sources={sources} />
          ) : (
            <StateView icon={icon} color={color} title={t('sources.none')} message={t('sources.emptyMessage')} />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}

export function SourcePriorityScreen({route}: ScreenProps<'SourcePriority'>): ReactElement {
  const {t} = useLocalization()
  const {type} = route.params
  if (isMetricType(type)) return <SourcePriority type={toStoredType(type)} />

  return (
    <Screen header={<ScreenHeader title={t('sources.title')} />}>
      <StateView icon="help-circle-outline" title={t('metrics.unknown.title')} message={t('metrics.unknown.message')} />
    </Screen>
  )
}
