import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi'

registerDynamicLanguage({kotlin, swift})

/** The parser recovers from a missing token by inserting an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node]
  return node.children().flatMap(findErrorNodes)
}

/** The 1-based lines of the syntax errors in `source`. */
export function findSyntaxErrorLines(language: 'swift' | 'kotlin', source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map(node => node.range().start.line + 1)
}
