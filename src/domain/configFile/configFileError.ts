import type {z} from 'zod/v3'

import {METRIC_TYPES} from '@data/models/metric'

export interface ConfigFileError {
  cause:
    | 'tooLarge'
    | 'unreadable'
    | 'notJson'
    | 'notConfig'
    | 'wrongVersion'
    | 'unknownMetric'
    | 'unknownField'
    | 'missingField'
    | 'invalidValue'
  /** The version, metric or field path that `cause` refers to. */
  subject?: string
}

const MAX_SUBJECT_LENGTH = 40

function truncateSubject(text: string): string {
  return text.length > MAX_SUBJECT_LENGTH ? `${text.slice(0, MAX_SUBJECT_LENGTH)}…` : text
}

/** Reports one issue. An unknown field goes first, since a misspelling also makes the correct field missing. */
export function toConfigFileError(issues: z.ZodIssue[]): ConfigFileError {
  const issue = issues.find(({code}) => code === 'unrecognized_keys') ?? issues[0]
  const fieldNames = issue.path.filter(part => typeof part === 'string')

  if (issue.code === 'unrecognized_keys') {
    return {cause: 'unknownField', subject: truncateSubject([...fieldNames, issue.keys[0]].join('.'))}
  }
  if (issue.code === 'invalid_enum_value' && issue.options.includes(METRIC_TYPES[0])) {
    return {cause: 'unknownMetric', subject: truncateSubject(String(issue.received))}
  }
  const isMissing = issue.code === 'invalid_type' && issue.received === 'undefined'
  return {cause: isMissing ? 'missingField' : 'invalidValue', subject: fieldNames.join('.')}
}
