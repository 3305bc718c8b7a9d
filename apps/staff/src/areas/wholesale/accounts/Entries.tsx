import { useLingui } from '@lingui/react/macro';
import { api, isReversibleEntry, type AccountEntry } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useMethodNames } from '@/areas/payments';
import { ReasonSheet } from '@/areas/purchasing';
import { command, useApiPages, useCan, useDateTime } from '@/data';
import { Badge, KeyValue, ListRow, Money, PagedSection } from '@/ui';
import { useEntryNames } from '../names';

export function Entries({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const pages = useApiPages(api.listAccountEntries, { customerId, limit: 20 });
  const [reversing, setReversing] = useState<AccountEntry | null>(null);
  const maySell = useCan('wholesale.sell');
  const mayReverse = useCan('balances.manage');
  const kindNames = useEntryNames();
  const methodNames = useMethodNames();
  const dateTime = useDateTime();

  const detailsOf = ({ happenedAt, dueOn, method, note }: AccountEntry) =>
    [
      dateTime(happenedAt).slice(0, 10),
      dueOn && t`due ${dueOn}`,
      method && methodNames[method],
      note,
    ]
      .filter(Boolean)
      .join(' · ');
  function opener(entry: AccountEntry) {
    if (entry.orderId && maySell) return () => router.push(`/wholesale/orders/${entry.orderId}`);
    if (mayReverse && isReversibleEntry(entry) && !entry.reversed) return () => setReversing(entry);
    return undefined;
  }

  return (
    <>
      <PagedSection title={t`Account entries`} pages={pages} empty={t`No dealings yet`}>
        {(entry) => (
          <ListRow
            title={`${kindNames[entry.kind]} ${entry.orderNumber ?? ''}`}
            subtitle={detailsOf(entry)}
            trailing={
              <>
                <Money bold fen={entry.amount} struck={entry.reversed} />
                {entry.reversed && <Badge label={t`Reversed`} />}
              </>
            }
            onPress={opener(entry)}
          />
        )}
      </PagedSection>
      {reversing && (
        <ReasonSheet
          title={t`Reverse this entry`}
          submitLabel={t`Reverse it`}
          onSubmit={(reason) =>
            command(api.reverseAccountEntry, { customerId, entryId: reversing.id, reason })
          }
          onClose={() => setReversing(null)}
        >
          <KeyValue
            flush
            label={kindNames[reversing.kind]}
            value={<Money bold fen={Math.abs(reversing.amount)} />}
          />
        </ReasonSheet>
      )}
    </>
  );
}
