import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export const useStyles = createStyles(({colors}) => ({
  month: {paddingBottom: SPACING.sm, paddingTop: SPACING.xs},
  entry: {backgroundColor: colors.surface, paddingHorizontal: SPACING.lg},
  firstEntry: {borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg},
  lastEntry: {borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg},
  footer: {paddingTop: SPACING.lg}
}))
