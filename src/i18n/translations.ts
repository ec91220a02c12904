import type {Language} from '@data/models/config'

import {de} from './locales/de'
import {en} from './locales/en'
import {es} from './locales/es'
import {fr} from './locales/fr'
import {ja} from './locales/ja'
import {pt} from './locales/pt'

export const TRANSLATIONS: Record<Language, object> = {en, de, es, fr, pt, ja}

/** The dotted path of each text. A `{one, other}` plural is one text. */
type TextPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | {one: string; other: string}
    ? Key
    : `${Key}.${TextPath<Node[Key]>}`
}[keyof Node & string]

export type TranslationKey = TextPath<typeof en>
