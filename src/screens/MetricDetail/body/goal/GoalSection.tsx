import {type ReactElement, useState} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {useTrendOverview} from '@queries/body/useTrendOverview'
import {useAppSelector} from '@store/hooks'

import {GoalCard} from './GoalCard'
import {GoalSheet} from './GoalSheet'

/** The goal always uses today's trend over all sources. A first goal needs a trend to start from. */
export function GoalSection({today}: {today: DayKey}): ReactElement | null {
  const {t} = useLocalization()
  const goal = useAppSelector(state => state.profile.weightGoal)
  const overview = useTrendOverview('weight', today).data
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const trendKg = overview?.trend.value ?? goal?.startKg
  if (trendKg === undefined) return null

  const openSheet = (): void => setIsSheetOpen(true)
  return (
    <>
      {goal ? (
        <GoalCard goal={goal} overview={overview} today={today} onPress={openSheet} />
      ) : (
        <ListCard>
          <ListRow
            testID="weight-goal"
            icon="flag-outline"
            title={t('body.goal.set')}
            subtitle={t('body.goal.setDetail')}
            onPress={openSheet}
          />
        </ListCard>
      )}
      {isSheetOpen && <GoalSheet goal={goal} trendKg={trendKg} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
