import { useLingui } from '@lingui/react/macro';
import type { ImportLayout, ImportPreview } from '@phone-retail/core';
import { Row, Section, Select, Stack, useLayout } from '@/ui';

const LEFT_OUT = '';

interface ColumnMatchingProps {
  preview: ImportPreview;
  onChange: (layout: ImportLayout) => void;
}

/** Each column of the file, with the field that it fills. */
export function ColumnMatching({ preview, onChange }: ColumnMatchingProps) {
  const { t } = useLingui();
  const perRow = useLayout() === 'phone' ? 2 : 3;
  const { sheets, sheet, headerRow, topRows, fileColumns, columns } = preview;

  function match(column: number, chosen: string) {
    const kept = columns.filter((each) => each.field !== chosen && each.column !== column);
    onChange({ sheet, headerRow, columns: [...kept, { field: chosen, column }] });
  }
  const fields = [
    { value: LEFT_OUT, label: t`Not imported` },
    ...columns.map(({ field, heading }) => ({ value: field, label: heading })),
  ];
  function selectFor(column: number) {
    const { letter, heading, sample } = fileColumns[column] ?? {};
    return (
      letter && (
        <Select
          label={heading ? `${letter} · ${heading}` : letter}
          hint={sample}
          options={fields}
          value={columns.find((each) => each.column === column)?.field ?? LEFT_OUT}
          onChange={(field) => match(column, field)}
        />
      )
    );
  }

  return (
    <Section title={t`The file's columns`} padded>
      {sheets.length > 1 && (
        <Select
          label={t`Worksheet`}
          options={sheets.map((label, value) => ({ value, label }))}
          value={sheet}
          onChange={(chosen) => onChange({ sheet: chosen })}
        />
      )}
      <Select
        label={t`Row of headings`}
        options={[
          { value: 0, label: t`The file has no headings` },
          ...topRows.map(({ row, text }) => ({ value: row, label: t`Row ${row}`, hint: text })),
        ]}
        value={headerRow}
        onChange={(chosen) => onChange({ sheet, headerRow: chosen })}
      />
      {Array.from({ length: Math.ceil(fileColumns.length / perRow) }, (_, line) => (
        <Row key={line} gap="md" align="flex-start">
          {Array.from({ length: perRow }, (_each, place) => (
            <Stack key={place} grow>
              {selectFor(line * perRow + place)}
            </Stack>
          ))}
        </Row>
      ))}
    </Section>
  );
}
