import { useLingui } from '@lingui/react/macro';
import { isSameModel, variantLabel, type Product } from '@phone-retail/core';
import type { ReactNode } from 'react';
import { useCollection } from '@/data';
import { ListRow, Section } from '@/ui';

/** A "model" as loose as 通用 can have thousands. */
const MOST_SHOWN = 40;

interface OtherVariantsProps {
  product: Product;
  figure: (product: Product) => ReactNode;
  onPick: (product: Product) => void;
}

/** Answers "does it come in white?" */
export function OtherVariants({ product, figure, onPick }: OtherVariantsProps) {
  const { t } = useLingui();
  const others = useCollection('products').filter(
    (each) => isSameModel(each, product) && each.active && each.id !== product.id,
  );
  if (others.length === 0) return null;
  return (
    <Section title={t`Other colours and sizes`}>
      {others.slice(0, MOST_SHOWN).map((each) => (
        <ListRow
          key={each.id}
          title={variantLabel(each) || each.name}
          trailing={figure(each)}
          onPress={() => onPick(each)}
        />
      ))}
    </Section>
  );
}
