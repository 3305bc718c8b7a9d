import { useLingui } from '@lingui/react/macro';
import type { AuditEntry } from '@phone-retail/core';
import { useDateTime } from '@/data';
import { KeyValue, Section, Sheet, space, Stack } from '@/ui';
import { useEntryWording } from './useEntryWording';

export function EntrySheet({ entry, onClose }: { entry: AuditEntry; onClose: () => void }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const { what, who, label, value } = useEntryWording();
  return (
    <Sheet open title={what(entry)} onClose={onClose}>
      <Section>
        <KeyValue label={t`Who`} value={who(entry)} />
        <KeyValue label={t`Time`} value={dateTime(entry.at)} />
        <KeyValue label={t`Device`} value={entry.deviceName ?? '—'} />
      </Section>
      {entry.details.length > 0 && (
        <Section
          title={t`What was sent`}
          hint={entry.abridged ? t`Only the beginning is shown.` : undefined}
        >
          {entry.details.map((detail, index) => (
            <Stack key={index} style={{ paddingLeft: detail.depth * space.lg }}>
              <KeyValue label={label(detail)} value={value(detail)} bold={!detail.text} />
            </Stack>
          ))}
        </Section>
      )}
    </Sheet>
  );
}
