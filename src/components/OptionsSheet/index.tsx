import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import type {ListRowProps} from '@components/ListRow'
import {RadioRow} from '@components/RadioRow'
import {Sheet} from '@components/Sheet'

interface Props<Value extends string> {
  isOpen: boolean
  title: string
  options: readonly ({value: Value} & Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color'>)[]
  value: Value
  onChange: (value: Value) => void
  onClose: () => void
}

/** Picks one option and closes. */
export function OptionsSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  function selectOption(nextValue: Value): void {
    sheetProps.onClose()
    onChange(nextValue)
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map(({value: optionValue, ...row}) => (
          <RadioRow
            {...row}
            key={optionValue}
            testID={`option-${optionValue}`}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </ListCard>
    </Sheet>
  )
}
