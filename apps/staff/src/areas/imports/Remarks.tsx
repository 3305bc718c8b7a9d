import { useLingui } from '@lingui/react/macro';
import type { ImportPreview } from '@phone-retail/core';
import { useState } from 'react';
import { ListRow, Section, Stack, Text } from '@/ui';
import { REMARKS } from './remark-wording';

type Remark = ImportPreview['faults' | 'notes'][number];

const AT_FIRST = 5;

interface RemarksProps {
  title: string;
  remarks: readonly Remark[];
  /** How many rows have one. The server sends only the first remarks. */
  rows: number;
}

export function Remarks({ title, remarks, rows }: RemarksProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  if (remarks.length === 0) return null;

  const listed = remarks.length;
  return (
    <Section
      title={title}
      hint={rows > listed ? t`Only the first ${listed} of ${rows} are listed.` : undefined}
    >
      {(isOpen ? remarks : remarks.slice(0, AT_FIRST)).map((remark, index) => (
        <RemarkRow key={index} remark={remark} />
      ))}
      {!isOpen && listed > AT_FIRST && (
        <ListRow title={t`Show all ${listed} of them`} onPress={() => setIsOpen(true)} />
      )}
    </Section>
  );
}

function RemarkRow({ remark: { row, heading, subject, code } }: { remark: Remark }) {
  const { t } = useLingui();
  const found = code === 'repeated' ? t`same as row ${subject}` : subject;
  return (
    <Stack padding="lg" gap="xs">
      <Text bold selectable>
        {[t`Row ${row}`, heading, found].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="secondary" muted>
        {t(REMARKS[code])}
      </Text>
    </Stack>
  );
}
