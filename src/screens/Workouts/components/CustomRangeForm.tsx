import {type ReactElement, useCallback, useState} from 'react'
import {View} from 'react-native'

import {Button} from '@components/Button'
import {InlineDateTimePicker} from '@components/InlineDateTimePicker'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import type {DayRange} from '@data/models/time'
import {getDayStart, toDayKey} from '@domain/time/days'
import {type DateFilter, resolveDateFilter, setRangeBound} from '@domain/workoutHistory/dateFilter'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

const BOUNDS = ['firstDay', 'lastDay'] as const

interface Props {
  /** The filter that prefills the range. */
  value: DateFilter
  onChange: (range: DayRange) => void
}

export function CustomRangeForm({value, onChange}: Props): ReactElement {
  const {t, format, firstWeekday} = useLocalization()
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
              <InlineDateTimePicker
                mode="date"
                value={getDayStart(range[bound])}
                accessibilityLabel={t(`workouts.dates.${bound}`)}
                onChange={selectTime}
                onClose={closePicker}
              />
            )}
          </View>
        ))}
      </ListCard>
      <Button testID="range-apply" label={t('workouts.dates.apply')} onPress={() => onChange(range)} />
    </>
  )
}
