import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export const useStyles = createStyles(({colors}) => ({
  container: {gap: 10},
  bar: {flexDirection: 'row', gap: SPACING.xxs, height: 14, marginBottom: SPACING.xxs},
  barPart: {flexBasis: 0, minWidth: 3, borderRadius: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm},
  wideTrack: {flex: 0, flexBasis: 'auto', width: '100%'},
  wrappingRow: {flexWrap: 'wrap'},
  name: {minWidth: 56},
  range: {minWidth: 54},
  track: {flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.surfaceRaised},
  fill: {height: '100%', minWidth: 6, borderRadius: RADIUS.full},
  duration: {minWidth: 52},
  share: {minWidth: 38}
}))
