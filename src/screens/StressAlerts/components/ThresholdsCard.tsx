import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {renderInlineError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {Skeleton} from '@components/Skeleton'
import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import {STRESS_RULE} from '@domain/stress/stressRule'
import {useLocalization} from '@i18n/localization'
import {useStressThresholds} from '@queries/stress/useStressThresholds'

export function ThresholdsCard(): ReactElement {
  const {t, format} = useLocalization()
  const query = useStressThresholds()
  return (
    <Card>
      <QueryBoundary query={query} skeleton={<Skeleton height={40} />} renderError={renderInlineError}>
        {thresholds =>
          thresholds ? (
            // Rounded toward the side that meets the rule.
            <StatRow
              stats={[
                {
                  label: t('widgets.stress.maxHrv'),
                  quantity: format.metric('hrv', Math.floor(thresholds.maxHrv)),
                  testID: 'stress-max-hrv'
                },
                {
                  label: t('widgets.stress.minHeartRate'),
                  quantity: format.metric('heartRate', Math.ceil(thresholds.minHeartRate)),
                  testID: 'stress-min-heart-rate'
                }
              ]}
            />
          ) : (
            <Text variant="bodyMedium" color="textSecondary">
              {t('widgets.stress.noBaseline', {days: STRESS_RULE.minBaselineDayCount})}
            </Text>
          )
        }
      </QueryBoundary>
    </Card>
  )
}
