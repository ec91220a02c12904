/** File contents by path from the project root. */
export type GeneratedFiles = Record<string, string>

export const SHARED_ANDROID_DIRECTORY = 'modules/widget-bridge/android/shared'

export function createNotice(source: string): string {
  return `Generated from ${source} by \`npm run generate:native\`. Do not edit.`
}

export function renderAndroidResources(source: string, elements: string[]): string {
  const lines = elements.map(element => `  ${element}`)
  return [`<!-- ${createNotice(source)} -->`, '<resources>', ...lines, '</resources>', ''].join('\n')
}

/** `lastWorkout.name` becomes `tidemark_last_workout_name`. */
export function toAndroidResourceName(key: string): string {
  return `tidemark_${key.replace(/\.|(?=[A-Z])/g, '_').toLowerCase()}`
}
