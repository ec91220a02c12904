import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {renderInlineError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import {getAge, resolveMaxHeartRate} from '@domain/trainingLoad/maxHeartRate'
import {ZONE_LOWER_PERCENTS} from '@domain/trainingLoad/zones'
import {useLocalization} from '@i18n/localization'
import {useStoreMaxHeartRate} from '@queries/scores/useStoreMaxHeartRate'
import {useServices} from '@service/services'

import {ZoneTable} from './ZoneTable'

interface Props {
  maxHR?: number
  birthDate?: number
  birthYear?: number
}

/** The zones that the unsaved input would give. */
export function ZoneCard({maxHR, ...birthDetails}: Props): ReactElement {
  const {t} = useLocalization()
  const {clock} = useServices()
  const storeMaxHeartRate = useStoreMaxHeartRate()
  const maxHeartRate = resolveMaxHeartRate({settingBpm: maxHR, age: getAge(birthDetails, clock.now())})

  return (
    <Card>
      <Text role="heading" variant="titleMedium">
        {t('settings.zones.table')}
      </Text>
      {maxHeartRate ? (
        <ZoneTable {...maxHeartRate} />
      ) : (
        <QueryBoundary
          query={storeMaxHeartRate}
          skeleton={[0, ...ZONE_LOWER_PERCENTS].map(percent => (
            <Skeleton key={percent} height={22} />
          ))}
          renderError={renderInlineError}>
          {data =>
            data ? (
              <ZoneTable {...data} />
            ) : (
              <Text variant="bodyMedium" color="textSecondary">
                {t('settings.zones.empty')}
              </Text>
            )
          }
        </QueryBoundary>
      )}
    </Card>
  )
}
