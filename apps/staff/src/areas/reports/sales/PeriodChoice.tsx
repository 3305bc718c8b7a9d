import { useLingui } from '@lingui/react/macro';
import { isReportable, presetPeriods, type Period, type Preset } from '@phone-retail/core';
import { useState } from 'react';
import { useToday } from '@/data';
import { DayField, Row, Select, Stack, useLayout, type Option } from '@/ui';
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
  const { from, to } = usePeriod();
  const periods = presetPeriods(useToday());
  const isPhone = useLayout() === 'phone';
  const [chosen, setChosen] = useState<Preset | 'custom'>();

  const presets: Option<Preset>[] = [
    { value: 'today', label: t`Today` },
    { value: 'yesterday', label: t({ message: 'Yesterday', context: 'period' }) },
    { value: 'last7Days', label: t`Last 7 days` },
    { value: 'last30Days', label: t`Last 30 days` },
    { value: 'thisMonth', label: t`This month` },
    { value: 'lastMonth', label: t`Last month` },
    { value: 'thisYear', label: t`This year` },
  ];
  const fits = (preset: Preset | 'custom') =>
    preset === 'custom' || (periods[preset].from === from && periods[preset].to === to);
  // In January this month is also this year, so the one that was chosen comes first.
  const current =
    chosen && fits(chosen) ? chosen : (presets.find(({ value }) => fits(value))?.value ?? 'custom');

  function choosePreset(preset: Preset | 'custom') {
    setChosen(preset);
    if (preset === 'custom') return;
    choose({ ...periods[preset], by: preset === 'thisYear' && by === 'day' ? 'month' : by });
  }

  return (
    <Stack>
      <Row align="flex-start">
        <Stack grow>
          <Select<Preset | 'custom'>
            label={t`Period`}
            options={[...presets, { value: 'custom', label: t`Other days` }]}
            value={current}
            onChange={choosePreset}
          />
        </Stack>
        {!isPhone && <DayFields />}
        <StoreChoice />
      </Row>
      {isPhone && current === 'custom' && (
        <Row align="flex-start">
          <DayFields />
        </Row>
      )}
    </Stack>
  );
}

/** One end pushes the other along, so that they never cross. */
function DayFields() {
  const { t } = useLingui();
  const { from, to } = usePeriod();
  return (
    <>
      <Stack grow>
        <DayField
          label={t`First day`}
          value={from}
          error={isReportable({ from, to }) ? undefined : t`Choose two years or less.`}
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
    </>
  );
}
