import {memo, type ReactElement} from 'react'
import {StyleSheet, View} from 'react-native'

import {SectionHeader} from '@components/SectionHeader'
import type {DayKey} from '@data/models/time'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useStarMetric} from '@hooks/useStarMetric'
import {useLocalization} from '@i18n/localization'
import {useStoreState} from '@queries/dashboard/useStoreState'
import {SPACING} from '@styles/layout'

import {DayWorkouts} from './DayWorkouts'
import {ReadinessTile} from './ReadinessTile'
import {RecentChanges} from './RecentChanges'
import {RingsCard} from './RingsCard'
import {StarTile} from './StarTile'
import {StoreStateView} from './StoreStateView'
import {TrainingLoadTile} from './TrainingLoadTile'

interface Props {
  day: DayKey
  today: DayKey
}

/** Everything above the metric cards. */
export const Overview = memo(function Overview({day, today}: Props): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  const starMetric = useStarMetric()
  const storeState = useStoreState().data ?? 'ready'
  // The store counts as empty when its recent weeks are, so an earlier day can still have data.
  const isReady = storeState === 'ready' || (storeState === 'empty' && day !== today)

  return (
    <View style={styles.overview}>
      {isReady ? <StarTile type={starMetric} day={day} today={today} /> : <StoreStateView state={storeState} />}
      <View style={[styles.scores, !isLargeText && styles.scoresInRow]}>
        <ReadinessTile day={day} />
        <TrainingLoadTile day={day} />
      </View>
      {isReady && <RingsCard day={day} />}
      <DayWorkouts day={day} today={today} />
      {isReady && <RecentChanges day={day} />}
      <SectionHeader title={t('dashboard.yourMetrics')} hint={t('dashboard.reorderHint')} />
    </View>
  )
})

const styles = StyleSheet.create({
  overview: {gap: SPACING.md, paddingBottom: SPACING.md},
  scores: {gap: SPACING.md},
  scoresInRow: {flexDirection: 'row'}
})
