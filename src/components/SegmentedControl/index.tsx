import {View} from 'react-native'
import {selectionAsync} from 'expo-haptics'
import type {ReactElement} from 'react'

import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

/** The screen width that four segments with Pro marks need at the default text size. */
const MIN_FOUR_SEGMENT_WIDTH = 310

interface Props<Value extends string> {
  options: readonly {value: Value; label: string; hasProMark?: boolean}[]
  value: Value
  onChange: (value: Value) => void
}

/** Segments that do not fit in one row wrap, and four of them wrap in pairs. */
export function SegmentedControl<Value extends string>({options, value, onChange}: Props<Value>): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const isInPairs = useIsNarrow(MIN_FOUR_SEGMENT_WIDTH) && options.length === 4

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
            style={[styles.target, isInPairs && styles.halfWidth]}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="labelLarge" color={isSelected ? 'textPrimary' : 'textMuted'} maxFontSizeMultiplier={1.5}>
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
    flexWrap: 'wrap',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACING.xs
  },
  target: {flexGrow: 1, paddingVertical: SPACING.xs},
  halfWidth: {width: '50%'},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    borderRadius: RADIUS.sm,
    paddingHorizontal: SPACING.sm
  },
  selected: {backgroundColor: colors.surfaceRaised}
}))
