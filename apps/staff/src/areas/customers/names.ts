import { useLingui } from '@lingui/react/macro';
import type { Consent, CustomerSource, TagColor } from '@phone-retail/core';
import type { Option, Tone } from '@/ui';

export function useSourceNames(): Record<CustomerSource, string> {
  const { t } = useLingui();
  return {
    counter: t`Walked in`,
    import: t`Imported`,
    poster: t`Poster`,
    wechat: t`Official account`,
    mall: t`Mall`,
  };
}

export function useConsentNames(): Record<Consent, string> {
  const { t } = useLingui();
  return { not_asked: t`Not asked`, given: t`Has agreed`, withdrawn: t`Has refused` };
}

export const TAG_TONES: Record<TagColor, Tone> = {
  grey: 'neutral',
  amber: 'warning',
  green: 'success',
  red: 'danger',
};

export const optionsOf = <Value extends string>(names: Record<Value, string>): Option<Value>[] =>
  (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
