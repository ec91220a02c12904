import type {Reducer} from '@reduxjs/toolkit'
import {createMigrate, type MigrationManifest, type PersistedState, persistReducer} from 'redux-persist'
import type {z} from 'zod/v3'

import type {KeyValueStorage} from '@service/storage/KeyValueStorage'

/** To change a stored shape: increment this, add the slice's migration below and commit a fixture of the new version. */
const STORAGE_VERSION = 1

/** By slice name, then by the version that a migration produces. */
const MIGRATIONS: Partial<Record<string, MigrationManifest>> = {}

/** Drops each stored field that fails its schema, so that the field takes its default and the others survive. */
function pickValidFields(stored: object, schema: z.AnyZodObject): object {
  const validEntries = Object.entries(stored).flatMap(([name, value]) => {
    const result = schema.shape[name]?.safeParse(value)
    return result?.success ? [[name, result.data]] : []
  })
  return Object.fromEntries(validEntries)
}

/** Persists the fields that `schema` names under the slice's own storage key. */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  schema: z.AnyZodObject,
  storage: KeyValueStorage
): Reducer<State> {
  const migrateState = createMigrate(MIGRATIONS[slice.name] ?? {})
  const reducer = persistReducer(
    {
      key: slice.name,
      version: STORAGE_VERSION,
      storage,
      whitelist: Object.keys(schema.shape),
      // After its default timeout, redux-persist would overwrite the stored state with the defaults.
      timeout: 0,
      migrate: async (stored, version) => {
        const migrated = await migrateState(stored, version)
        return migrated && (pickValidFields(migrated, schema) as PersistedState)
      }
    },
    slice.reducer
  )
  // The `_persist` field that redux-persist adds is not part of the app's state.
  return reducer as Reducer<State>
}
