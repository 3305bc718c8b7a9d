import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { useState } from 'react';
import { Sheet, Touchable } from '@/ui';
import { Photo } from './Photo';

/** A product's first photo, which opens them all, large enough to show to a customer. */
export function CoverPhoto({ product: { name, photoIds } }: { product: Product }) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const [cover] = photoIds;
  if (!cover) return null;
  return (
    <>
      <Touchable aria-label={t`Photos`} onPress={() => setOpen(true)}>
        <Photo photoId={cover} size="thumbnail" label={name} />
      </Touchable>
      <Sheet open={isOpen} title={name} onClose={() => setOpen(false)}>
        {photoIds.map((id) => (
          <Photo key={id} photoId={id} size="picture" label={name} />
        ))}
      </Sheet>
    </>
  );
}
