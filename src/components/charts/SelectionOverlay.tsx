import {View} from 'react-native'
import type {ReactElement} from 'react'

import {createStyles} from '@styles/theme'

import {DIMMED_BAR_OPACITY, hasHighlightedBar, listBarParts} from './geometry/bars'
import {getLineColorAt} from './geometry/lines'
import {getIndexX, type Plot} from './geometry/plot'
import {type ChartSelection, useSelectedIndex} from './selection'
import type {ChartLayer} from './types'

const MARKER_SIZE = 13

interface MarkerProps {
  layer: ChartLayer
  plot: Plot
  selectedIndex: number | null
}

function LayerMarker({layer, plot, selectedIndex}: MarkerProps): ReactElement | ReactElement[] | null {
  const styles = useStyles()
  const index = selectedIndex ?? ('highlightedIndex' in layer ? layer.highlightedIndex : null) ?? null
  if (index === null) return null

  if (layer.kind === 'bars' || layer.kind === 'rangeBars') {
    return listBarParts(layer, plot, index).map(({x, y, width, height, radius, color}, partIndex) => (
      <View
        key={partIndex}
        style={[styles.bar, {left: x, top: y, width, height, borderRadius: radius, backgroundColor: color}]}
      />
    ))
  }

  if (layer.kind !== 'line' && layer.kind !== 'dots') return null
  const value = layer.values[index] ?? null
  if (value === null) return null
  const position = {left: getIndexX(plot, index), top: plot.yScale(value)}
  return <View style={[styles.marker, position, {backgroundColor: getLineColorAt(layer, value)}]} />
}

interface Props {
  layers: ChartLayer[]
  plot: Plot
  selection: ChartSelection
}

/** The cursor, the markers and the full-strength bar, as plain views above the SVG, which a scrub leaves untouched. */
export function SelectionOverlay({layers, plot, selection}: Props): ReactElement {
  const styles = useStyles()
  const index = useSelectedIndex(selection)
  const selectedIndex = index !== null && index < plot.xValues.length ? index : null
  const hasUndimmedBars = layers.some(
    layer => (layer.kind === 'bars' || layer.kind === 'rangeBars') && !hasHighlightedBar(layer)
  )
  return (
    <>
      {selectedIndex !== null && hasUndimmedBars && <View style={[styles.scrim, {width: plot.width}]} />}
      {selectedIndex !== null && <View style={[styles.cursor, {left: getIndexX(plot, selectedIndex)}]} />}
      {layers.map((layer, layerIndex) => (
        <LayerMarker key={layerIndex} layer={layer} plot={plot} selectedIndex={selectedIndex} />
      ))}
    </>
  )
}

const useStyles = createStyles(({colors}) => ({
  cursor: {position: 'absolute', top: 0, bottom: 0, width: 1, marginLeft: -0.5, backgroundColor: colors.textSecondary},
  scrim: {position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surface, opacity: 1 - DIMMED_BAR_OPACITY},
  bar: {position: 'absolute'},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface
  }
}))
