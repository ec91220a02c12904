import type {ActivityTotals} from '@domain/workoutHistory/totals'
import type {Quantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

interface FormattedTotals {
  duration: Quantity
  /** Null when it was not recorded or is not fully loaded. */
  distance: Quantity | null
  energy: Quantity | null
}

export function formatTotals(totals: ActivityTotals, {format}: Localization): FormattedTotals {
  const {activityType, durationS, distanceM, energyKcal} = totals
  return {
    duration: format.duration(durationS / 60),
    distance: distanceM ? format.distance(distanceM, activityType) : null,
    energy: energyKcal ? format.metric('activeEnergy', energyKcal) : null
  }
}
