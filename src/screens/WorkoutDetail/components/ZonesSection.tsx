import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {InlineAction} from '@components/InlineAction'
import {renderInlineError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useWorkoutZones} from '@hooks/useWorkoutZones'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import {SPACING} from '@styles/layout'

import {ZoneBar} from './ZoneBar'

function MissingHeartRate(): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const isDenied = useAccessStatus().data?.deniedReadTypes.includes('heartRate')
  return (
    <>
      <Text variant="bodyMedium" color="textSecondary">
        {t(isDenied ? 'workoutDetail.zones.denied' : 'workoutDetail.zones.noSamples')}
      </Text>
      {isDenied && <InlineAction label={t('common.openSettings')} onPress={openAccessSettings} />}
    </>
  )
}

function TimeInZones({analysis}: {analysis: WorkoutAnalysis}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const query = useMaxHeartRate()
  const zoneDurations = useWorkoutZones(analysis, query.data?.bpm)
  const openZoneSettings = (): void => navigation.navigate('HeartRateZones')
  return (
    <QueryBoundary query={query} skeleton={<Skeleton height={190} />} renderError={renderInlineError}>
      {maxHeartRate =>
        maxHeartRate && zoneDurations ? (
          <>
            <ZoneBar zoneDurations={zoneDurations} maxHR={maxHeartRate.bpm} />
            <View style={!isLargeText && styles.footer}>
              <Text variant="bodySmall" color="textMuted" style={!isLargeText && styles.origin}>
                {t(`workoutDetail.zones.origin.${maxHeartRate.origin}`, {bpm: maxHeartRate.bpm})}
              </Text>
              <InlineAction label={t('workoutDetail.zones.change')} onPress={openZoneSettings} />
            </View>
          </>
        ) : (
          <>
            <Text variant="bodyMedium" color="textSecondary">
              {t('workoutDetail.zones.needsMax')}
            </Text>
            <InlineAction label={t('scores.load.maxHR.action')} onPress={openZoneSettings} />
          </>
        )
      }
    </QueryBoundary>
  )
}

export function ZonesSection({analysis}: {analysis: WorkoutAnalysis}): ReactElement {
  const {t} = useLocalization()
  return (
    <>
      <SectionHeader title={t('workoutDetail.zones.title')} />
      <Card>{analysis.heartRate.values.length > 0 ? <TimeInZones analysis={analysis} /> : <MissingHeartRate />}</Card>
    </>
  )
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginVertical: -SPACING.xs},
  origin: {flex: 1}
})
