import {type ReactElement, useDeferredValue, useMemo, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Badge} from '@components/Badge'
import {Button} from '@components/Button'
import {Card} from '@components/Card'
import {SectionHeader} from '@components/SectionHeader'
import type {WorkoutDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'
import {ACTIVITIES} from '@data/models/activityTable'
import {isNegativeSplit, type Split} from '@domain/workouts/splits'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'
import {SPACING} from '@styles/layout'

import {createSplitTable} from '../splitRows'
import {SplitColumns} from './SplitColumns'
import {SplitRow} from './SplitRow'

/** A marathon fits on the first page. */
const PAGE_SIZE = 50
const MIN_TABLE_WIDTH = 285

interface Props {
  details: WorkoutDetails
  splits: Split[]
  selectedSplit: Split | undefined
  drawing: WorkoutDrawing | null
  onPressSplit: (split: Split) => void
}

export function SplitsSection({details, splits, selectedSplit, drawing, onPressSplit}: Props): ReactElement {
  const {activityType} = details.workout
  const {distance} = details.analysis
  const localization = useLocalization()
  const {t} = localization
  const isStacked = useIsNarrow(MIN_TABLE_WIDTH)
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  // The rows are below the first screenful, and a long workout's would delay it.
  const renderedCount = useDeferredValue(visibleCount, 0)
  const {header, rows} = useMemo(
    () => createSplitTable(splits, activityType, localization),
    [splits, activityType, localization]
  )
  const nextPageCount = Math.min(rows.length - visibleCount, PAGE_SIZE)

  return (
    <>
      <SectionHeader title={t('workoutDetail.splits.title')}>
        {splits.length > 1 && distance && isNegativeSplit(distance) && (
          <Badge label={t('workoutDetail.splits.negative')} color="accent" />
        )}
      </SectionHeader>
      <Card style={styles.card}>
        {!isStacked && (
          <View aria-hidden style={styles.header}>
            <SplitColumns cells={header} isHeader />
          </View>
        )}
        {rows.slice(0, renderedCount).map(row => (
          <SplitRow
            key={row.number}
            row={row}
            color={ACTIVITIES[activityType].color}
            isSelected={row.split === selectedSplit}
            isStacked={isStacked}
            preview={row.split === selectedSplit ? drawing : null}
            onPress={onPressSplit}
          />
        ))}
        {nextPageCount > 0 && (
          <Button
            variant="plain"
            label={t('workoutDetail.splits.showMore', {count: nextPageCount})}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: {padding: SPACING.sm, gap: 0},
  header: {paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs}
})
