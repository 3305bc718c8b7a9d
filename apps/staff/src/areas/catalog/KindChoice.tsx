import { useLingui } from '@lingui/react/macro';
import { Segmented, useBinding } from '@/ui';
import { PRODUCT_KINDS, useKindNames, type ProductKind } from './product-kinds';

export function KindChoice({ kinds = PRODUCT_KINDS }: { kinds?: readonly ProductKind[] }) {
  const { t } = useLingui();
  const names = useKindNames();
  const { value, onChange } = useBinding<ProductKind>();
  return (
    <Segmented
      label={t`Type`}
      options={kinds.map((kind) => ({ value: kind, label: names[kind] }))}
      value={value}
      onChange={onChange}
    />
  );
}
