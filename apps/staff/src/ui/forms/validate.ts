import { t } from '@lingui/core/macro';
import { getBy, setBy } from '@tanstack/react-form';
import type { z } from 'zod';

type Issue = z.core.$ZodIssue;

const isBlank = (value: unknown) => value === '' || value === null || value === undefined;

/** The name that the form gives to the field, such as `lines[0].qty`. */
export const fieldNameOf = ({ path }: Issue) =>
  path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');

/**
 * An empty field holds '' or null, where a schema may want null or nothing at all. Each blank is
 * passed as the first of these that its schema takes, so forms can use the server's own schemas.
 */
export function parseValues<Schema extends z.ZodType>(schema: Schema, values: unknown) {
  let input = values;
  let result = schema.safeParse(input);
  for (const blank of [null, undefined]) {
    if (result.success) break;
    for (const name of result.error.issues.map(fieldNameOf)) {
      if (name !== '' && isBlank(getBy(input, name))) input = setBy(input, name, blank);
    }
    result = schema.safeParse(input);
  }
  return result;
}

/** What is wrong with a field: words ready to show, or an issue for the field to word. */
export type Problem = string | Issue;

export function problemOf(issue: Issue, value: unknown, ownWording?: string): Problem {
  return isBlank(value) ? t`This is required` : (ownWording ?? issue);
}

/** A money field passes `formatLimit`, since its schema's limits are in fen. */
export function wordProblem(
  issue: Problem,
  formatLimit: (limit: number) => string = String,
): string {
  if (typeof issue === 'string') return issue;
  if (issue.code === 'too_small') {
    const limit = formatLimit(Number(issue.minimum));
    if (issue.origin === 'string')
      return issue.minimum === 1 ? t`This is required` : t`Enter at least ${limit} characters`;
    if (issue.origin === 'array') return t`Choose at least ${limit}`;
    return issue.inclusive ? t`Enter ${limit} or more` : t`Enter more than ${limit}`;
  }
  if (issue.code === 'too_big') {
    const limit = formatLimit(Number(issue.maximum));
    if (issue.origin === 'string') return t`Enter at most ${limit} characters`;
    if (issue.origin === 'array') return t`Choose at most ${limit}`;
    return issue.inclusive ? t`Enter ${limit} or less` : t`Enter less than ${limit}`;
  }
  return t`This does not look right. Please check it`;
}
