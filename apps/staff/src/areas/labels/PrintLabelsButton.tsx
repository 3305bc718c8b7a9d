import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { useState } from 'react';
import { Button } from '@/ui';
import { LabelsSheet } from './LabelsSheet';

export function PrintLabelsButton({
  products,
  grow,
}: {
  products: readonly Product[];
  grow?: boolean;
}) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        grow={grow}
        icon="tag"
        label={t`Print price labels`}
        disabled={products.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && <LabelsSheet products={products} onClose={() => setOpen(false)} />}
    </>
  );
}
