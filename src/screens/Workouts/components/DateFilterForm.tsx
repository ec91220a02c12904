import {type ReactElement, useState} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {RadioRow} from '@components/RadioRow'
import {DATE_PRESETS, type DateFilter} from '@domain/workoutHistory/dateFilter'
import {useLocalization} from '@i18n/localization'

import {CustomRangeForm} from './CustomRangeForm'

interface Props {
  value: DateFilter
  onChange: (value: DateFilter) => void
}

/** The presets, or the custom range's form once that is selected. */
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
