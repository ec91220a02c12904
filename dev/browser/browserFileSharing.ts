import type {View} from 'react-native'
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

/** html2canvas draws at the size on screen and enlarges the pixels, so this captures a copy that is enlarged by CSS. */
async function captureElement(element: HTMLElement, size: {width: number; height: number}): Promise<string> {
  const copy = element.cloneNode(true) as HTMLElement
  Object.assign(copy.style, {transform: `scale(${size.width / element.offsetWidth})`, transformOrigin: 'top left'})
  const frame = document.createElement('div')
  Object.assign(frame.style, {
    position: 'fixed',
    top: 0,
    left: '100%',
    width: `${size.width}px`,
    height: `${size.height}px`
  })
  frame.append(copy)
  document.body.append(frame)
  try {
    return await captureRef(frame as unknown as View, {...size, format: 'png', result: 'data-uri'})
  } finally {
    frame.remove()
  }
}

/** A download stands in for the share sheet. */
export const browserFileSharing: FileSharing = {
  async shareJson(fileName, json) {
    downloadFile(fileName, `data:application/json,${encodeURIComponent(json)}`)
  },

  async shareViewImage(fileName, view, size) {
    downloadFile(fileName, await captureElement(view as unknown as HTMLElement, size))
  },

  async pickFile() {
    const file = await chooseFile()
    return file ? {sizeBytes: file.size, readText: () => file.text(), dispose: () => {}} : null
  }
}
