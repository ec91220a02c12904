import type {CSSProperties, ReactElement} from 'react'

import {DARK_PALETTE} from '@styles/palette'

import type {DevMenuItem} from '../launch/DevHost'

const MENU_STYLE: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: 'calc(50% - 22px)',
  width: 44,
  padding: '2px 0',
  appearance: 'none',
  border: 'none',
  borderRadius: '0 0 8px 8px',
  background: DARK_PALETTE.border,
  color: DARK_PALETTE.textPrimary,
  opacity: 0.7,
  font: '600 11px system-ui',
  textAlign: 'center',
  cursor: 'pointer'
}

/** A tab at the top edge. An automated browser gets none, so that it never appears in a screenshot. */
export function BrowserDevMenu({items}: {items: DevMenuItem[]}): ReactElement | null {
  if (navigator.webdriver) return null
  return (
    <select
      aria-label="Dev menu"
      value=""
      style={MENU_STYLE}
      onChange={event => items.find(({name}) => name === event.target.value)?.callback()}>
      <option value="" hidden>
        DEV
      </option>
      {items.map(({name}) => (
        <option key={name}>{name}</option>
      ))}
    </select>
  )
}
