const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}([.,' ]\d{3})+)$/

/** NFKC maps full-width digits, signs, separators and no-break spaces to ASCII. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim()
}

/** Reads a comma or a point as the decimal separator, never as digit grouping. Null when `text` is not a number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeInput(text)
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null
}

/** Accepts groups of three digits, as in `8,000`, `8.000` and `8 000`. Null when `text` is not an integer. */
export function parseInteger(text: string): number | null {
  const normalizedText = normalizeInput(text)
  return INTEGER_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/[.,' ]/g, '')) : null
}
