import {readFileSync} from 'node:fs'

import {generateColorFiles} from './colors'
import {generateModelFiles} from './models'
import {createNotice, type GeneratedFiles} from './rendering'
import {generateStringFiles} from './strings'

const APP_GROUP_FILE_PATH = 'targets/_shared/AppGroupFile.swift'

/** Every native file that follows from another file of the project. */
export async function generateFiles(): Promise<GeneratedFiles> {
  return {
    ...(await generateModelFiles()),
    ...generateColorFiles(),
    ...generateStringFiles(),
    // A pod compiles only the files inside its own directory.
    'modules/widget-bridge/ios/AppGroupFile.swift': `// ${createNotice(APP_GROUP_FILE_PATH)}\n\n${readFileSync(APP_GROUP_FILE_PATH, 'utf8')}`
  }
}
