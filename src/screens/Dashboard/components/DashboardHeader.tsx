import {type ReactElement, useState} from 'react'
import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'

import {Chip} from '@components/Chip'
import {IconButton} from '@components/IconButton'
import {Sheet} from '@components/Sheet'
import {TabHeader} from '@components/TabHeader'
import type {DayKey} from '@data/models/time'
import {shiftDay} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'

import {ReadinessCalendar} from './ReadinessCalendar'

interface Props {
  day: DayKey
  today: DayKey
  onSelectDay: (day: DayKey) => void
}

export function DashboardHeader({day, today, onSelectDay}: Props): ReactElement {
  const {t, format} = useLocalization()
  const navigation = useNavigation()
  const [isCalendarOpen, setIsCalendarOpen] = useState(false)
  const isRecent = day >= shiftDay(today, -1)

  function selectCalendarDay(selectedDay: DayKey): void {
    setIsCalendarOpen(false)
    onSelectDay(selectedDay)
  }

  return (
    <>
      <TabHeader
        overline={format.date(day, isRecent ? 'long' : 'weekday')}
        title={
          isRecent
            ? format.relativeDay(day, today)
            : format.date(day, day.startsWith(today.slice(0, 4)) ? 'dayMonth' : 'dayMonthYear')
        }>
        <IconButton
          testID="open-calendar"
          icon="calendar-blank-outline"
          label={t('dashboard.chooseDay')}
          onPress={() => setIsCalendarOpen(true)}
        />
        <IconButton
          testID="open-customize"
          icon="tune-variant"
          label={t('dashboard.customize.title')}
          onPress={() => navigation.navigate('CustomizeDashboard')}
        />
      </TabHeader>
      {day !== today && (
        <View style={styles.dayControls}>
          <IconButton
            icon="chevron-left"
            label={t('dashboard.previousDay')}
            onPress={() => onSelectDay(shiftDay(day, -1))}
          />
          <View style={styles.todayChip}>
            <Chip
              isSelected
              icon="calendar-today"
              label={t('dashboard.backToToday')}
              onPress={() => onSelectDay(today)}
            />
          </View>
          <IconButton
            icon="chevron-right"
            label={t('dashboard.nextDay')}
            onPress={() => onSelectDay(shiftDay(day, 1))}
          />
        </View>
      )}
      <Sheet isOpen={isCalendarOpen} title={t('dashboard.chooseDay')} onClose={() => setIsCalendarOpen(false)}>
        <ReadinessCalendar day={day} today={today} onSelectDay={selectCalendarDay} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  dayControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm
  },
  todayChip: {flexShrink: 1}
})
