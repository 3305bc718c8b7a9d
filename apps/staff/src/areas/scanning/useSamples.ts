import { useLingui } from '@lingui/react/macro';
import { codesOf, imeiCheckDigit } from '@phone-retail/core';
import { useCollection, useDemo, useStock } from '@/data';
import type { SampleCode } from './SampleCodes';

const withRandomDigits = (prefix: string, length: number) =>
  prefix +
  Array.from({ length: length - prefix.length }, () => Math.floor(Math.random() * 10)).join('');

/** In the demo: codes of goods that are in this store. Elsewhere there are none. */
export function useGoodsSamples(): SampleCode[] | undefined {
  const { t } = useLingui();
  const products = useCollection('products');
  const stock = useStock();
  if (!useDemo()) return undefined;

  const freeUnits = (productId: string) =>
    stock.unitsOf(productId).filter((unit) => !unit.reservedBy);
  const phone = products.findLast(({ id }) => freeUnits(id).length > 0);
  const unit = phone && freeUnits(phone.id)[0];
  const accessory = products.find(
    ({ id, serialTracked }) => !serialTracked && stock.qtyHere(id) > 0,
  );
  return [
    { label: t`IMEI`, code: unit && codesOf(unit)[0] },
    { label: t`Accessory barcode`, code: accessory?.barcode },
    { label: t`Phone barcode`, code: phone?.barcode },
  ].flatMap(({ label, code }) => (code ? { label, code } : []));
}

export function useNewImeiSamples(): SampleCode[] | undefined {
  const { t } = useLingui();
  function newImei() {
    const body = withRandomDigits('86999909', 14);
    return body + String(imeiCheckDigit(body));
  }
  return useDemo() ? [{ label: t`New IMEI`, code: newImei }] : undefined;
}

export function usePaymentSamples(): SampleCode[] | undefined {
  const { t } = useLingui();
  const prefixes = useDemo()?.paymentCodePrefixes;
  if (!prefixes) return undefined;
  return [
    { label: t`Succeeds`, code: () => withRandomDigits(prefixes.success, 18) },
    { label: t`Needs password`, code: () => withRandomDigits(prefixes.pending, 18) },
    { label: t`Fails`, code: () => withRandomDigits(prefixes.fail, 18) },
  ];
}
