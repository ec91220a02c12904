import {type ReactElement, useState} from 'react'
import {View} from 'react-native'

import {Card} from '@components/Card'
import {Chip} from '@components/Chip'
import type {WritableType} from '@data/models/metric'
import {
  convertMeasurementInput,
  type MeasurementInput,
  parseMeasurementInput,
  stepMeasurementInput
} from '@domain/body/measurementInput'
import {calculateDisplayedChange, UNITS_BY_TYPE} from '@domain/body/measurementUnits'
import {getDecimalSeparator} from '@i18n/format/measurementFormat'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

import {AmountInput} from './AmountInput'
import {FieldMessage} from './FieldMessage'
import {useStyles} from './index.styled'
import {formatInputError, getUnitLabel} from './index.util'
import {StepButton} from './StepButton'

/** Longer text does not fit between the steppers of a 320 pt screen at the display size. */
const MAX_DISPLAY_LENGTH = 5

interface Props {
  type: WritableType
  label: string
  /** As typed. Selecting another unit converts it for display and does not call `onChange`. */
  input: MeasurementInput
  /** A canonical value that valid input is compared with, and the sentence that states the signed difference. */
  reference?: {value: number; formatHint: (difference: string) => string}
  onChange: (input: MeasurementInput) => void
  onSubmit: () => void
}

/** A large number with steppers, a unit switch and its validation message. */
export function MeasurementField({type, label, input, reference, onChange, onSubmit}: Props): ReactElement {
  const styles = useStyles()
  const localization = useLocalization()
  const {t, format} = localization
  const [unit, setUnit] = useState(input.unit)
  const [isInitiallyEmpty] = useState(input.text === '')

  const units = [...new Set(Object.values(UNITS_BY_TYPE[type]))]
  const unitLabel = getUnitLabel(unit, localization)
  const decimalSeparator = getDecimalSeparator(localization)
  const displayedInput = convertMeasurementInput(input, unit, decimalSeparator)
  const {value, error} = parseMeasurementInput(type, input)
  // An empty field gets a prompt: it is a normal step of typing a new value.
  const isInvalid = error !== undefined && error !== 'empty'
  const hasInches = unit === 'feetAndInches'

  function getMessage(): string {
    if (error) return formatInputError(type, error, unit, localization)
    const difference = reference && value !== undefined ? calculateDisplayedChange(value, reference.value, unit) : 0
    if (!reference || difference === 0) return t('body.field.editHint')
    return reference.formatHint(joinQuantity([{value: format.signedNumber(difference, 1), unit: unitLabel}]))
  }

  function stepInput(direction: 1 | -1): void {
    onChange(stepMeasurementInput(type, displayedInput, direction, decimalSeparator))
  }

  const firstUnitLabel = hasInches ? t('common.unit.ft') : unitLabel
  return (
    <Card style={[styles.card, isInvalid && styles.invalidCard]}>
      <View style={styles.row}>
        <StepButton direction={-1} onStep={stepInput} />
        <View style={styles.amounts}>
          <AmountInput
            testID="measurement-input"
            label={t('body.field.label', {name: label, unit: firstUnitLabel})}
            value={displayedInput.text}
            unit={firstUnitLabel}
            variant={hasInches || displayedInput.text.length > MAX_DISPLAY_LENGTH ? 'headlineLarge' : 'display'}
            inputMode={hasInches ? 'numeric' : 'decimal'}
            autoFocus={isInitiallyEmpty}
            onChangeText={text => onChange({...displayedInput, text})}
            onSubmitEditing={onSubmit}
          />
          {hasInches && (
            <AmountInput
              testID="measurement-inches-input"
              label={t('body.field.label', {name: label, unit: t('common.unit.in')})}
              value={displayedInput.inchesText}
              unit={t('common.unit.in')}
              variant="headlineLarge"
              onChangeText={inchesText => onChange({...displayedInput, inchesText})}
              onSubmitEditing={onSubmit}
            />
          )}
        </View>
        <StepButton direction={1} onStep={stepInput} />
      </View>
      <FieldMessage
        testID={error ? 'measurement-error' : 'measurement-hint'}
        message={getMessage()}
        isError={isInvalid}
      />
      {units.length > 1 && (
        <View role="radiogroup" style={styles.units}>
          {units.map(option => (
            <Chip
              key={option}
              role="radio"
              background="surfaceRaised"
              label={getUnitLabel(option, localization)}
              isSelected={option === unit}
              onPress={() => setUnit(option)}
            />
          ))}
        </View>
      )}
    </Card>
  )
}
