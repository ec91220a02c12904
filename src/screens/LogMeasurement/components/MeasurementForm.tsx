import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {DiscardSheet} from '@components/DiscardSheet'
import {MeasurementField} from '@components/MeasurementField'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SegmentedControl} from '@components/SegmentedControl'
import {WriteError} from '@components/WriteError'
import {WRITABLE_TYPES} from '@data/models/metric'
import {useDiscardGuard} from '@hooks/useDiscardGuard'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'
import {SPACING} from '@styles/layout'

import {useExitAfterSave} from '../hooks/useExitAfterSave'
import {type MeasurementFormOptions, useMeasurementForm} from '../hooks/useMeasurementForm'
import {DateTimeField} from './DateTimeField'
import {FormCaption} from './FormCaption'

export function MeasurementForm(options: MeasurementFormOptions): ReactElement {
  const {type, latestSample, editedSample} = options
  const {t} = useLocalization()
  const navigation = useNavigation<ScreenProps<'LogMeasurement'>['navigation']>()
  const isWriteDenied = useAccessStatus().data?.deniedWriteTypes.includes(type) ?? false
  const form = useMeasurementForm(options)
  const guard = useDiscardGuard(form.isDirty && !form.savedSample)
  useExitAfterSave(form.savedSample, editedSample !== undefined)

  const reference =
    latestSample && type !== 'height'
      ? {value: latestSample.value, formatHint: (change: string) => t('body.log.changeHint', {change})}
      : undefined

  const footer = (
    <View style={styles.footer}>
      {form.saveError && !isWriteDenied && (
        <WriteError title={t('body.log.saveFailed')} code={getHealthErrorCode(form.saveError)} />
      )}
      <Button
        testID="measurement-save"
        label={t('common.save')}
        isDisabled={!form.isValid || isWriteDenied}
        isBusy={form.isSaving}
        onPress={form.submitForm}
      />
    </View>
  )

  return (
    <Screen header={<ScreenHeader title={t(editedSample ? 'body.log.editTitle' : 'body.log.title')} />} footer={footer}>
      {!editedSample && (
        <SegmentedControl
          options={WRITABLE_TYPES.map(value => ({value, label: t(`common.metric.${value}`)}))}
          value={type}
          onChange={nextType => guard.guardAction(() => navigation.replaceParams({type: nextType}))}
        />
      )}
      {isWriteDenied && <WriteError title={t('common.state.notGranted')} code="notGranted" />}
      <MeasurementField
        type={type}
        label={t(`common.metric.${type}`)}
        input={form.input.field.value}
        reference={reference}
        onChange={form.input.field.onChange}
        onSubmit={form.submitForm}
      />
      <DateTimeField
        time={form.time.field.value}
        error={form.time.fieldState.error?.message}
        onChange={form.time.field.onChange}
      />
      {/* The error takes the caption's space, so that it is in view where the footer scrolls. */}
      {!form.saveError && <FormCaption type={type} latestSample={latestSample} />}
      <DiscardSheet guard={guard} />
    </Screen>
  )
}

const styles = StyleSheet.create({footer: {gap: SPACING.sm}})
