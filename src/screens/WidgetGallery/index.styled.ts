import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export const WIDGET_HEIGHT = 160
export const WIDGET_GRAPHIC_SIZE = 54
export const WATCH_HEIGHT = 196
export const WATCH_RADIUS = 36

export const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {gap: SPACING.md},
  cell: {flexGrow: 1, flexShrink: 1, gap: SPACING.sm},
  rowCell: {flex: 1},
  widget: {flexGrow: 1, minHeight: WIDGET_HEIGHT, padding: 14, gap: SPACING.sm, justifyContent: 'space-between'},
  name: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignItems: 'center', gap: SPACING.xs},
  widgetHeader: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs},
  route: {width: WIDGET_GRAPHIC_SIZE, height: WIDGET_GRAPHIC_SIZE},
  trend: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  trends: {flexGrow: 1, gap: SPACING.sm},
  grow: {flex: 1},
  watch: {
    flexGrow: 1,
    minHeight: WATCH_HEIGHT,
    padding: SPACING.lg,
    gap: SPACING.xs,
    borderRadius: WATCH_RADIUS,
    borderWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.backdrop
  },
  watchCenter: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  watchCard: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface
  }
}))
