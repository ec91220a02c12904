import {createSlice, type PayloadAction} from '@reduxjs/toolkit'
import {descending, sort} from 'd3-array'
import {z} from 'zod/v3'

import {LOAD_BASES, type ScoreEntries, type ScoreEntry, type ScoreTable} from '@data/models/scores'

/** Per table. It covers a Year chart at two workouts a day. */
export const MAX_SCORE_ENTRY_COUNT = 1000

export type ScoresState = {[Table in ScoreTable]: ScoreEntries<Table>}

function createTableSchema(value: z.ZodTypeAny): z.ZodTypeAny {
  return z.record(z.object({day: z.string(), fingerprint: z.string(), value}))
}

export const scoresSchema = z.object({
  dailyScores: createTableSchema(
    z.object({
      date: z.string(),
      readiness: z.number().nullable(),
      acuteLoad: z.number(),
      chronicLoad: z.number(),
      sleepDebtMin: z.number(),
      stressFlag: z.boolean()
    })
  ),
  workoutLoads: createTableSchema(
    z.object({load: z.number(), basis: z.enum(LOAD_BASES), zoneDurations: z.array(z.number()).nullable()})
  ),
  workoutHeartRates: createTableSchema(z.object({isRecorded: z.boolean(), peakBpm: z.number().nullable()})),
  workoutRouteFlags: createTableSchema(z.boolean())
})

const initialState: ScoresState = {dailyScores: {}, workoutLoads: {}, workoutHeartRates: {}, workoutRouteFlags: {}}

type AnyEntries = Record<string, ScoreEntry<unknown>>

function keepLatestEntries(entries: AnyEntries): AnyEntries {
  const latestFirst = sort(Object.entries(entries), ([, left], [, right]) => descending(left.day, right.day))
  return Object.fromEntries(latestFirst.slice(0, MAX_SCORE_ENTRY_COUNT))
}

/** Results that can always be recomputed from the health store. Loaders use it through `createScoreCache`. */
export const scoresSlice = createSlice({
  name: 'scores',
  initialState,
  reducers: {
    saveScoreEntries: (state, {payload}: PayloadAction<{table: ScoreTable; entries: AnyEntries}>) => ({
      ...state,
      [payload.table]: keepLatestEntries({...state[payload.table], ...payload.entries})
    }),
    deleteScoreEntries: (state, {payload}: PayloadAction<{table: ScoreTable; keys: string[]}>) => {
      for (const key of payload.keys) delete state[payload.table][key]
    }
  }
})

export const {saveScoreEntries, deleteScoreEntries} = scoresSlice.actions
