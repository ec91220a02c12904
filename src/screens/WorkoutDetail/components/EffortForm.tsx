import {type ReactElement, useState} from 'react'
import {AccessibilityInfo} from 'react-native'

import {Button} from '@components/Button'
import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useSaveEffort} from '@queries/workoutDetail/useEffortRating'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

import {EffortPicker} from './EffortPicker'

interface Props {
  workoutId: string
  savedEffort: number | undefined
  suggestedEffort: number | undefined
  onSaved: (effort: number) => void
}

function isDenial(error: Error): boolean {
  return getHealthErrorCode(error) === 'notGranted'
}

export function EffortForm({workoutId, savedEffort, suggestedEffort, onSaved}: Props): ReactElement {
  const {t} = useLocalization()
  const [effort, setEffort] = useState(savedEffort)
  const {data: access} = useAccessStatus()
  const {mutate, error, isPending} = useSaveEffort(workoutId)

  function describeError(cause: Error): string {
    return t(isDenial(cause) ? 'workoutDetail.effort.saveDenied' : 'workoutDetail.effort.saveFailed')
  }

  function saveEffort(): void {
    if (effort === undefined) return
    mutate(effort, {
      onSuccess: () => onSaved(effort),
      onError: cause => AccessibilityInfo.announceForAccessibility(describeError(cause))
    })
  }

  return (
    <>
      <EffortPicker effort={effort} suggestedEffort={suggestedEffort} onChange={setEffort} />
      {access && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t(access.canSaveEffort ? 'workoutDetail.effort.savedToStore' : 'workoutDetail.effort.savedInApp', {
            store: t(`common.healthStore.${access.platform}`)
          })}
        </Text>
      )}
      {error && (
        <Text role="alert" variant="bodyMedium" color="danger" align="center">
          {describeError(error)}
        </Text>
      )}
      {error && isDenial(error) && <OpenSettingsButton />}
      <Button
        testID="effort-save"
        label={t('common.save')}
        isDisabled={effort === undefined}
        isBusy={isPending}
        onPress={saveEffort}
      />
    </>
  )
}
