import { Text, useBinding } from '@/ui';
import { CustomerChoice } from './CustomerLink';

/** For a form's field that holds a customer's id. */
export function CustomerField() {
  const { value, error, onChange } = useBinding<string | null>();
  return (
    <>
      <CustomerChoice customerId={value} onChange={onChange} />
      {error && (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}
