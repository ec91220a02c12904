import {createSlice, type PayloadAction} from '@reduxjs/toolkit'

import {type DashboardConfig, DEFAULT_CONFIG} from '@data/models/config'

export const configSlice = createSlice({
  name: 'config',
  initialState: DEFAULT_CONFIG,
  reducers: {
    /** A field that is present and `undefined` is cleared. */
    updateConfig: (state, action: PayloadAction<Partial<DashboardConfig>>) => ({...state, ...action.payload}),
    replaceConfig: (_state, action: PayloadAction<DashboardConfig>) => action.payload
  }
})

export const {updateConfig, replaceConfig} = configSlice.actions
