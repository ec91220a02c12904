import type {ReactElement} from 'react'

import type {IconName} from '@data/models/appearance'
import {IconSet} from '@styles/iconSet'
import type {ColorName} from '@styles/palette'
import {useTheme} from '@styles/theme'

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({name, size = 20, color = 'textPrimary'}: Props): ReactElement {
  const {colors} = useTheme()
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />
}
