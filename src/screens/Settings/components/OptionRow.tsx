import {type ReactElement, useState} from 'react'

import {ListRow, type ListRowProps} from '@components/ListRow'
import {OptionsSheet} from '@components/OptionsSheet'

interface Props<Value extends string> extends Pick<ListRowProps, 'title' | 'icon' | 'color' | 'testID'> {
  options: readonly {value: Value; title: string; subtitle?: string}[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionRow<Value extends string>({options, value, onChange, ...row}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow {...row} value={options.find(option => option.value === value)?.title} onPress={() => setIsOpen(true)} />
      <OptionsSheet
        isOpen={isOpen}
        title={row.title}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
