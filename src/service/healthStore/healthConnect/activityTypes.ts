import {createActivityLookup} from '../common/workouts'

/** Stationary biking, elliptical, rowing machine, treadmill, stair machine and pool swimming. */
export const INDOOR_EXERCISE_TYPES = [9, 25, 54, 57, 69, 74]

/** By `ExerciseSessionRecord.EXERCISE_TYPE`. */
export const toActivityType = createActivityLookup({
  running: [56, 57], // outdoor, treadmill
  walking: [79],
  hiking: [37, 63], // hiking, snowshoeing
  cycling: [8, 9], // outdoor, stationary
  swimming: [73, 74], // open water, pool
  strength: [70, 81, 13], // strength training, weightlifting, calisthenics
  hiit: [36, 10], // HIIT, boot camp
  yoga: [83],
  pilates: [48],
  stretching: [71],
  rowing: [53, 54], // outdoor, machine
  paddling: [46],
  elliptical: [25],
  stairClimbing: [68, 69], // stairs, machine
  dance: [16],
  skiing: [61],
  snowboarding: [62],
  skating: [39, 60], // ice skating, skating
  climbing: [51],
  racquetSports: [2, 50, 66, 75, 76], // badminton, racquetball, squash, table tennis, tennis
  soccer: [64],
  basketball: [5],
  // Baseball, cricket, American and Australian football, handball, ice and roller hockey, rugby, softball, volleyball,
  // water polo
  teamSports: [4, 14, 28, 29, 35, 38, 52, 55, 65, 78, 80],
  golf: [32],
  martialArts: [44, 11, 27], // martial arts, boxing, fencing
  wheelchair: [82]
})
