import {createSlice, type PayloadAction} from '@reduxjs/toolkit'
import {z} from 'zod/v3'

export const stressAlertsSchema = z.object({lastAlert: z.object({time: z.number(), sampleTime: z.number()}).optional()})

type StressAlertsState = z.infer<typeof stressAlertsSchema>

const initialState: StressAlertsState = {}

export const stressAlertsSlice = createSlice({
  name: 'stressAlerts',
  initialState,
  reducers: {
    recordStressAlert: (state, action: PayloadAction<StressAlertsState['lastAlert']>) => {
      state.lastAlert = action.payload
    }
  }
})

export const {recordStressAlert} = stressAlertsSlice.actions
