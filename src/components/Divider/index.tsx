import {View} from 'react-native'
import type {ReactElement} from 'react'

import {createStyles} from '@styles/theme'

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />
}

const useStyles = createStyles(({colors}) => ({divider: {height: 1, backgroundColor: colors.border}}))
