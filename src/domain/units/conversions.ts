export const KG_PER_POUND = 0.45359237
export const METRES_PER_KILOMETRE = 1000
export const METRES_PER_MILE = 1609.344
export const METRES_PER_YARD = 0.9144
export const METRES_PER_FOOT = 0.3048
export const METRES_PER_INCH = 0.0254
export const INCHES_PER_FOOT = 12
/** For temperature differences, which have no offset of 32. */
export const FAHRENHEIT_PER_CELSIUS = 1.8
