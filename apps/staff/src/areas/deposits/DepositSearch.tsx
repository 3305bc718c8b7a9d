import { useLingui } from '@lingui/react/macro';
import { ScanField } from '@/areas/scanning';

/** Takes the barcode of a deposit's slip as well. */
export function DepositSearch({
  value,
  onChange,
}: {
  value: string;
  onChange: (q: string) => void;
}) {
  const { t } = useLingui();
  return (
    <ScanField
      hideLabel
      icon="search"
      label={t`Search deposits`}
      placeholder={t`Name, phone or slip number`}
      maxLength={60}
      value={value}
      onChangeText={onChange}
      onScan={(code) => onChange(code.slice(0, 60))}
    />
  );
}
