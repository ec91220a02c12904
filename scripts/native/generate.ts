import {mkdirSync, writeFileSync} from 'node:fs'
import {dirname} from 'node:path'

import {generateFiles} from './generateFiles'

void generateFiles().then(files => {
  for (const [path, contents] of Object.entries(files)) {
    mkdirSync(dirname(path), {recursive: true})
    writeFileSync(path, contents)
  }
})
