import {StyleSheet, View} from 'react-native'
import {selectionAsync} from 'expo-haptics'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

import {getEffortLabel, getEffortLevel} from '../index.util'

/** Two rows keep every option 44 pt wide on the narrowest phone. */
const EFFORT_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10]
]

interface Props {
  effort: number | undefined
  suggestedEffort: number | undefined
  onChange: (effort: number) => void
}

export function EffortPicker({effort, suggestedEffort, onChange}: Props): ReactElement {
  const localization = useLocalization()
  const {t} = localization
  const {colors, tints} = useTheme()

  function renderOption(value: number): ReactElement {
    const {color} = getEffortLevel(value)
    const isSelected = value === effort
    return (
      <Touchable
        key={value}
        testID={`effort-${value}`}
        role="radio"
        aria-label={t('workoutDetail.effort.option', {effort: value, level: getEffortLabel(value, localization)})}
        aria-checked={isSelected}
        onPress={() => {
          void selectionAsync()
          onChange(value)
        }}
        style={[
          styles.option,
          {backgroundColor: isSelected ? colors[color] : tints[color]},
          value === suggestedEffort && {borderColor: colors[color]}
        ]}>
        <Text variant="titleLarge" color={isSelected ? 'onAccent' : color} maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      </Touchable>
    )
  }

  return (
    <View style={styles.picker}>
      <View style={styles.summary}>
        <Text variant="titleMedium" color={effort ? getEffortLevel(effort).color : 'textPrimary'} align="center">
          {effort ? getEffortLabel(effort, localization) : t('workoutDetail.effort.question')}
        </Text>
        {suggestedEffort !== undefined && (
          <Text variant="bodyMedium" color="textSecondary" align="center">
            {t('workoutDetail.effort.suggestion', {effort: suggestedEffort})}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('workoutDetail.effort.question')} style={styles.picker}>
        {EFFORT_ROWS.map(row => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderOption)}
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.sm},
  summary: {gap: SPACING.xxs, paddingBottom: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.sm},
  option: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent'
  }
})
