export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits
  return Math.round(value * factor) / factor
}

export function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step
}
