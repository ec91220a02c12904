import {useState} from 'react'

/** How often the identity of `value` has changed, for use as a React key. */
export function useChangeCount(value: object): number {
  const [state, setState] = useState({value, count: 0})
  if (state.value === value) return state.count

  setState({value, count: state.count + 1})
  return state.count + 1
}
