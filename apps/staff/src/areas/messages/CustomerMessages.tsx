import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { router } from 'expo-router';
import { useApi, useCan } from '@/data';
import { ListRow, Section } from '@/ui';

export function CustomerMessages({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const mayReply = useCan('messages.reply');
  const last = useApi(api.listMessages, mayReply ? { customerId, limit: 1 } : null).data?.items[0];
  if (!mayReply) return null;
  return (
    <Section>
      <ListRow
        icon="message-square"
        title={t`Messages`}
        subtitle={last?.text}
        onPress={() => router.push(`/messages?customerId=${customerId}`)}
      />
    </Section>
  );
}
