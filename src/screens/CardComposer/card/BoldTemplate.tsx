import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {SPACING} from '@styles/layout'
import {applyOpacity, DARK_THEME, ThemeContext} from '@styles/theme'

import {CardOutline} from './CardArtwork'
import type {CardContent} from './CardContent'
import {CardHeader} from './CardHeader'
import {CardFigure, CardText} from './CardText'
import {CARD_CONTENT_WIDTH, CARD_PADDING, FIGURE_SIZES} from './layout'

const FOREGROUND_COLOR = DARK_THEME.colors.background
const MUTED_FOREGROUND_COLOR = applyOpacity(FOREGROUND_COLOR, 0.8)
const FIGURE_COLORS = {color: FOREGROUND_COLOR, unitColor: MUTED_FOREGROUND_COLOR}

/** A poster of the figures on the sport's color. */
export function BoldTemplate({content}: {content: CardContent}): ReactElement {
  const {activity, outline} = content
  const [headline, ...stats] = content.metrics
  return (
    <ThemeContext value={DARK_THEME}>
      <View testID="card-bold" style={[styles.card, {backgroundColor: DARK_THEME.fills[activity.color]}]}>
        <CardHeader
          content={content}
          colors={{
            title: FOREGROUND_COLOR,
            date: MUTED_FOREGROUND_COLOR,
            logo: FOREGROUND_COLOR,
            appName: FOREGROUND_COLOR
          }}
        />
        <View style={styles.artwork}>
          {outline.length > 0 ? (
            <CardOutline outline={outline} color={FOREGROUND_COLOR} strokeWidth={3.5} />
          ) : (
            <Icon name={activity.icon} color="background" size={92} />
          )}
        </View>
        <CardText variant="label" color={MUTED_FOREGROUND_COLOR} style={styles.headlineLabel}>
          {headline.label}
        </CardText>
        <CardFigure
          {...FIGURE_COLORS}
          quantity={headline.quantity}
          maxFontSize={FIGURE_SIZES.poster}
          maxWidth={CARD_CONTENT_WIDTH}
        />
        <View style={styles.rows}>
          {stats.map(({key, label, quantity}) => (
            <View key={key} style={styles.row}>
              <CardText variant="label" color={MUTED_FOREGROUND_COLOR}>
                {label}
              </CardText>
              <CardFigure
                {...FIGURE_COLORS}
                quantity={quantity}
                maxFontSize={FIGURE_SIZES.row}
                maxWidth={CARD_CONTENT_WIDTH / 2}
              />
            </View>
          ))}
        </View>
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  card: {flex: 1, padding: CARD_PADDING, paddingBottom: SPACING.lg},
  artwork: {flex: 1, width: '50%', alignSelf: 'flex-end', alignItems: 'flex-end', justifyContent: 'center'},
  headlineLabel: {marginBottom: -SPACING.sm},
  rows: {marginTop: SPACING.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    borderTopWidth: 1.5,
    borderTopColor: FOREGROUND_COLOR
  }
})
