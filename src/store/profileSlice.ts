import {createSlice, type PayloadAction} from '@reduxjs/toolkit'
import {z} from 'zod/v3'

export const profileSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  birthYear: z.number().int().optional(),
  weightGoal: z.object({targetKg: z.number().positive(), startKg: z.number().positive()}).optional()
})

type Profile = z.infer<typeof profileSchema>

const initialState: Profile = {hasCompletedOnboarding: false}

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    /** A field that is present and `undefined` is cleared. */
    updateProfile: (state, action: PayloadAction<Partial<Profile>>) => ({...state, ...action.payload})
  }
})

export const {updateProfile} = profileSlice.actions
