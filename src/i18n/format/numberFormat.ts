import {COMPARISON_TOLERANCE} from '@domain/statistics/tolerance'

const MINUS_SIGN = '−'

export interface NumberFormat {
  number(value: number, fractionDigits?: number): string
  /** `+0.2`, `−0.4`, or no sign when the value rounds to zero. */
  signedNumber(value: number, fractionDigits?: number): string
  /** Takes a fraction: 0.52 is `52%`. */
  percent(fraction: number): string
  /** `47:18` or `1:22:10`. */
  stopwatch(seconds: number): string
  /** `7:36` */
  hoursAndMinutes(minutes: number): string
}

/** The tolerance keeps an exact half from rounding down: 0.145 × 100 is 14.4999… in floating point. */
function roundHalfUp(value: number, digitCount: number): number {
  return Math.round(value * 10 ** digitCount + COMPARISON_TOLERANCE) / 10 ** digitCount
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0')
}

function formatStopwatch(seconds: number): string {
  const totalSeconds = Math.round(seconds)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const secondsText = padNumber(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${secondsText}` : `${minutes}:${secondsText}`
}

export function createNumberFormat(locale: string): NumberFormat {
  const formatsByDigitCount: Intl.NumberFormat[] = []
  const percentFormat = new Intl.NumberFormat(locale, {style: 'percent', maximumFractionDigits: 0})

  function formatWithSign(value: number, digitCount: number, positiveSign: string): string {
    formatsByDigitCount[digitCount] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount
    })
    // Rounded here, because Hermes rounds halves to even where other engines round them up.
    const magnitude = roundHalfUp(Math.abs(value), digitCount)
    const text = formatsByDigitCount[digitCount].format(magnitude)
    if (magnitude === 0) return text
    return (value < 0 ? MINUS_SIGN : positiveSign) + text
  }

  return {
    number: (value, fractionDigits = 0) => formatWithSign(value, fractionDigits, ''),
    signedNumber: (value, fractionDigits = 0) => formatWithSign(value, fractionDigits, '+'),
    percent: fraction => percentFormat.format(roundHalfUp(fraction, 2)),
    stopwatch: formatStopwatch,
    hoursAndMinutes: minutes => `${Math.floor(Math.round(minutes) / 60)}:${padNumber(Math.round(minutes) % 60)}`
  }
}
