export const LOCAL_DATE_KEY = ['localDate']
export const HEALTH_KEY_PREFIX = ['health']
