const COMBINING_ACCENTS = /[\u0300-\u036f]/g
const KATAKANA = /[\u30a1-\u30f6]/g
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60

/** Characters that Unicode does not decompose, with what people type for them. */
const REPLACEMENTS: Record<string, string> = {Æ: 'AE', Œ: 'OE', Ø: 'O', Ł: 'L', '’': "'"}
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/** Folds case, accents, character width and katakana. It folds to upper case, which also turns ß into SS. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(KATAKANA, character => String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET))
}

/** The normalized words of a search. Empty when `text` is blank. */
export function parseSearchTerms(text: string): string[] {
  return normalizeSearchText(text).split(/\s+/).filter(Boolean)
}
