import { useLingui } from '@lingui/react/macro';
import { walletOf } from '@phone-retail/core';
import { describeError, till, useWorkplace, type Match } from '@/data';
import { playFeedback } from '@/device/feedback';
import { toast } from '@/ui';

/** Turns a scan down, so that it is heard as well as seen. */
export function refuseScan(reason: string): void {
  playFeedback('refused');
  toast.error(reason);
}

/** Looks a scan up. Null means that it was not found, and the user has been told why. */
export function useCodeLookup() {
  const { t } = useLingui();
  const workplace = useWorkplace();

  /** `onUnknown` returns true if it has dealt with a code that the company does not have. */
  return async (code: string, onUnknown?: () => boolean): Promise<Match | null> => {
    try {
      // A customer's payment code must not travel in an address.
      const found = walletOf(code)
        ? (till.stockView(workplace).match(code) ?? 'payment_code')
        : await till.lookUpCode(workplace, code);
      if (typeof found !== 'string') return found;
      if (found === 'payment_code')
        refuseScan(t`That is a payment code. Tap Charge first, then scan it.`);
      else if (found === 'catalogue_incomplete')
        refuseScan(t`Catalogue incomplete. Connect to finish loading it.`);
      else if (!onUnknown?.()) refuseScan(t`No product or phone here has the code ${code}.`);
    } catch (error) {
      refuseScan(describeError(error));
    }
    return null;
  };
}
