import {screen} from '@testing-library/react-native'

import {pressButton} from '@test/pressControl'
import {toTime} from '@test/recordings'
import {returnToForeground} from '@test/renderApp'
import {createRecordedRun, renderWorkout} from '@test/workoutScreens'

describe('summary', () => {
  it('gives a run its pace', async () => {
    await renderWorkout()

    expect(screen.getByTestId('workout-pace')).toHaveTextContent('5:00 /km')
  })

  it('gives a ride its speed', async () => {
    await renderWorkout({activityType: 'cycling'})

    expect(screen.getByTestId('workout-pace')).toHaveTextContent('12.0 km/h')
  })

  it('gives a swim its pace per 100 yd in imperial units', async () => {
    await renderWorkout({activityType: 'swimming', distanceM: 731.52, route: undefined}, {config: {units: 'imperial'}})

    expect(screen.getByTestId('workout-pace')).toHaveTextContent('2:00 /100 yd')
  })

  it('shows only the recorded figures of a strength session', async () => {
    await renderWorkout({activityType: 'strength', distanceM: undefined, route: undefined})

    expect(screen.getByTestId('workout-duration')).toHaveTextContent('16:00')
    expect(screen.queryByText(/^(Distance|Avg speed|Climb|Energy|Splits)$/)).toBeNull()
  })

  it('shows the active and the elapsed time of a paused workout', async () => {
    await renderWorkout({pauses: [{start: toTime(900)}]})

    expect(screen.getByTestId('workout-duration')).toHaveTextContent('15:00')
    expect(screen.getByText('16:00')).toBeOnTheScreen()
  })

  it('weights the load by time in zones', async () => {
    await renderWorkout()

    expect(screen.getByTestId('workout-load')).toHaveTextContent('44')
  })

  it('labels the load as an estimate without heart rate', async () => {
    await renderWorkout({series: undefined})

    expect(screen.getByText('Est. load')).toBeOnTheScreen()
  })

  it('shows the cardio fitness that was recorded with the workout', async () => {
    const createEstimate = (seconds, value) => ({
      type: 'vo2max',
      value,
      start: toTime(seconds),
      end: toTime(seconds),
      sourceId: 'watch'
    })
    await renderWorkout({}, {samples: [createEstimate(-7200, 41.2), createEstimate(1000, 48.3)]})

    expect(screen.getByText('48.3')).toBeOnTheScreen()
  })

  it('shows notes as plain text', async () => {
    await renderWorkout({notes: 'Windy %{count} <b>'})

    expect(screen.getByText('Windy %{count} <b>')).toBeOnTheScreen()
  })

  it('names the other source of a duplicate', async () => {
    await renderWorkout({}, {otherWorkouts: [createRecordedRun({id: 'copy', sourceId: 'phone', route: undefined})]})

    expect(screen.getByText(/^Also saved by Phone\./)).toBeOnTheScreen()
  })

  it('shows no NaN or Infinity at zero duration', async () => {
    await renderWorkout({end: toTime(0)})

    expect(screen.getByTestId('workout-duration')).toHaveTextContent('0:00')
    expect(screen.queryByText(/NaN|Infinity|∞/)).toBeNull()
  })
})

describe('states', () => {
  it('shows a skeleton while the store is slow', async () => {
    await renderWorkout({}, {behavior: {delayMs: 20_000}})

    expect(screen.getAllByTestId('skeleton')).not.toHaveLength(0)
  })

  it('says so when the workout was deleted meanwhile', async () => {
    const {services} = await renderWorkout()

    services.healthStore.removeWorkout('workout')
    await returnToForeground()

    expect(screen.getByText('Workout not found')).toBeOnTheScreen()
  })

  it('loads on retry after a failed read', async () => {
    const {services} = await renderWorkout({}, {behavior: {readError: 'failed'}})

    services.healthStore.configure({readError: null})
    await pressButton('Try again')

    expect(screen.getByTestId('workout-distance')).toHaveTextContent('3.20 km')
  })

  it('offers Settings without access to workouts', async () => {
    await renderWorkout({}, {behavior: {platform: 'healthConnect', deniedReadTypes: ['workouts']}})

    expect(screen.getByText('Access not granted')).toBeOnTheScreen()
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen()
  })
})
