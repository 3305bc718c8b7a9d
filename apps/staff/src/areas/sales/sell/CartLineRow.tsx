import { useLingui } from '@lingui/react/macro';
import { formatMoney, lacksUnit, type CartLine, type LinePrice } from '@phone-retail/core';
import { memo } from 'react';
import { Badge, IconButton, ListRow, Money, Row, Text } from '@/ui';

interface CartLineRowProps extends Pick<LinePrice, 'unitPrice' | 'lineDiscount'> {
  line: CartLine;
  onPress: (line: CartLine) => void;
  onRemove: (line: CartLine) => void;
}

/** A scan draws the new line and leaves the others alone. */
export const CartLineRow = memo(function CartLineRow({
  line,
  unitPrice,
  lineDiscount,
  onPress,
  onRemove,
}: CartLineRowProps) {
  const { t } = useLingui();
  const { qty, imei, gift } = line;
  const { name } = line.product;
  const off = formatMoney(lineDiscount);

  return (
    <ListRow
      title={name}
      subtitle={
        <Row wrap gap="xs">
          {lacksUnit(line) ? (
            <Badge tone="warning" icon="scan-barcode" label={t`Choose the IMEI`} />
          ) : (
            <Text variant="secondary" muted>
              {imei ?? `${formatMoney(unitPrice)} × ${qty}`}
            </Text>
          )}
          {gift && <Badge tone="success" icon="gift" label={t`Gift`} />}
          {!gift && lineDiscount > 0 && <Badge tone="warning" label={t`${off} off`} />}
        </Row>
      }
      trailing={<Money bold fen={unitPrice * qty - lineDiscount} />}
      action={<IconButton icon="x" label={t`Remove ${name}`} onPress={() => onRemove(line)} />}
      onPress={() => onPress(line)}
    />
  );
});
