import {View} from 'react-native'
import type {ReactElement} from 'react'

import type {WorkoutMetric} from '@i18n/format/workoutMetrics'
import {SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

import {CardFigure, CardText} from './CardText'
import {FIGURE_SIZES} from './layout'

const STAT_WIDTH = 92

interface LabelledFigureProps {
  metric: WorkoutMetric
  maxFontSize: number
  maxWidth: number
}

export function LabelledFigure({metric, ...sizeProps}: LabelledFigureProps): ReactElement {
  const {colors} = useTheme()
  return (
    <View>
      <CardText variant="label" color={colors.textMuted}>
        {metric.label}
      </CardText>
      <CardFigure {...sizeProps} quantity={metric.quantity} color={colors.textPrimary} unitColor={colors.textMuted} />
    </View>
  )
}

/** Up to three figures in columns under a rule. */
export function StatFooter({metrics}: {metrics: WorkoutMetric[]}): ReactElement | null {
  const styles = useStyles()
  if (metrics.length === 0) return null
  return (
    <View style={styles.footer}>
      {metrics.map((metric, index) => (
        <View key={metric.key} style={[styles.stat, index > 0 && styles.laterStat]}>
          <LabelledFigure metric={metric} maxFontSize={FIGURE_SIZES.stat} maxWidth={STAT_WIDTH} />
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  footer: {flexDirection: 'row', paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border},
  stat: {flexGrow: 1},
  laterStat: {paddingLeft: SPACING.md, borderLeftWidth: 1, borderLeftColor: colors.border}
}))
