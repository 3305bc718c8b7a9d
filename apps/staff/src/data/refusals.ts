import { isProblem, type ProblemCode } from '@phone-retail/core';
import { FieldError } from '@/ui';
import { describeError } from './wording';

/** For a form's `catch`: puts each of these refusals beside its field. */
export const besideFields = (fields: Partial<Record<ProblemCode, string>>) => (error: unknown) => {
  const field = isProblem(error) ? (fields[error.code] ?? error.details.field) : undefined;
  throw field ? new FieldError(field, describeError(error)) : error;
};
