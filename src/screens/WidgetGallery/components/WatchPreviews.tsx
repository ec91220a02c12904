import {View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {ActivityRings} from '@components/ActivityRings'
import {Gauge} from '@components/Gauge'
import {getReadinessColor} from '@components/readinessAppearance'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {WidgetSnapshot} from '@data/models/snapshot'
import {MAX_SCORE} from '@domain/readiness/readinessScore'
import {MISSING_VALUE} from '@i18n/format/quantity'
import {DARK_THEME, ThemeContext} from '@styles/theme'

import {useStyles} from '../index.styled'
import {PreviewRow, toQuantity} from './PreviewParts'

const GRAPHIC_SIZE = 100

/** The rows that fit on a watch before it scrolls. */
const VISIBLE_WORKOUT_COUNT = 2
const VISIBLE_VITAL_COUNT = 3

interface Props {
  snapshot: WidgetSnapshot
}

function WatchFrame({title, testID, children}: {title: string; testID: string; children: ReactNode}): ReactElement {
  const styles = useStyles()
  return (
    <View testID={testID} style={styles.watch}>
      <Text variant="labelMedium">{title}</Text>
      {children}
    </View>
  )
}

function WatchPages({snapshot: {rings, readiness, recentWorkouts, vitals, texts}}: Props): ReactElement {
  const styles = useStyles()
  const {score} = readiness
  return (
    <>
      <PreviewRow>
        <WatchFrame title={texts.today} testID="watch-today">
          <View style={styles.watchCenter}>
            {rings.length > 0 && <ActivityRings size={GRAPHIC_SIZE} fractions={rings.map(ring => ring.fraction)} />}
            <Text variant="bodySmall" color="textSecondary" align="center">
              {texts.steps}
            </Text>
          </View>
        </WatchFrame>
        <WatchFrame title={texts.readiness} testID="watch-readiness">
          <View style={styles.watchCenter}>
            <Gauge
              size={GRAPHIC_SIZE}
              fraction={(score ?? 0) / MAX_SCORE}
              color={score === undefined ? undefined : getReadinessColor(score)}>
              <Text variant="headlineLarge">{score ?? MISSING_VALUE}</Text>
            </Gauge>
            <Text variant="bodySmall" align="center" style={{color: readiness.color.dark}}>
              {readiness.label}
            </Text>
          </View>
        </WatchFrame>
      </PreviewRow>
      <PreviewRow>
        <WatchFrame title={texts.workouts} testID="watch-workouts">
          {recentWorkouts.length === 0 && (
            <View style={styles.watchCenter}>
              <Text variant="bodySmall" color="textSecondary" align="center">
                {texts.noWorkouts}
              </Text>
            </View>
          )}
          {recentWorkouts.slice(0, VISIBLE_WORKOUT_COUNT).map(({url, label, color, parts}) => (
            <View key={url} style={styles.watchCard}>
              <Text variant="bodySmall" style={{color: color.dark}}>
                {label}
              </Text>
              <ValueText variant="titleMedium" quantity={parts} />
            </View>
          ))}
        </WatchFrame>
        <WatchFrame title={texts.vitals} testID="watch-vitals">
          {vitals.slice(0, VISIBLE_VITAL_COUNT).map(({type, label, parts, color}) => (
            <View key={type}>
              <Text variant="bodySmall" style={{color: color.dark}}>
                {label}
              </Text>
              <ValueText variant="titleMedium" quantity={toQuantity(parts)} />
            </View>
          ))}
        </WatchFrame>
      </PreviewRow>
    </>
  )
}

/** A watch has no light appearance. */
export function WatchPreviews({snapshot}: Props): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <WatchPages snapshot={snapshot} />
    </ThemeContext>
  )
}
