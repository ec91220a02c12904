import type glyphs from '../../assets/icons.json'

export type IconName = keyof typeof glyphs

/** Palette entries that identify a metric family, a sport or a status. */
export type AccentColor = 'accent' | 'warning' | 'danger' | 'energy' | 'exercise' | 'body' | 'heart' | 'sleep'
