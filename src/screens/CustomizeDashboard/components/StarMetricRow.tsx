import {type ReactElement, useState} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {OptionsSheet} from '@components/OptionsSheet'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {useStarMetric} from '@hooks/useStarMetric'
import {useLocalization} from '@i18n/localization'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch} from '@store/hooks'

export function StarMetricRow({types}: {types: MetricType[]}): ReactElement {
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
  const starMetric = useStarMetric()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const options = types.map(type => ({
    value: type,
    title: t(`common.metric.${type}`),
    icon: METRICS[type].icon,
    color: METRICS[type].color
  }))

  return (
    <>
      <ListCard>
        <ListRow
          isEmphasized
          testID="star-metric-row"
          icon="star"
          color={METRICS[starMetric].color}
          title={t(`common.metric.${starMetric}`)}
          subtitle={t('dashboard.customize.starHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <OptionsSheet
        isOpen={isSheetOpen}
        title={t('common.starMetric')}
        options={options}
        value={starMetric}
        onChange={type => dispatch(updateConfig({starMetric: type}))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
