import {type AccessStatus, READ_TYPES, type ReadType} from '@data/models/access'

export type AccessLevel = 'connected' | 'partial' | 'denied' | 'unavailable'

export function listSupportedTypes({unsupportedTypes}: AccessStatus): ReadType[] {
  return READ_TYPES.filter(type => !unsupportedTypes.includes(type))
}

export function getAccessLevel(status: AccessStatus): AccessLevel {
  if (status.availability !== 'available') return 'unavailable'
  if (listSupportedTypes(status).every(type => status.deniedReadTypes.includes(type))) return 'denied'
  return status.deniedReadTypes.length > 0 || status.deniedWriteTypes.length > 0 ? 'partial' : 'connected'
}
