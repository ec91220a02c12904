import {createActivityLookup} from '../common/workouts'

/** By `HKWorkoutActivityType`. */
export const toActivityType = createActivityLookup({
  running: [37, 49], // running, track and field
  walking: [52],
  hiking: [24],
  cycling: [13, 74], // cycling, hand cycling
  swimming: [46],
  strength: [20, 50, 59], // functional, traditional, core training
  hiit: [63, 11, 30, 64, 73], // HIIT, cross training, mixed metabolic cardio, jump rope, mixed cardio
  yoga: [57, 29, 72], // yoga, mind and body, tai chi
  pilates: [66, 58], // pilates, barre
  stretching: [62, 33, 80], // flexibility, preparation and recovery, cooldown
  rowing: [35],
  paddling: [31],
  elliptical: [16],
  stairClimbing: [44, 68, 69], // stair climbing, stairs, step training
  dance: [14, 15, 77, 78], // dance, dance-inspired training, cardio dance, social dance
  skiing: [60, 61], // cross-country, downhill
  snowboarding: [67],
  skating: [39],
  climbing: [9],
  racquetSports: [4, 34, 43, 47, 48, 79], // badminton, racquetball, squash, table tennis, tennis, pickleball
  soccer: [41],
  basketball: [6],
  // American and Australian football, baseball, cricket, handball, hockey, lacrosse, rugby, softball, volleyball,
  // water polo
  teamSports: [1, 3, 5, 10, 23, 25, 27, 36, 42, 51, 54],
  golf: [21],
  martialArts: [28, 8, 18, 56, 65], // martial arts, boxing, fencing, wrestling, kickboxing
  wheelchair: [70, 71] // walk pace, run pace
})
