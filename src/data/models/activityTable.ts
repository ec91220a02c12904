import type {AccentColor, IconName} from './appearance'

export interface ActivityDefinition {
  icon: IconName
  color: AccentColor
  /** How the sport states its speed: time per km or mile, distance per hour, or time per 100 m or 100 yd. */
  speedStyle: 'pace' | 'speed' | 'swimPace'
}

export const ACTIVITIES = {
  running: {icon: 'run', color: 'exercise', speedStyle: 'pace'},
  walking: {icon: 'walk', color: 'accent', speedStyle: 'pace'},
  hiking: {icon: 'hiking', color: 'accent', speedStyle: 'pace'},
  cycling: {icon: 'bike', color: 'body', speedStyle: 'speed'},
  swimming: {icon: 'swim', color: 'sleep', speedStyle: 'swimPace'},
  strength: {icon: 'dumbbell', color: 'energy', speedStyle: 'speed'},
  hiit: {icon: 'lightning-bolt', color: 'heart', speedStyle: 'speed'},
  yoga: {icon: 'meditation', color: 'warning', speedStyle: 'speed'},
  pilates: {icon: 'yoga', color: 'warning', speedStyle: 'speed'},
  stretching: {icon: 'human-handsup', color: 'warning', speedStyle: 'speed'},
  rowing: {icon: 'rowing', color: 'sleep', speedStyle: 'speed'},
  paddling: {icon: 'kayaking', color: 'sleep', speedStyle: 'speed'},
  elliptical: {icon: 'orbit', color: 'heart', speedStyle: 'speed'},
  stairClimbing: {icon: 'stairs-up', color: 'heart', speedStyle: 'speed'},
  dance: {icon: 'dance-ballroom', color: 'heart', speedStyle: 'speed'},
  skiing: {icon: 'ski', color: 'body', speedStyle: 'speed'},
  snowboarding: {icon: 'snowboard', color: 'body', speedStyle: 'speed'},
  skating: {icon: 'skate', color: 'body', speedStyle: 'speed'},
  climbing: {icon: 'carabiner', color: 'energy', speedStyle: 'speed'},
  racquetSports: {icon: 'tennis', color: 'exercise', speedStyle: 'speed'},
  soccer: {icon: 'soccer', color: 'exercise', speedStyle: 'speed'},
  basketball: {icon: 'basketball', color: 'energy', speedStyle: 'speed'},
  teamSports: {icon: 'account-group', color: 'exercise', speedStyle: 'speed'},
  golf: {icon: 'golf', color: 'accent', speedStyle: 'speed'},
  martialArts: {icon: 'karate', color: 'heart', speedStyle: 'speed'},
  wheelchair: {icon: 'wheelchair-accessibility', color: 'accent', speedStyle: 'pace'},
  other: {icon: 'heart-flash', color: 'warning', speedStyle: 'speed'}
} as const satisfies Record<string, ActivityDefinition>

export type ActivityType = keyof typeof ACTIVITIES
