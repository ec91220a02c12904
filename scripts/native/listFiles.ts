import {execFileSync} from 'node:child_process'

/** The repository's files that match `patterns`, committed or not, without the ignored ones. */
export function listFiles(...patterns: string[]): string[] {
  const options = ['--cached', '--others', '--exclude-standard', '-z']
  return execFileSync('git', ['ls-files', ...options, ...patterns], {encoding: 'utf8'})
    .split('\0')
    .filter(Boolean)
}
