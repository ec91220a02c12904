import {type ReactElement, useState} from 'react'

import {Screen} from '@components/Screen'
import {StoreUnavailableView} from '@components/StoreUnavailableView'
import type {DayKey} from '@data/models/time'
import {useRouteDay} from '@hooks/useRouteDay'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useToday} from '@queries/core/useToday'

import {CardList} from './components/CardList'
import {DashboardHeader} from './components/DashboardHeader'

export function DashboardScreen(): ReactElement {
  const today = useToday()
  // Today is stored as no choice, so that the dashboard follows the date past midnight.
  const [chosenDay, setChosenDay] = useState<DayKey>()
  const day = useRouteDay(chosenDay)
  const availability = useAccessStatus().data?.availability ?? 'available'

  function selectDay(selectedDay: DayKey): void {
    setChosenDay(selectedDay < today ? selectedDay : undefined)
  }

  const header = <DashboardHeader day={day} today={today} onSelectDay={selectDay} />
  if (availability !== 'available') {
    return (
      <Screen header={header}>
        <StoreUnavailableView availability={availability} />
      </Screen>
    )
  }
  return (
    <Screen isScrollable={false} header={header}>
      <CardList day={day} today={today} />
    </Screen>
  )
}
