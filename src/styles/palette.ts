/** Text colors reach 4.5:1 on the three surfaces. The `…Fill` colors are for rings and bars only. */
export const DARK_PALETTE = {
  background: '#0A1214',
  surface: '#141F22',
  surfaceRaised: '#1D2B2F',
  border: '#24343A',
  textPrimary: '#EEF5F5',
  textSecondary: '#A3B4B7',
  textMuted: '#879A9E',
  accent: '#2FD9A8',
  onAccent: '#04201A',
  warning: '#FFC24D',
  danger: '#FF7A70',
  energy: '#FF8A5C',
  exercise: '#B6E35A',
  body: '#4CC9F0',
  heart: '#FF7391',
  sleep: '#9A9BFF',
  energyFill: '#FF8A5C',
  exerciseFill: '#B6E35A',
  bodyFill: '#4CC9F0',
  accentFill: '#2FD9A8',
  warningFill: '#FFC24D',
  heartFill: '#FF7391',
  backdrop: '#000000',
  switchThumb: '#FFFFFF'
}

export type Palette = typeof DARK_PALETTE

export type ColorName = keyof Palette

export const LIGHT_PALETTE: Palette = {
  background: '#F2F6F6',
  surface: '#FFFFFF',
  surfaceRaised: '#E7EEEE',
  border: '#D9E3E4',
  textPrimary: '#0E1B1E',
  textSecondary: '#46595D',
  textMuted: '#586B6F',
  accent: '#06765A',
  onAccent: '#FFFFFF',
  warning: '#8F5E00',
  danger: '#BD2F25',
  energy: '#B8430F',
  exercise: '#4A7306',
  body: '#066F94',
  heart: '#C22550',
  sleep: '#5050D2',
  energyFill: '#F2652E',
  exerciseFill: '#62A60A',
  bodyFill: '#0C9BD0',
  accentFill: '#0A9F7A',
  warningFill: '#D98200',
  heartFill: '#E23A68',
  backdrop: '#0E1B1E',
  switchThumb: '#FFFFFF'
}
