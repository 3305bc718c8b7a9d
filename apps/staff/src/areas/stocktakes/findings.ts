import { useLingui } from '@lingui/react/macro';
import type { UnitFinding } from '@phone-retail/core';
import { useNames } from '@/data';

/** What is wrong with a unit, and what becomes of it. */
export function useFindingWords() {
  const { t } = useLingui();
  const storeName = useNames('stores');

  return function wordsFor({ kind, storeId, posts }: UnitFinding) {
    const store = storeName(storeId);
    const words: Record<UnitFinding['kind'], { label: string; advice: string }> = {
      missing: { label: t`Not found`, advice: t`Posting writes it off.` },
      elsewhere: {
        label: t`Booked at ${store}`,
        advice: posts
          ? t`Posting moves it here, if the approver manages both stores.`
          : t`It stays on that store's books. Ask for a transfer.`,
      },
      written_off: { label: t`Written off earlier`, advice: t`Posting puts it back in stock.` },
      sent_back: { label: t`Sent back to its supplier`, advice: t`Receive it again to sell it.` },
      sold: {
        label: t`Booked as sold`,
        advice: t`Correct the IMEI on its sale, or book its return.`,
      },
      transit: { label: t`Booked as in transit`, advice: t`Receive or recall its transfer.` },
      faulty: { label: t`Booked as faulty`, advice: t`Faulty goods are not part of the count.` },
    };
    return words[kind];
  };
}
