import { useLingui } from '@lingui/react/macro';
import { api, codeEndingIn, codesOf, MAX_UNIT_MATCHES } from '@phone-retail/core';
import { router } from 'expo-router';
import type { OtherMatch } from '@/areas/catalog';
import { useApi, useNames, useOnline, useStock, useWorkplace } from '@/data';
import { useSettled } from '@/ui';
import { UnitBadge } from './UnitBadge';

/** Longer than a scanner gun takes between keys, so that no part of a payment code is ever sent. */
const PAUSE_MS = 150;

/** Units whose code ends in what was typed: this store's at once and offline, then the company's. */
export function useUnitMatches(typed: string): { matches?: OtherMatch[]; searching: boolean } {
  const { t } = useLingui();
  const { cache } = useWorkplace();
  const online = useOnline();
  const storeName = useNames('stores');
  const stock = useStock();
  const ending = codeEndingIn(typed);
  const hasPaused = useSettled(ending, PAUSE_MS) === ending;
  const { data: found, error } = useApi(api.findUnits, ending && hasPaused ? { ending } : null);
  if (!ending) return { searching: false };

  const endsSo = (code: string) => code.endsWith(ending);
  const units = found?.items ?? stock.unitsEndingIn(ending).slice(0, MAX_UNIT_MATCHES);
  const matches: OtherMatch[] = units.map((unit) => ({
    id: unit.id,
    title: codesOf(unit).find(endsSo) ?? ending,
    subtitle: [cache.of('products').get(unit.productId)?.name, storeName(unit.storeId)]
      .filter(Boolean)
      .join(' · '),
    trailing: <UnitBadge unit={unit} />,
    onPress: () => router.push(`/units/${unit.id}`),
  }));
  if (found?.more)
    matches.push({ id: 'more', icon: 'info', title: t`More match. Type more digits.` });
  return { matches, searching: online && !found && !error };
}
