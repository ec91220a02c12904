import {Fragment, type ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import {METRICS} from '@data/models/metricTable'
import {useLocalization} from '@i18n/localization'
import {useSupportedMetrics} from '@queries/metrics/useSupportedMetrics'

import {MetricRow} from './components/MetricRow'

const GROUPS = ['sleep', 'cumulative', 'vital', 'measurement'] as const

export function DataSourcesScreen(): ReactElement {
  const {t} = useLocalization()
  const storedTypes = useSupportedMetrics().filter(type => type !== 'bmi')

  return (
    <Screen testID="data-sources-screen" header={<ScreenHeader title={t('sources.title')} />}>
      <Text color="textSecondary">{t('sources.introduction')}</Text>
      {GROUPS.map(group => (
        <Fragment key={group}>
          <SectionHeader variant="overline" title={t(`sources.group.${group}`)} />
          <ListCard>
            {storedTypes
              .filter(type => METRICS[type].aggregation === group)
              .map(type => (
                <MetricRow key={type} type={type} />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  )
}
