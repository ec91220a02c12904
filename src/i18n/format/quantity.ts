/** A formatted value in parts, so that units can be drawn smaller: `7 h 36 min` has two parts. */
export type Quantity = {value: string; unit?: string}[]

/** Replaces a value that is absent. */
export const MISSING_VALUE = '–'

/** The quantity as plain text, for sentences and accessibility labels. */
export function joinQuantity(quantity: Quantity): string {
  return quantity.map(({value, unit}) => (unit ? `${value} ${unit}` : value)).join(' ')
}

/** As `joinQuantity`, but a line never breaks between a value and its unit. */
export function joinQuantityNoBreak(quantity: Quantity): string {
  return quantity.map(part => joinQuantity([part]).replace(' ', '\u00a0')).join(' ')
}
