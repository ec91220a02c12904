import {type ReactElement, useCallback, useDeferredValue, useMemo, useState} from 'react'
import {Gesture} from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import {scheduleOnRN} from 'react-native-worklets'

import {Disclaimer} from '@components/Disclaimer'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {useScreenContentStyle} from '@components/Screen'
import {METRIC_TYPES, type MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'

import {useVisibleCards} from '../hooks/useVisibleCards'
import {MetricCard} from './MetricCard'
import {NoCardsView} from './NoCardsView'
import {Overview} from './Overview'

/** Just over a card's long-press delay, so that scrolling, pull to refresh and preview swipes keep their touches. */
const DRAG_DELAY_MS = 520

/** The overview leaves room for at most this many cards. The others follow in a background render. */
const INITIAL_CARD_COUNT = 2

interface Props {
  day: DayKey
  today: DayKey
}

export function CardList({day, today}: Props): ReactElement {
  const {types, moveCard, dropCard} = useVisibleCards()
  const isInitialRender = useDeferredValue(false, true)
  const contentStyle = useScreenContentStyle()
  const [isDragging, setIsDragging] = useState(false)
  const dragGesture = useMemo(() => Gesture.Pan().withTestId('card-drag').activateAfterLongPress(DRAG_DELAY_MS), [])

  const startDrag = useCallback(() => {
    'worklet'
    scheduleOnRN(setIsDragging, true)
  }, [])

  const endDrag = useCallback(() => {
    'worklet'
    scheduleOnRN(setIsDragging, false)
  }, [])

  const renderCard = useCallback(
    ({item}: {item: MetricType}) => <MetricCard type={item} day={day} today={today} onMove={moveCard} />,
    [day, today, moveCard]
  )

  return (
    <ReorderableList
      testID="dashboard-list"
      shouldUpdateActiveItem
      data={isInitialRender ? types.slice(0, INITIAL_CARD_COUNT) : types}
      keyExtractor={type => type}
      renderItem={renderCard}
      initialNumToRender={METRIC_TYPES.length}
      panGesture={dragGesture}
      onDragStart={startDrag}
      onDragEnd={endDrag}
      onReorder={dropCard}
      refreshControl={<HealthRefreshControl enabled={!isDragging} />}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={<Overview day={day} today={today} />}
      ListEmptyComponent={NoCardsView}
      ListFooterComponent={Disclaimer}
    />
  )
}
