/** Absorbs floating-point error, so that a value on a limit counts as reaching it. */
export const COMPARISON_TOLERANCE = 1e-9
