import {memo, type ReactElement} from 'react'
import {View} from 'react-native'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {RADIUS, SPACING} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

import type {RouteMarkerItem} from '../index.util'

/** Every marker is centred in a square of this side. */
export const MARKER_SIZE = 36

const FINISH_ICON_SIZE = 13

export const RouteMarker = memo(function RouteMarker({
  kind,
  label
}: Pick<RouteMarkerItem, 'kind' | 'label'>): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      <View style={[styles.circle, styles[kind]]}>
        {kind === 'distance' && (
          <Text variant="labelSmall" weight="semiBold" allowFontScaling={false}>
            {label}
          </Text>
        )}
        {kind === 'finish' && <Icon name="flag-checkered" size={FINISH_ICON_SIZE} color="background" />}
        {kind === 'cursor' && <View style={styles.cursorDot} />}
      </View>
    </View>
  )
})

const useStyles = createStyles(({colors}) => ({
  frame: {width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center'},
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full},
  distance: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xxs,
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border
  },
  start: {width: 14, height: 14, backgroundColor: colors.background, borderWidth: 3, borderColor: colors.textPrimary},
  finish: {width: 24, height: 24, backgroundColor: colors.textPrimary, borderWidth: 2, borderColor: colors.background},
  cursor: {width: 30, height: 30, backgroundColor: applyOpacity(colors.textPrimary, 0.22)},
  cursorDot: {width: 13, height: 13, borderRadius: RADIUS.full, backgroundColor: colors.textPrimary}
}))
