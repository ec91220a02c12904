import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Glow} from '@components/Glow'
import {SPACING} from '@styles/layout'
import {DARK_THEME, ThemeContext} from '@styles/theme'

import {ActivityEmblem, CardOutline} from './CardArtwork'
import type {CardContent} from './CardContent'
import {LabelledFigure, StatFooter} from './CardFigures'
import {CardHeader} from './CardHeader'
import {CARD_CONTENT_WIDTH, CARD_PADDING, FIGURE_SIZES} from './layout'

const {colors} = DARK_THEME

/** The route, large on a dark background. */
export function RouteTemplate({content}: {content: CardContent}): ReactElement {
  const {activity, outline} = content
  const [headline, ...stats] = content.metrics
  const color = colors[activity.color]
  return (
    <ThemeContext value={DARK_THEME}>
      <View testID="card-route" style={styles.card}>
        <Glow color={activity.color} center={{x: 0.85, y: 0.1}} radius={0.9} />
        <CardHeader
          content={content}
          colors={{title: color, date: colors.textSecondary, logo: colors.accent, appName: colors.textPrimary}}
        />
        <View style={styles.artwork}>
          {outline.length > 0 ? (
            <CardOutline outline={outline} color={color} strokeWidth={4} />
          ) : (
            <ActivityEmblem activity={activity} />
          )}
        </View>
        <LabelledFigure metric={headline} maxFontSize={FIGURE_SIZES.headline} maxWidth={CARD_CONTENT_WIDTH} />
        <StatFooter metrics={stats} />
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: SPACING.xs, padding: CARD_PADDING, backgroundColor: colors.surface},
  artwork: {flex: 1, margin: SPACING.md}
})
