import { useLingui } from '@lingui/react/macro';
import type { DiscountRequest } from '@phone-retail/core';
import { ListRow, Money } from '@/ui';

/** Goods with what they are sold for, above what the list asks if that is more. */
export function PricedLines({ lines }: Pick<DiscountRequest, 'lines'>) {
  const { t } = useLingui();
  return lines.map((line, index) => (
    <ListRow
      key={index}
      title={`${line.name} × ${line.qty}`}
      subtitle={line.gift ? t`Gift` : (line.imei ?? undefined)}
      trailing={
        <>
          <Money bold fen={line.total} />
          {line.total < line.listPrice * line.qty && (
            <Money struck muted variant="secondary" fen={line.listPrice * line.qty} />
          )}
        </>
      }
    />
  ));
}
