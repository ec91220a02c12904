import {writeFileSync} from 'node:fs'
import {format, resolveConfig} from 'prettier'

import {collectLicenses, LICENSES_PATH} from './collectLicenses'

async function writeLicenses(): Promise<void> {
  const options = {...(await resolveConfig(LICENSES_PATH)), filepath: LICENSES_PATH}
  writeFileSync(LICENSES_PATH, await format(JSON.stringify(collectLicenses()), options))
}

void writeLicenses()
