import {StyleSheet, useWindowDimensions} from 'react-native'
import type {ReactElement} from 'react'

import {Text, type TextProps} from '@components/Text'
import {TEXT_STYLES} from '@styles/typography'

import type {ChartLayout} from './geometry/plot'

/** Larger labels would leave too little width for the plot. The readout and the screen reader give the same values. */
const MAX_FONT_SCALE = 1.3

export function useAxisLabelSize(): {fontSize: number; lineHeight: number} {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
  const {fontSize = 0, lineHeight = 0} = TEXT_STYLES.labelSmall
  return {fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale}
}

function AxisLabel({style, ...props}: TextProps): ReactElement {
  return (
    <Text
      variant="labelSmall"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, style]}
      {...props}
    />
  )
}

export function AxisLabels({layout: {xLabels, yLabels}}: {layout: ChartLayout}): ReactElement {
  const {lineHeight} = useAxisLabelSize()
  return (
    <>
      {yLabels.map(({text, y}, index) => (
        <AxisLabel key={index} style={{right: 0, top: y - lineHeight / 2}}>
          {text}
        </AxisLabel>
      ))}
      {xLabels.map(({text, left, width}, index) => (
        <AxisLabel key={index} align="center" style={{left, width, bottom: 0}}>
          {text}
        </AxisLabel>
      ))}
    </>
  )
}

const styles = StyleSheet.create({label: {position: 'absolute'}})
