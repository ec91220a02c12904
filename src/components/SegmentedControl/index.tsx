import {View} from 'react-native'
import {selectionAsync} from 'expo-haptics'
import type {ReactElement} from 'react'

import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

interface Props<Value extends string> {
  options: readonly {value: Value; label: string; hasProMark?: boolean}[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({options, value, onChange}: Props<Value>): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()

  function selectOption(nextValue: Value): void {
    if (nextValue === value) return
    void selectionAsync()
    onChange(nextValue)
  }

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            testID={`segment-${option.value}`}
            role="tab"
            aria-label={option.hasProMark ? t('common.proFeature', {feature: option.label}) : option.label}
            aria-selected={isSelected}
            onPress={() => selectOption(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="labelLarge"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {option.label}
              </Text>
              {option.hasProMark && <ProMark />}
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACING.xs
  },
  target: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.xs},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    borderRadius: RADIUS.sm,
    paddingHorizontal: SPACING.sm
  },
  selected: {backgroundColor: colors.surfaceRaised}
}))
