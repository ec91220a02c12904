import {configureStore, type Reducer, type Store} from '@reduxjs/toolkit'
import {KEY_PREFIX, type Persistor, persistStore} from 'redux-persist'

import {dashboardConfigSchema} from '@data/models/config'
import type {Services} from '@service/services'

import {BufferedStorage} from './BufferedStorage'
import {configSlice} from './configSlice'
import {effortRatingsSchema, effortRatingsSlice} from './effortRatingsSlice'
import {cachedEntitlementSchema, entitlementSlice} from './entitlementSlice'
import {persistSlice} from './persistSlice'
import {profileSchema, profileSlice} from './profileSlice'
import {scoresSchema, scoresSlice} from './scoresSlice'
import {stressAlertsSchema, stressAlertsSlice} from './stressAlertsSlice'

export interface RootState {
  config: ReturnType<typeof configSlice.reducer>
  profile: ReturnType<typeof profileSlice.reducer>
  effortRatings: ReturnType<typeof effortRatingsSlice.reducer>
  entitlement: ReturnType<typeof entitlementSlice.reducer>
  stressAlerts: ReturnType<typeof stressAlertsSlice.reducer>
  scores: ReturnType<typeof scoresSlice.reducer>
}

export interface AppStore extends Store<RootState> {
  /** Writes the current state now. Resolves to false when storage refuses; the write is then retried. */
  save(): Promise<boolean>
  subscribeToSaveFailures(listener: () => void): () => void
}

type StoreServices = Pick<Services, 'storage'>

async function createStore(services: StoreServices): Promise<AppStore> {
  const storage = new BufferedStorage(services.storage)
  const reducer: {[Name in keyof RootState]: Reducer<RootState[Name]>} = {
    config: persistSlice(configSlice, dashboardConfigSchema, storage),
    profile: persistSlice(profileSlice, profileSchema, storage),
    effortRatings: persistSlice(effortRatingsSlice, effortRatingsSchema, storage),
    entitlement: persistSlice(entitlementSlice, cachedEntitlementSchema, storage),
    stressAlerts: persistSlice(stressAlertsSlice, stressAlertsSchema, storage),
    scores: persistSlice(scoresSlice, scoresSchema, storage)
  }
  await storage.preload(Object.keys(reducer).map(name => KEY_PREFIX + name))

  const store = configureStore({
    reducer,
    devTools: false,
    // redux-persist's actions carry functions, and the immutability check walks the whole score cache.
    middleware: getDefaultMiddleware => getDefaultMiddleware({serializableCheck: false, immutableCheck: false})
  })
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor))
  })
  return {
    ...store,
    save: () => persistor.flush().then(() => storage.save()),
    subscribeToSaveFailures: listener => storage.subscribeToFailures(listener)
  }
}

const storeByServices = new WeakMap<StoreServices, Promise<AppStore>>()

/**
 * Opens the stored state once per `services` object, so that the screens and the background tasks share one store.
 * Rejects when storage cannot be read; the next call tries again.
 */
export function loadStore(services: StoreServices): Promise<AppStore> {
  const existingStore = storeByServices.get(services)
  if (existingStore) return existingStore
  const store = createStore(services)
  storeByServices.set(services, store)
  store.catch(() => storeByServices.delete(services))
  return store
}
