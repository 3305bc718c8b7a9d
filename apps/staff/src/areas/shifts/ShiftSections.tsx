import { useLingui } from '@lingui/react/macro';
import {
  drawerOf,
  formatMoney,
  isInHand,
  netOf,
  netTakings,
  isProvider,
  isTender,
  type MethodTakings,
  type Shift,
} from '@phone-retail/core';
import type { PropsWithChildren } from 'react';
import { useMethodNames } from '@/areas/payments';
import { useDateTime, useNames } from '@/data';
import { KeyValue, ListRow, Money, Section } from '@/ui';

/** The float, and the cash that came and went without a sale. */
export function DrawerSection({ shift, children }: PropsWithChildren<{ shift: Shift }>) {
  const { t } = useLingui();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();
  const { float } = drawerOf(shift);
  const carriedOver = formatMoney(shift.carriedOver);
  const differs = shift.openedAt !== null && float !== shift.carriedOver;
  const floats = shift.entries.filter(({ kind }) => kind === 'float');
  const moves = shift.entries.filter(({ kind }) => kind !== 'float');
  const floatNotes = [
    ...(differs ? [t`The last shift left ${carriedOver}`] : []),
    ...floats.map(({ madeBy, amount }) => {
      const [name, stated] = [nameOf(madeBy), formatMoney(amount)];
      return t`${name} confirmed ${stated}`;
    }),
  ];
  return (
    <Section title={t`Cash drawer`}>
      <ListRow
        title={t`Opening float`}
        subtitle={floatNotes.join(' · ') || undefined}
        trailing={<Money bold fen={float} />}
      />
      {moves.map(({ id, kind, amount, reason, madeBy, at }) => (
        <ListRow
          key={id}
          title={reason}
          subtitle={`${dateTime(at).slice(5)} · ${nameOf(madeBy)}`}
          trailing={<Money bold fen={kind === 'cash_in' ? amount : -amount} />}
        />
      ))}
      {children}
    </Section>
  );
}

export function TakingsSections({ shift: { takings } }: { shift: Shift }) {
  const { t } = useLingui();
  if (!takings) return null;
  return (
    <>
      <MethodSection
        title={t`Confirmed by staff`}
        rows={takings.filter(({ method }) => isInHand(method))}
      />
      <MethodSection
        title={t`Confirmed by the provider`}
        rows={takings.filter(({ method }) => isProvider(method))}
      />
      <Section>
        <KeyValue bold label={t`Takings after refunds`} value={formatMoney(netTakings(takings))} />
      </Section>
      <MethodSection
        title={t`Paid by others, later or in kind`}
        rows={takings.filter(({ method }) => isTender(method))}
      />
    </>
  );
}

function MethodSection({ title, rows }: { title: string; rows: MethodTakings[] }) {
  const { t } = useLingui();
  const names = useMethodNames();
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      {rows.map((row) => {
        const [received, refunded] = [formatMoney(row.received), formatMoney(row.refunded)];
        return (
          <ListRow
            key={row.method}
            title={names[row.method]}
            subtitle={row.refunded ? t`Took ${received}, refunded ${refunded}` : undefined}
            trailing={<Money bold fen={netOf(row)} />}
          />
        );
      })}
    </Section>
  );
}
