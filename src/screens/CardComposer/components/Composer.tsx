import {type ReactElement, useMemo, useState} from 'react'

import {Button} from '@components/Button'
import {ListCard} from '@components/ListCard'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SegmentedControl} from '@components/SegmentedControl'
import {SwitchRow} from '@components/SwitchRow'
import {ACTIVITIES} from '@data/models/activityTable'
import {toDayKey} from '@domain/time/days'
import {decodeOutline, encodeOutline} from '@domain/workouts/outline'
import {useWorkoutMetrics} from '@hooks/useWorkoutMetrics'
import {joinQuantity} from '@i18n/format/quantity'
import type {WorkoutMetricKey} from '@i18n/format/workoutMetrics'
import {useLocalization} from '@i18n/localization'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'

import {BoldTemplate} from '../card/BoldTemplate'
import type {CardContent} from '../card/CardContent'
import {RouteTemplate} from '../card/RouteTemplate'
import {SplitsTemplate} from '../card/SplitsTemplate'
import {useBreakdown} from '../hooks/useBreakdown'
import {useShareCard} from '../hooks/useShareCard'
import {CardPreview} from './CardPreview'
import {MAX_METRIC_COUNT, MetricPicker} from './MetricPicker'

const TEMPLATES = {route: RouteTemplate, bold: BoldTemplate, splits: SplitsTemplate}

type TemplateName = keyof typeof TEMPLATES

const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[]

export function Composer({details}: {details: WorkoutDetails}): ReactElement {
  const {workout} = details
  const {route} = details.analysis
  const {t, format} = useLocalization()
  const metrics = useWorkoutMetrics(details)
  const breakdown = useBreakdown(details)
  const outline = useMemo(() => (route ? decodeOutline(encodeOutline(route.track)) : []), [route])
  const {cardRef, isSharing, shareCard} = useShareCard(workout)

  const [templateName, setTemplateName] = useState<TemplateName>(outline.length > 0 ? 'route' : 'bold')
  const [chosenKeys, setChosenKeys] = useState<WorkoutMetricKey[]>([])
  const [includesMap, setIncludesMap] = useState(true)

  // A refresh can remove a chosen metric. Without any, the first four apply.
  const chosenMetrics = metrics.filter(({key}) => chosenKeys.includes(key))
  const selectedMetrics = (chosenMetrics.length > 0 ? chosenMetrics : metrics).slice(0, MAX_METRIC_COUNT)
  const Template = TEMPLATES[templateName]
  const content: CardContent = {
    title: format.workoutTitle(workout),
    date: format.date(toDayKey(workout.start), 'dayMonthYear'),
    activity: ACTIVITIES[workout.activityType],
    metrics: selectedMetrics,
    outline: includesMap ? outline : [],
    breakdown
  }
  const metricLabels = selectedMetrics.map(({label, quantity}) => `${label} ${joinQuantity(quantity)}`)

  return (
    <Screen
      header={<ScreenHeader title={t('workoutDetail.shareCard')} />}
      footer={
        <Button
          testID="card-share"
          icon="export-variant"
          label={t('workouts.card.share')}
          isBusy={isSharing}
          onPress={shareCard}
        />
      }>
      <CardPreview cardRef={cardRef} accessibilityLabel={[content.title, content.date, ...metricLabels].join(', ')}>
        <Template content={content} />
      </CardPreview>
      <SegmentedControl
        options={TEMPLATE_NAMES.map(value => ({value, label: t(`workouts.card.template.${value}`)}))}
        value={templateName}
        onChange={setTemplateName}
      />
      <MetricPicker metrics={metrics} selectedKeys={selectedMetrics.map(({key}) => key)} onChange={setChosenKeys} />
      {outline.length > 0 && (
        <ListCard>
          <SwitchRow
            testID="card-map"
            title={t('workouts.card.includeMap')}
            subtitle={t('workouts.card.includeMapDetail')}
            isOn={includesMap}
            onChange={setIncludesMap}
          />
        </ListCard>
      )}
    </Screen>
  )
}
