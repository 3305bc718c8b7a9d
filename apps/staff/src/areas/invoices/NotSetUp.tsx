import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useCan } from '@/data';
import { EmptyState } from '@/ui';

export function NotSetUp() {
  const { t } = useLingui();
  const mayConfigure = useCan('invoices.configure');
  const setUp = { label: t`Set up e-invoices`, onPress: () => router.push('/settings/invoices') };
  return (
    <EmptyState
      icon="file-text"
      title={t`E-invoices are not set up`}
      message={t`Once the owner adds the Nuonuo account in Settings, any paid order can be invoiced.`}
      action={mayConfigure ? setUp : undefined}
    />
  );
}
