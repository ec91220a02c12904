import {createContext, useContext} from 'react'
import {StyleSheet} from 'react-native'

import type {AccentColor} from '@data/models/appearance'

import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palette'

export interface Theme {
  isDark: boolean
  colors: Palette
  /** Colors of rings and bars. The light theme's are brighter than its text colors. */
  fills: Record<AccentColor, string>
  /** Translucent backgrounds on which text of the same color keeps a contrast of 4.5:1. */
  tints: Record<AccentColor, string>
}

/** Zones 1 to 5. */
export const ZONE_COLORS: readonly AccentColor[] = ['body', 'accent', 'exercise', 'warning', 'heart']

/** Adds an alpha channel to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16)
  return color + alpha.padStart(2, '0')
}

function createTheme(colors: Palette, isDark: boolean): Theme {
  const fills = {
    accent: colors.accentFill,
    warning: colors.warningFill,
    danger: colors.danger,
    energy: colors.energyFill,
    exercise: colors.exerciseFill,
    body: colors.bodyFill,
    heart: colors.heartFill,
    sleep: colors.sleep
  }
  const tintOpacity = isDark ? 0.15 : 0.1
  const tints = Object.fromEntries(Object.entries(fills).map(([name, fill]) => [name, applyOpacity(fill, tintOpacity)]))
  return {isDark, colors, fills, tints: tints as Theme['tints']}
}

export const DARK_THEME = createTheme(DARK_PALETTE, true)
export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false)

export const ThemeContext = createContext(DARK_THEME)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME))
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
