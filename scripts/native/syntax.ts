import {execFileSync} from 'node:child_process'
import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi'

registerDynamicLanguage({kotlin, swift})

/** The repository's files that match `patterns`, committed or not, without the ignored ones. */
export function listFiles(...patterns: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard', '-z']
  return execFileSync('git', ['ls-files', ...options, ...patterns], {encoding: 'utf8'})
    .split('\0')
    .filter(Boolean)
}

/** The parser recovers from a missing token by inserting an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node]
  return node.children().flatMap(findErrorNodes)
}

/** The 1-based lines of the syntax errors in `source`. */
export function findSyntaxErrorLines(language: 'swift' | 'kotlin', source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map(node => node.range().start.line + 1)
}
