import {View} from 'react-native'
import type {ReactElement} from 'react'
import Animated, {useReducedMotion} from 'react-native-reanimated'

import {ListRow, type ListRowProps} from '@components/ListRow'
import {DURATION_MS, RADIUS} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

const THUMB_SIZE = 24
const THUMB_TRAVEL = 20
const TRACK_PADDING = 3

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color' | 'disabled' | 'testID'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so that its target and its label include the title. The track only shows its state. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  const styles = useStyles()
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.transition
  return (
    <ListRow
      {...rowProps}
      canTrailingWrap
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack, rowProps.disabled && styles.disabledTrack]}>
          <Animated.View
            style={[
              styles.thumb,
              {transform: [{translateX: isOn ? THUMB_TRAVEL : 0}], transitionProperty: 'transform', transitionDuration}
            ]}
          />
        </View>
      }
    />
  )
}

const useStyles = createStyles(({colors, fills}) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: applyOpacity(colors.textMuted, 0.4)
  },
  activeTrack: {backgroundColor: fills.accent},
  disabledTrack: {opacity: 0.45},
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full, backgroundColor: colors.switchThumb}
}))
