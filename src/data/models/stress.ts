import {z} from 'zod/v3'

/** Everything that the stress comparison needs. The watch receives these values and has no constants of its own. */
export const stressThresholdsSchema = z.object({
  maxHrv: z.number(),
  minHeartRate: z.number(),
  heartRateWindowMs: z.number(),
  maxSampleAgeMs: z.number(),
  workoutRecoveryMs: z.number(),
  cooldownMs: z.number()
})

export type StressThresholds = z.infer<typeof stressThresholdsSchema>

/** `sampleTime` is the end of the HRV sample that caused the alert. */
export interface StressAlert {
  time: number
  sampleTime: number
}
