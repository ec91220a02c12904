import {fireEvent, screen} from '@testing-library/react-native'

import {createSeries} from '@test/recordings'
import {renderWorkout, scrubToEnd} from '@test/workoutScreens'

const listTexts = testId => screen.getAllByTestId(testId).map(element => element.props.children)

describe('chart', () => {
  it('offers only the recorded series', async () => {
    await renderWorkout()

    const names = screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel)

    expect(names).toEqual(['Heart rate', 'Pace', 'Elevation'])
  })

  it('reads out the value, time, distance and zone at the scrub position', async () => {
    await renderWorkout()

    scrubToEnd()

    expect(screen.getByTestId('workout-chart-readout')).toHaveTextContent('170 bpm16:00 · 3.20 km · Zone 4')
  })

  it('switches to the selected series', async () => {
    await renderWorkout()

    fireEvent.press(screen.getByRole('radio', {name: 'Elevation'}))

    expect(screen.getByTestId('workout-chart-readout')).toHaveTextContent('32 mClimb')
  })
})

describe('zones', () => {
  it('lists the time in each zone', async () => {
    await renderWorkout()

    expect(listTexts(/^zone-duration-/)).toEqual(['0:00', '10:00', '0:00', '6:00', '0:00'])
  })

  it('rounds the shares so that they add up to 100%', async () => {
    await renderWorkout({series: {heartRate: createSeries([110, 130, 150, 0])}})

    expect(listTexts(/^zone-share-/)).toEqual(['34%', '33%', '33%', '0%', '0%'])
  })

  it('lists the time below zone 1 separately', async () => {
    await renderWorkout({series: {heartRate: createSeries([80, 80, 130])}})

    expect(screen.getByTestId('zone-duration-0')).toHaveTextContent('2:00')
  })

  it('names the origin of the max heart rate', async () => {
    await renderWorkout({}, {config: {}, birthDate: Date.UTC(1986, 5, 1)})

    expect(screen.getByText('From a max heart rate of 180, estimated from your age')).toBeOnTheScreen()
  })

  it('explains a workout without heart rate', async () => {
    await renderWorkout({series: undefined})

    expect(screen.getByText(/no heart rate readings/)).toBeOnTheScreen()
  })

  it('asks for access when heart rate is denied', async () => {
    await renderWorkout({series: undefined}, {behavior: {platform: 'healthConnect', deniedReadTypes: ['heartRate']}})

    expect(screen.getByText('Tidemark needs your permission to read heart rate.')).toBeOnTheScreen()
  })
})

describe('splits', () => {
  it('gives each kilometre and the partial split its pace', async () => {
    await renderWorkout()

    expect(listTexts(/^split-duration-/)).toEqual(['5:20', '5:00', '4:40', '5:00'])
  })

  it('splits by the mile in imperial units', async () => {
    await renderWorkout({}, {config: {units: 'imperial'}})

    expect(listTexts(/^split-duration-/)).toEqual(['8:23', '7:43'])
  })

  it('describes the fastest split', async () => {
    await renderWorkout()

    expect(screen.getByRole('button', {name: 'Split 3, 4:40 /km, 170 bpm, +10 m, Fastest'})).toBeOnTheScreen()
  })

  it('splits a treadmill run', async () => {
    await renderWorkout({route: undefined, series: {distance: createSeries(Array(16).fill(200))}})

    expect(listTexts(/^split-duration-/)).toEqual(['5:00', '5:00', '5:00', '5:00'])
  })

  it('writes the parts of a split with their units at large text sizes', async () => {
    await renderWorkout({}, {fontScale: 2})

    expect(screen.getByRole('button', {name: /^Last/})).toHaveTextContent('Last 0.20 km5:00 /km170 bpm · +2 m')
  })

  it("shows a ride's speed without its time where both do not fit", async () => {
    await renderWorkout({activityType: 'cycling'}, {fontScale: 1.2})

    expect(screen.getByRole('button', {name: /^Split 2,/})).toHaveTextContent(/^212\.0/)
  })

  it('says when a selected split took place', async () => {
    await renderWorkout()

    fireEvent.press(screen.getByRole('button', {name: /^Split 2,/}))

    expect(screen.getByText('5:20 – 10:20 into the workout')).toBeOnTheScreen()
  })

  it('deselects a split on a second tap', async () => {
    await renderWorkout()

    fireEvent.press(screen.getByRole('button', {name: /^Split 2,/, selected: false}))
    fireEvent.press(screen.getByRole('button', {name: /^Split 2,/, selected: true}))

    expect(screen.getByRole('button', {name: /^Split 2,/})).not.toBeSelected()
  })

  it('shows a long list 50 rows at a time', async () => {
    await renderWorkout({activityType: 'cycling', distanceM: 60_000})
    expect(listTexts(/^split-duration-/)).toHaveLength(50)

    fireEvent.press(screen.getByRole('button', {name: 'Show 10 more splits'}))

    expect(listTexts(/^split-duration-/)).toHaveLength(60)
  })
})

it('shows the best efforts of a run', async () => {
  await renderWorkout()

  expect(screen.getByTestId('best-effort-kilometre')).toHaveTextContent('4:40')
})
