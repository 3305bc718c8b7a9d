import {
  createFormHook,
  getBy,
  revalidateLogic,
  useSelector,
  type AnyFormApi,
} from '@tanstack/react-form';
import { use } from 'react';
import type { z } from 'zod';
import { boundFields } from './bound-fields';
import { fieldContext, formContext } from './context';
import { ErrorWording } from './ErrorWording';
import { SubmitButton } from './SubmitButton';
import { useLeaveGuard } from './useLeaveGuard';
import { fieldNameOf, parseValues, problemOf, wordProblem, type Problem } from './validate';

const { useAppForm: useBoundForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: boundFields,
  formComponents: { SubmitButton },
});

/** Thrown from `onSubmit`, it puts a refusal beside the field that caused it. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

interface FormOptions<Values, Schema extends z.ZodType> {
  schema: Schema;
  defaultValues: Values;
  /** Gets the schema's output. If it throws, the form says why and keeps its values. */
  onSubmit: (input: z.output<Schema>) => unknown;
  /** By field name: what to say of a wrong value, in place of the general wording. */
  messages?: Record<string, string>;
}

/** Every edit makes a new values object, so one that is in here has not been edited since saving. */
const savedValues = new WeakSet<object>();

/** Checks on submit, and from then on at every change. */
export function useAppForm<Values extends object, Schema extends z.ZodType>({
  schema,
  defaultValues,
  onSubmit,
  messages,
}: FormOptions<Values, Schema>) {
  const wordError = use(ErrorWording);

  function check({ value, formApi }: { value: Values; formApi: AnyFormApi }) {
    const { error } = parseValues(schema, value);
    if (!error) return undefined;
    const problems = error.issues.map((issue) => {
      const name = fieldNameOf(issue);
      return {
        field: name,
        problem: problemOf(issue, name ? getBy(value, name) : value, messages?.[name]),
      };
    });
    return place(problems, formApi);
  }

  // Saving runs as the last validator, which is how the library takes a server's refusals.
  async function save({ value, formApi }: { value: Values; formApi: AnyFormApi }) {
    const { data, success } = parseValues(schema, value);
    if (!success) return check({ value, formApi });
    try {
      await onSubmit(data);
      savedValues.add(value);
      return undefined;
    } catch (error) {
      const refusal =
        error instanceof FieldError
          ? { field: error.field, problem: error.message }
          : { field: '', problem: wordError(error) };
      return place([refusal], formApi);
    }
  }

  return useBoundForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: check, onSubmitAsync: save },
  });
}

/** Each field shows its first problem. One that has no field on screen goes above the button. */
function place(problems: { field: string; problem: Problem }[], form: AnyFormApi) {
  const placed: { form?: string; fields: Record<string, Problem> } = { fields: {} };
  for (const { field, problem } of problems) {
    if (field && form.getFieldInfo(field).instance) placed.fields[field] ??= problem;
    else placed.form ??= wordProblem(problem);
  }
  return placed;
}

export function useHasUnsavedChanges(form: AnyFormApi): boolean {
  return useSelector(
    form.store,
    (state) =>
      !state.isDefaultValue && !state.isSubmitting && !savedValues.has(state.values as object),
  );
}

/** Asks before the screen is left while the form holds changes that are not saved. */
export function useFormLeaveGuard(form: AnyFormApi) {
  useLeaveGuard(useHasUnsavedChanges(form));
}
