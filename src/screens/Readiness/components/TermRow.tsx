import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {ListRow} from '@components/ListRow'
import {Text} from '@components/Text'
import {METRICS} from '@data/models/metricTable'
import type {ScoredReadiness} from '@domain/readiness/readiness'
import type {ReadinessTerm} from '@domain/readiness/readinessScore'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {SPACING} from '@styles/layout'

import {describeTerm} from '../index.util'
import {PointsBar} from './PointsBar'

/** The points that fill one half of the bar, unless a term has more. */
const MIN_FULL_SCALE_POINTS = 15
/** In a narrower window, the subtitle needs the bar's width. */
const MIN_BAR_LAYOUT_WIDTH = 350

export function TermRow({term, readiness}: {term: ReadinessTerm; readiness: ScoredReadiness}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const navigation = useNavigation()
  const hasBar = !useIsNarrow(MIN_BAR_LAYOUT_WIDTH)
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
          {hasBar && <PointsBar fraction={points / fullScalePoints} />}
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
