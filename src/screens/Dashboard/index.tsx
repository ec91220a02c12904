import {type ReactElement, useState} from 'react'

import {Screen} from '@components/Screen'
import type {DayKey} from '@data/models/time'
import {useRouteDay} from '@hooks/useRouteDay'
import {useToday} from '@queries/core/useToday'

import {CardList} from './components/CardList'
import {DashboardHeader} from './components/DashboardHeader'

export function DashboardScreen(): ReactElement {
  const today = useToday()
  // Today is stored as no choice, so that the dashboard follows the date past midnight.
  const [chosenDay, setChosenDay] = useState<DayKey>()
  const day = useRouteDay(chosenDay)

  function selectDay(selectedDay: DayKey): void {
    setChosenDay(selectedDay < today ? selectedDay : undefined)
  }

  return (
    <Screen isScrollable={false} header={<DashboardHeader day={day} today={today} onSelectDay={selectDay} />}>
      <CardList day={day} today={today} />
    </Screen>
  )
}
