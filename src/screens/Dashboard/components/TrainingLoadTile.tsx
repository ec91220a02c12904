import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {getRatioColor, LoadBandBadge, LoadBandScale} from '@components/LoadBand'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {DayKey} from '@data/models/time'
import type {TrainingLoad} from '@domain/trainingLoad/trainingLoad'
import {MISSING_VALUE} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useTrainingLoad} from '@queries/scores/useTrainingLoad'
import {RADIUS} from '@styles/layout'

import {ScoreTile} from './ScoreTile'

const RATIO_TEST_ID = 'training-load-ratio'

function Ratio({load: {ratio, band, acuteLoad, workoutDayCount}}: {load: TrainingLoad}): ReactElement {
  const {t, format} = useLocalization()
  const hasWorkouts = workoutDayCount > 0
  const ratioText = ratio === null ? MISSING_VALUE : format.number(ratio, 2)
  return (
    <View>
      <Text testID={RATIO_TEST_ID} variant={hasWorkouts ? 'headlineLarge' : 'titleSmall'} color={getRatioColor(band)}>
        {hasWorkouts ? ratioText : t('scores.load.noWorkouts.title')}
      </Text>
      <Text variant="bodySmall" color="textMuted">
        {hasWorkouts
          ? t('scores.load.acuteCaption', {load: format.number(acuteLoad)})
          : t('scores.load.noWorkouts.caption')}
      </Text>
    </View>
  )
}

export function TrainingLoadTile({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const today = useToday()
  return (
    <ScoreTile
      title={t('scores.load.tileTitle')}
      query={useTrainingLoad(day)}
      valueTestID={RATIO_TEST_ID}
      onPress={() => navigation.navigate('TrainingLoad', day === today ? undefined : {day})}
      skeleton={
        <>
          <Skeleton width={72} height={54} />
          <LoadBandScale ratio={null} band="buildingBaseline" />
          <View style={styles.band}>
            <Skeleton width={72} height={24} radius={RADIUS.md} />
          </View>
        </>
      }>
      {load => (
        <>
          <Ratio load={load} />
          <LoadBandScale ratio={load.ratio} band={load.band} />
          <View style={styles.band}>
            <LoadBandBadge band={load.band} testID="training-load-band" />
          </View>
        </>
      )}
    </ScoreTile>
  )
}

const styles = StyleSheet.create({band: {alignItems: 'center'}})
