import {z} from 'zod/v3'

/** Parses an ISO 8601 time to epoch milliseconds. */
export const isoTimeSchema = z
  .string()
  .transform(Date.parse)
  .refine(Number.isFinite, 'Expected an ISO 8601 time, such as 2027-01-10T17:00:00Z')

/** Throws an error that names the first invalid field of `input`. */
export function parseInput<Schema extends z.ZodTypeAny>(
  schema: Schema,
  input: unknown,
  name: string
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [{path, message}] = result.error.issues
  throw new Error(`Invalid ${name} "${path.join('.')}": ${message}`)
}
