import { useLingui } from '@lingui/react/macro';
import { api, backupConcerns, type BackupDestination, type BackupStatus } from '@phone-retail/core';
import { useState } from 'react';
import { Linking } from 'react-native';
import { command, till, useApi, useDateTime } from '@/data';
import {
  Badge,
  Button,
  EmptyState,
  KeyValue,
  ListRow,
  Loaded,
  Screen,
  Section,
  useAction,
} from '@/ui';
import { ConcernBanner } from './ConcernBanner';
import { DestinationSheet, useDestinationName } from './DestinationSheet';
import { FailureBanner } from './FailureBanner';
import { NewDestinationSheet } from './NewDestinationSheet';
import { RecoveryKeySheet } from './RecoveryKeySheet';

export function BackupsScreen() {
  const { t } = useLingui();
  const query = useApi(api.getBackups, {}, { fresh: true });
  const status = query.data?.status;
  const { busy, run } = useAction();

  const backUpNow = status && (
    <Button
      variant="primary"
      icon="cloud-upload"
      label={t`Back up now`}
      loading={busy || status.running}
      onPress={() => run(() => command(api.backUpNow, {}))}
    />
  );
  return (
    <Screen title={t`Backups`} footer={backUpNow}>
      <Loaded query={query}>
        {(loaded) =>
          loaded.status ? (
            <Overview status={loaded.status} />
          ) : (
            <EmptyState
              icon="server"
              title={t`The server's operator looks after backups`}
              message={t`Ask them how your data is kept.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Overview({ status }: { status: BackupStatus }) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const { run } = useAction();
  const [sheet, setSheet] = useState<'new' | 'key' | { id: string } | null>(null);
  const close = () => setSheet(null);
  const { destinations, drill, recoveryKeySaved } = status;
  const shown = destinations.find(({ id }) => typeof sheet === 'object' && id === sheet?.id);

  async function download() {
    const { path } = await command(api.createBackupDownload, {});
    await Linking.openURL(till.account.current.serverUrl + path);
  }
  const saveKey = { label: t`Show the key`, onPress: () => setSheet('key') };

  return (
    <>
      {backupConcerns(status).map((concern) => (
        <ConcernBanner
          key={concern}
          concern={concern}
          action={concern === 'key_not_saved' ? saveKey : undefined}
        />
      ))}
      <Section
        title={t`Backup destinations`}
        hint={t`Within five minutes of any change, each gets an encrypted copy of everything. Older copies are thinned out.`}
      >
        {destinations.map((destination) => (
          <DestinationRow
            key={destination.id}
            destination={destination}
            onPress={() => setSheet({ id: destination.id })}
          />
        ))}
        <ListRow icon="plus" title={t`Add a destination`} onPress={() => setSheet('new')} />
      </Section>
      <Section
        title={t`Restoring`}
        hint={t`Every day the server restores a copy on trial and checks its books. A real restore takes any one copy and the recovery key.`}
      >
        <KeyValue
          label={t`Last good drill`}
          value={drill.succeededAt ? dateTime(drill.succeededAt) : t`None so far`}
        />
        <KeyValue
          label={t`Recovery key`}
          value={recoveryKeySaved ? t`Kept safe` : t`Not saved yet`}
        />
        <ListRow
          icon="download"
          title={t`Download the newest backup`}
          onPress={() => run(download)}
        />
      </Section>
      {drill.failure && <FailureBanner failure={drill.failure} />}
      {sheet === 'new' && <NewDestinationSheet onClose={close} />}
      {sheet === 'key' && <RecoveryKeySheet onClose={close} />}
      {shown && <DestinationSheet destination={shown} onClose={close} />}
    </>
  );
}

interface DestinationRowProps {
  destination: BackupDestination;
  onPress: () => void;
}

function DestinationRow({ destination, onPress }: DestinationRowProps) {
  const { t } = useLingui();
  const dateTime = useDateTime();
  const name = useDestinationName(destination);
  const { kind, succeededAt, failure, offMachine } = destination;

  const healthy = offMachine ? (
    <Badge tone="success" icon="check" label={t`Off the server`} />
  ) : (
    <Badge label={t`On the server`} />
  );
  return (
    <ListRow
      icon={kind === 'bucket' ? 'cloud-upload' : 'server'}
      title={name}
      subtitle={succeededAt ? dateTime(succeededAt) : t`No backup yet`}
      trailing={
        failure ? (
          <Badge tone="danger" icon="circle-alert" label={t`Failed`} />
        ) : (
          succeededAt && healthy
        )
      }
      chevron
      onPress={onPress}
    />
  );
}
