import {View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement, ReactNode} from 'react'

import {ActivityRings} from '@components/ActivityRings'
import {IconTile} from '@components/IconTile'
import {RouteOutline} from '@components/RouteOutline'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {METRICS} from '@data/models/metricTable'
import type {SnapshotMetric, SnapshotWorkout, WidgetSnapshot} from '@data/models/snapshot'
import {decodeOutline} from '@domain/workouts/outline'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

import {useStyles, WIDGET_GRAPHIC_SIZE} from '../index.styled'
import {PreviewRow, toQuantity, WidgetFrame, WidgetMessage} from './PreviewParts'

const ROUTE_PADDING = {top: SPACING.xxs, right: SPACING.xxs, bottom: SPACING.xxs, left: SPACING.xxs}

/** A trend keeps its name and its change on one line, as in the widget. */
const MAX_TREND_FONT_SCALE = 1.3

interface Props {
  snapshot: WidgetSnapshot
}

interface SummaryProps {
  subject: SnapshotMetric | SnapshotWorkout
  updated: string
  /** The rings or the route. */
  children: ReactNode
}

function Summary({subject, updated, children}: SummaryProps): ReactElement {
  const styles = useStyles()
  const {isDark} = useTheme()
  return (
    <>
      <View style={styles.widgetHeader}>
        <Text variant="overline" style={{color: isDark ? subject.color.dark : subject.color.light}}>
          {subject.label}
        </Text>
        {children}
      </View>
      <View>
        <ValueText quantity={toQuantity(subject.parts)} />
        {subject.caption && (
          <Text variant="labelSmall" color="textSecondary">
            {subject.caption}
          </Text>
        )}
        <Text variant="labelSmall" color="textMuted">
          {updated}
        </Text>
      </View>
    </>
  )
}

function LastWorkout({snapshot: {isPro, lastWorkout, texts}}: Props): ReactElement {
  const styles = useStyles()
  const {isDark} = useTheme()
  if (!isPro) return <WidgetMessage icon="lock" title={texts.lastWorkout} message={texts.locked} />
  if (!lastWorkout) return <WidgetMessage icon="run" title={texts.lastWorkout} message={texts.noWorkouts} />

  const color = isDark ? lastWorkout.color.dark : lastWorkout.color.light
  const lines = decodeOutline(lastWorkout.routeOutline).map(coordinates => ({coordinates, color}))
  return (
    <Summary subject={lastWorkout} updated={texts.updated}>
      {lines.length > 0 && (
        <View style={styles.route}>
          <RouteOutline lines={lines} padding={ROUTE_PADDING} strokeWidth={2.5} />
        </View>
      )}
    </Summary>
  )
}

function Trends({snapshot: {isPro, trends, texts}}: Props): ReactElement {
  const styles = useStyles()
  if (!isPro) return <WidgetMessage icon="lock" title={texts.trends} message={texts.locked} />
  if (trends.length === 0) return <WidgetMessage icon="trending-up" title={texts.trends} message={texts.noTrends} />
  return (
    <View style={styles.trends}>
      <View style={styles.widgetHeader}>
        <Text variant="overline">{texts.trends}</Text>
        <Text variant="labelSmall" color="textMuted">
          {texts.updated}
        </Text>
      </View>
      {trends.map(({type, label, changeText, sentence}) => (
        <View key={type} accessible accessibilityLabel={sentence} style={styles.trend}>
          <IconTile icon={METRICS[type].icon} color={METRICS[type].color} size={30} />
          <Text maxFontSizeMultiplier={MAX_TREND_FONT_SCALE} style={styles.grow}>
            {label}
          </Text>
          <Text maxFontSizeMultiplier={MAX_TREND_FONT_SCALE} weight="bold">
            {changeText}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function WidgetPreviews({snapshot}: Props): ReactElement {
  const navigation = useNavigation()
  const {isPro, star, rings, texts} = snapshot
  const onUnlock = isPro ? undefined : () => navigation.navigate('Paywall')
  return (
    <>
      <PreviewRow>
        <WidgetFrame name={texts.today} testID="widget-today">
          <Summary subject={star} updated={texts.updated}>
            <ActivityRings size={WIDGET_GRAPHIC_SIZE} fractions={rings.map(ring => ring.fraction)} />
          </Summary>
        </WidgetFrame>
        <WidgetFrame name={texts.lastWorkout} testID="widget-last-workout" onUnlock={onUnlock}>
          <LastWorkout snapshot={snapshot} />
        </WidgetFrame>
      </PreviewRow>
      <PreviewRow>
        <WidgetFrame name={texts.trends} testID="widget-trends" onUnlock={onUnlock}>
          <Trends snapshot={snapshot} />
        </WidgetFrame>
      </PreviewRow>
    </>
  )
}
