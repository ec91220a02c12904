import type {View} from 'react-native'

export interface PickedFile {
  sizeBytes: number
  readText(): Promise<string>
  /** Removes the picker's temporary copy. */
  dispose(): void
}

export interface FileSharing {
  /** Opens the share sheet with a JSON file. */
  shareJson(fileName: string, json: string): Promise<void>
  /** Renders `view` to a PNG of `size` pixels and opens the share sheet with it. */
  shareViewImage(fileName: string, view: View, size: {width: number; height: number}): Promise<void>
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
}
