import {z} from 'zod/v3'

export const entitlementSchema = z.object({
  pro: z.boolean(),
  plan: z.enum(['monthly', 'yearly', 'lifetime', 'family']).nullable(),
  expiresAt: z.number().optional()
})

export type Entitlement = z.infer<typeof entitlementSchema>

export type PlanId = NonNullable<Entitlement['plan']>

export const NO_ENTITLEMENT: Entitlement = {pro: false, plan: null}
