import {createSlice} from '@reduxjs/toolkit'
import {z} from 'zod/v3'

export const scoresSchema = z.object({})

export const scoresSlice = createSlice({name: 'scores', initialState: {}, reducers: {}})
