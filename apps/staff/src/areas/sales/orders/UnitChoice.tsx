import { useLingui } from '@lingui/react/macro';
import { api, codesOf, isImei } from '@phone-retail/core';
import { ScanField } from '@/areas/scanning';
import { useApi } from '@/data';
import { ListRow, Section } from '@/ui';

interface UnitChoiceProps {
  productId: string;
  storeId: string;
  imei: string;
  onChange: (imei: string) => void;
}

export function UnitChoice({ productId, storeId, imei, onChange }: UnitChoiceProps) {
  const { t } = useLingui();
  const units = useApi(api.listUnits, { productId, storeId }).data?.items ?? [];
  const codes = units.flatMap((unit) => codesOf(unit).slice(0, 1));
  return (
    <>
      <ScanField
        label={t`IMEI really sold`}
        hideLabel={false}
        placeholder=""
        value={imei}
        onChangeText={onChange}
        onScan={onChange}
        prefer={isImei}
      />
      {codes.length > 0 && (
        <Section title={t`On the books: which is missing from the shelf?`}>
          {codes.map((code) => (
            <ListRow
              key={code}
              title={code}
              chevron={false}
              selected={code === imei}
              onPress={() => onChange(code)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
