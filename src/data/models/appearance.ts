import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

/** Palette entries that identify a metric family, a sport or a status. */
export type AccentColor = 'accent' | 'warning' | 'danger' | 'energy' | 'exercise' | 'body' | 'heart' | 'sleep'
