import {useState, useSyncExternalStore} from 'react'

/** The selected index of a chart. It lives outside React state, so that a scrub renders only its subscribers. */
export interface ChartSelection {
  getIndex: () => number | null
  setIndex: (index: number | null) => void
  subscribe: (listener: () => void) => () => void
}

function createChartSelection(): ChartSelection {
  const listeners = new Set<() => void>()
  let selectedIndex: number | null = null
  return {
    getIndex: () => selectedIndex,
    setIndex(index) {
      if (index === selectedIndex) return
      selectedIndex = index
      listeners.forEach(listener => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

/** A selection that clears when `resetKey` changes. A change of index does not render the caller. */
export function useChartSelection(resetKey = ''): ChartSelection {
  const [state, setState] = useState(() => ({resetKey, selection: createChartSelection()}))
  if (state.resetKey === resetKey) return state.selection

  const selection = createChartSelection()
  setState({resetKey, selection})
  return selection
}

/** Renders the caller on each change, so call it in the readout and not in the component that holds the chart. */
export function useSelectedIndex(selection: ChartSelection): number | null {
  return useSyncExternalStore(selection.subscribe, selection.getIndex)
}
