import {type ReactElement, useState} from 'react'

import {Screen} from '@components/Screen'
import {SegmentedControl} from '@components/SegmentedControl'
import {TabHeader} from '@components/TabHeader'
import {useLocalization} from '@i18n/localization'

import {CalendarView} from './components/CalendarView'
import {ListView} from './components/ListView'
import {useHistoryFilter} from './hooks/useHistoryFilter'

const VIEWS = ['list', 'calendar'] as const

export function WorkoutsScreen(): ReactElement {
  const {t} = useLocalization()
  const [view, setView] = useState<(typeof VIEWS)[number]>('list')
  // Held here, so that a look at the calendar keeps the search and the filters.
  const historyFilter = useHistoryFilter()

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tab.Workouts')}>
          <SegmentedControl
            options={VIEWS.map(value => ({value, label: t(`workouts.view.${value}`)}))}
            value={view}
            onChange={setView}
          />
        </TabHeader>
      }>
      {view === 'list' ? <ListView historyFilter={historyFilter} /> : <CalendarView />}
    </Screen>
  )
}
