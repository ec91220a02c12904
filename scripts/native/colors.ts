import {type ColorName, DARK_PALETTE, LIGHT_PALETTE, type Palette} from '@styles/palette'

import {
  createNotice,
  type GeneratedFiles,
  renderAndroidResources,
  SHARED_ANDROID_DIRECTORY,
  toAndroidResourceName
} from './rendering'

const SOURCE = 'src/styles/palette.ts'
const SHARED_COLORS: ColorName[] = ['surface', 'textPrimary', 'textSecondary', 'textMuted', 'accent', 'warning']
/** For the icon tiles and the images in the widget picker. */
const ANDROID_COLORS: ColorName[] = ['surfaceRaised', 'border', 'energy', 'exercise', 'body', 'heart', 'sleep']

function renderSwiftPalette(): string {
  const constants = SHARED_COLORS.map(
    name => `  static let ${name} = SnapshotColor(dark: "${DARK_PALETTE[name]}", light: "${LIGHT_PALETTE[name]}")`
  )
  return [`// ${createNotice(SOURCE)}`, '', 'enum Palette {', ...constants, '}', ''].join('\n')
}

function renderAndroidColors(palette: Palette): string {
  const elements = [...SHARED_COLORS, ...ANDROID_COLORS].map(
    name => `<color name="${toAndroidResourceName(name)}">${palette[name]}</color>`
  )
  return renderAndroidResources(SOURCE, elements)
}

export function generateColorFiles(): GeneratedFiles {
  return {
    'targets/_shared/Palette.swift': renderSwiftPalette(),
    [`${SHARED_ANDROID_DIRECTORY}/res/values/colors.xml`]: renderAndroidColors(LIGHT_PALETTE),
    [`${SHARED_ANDROID_DIRECTORY}/res/values-night/colors.xml`]: renderAndroidColors(DARK_PALETTE),
    [`${SHARED_ANDROID_DIRECTORY}/res/values-watch/colors.xml`]: renderAndroidColors(DARK_PALETTE)
  }
}
