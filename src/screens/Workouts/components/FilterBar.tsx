import {memo, type ReactElement, useState} from 'react'
import {Keyboard} from 'react-native'

import {Chip} from '@components/Chip'
import {HorizontalRow} from '@components/HorizontalRow'
import {OptionsSheet} from '@components/OptionsSheet'
import {Sheet} from '@components/Sheet'
import type {Workout} from '@data/models/workout'
import {useLocalization} from '@i18n/localization'

import type {HistoryFilter} from '../hooks/useHistoryFilter'
import {ActivityTypeOptions} from './ActivityTypeOptions'
import {DateFilterForm} from './DateFilterForm'

const MIN_DURATIONS_MIN = [0, 15, 30, 45, 60, 90, 120]

type FilterName = 'type' | 'dates' | 'duration'

interface Props {
  historyFilter: HistoryFilter
  /** Every workout of the date range. Undefined until they are loaded. */
  rangeWorkouts: Workout[] | undefined
}

/** One chip for each filter, which shows its value and opens its sheet. */
export const FilterBar = memo(function FilterBar({historyFilter, rangeWorkouts}: Props): ReactElement {
  const {filter, dateFilter, updateFilter} = historyFilter
  const {activityType, minDurationMin} = filter
  const {t, format} = useLocalization()
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null)
  const closeSheet = (): void => setOpenFilter(null)

  function openSheet(name: FilterName): void {
    Keyboard.dismiss()
    setOpenFilter(name)
  }

  const applyChange: HistoryFilter['updateFilter'] = change => {
    closeSheet()
    updateFilter(change)
  }

  const formatDuration = (minutes: number): string =>
    minutes === 0 ? t('workouts.filter.anyDuration') : t('workouts.filter.minDuration', {minutes})

  const chips: {name: FilterName; label: string; isSelected: boolean}[] = [
    {
      name: 'type',
      label: t(activityType ? `common.activity.${activityType}` : 'workouts.filter.allTypes'),
      isSelected: activityType !== null
    },
    {
      name: 'dates',
      label: typeof dateFilter === 'string' ? t(`workouts.dates.${dateFilter}`) : format.dayRange(dateFilter),
      isSelected: dateFilter !== 'allTime'
    },
    {name: 'duration', label: formatDuration(minDurationMin), isSelected: minDurationMin > 0}
  ]

  return (
    <>
      <HorizontalRow>
        {chips.map(({name, ...chip}) => (
          <Chip
            {...chip}
            key={name}
            testID={`filter-${name}`}
            trailingIcon="chevron-down"
            onPress={() => openSheet(name)}
          />
        ))}
      </HorizontalRow>
      <Sheet isOpen={openFilter === 'type'} title={t('workouts.filter.type')} onClose={closeSheet}>
        <ActivityTypeOptions
          value={activityType}
          rangeWorkouts={rangeWorkouts ?? []}
          onChange={value => applyChange({activityType: value})}
        />
      </Sheet>
      <Sheet isOpen={openFilter === 'dates'} title={t('workouts.filter.dates')} onClose={closeSheet}>
        <DateFilterForm value={dateFilter} onChange={value => applyChange({dateFilter: value})} />
      </Sheet>
      <OptionsSheet
        isOpen={openFilter === 'duration'}
        title={t('workouts.filter.duration')}
        options={MIN_DURATIONS_MIN.map(minutes => ({value: String(minutes), title: formatDuration(minutes)}))}
        value={String(minDurationMin)}
        onChange={value => updateFilter({minDurationMin: Number(value)})}
        onClose={closeSheet}
      />
    </>
  )
})
