import {StyleSheet} from 'react-native'
import {createSelector} from '@reduxjs/toolkit'
import {getCalendars, getLocales} from 'expo-localization'

import {toDayKey} from '@domain/time/days'
import {resolveLocaleSettings} from '@i18n/localeSettings'
import {createLocalization} from '@i18n/localization'

import {getText} from '../focusedScreen'
import {findDayOfValue} from './datedValues'

/** The last two are i18n-js's text for an unknown key, and a placeholder without a value. */
const BROKEN_TEXT = /NaN|Infinity|∞|undefined|\bnull\b(?! and void)|Invalid Date|\[object |\[missing |%\{\w+\}/
const SHOWN_PROP_NAME = /label|text|hint|placeholder|^(value|d|points|width|height|left|top)$/i
const DAY_VALUE_TEST_ID = /^(metric-value-|ring-value-|star-metric-value$|latest-value$)/

const selectLocalization = createSelector([({config}) => config.language], language =>
  createLocalization(resolveLocaleSettings({language, units: 'metric'}, getLocales(), getCalendars()[0]))
)

function expectNoCrash({screen}) {
  // The recovery screen replaces the navigator.
  expect(screen.route).toBeDefined()
  expect(console.error).not.toHaveBeenCalled()
}

/** Covers labels, SVG paths and styles as well as text. */
function expectNoBrokenValue({screen: {elements, texts}}) {
  const propTexts = elements.flatMap(({props: {style, accessibilityValue, ...props}}) =>
    Object.entries({...props, ...StyleSheet.flatten(style), ...accessibilityValue})
      .filter(([name, value]) => Number.isNaN(value) || (SHOWN_PROP_NAME.test(name) && typeof value === 'string'))
      .map(([name, value]) => `${name}: ${value}`)
  )
  const allTexts = [...texts.map(({text}) => text), ...propTexts]
  expect(allTexts.filter(text => BROKEN_TEXT.test(text))).toEqual([])
}

function showsAverages({elements}) {
  return elements.some(
    ({props}) => /^segment-(sixMonths|year)$/.test(props.testID) && props.accessibilityState.selected
  )
}

/** A daily total is dated by a label beside it, by the screen's heading, or by a date that is written in full. */
function expectValuesOfShownDay(session) {
  const {texts} = session.screen
  if (showsAverages(session.screen)) return
  const {format} = selectLocalization(session.store.getState())
  const today = toDayKey(session.services.clock.now())
  const heading = texts.find(({element}) => element.props.role === 'heading')

  texts.forEach(({element, text}, index) => {
    const day = DAY_VALUE_TEST_ID.test(element.props.testID) && findDayOfValue(text)
    if (!day || texts.some(label => label.text === format.date(day, 'full'))) return
    const labels = [heading, ...texts.slice(index - 2, index + 2)].map(label => label.text.split(' · ')[0])
    const dayNames = [format.relativeDay(day, today), format.date(day, 'dayMonth'), format.date(day, 'dayMonthYear')]
    if (!labels.some(label => dayNames.includes(label))) {
      throw new Error(`${element.props.testID} shows the value of ${day} under the labels ${JSON.stringify(labels)}.`)
    }
    session.coverage.add('dated value checked')
  })
}

function expectLoadedScreen(session) {
  const {t} = selectLocalization(session.store.getState())
  const {elements, texts} = session.screen
  expect(elements.map(({props}) => props.testID).filter(Boolean)).not.toContain('skeleton')
  expect(texts.map(({text}) => text)).not.toContain(t('common.state.failed'))
}

function expectSavedRating(session) {
  const {route, elements} = session.screen
  const workoutId = route.params?.workoutId
  const effort =
    session.effortByWorkoutId.get(workoutId) ?? session.store.getState().effortRatings.effortByWorkoutId[workoutId]
  const element = elements.find(({props}) => props.testID === 'saved-effort')
  if (!element || !effort) return
  expect(parseInt(getText(element))).toBe(effort)
  session.coverage.add('saved rating checked')
}

export function expectScreenInvariants(session) {
  expectNoCrash(session)
  expectNoBrokenValue(session)
  expectValuesOfShownDay(session)
  if (session.hasFault) return
  expectLoadedScreen(session)
  expectSavedRating(session)
}
