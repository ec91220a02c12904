import {readFileSync, statSync} from 'node:fs'

import {collectLicenses, LICENSES_PATH} from '../collectLicenses'

const licenseGroups = collectLicenses()

function findNotice(name) {
  const notices = licenseGroups.flatMap(({id, notices}) => notices.map(notice => ({id, ...notice})))
  return notices.find(notice => notice.names.includes(name))
}

test('the bundled file is up to date (run `npm run generate:licenses`)', () => {
  expect(JSON.parse(readFileSync(LICENSES_PATH, 'utf8'))).toEqual(licenseGroups)
})

test('the bundled file stays under 80 KB', () => {
  expect(statSync(LICENSES_PATH).size).toBeLessThan(80_000)
})

test.each([
  ['react-native', 'MIT', 'Meta Platforms'],
  ['internmap', 'ISC', 'Mike Bostock'],
  ['Inter', 'OFL-1.1', 'The Inter Project Authors']
])('%s is listed under %s with its own copyright notice', (name, id, holder) => {
  expect(findNotice(name)).toMatchObject({id, copyright: expect.stringContaining(holder)})
})

test.each(['jest', '@expo/cli'])('the tool %s is not listed', name => {
  expect(findNotice(name)).toBeUndefined()
})
