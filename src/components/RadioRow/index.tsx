import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {ListRow, type ListRowProps} from '@components/ListRow'

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color' | 'testID'> {
  isSelected: boolean
  onPress: () => void
}

export function RadioRow({isSelected, ...rowProps}: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      }
    />
  )
}
