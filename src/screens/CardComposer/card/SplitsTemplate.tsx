import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {IconTile} from '@components/IconTile'
import {RADIUS, SPACING} from '@styles/layout'
import {LIGHT_THEME, ThemeContext} from '@styles/theme'

import {ActivityEmblem, CardOutline} from './CardArtwork'
import type {CardBreakdown, CardContent} from './CardContent'
import {LabelledFigure, StatFooter} from './CardFigures'
import {CardHeader} from './CardHeader'
import {CardText} from './CardText'
import {CARD_CONTENT_WIDTH, CARD_PADDING, FIGURE_SIZES} from './layout'

const {colors, fills} = LIGHT_THEME
const THUMBNAIL_WIDTH = 88
const LABEL_WIDTHS = {splits: 44, zones: 72}

function BarTable({breakdown: {kind, labelHeading, valueHeading, bars}}: {breakdown: CardBreakdown}): ReactElement {
  return (
    <>
      <View style={styles.spacedRow}>
        <CardText variant="body" color={colors.textMuted}>
          {labelHeading}
        </CardText>
        <CardText variant="body" color={colors.textMuted}>
          {valueHeading}
        </CardText>
      </View>
      {bars.map(({label, value, lengthRatio, fill}, index) => (
        <View key={index} testID="card-bar" style={styles.barRow}>
          <CardText variant="body" color={colors.textSecondary} style={{width: LABEL_WIDTHS[kind]}}>
            {label}
          </CardText>
          <View style={styles.track}>
            <View style={[styles.bar, {width: `${lengthRatio * 100}%`, backgroundColor: fill}]} />
          </View>
          <CardText variant="strong" color={colors.textPrimary} style={styles.barValue}>
            {value}
          </CardText>
        </View>
      ))}
    </>
  )
}

/** A table of bars on a light background. */
export function SplitsTemplate({content}: {content: CardContent}): ReactElement {
  const {activity, outline, breakdown} = content
  const [headline, ...stats] = content.metrics
  return (
    <ThemeContext value={LIGHT_THEME}>
      <View testID="card-splits" style={styles.card}>
        <CardHeader
          content={content}
          colors={{
            title: colors[activity.color],
            date: colors.textSecondary,
            logo: colors.accent,
            appName: colors.textPrimary
          }}
        />
        <View style={styles.spacedRow}>
          <LabelledFigure
            metric={headline}
            maxFontSize={FIGURE_SIZES.headline}
            maxWidth={CARD_CONTENT_WIDTH - THUMBNAIL_WIDTH}
          />
          <View style={styles.thumbnail}>
            {outline.length > 0 ? (
              <CardOutline outline={outline} color={fills[activity.color]} strokeWidth={2.5} />
            ) : (
              breakdown && <IconTile icon={activity.icon} color={activity.color} size={56} />
            )}
          </View>
        </View>
        <View style={styles.table}>
          {breakdown ? <BarTable breakdown={breakdown} /> : <ActivityEmblem activity={activity} />}
        </View>
        <StatFooter metrics={stats} />
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: SPACING.sm, padding: CARD_PADDING, backgroundColor: colors.surface},
  spacedRow: {flexDirection: 'row', justifyContent: 'space-between'},
  thumbnail: {width: THUMBNAIL_WIDTH, alignItems: 'flex-end', justifyContent: 'center'},
  table: {flex: 1, justifyContent: 'center'},
  barRow: {flex: 1, flexDirection: 'row', alignItems: 'center', maxHeight: 44},
  track: {flex: 1, height: '62%'},
  bar: {height: '100%', borderRadius: RADIUS.xs / 2},
  barValue: {width: 52, textAlign: 'right'}
})
