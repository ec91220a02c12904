import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'
import {GestureDetector} from 'react-native-gesture-handler'
import Svg, {Line} from 'react-native-svg'

import {Text} from '@components/Text'
import {useViewSize} from '@hooks/useViewSize'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

import {AdjustableArea} from './AdjustableArea'
import {AxisLabels, useAxisLabelSize} from './AxisLabels'
import {listSelectableIndexes} from './geometry/layerValues'
import {createChartLayout, findIndexAtX} from './geometry/plot'
import {Layer} from './layers/Layer'
import {createScrubGesture} from './scrubGesture'
import type {ChartSelection} from './selection'
import {SelectionOverlay} from './SelectionOverlay'
import type {ChartLayer, XAxis, YAxis} from './types'

interface Props {
  /** Includes the x labels. */
  height?: number
  xAxis: XAxis
  yAxis: YAxis
  /** Drawn in order, so the last one is on top. */
  layers: ChartLayer[]
  selection: ChartSelection
  /** What a screen reader says about the whole chart. */
  accessibilityLabel: string
  /** What a screen reader says about one index with data. */
  describeIndex: (index: number) => string
  testID?: string
}

export function Chart({
  height = 180,
  xAxis,
  yAxis,
  layers,
  selection,
  testID = 'chart',
  ...props
}: Props): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const styles = useStyles()
  const {size, onLayout} = useViewSize()
  const width = size?.width ?? 0
  const {fontSize, lineHeight} = useAxisLabelSize()

  const selectableIndexes = listSelectableIndexes(layers, xAxis)
  const hasData = selectableIndexes.length > 0
  const layout = createChartLayout({
    width,
    height: height - lineHeight,
    fontSize,
    xAxis,
    yAxis: hasData ? yAxis : {formatTick: () => ''},
    layers: hasData ? layers : []
  })
  const {plot} = layout
  const findIndex = (x: number): number | null => (hasData ? findIndexAtX(plot, layers, selectableIndexes, x) : null)

  return (
    <GestureDetector gesture={createScrubGesture(selection, findIndex, testID)} touchAction="pan-y">
      <View testID={testID} style={{height}} onLayout={onLayout} collapsable={false}>
        {width > 0 && (
          <View style={styles.drawing} aria-hidden>
            <View style={{height: plot.height}}>
              <Svg width={plot.width} height={plot.height}>
                {layout.yLabels.map(({y}, index) => (
                  <Line key={index} x1={0} x2={plot.width} y1={y} y2={y} stroke={colors.border} />
                ))}
                {hasData && layers.map((layer, index) => <Layer key={index} layer={layer} plot={plot} />)}
              </Svg>
              {hasData && <SelectionOverlay layers={layers} plot={plot} selection={selection} />}
            </View>
            <AxisLabels layout={layout} />
          </View>
        )}
        {hasData ? (
          <AdjustableArea selection={selection} selectableIndexes={selectableIndexes} {...props} />
        ) : (
          <View style={[styles.emptyArea, {height: plot.height}]}>
            <Text variant="bodyMedium" color="textMuted" align="center" style={styles.emptyText}>
              {t('charts.noData')}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const useStyles = createStyles(({colors}) => ({
  drawing: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  emptyArea: {alignItems: 'center', justifyContent: 'center'},
  emptyText: {paddingHorizontal: SPACING.md, borderRadius: RADIUS.xs, backgroundColor: colors.surface}
}))
