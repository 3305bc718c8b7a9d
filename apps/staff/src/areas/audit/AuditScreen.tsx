import { useLingui } from '@lingui/react/macro';
import { addDays, api, MINUTE, type AuditEntry } from '@phone-retail/core';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCollection, useDateTime, useToday } from '@/data';
import {
  asOptions,
  Button,
  DayField,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  SearchField,
  Select,
  Sheet,
  Stack,
  useSettled,
  type Column,
} from '@/ui';
import { EntrySheet } from './EntrySheet';
import { useEntryWording } from './useEntryWording';

const USUAL_DAYS = 7;
const PAUSE_MS = 300;

interface Filter {
  from: string;
  to: string;
  userId?: string | undefined;
}

export function AuditScreen() {
  const { t } = useLingui();
  const today = useToday();
  const dateTime = useDateTime();
  const { what, who } = useEntryWording();
  const people = useCollection('colleagues');
  const [filter, setFilter] = useState<Filter>({ from: addDays(today, 1 - USUAL_DAYS), to: today });
  const [typed, setTyped] = useState('');
  const [isFiltering, setIsFiltering] = useState(false);
  const [chosen, setChosen] = useState<AuditEntry | null>(null);
  const input = { ...filter, q: useSettled(typed.trim(), PAUSE_MS) || undefined };
  const pages = useApiPages(api.listAudit, input, { fresh: true, deadlineMs: MINUTE });

  const person = people.find(({ id }) => id === filter.userId)?.name;
  const columns: Column<AuditEntry>[] = [
    { title: t`Time`, width: 140, cell: ({ at }) => dateTime(at) },
    { title: t`Who`, width: 90, cell: who },
    { title: t`Did what`, width: 170, cell: what },
    { title: t`To what`, flex: 2, cell: ({ subject }) => subject },
    { title: t`Device`, cell: ({ deviceName }) => deviceName ?? '—' },
  ];
  return (
    <Screen
      title={t`Audit log`}
      subtitle={[`${filter.from} – ${filter.to}`, person].filter(Boolean).join(' · ')}
      scroll={false}
      actions={<ExportButton list="listAudit" input={input} />}
      header={
        <Row>
          <Stack grow>
            <SearchField
              label={t`Action, name, number or IMEI`}
              maxLength={64}
              value={typed}
              onChange={setTyped}
            />
          </Stack>
          <IconButton
            variant="secondary"
            icon="funnel"
            label={t`Days and person`}
            onPress={() => setIsFiltering(true)}
          />
        </Row>
      }
    >
      <PagedList
        label={t`Audit log`}
        pages={pages}
        columns={columns}
        row={(entry) => ({
          title: `${who(entry)} · ${what(entry)}`,
          subtitle: entry.subject || undefined,
          trailing: dateTime(entry.at).slice(5),
        })}
        onPress={setChosen}
        empty={
          <EmptyState
            icon="search"
            title={t`Nothing found in these days`}
            message={t`Try other words, or more days.`}
            action={{ label: t`Choose the days`, onPress: () => setIsFiltering(true) }}
          />
        }
      />
      {chosen && <EntrySheet entry={chosen} onClose={() => setChosen(null)} />}
      {isFiltering && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}

interface FilterSheetProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
  onClose: () => void;
}

function FilterSheet({ filter: applied, onChange, onClose }: FilterSheetProps) {
  const { t } = useLingui();
  const people = [
    { value: undefined, label: t`Everyone` },
    ...asOptions(useCollection('colleagues')),
  ];
  const { from, to, userId } = applied;
  const change = (edits: Partial<Filter>) => onChange({ ...applied, ...edits });
  return (
    <Sheet
      open
      title={t`Days and person`}
      onClose={onClose}
      footer={<Button variant="primary" label={t`Done`} onPress={onClose} />}
    >
      <DayField
        label={t`First day`}
        value={from}
        onChange={(day) => change({ from: day, to: day > to ? day : to })}
      />
      <DayField
        label={t`Last day`}
        value={to}
        onChange={(day) => change({ to: day, from: day < from ? day : from })}
      />
      <Select<string | undefined>
        label={t`Who`}
        options={people}
        value={userId}
        onChange={(id) => change({ userId: id })}
      />
    </Sheet>
  );
}
