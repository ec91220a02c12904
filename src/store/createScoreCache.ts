import type {Store} from '@reduxjs/toolkit'

import type {ScoreCache} from '@data/models/scores'

import {deleteScoreEntries, saveScoreEntries, type ScoresState} from './scoresSlice'

export function createScoreCache(store: Pick<Store<{scores: ScoresState}>, 'getState' | 'dispatch'>): ScoreCache {
  return {
    getEntries: table => store.getState().scores[table],
    saveEntries: (table, entries) => store.dispatch(saveScoreEntries({table, entries})),
    deleteEntries: (table, keys) => store.dispatch(deleteScoreEntries({table, keys}))
  }
}
