require('react-native-reanimated').setUpTests()
require('@shopify/flash-list/jestSetup')
// Keeps that setup's layout mock only: its other mock replaces FlashList with an export that version 2.0 lacks.
jest.dontMock('@shopify/flash-list')
require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000})

// These modules read the phone's own settings, which Jest has none of.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo-localization', () => {
  const locales = [{languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', measurementSystem: 'metric'}]
  const calendars = [{uses24hourClock: true, firstWeekday: 2}]
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars
  }
})
