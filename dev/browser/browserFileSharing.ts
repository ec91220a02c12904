import {captureRef} from 'react-native-view-shot'

import type {FileSharing} from '@service/fileSharing/FileSharing'

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), {download: fileName, href: url}).click()
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'})
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareJson(fileName, json) {
    downloadFile(fileName, `data:application/json,${encodeURIComponent(json)}`)
  },

  async shareViewImage(fileName, view, size) {
    downloadFile(fileName, await captureRef(view, {...size, format: 'png', result: 'data-uri'}))
  },

  async pickFile() {
    const file = await chooseFile()
    return file ? {sizeBytes: file.size, readText: () => file.text(), dispose: () => {}} : null
  }
}
