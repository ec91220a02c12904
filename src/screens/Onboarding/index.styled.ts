import {StyleSheet, useWindowDimensions} from 'react-native'

import {SPACING} from '@styles/layout'

/** Smaller on a short phone, so that the statements stay above the button. */
export function useEmblemSize(): number {
  return useWindowDimensions().height < 700 ? 112 : 184
}

export const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.md},
  emblem: {marginBottom: SPACING.lg},
  logo: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'},
  statements: {gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xl},
  statement: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  statementText: {gap: 0}
})
