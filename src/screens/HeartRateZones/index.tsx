import {type ReactElement, useEffect} from 'react'

import {Button} from '@components/Button'
import {Card} from '@components/Card'
import {DiscardSheet} from '@components/DiscardSheet'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {TextField} from '@components/TextField'
import {useDiscardGuard} from '@hooks/useDiscardGuard'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useHealthProfile} from '@queries/core/useHealthProfile'

import {ZoneCard} from './components/ZoneCard'
import {useZoneForm} from './hooks/useZoneForm'

export function HeartRateZonesScreen({navigation}: ScreenProps<'HeartRateZones'>): ReactElement {
  const {t} = useLocalization()
  const profile = useHealthProfile()
  const birthDate = profile.data?.birthDate
  const {maxHR, restingHR, birthYear, isDirty, canSave, isSaved, saveSettings} = useZoneForm()
  const guard = useDiscardGuard(isDirty)

  // An effect, so that it runs after the render that releases the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return (
    <Screen
      header={<ScreenHeader title={t('settings.zones.title')} />}
      footer={<Button testID="zones-save" label={t('common.save')} isDisabled={!canSave} onPress={saveSettings} />}>
      <Card>
        <TextField
          testID="max-hr-input"
          label={t('settings.zones.max')}
          hint={t('settings.zones.maxHint')}
          placeholder={t('settings.zones.automatic')}
          unit={t('common.unit.bpm')}
          inputMode="numeric"
          value={maxHR.text}
          error={maxHR.error}
          onChangeText={maxHR.setText}
        />
        {!profile.isPending && birthDate === undefined && (
          <TextField
            testID="birth-year-input"
            label={t('settings.zones.birthYear')}
            hint={t('settings.zones.birthYearHint')}
            placeholder={t('settings.zones.optional')}
            inputMode="numeric"
            value={birthYear.text}
            error={birthYear.error}
            onChangeText={birthYear.setText}
          />
        )}
      </Card>
      <ZoneCard maxHR={maxHR.value} birthDate={birthDate} birthYear={birthYear.value} />
      <Card>
        <TextField
          testID="resting-hr-input"
          label={t('common.metric.restingHR')}
          hint={t('settings.zones.restingHint')}
          placeholder={t('settings.zones.automatic')}
          unit={t('common.unit.bpm')}
          inputMode="numeric"
          value={restingHR.text}
          error={restingHR.error}
          onChangeText={restingHR.setText}
        />
      </Card>
      <DiscardSheet guard={guard} />
    </Screen>
  )
}
