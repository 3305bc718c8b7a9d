import { useLingui } from '@lingui/react/macro';
import { PRICE_KINDS, type PriceKind, type PriceRule } from '@phone-retail/core';
import { useCan } from '@/data';
import { MoneyField, NumberField, Section, Segmented, Select } from '@/ui';
import { usePriceNames } from '../price-names';

/** A rule as it is typed: with no sign, and perhaps no figure yet. */
export interface RuleDraft extends Omit<PriceRule, 'change'> {
  direction: 'lower' | 'raise' | 'set';
  by: 'amount' | 'percent';
  value: number | null;
}

export const FIRST_DRAFT: RuleDraft = {
  kind: 'retailPrice',
  base: 'retailPrice',
  direction: 'lower',
  by: 'amount',
  value: null,
  step: 1,
};

export function ruleOf({ direction, by, value, ...rest }: RuleDraft): PriceRule | null {
  if (value === null) return null;
  if (direction === 'set') return { ...rest, change: { by: 'setting', value } };
  return { ...rest, change: { by, value: direction === 'lower' ? -value : value } };
}

interface RuleFieldsProps {
  draft: RuleDraft;
  onChange: (draft: RuleDraft) => void;
}

export function RuleFields({ draft, onChange }: RuleFieldsProps) {
  const { t } = useLingui();
  const names = usePriceNames();
  const seen: Partial<Record<PriceKind, boolean>> = {
    cost: useCan('cost.view'),
    wholesalePrice: useCan('wholesale.view'),
  };
  const prices = PRICE_KINDS.filter((kind) => seen[kind] ?? true).map((kind) => ({
    value: kind,
    label: names[kind],
  }));
  const edit = (edits: Partial<RuleDraft>) => onChange({ ...draft, ...edits });
  const figure = { value: draft.value, onChange: (value: number | null) => edit({ value }) };

  return (
    <Section padded title={t`How`}>
      <Select
        label={t`Price to change`}
        options={prices}
        value={draft.kind}
        onChange={(kind) => edit({ kind, base: kind })}
      />
      <Segmented<RuleDraft['direction']>
        label={t`Price change`}
        options={[
          { value: 'lower', label: t`Lower` },
          { value: 'raise', label: t`Raise` },
          { value: 'set', label: t`Set to` },
        ]}
        value={draft.direction}
        onChange={(direction) => edit({ direction, value: null })}
      />
      {draft.direction === 'set' ? (
        <MoneyField label={t`New price`} {...figure} />
      ) : (
        <>
          <Segmented<RuleDraft['by']>
            label={t`By amount or percent`}
            options={[
              { value: 'amount', label: t`By amount` },
              { value: 'percent', label: t`By percent` },
            ]}
            value={draft.by}
            onChange={(by) => edit({ by, value: null })}
          />
          {draft.by === 'amount' ? (
            <MoneyField label={t`Amount`} {...figure} />
          ) : (
            <NumberField label={t`Percent`} decimals={2} {...figure} />
          )}
          <Select
            label={t`Starting from`}
            options={prices}
            value={draft.base}
            onChange={(base) => edit({ base })}
          />
          <Select
            label={t`Round down to`}
            options={[
              { value: 1, label: '¥0.01' },
              { value: 100, label: '¥1' },
              { value: 1000, label: '¥10' },
            ]}
            value={draft.step}
            onChange={(step) => edit({ step })}
          />
        </>
      )}
    </Section>
  );
}
