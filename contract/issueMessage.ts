import type { z } from 'zod';

type Issue = z.core.$ZodRawIssue;
type SchemaParameters = { error: (issue: Issue) => string };

const MAX_QUOTED_LENGTH = 40;

function formatPath(issue: Issue): string {
  return issue.path?.join('.') || 'request';
}

function formatInput({ input }: Issue): string {
  if (input === undefined) return 'nothing';
  if (typeof input === 'string' && input.length > MAX_QUOTED_LENGTH) {
    return `${input.length} characters`;
  }
  return typeof input === 'number' ? String(input) : JSON.stringify(input);
}

/** Gives a schema messages such as "limit must be an integer from 1 to 50, received 51". */
export function describeValue(expected: string): SchemaParameters {
  return {
    error: (issue) => `${formatPath(issue)} must be ${expected}, received ${formatInput(issue)}`,
  };
}

/** Gives a strict object schema messages that list its `fields`. */
export function describeObject(fields: string): SchemaParameters {
  return {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `${formatPath(issue)} accepts only ${fields}, received ${issue.keys.join(', ')}`
        : describeValue(`an object with ${fields}`).error(issue),
  };
}
