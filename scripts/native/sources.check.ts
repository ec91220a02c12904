import assert from 'node:assert/strict'
import {readFileSync} from 'node:fs'
import {test} from 'node:test'

import {generateFiles} from './generateFiles'
import {listFiles} from './listFiles'
import {findSyntaxErrorLines} from './syntax'

test('the generated models, colors and strings match their sources', async () => {
  for (const [path, contents] of Object.entries(await generateFiles())) {
    assert.equal(readFileSync(path, 'utf8'), contents, `${path} is out of date. Run \`npm run generate:native\`.`)
  }
})

for (const {language, pattern, invalidSource} of [
  {language: 'swift', pattern: '*.swift', invalidSource: 'func run() { let value = (1 + 2 }'},
  {language: 'kotlin', pattern: '*.kt', invalidSource: 'fun run() { val value = (1 + 2 }'}
] as const) {
  test(`the ${language} parser reports a missing parenthesis`, () => {
    assert.notDeepEqual(findSyntaxErrorLines(language, invalidSource), [])
  })

  test(`every ${language} file parses`, () => {
    const paths = listFiles(pattern)
    const errors = paths.flatMap(path =>
      findSyntaxErrorLines(language, readFileSync(path, 'utf8')).map(line => `${path}:${line}`)
    )
    assert.notDeepEqual(paths, [])
    assert.deepEqual(errors, [])
  })
}
