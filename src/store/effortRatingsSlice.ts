import {createSlice, type PayloadAction} from '@reduxjs/toolkit'
import {z} from 'zod/v3'

export const effortRatingsSchema = z.object({effortByWorkoutId: z.record(z.number().int().min(1).max(10))})

const initialState: z.infer<typeof effortRatingsSchema> = {effortByWorkoutId: {}}

/** Ratings on platforms whose health store has no effort type. */
export const effortRatingsSlice = createSlice({
  name: 'effortRatings',
  initialState,
  reducers: {
    setEffortRating: (state, action: PayloadAction<{workoutId: string; effort: number}>) => {
      state.effortByWorkoutId[action.payload.workoutId] = action.payload.effort
    }
  }
})

export const {setEffortRating} = effortRatingsSlice.actions
