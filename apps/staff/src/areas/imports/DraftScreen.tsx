import { useLingui } from '@lingui/react/macro';
import {
  api,
  Problem,
  type Import,
  type ImportLayout,
  type ImportPreview,
  type ProblemCode,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { command, describeError, useDateTime, useNames } from '@/data';
import {
  Banner,
  Button,
  goBack,
  IconButton,
  KeyValue,
  Screen,
  Section,
  toast,
  useAction,
} from '@/ui';
import { ColumnMatching } from './ColumnMatching';
import { Counts } from './Counts';
import { PATIENTLY, uploadChosenFile } from './files';
import { Remarks } from './Remarks';

interface DraftProps {
  draft: Import;
  preview: ImportPreview;
}

export function DraftScreen({
  draft,
  preview,
  refresh,
}: DraftProps & { refresh: () => Promise<unknown> }) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  const storeName = useNames('stores')(draft.storeId);
  const { id: importId, counts } = draft;
  const rows = counts.created + counts.updated;

  const layOut = (layout: ImportLayout) =>
    run(() => command(api.layOutImport, { importId, ...layout }, PATIENTLY).then(refresh));
  const start = () => command(api.startImport, { importId }).then(refresh);
  const discard = () => command(api.discardImport, { importId }).then(() => goBack());
  async function replaceFile() {
    const next = await uploadChosenFile(draft.kind, draft.storeId, draft.partyId);
    if (!next) return;
    router.replace(`/imports/${next.id}`);
    await command(api.discardImport, { importId });
  }

  function mainAction() {
    if (preview.lacking.length > 0) {
      return {
        label: t`Start the import`,
        dimmed: true,
        onPress: () => toast.error(t`Match the columns first.`),
      };
    }
    if (counts.refused > 0 || rows === 0)
      return { label: t`Choose the file again`, onPress: () => run(replaceFile) };
    return { label: t`Import ${rows} rows`, onPress: () => run(start) };
  }

  const [first] = preview.samples;
  const matched = preview.columns.filter(({ column }) => column !== null);
  return (
    <Screen
      title={t`Preview of the import`}
      subtitle={`${draft.fileName} · ${storeName}`}
      actions={
        <IconButton icon="trash" label={t`Discard this file`} onPress={() => run(discard)} />
      }
      footer={<Button variant="primary" size="large" loading={busy} {...mainAction()} />}
    >
      <Verdict draft={draft} preview={preview} />
      {preview.lacking.length === 0 && <Counts counts={counts} />}
      <Remarks title={t`Rows to correct`} remarks={preview.faults} rows={counts.refused} />
      <Remarks title={t`Worth checking`} remarks={preview.notes} rows={preview.noted} />
      <ColumnMatching preview={preview} onChange={layOut} />
      {first && (
        <Section title={t`How row ${first.row} is read`}>
          {matched.map(({ field, heading }, index) => (
            <KeyValue key={field} label={heading} value={first.cells[index] || '—'} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

function Verdict({ draft: { counts, failure }, preview }: DraftProps) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const [lacking] = preview.lacking;

  if (lacking) {
    const names = lacking.join(' / ');
    return <Banner tone="warning" message={t`Say below which column holds: ${names}`} />;
  }
  if (counts.refused > 0) {
    return (
      <Banner
        tone="danger"
        message={t`Nothing is imported while a row is wrong. Correct the file, and choose it again.`}
      />
    );
  }
  if (failure) {
    return (
      <Banner
        tone="danger"
        title={t`Nothing was imported`}
        message={describeError(new Problem(failure as ProblemCode))}
      />
    );
  }
  if (preview.importedAt) {
    const time = dateTime(preview.importedAt);
    return (
      <Banner message={t`These rows were imported at ${time}. A second time changes nothing.`} />
    );
  }
  if (counts.created + counts.updated === 0)
    return <Banner message={t`There is nothing new in this file.`} />;
  return (
    <Banner
      tone="success"
      message={t`Every row can be imported. Check the columns below, then start.`}
    />
  );
}
