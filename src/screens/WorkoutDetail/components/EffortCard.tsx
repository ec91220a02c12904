import {type ReactElement, useState} from 'react'

import {Button} from '@components/Button'
import {Card} from '@components/Card'
import {InlineHealthError} from '@components/InlineHealthError'
import {Sheet} from '@components/Sheet'
import {StatRow} from '@components/StatRow'
import {Text} from '@components/Text'
import type {Workout} from '@data/models/workout'
import {MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useSuggestedEffort} from '@queries/scores/useSuggestedEffort'
import {useSavedEffort} from '@queries/workoutDetail/useEffortRating'

import {getEffortLabel} from '../index.util'
import {EffortForm} from './EffortForm'

export function EffortCard({workout}: {workout: Workout}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // Shows a new rating at once, until the store is read again.
  const [lastSave, setLastSave] = useState<{workout: Workout; effort: number}>()
  const storedEffort = useSavedEffort(workout)
  const savedEffort = lastSave?.workout === workout ? lastSave.effort : storedEffort
  const {data: suggestion, error, refetch} = useSuggestedEffort(workout)

  function formatEffort(effort: number): Quantity {
    return [{value: format.number(effort), unit: getEffortLabel(effort, localization)}]
  }

  function finishRating(effort: number): void {
    setLastSave({workout, effort})
    setIsSheetOpen(false)
  }

  return (
    <Card>
      <StatRow
        variant="headlineSmall"
        stats={[
          {
            label: t('workoutDetail.effort.saved'),
            quantity: savedEffort
              ? formatEffort(savedEffort)
              : [{value: MISSING_VALUE, unit: t('workoutDetail.effort.notRated')}],
            testID: 'saved-effort'
          },
          {
            label: t('workoutDetail.effort.suggested'),
            quantity: suggestion ? formatEffort(suggestion.effort) : null,
            testID: 'suggested-effort'
          }
        ]}
      />
      {suggestion?.isRough && (
        <Text variant="bodySmall" color="textMuted">
          {t('workoutDetail.effort.rough', {count: suggestion.workoutCount})}
        </Text>
      )}
      {error && !suggestion && <InlineHealthError error={error} onRetry={() => void refetch()} />}
      <Button
        testID="rate-effort"
        variant="secondary"
        label={t('workoutDetail.effort.rate')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('workoutDetail.effort.rate')} onClose={() => setIsSheetOpen(false)}>
        <EffortForm
          workoutId={workout.id}
          savedEffort={savedEffort}
          suggestedEffort={suggestion?.effort}
          onSaved={finishRating}
        />
      </Sheet>
    </Card>
  )
}
