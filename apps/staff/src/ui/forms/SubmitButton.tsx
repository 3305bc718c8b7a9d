import { useLingui } from '@lingui/react/macro';
import { useSelector } from '@tanstack/react-form';
import { Button, type ButtonProps } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Stack } from '../layout/Stack';
import { useFormContext } from './context';
import { submitForm } from './submitForm';

/** Says above itself why the form was not saved, since the field at fault may be out of sight. */
export function SubmitButton({ grow, ...button }: Omit<ButtonProps, 'onPress' | 'loading'>) {
  const { t } = useLingui();
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const hasFieldErrors = useSelector(form.store, (state) => !state.isFieldsValid);
  const failure = useSelector(form.store, (state) =>
    (state.errors as unknown[]).find((error) => typeof error === 'string'),
  );
  const problem = failure ?? (hasFieldErrors ? t`Check the fields marked in red` : undefined);

  return (
    <Stack gap="sm" grow={grow}>
      {!!problem && <Banner tone="danger" message={problem} />}
      <Button
        variant="primary"
        {...button}
        loading={isSubmitting}
        onPress={() => submitForm(form)}
      />
    </Stack>
  );
}
