import {useQuery, type UseQueryResult} from '@tanstack/react-query'

import type {PlanId} from '@data/models/entitlement'
import type {Plan} from '@service/billing/Billing'
import {useServices} from '@service/services'

const PLAN_ORDER: readonly PlanId[] = ['yearly', 'monthly', 'lifetime', 'family']

function sortPlans(plans: Plan[]): Plan[] {
  return PLAN_ORDER.flatMap(id => plans.filter(plan => plan.id === id))
}

/** The plans on offer, in display order. Prices and trial eligibility change, so no result outlives the screen. */
export function usePlans(): UseQueryResult<Plan[]> {
  const {billing} = useServices()
  return useQuery({queryKey: ['plans'], queryFn: () => billing.getPlans(), select: sortPlans, gcTime: 0})
}
