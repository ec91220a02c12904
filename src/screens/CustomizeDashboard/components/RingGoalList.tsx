import {type ReactElement, useState} from 'react'

import {RING_COLORS} from '@components/ActivityRings'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {Sheet} from '@components/Sheet'
import type {RingGoals} from '@data/models/access'
import {METRICS} from '@data/models/metricTable'
import {listRingTypes} from '@domain/dashboard/ringTypes'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useHealthProfile} from '@queries/core/useHealthProfile'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'

import {RingGoalForm} from './RingGoalForm'

/** A goal that the health store has is shown as it is. The others can be changed here. */
export function RingGoalList(): ReactElement {
  const {t, format} = useLocalization()
  const dispatch = useAppDispatch()
  const ringGoals = useAppSelector(state => state.config.ringGoals)
  const storeGoals = useHealthProfile().data?.ringGoals ?? {}
  const types = listRingTypes(useAccessStatus().data?.unsupportedTypes ?? [])
  const [editedType, setEditedType] = useState<keyof RingGoals | null>(null)

  function saveGoal(type: keyof RingGoals, goal: number): void {
    dispatch(updateConfig({ringGoals: {...ringGoals, [type]: goal}}))
    setEditedType(null)
  }

  return (
    <>
      <ListCard>
        {types.map((type, index) => (
          <ListRow
            key={type}
            testID={`ring-goal-${type}`}
            icon={METRICS[type].icon}
            color={RING_COLORS[index]}
            title={t(`common.ring.${type}`)}
            subtitle={storeGoals[type] ? t('dashboard.customize.storeGoal') : undefined}
            value={joinQuantity(format.metric(type, storeGoals[type] ?? ringGoals[type]))}
            onPress={storeGoals[type] ? undefined : () => setEditedType(type)}
          />
        ))}
      </ListCard>
      {editedType && (
        <Sheet isOpen title={t(`common.ring.${editedType}`)} onClose={() => setEditedType(null)}>
          <RingGoalForm type={editedType} goal={ringGoals[editedType]} onSave={goal => saveGoal(editedType, goal)} />
        </Sheet>
      )}
    </>
  )
}
