import { useLingui } from '@lingui/react/macro';
import type { CountEntry } from '@phone-retail/core';
import { useDateTime, useNames, useWorkplace } from '@/data';
import { Badge, IconButton, Text, type ListRowProps } from '@/ui';
import type { Counting } from './useCounting';

/** How one scan or typed quantity reads in a list, with the key that undoes it. */
export function useCountRow(counting: Counting | null, { namesProduct = true } = {}) {
  const { t } = useLingui();
  const { cache } = useWorkplace();
  const nameOf = useNames('colleagues');
  const dateTime = useDateTime();

  return function countRow(entry: CountEntry & { authorId?: string }): ListRowProps {
    const { kind, productId, code, qty, authorId, undone } = entry;
    const name = namesProduct && productId ? cache.of('products').get(productId)?.name : undefined;
    const what = code ?? (kind === 'total' ? t`Recounted as ${qty}` : `+${qty}`);
    const details = [
      name && code,
      authorId && nameOf(authorId),
      dateTime(entry.countedAt).slice(5),
    ];
    const row = { title: name ?? what, subtitle: details.filter(Boolean).join(' · ') };

    if (undone) return { ...row, trailing: <Badge label={t`Undone`} /> };
    return {
      ...row,
      trailing: !!name && !code && <Text bold>{what}</Text>,
      action: counting && (
        <IconButton icon="undo-2" label={t`Undo ${what}`} onPress={() => counting.undo(entry)} />
      ),
    };
  };
}
