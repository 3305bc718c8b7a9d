import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod';
import { ScanSheet } from '@/areas/scanning';
import { till, useAccount } from '@/data';
import { Button, ListRow, Section, toast, useAppForm } from '@/ui';
import { readSignInLink, ServerAddress } from './server-address';

const Fields = z.object({ serverUrl: ServerAddress });

/** On a phone, which server to talk to. A browser's is the one that served the page. */
export function ServerSetting() {
  const { t } = useLingui();
  const { serverUrl } = useAccount();
  const [isEditing, setEditing] = useState(false);
  const [isScanning, setScanning] = useState(false);

  async function connectTo(address: string) {
    await till.account.setServerUrl(address);
    setEditing(false);
    await till.queries.resetQueries();
  }
  const form = useAppForm({
    schema: Fields,
    defaultValues: { serverUrl },
    messages: { serverUrl: t`Enter an address such as 192.168.1.10:3000` },
    onSubmit: (fields) => connectTo(fields.serverUrl),
  });

  function followLink(code: string) {
    const link = readSignInLink(code);
    if (!link) return toast.error(t`That is not the sign-in code from Settings.`);
    router.setParams({ company: link.companyCode });
    void connectTo(link.serverUrl);
  }

  if (serverUrl && !isEditing) {
    return (
      <Section>
        <ListRow
          icon="server"
          title={t`Server address`}
          subtitle={serverUrl}
          onPress={() => setEditing(true)}
        />
      </Section>
    );
  }
  return (
    <Section padded>
      <Button icon="qr-code" label={t`Scan the sign-in code`} onPress={() => setScanning(true)} />
      <form.AppField name="serverUrl">
        {(field) => (
          <field.Text
            label={t`Server address`}
            inputMode="url"
            autoCapitalize="none"
            submitOnEnter
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SubmitButton label={t`Connect`} />
      </form.AppForm>
      <ScanSheet open={isScanning} onClose={() => setScanning(false)} onScan={followLink} />
    </Section>
  );
}
