import type {HealthSource} from '@data/models/sample'

export const PHONE_SOURCE_ID = 'android'
const PHONE_ORIGIN_PREFIX = 'com.android.healthconnect.phone.'

/** Health Connect gives only package names. These are brand names, and the same in every language. */
const SOURCE_NAMES: Partial<Record<string, string>> = {
  [PHONE_SOURCE_ID]: 'Android',
  'app.tidemark': 'Tidemark',
  'cc.pacer.androidapp': 'Pacer',
  'com.eightsleep.eight': 'Eight Sleep',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.fitnesskeeper.runkeeper.pro': 'Runkeeper',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.google.android.apps.healthdata': 'Health Connect',
  'com.hevy': 'Hevy',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.huawei.health': 'Huawei Health',
  'com.mapmyrun.android2': 'MapMyRun',
  'com.myfitnesspal.android': 'MyFitnessPal',
  'com.nike.plusgps': 'Nike Run Club',
  'com.onepeloton.callisto': 'Peloton',
  'com.ouraring.oura': 'Oura',
  'com.renpho.health': 'Renpho Health',
  'com.runtastic.android': 'adidas Running',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.strava': 'Strava',
  'com.stt.android.suunto': 'Suunto',
  'com.ultrahuman.android': 'Ultrahuman',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.wahoofitness.fitness': 'Wahoo',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.hm.health': 'Zepp Life',
  'com.xiaomi.wearable': 'Mi Fitness',
  'com.yf.smart.coros.dist': 'COROS',
  'de.komoot.android': 'komoot',
  'fi.polar.polarflow': 'Polar Flow',
  'io.strongapp.strong': 'Strong',
  'nl.appyhapps.healthsync': 'Health Sync',
  'nodomain.freeyourgadget.gadgetbridge': 'Gadgetbridge'
}

/** The phone's step counter writes under several origins, which are one source. An unknown app keeps its package name. */
export function toSource(dataOrigin = ''): HealthSource {
  const id = dataOrigin.startsWith(PHONE_ORIGIN_PREFIX) ? PHONE_SOURCE_ID : dataOrigin
  return {id, name: SOURCE_NAMES[id] ?? id}
}

export function toSourceFields(metadata?: {dataOrigin?: string}): {sourceId: string; sourceName: string} {
  const {id, name} = toSource(metadata?.dataOrigin)
  return {sourceId: id, sourceName: name}
}
