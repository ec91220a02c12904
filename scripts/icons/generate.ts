// Writes the icon font and glyph map with only the icons that the source names.
// The full set has 7,400 glyphs, whose map alone is 177 KB of bytecode.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs'
import path from 'node:path'
import subsetFont from 'subset-font'

const VENDOR_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons'
const SOURCE_DIRECTORIES = ['src', 'dev']
const STRING_LITERAL_PATTERN = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g

function listSourceStrings(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .flatMap(file => readFileSync(path.join(directory, file), 'utf8').match(STRING_LITERAL_PATTERN) ?? [])
}

async function generateIcons(): Promise<void> {
  const sourceStrings = new Set(SOURCE_DIRECTORIES.flatMap(listSourceStrings))
  const allGlyphs: Record<string, number> = JSON.parse(
    readFileSync(`${VENDOR_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8')
  )
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => sourceStrings.has(name)))
  const fullFont = readFileSync(`${VENDOR_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`)
  const characters = String.fromCodePoint(...Object.values(glyphs))

  writeFileSync('src/assets/icons.json', `${JSON.stringify(glyphs, null, 2)}\n`)
  writeFileSync('src/assets/icons.ttf', await subsetFont(fullFont, characters, {targetFormat: 'sfnt'}))
}

void generateIcons()
