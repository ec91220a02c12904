import {readdirSync} from 'node:fs'
import {createRequire} from 'node:module'
import path from 'node:path'

import type {Screenshot} from './support/Screenshot'
import {test} from './support/test'
import {waitUntilIdle} from './support/waitUntilIdle'

const LIST_DIRECTORY = path.join(__dirname, 'screenshots')
const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots')
const THEMES = ['dark', 'light'] as const
const PHONE_HEIGHT = 844

const language = process.env.SCREENSHOT_LANGUAGE
const widthText = process.env.SCREENSHOT_WIDTH
const width = Number(widthText ?? 390)
const loadModule = createRequire(__filename)

for (const fileName of readdirSync(LIST_DIRECTORY)) {
  const area = path.parse(fileName).name
  const screenshots: Screenshot[] = loadModule(path.join(LIST_DIRECTORY, fileName)).screenshots

  for (const {name, path: screenPath, parameters, height = PHONE_HEIGHT, prepare} of screenshots) {
    test(`${area}/${name}`, async ({page, openApp}) => {
      await page.setViewportSize({width, height})
      await openApp(screenPath, {...(language && {language}), ...parameters})
      await waitUntilIdle(page)
      await prepare?.(page)

      for (const theme of THEMES) {
        await page.emulateMedia({colorScheme: theme})
        await waitUntilIdle(page)
        const outputName = [name, theme, language, widthText].filter(Boolean).join('-')
        await page.screenshot({path: path.join(OUTPUT_DIRECTORY, area, `${outputName}.png`)})
      }
    })
  }
}
