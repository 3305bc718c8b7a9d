import { useLingui } from '@lingui/react/macro';
import { formatMoney, lacksUnit, type CartLine, type LinePrice } from '@phone-retail/core';
import { Badge, IconButton, ListRow, Money, Row, Text } from '@/ui';
import { useTicket } from '../ticket';

export function CartLineRow({
  line,
  onPress,
}: {
  line: CartLine & LinePrice;
  onPress: () => void;
}) {
  const { t } = useLingui();
  const { dispatch } = useTicket();
  const { key, qty, imei, gift, unitPrice, lineDiscount } = line;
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
      action={
        <IconButton
          icon="x"
          label={t`Remove ${name}`}
          onPress={() => void dispatch({ type: 'remove_line', key })}
        />
      }
      onPress={onPress}
    />
  );
}
