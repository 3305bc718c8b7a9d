import { useLingui } from '@lingui/react/macro';
import { api } from '@phone-retail/core';
import { command, useAccount, useWorkplace } from '@/data';
import { Banner, Button, ListRow, Screen, Section, toast, useAction } from '@/ui';
import { downloadFrom } from './download-from';

export function DownloadScreen() {
  const { t } = useLingui();
  const { serverUrl } = useAccount();
  const isOwner = useWorkplace().role.key === 'owner';
  const { busy, run } = useAction();

  async function download() {
    const { path } = await command(api.createDownload, {});
    await downloadFrom(serverUrl + path);
    toast.success(t`The download has begun`);
  }
  return (
    <Screen
      title={t`Download all data`}
      footer={
        isOwner && (
          <Button
            variant="primary"
            icon="download"
            label={t`Download all data`}
            loading={busy}
            onPress={() => run(download)}
          />
        )
      }
    >
      {!isOwner && (
        <Banner
          tone="warning"
          icon="lock"
          message={t`Only an owner can download the company's data.`}
        />
      )}
      <Section
        hint={t`It is for keeping, or for moving to another system. To read a list, export it to Excel instead.`}
      >
        <ListRow
          icon="database"
          title={t`Everything, in one zip file`}
          subtitle={t`Orders, payments, stock, customers, staff and the audit log`}
        />
        <ListRow
          icon="eye"
          title={t`Not encrypted`}
          subtitle={t`It holds costs and customers' phone numbers. Keep it safe.`}
        />
        <ListRow
          icon="key-round"
          title={t`No passwords or keys`}
          subtitle={t`Nobody can sign in or take payments with it.`}
        />
      </Section>
    </Screen>
  );
}
