import {RADIUS, SCREEN_MARGIN, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export const PLAN_HEIGHT = 66

export const useStyles = createStyles(({colors}) => ({
  header: {alignItems: 'flex-start', paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm},
  titles: {gap: SPACING.xxs},
  benefits: {gap: SPACING.sm, marginBottom: SPACING.sm},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  grow: {flex: 1},
  plans: {gap: SPACING.sm},
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: PLAN_HEIGHT,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.surface
  },
  selectedPlan: {borderColor: colors.accent},
  terms: {marginBottom: SPACING.xs},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly'}
}))
