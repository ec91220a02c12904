import {readFileSync} from 'node:fs'

import {generateColorFiles} from './colors'
import {createNotice, type GeneratedFiles} from './generatedFile'
import {generateModelFiles} from './models'
import {generateStringFiles} from './strings'

const SNAPSHOT_FILE_PATH = 'targets/_shared/SnapshotFile.swift'

/** Every native file that follows from another file of the project. */
export async function generateFiles(): Promise<GeneratedFiles> {
  return {
    ...(await generateModelFiles()),
    ...generateColorFiles(),
    ...generateStringFiles(),
    // A pod compiles only the files inside its own directory.
    'modules/widget-bridge/ios/SnapshotFile.swift': `// ${createNotice(SNAPSHOT_FILE_PATH)}\n\n${readFileSync(SNAPSHOT_FILE_PATH, 'utf8')}`
  }
}
