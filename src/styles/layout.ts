export const SPACING = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32}

export const RADIUS = {xs: 6, sm: 10, md: 14, lg: 20, full: 9999}

/** The smallest side of a control, in points. */
export const TOUCH_TARGET = 44

/** The horizontal margin of screen content. */
export const SCREEN_MARGIN = SPACING.lg

export const DURATION_MS = {transition: 200, fill: 500}
