import {type ReactElement, useState} from 'react'

import {Screen} from '@components/Screen'
import {TabHeader} from '@components/TabHeader'
import {useLocalization} from '@i18n/localization'

import {CalendarView} from './components/CalendarView'
import {ListView} from './components/ListView'
import {type HistoryView, ViewSwitch} from './components/ViewSwitch'
import {useHistoryFilter} from './hooks/useHistoryFilter'

export function WorkoutsScreen(): ReactElement {
  const {t} = useLocalization()
  const [view, setView] = useState<HistoryView>('list')
  // Held here, so that a look at the calendar keeps the search and the filters.
  const historyFilter = useHistoryFilter()

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t('common.tab.Workouts')}>
          <ViewSwitch view={view} onChange={setView} />
        </TabHeader>
      }>
      {view === 'list' ? <ListView historyFilter={historyFilter} /> : <CalendarView />}
    </Screen>
  )
}
