import {getDocumentAsync} from 'expo-document-picker'
import {Directory, File, Paths} from 'expo-file-system'
import {shareAsync} from 'expo-sharing'
import {captureRef, releaseCapture} from 'react-native-view-shot'

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name)
  file.write(text)
  return file.uri
}

/**
 * Makes the libraries behind `expoFileSharing` use the in-memory file system that expo-file-system has for Jest.
 * The test file calls `jest.mock` for the other three. Returns the list to which the share sheet adds each file.
 */
export function mockFileSharingLibraries({pickedText = ''} = {}) {
  const sharedFiles = []
  jest.mocked(captureRef).mockImplementation(async () => writeCacheFile('capture.png', 'pixels'))
  jest.mocked(releaseCapture).mockImplementation(uri => new File(uri).delete())
  jest.mocked(getDocumentAsync).mockImplementation(async () => ({
    canceled: false,
    assets: [{uri: writeCacheFile('picked.json', pickedText)}]
  }))
  jest.mocked(shareAsync).mockImplementation(async uri => {
    const file = new File(uri)
    sharedFiles.push({name: file.name, text: await file.text()})
  })
  return sharedFiles
}

/** The names of the files in `directory`, at any depth. */
export function listFileNames(directory) {
  return directory.list().flatMap(entry => (entry instanceof Directory ? listFileNames(entry) : entry.name))
}
