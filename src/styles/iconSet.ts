import createIconSet from '@expo/vector-icons/createIconSet'

import glyphs from '../assets/icons.json'

/** The Material Design Icons that the source names. `npm run generate:icons` adds a new one. */

export const IconSet = createIconSet(glyphs, 'tidemark-icons', require('../assets/icons.ttf'))
