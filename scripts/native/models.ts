import {FetchingJSONSchemaStore, InputData, JSONSchemaInput, quicktype, type RendererOptions} from 'quicktype-core'
import {zodToJsonSchema} from 'zod-to-json-schema'

import {SNAPSHOT_DEFINITIONS, SNAPSHOT_VERSION, widgetSnapshotSchema} from '@data/models/snapshot'

import {createNotice, type GeneratedFiles, SHARED_ANDROID_DIRECTORY} from './rendering'

const HEADER = `// ${createNotice('src/data/models/snapshot.ts')}`

async function renderModels<Language extends 'swift' | 'kotlin'>(
  lang: Language,
  rendererOptions: Partial<RendererOptions<Language>>
): Promise<string> {
  const schema = zodToJsonSchema(widgetSnapshotSchema, {definitions: SNAPSHOT_DEFINITIONS})
  const schemaInput = new JSONSchemaInput(new FetchingJSONSchemaStore())
  await schemaInput.addSource({name: 'WidgetSnapshot', schema: JSON.stringify(schema)})
  const inputData = new InputData()
  inputData.addInput(schemaInput)

  const {lines} = await quicktype({inputData, lang, rendererOptions, leadingComments: []})
  return lines.join('\n').trim()
}

export async function generateModelFiles(): Promise<GeneratedFiles> {
  const swift = await renderModels('swift', {
    initializers: false,
    sendable: true
  })
  const kotlin = await renderModels('kotlin', {
    framework: 'kotlinx',
    package: 'app.tidemark.snapshot'
  })
  return {
    'targets/_shared/WidgetSnapshot.swift': `${HEADER}\n\n${swift}\n\nlet snapshotVersion = ${SNAPSHOT_VERSION}\n`,
    [`${SHARED_ANDROID_DIRECTORY}/java/app/tidemark/snapshot/WidgetSnapshot.kt`]: `${HEADER}\n\n${kotlin}\n\nconst val SNAPSHOT_VERSION = ${SNAPSHOT_VERSION}L\n`
  }
}
