import {type ReactElement, useState} from 'react'

import {IconButton} from '@components/IconButton'
import {showNotice} from '@components/Notice/showNotice'
import {DEFAULT_CONFIG} from '@data/models/config'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {useStarMetric} from '@hooks/useStarMetric'
import {useLocalization} from '@i18n/localization'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch} from '@store/hooks'

/** The dashboard always has a Star Metric, so turning this one off restores the previous one or the default. */
export function StarButton({type}: {type: MetricType}): ReactElement {
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
  const starMetric = useStarMetric()
  const [previousStarMetric, setPreviousStarMetric] = useState(DEFAULT_CONFIG.starMetric)
  const isStar = starMetric === type

  function toggleStar(): void {
    const nextStarMetric = isStar ? previousStarMetric : type
    if (nextStarMetric === starMetric) {
      showNotice({tone: 'info', title: t('metrics.star.current'), detail: t('metrics.star.changeHint')})
      return
    }
    if (!isStar) setPreviousStarMetric(starMetric)
    dispatch(updateConfig({starMetric: nextStarMetric}))
    showNotice({tone: 'success', title: t('metrics.star.changed', {metric: t(`common.metric.${nextStarMetric}`)})})
  }

  return (
    <IconButton
      testID="star-toggle"
      icon={isStar ? 'star' : 'star-outline'}
      color={isStar ? METRICS[type].color : 'textPrimary'}
      label={t('common.starMetric')}
      isSelected={isStar}
      onPress={toggleStar}
    />
  )
}
