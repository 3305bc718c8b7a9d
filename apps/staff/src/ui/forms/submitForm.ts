import type { AnyFormApi } from '@tanstack/react-form';

/** Submits once at a time, and forgets the last refusal, which would otherwise block a retry. */
export function submitForm(form: AnyFormApi) {
  if (form.state.isSubmitting) return;
  form.setErrorMap({ onSubmit: { fields: {} } });
  void form.handleSubmit();
}
