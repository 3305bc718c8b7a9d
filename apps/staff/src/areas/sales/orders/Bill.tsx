import { useLingui } from '@lingui/react/macro';
import { formatMoney, type billOf } from '@phone-retail/core';
import { KeyValue, ListRow, Money, Section } from '@/ui';

/** An order's lines and totals, to read. */
export function Bill({ bill }: { bill: ReturnType<typeof billOf> }) {
  const { t } = useLingui();
  const cuts = [
    { label: t`Discount`, fen: bill.discount - bill.couponDiscount - bill.pointsDiscount },
    { label: t`Coupons`, fen: bill.couponDiscount },
    { label: t`Paid in points`, fen: bill.pointsDiscount },
  ];
  return (
    <Section>
      {bill.lines.map(({ name, imei, qty, gift, unitPrice, lineDiscount }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={[imei ?? `${formatMoney(unitPrice)} × ${qty}`, gift && t`Gift`]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <>
              <Money bold fen={unitPrice * qty - lineDiscount} />
              {lineDiscount > 0 && <Money struck muted variant="secondary" fen={unitPrice * qty} />}
            </>
          }
        />
      ))}
      {bill.discount > 0 && <KeyValue label={t`Subtotal`} value={<Money fen={bill.subtotal} />} />}
      {cuts.map(
        ({ label, fen }) =>
          fen > 0 && <KeyValue key={label} label={label} value={<Money fen={-fen} />} />,
      )}
      <KeyValue bold label={t`Total`} value={<Money bold variant="heading" fen={bill.total} />} />
    </Section>
  );
}
