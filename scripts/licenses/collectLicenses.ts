import {greatest, groups, sort} from 'd3-array'

import type {LicenseGroup} from '@data/models/license'

import {listPackagePaths} from './listPackages'
import {type PackageLicense, readLicenseFile, readPackageLicense} from './readLicense'

export const LICENSES_PATH = 'src/screens/Licenses/licenses.json'

function readFontLicenses(): PackageLicense[] {
  return [
    {name: 'Inter', id: 'OFL-1.1', ...readLicenseFile('node_modules/@expo-google-fonts/inter/LICENSE_FONT')},
    {
      name: 'Material Design Icons',
      id: 'Apache-2.0',
      copyright: 'Pictogrammers',
      // @expo/vector-icons ships the font without its license. TypeScript ships the unmodified text.
      text: readLicenseFile('node_modules/typescript/LICENSE.txt').text
    }
  ]
}

function createGroup(id: string, licenses: PackageLicense[]): LicenseGroup {
  const texts = licenses.map(license => license.text).filter(Boolean)
  const text = greatest(texts, candidate => texts.filter(other => other === candidate).length)
  if (text === undefined) throw new Error(`No package under license "${id}" ships its text.`)
  return {
    id,
    text,
    notices: groups(licenses, license => license.copyright).map(([copyright, members]) => ({
      copyright,
      names: [...new Set(members.map(member => member.name))]
    }))
  }
}

/** One group per license, the most used first, each with the most common wording of its text. */
export function collectLicenses(): LicenseGroup[] {
  const licenses = [...readFontLicenses(), ...listPackagePaths().map(readPackageLicense)]
  const licensesById = groups(licenses, license => license.id)
  return sort(licensesById, ([, members]) => -members.length).map(([id, members]) => createGroup(id, members))
}
