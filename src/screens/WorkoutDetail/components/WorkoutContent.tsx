import {type ReactElement, useCallback, useState} from 'react'
import {useNavigation} from '@react-navigation/native'

import {Button} from '@components/Button'
import {WorkoutChart} from '@components/WorkoutChart'
import {useWorkoutChart} from '@components/WorkoutChart/useWorkoutChart'
import {useRouteDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'
import type {Split} from '@domain/workouts/splits'
import {useProGate} from '@hooks/useProGate'
import {useWorkoutMetrics} from '@hooks/useWorkoutMetrics'
import {useLocalization} from '@i18n/localization'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'

import {useWorkoutSplits} from '../hooks/useWorkoutSplits'
import {METRIC_TEST_IDS} from '../index.util'
import {ActivityHero} from './ActivityHero'
import {BestEffortsSection} from './BestEffortsSection'
import {DetailLayout} from './DetailLayout'
import {EffortCard} from './EffortCard'
import {Headline} from './Headline'
import {MapHero} from './MapHero'
import {NotesCard} from './NotesCard'
import {RouteConsentCard} from './RouteConsentCard'
import {RouteThumbnail} from './RouteThumbnail'
import {ShareButton} from './ShareButton'
import {SplitsSection} from './SplitsSection'
import {StatGrid} from './StatGrid'
import {ZonesSection} from './ZonesSection'

export function WorkoutContent({details}: {details: WorkoutDetails}): ReactElement {
  const {workout, analysis, needsRouteConsent} = details
  const {id: workoutId, activityType} = workout
  const {t, format} = useLocalization()
  const navigation = useNavigation()
  const {isPro, requirePro} = useProGate()
  const [headlineMetric, ...otherMetrics] = useWorkoutMetrics(details)
  const stats = otherMetrics.map(metric => ({...metric, testID: METRIC_TEST_IDS[metric.key]}))
  const splits = useWorkoutSplits(details)
  const [selectedSplit, setSelectedSplit] = useState<Split>()
  const highlightedSplit = splits.find(split => split === selectedSplit)
  const chart = useWorkoutChart(analysis)
  const {drawing} = useRouteDrawing(analysis, {prefersSpeed: chart.type === 'speed', highlightedSplit})

  const toggleSplit = useCallback(
    (split: Split) => setSelectedSplit(current => (current === split ? undefined : split)),
    []
  )
  const openMap = (): void => navigation.navigate('WorkoutMap', {workoutId})
  const openComposer = (): void => requirePro(() => navigation.navigate('CardComposer', {workoutId}))

  return (
    <DetailLayout
      title={format.workoutTitle(workout)}
      hasMap={drawing !== null}
      renderAction={isOverMap => <ShareButton isOverMap={isOverMap} hasProMark={!isPro} onPress={openComposer} />}
      hero={
        drawing ? (
          <MapHero drawing={drawing} chart={chart} onPress={openMap} />
        ) : (
          <ActivityHero activityType={activityType} />
        )
      }>
      <Headline workout={workout} metric={headlineMetric} />
      {stats.length > 0 && <StatGrid stats={stats} />}
      {needsRouteConsent && <RouteConsentCard workoutId={workoutId} />}
      {workout.notes ? <NotesCard notes={workout.notes} /> : null}
      <EffortCard workout={workout} />
      <WorkoutChart
        chart={chart}
        activityType={activityType}
        highlightedSplit={highlightedSplit}
        accessory={drawing && <RouteThumbnail drawing={drawing} chart={chart} />}
      />
      <ZonesSection analysis={analysis} />
      {splits.length > 0 && (
        <SplitsSection
          details={details}
          splits={splits}
          selectedSplit={highlightedSplit}
          drawing={drawing}
          onPressSplit={toggleSplit}
        />
      )}
      {analysis.bestEfforts.length > 0 && <BestEffortsSection bestEfforts={analysis.bestEfforts} />}
      <Button
        testID="share-card"
        label={t('workoutDetail.shareCard')}
        icon="export-variant"
        hasProMark={!isPro}
        onPress={openComposer}
      />
    </DetailLayout>
  )
}
