import {type ReactElement, useCallback, useState} from 'react'
import {Keyboard, View} from 'react-native'
import {startOfMinute} from 'date-fns/startOfMinute'

import {Icon} from '@components/Icon'
import {InlineDateTimePicker} from '@components/InlineDateTimePicker'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {FieldMessage} from '@components/MeasurementField/FieldMessage'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import type {DateTimePickerProps} from '@service/dateTimePicker/DateTimePicker'
import {useServices} from '@service/services'

type PickerMode = DateTimePickerProps['mode']

interface Props {
  /** Null shows the current time. */
  time: number | null
  error?: string
  /** Must be memoized, as DateTimePickerProps requires. */
  onChange: (time: number) => void
}

const ICONS = {date: 'calendar-blank-outline', time: 'clock-outline'} as const

export function DateTimeField({time, error, onChange}: Props): ReactElement {
  const {t, format} = useLocalization()
  const {clock} = useServices()
  const [openMode, setOpenMode] = useState<PickerMode | null>(null)

  const closePicker = useCallback(() => setOpenMode(null), [])
  const selectTime = useCallback((nextTime: number) => onChange(startOfMinute(nextTime).getTime()), [onChange])

  const today = toDayKey(clock.now())
  const displayedTime = time ?? startOfMinute(clock.now()).getTime()
  const texts = {date: format.relativeDay(toDayKey(displayedTime), today), time: format.time(displayedTime)}

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss()
    setOpenMode(mode === openMode ? null : mode)
  }

  return (
    <>
      <ListCard>
        {(['date', 'time'] as const).map(mode => (
          <View key={mode}>
            <ListRow
              testID={`measurement-${mode}`}
              icon={ICONS[mode]}
              color="body"
              title={t(`body.log.${mode}`)}
              value={texts[mode]}
              trailing={<Icon name={mode === openMode ? 'chevron-down' : 'chevron-right'} color="textMuted" />}
              onPress={() => togglePicker(mode)}
            />
            {mode === openMode && (
              <InlineDateTimePicker
                mode={mode}
                value={displayedTime}
                accessibilityLabel={t(`body.log.${mode}`)}
                onChange={selectTime}
                onClose={closePicker}
              />
            )}
          </View>
        ))}
      </ListCard>
      {error && <FieldMessage testID="measurement-error" message={error} isError />}
    </>
  )
}
