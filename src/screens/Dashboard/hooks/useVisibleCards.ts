import {useMemo} from 'react'
import {AccessibilityInfo} from 'react-native'
import {type ReorderableListReorderEvent, reorderItems} from 'react-native-reorderable-list'
import useLatestCallback from 'use-latest-callback'

import type {MetricType} from '@data/models/metric'
import {applyVisibleOrder} from '@domain/dashboard/cardOrder'
import {useCardOrder} from '@hooks/useCardOrder'
import {useLocalization} from '@i18n/localization'
import {updateConfig} from '@store/configSlice'
import {useAppSelector, useAppStore} from '@store/hooks'

interface VisibleCards {
  types: MetricType[]
  /** Saves the new order. Its identity survives a reorder, so that the cards that did not move do not render. */
  moveCard: (type: MetricType, offset: number) => void
  /** The list can call the handler of an earlier render, so this looks the indexes up in the latest order. */
  dropCard: (event: ReorderableListReorderEvent) => void
}

export function useVisibleCards(): VisibleCards {
  const store = useAppStore()
  const {t} = useLocalization()
  const cardOrder = useCardOrder()
  const hiddenCards = useAppSelector(state => state.config.hiddenCards)
  const types = useMemo(() => cardOrder.filter(type => !hiddenCards.includes(type)), [cardOrder, hiddenCards])

  const moveCard = useLatestCallback((type: MetricType, offset: number): void => {
    const fromIndex = types.indexOf(type)
    const toIndex = fromIndex + offset
    if (toIndex < 0 || toIndex >= types.length) return
    const visibleOrder = reorderItems(types, fromIndex, toIndex)
    store.dispatch(updateConfig({cardOrder: applyVisibleOrder(store.getState().config.cardOrder, visibleOrder)}))
    AccessibilityInfo.announceForAccessibility(
      t('dashboard.card.moved', {metric: t(`common.metric.${type}`), position: toIndex + 1, total: types.length})
    )
  })
  const dropCard = useLatestCallback(({from, to}: ReorderableListReorderEvent) => moveCard(types[from], to - from))

  return {types, moveCard, dropCard}
}
