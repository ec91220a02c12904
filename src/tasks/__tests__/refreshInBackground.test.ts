import {DAY_MS, HOUR_MS, MINUTE_MS} from '@data/models/time'
import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'
import {updateProfile} from '@store/profileSlice'
import {addHrvDrop, createStressBaseline} from '@test/stressData'

import {createFakeServices, REFERENCE_TIME} from '../../../dev/fakes/createFakeServices'
import {refreshInBackground} from '../refreshInBackground'

async function createServices({config = {stressAlerts: true}, ...options} = {}) {
  const services = createFakeServices({data: {samples: createStressBaseline()}, ...options})
  const store = await loadStore(services)
  store.dispatch(updateProfile({hasCompletedOnboarding: true}))
  store.dispatch(updateConfig(config))
  await store.save()
  return services
}

async function triggerAlert(services, sourceId) {
  addHrvDrop(services, sourceId)
  await refreshInBackground(services)
}

describe('stress alerts', () => {
  it('posts a notification without a health value', async () => {
    const services = await createServices()
    await triggerAlert(services)
    expect(services.notifications.posted).toEqual([
      {title: 'Time for a pause?', body: 'Your body may be showing signs of stress.', channelName: 'Stress alerts'}
    ])
  })

  it('is off by default', async () => {
    const services = await createServices({config: {}})
    await triggerAlert(services)
    expect(services.notifications.posted).toEqual([])
  })

  it('notifies once for two concurrent evaluations', async () => {
    const services = await createServices()
    addHrvDrop(services)
    await Promise.all([refreshInBackground(services), refreshInBackground(services)])
    expect(services.notifications.posted).toHaveLength(1)
  })

  it('keeps the cooldown across a restart', async () => {
    const services = await createServices()
    await triggerAlert(services)
    services.clock.advance(HOUR_MS)
    await triggerAlert({...services})
    expect(services.notifications.posted).toHaveLength(1)
  })

  it('notifies again for a new drop after two hours', async () => {
    const services = await createServices()
    await triggerAlert(services)
    services.clock.advance(2 * HOUR_MS)
    await triggerAlert(services)
    expect(services.notifications.posted).toHaveLength(2)
  })

  it('stays silent after the clock is set back', async () => {
    const services = await createServices()
    await triggerAlert(services)
    services.clock.setTime(REFERENCE_TIME - 5 * HOUR_MS)
    await triggerAlert(services)
    expect(services.notifications.posted).toHaveLength(1)
  })

  it('resumes two hours after the clock was set back', async () => {
    const services = await createServices()
    await triggerAlert(services)
    services.clock.setTime(REFERENCE_TIME - 5 * HOUR_MS)
    await refreshInBackground(services)
    services.clock.advance(2 * HOUR_MS)
    await triggerAlert(services)
    expect(services.notifications.posted).toHaveLength(2)
  })

  it('stays silent during a workout', async () => {
    const services = await createServices()
    const workout = {id: 'run', activityType: 'running', start: REFERENCE_TIME - 20 * MINUTE_MS, end: REFERENCE_TIME}
    services.healthStore.addData({workouts: [{...workout, sourceId: 'watch'}]})
    await triggerAlert(services)
    expect(services.notifications.posted).toEqual([])
  })

  it('does not compare one device with the baseline of another', async () => {
    const services = await createServices()
    await triggerAlert(services, 'ring')
    expect(services.notifications.posted).toEqual([])
  })

  it('uses the resting heart rate setting over the measured one', async () => {
    const services = await createServices({config: {stressAlerts: true, restingHR: 71}})
    await triggerAlert(services)
    expect(services.notifications.posted).toEqual([])
  })

  it('leaves the alert to the watch app when it is installed', async () => {
    const services = await createServices()
    services.snapshotPublisher.isWatchAppInstalled = true
    await triggerAlert(services)
    expect(services.notifications.posted).toEqual([])
    expect(services.snapshotPublisher.snapshots[0].stressThresholds).toMatchObject({maxHrv: 45, minHeartRate: 75})
  })

  it('posts nothing when the alert cannot be stored', async () => {
    jest.useFakeTimers({advanceTimers: true})
    const services = await createServices()
    services.storage.writeError = new Error('The disk is full.')
    await triggerAlert(services)
    jest.useRealTimers()
    expect(services.notifications.posted).toEqual([])
  })

  it('still notifies when a read that only the snapshot needs fails', async () => {
    const services = await createServices({behavior: {readError: 'failed', failingTypes: ['steps']}})
    await triggerAlert(services)
    expect(services.notifications.posted).toHaveLength(1)
  })
})

describe('snapshot', () => {
  it('is published with the time of the run', async () => {
    const services = await createServices()
    services.clock.advance(DAY_MS)
    expect(await refreshInBackground(services)).toBe(true)
    expect(services.snapshotPublisher.snapshots).toMatchObject([{updatedAt: REFERENCE_TIME + DAY_MS}])
  })

  it('is kept while the store is locked', async () => {
    const services = await createServices({behavior: {readError: 'locked'}})
    expect(await refreshInBackground(services)).toBe(false)
    expect(services.snapshotPublisher.snapshots).toEqual([])
  })

  it('is kept when Health Connect refuses background reads', async () => {
    const services = await createServices({behavior: {platform: 'healthConnect', grantsBackgroundAccess: false}})
    await refreshInBackground(services)
    expect(services.snapshotPublisher.snapshots).toEqual([])
  })

  it('is not published before onboarding', async () => {
    const services = createFakeServices()
    await refreshInBackground(services)
    expect(services.snapshotPublisher.snapshots).toEqual([])
  })

  it('keeps a setting that the app changes during the run', async () => {
    const services = await createServices({behavior: {delayMs: 5}})
    const store = await loadStore(services)
    const run = refreshInBackground(services)
    await new Promise(resolve => setTimeout(resolve, 8))
    store.dispatch(updateConfig({starMetric: 'steps'}))
    await run
    expect((await loadStore({...services})).getState().config.starMetric).toBe('steps')
  })
})
