import { useLingui } from '@lingui/react/macro';
import { Instalments } from '@phone-retail/core';
import { Select } from '@/ui';

interface InstalmentChoiceProps {
  value: Instalments | undefined;
  onChange: (value: Instalments | undefined) => void;
}

export function InstalmentChoice(choice: InstalmentChoiceProps) {
  const { t } = useLingui();
  const options = [
    { value: undefined, label: t`No instalments` },
    ...[...Instalments.values].map((months) => ({
      value: months,
      label: t`Huabei, ${months} months`,
      hint: t`The customer pays the fee`,
    })),
  ];
  return <Select hideLabel label={t`Huabei instalments`} options={options} {...choice} />;
}
