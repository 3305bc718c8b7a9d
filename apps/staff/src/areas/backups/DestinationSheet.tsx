import { useLingui } from '@lingui/react/macro';
import { api, type BackupDestination, type BackupFailure } from '@phone-retail/core';
import { useState } from 'react';
import { command, useDateTime } from '@/data';
import { Banner, Button, confirm, KeyValue, Sheet, Text, useAction } from '@/ui';
import { FailureBanner } from './FailureBanner';
import { formatSize } from './words';

export function useDestinationName({ source, location }: BackupDestination): string {
  const { t } = useLingui();
  const number = location.slice(-1);
  return source === 'built_in' ? t`Built-in folder ${number}` : location.replace(/^https?:../, '');
}

interface DestinationSheetProps {
  destination: BackupDestination;
  onClose: () => void;
}

export function DestinationSheet({ destination, onClose }: DestinationSheetProps) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const testing = useAction();
  const removing = useAction();
  const [trial, setTrial] = useState<{ failure: BackupFailure | null }>();
  const { id: destinationId, kind, source, location, succeededAt, bytes } = destination;
  const { failure } = trial ?? destination;

  async function test() {
    setTrial(await command(api.testBackupDestination, { destinationId }));
  }
  async function remove() {
    const question = {
      title: t`Stop backing up here?`,
      message: t`The copies that are there already stay.`,
      confirmLabel: t`Remove`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await command(api.removeBackupDestination, { destinationId });
    onClose();
  }

  const footer = (
    <>
      {source === 'owner' && (
        <Button
          variant="danger"
          label={t`Remove`}
          loading={removing.busy}
          onPress={() => removing.run(remove)}
        />
      )}
      <Button
        variant="primary"
        label={t`Test it`}
        loading={testing.busy}
        onPress={() => testing.run(test)}
      />
    </>
  );
  return (
    <Sheet
      open
      title={kind === 'bucket' ? t`Cloud storage` : t`Folder`}
      footer={footer}
      onClose={onClose}
    >
      <Text selectable>{location}</Text>
      <KeyValue
        flush
        label={t`Last success`}
        value={succeededAt ? dateTime(succeededAt) : t`None so far`}
      />
      {bytes !== null && <KeyValue flush label={t`Size of a copy`} value={formatSize(bytes)} />}
      {source !== 'owner' && (
        <Text variant="secondary" muted>
          {source === 'built_in'
            ? t`It lies beside the data, and makes the number up to three until you add your own.`
            : t`It was set where the server is started.`}
        </Text>
      )}
      {failure && <FailureBanner failure={failure} />}
      {trial && !failure && <Banner tone="success" message={t`It can be written and read.`} />}
    </Sheet>
  );
}
