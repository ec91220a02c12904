import {sum} from 'd3-array'

const MIN_LABEL_GAP = 4
const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80

interface Label {
  text: string
  x: number
}

export interface PositionedLabel {
  text: string
  left: number
  width: number
}

function getCharacterWidthEm(character: string): number {
  if (character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT || /[MWmw%]/.test(character)) return 1
  return /[\s.,:]/.test(character) ? 0.32 : 0.66
}

/** A slight overestimate for Inter. Measuring would take a second layout pass for every label. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Math.ceil(sum(text, getCharacterWidthEm) * fontSize) + 2
}

/** Centres each label on its `x`, moves it inside `availableWidth`, and drops one that would touch its predecessor. */
function positionLabels(labels: Label[], availableWidth: number, fontSize: number): PositionedLabel[] {
  const positionedLabels: PositionedLabel[] = []
  let firstFreeX = 0
  for (const {text, x} of labels) {
    const width = estimateTextWidth(text, fontSize)
    const left = Math.max(0, Math.min(x - width / 2, availableWidth - width))
    if (left < firstFreeX) continue
    positionedLabels.push({text, left, width})
    firstFreeX = left + width + MIN_LABEL_GAP
  }
  return positionedLabels
}

/** Positions the first of `labelSets` that fits whole, so that the labels stay evenly spaced, or else the last. */
export function layOutLabels(labelSets: Label[][], availableWidth: number, fontSize: number): PositionedLabel[] {
  const layouts = labelSets.map(labels => positionLabels(labels, availableWidth, fontSize))
  return layouts.find((layout, index) => layout.length === labelSets[index].length) ?? layouts[layouts.length - 1]
}
