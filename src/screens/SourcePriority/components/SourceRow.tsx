import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'
import {useReorderableDrag} from 'react-native-reorderable-list'

import {Card} from '@components/Card'
import {Icon} from '@components/Icon'
import {SwitchRow} from '@components/SwitchRow'
import {Touchable} from '@components/Touchable'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import type {SourceDetails} from '@queries/sources/useSourceDetails'
import {SPACING} from '@styles/layout'

const DRAG_DELAY_MS = 120

interface Props {
  source: SourceDetails
  index: number
  sourceCount: number
  onToggle: (isEnabled: boolean) => void
  onMove: (toIndex: number) => void
}

export function SourceRow({source, index, sourceCount, onToggle, onMove}: Props): ReactElement {
  const {t, format} = useLocalization()
  const today = useToday()
  const startDrag = useReorderableDrag()
  const isMovable = sourceCount > 1
  const moveActions = [
    ...(index > 0 ? [{name: 'moveUp', label: t('common.moveUp')}] : []),
    ...(index < sourceCount - 1 ? [{name: 'moveDown', label: t('common.moveDown')}] : [])
  ]

  return (
    <Card style={[styles.card, isMovable && styles.movableCard]}>
      {isMovable && (
        <Touchable
          testID={`source-handle-${source.id}`}
          aria-label={t('sources.reorderLabel', {name: source.name, position: index + 1, total: sourceCount})}
          accessibilityActions={moveActions}
          onAccessibilityAction={event => onMove(event.nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}>
          <Icon name="drag-horizontal-variant" size={22} color="textMuted" />
        </Touchable>
      )}
      <View style={styles.switch}>
        <SwitchRow
          testID={`source-switch-${source.id}`}
          title={source.name}
          subtitle={
            source.lastDataDay
              ? t('sources.lastData', {date: format.relativeDay(source.lastDataDay, today)})
              : t('sources.noRecentData')
          }
          isOn={source.isEnabled}
          onChange={onToggle}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, paddingVertical: 0, marginBottom: SPACING.sm},
  movableCard: {paddingLeft: 0},
  handle: {width: 54, alignItems: 'center', justifyContent: 'center'},
  switch: {flex: 1}
})
