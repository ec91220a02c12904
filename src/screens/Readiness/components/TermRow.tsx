import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {ListRow} from '@components/ListRow'
import {Text} from '@components/Text'
import {METRICS} from '@data/models/metricTable'
import type {ScoredReadiness} from '@domain/readiness/readiness'
import type {ReadinessTerm} from '@domain/readiness/readinessScore'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

import {describeTerm} from '../index.util'

const BAR_HALF_WIDTH = 26
const BAR_HEIGHT = 8
const MIN_BAR_WIDTH = 3
/** The points that fill one half of the bar, unless a term has more. */
const MIN_FULL_SCALE_POINTS = 15

/** Grows to the right of a center line for points that are added, and to the left for points that are taken away. */
function PointsBar({fraction}: {fraction: number}): ReactElement {
  const barStyles = useBarStyles()
  const {fills} = useTheme()
  const width = Math.max(Math.abs(fraction) * BAR_HALF_WIDTH, MIN_BAR_WIDTH)
  return (
    <View style={barStyles.track}>
      <View style={barStyles.rail} />
      <View style={barStyles.centerLine} />
      {fraction > 0 && <View style={[barStyles.bar, barStyles.positive, {width, backgroundColor: fills.accent}]} />}
      {fraction < 0 && <View style={[barStyles.bar, barStyles.negative, {width, backgroundColor: fills.warning}]} />}
    </View>
  )
}

export function TermRow({term, readiness}: {term: ReadinessTerm; readiness: ScoredReadiness}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const deniedTypes = useAccessStatus().data?.deniedReadTypes ?? []
  const points = readiness.points[term]
  const fullScalePoints = Math.max(MIN_FULL_SCALE_POINTS, ...Object.values(readiness.points).map(Math.abs))
  const signColor = points > 0 ? 'accent' : 'warning'

  return (
    <ListRow
      isEmphasized
      testID={`readiness-term-${term}`}
      icon={METRICS[term].icon}
      color={METRICS[term].color}
      title={t(`common.metric.${term}`)}
      subtitle={describeTerm(term, readiness, deniedTypes, localization)}
      onPress={() => navigation.navigate('MetricDetail', {type: term, day: readiness.day})}
      trailing={
        <View style={styles.points}>
          {!isLargeText && <PointsBar fraction={points / fullScalePoints} />}
          <Text
            aria-label={t('scores.readiness.breakdown.spokenPoints', {points: format.signedNumber(points)})}
            variant="titleMedium"
            color={points === 0 ? 'textMuted' : signColor}
            align="right"
            isTabular
            style={styles.number}>
            {format.signedNumber(points)}
          </Text>
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  points: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  number: {minWidth: 36}
})

const useBarStyles = createStyles(({colors}) => ({
  track: {width: 2 * BAR_HALF_WIDTH, height: 16, alignItems: 'center', justifyContent: 'center'},
  rail: {
    position: 'absolute',
    width: '100%',
    height: BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised
  },
  centerLine: {width: 2, height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.border},
  bar: {position: 'absolute', height: BAR_HEIGHT},
  positive: {left: BAR_HALF_WIDTH, borderTopRightRadius: RADIUS.full, borderBottomRightRadius: RADIUS.full},
  negative: {right: BAR_HALF_WIDTH, borderTopLeftRadius: RADIUS.full, borderBottomLeftRadius: RADIUS.full}
}))
