import { useLingui } from '@lingui/react/macro';
import type { Unit } from '@phone-retail/core';
import { Badge } from '@/ui';

export function UnitBadge({ unit }: { unit: Unit }) {
  const { t } = useLingui();
  const badges = {
    in_stock: <Badge tone="success" label={t({ message: 'In stock', context: 'unit' })} />,
    sold: <Badge label={t({ message: 'Sold', context: 'unit' })} />,
    faulty: <Badge tone="danger" label={t({ message: 'Faulty', context: 'unit' })} />,
    transit: <Badge tone="warning" label={t({ message: 'In transit', context: 'unit' })} />,
    gone: <Badge label={t`No longer held`} />,
  };
  return unit.reservedBy ? <Badge tone="warning" label={t`Being paid for`} /> : badges[unit.status];
}
