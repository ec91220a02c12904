import type {TextStyle} from 'react-native'

import {FONT_FAMILY} from '@styles/typography'

/** A card is laid out at this size in points on every phone, and only its preview is scaled. */
export const CARD_SIZE = {width: 360, height: 450}
export const IMAGE_SIZE = {width: 1080, height: 1350}
export const CARD_PADDING = 24
export const CARD_CONTENT_WIDTH = CARD_SIZE.width - 2 * CARD_PADDING

/** The type scale of the image, which is independent of the app's. */
export const CARD_TEXT_STYLES = {
  title: {fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2},
  label: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 10,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase'
  },
  body: {fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16},
  strong: {fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16}
} satisfies Record<string, TextStyle>

export const FIGURE_SIZES = {stat: 19, row: 26, headline: 52, poster: 96}
