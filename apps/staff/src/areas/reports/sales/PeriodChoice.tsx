import { useLingui } from '@lingui/react/macro';
import { isReportable, presetPeriods, type Period, type Preset } from '@phone-retail/core';
import { useState } from 'react';
import { useToday } from '@/data';
import { Chips, DayField, Row, Stack, type Option } from '@/ui';
import { choose, useReportChoice } from '../navigation';
import { StoreChoice } from '../StoreChoice';

export function usePeriod(): Period {
  const { last7Days } = presetPeriods(useToday());
  const { from = last7Days.from, to = last7Days.to } = useReportChoice();
  return { from, to };
}

export function PeriodChoice() {
  const { t } = useLingui();
  const { by } = useReportChoice();
  const period = usePeriod();
  const { from, to } = period;
  const periods = presetPeriods(useToday());
  const [tapped, setTapped] = useState<Preset>();

  const presets: Option<Preset>[] = [
    { value: 'today', label: t`Today` },
    { value: 'yesterday', label: t`Yesterday` },
    { value: 'last7Days', label: t`Last 7 days` },
    { value: 'last30Days', label: t`Last 30 days` },
    { value: 'thisMonth', label: t`This month` },
    { value: 'lastMonth', label: t`Last month` },
    { value: 'thisYear', label: t`This year` },
  ];
  // In January this month is also this year, so the one that was tapped comes first.
  const current = [tapped, ...presets.map(({ value }) => value)].find(
    (preset) => preset && periods[preset].from === from && periods[preset].to === to,
  );
  function choosePreset(preset: Preset | undefined) {
    if (!preset) return;
    setTapped(preset);
    choose({ ...periods[preset], by: preset === 'thisYear' && by === 'day' ? 'month' : by });
  }

  return (
    <Stack>
      <Chips label={t`Period`} options={presets} value={current} onChange={choosePreset} />
      <Row wrap align="flex-start">
        <Row align="flex-start" style={{ flexGrow: 2, flexBasis: 288 }}>
          <Stack grow>
            <DayField
              label={t`First day`}
              value={from}
              error={isReportable(period) ? undefined : t`Choose two years or less.`}
              onChange={(day) => choose({ from: day, to: day > to ? day : to })}
            />
          </Stack>
          <Stack grow>
            <DayField
              label={t`Last day`}
              value={to}
              onChange={(day) => choose({ from: day < from ? day : from, to: day })}
            />
          </Stack>
        </Row>
        <StoreChoice />
      </Row>
    </Stack>
  );
}
