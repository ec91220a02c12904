import {type ReactElement, useCallback, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Button} from '@components/Button'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {RadioRow} from '@components/RadioRow'
import type {DayRange} from '@data/models/time'
import {getDayEnd, getDayStart, toDayKey} from '@domain/time/days'
import {DATE_PRESETS, type DateFilter, resolveDateFilter, setRangeBound} from '@domain/workoutHistory/dateFilter'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useServices} from '@service/services'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

const BOUNDS = ['firstDay', 'lastDay'] as const

interface Props {
  value: DateFilter
  onChange: (value: DateFilter) => void
}

function CustomRangeForm({value, onChange}: Props): ReactElement {
  const {t, format, locale, firstWeekday} = useLocalization()
  const {colors, isDark} = useTheme()
  const {DateTimePicker} = useServices()
  const today = useToday()
  const [range, setRange] = useState(() =>
    resolveDateFilter(value === 'allTime' ? 'thisYear' : value, today, firstWeekday)
  )
  const [openBound, setOpenBound] = useState<keyof DayRange | null>(null)
  const closePicker = useCallback(() => setOpenBound(null), [])
  const selectTime = useCallback(
    (time: number) => openBound && setRange(current => setRangeBound(current, openBound, toDayKey(time))),
    [openBound]
  )

  return (
    <>
      <ListCard>
        {BOUNDS.map(bound => (
          <View key={bound}>
            <ListRow
              testID={`range-${bound}`}
              icon="calendar-blank-outline"
              title={t(`workouts.dates.${bound}`)}
              value={format.date(range[bound], 'dayMonthYear')}
              onPress={() => setOpenBound(bound === openBound ? null : bound)}
            />
            {bound === openBound && (
              <View style={styles.picker}>
                <DateTimePicker
                  mode="date"
                  value={getDayStart(range[bound])}
                  maximum={getDayEnd(today) - 1}
                  colorScheme={isDark ? 'dark' : 'light'}
                  accentColor={colors.accent}
                  locale={locale}
                  accessibilityLabel={t(`workouts.dates.${bound}`)}
                  onChange={selectTime}
                  onClose={closePicker}
                />
              </View>
            )}
          </View>
        ))}
      </ListCard>
      <Button testID="range-apply" label={t('workouts.dates.apply')} onPress={() => onChange(range)} />
    </>
  )
}

/** The presets, which give way to the custom range's form when that is chosen. */
export function DateFilterForm({value, onChange}: Props): ReactElement {
  const {t, format} = useLocalization()
  const [isCustom, setIsCustom] = useState(false)
  if (isCustom) return <CustomRangeForm value={value} onChange={onChange} />

  return (
    <ListCard>
      {DATE_PRESETS.map(preset => (
        <RadioRow
          key={preset}
          testID={`option-${preset}`}
          title={t(`workouts.dates.${preset}`)}
          isSelected={preset === value}
          onPress={() => onChange(preset)}
        />
      ))}
      <ListRow
        testID="option-custom"
        title={t('workouts.dates.custom')}
        subtitle={typeof value === 'string' ? undefined : format.dayRange(value)}
        onPress={() => setIsCustom(true)}
      />
    </ListCard>
  )
}

// The iOS calendar is about 320 pt wide, so it extends into the card's padding.
const styles = StyleSheet.create({picker: {alignItems: 'center', marginHorizontal: -SPACING.lg}})
