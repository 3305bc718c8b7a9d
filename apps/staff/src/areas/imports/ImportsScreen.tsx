import { useLingui } from '@lingui/react/macro';
import { api, can, type ImportKind } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useApiPages, useDateTime, useWorkplace } from '@/data';
import { Banner, Button, Failure, ListRow, RadioRow, Row, Screen, Section, useAction } from '@/ui';
import { saveTemplate, uploadChosenFile } from './files';
import { ImportBadge } from './ImportBadge';
import { KINDS } from './kinds';

const PAGE = 20;

export function ImportsScreen() {
  const { t } = useLingui();
  const { role, store } = useWorkplace();
  const [kind, setKind] = useState<ImportKind>('products');
  const [refusal, setRefusal] = useState<string | null>(null);
  const uploading = useAction(setRefusal);
  const downloading = useAction();

  async function upload() {
    setRefusal(null);
    const draft = await uploadChosenFile(kind, store.id);
    if (draft) router.push(`/imports/${draft.id}`);
  }
  const kinds = (Object.keys(KINDS) as ImportKind[]).filter(
    (each) => can(role, KINDS[each].permission) && !KINDS[each].ofParty,
  );

  return (
    <Screen
      title={t`Import from Excel`}
      footer={
        <>
          {refusal !== null && <Banner tone="danger" message={refusal} />}
          <Row>
            <Button
              size="large"
              icon="download"
              label={t`Blank template`}
              loading={downloading.busy}
              onPress={() => downloading.run(() => saveTemplate(kind))}
            />
            <Button
              grow
              variant="primary"
              size="large"
              icon="upload"
              label={t`Choose a file`}
              loading={uploading.busy}
              onPress={() => uploading.run(upload)}
            />
          </Row>
        </>
      }
    >
      <Section
        title={t`What to import`}
        hint={t`Use the template, or the .xlsx or CSV file that your old system exports. You see a preview before anything changes.`}
      >
        {kinds.map((each) => (
          <RadioRow
            key={each}
            label={t(KINDS[each].label)}
            hint={t(KINDS[each].hint)}
            value={each === kind}
            onChange={() => setKind(each)}
          />
        ))}
      </Section>
      <PastImports />
    </Screen>
  );
}

function PastImports() {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const { items, error, retry, loadMore } = useApiPages(api.listImports, { limit: PAGE });
  if (items.length === 0) return error ? <Failure error={error} onRetry={retry} /> : null;

  return (
    <Section title={t`Past imports`}>
      {items.map(({ id, kind, fileName, status, createdAt }) => (
        <ListRow
          key={id}
          icon={KINDS[kind].icon}
          title={fileName}
          subtitle={`${t(KINDS[kind].label)} · ${dateTime(createdAt)}`}
          trailing={<ImportBadge status={status} />}
          onPress={() => router.push(`/imports/${id}`)}
        />
      ))}
      {items.length % PAGE === 0 && <ListRow title={t`Earlier imports`} onPress={loadMore} />}
    </Section>
  );
}
