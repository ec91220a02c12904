import {readdirSync, readFileSync} from 'node:fs'
import {join} from 'node:path'

export interface PackageLicense {
  name: string
  id: string
  copyright: string
  /** Empty when the package ships no license file. */
  text: string
}

interface Manifest {
  name: string
  license?: string
  author?: string | {name: string}
}

const COPYRIGHT_LINE = /^ *Copyright (\([cC]\)|©|\d|OpenJS).*$/gm

/** Replaces a `license` field that is absent or is an expression. */
const LICENSE_IDS: Record<string, string> = {
  '@expo-google-fonts/inter': 'MIT',
  '@mapbox/polyline': 'BSD-3-Clause',
  'type-fest': 'MIT'
}

/** These packages have no license file, and come from repositories with this notice. */
const META_PACKAGES = /^(@react-native\/|metro-runtime$)/
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.'

/** Splits a license file into its copyright lines and its other text, with one line per paragraph. */
export function readLicenseFile(path: string): Pick<PackageLicense, 'copyright' | 'text'> {
  const contents = readFileSync(path, 'utf8').replaceAll('\r', '')
  const copyrightLines = contents.match(COPYRIGHT_LINE) ?? []
  const paragraphs = contents.replace(COPYRIGHT_LINE, '').split(/\n\s*\n/)
  return {
    copyright: copyrightLines.map(line => line.replace(/\s*<[^>]*>|`/g, '').trim()).join('\n'),
    text: paragraphs
      .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .join('\n\n')
  }
}

/** The credit for a package whose license file has no copyright line. */
function getCredit({name, author}: Manifest): string {
  if (META_PACKAGES.test(name)) return META_COPYRIGHT
  return typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : (author?.name ?? '')
}

export function readPackageLicense(directory: string): PackageLicense {
  const manifest: Manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
  const id = LICENSE_IDS[manifest.name] ?? manifest.license
  if (!id) throw new Error(`Package "${manifest.name}" has no license field. Add it to LICENSE_IDS.`)

  const fileName = readdirSync(directory).find(name => /^licen[cs]e([.-]|$)/i.test(name))
  const {copyright, text} = fileName ? readLicenseFile(join(directory, fileName)) : {copyright: '', text: ''}
  return {name: manifest.name, id, copyright: copyright || getCredit(manifest), text}
}
