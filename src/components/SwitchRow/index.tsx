import {StyleSheet, Switch, View} from 'react-native'
import type {ReactElement} from 'react'

import {ListRow, type ListRowProps} from '@components/ListRow'
import {useTheme} from '@styles/theme'

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color' | 'disabled' | 'testID'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so that its target and its label include the title. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  const {colors} = useTheme()
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            disabled={rowProps.disabled ?? false}
            thumbColor={colors.switchThumb}
            trackColor={{true: colors.accent, false: colors.border}}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}})
