import {DARK_THEME, LIGHT_THEME} from '../theme'

const MIN_CONTRAST = 4.5
const SURFACES = ['background', 'surface', 'surfaceRaised']

function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.match(/[\da-f]{2}/gi).map(byte => parseInt(byte, 16) / 255)
  return {channels: [red, green, blue], alpha}
}

/** WCAG relative luminance of `color`, drawn over `backdrop` when it is translucent. */
function getLuminance(color, backdrop = color) {
  const {channels, alpha} = parseColor(color)
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + parseColor(backdrop).channels[index] * (1 - alpha))
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(textColor, color, backdrop) {
  const luminances = [getLuminance(textColor), getLuminance(color, backdrop)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME]
])('the %s theme', (_name, {colors, tints}) => {
  const accentNames = Object.keys(tints)

  test.each(SURFACES)('every text color is legible on %s', surface => {
    const textNames = ['textPrimary', 'textSecondary', 'textMuted', ...accentNames]
    expect(textNames.filter(name => getContrast(colors[name], colors[surface]) < MIN_CONTRAST)).toEqual([])
  })

  test.each(['background', 'surface'])('every accent is legible on its tint over %s', surface => {
    expect(accentNames.filter(name => getContrast(colors[name], tints[name], colors[surface]) < MIN_CONTRAST)).toEqual(
      []
    )
  })

  test("a filled button's label is legible", () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST)
  })
})
