import {range} from 'd3-array'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {InlineHealthError} from '@components/InlineHealthError'
import {ListCard} from '@components/ListCard'
import {QueryBoundary} from '@components/QueryBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import type {OvernightVital} from '@queries/sleep/loadOvernightVitals'
import {useOvernightVitals} from '@queries/sleep/useOvernightVitals'

import {VitalRow} from './VitalRow'

function StatusBadge({vitals}: {vitals: OvernightVital[]}): ReactElement | null {
  const {t} = useLocalization()
  const recordedVitals = vitals.filter(({value}) => value !== undefined)
  const outsideCount = recordedVitals.filter(({position}) => position === 'above' || position === 'below').length

  if (outsideCount > 0) return <Badge color="warning" label={t('sleep.vitals.outsideCount', {count: outsideCount})} />
  const isAllTypical = recordedVitals.length > 0 && recordedVitals.every(({position}) => position === 'within')
  return isAllTypical ? <Badge color="accent" label={t('sleep.vitals.allTypical')} /> : null
}

function VitalList({vitals}: {vitals: OvernightVital[]}): ReactElement {
  const {t} = useLocalization()
  if (!vitals.some(vital => vital.hasMainSleep)) {
    return (
      <Card>
        <Text variant="bodyMedium" color="textSecondary">
          {t(vitals.length === 0 ? 'sleep.vitals.empty' : 'sleep.vitals.noSleep')}
        </Text>
      </Card>
    )
  }

  return (
    <ListCard>
      {vitals.map(vital => (
        <VitalRow key={vital.type} vital={vital} />
      ))}
    </ListCard>
  )
}

/** A section with the vitals of the night that ends on `day`, each against its typical range. */
export function OvernightVitals({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const query = useOvernightVitals(day)

  return (
    <>
      <SectionHeader title={t('sleep.vitals.title')}>{query.data && <StatusBadge vitals={query.data} />}</SectionHeader>
      <QueryBoundary
        query={query}
        skeleton={
          <Card>
            {range(4).map(index => (
              <Skeleton key={index} height={38} />
            ))}
          </Card>
        }
        renderError={(error, onRetry) => (
          <Card>
            <InlineHealthError error={error} onRetry={onRetry} />
          </Card>
        )}>
        {vitals => <VitalList vitals={vitals} />}
      </QueryBoundary>
    </>
  )
}
