import { useLingui } from '@lingui/react/macro';
import { api, isProblem, type Import, type PreviewedImport } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { command, useApi, useDateTime, useNames } from '@/data';
import {
  Banner,
  Button,
  FormSheet,
  KeyValue,
  Loaded,
  makeStyles,
  Screen,
  Section,
  sizes,
  Text,
  useAppForm,
} from '@/ui';
import { Counts } from './Counts';
import { DraftScreen } from './DraftScreen';
import { PATIENTLY } from './files';
import { ImportBadge } from './ImportBadge';
import { KINDS } from './kinds';

/** One import through its life: preview, progress and result. */
export function ImportScreen() {
  const { t } = useLingui();
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const query = useApi(api.getImport, { importId });
  const [isReversing, setIsReversing] = useState(false);
  const record = query.data;
  if (record?.preview)
    return <DraftScreen draft={record} preview={record.preview} refresh={query.refetch} />;

  return (
    <Screen
      title={t`Import from Excel`}
      subtitle={record?.fileName}
      footer={
        record?.status === 'done' && (
          <Button
            icon="undo-2"
            label={t`Reverse this import`}
            onPress={() => setIsReversing(true)}
          />
        )
      }
    >
      <Loaded query={query}>{(loaded) => <Outcome record={loaded} />}</Loaded>
      {record && isReversing && (
        <ReversalSheet record={record} onClose={() => setIsReversing(false)} />
      )}
    </Screen>
  );
}

function Outcome({ record }: { record: PreviewedImport }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  return (
    <>
      {record.status === 'running' && <Progress percent={record.percent} />}
      {record.status === 'done' && (
        <Banner tone="success" message={t`The whole file has been imported.`} />
      )}
      <Counts counts={record.counts} />
      <Section>
        <KeyValue label={t`Status`} value={<ImportBadge status={record.status} />} />
        <KeyValue label={t`What to import`} value={t(KINDS[record.kind].label)} />
        <KeyValue label={t`Uploaded by`} value={nameOf(record.createdBy)} />
        <KeyValue label={t`Time`} value={dateTime(record.createdAt)} />
      </Section>
    </>
  );
}

function Progress({ percent }: { percent: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Section
      padded
      hint={t`You may leave this screen, and selling goes on. Either every row goes in, or none.`}
    >
      <Text variant="figure">{`${percent}%`}</Text>
      <View
        role="progressbar"
        aria-label={t`Importing`}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.filled, { width: `${percent}%` }]} />
      </View>
    </Section>
  );
}

function ReversalSheet({ record, onClose }: { record: Import; onClose: () => void }) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: api.reverseImport.input,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await command(api.reverseImport, { importId: record.id, reason }, PATIENTLY).catch(
        (error: unknown) => {
          // By a colleague, or by this user before a reply that was lost.
          if (!isProblem(error, 'already_reversed')) throw error;
        },
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t`Reverse this import`}
      submitLabel={t`Reverse it now`}
      onClose={onClose}
    >
      <Text>{t(KINDS[record.kind].reversal)}</Text>
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 12,
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  filled: { height: '100%', backgroundColor: colors.accent },
}));
