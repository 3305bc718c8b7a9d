import { useLingui } from '@lingui/react/macro';
import { countsOrders, Grouping } from '@phone-retail/core';
import { Segmented, Stack, useLayout } from '@/ui';
import { choose, useReportChoice } from '../navigation';
import { useGroupingNames } from './names';

const IN_TWO_LINES = [
  Grouping.options.filter(countsOrders),
  Grouping.options.filter((by) => !countsOrders(by)),
];

/** All of them stay in sight, on a phone in two lines. */
export function GroupingChoice() {
  const { t } = useLingui();
  const { by } = useReportChoice();
  const names = useGroupingNames();
  const lines = useLayout() === 'phone' ? IN_TWO_LINES : [Grouping.options];
  return (
    <Stack gap="xs">
      {lines.map((groupings) => (
        <Segmented<Grouping>
          key={groupings[0]}
          label={t`Group by`}
          options={groupings.map((value) => ({ value, label: names[value] }))}
          value={by}
          onChange={(chosen) => choose({ by: chosen })}
        />
      ))}
    </Stack>
  );
}
