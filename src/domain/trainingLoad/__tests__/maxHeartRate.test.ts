import {getAge, resolveMaxHeartRate} from '../maxHeartRate'

const NOW = new Date(2027, 2, 15).getTime()

describe('getAge', () => {
  it('counts only completed years from a birth date', () => {
    expect(getAge({birthDate: new Date(1987, 2, 16).getTime(), birthYear: 1970}, NOW)).toBe(39)
  })

  it('uses the birth year without a birth date', () => {
    expect(getAge({birthYear: 1987}, NOW)).toBe(40)
  })
})

describe('resolveMaxHeartRate', () => {
  it('prefers the setting', () => {
    expect(resolveMaxHeartRate({settingBpm: 195, age: 40, highestRecordedBpm: 188})).toEqual({
      bpm: 195,
      origin: 'setting'
    })
  })

  it('uses 220 minus age without a setting', () => {
    expect(resolveMaxHeartRate({age: 40, highestRecordedBpm: 188})).toEqual({bpm: 180, origin: 'age'})
  })

  it('uses the highest recorded heart rate without a setting or an age', () => {
    expect(resolveMaxHeartRate({highestRecordedBpm: 188})).toEqual({bpm: 188, origin: 'recorded'})
  })

  it('is null without any input', () => {
    expect(resolveMaxHeartRate({})).toBeNull()
  })
})
