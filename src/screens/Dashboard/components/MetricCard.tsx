import {memo, type ReactElement} from 'react'
import {View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics'
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list'

import {InlineHealthError} from '@components/InlineHealthError'
import {Skeleton} from '@components/Skeleton'
import {Touchable} from '@components/Touchable'
import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {useMetricCard} from '@queries/dashboard/useMetricCard'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {describeCard, describeEarlierDay, joinCardValue} from '../cardText'
import {usePreviewPaging} from '../hooks/usePreviewPaging'
import {CardTitle} from './CardTitle'
import {CardValue} from './CardValue'
import {DayPreview} from './DayPreview'

interface Props {
  type: MetricType
  day: DayKey
  today: DayKey
  /** Moves the card by `offset` positions, for screen reader users who cannot drag. */
  onMove: (type: MetricType, offset: number) => void
}

export const MetricCard = memo(function MetricCard({type, day, today, onMove}: Props): ReactElement {
  const styles = useStyles()
  const localization = useLocalization()
  const {t} = localization
  const navigation = useNavigation()
  const startDrag = useReorderableDrag()
  const isDragged = useIsActive()
  const {data, error, isFetching, refetch} = useMetricCard(type, day)
  const paging = usePreviewPaging(day)
  const {selectedDay} = paging

  const subject = data && {type, data, day, today}
  const text =
    subject &&
    (selectedDay === day ? describeCard(subject, localization) : describeEarlierDay(selectedDay, subject, localization))
  const hasFailed = !data && error !== null
  const isStacked = useIsLargeText() || hasFailed
  const valueTestId = `metric-value-${type}`

  function beginDrag(): void {
    void impactAsync(ImpactFeedbackStyle.Medium)
    startDrag()
  }

  return (
    <View style={[styles.card, isStacked && styles.stackedCard, isDragged && styles.draggedCard]}>
      <Touchable
        testID={`metric-card-${type}`}
        accessibilityActions={[
          {name: 'moveUp', label: t('common.moveUp')},
          {name: 'moveDown', label: t('common.moveDown')}
        ]}
        onAccessibilityAction={event => onMove(type, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        onPress={() => navigation.navigate('MetricDetail', {type, day: selectedDay})}
        onLongPress={beginDrag}
        style={isStacked ? styles.stackedSummary : styles.summary}>
        <CardTitle type={type} isRefreshing={isFetching && data !== undefined} />
        {text && <CardValue text={text} variant="headlineSmall" isStale={error !== null} testID={valueTestId} />}
        {!data && !hasFailed && (
          <View style={styles.skeleton}>
            <Skeleton width={110} height={24} />
            <Skeleton width={140} height={12} />
          </View>
        )}
      </Touchable>
      {hasFailed && (
        <View style={styles.error}>
          <InlineHealthError error={error} onRetry={refetch} testID={valueTestId} />
        </View>
      )}
      {data && text && (
        <DayPreview
          type={type}
          data={data}
          paging={paging}
          valueText={`${localization.format.relativeDay(selectedDay, today)}: ${joinCardValue(text)}`}
        />
      )}
    </View>
  )
})

const useStyles = createStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    minHeight: 98,
    marginBottom: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.surface
  },
  stackedCard: {flexDirection: 'column'},
  draggedCard: {borderColor: colors.accent},
  summary: {flex: 1, gap: SPACING.xxs, paddingVertical: 13, paddingLeft: 15, paddingRight: SPACING.sm},
  stackedSummary: {paddingTop: 13, paddingHorizontal: 15},
  skeleton: {gap: SPACING.sm, paddingTop: SPACING.xs},
  error: {marginTop: -SPACING.xs, paddingHorizontal: 15, paddingBottom: SPACING.sm}
}))
