import {PixelRatio, Platform} from 'react-native'
import {getDocumentAsync} from 'expo-document-picker'
import {Directory, File, Paths} from 'expo-file-system'
import {shareAsync, type SharingOptions} from 'expo-sharing'
import {captureRef, releaseCapture} from 'react-native-view-shot'

import type {FileSharing} from './FileSharing'

// Android resolves shareAsync while the receiving app may still be reading the file.
const REMOVAL_DELAY_MS = Platform.OS === 'android' ? 60_000 : 0

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared')
}

function removeEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete()
}

/** Removes files that a share left behind when the app was terminated before their removal. */
export function removeSharedFiles(): void {
  removeEntry(getShareDirectory())
}

async function shareTemporaryFile(
  fileName: string,
  writeFile: (file: File) => void | Promise<void>,
  options: SharingOptions
): Promise<void> {
  const directory = new Directory(getShareDirectory(), String(Date.now()))
  directory.create({intermediates: true})
  try {
    const file = new File(directory, fileName)
    await writeFile(file)
    await shareAsync(file.uri, options)
  } finally {
    setTimeout(() => removeEntry(directory), REMOVAL_DELAY_MS)
  }
}

export const expoFileSharing: FileSharing = {
  shareJson: (fileName, json) =>
    shareTemporaryFile(fileName, file => file.write(json), {mimeType: 'application/json', UTI: 'public.json'}),

  async shareViewImage(fileName, view, size) {
    // react-native-view-shot takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1
    const uri = await captureRef(view, {format: 'png', width: size.width / scale, height: size.height / scale})
    try {
      await shareTemporaryFile(fileName, file => new File(uri).copy(file), {mimeType: 'image/png', UTI: 'public.png'})
    } finally {
      releaseCapture(uri)
    }
  },

  async pickFile() {
    const result = await getDocumentAsync({copyToCacheDirectory: true})
    if (result.canceled) return null
    const file = new File(result.assets[0].uri)
    return {sizeBytes: file.size, readText: () => file.text(), dispose: () => removeEntry(file)}
  }
}
