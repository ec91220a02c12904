import {StyleSheet} from 'react-native'

import {RADIUS, SPACING, TOUCH_TARGET} from '@styles/layout'
import {createStyles} from '@styles/theme'

export const useStyles = createStyles(({colors}) => ({
  card: {gap: SPACING.sm, paddingTop: SPACING.xxl, borderWidth: 1.5, borderColor: colors.surface},
  invalidCard: {borderColor: colors.danger},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 56},
  amounts: {flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm},
  amount: {
    flexDirection: 'row',
    alignItems: 'baseline',
    flexShrink: 1,
    gap: 6,
    minWidth: TOUCH_TARGET,
    paddingVertical: SPACING.xs
  },
  sizingText: {opacity: 0, flexShrink: 1},
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    fontVariant: ['tabular-nums']
  },
  stepButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised
  },
  units: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm}
}))
