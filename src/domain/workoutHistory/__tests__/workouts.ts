/** A 30-minute run of 5 km that starts at the local time `time`, such as `2027-01-09T08:00`. */
export function createWorkout(time, fields?) {
  const start = new Date(time).getTime()
  return {
    id: time,
    activityType: 'running',
    start,
    end: start + 1_800_000,
    durationS: 1800,
    distanceM: 5000,
    energyKcal: 300,
    hasTotals: true,
    pauses: [],
    sourceId: 'watch',
    sourceName: 'Watch',
    ...fields
  }
}
