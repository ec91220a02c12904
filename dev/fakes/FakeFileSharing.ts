import type {View} from 'react-native'

import type {FileSharing, PickedFile} from '@service/fileSharing/FileSharing'

interface SharedFile {
  fileName: string
  json?: string
  size?: {width: number; height: number}
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = []
  /** The contents of the file that the user picks. Null cancels the picker. */
  pickedText: string | null = null
  /** While set, every call rejects with it. */
  error: Error | null = null

  async shareJson(fileName: string, json: string): Promise<void> {
    if (this.error) throw this.error
    this.sharedFiles.push({fileName, json})
  }

  async shareViewImage(fileName: string, _view: View, size: {width: number; height: number}): Promise<void> {
    if (this.error) throw this.error
    this.sharedFiles.push({fileName, size})
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.error) throw this.error
    const text = this.pickedText
    if (text === null) return null
    return {sizeBytes: new TextEncoder().encode(text).length, readText: async () => text, dispose: () => {}}
  }
}
